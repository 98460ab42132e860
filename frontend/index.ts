import { registerRootComponent, requireOptionalNativeModule } from 'expo';
import { createElement } from 'react';
import type { Billing } from './src/api/billing';
import { createHttpBackend } from './src/api/httpBackend';
import type { Services } from './src/api/services';
import { App } from './src/app/App';

const backendUrl = process.env.EXPO_PUBLIC_BACKEND_URL;
if (!backendUrl) throw new Error('EXPO_PUBLIC_BACKEND_URL must be set when the app is built');

const services: Services = {
  billing: requireOptionalNativeModule<Billing>('StoreBilling'),
  backend: createHttpBackend(backendUrl),
  modelProviderName: process.env.EXPO_PUBLIC_MODEL_PROVIDER_NAME,
  getCurrentTime: () => new Date(),
};

registerRootComponent(() => createElement(App, { services }));
