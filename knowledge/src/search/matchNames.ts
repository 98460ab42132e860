import { findDocuments, getSearchIndex, type SearchDocument } from './searchIndex';
import { isCorrectable } from './words';

/** An exact name scores about 10, a close match from 0.7 to 1, and a loose match less. */
export interface Match {
  document: SearchDocument;
  score: number;
}

const EXACT_SCORE = 10;
const PREFIX_SCORE = 0.76;
const PREFIX_LENGTH_BONUS = 0.1;
const MISSPELT_SCORE = 0.85;
/** The shortest key that may have one, two and three edits. */
const MIN_LENGTHS_BY_EDIT_COUNT = [5, 7, 12];

/** On a short prefix, this scan is much faster than MiniSearch's scored prefix search. */
function scanNames(scoreKey: (key: string) => number): Match[] {
  const matches: Match[] = [];
  for (const document of getSearchIndex().documents) {
    for (const { key, weight } of document.names) {
      const score = weight * scoreKey(key);
      if (score > 0) matches.push({ document, score });
    }
  }
  return matches;
}

/** Matches names that equal `queryKey` or start with it. */
export function matchNames(queryKey: string): Match[] {
  return scanNames((key) => {
    if (!key.startsWith(queryKey)) return 0;
    return key === queryKey
      ? EXACT_SCORE
      : PREFIX_SCORE + (PREFIX_LENGTH_BONUS * queryKey.length) / key.length;
  });
}

/** Matches an unfinished name with one wrong or missing letter after the first, as in "camom". */
function matchMisspeltPrefix(queryKey: string): Match[] {
  const variants = [...queryKey].map(
    (letter, index) => `${queryKey.slice(0, index)}.${letter}?${queryKey.slice(index + 1)}`,
  );
  const prefixPattern = new RegExp(`^(?:${variants.slice(1).join('|')})`);
  return scanNames((key) => (prefixPattern.test(key) ? PREFIX_SCORE * MISSPELT_SCORE : 0));
}

/** Matches the names with the smallest edit distance from `queryKey`. */
export function matchMisspeltNames(queryKey: string): Match[] {
  if (!isCorrectable(queryKey)) return [];
  for (const [index, minLength] of MIN_LENGTHS_BY_EDIT_COUNT.entries()) {
    if (queryKey.length < minLength) break;
    const matches = findDocuments('keys', queryKey, { fuzzy: index + 1 }).flatMap(
      ({ document, terms }) =>
        document.names
          .filter(({ key }) => terms.includes(key))
          .map(({ weight }) => ({ document, score: weight * MISSPELT_SCORE })),
    );
    if (matches.length > 0) return matches;
  }
  return queryKey.length < MIN_LENGTHS_BY_EDIT_COUNT[0] ? [] : matchMisspeltPrefix(queryKey);
}
