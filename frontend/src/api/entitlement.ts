import type { Entitlement } from '@fragrant-path/knowledge/taxonomy';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { grantsAccess } from '../lib/entitlement';
import {
  recordClockReading,
  recordEntitlementCheck,
  useAccessStore,
  useEntitlementCacheStore,
} from '../store/entitlementStore';
import type { Services } from './services';

const RECHECK_INTERVAL_MINUTES = 60;

/** Identifies the newest check, so that a slow older one cannot undo a purchase. */
let latestCheckId = 0;

/**
 * Asks the store, has the backend verify the receipt, and updates the cache and the pass.
 * If either fails, this rejects and the cache is kept. The store's answer alone does not renew
 * the offline window, because a store also answers offline from a cache of its own.
 */
export async function refreshEntitlement({
  billing,
  backend,
  getCurrentTime,
}: Services): Promise<void> {
  if (!billing) return;
  const checkId = ++latestCheckId;
  const storeEntitlement = await billing.getEntitlement();
  const receipt = grantsAccess(storeEntitlement) ? await billing.getReceipt() : null;
  const reply = receipt
    ? await backend.checkEntitlement(receipt)
    : { entitlement: storeEntitlement, pass: undefined };
  if (checkId === latestCheckId)
    recordEntitlementCheck(reply.entitlement, reply.pass, getCurrentTime());
}

/** After a purchase or restore the store's answer is current, so it counts even if the backend is down. */
export async function refreshAfterTransaction(
  services: Services,
  storeEntitlement: Entitlement,
): Promise<void> {
  recordEntitlementCheck(storeEntitlement, undefined, services.getCurrentTime());
  await refreshInBackground(services);
}

export async function refreshInBackground(services: Services): Promise<void> {
  recordClockReading(services.getCurrentTime());
  try {
    await refreshEntitlement(services);
  } catch {
    // The cached entitlement stands until the offline window ends.
  }
}

/** Refreshes only if the store's answer has changed or the last check is an hour old. */
export async function pollEntitlement(services: Services): Promise<void> {
  const now = services.getCurrentTime();
  recordClockReading(now);
  const { entitlement } = useAccessStore.getState();
  const storeEntitlement = await services.billing?.getEntitlement().catch(() => entitlement);
  const checkedAt = useEntitlementCacheStore.getState().entitlementCheckedAt ?? 0;
  if (
    storeEntitlement !== entitlement ||
    differenceInMinutes(now, checkedAt) >= RECHECK_INTERVAL_MINUTES
  ) {
    await refreshInBackground(services);
  }
}
