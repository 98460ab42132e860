import { ENTITLEMENTS } from '@fragrant-path/knowledge/taxonomy';
import { z } from 'zod';

export const TEXT_SCALES = [1, 1.15, 1.3, 1.5] as const;

export const settingsSchema = z.object({
  textScale: z.literal(TEXT_SCALES),
  disclaimerAcceptedAt: z.iso.datetime().nullable(),
  aiConsentAt: z.iso.datetime().nullable(),
  activePersonId: z.string().nullable(),
});
export type Settings = z.infer<typeof settingsSchema>;

export const entitlementCacheSchema = z.object({
  entitlement: z.enum(ENTITLEMENTS),
  entitlementCheckedAt: z.iso.datetime().nullable(),
  /** The latest clock reading since the last check. An earlier reading means the clock was set back. */
  latestClockReadingAt: z.iso.datetime().nullable(),
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export const requestLogSchema = z.object({ timestampsMs: z.array(z.number()) });
