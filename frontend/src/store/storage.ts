import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { parseJson } from '../lib/json';

export const STORAGE_NAMESPACE = 'fragrant-path/';
const VERSION_PREFIX = `${STORAGE_NAMESPACE}v1/`;
const QUARANTINE_PREFIX = `${STORAGE_NAMESPACE}quarantine/`;

/** Returns undefined if `value` is invalid. */
export type Parser<Value> = (value: unknown) => Value | undefined;

interface StorageStatus {
  /** Serialized values that could not be written, by key. `null` is a failed removal. */
  failedWrites: Record<string, string | null>;
  quarantinedCount: number;
  /** False until every store but the settings has been read, which happens after the first screen. */
  areRecordsLoaded: boolean;
}

export const useStorageStatusStore = create<StorageStatus>(() => ({
  failedWrites: {},
  quarantinedCount: 0,
  areRecordsLoaded: false,
}));

export function getStorageKey(name: string): string {
  return VERSION_PREFIX + name;
}

async function writeSerialized(key: string, serialized: string | null): Promise<void> {
  try {
    await (serialized === null
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, serialized));
    const { [key]: supersededWrite, ...failedWrites } =
      useStorageStatusStore.getState().failedWrites;
    if (supersededWrite !== undefined) useStorageStatusStore.setState({ failedWrites });
  } catch {
    useStorageStatusStore.setState(({ failedWrites }) => ({
      failedWrites: { ...failedWrites, [key]: serialized },
    }));
  }
}

/** Never rejects: a failure is kept in `failedWrites`, which the app shows with a Retry button. */
export function writeValue(key: string, value: unknown): Promise<void> {
  return writeSerialized(key, JSON.stringify(value));
}

export function removeValue(key: string): Promise<void> {
  return writeSerialized(key, null);
}

export async function retryFailedWrites(): Promise<void> {
  const writes = Object.entries(useStorageStatusStore.getState().failedWrites);
  await Promise.all(writes.map(([key, serialized]) => writeSerialized(key, serialized)));
}

async function quarantineValue(key: string, serialized: string): Promise<void> {
  useStorageStatusStore.setState(({ quarantinedCount }) => ({
    quarantinedCount: quarantinedCount + 1,
  }));
  try {
    await AsyncStorage.setItem(key.replace(STORAGE_NAMESPACE, QUARANTINE_PREFIX), serialized);
    await AsyncStorage.removeItem(key);
  } catch {
    // Storage is full. The invalid value stays under its key, and the next read tries again.
  }
}

/** Returns the valid values among `keys`. Invalid ones are moved to quarantine, not deleted. */
export async function readValues<Value>(
  keys: string[],
  parseValue: Parser<Value>,
): Promise<Value[]> {
  if (keys.length === 0) return [];
  const values: Value[] = [];
  for (const [key, serialized] of await AsyncStorage.multiGet(keys)) {
    if (serialized === null) continue;
    const value = parseValue(parseJson(serialized));
    if (value !== undefined) values.push(value);
    else await quarantineValue(key, serialized);
  }
  return values;
}
