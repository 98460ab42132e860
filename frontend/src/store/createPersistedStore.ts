import type { ZodType } from 'zod';
import { create, type Mutate, type StoreApi, type UseBoundStore } from 'zustand';
import { persist, type PersistStorage } from 'zustand/middleware';
import { getStorageKey, readValues, removeValue, writeValue } from './storage';

type PersistedStore<State> = UseBoundStore<Mutate<StoreApi<State>, [['zustand/persist', State]]>>;

/** Creates a store whose whole state is one validated record. `hydrateStores` loads it. */
export function createPersistedStore<State extends object>(
  name: string,
  schema: ZodType<State>,
  initialState: NoInfer<State>,
): PersistedStore<State> {
  const storage: PersistStorage<State> = {
    getItem: async (key) => {
      const [state] = await readValues([key], schema);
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
