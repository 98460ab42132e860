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
