import { createGooglePlayClient } from '../../clients/googlePlay';
import type { LogEvent } from '../../log';
import type { Settings } from '../../settings';
import { createAppStoreChecker } from './appStore';
import { createGooglePlayChecker } from './googlePlay';
import type { ReceiptChecker, ReceiptCheckers } from './receiptChecker';

class StoreNotConfiguredError extends Error {}

const rejectUnconfiguredStore: ReceiptChecker = () => Promise.reject(new StoreNotConfiguredError());

export function createStoreCheckers(
  { appStore, googlePlay }: Settings,
  logEvent: LogEvent,
): ReceiptCheckers {
  return {
    'app-store': appStore ? createAppStoreChecker(appStore) : rejectUnconfiguredStore,
    'google-play': googlePlay
      ? createGooglePlayChecker(createGooglePlayClient(googlePlay), googlePlay.productIds, logEvent)
      : rejectUnconfiguredStore,
  };
}
