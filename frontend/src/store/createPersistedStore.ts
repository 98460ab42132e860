import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { getStorageKey, readValues, removeValue, writeValue, type Parser } from './storage';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** Creates a store whose whole state is one validated record. `hydrateStore` loads it. */
export function createPersistedStore<State extends object>(
  name: string,
  parseState: Parser<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const storage: PersistStorage<State> = {
    getItem: async (key) => {
      const [state] = await readValues([key], parseState);
      return state ? { state } : null;
    },
    setItem: (key, { state }) => writeValue(key, state),
    removeItem: removeValue,
  };
  return create<State>()(
    persist(() => initialState, {
      name: getStorageKey(name),
      storage,
      skipHydration: true,
      // The default merge keeps the current state when nothing is stored, as after a delete.
      merge: (storedState) => (storedState as State | undefined) ?? initialState,
    }),
  );
}

interface Hydratable {
  persist: {
    rehydrate: () => Promise<void> | void;
    hasHydrated: () => boolean;
    getOptions: () => { name?: string };
  };
}

/** rehydrate() resolves even if its read fails, and going on would overwrite the record with defaults. */
export async function hydrateStore(store: Hydratable): Promise<void> {
  await store.persist.rehydrate();
  if (!store.persist.hasHydrated())
    throw new Error(`Could not read storage key "${store.persist.getOptions().name}"`);
}
