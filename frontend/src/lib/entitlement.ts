import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';
import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';
import type { EntitlementCache } from '../types/access';

const OFFLINE_WINDOW_HOURS = 72;
/** Allows for automatic clock corrections. */
const CLOCK_TOLERANCE_MINUTES = 5;

export function grantsAccess(entitlement: Entitlement): boolean {
  return entitlement === 'trial' || entitlement === 'active';
}

/** The cached entitlement counts for 72 hours after its check, unless the clock has been set back. */
export function getEffectiveEntitlement(cache: EntitlementCache, now: Date): Entitlement {
  if (cache.entitlementCheckedAt === null || cache.latestClockReadingAt === null) return 'none';
  const isClockSetBack = now < subMinutes(cache.latestClockReadingAt, CLOCK_TOLERANCE_MINUTES);
  const isStale = now > addHours(cache.entitlementCheckedAt, OFFLINE_WINDOW_HOURS);
  return isClockSetBack || isStale ? 'none' : cache.entitlement;
}
