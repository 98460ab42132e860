import type { AiReply, AiRequest } from '@fragrant-path/knowledge/api/contract';
import { buildRequest } from '../lib/chat/buildRequest';
import { isPrematureConclusion } from '../lib/chat/session';
import { useAccessStore } from '../store/entitlementStore';
import { MAX_REQUESTS_PER_HOUR, reserveRequest } from '../store/requestLogStore';
import type { ChatSession } from '../types/history';
import { ApiError } from './backend';
import { refreshEntitlement } from './entitlement';
import type { Services } from './services';

async function sendWithPass(services: Services, request: AiRequest): Promise<AiReply> {
  try {
    return await services.backend.sendPrompt(request, useAccessStore.getState().pass);
  } catch (error) {
    if (!(error instanceof ApiError && error.code === 'unauthorized')) throw error;
    await refreshEntitlement(services);
    return services.backend.sendPrompt(request, useAccessStore.getState().pass);
  }
}

/** Requests the reply to the last message of `session`. */
export async function requestReply(services: Services, session: ChatSession): Promise<AiReply> {
  if (!reserveRequest(services.getCurrentTime())) {
    throw new ApiError(
      'rate-limited',
      `The device limit of ${MAX_REQUESTS_PER_HOUR} requests an hour is reached`,
    );
  }
  const reply = await sendWithPass(services, buildRequest(session));
  if (isPrematureConclusion(session, reply)) {
    throw new ApiError('failed', 'The backend concluded before MIN_QUESTION_COUNT questions');
  }
  return reply;
}
