import AsyncStorage from '@react-native-async-storage/async-storage';
import { hydrateStore } from './createPersistedStore';
import { useDraftStore } from './draftStore';
import { ENTITLEMENT_STORE_NAME, useEntitlementCacheStore } from './entitlementStore';
import { favouriteStore } from './favouriteStore';
import { historyStore } from './historyStore';
import { hideToast } from './overlayStore';
import { personStore } from './personStore';
import { useRequestLogStore } from './requestLogStore';
import { useSettingsStore } from './settingsStore';
import { useShelfStore } from './shelfStore';
import { getStorageKey, STORAGE_NAMESPACE, useStorageStatusStore } from './storage';

/** Reads every store but the settings from storage. Rejects if storage cannot be read. */
export async function hydrateRecords(): Promise<void> {
  const allKeys = await AsyncStorage.getAllKeys();
  for (const store of [favouriteStore, personStore, historyStore]) store.indexKeys(allKeys);
  await Promise.all([
    favouriteStore.loadAllRecords(),
    personStore.loadAllRecords(),
    ...[useEntitlementCacheStore, useShelfStore, useDraftStore, useRequestLogStore].map(
      hydrateStore,
    ),
  ]);
  useStorageStatusStore.setState({ areRecordsLoaded: true });
}

/** Call after rewriting storage directly. It drops any pending Undo or Retry, which would restore old values. */
export async function reloadStores(): Promise<void> {
  hideToast();
  useStorageStatusStore.setState({ failedWrites: {}, quarantinedCount: 0 });
  await Promise.all([hydrateStore(useSettingsStore), hydrateRecords()]);
}

/** Deletes every record, quarantined ones included, except the entitlement cache. */
export async function deleteUserData(): Promise<void> {
  const allKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    allKeys.filter(
      (key) => key.startsWith(STORAGE_NAMESPACE) && key !== getStorageKey(ENTITLEMENT_STORE_NAME),
    ),
  );
  await reloadStores();
}
