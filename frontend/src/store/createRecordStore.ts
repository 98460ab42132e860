import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { getStorageKey, readValues, removeValue, writeValue, type Parser } from './storage';

interface RecordState<Item> {
  /** Every stored id in descending order, whether or not its record has been read. */
  ids: string[];
  records: Partial<Record<string, Item>>;
}

export interface RecordStore<Item> {
  useStore: UseBoundStore<StoreApi<RecordState<Item>>>;
  getKey: (id: string) => string;
  /** Rebuilds `ids` from the storage keys and drops the records read so far. */
  indexKeys: (allKeys: readonly string[]) => void;
  loadRecords: (ids: string[]) => Promise<void>;
  loadAllRecords: () => Promise<Item[]>;
  saveRecord: (item: Item) => void;
  deleteRecord: (id: string) => void;
}

export function selectLoadedRecords<Item>({ ids, records }: RecordState<Item>): Item[] {
  return ids.map((id) => records[id]).filter((record) => record !== undefined);
}

function sortIdsDescending(ids: string[]): string[] {
  return [...ids].sort().reverse();
}

/** Creates a store with one storage key per record. Changes reach the screen first and storage second. */
export function createRecordStore<Item extends { id: string }>(
  name: string,
  parseRecord: Parser<Item>,
): RecordStore<Item> {
  const useStore = create<RecordState<Item>>(() => ({ ids: [], records: {} }));
  const keyPrefix = getStorageKey(`${name}/`);
  const getKey = (id: string): string => keyPrefix + id;

  function indexKeys(allKeys: readonly string[]): void {
    const ids = allKeys
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
    useStore.setState({ ids: sortIdsDescending(ids), records: {} });
  }

  async function loadRecords(requestedIds: string[]): Promise<void> {
    const unreadIds = requestedIds.filter((id) => !useStore.getState().records[id]);
    if (unreadIds.length === 0) return;
    const items = await readValues(unreadIds.map(getKey), parseRecord);
    const loadedRecords = Object.fromEntries(items.map((item) => [item.id, item]));
    const invalidIds = new Set(unreadIds.filter((id) => !loadedRecords[id]));
    useStore.setState(({ ids, records }) => ({
      ids: ids.filter((id) => records[id] || !invalidIds.has(id)),
      records: { ...loadedRecords, ...records },
    }));
  }

  async function loadAllRecords(): Promise<Item[]> {
    await loadRecords(useStore.getState().ids);
    return selectLoadedRecords(useStore.getState());
  }

  function saveRecord(item: Item): void {
    useStore.setState(({ ids, records }) => ({
      ids: ids.includes(item.id) ? ids : sortIdsDescending([...ids, item.id]),
      records: { ...records, [item.id]: item },
    }));
    void writeValue(getKey(item.id), item);
  }

  function deleteRecord(deletedId: string): void {
    useStore.setState(({ ids, records }) => ({
      ids: ids.filter((id) => id !== deletedId),
      records: { ...records, [deletedId]: undefined },
    }));
    void removeValue(getKey(deletedId));
  }

  return { useStore, getKey, indexKeys, loadRecords, loadAllRecords, saveRecord, deleteRecord };
}
