export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function removeDuplicates<Item>(items: readonly Item[]): Item[] {
  return [...new Set(items)];
}

/** Hermes has no Map.groupBy. Keys keep their order of first appearance. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key) ?? [];
    group.push(item);
    groups.set(key, group);
  }
  return groups;
}

/** Returns a sorted copy, highest value first. Ties keep their input order. */
export function sortDescending<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item[] {
  return [...items].sort((left, right) => getValue(right) - getValue(left));
}

/** Returns a sorted copy, lowest value first. Ties keep their input order. */
export function sortAscending<Item>(
  items: readonly Item[],
  getValue: (item: Item) => number,
): Item[] {
  return [...items].sort((left, right) => getValue(left) - getValue(right));
}

/** Keeps the first item of each key. */
export function removeDuplicatesBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string,
): Item[] {
  return [...groupBy(items, getKey).values()].map(([first]) => first);
}

/** Returns the distinct items, most frequent first. */
export function sortByFrequency<Item>(
  items: readonly Item[],
  getKey: (item: Item) => unknown = (item) => item,
): Item[] {
  const groups = [...groupBy(items, getKey).values()];
  return sortDescending(groups, ({ length }) => length).map(([first]) => first);
}
