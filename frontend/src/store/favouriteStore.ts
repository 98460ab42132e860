import { favouriteSchema, type Favourite, type FavouriteTarget } from '../types/records';
import { createRecordStore } from './createRecordStore';

export const favouriteStore = createRecordStore(
  'favourites',
  (value) => favouriteSchema.safeParse(value).data,
);

export function getFavouriteId({ targetType, targetId }: FavouriteTarget): string {
  return `${targetType}:${targetId}`;
}

export function useFavourite(target: FavouriteTarget): Favourite | undefined {
  return favouriteStore.useStore(({ records }) => records[getFavouriteId(target)]);
}

export function saveFavourite(target: FavouriteTarget, note: string): void {
  const id = getFavouriteId(target);
  const createdAt =
    favouriteStore.useStore.getState().records[id]?.createdAt ?? new Date().toISOString();
  favouriteStore.saveRecord({ ...target, id, note, createdAt });
}
