import {
  aiReplySchema,
  aiRequestSchema,
  aiToolSchema,
} from '@fragrant-path/knowledge/api/contract';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { createReply, type ReplyDependencies } from '../domain/createReply';
import type { Settings } from '../settings';
import { createPassGuard, createRateLimitGuard } from './guards';

export function registerAiRoutes(
  server: FastifyInstance,
  settings: Settings,
  dependencies: ReplyDependencies,
): void {
  // The pass guard runs first, so unauthenticated requests cannot exhaust a shared address's quota.
  const guards = [
    createPassGuard(settings.passSecret),
    createRateLimitGuard(server, settings.aiRequestsPerHour),
  ];
  for (const tool of aiToolSchema.options) {
    server.withTypeProvider<ZodTypeProvider>().post(
      `/ai/${tool}`,
      {
        onRequest: guards,
        schema: {
          body: aiRequestSchema.extend({ tool: z.literal(tool) }),
          response: { 200: aiReplySchema },
        },
      },
      (request) => createReply(request.body, dependencies),
    );
  }
}
