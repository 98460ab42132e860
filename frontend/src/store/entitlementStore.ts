import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';
import { create } from 'zustand';
import { getEffectiveEntitlement, grantsAccess } from '../lib/entitlement';
import { entitlementCacheSchema } from '../types/access';
import { createPersistedStore } from './createPersistedStore';

export const ENTITLEMENT_STORE_NAME = 'entitlement';

export const useEntitlementCacheStore = createPersistedStore(
  ENTITLEMENT_STORE_NAME,
  (value) => entitlementCacheSchema.safeParse(value).data,
  {
    entitlement: 'none',
    entitlementCheckedAt: null,
    latestClockReadingAt: null,
  },
);

interface Access {
  /** The cache evaluated at the latest clock reading. */
  entitlement: Entitlement;
  /** The relay pass. It is never written to storage. */
  pass: string | undefined;
}

export const useAccessStore = create<Access>(() => ({ entitlement: 'none', pass: undefined }));

export function useIsEntitled(): boolean {
  return useAccessStore(({ entitlement }) => grantsAccess(entitlement));
}

export function recordEntitlementCheck(
  entitlement: Entitlement,
  pass: string | undefined,
  now: Date,
): void {
  const checkedAt = now.toISOString();
  useEntitlementCacheStore.setState({
    entitlement,
    entitlementCheckedAt: checkedAt,
    latestClockReadingAt: checkedAt,
  });
  useAccessStore.setState({ entitlement, pass });
}

export function recordClockReading(now: Date): void {
  const cache = useEntitlementCacheStore.getState();
  useAccessStore.setState({ entitlement: getEffectiveEntitlement(cache, now) });
  if (grantsAccess(cache.entitlement) && now > new Date(cache.latestClockReadingAt ?? 0)) {
    useEntitlementCacheStore.setState({ latestClockReadingAt: now.toISOString() });
  }
}
