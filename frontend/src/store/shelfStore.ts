import { toggleItem } from '../lib/toggleItem';
import { shelfSchema } from '../types/records';
import { createPersistedStore } from './createPersistedStore';

export const SHELF_STORE_NAME = 'shelf';

export const useShelfStore = createPersistedStore(
  SHELF_STORE_NAME,
  (value) => shelfSchema.safeParse(value).data,
  { oilIds: [] },
);

export function toggleOwnedOil(oilId: string): void {
  useShelfStore.setState(({ oilIds }) => ({ oilIds: toggleItem(oilIds, oilId) }));
}
