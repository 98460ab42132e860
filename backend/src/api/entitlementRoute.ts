import {
  entitlementReplySchema,
  entitlementRequestSchema,
} from '@fragrant-path/knowledge/api/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { issuePass } from '../domain/entitlement/pass';
import type { ReceiptCheckers } from '../domain/entitlement/receiptChecker';
import { describeError, type LogEvent } from '../log';
import type { Settings } from '../settings';
import { ApiError } from './errors';
import { createRateLimitGuard } from './guards';

export function registerEntitlementRoute(
  server: FastifyInstance,
  settings: Settings,
  stores: ReceiptCheckers,
  logEvent: LogEvent,
): void {
  const storeNames = Object.keys(stores);
  server.withTypeProvider<ZodTypeProvider>().post(
    '/entitlement',
    {
      onRequest: createRateLimitGuard(server, settings.entitlementRequestsPerHour),
      schema: { body: entitlementRequestSchema, response: { 200: entitlementReplySchema } },
    },
    async ({ body: { store, receipt } }) => {
      if (!storeNames.includes(store)) {
        throw new ApiError('unknown-store', `store must be one of: ${storeNames.join(', ')}`);
      }
      const entitlement = await stores[store](receipt).catch((error: unknown) => {
        logEvent('store-check-failed', { store, ...describeError(error) });
        throw new ApiError('store-unavailable', 'The receipt could not be checked');
      });
      const hasAccess = entitlement === 'trial' || entitlement === 'active';
      return { entitlement, pass: hasAccess ? issuePass(settings.passSecret) : undefined };
    },
  );
}
