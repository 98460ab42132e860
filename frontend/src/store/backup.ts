import AsyncStorage from '@react-native-async-storage/async-storage';
import { mergeBackups } from '../lib/backup/mergeBackups';
import { BackupError } from '../lib/backup/parseBackup';
import { BACKUP_APP_ID, BACKUP_FORMAT_VERSION, type Backup } from '../types/backup';
import { DRAFT_STORE_NAME, useDraftStore } from './draftStore';
import { favouriteStore } from './favouriteStore';
import { historyStore } from './historyStore';
import { personStore } from './personStore';
import { SETTINGS_STORE_NAME, useSettingsStore } from './settingsStore';
import { SHELF_STORE_NAME, useShelfStore } from './shelfStore';
import { getStorageKey } from './storage';
import { reloadStores } from './userData';

type StorageEntry = [key: string, serialized: string];

export async function createBackup(): Promise<Backup> {
  const { textScale, activePersonId } = useSettingsStore.getState();
  return {
    app: BACKUP_APP_ID,
    formatVersion: BACKUP_FORMAT_VERSION,
    exportedAt: new Date().toISOString(),
    settings: { textScale, activePersonId },
    favourites: await favouriteStore.loadAllRecords(),
    people: await personStore.loadAllRecords(),
    shelf: useShelfStore.getState(),
    drafts: useDraftStore.getState(),
    history: await historyStore.loadAllRecords(),
  };
}

function toStorageEntries(backup: Backup): StorageEntry[] {
  const toEntry = (key: string, value: unknown): StorageEntry => [key, JSON.stringify(value)];
  return [
    toEntry(getStorageKey(SETTINGS_STORE_NAME), {
      ...useSettingsStore.getState(),
      ...backup.settings,
    }),
    toEntry(getStorageKey(SHELF_STORE_NAME), backup.shelf),
    toEntry(getStorageKey(DRAFT_STORE_NAME), backup.drafts),
    ...backup.favourites.map((favourite) =>
      toEntry(favouriteStore.getKey(favourite.id), favourite),
    ),
    ...backup.people.map((person) => toEntry(personStore.getKey(person.id), person)),
    ...backup.history.map((record) => toEntry(historyStore.getKey(record.id), record)),
  ];
}

/** multiSet is atomic only on Android, so a failure is rolled back here. */
async function writeAtomically(entries: StorageEntry[]): Promise<void> {
  const previousEntries = await AsyncStorage.multiGet(entries.map(([key]) => key));
  try {
    await AsyncStorage.multiSet(entries);
  } catch {
    await AsyncStorage.multiRemove(
      previousEntries.filter(([, value]) => value === null).map(([key]) => key),
    );
    for (const [key, value] of previousEntries) {
      if (value !== null) await AsyncStorage.setItem(key, value);
    }
    throw new BackupError('storage-full');
  }
}

function countRecords({ favourites, people, history, shelf }: Backup): number {
  return favourites.length + people.length + history.length + shelf.oilIds.length;
}

/** Merges `imported` into this device's data, entirely or not at all. Returns the number of new records. */
export async function importBackup(imported: Backup): Promise<number> {
  const local = await createBackup();
  const merged = mergeBackups(local, imported);
  await writeAtomically(toStorageEntries(merged));
  await reloadStores();
  return countRecords(merged) - countRecords(local);
}
