import { findDocuments, type SearchDocument } from './searchIndex';

/** An exact name scores about 10, a close match from 0.7 to 1, and a loose match less. */
export interface Match {
  document: SearchDocument;
  score: number;
}

export const EXACT_SCORE = 10;
const PREFIX_SCORE = 0.76;
const PREFIX_LENGTH_BONUS = 0.1;
const MISSPELT_SCORE = 0.85;
/** The shortest key that may have one, two and three edits. */
const MIN_LENGTHS_BY_EDIT_COUNT = [5, 8, 12];

function scoreNames(
  results: ReturnType<typeof findDocuments>,
  scoreKey: (key: string) => number,
): Match[] {
  return results.flatMap(({ document, terms }) =>
    document.names
      .filter(({ key }) => terms.includes(key))
      .map(({ key, weight }) => ({ document, score: weight * scoreKey(key) })),
  );
}

/** Matches names that equal `queryKey` or start with it. */
export function matchNames(queryKey: string): Match[] {
  return scoreNames(findDocuments('keys', queryKey, { prefix: true }), (key) =>
    key === queryKey
      ? EXACT_SCORE
      : PREFIX_SCORE + (PREFIX_LENGTH_BONUS * queryKey.length) / key.length,
  );
}

/** Matches the names with the smallest edit distance. Codes and Chinese are never corrected. */
export function matchMisspeltNames(queryKey: string): Match[] {
  if (!/^[a-z]+$/.test(queryKey)) return [];
  for (const [index, minLength] of MIN_LENGTHS_BY_EDIT_COUNT.entries()) {
    if (queryKey.length < minLength) break;
    const results = findDocuments('keys', queryKey, { fuzzy: index + 1 });
    if (results.length > 0) return scoreNames(results, () => MISSPELT_SCORE);
  }
  return [];
}
