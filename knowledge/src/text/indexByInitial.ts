import { groupBy } from '../arrays';
import { memoize } from '../memoize';

/** Returns a lookup by initial letter. Each initial is indexed on first use, to keep start-up short. */
export function indexByInitial<Item, Index>(
  items: readonly Item[],
  getWord: (item: Item) => string,
  buildIndex: (group: Item[]) => Index,
): (initial: string) => Index | undefined {
  const groups = groupBy(items, (item) => getWord(item).charAt(0));
  const loadersByInitial = new Map(
    [...groups].map(([initial, group]) => [initial, memoize(() => buildIndex(group))]),
  );
  return (initial) => loadersByInitial.get(initial)?.();
}
