import { aiReplySchema, entitlementReplySchema } from '@fragrant-path/knowledge/api/contract';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { create as createAxios, isAxiosError } from 'axios';
import type { ZodType } from 'zod';
import { ApiError, type ApiErrorCode, type BackendClient } from './backend';

export const REQUEST_TIMEOUT_MS = 30_000;

const getHttpClient = memoize(() =>
  createAxios({ timeout: REQUEST_TIMEOUT_MS, withCredentials: false }),
);

const ERROR_CODES_BY_STATUS: Partial<Record<number, ApiErrorCode>> = {
  401: 'unauthorized',
  429: 'rate-limited',
};

async function postJson<Reply>(
  url: string,
  body: unknown,
  replySchema: ZodType<Reply>,
  pass?: string,
): Promise<Reply> {
  // axios hands its timeout to the native layer, where iOS counts only idle time.
  const abortController = new AbortController();
  const timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await getHttpClient().post(url, body, {
      signal: abortController.signal,

      headers: pass === undefined ? {} : { Authorization: `Bearer ${pass}` },
    });
    return replySchema.parse(response.data);
  } catch (error) {
    const status = (isAxiosError(error) && error.response?.status) || 0;
    throw new ApiError(
      ERROR_CODES_BY_STATUS[status] ?? 'failed',
      `POST ${url} failed: ${String(error)}`,
    );
  } finally {
    clearTimeout(timer);
  }
}

export function createHttpBackend(baseUrl: string): BackendClient {
  return {
    checkEntitlement: (request) =>
      postJson(`${baseUrl}/entitlement`, request, entitlementReplySchema),
    sendPrompt: (request, pass) =>
      postJson(`${baseUrl}/ai/${request.tool}`, request, aiReplySchema, pass),
  };
}
