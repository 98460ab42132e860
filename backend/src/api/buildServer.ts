import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyError, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { createModelClient } from '../clients/model';
import { answerQuestion } from '../domain/chat/answerQuestion';
import type { RuleEngines } from '../domain/createReply';
import type { ReceiptCheckers } from '../domain/entitlement/receiptChecker';
import { createStoreCheckers } from '../domain/entitlement/stores';
import { advanceInterview } from '../domain/pattern/advanceInterview';
import { describeError, logToStdout, type LogEvent } from '../log';
import type { Settings } from '../settings';
import { registerAiRoutes } from './aiRoutes';
import { registerEntitlementRoute } from './entitlementRoute';
import { ApiError, sendError, convertToApiError } from './errors';
import { MAX_BODY_BYTES } from './guards';

export interface ServerOptions {
  additionalStores?: ReceiptCheckers;
  engines?: RuleEngines;
  logEvent?: LogEvent;
}

const RECEIVE_TIMEOUT_MS = 30_000;
const PREFLIGHT_MAX_AGE_SECONDS = 7200;

/** A connection that is busy when close() starts would otherwise stay open until its idle timeout. */
function disableKeepAliveOnClose(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', async () => {
    isClosing = true;
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) void reply.header('connection', 'close');
    done();
  });
}

export async function buildServer(
  settings: Settings,
  {
    additionalStores,
    engines = { answerQuestion, advanceInterview },
    logEvent = logToStdout,
  }: ServerOptions = {},
): Promise<FastifyInstance> {
  const server = Fastify({
    // Fastify's logger records client addresses and error messages.
    logger: false,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: settings.trustedProxies,
    requestTimeout: RECEIVE_TIMEOUT_MS,
    http: { headersTimeout: RECEIVE_TIMEOUT_MS },
    return503OnClosing: false,
    frameworkErrors: (error, _request, reply) => sendError(reply, convertToApiError(error)),
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler<FastifyError>((error, _request, reply) => {
    const apiError = convertToApiError(error);
    if (apiError.code === 'internal-error') logEvent('request-failed', describeError(error));
    sendError(reply, apiError);
  });
  server.setNotFoundHandler((_request, reply) =>
    sendError(reply, new ApiError('not-found', 'No such route')),
  );
  disableKeepAliveOnClose(server);
  await server.register(cors, { origin: settings.corsOrigins, maxAge: PREFLIGHT_MAX_AGE_SECONDS });
  await server.register(rateLimit, { global: false });

  const stores = { ...createStoreCheckers(settings, logEvent), ...additionalStores };
  const model = settings.model && createModelClient(settings.model, logEvent);
  server.get('/health', async () => ({ status: 'ok' }));
  registerEntitlementRoute(server, settings, stores, logEvent);
  registerAiRoutes(server, settings, { engines, model, logEvent });
  return server;
}
