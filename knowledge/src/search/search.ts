import { removeDuplicatesBy, sortByFrequency, sortDescending } from '../arrays';
import { conditions } from '../library/conditions';
import type { ContentReference, ContentType } from '../taxonomy';
import { matchMisspeltNames, matchNames, type Match } from './matchNames';
import { matchWords, QUALITY, resolveWord } from './matchWords';
import { findByCode, removeQuotes, tokenizeQuery } from './parseQuery';
import { removeStopWords } from './words';

export const MAX_QUERY_LENGTH = 100;
const MAX_RESULTS = 50;
const POPULARITY_BONUS = 0.08;
const TONE_BONUS = 1;
const KEYWORDS_ONLY_FACTOR = 0.85;
const MIN_CLOSE_SCORE = 0.7;

function findMatches(words: string[]): Match[] {
  const keywords = removeStopWords(words);
  const matches = matchNames(words.join(''));
  if (keywords.length < words.length) {
    for (const { document, score } of matchNames(keywords.join(''))) {
      matches.push({ document, score: score * KEYWORDS_ONLY_FACTOR });
    }
  }
  const queryWords = keywords.map((word, index) =>
    resolveWord(word, index === keywords.length - 1),
  );
  if (matches.length === 0 && queryWords.some(({ quality }) => quality < QUALITY.exact)) {
    matches.push(...matchMisspeltNames(keywords.join('')));
  }
  return [...matches, ...matchWords(queryWords)];
}

/** Keeps the tones, which alone tell sī bǎi (cypress) from sì bái (ST2). */
function compactPinyin(pinyin: string): string {
  return pinyin.toLowerCase().replace(/[ -]/g, '');
}

function rankMatches(matches: Match[], query: string): Match[] {
  const tonedQuery = /[à-ǜ]/i.test(query) ? compactPinyin(query) : undefined;
  return sortDescending(matches, ({ document: { record }, score }) => {
    const hasSameTones = tonedQuery && tonedQuery === compactPinyin(record.pinyin ?? '');
    return score + POPULARITY_BONUS * record.popularity + (hasSameTones ? TONE_BONUS : 0);
  });
}

function getReferenceKey({ type, id }: ContentReference): string {
  return `${type}:${id}`;
}

/** If the best match is a condition, lists the oils and points of its protocols, most used first. */
function listProtocolItems([bestMatch]: Match[]): ContentReference[] {
  if (bestMatch?.document.record.type !== 'condition') return [];
  if (bestMatch.score < MIN_CLOSE_SCORE) return [];
  const references = conditions
    .getById(bestMatch.document.record.id)
    .patterns.flatMap(({ protocol }) => [
      ...protocol.oilIds.map((id): ContentReference => ({ type: 'oil', id })),
      ...protocol.acupointIds.map((id): ContentReference => ({ type: 'acupoint', id })),
    ]);
  return sortByFrequency(references, getReferenceKey);
}

/**
 * Searches the library and returns at most 50 items, best first, of one `type` if it is given.
 * Text longer than `MAX_QUERY_LENGTH` finds nothing.
 */
export function search(text: string, type?: ContentType): ContentReference[] {
  if (text.length > MAX_QUERY_LENGTH) return [];
  const words = tokenizeQuery(text);
  if (words.length === 0) return [];

  const query = removeQuotes(text);
  const matches = rankMatches(findMatches(words), query);
  const references = [
    ...findByCode(query),
    ...matches.map(({ document }) => document.record),
    ...listProtocolItems(matches),
  ].filter((reference) => !type || reference.type === type);
  return removeDuplicatesBy(references, getReferenceKey)
    .slice(0, MAX_RESULTS)
    .map((reference) => ({ type: reference.type, id: reference.id }));
}
