import { removeDuplicates, sumBy } from '../arrays';
import { correctWord } from './correctWord';
import type { Match } from './matchNames';
import { findDocuments, type SearchDocument } from './searchIndex';
import { getStem } from './words';

export interface QueryWord {
  /** The indexed stems that the word may stand for. */
  stems: Set<string>;
  quality: number;
  /** The score of the word in each document when the name being scored lacks it. */
  credits: Map<SearchDocument, number>;
}

export const QUALITY = { exact: 1, completed: 0.8, corrected: 0.85 };
const CREDITS = { otherName: 0.7, details: 0.45 };
const BASE_SCORE = 0.7;
const NAME_COVERAGE_BONUS = 0.25;
const UNKNOWN_WORD_WEIGHT = 0.15;
/** Added to each document frequency, so that one rare word does not outweigh the rest. */
const FREQUENCY_SMOOTHING = 8;
const MIN_PREFIX_LENGTH = 3;
/** Breaks ties in favour of the document with the words in more of its names. */
const MEAN_SCORE_BONUS = 0.04;
/** An item for children or pregnancy is a weaker match for a query that mentions neither. */
const AUDIENCE_STEM = /^(?:child|pregnan)/;
const OTHER_AUDIENCE_FACTOR = 0.5;

function resolveStem(stem: string, quality: number): QueryWord {
  const credits = new Map<SearchDocument, number>();
  for (const { document } of findDocuments('details', stem)) credits.set(document, CREDITS.details);
  for (const { document } of findDocuments('words', stem)) credits.set(document, CREDITS.otherName);
  return { stems: new Set([stem]), quality, credits };
}

function resolvePrefix(prefix: string): QueryWord {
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
  const exactWord = resolveStem(getStem(word), QUALITY.exact);
  if (exactWord.credits.size > 0) return exactWord;
  const completedWord =
    isLast && word.length >= MIN_PREFIX_LENGTH ? resolvePrefix(word) : undefined;
  if (completedWord?.credits.size) return completedWord;
  return resolveStem(getStem(correctWord(word)), QUALITY.corrected);
}

/** A word found in few documents says more than a common one such as "pain". */
function getWeight({ credits }: QueryWord): number {
  return credits.size === 0
    ? UNKNOWN_WORD_WEIGHT
    : 1 / Math.log2(FREQUENCY_SMOOTHING + credits.size);
}

/** True if the document has every word, its names have most, or the query starts with its genus. */
function hasEnoughWords(document: SearchDocument, queryWords: QueryWord[]): boolean {
  if (queryWords.every(({ credits }) => credits.has(document))) return true;
  const nameWords = queryWords.filter(({ credits }) => credits.get(document) === CREDITS.otherName);
  const queryCoverage = nameWords.length / queryWords.length;
  const [firstWord] = queryWords;
  const hasGenus = document.record.genus && firstWord.stems.has(getStem(document.record.genus));
  return queryCoverage > 0.5 || Boolean(hasGenus);
}

/** Returns 0 unless the document has enough of the query, or the query has one of its names. */
function scoreDocument(document: SearchDocument, queryWords: QueryWord[]): number {
  const foundWords = queryWords.filter(({ credits }) => credits.has(document));
  const isFound = (stem: string): boolean => foundWords.some(({ stems }) => stems.has(stem));
  const names = hasEnoughWords(document, queryWords)
    ? document.names
    : document.names.filter(({ stems }) => stems.every(isFound));
  const scores = names.map(({ stems, weight }) => {
    const nameCoverage = stems.filter(isFound).length / stems.length;
    const foundWeight = sumBy(foundWords, (word) => {
      const isInName = stems.some((stem) => word.stems.has(stem));
      return getWeight(word) * word.quality * (isInName ? 1 : (word.credits.get(document) ?? 0));
    });
    return weight * foundWeight * (BASE_SCORE + NAME_COVERAGE_BONUS * nameCoverage);
  });
  const meanScore = sumBy(scores, (score) => score) / document.names.length;
  const score =
    (Math.max(0, ...scores) + MEAN_SCORE_BONUS * meanScore) / sumBy(queryWords, getWeight);
  const [title] = document.names;
  const isForOtherAudience = title.stems.some((stem) => AUDIENCE_STEM.test(stem) && !isFound(stem));
  return isForOtherAudience ? score * OTHER_AUDIENCE_FACTOR : score;
}

/** Matches the words in any order, and scores each document by its best-fitting name. */
export function matchWords(queryWords: QueryWord[]): Match[] {
  return removeDuplicates(queryWords.flatMap(({ credits }) => [...credits.keys()]))
    .map((document) => ({ document, score: scoreDocument(document, queryWords) }))
    .filter(({ score }) => score > 0);
}
