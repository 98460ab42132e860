import { ENTITLEMENTS } from '@fragrant-path/knowledge/taxonomy';
import { z } from 'zod';

export const entitlementCacheSchema = z.object({
  entitlement: z.enum(ENTITLEMENTS),
  entitlementCheckedAt: z.iso.datetime().nullable(),
  /** The latest clock reading since the last check. An earlier reading means the clock was set back. */
  latestClockReadingAt: z.iso.datetime().nullable(),
});
export type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

export const requestLogSchema = z.object({ timestampsMs: z.array(z.number()) });
