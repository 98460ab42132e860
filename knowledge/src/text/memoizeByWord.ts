/** These bound the memory that arbitrary input can occupy in a long-running server. */
const MAX_ENTRY_COUNT = 20_000;
const MAX_WORD_LENGTH = 12;

/** Caches the results of a pure function of one word. */
export function memoizeByWord(compute: (word: string) => string): (word: string) => string {
  const cache = new Map<string, string>();
  return (word) => {
    // V8 stores a longer substring as a view of its source, which would retain the whole message.
    if (word.length > MAX_WORD_LENGTH) return compute(word);
    const cachedResult = cache.get(word);
    if (cachedResult !== undefined) return cachedResult;
    if (cache.size >= MAX_ENTRY_COUNT) cache.clear();
    const result = compute(word);
    cache.set(word, result);
    return result;
  };
}
