import { memoize } from '../memoize';

export interface Collection<Item> {
  getAll: () => Item[];
  /** For ids from outside the content: URLs, stored records and backend replies. */
  findById: (id: string) => Item | undefined;
  /** For ids inside the content, which the content tests have verified. Throws on an unknown id. */
  getById: (id: string) => Item;
}

/** Creates a collection that loads and indexes its items on first use. */
export function createCollection<Item extends { id: string }>(
  itemType: string,
  loadItems: () => Item[],
): Collection<Item> {
  const getAll = memoize(loadItems);
  const getIndex = memoize(() => new Map(getAll().map((item) => [item.id, item])));
  const findById = (id: string): Item | undefined => getIndex().get(id);
  const getById = (id: string): Item => {
    const item = findById(id);
    if (!item) throw new Error(`Unknown ${itemType} id "${id}"`);
    return item;
  };
  return { getAll, findById, getById };
}

export function sortByName<Item extends { name: string }>(items: Item[]): Item[] {
  return [...items].sort((left, right) =>
    left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1,
  );
}
