import type {
  AiReply,
  AiRequest,
  EntitlementReply,
  EntitlementRequest,
} from '@fragrant-path/knowledge/api/contract';

/** Timeouts count as "failed", because Android reports them as network errors. */
export type ApiErrorCode = 'unauthorized' | 'rate-limited' | 'failed';

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
  ) {
    super(message);
  }
}

/** Every call rejects with an ApiError. */
export interface BackendClient {
  checkEntitlement: (request: EntitlementRequest) => Promise<EntitlementReply>;
  sendPrompt: (request: AiRequest, pass: string | undefined) => Promise<AiReply>;
}
