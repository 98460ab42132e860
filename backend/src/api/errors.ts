import type { ErrorReply } from '@fragrant-path/knowledge/api/contract';
import type { FastifyError, FastifyReply } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

const STATUS_BY_CODE = {
  'invalid-request': 400,
  'unknown-store': 400,
  'invalid-pass': 401,
  'not-found': 404,
  'body-too-large': 413,
  'rate-limited': 429,
  'internal-error': 500,
  'store-unavailable': 503,
};

/** The message is sent to the client, so it must not quote the request. */
export class ApiError extends Error {
  constructor(
    readonly code: keyof typeof STATUS_BY_CODE,
    message: string,
  ) {
    super(message);
  }
}

export function sendError(reply: FastifyReply, { code, message }: ApiError): void {
  void reply.status(STATUS_BY_CODE[code]).send({ code, message } satisfies ErrorReply);
}

/** Replaces the messages of Fastify and of unexpected errors, which can quote the request. */
export function convertToApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = 500 } = error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    // zod's messages describe the constraint and the received type, never the received value.
    const [{ instancePath, message }] = error.validation;
    return new ApiError('invalid-request', `body${instancePath}: ${message}`);
  }
  if (statusCode === 413) return new ApiError('body-too-large', 'The request body is too large');
  if (statusCode < 500) {
    return new ApiError('invalid-request', 'Expected a valid URL and an application/json body');
  }
  return new ApiError('internal-error', 'The request could not be processed');
}
