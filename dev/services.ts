import { createHttpBackend } from '@fragrant-path/frontend/src/api/httpBackend';
import type { Services } from '@fragrant-path/frontend/src/api/services';
import Constants from 'expo-constants';
import { sendCannedPrompt } from './cannedBackend';
import { sandboxBilling } from './sandboxBilling';
import { getSandboxTime, useSandboxStore } from './sandboxState';

// On a phone, hostUri is the address of the computer that runs both Metro and the backend.
const backendHost = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
const httpBackend = createHttpBackend(
  `http://${backendHost}:${process.env.EXPO_PUBLIC_BACKEND_PORT}`,
);

export const devServices: Services = {
  billing: sandboxBilling,
  backend: {
    checkEntitlement: httpBackend.checkEntitlement,
    sendPrompt: (request, pass) =>
      useSandboxStore.getState().usesCannedReplies
        ? sendCannedPrompt(request)
        : httpBackend.sendPrompt(request, pass),
  },
  modelProviderName: process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME,
  getCurrentTime: getSandboxTime,
};
