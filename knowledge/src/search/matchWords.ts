import { removeDuplicates, sumBy } from '../arrays';
import type { Match } from './matchNames';
import { findDocuments, getTypoCorrector, type SearchDocument } from './searchIndex';
import { getStem } from './words';

export interface QueryWord {
  /** The indexed stems that the word may stand for. */
  stems: Set<string>;
  quality: number;
  /** What the word earns in each document when the name being scored lacks it. */
  credits: Map<SearchDocument, number>;
}

export const QUALITY = { exact: 1, completed: 0.8, corrected: 0.85 };
const CREDITS = { otherName: 0.7, details: 0.45 };
const BASE_SCORE = 0.7;
const NAME_COVERAGE_BONUS = 0.25;
const UNKNOWN_WORD_WEIGHT = 0.15;

function findStem(stem: string, quality: number): QueryWord {
  const credits = new Map<SearchDocument, number>();
  for (const { document } of findDocuments('details', stem)) credits.set(document, CREDITS.details);
  for (const { document } of findDocuments('words', stem)) credits.set(document, CREDITS.otherName);
  return { stems: new Set([stem]), quality, credits };
}

function findPrefix(prefix: string): QueryWord {
  const credits = new Map<SearchDocument, number>();
  const nameResults = findDocuments('words', prefix, { prefix: true });
  for (const { document } of findDocuments('details', prefix, { prefix: true })) {
    credits.set(document, CREDITS.details);
  }
  for (const { document } of nameResults) credits.set(document, CREDITS.otherName);
  const words = removeDuplicates(nameResults.flatMap(({ terms }) => terms));
  return { stems: new Set([...words, ...words.map(getStem)]), quality: QUALITY.completed, credits };
}

/** Reads `word` as typed, else as unfinished if it is the last word, else as misspelt. */
export function resolveWord(word: string, isLast: boolean): QueryWord {
  const exactWord = findStem(getStem(word), QUALITY.exact);
  if (exactWord.credits.size > 0) return exactWord;
  const completedWord = isLast ? findPrefix(word) : undefined;
  if (completedWord?.credits.size) return completedWord;
  return findStem(getStem(getTypoCorrector()(word)), QUALITY.corrected);
}

/** A word found in few documents says more than a common one such as "pain". */
function getWeight({ credits }: QueryWord): number {
  return credits.size === 0 ? UNKNOWN_WORD_WEIGHT : 1 / Math.log2(8 + credits.size);
}

/** Returns 0 unless the document has most of the query, or the query has one of its names. */
function scoreDocument(document: SearchDocument, queryWords: QueryWord[]): number {
  const foundWords = queryWords.filter(({ credits }) => credits.has(document));
  const hasMostWords = foundWords.length > queryWords.length / 2;
  const isFound = (stem: string): boolean => foundWords.some(({ stems }) => stems.has(stem));
  const scores = document.names.map(({ stems, weight }) => {
    const nameCoverage = stems.filter(isFound).length / stems.length;
    if (!hasMostWords && nameCoverage < 1) return 0;
    const foundWeight = sumBy(foundWords, (word) => {
      const isInName = stems.some((stem) => word.stems.has(stem));
      return getWeight(word) * word.quality * (isInName ? 1 : (word.credits.get(document) ?? 0));
    });
    return weight * foundWeight * (BASE_SCORE + NAME_COVERAGE_BONUS * nameCoverage);
  });
  return Math.max(...scores) / sumBy(queryWords, getWeight);
}

/** Matches the words in any order, and scores each document by its best-fitting name. */
export function matchWords(queryWords: QueryWord[]): Match[] {
  return removeDuplicates(queryWords.flatMap(({ credits }) => [...credits.keys()]))
    .map((document) => ({ document, score: scoreDocument(document, queryWords) }))
    .filter(({ score }) => score > 0);
}
