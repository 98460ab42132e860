import {
  MAX_ANSWER_LENGTH,
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MAX_HISTORY_MESSAGES,
  MAX_PROMPT_LENGTH,
  MAX_RECEIPT_LENGTH,
} from '@fragrant-path/knowledge/api/limits';
import type { FastifyInstance, onRequestAsyncHookHandler } from 'fastify';
import { isValidPass } from '../domain/entitlement/pass';
import { ApiError } from './errors';

const MAX_AI_REQUEST_LENGTH =
  MAX_PROMPT_LENGTH +
  MAX_HISTORY_MESSAGES * (MAX_ANSWER_LENGTH + MAX_CHOICE_COUNT * MAX_CHOICE_LENGTH);
/** The size of a \uXXXX escape, which exceeds that of any character in UTF-8. */
const MAX_BYTES_PER_CHARACTER = 6;
const JSON_SYNTAX_BYTES = 4096;

export const MAX_BODY_BYTES =
  Math.max(MAX_AI_REQUEST_LENGTH, MAX_RECEIPT_LENGTH) * MAX_BYTES_PER_CHARACTER + JSON_SYNTAX_BYTES;

const MAX_TRACKED_ADDRESSES = 20_000;

/** Each guard has its own in-memory counters, shared by the routes that use it. */
export function createRateLimitGuard(
  server: FastifyInstance,
  requestsPerHour: number,
): onRequestAsyncHookHandler {
  return server.rateLimit({
    max: requestsPerHour,
    timeWindow: '1 hour',
    cache: MAX_TRACKED_ADDRESSES,
    errorResponseBuilder: () =>
      new ApiError('rate-limited', `The limit is ${requestsPerHour} requests per hour`),
  });
}

export function createPassGuard(passSecret: string): onRequestAsyncHookHandler {
  return async (request, reply) => {
    const pass = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
    if (pass && isValidPass(passSecret, pass)) return;
    void reply.header('www-authenticate', 'Bearer');
    throw new ApiError('invalid-pass', 'A current pass from POST /entitlement is required');
  };
}
