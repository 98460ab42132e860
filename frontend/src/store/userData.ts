import AsyncStorage from '@react-native-async-storage/async-storage';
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

/** Replaces every store's state with what storage holds. Rejects if storage cannot be read. */
export async function hydrateStores(): Promise<void> {
  const allKeys = await AsyncStorage.getAllKeys();
  for (const store of [favouriteStore, personStore, historyStore]) store.indexKeys(allKeys);
  const persistedStores = [
    useSettingsStore,
    useEntitlementCacheStore,
    useShelfStore,
    useDraftStore,
    useRequestLogStore,
  ];
  await Promise.all([
    favouriteStore.loadAllRecords(),
    personStore.loadAllRecords(),
    ...persistedStores.map((store) => store.persist.rehydrate()),
  ]);
  // rehydrate() resolves even if its read fails. Going on would overwrite the data with defaults.
  const failedStore = persistedStores.find((store) => !store.persist.hasHydrated());
  if (failedStore)
    throw new Error(`Could not read storage key "${failedStore.persist.getOptions().name}"`);
}

/** Deletes every record, quarantined ones included, except the entitlement cache. */
export async function deleteUserData(): Promise<void> {
  const allKeys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    allKeys.filter(
      (key) => key.startsWith(STORAGE_NAMESPACE) && key !== getStorageKey(ENTITLEMENT_STORE_NAME),
    ),
  );
  // A pending Undo or Retry would write deleted data back.
  hideToast();
  useStorageStatusStore.setState(useStorageStatusStore.getInitialState());
  await hydrateStores();
}
