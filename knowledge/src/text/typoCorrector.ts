import { contentLoaders } from '../../content';
import { groupBy } from '../arrays';
import { memoize } from '../memoize';
import { memoizeByWord } from './memoizeByWord';
import { stemWord } from './stemWord';
import type { CorrectWord } from './tokenizeText';
import { createWordSet } from './wordSet';

const MIN_WORD_LENGTH = 4;

/** Most probable first. An edit that often yields another real word needs a longer typed word. */
const EDITS = {
  transposition: { cost: 1, minLength: 4 },
  doubledLetter: { cost: 1, minLength: 4 },
  omission: { cost: 2, minLength: 4 },
  insertion: { cost: 3, minLength: 5 },
  vowelSubstitution: { cost: 3, minLength: 5 },
  substitution: { cost: 4, minLength: 6 },
  phoneticSpelling: { cost: 5, minLength: 8 },
} as const;
type Edit = (typeof EDITS)[keyof typeof EDITS];

/**
 * Correctly spelt words that are one edit away from a health or oil term ("paint", "strike").
 * Selected from Kevin Atkinson's SCOWL word lists. Add any other real word that gets corrected.
 */
const getOrdinaryWords = memoize(() =>
  createWordSet((contentLoaders.ordinaryWords() as string[]).join(' ')),
);

function getConsonants(word: string): string {
  return word.replace(/(.)\1/g, '$1').replace(/[aeiouy]+/g, '*');
}

function classifyEdit(typed: string, target: string): Edit | undefined {
  if (Math.abs(typed.length - target.length) > 2) return undefined;
  const sharedLength = Math.min(typed.length, target.length);
  let prefixLength = 0;
  while (prefixLength < sharedLength && typed[prefixLength] === target[prefixLength])
    prefixLength++;
  let suffixLength = 0;
  while (
    prefixLength + suffixLength < sharedLength &&
    typed[typed.length - 1 - suffixLength] === target[target.length - 1 - suffixLength]
  ) {
    suffixLength++;
  }
  if (prefixLength + suffixLength < 2) return undefined;

  const actual = typed.slice(prefixLength, typed.length - suffixLength);
  const expected = target.slice(prefixLength, target.length - suffixLength);
  const difference = actual + expected;
  if (difference.length === 1) {
    if (difference === typed[prefixLength - 1]) return EDITS.doubledLetter;
    return actual ? EDITS.insertion : EDITS.omission;
  }
  if (actual.length === 1 && expected.length === 1) {
    return /^[aeiouy]+$/.test(difference) ? EDITS.vowelSubstitution : EDITS.substitution;
  }
  if (actual.length === 2 && `${actual[1]}${actual[0]}` === expected) return EDITS.transposition;
  const isPhonetic =
    typed.length >= EDITS.phoneticSpelling.minLength &&
    getConsonants(typed) === getConsonants(target);
  return isPhonetic ? EDITS.phoneticSpelling : undefined;
}

function getEditCost(typed: string, target: string): number {
  const edit = classifyEdit(typed, target);
  return edit && typed.length >= edit.minLength ? edit.cost : Infinity;
}

/**
 * Creates a function that maps a misspelt word to the closest word of `vocabulary` (normalised
 * words; earlier ones win ties) and returns any other word unchanged. The first letter must match.
 */
export function createTypoCorrector(vocabulary: readonly string[]): CorrectWord {
  const knownWords = new Set(vocabulary);
  // Each initial letter is stemmed on first use, which keeps the first call short.
  const entryLoaders = new Map(
    [...groupBy([...knownWords], (word) => word[0])].map(([initial, words]) => [
      initial,
      memoize(() => words.map((word) => ({ word, stem: stemWord(word) }))),
    ]),
  );

  const findClosestWord = memoizeByWord((word) => {
    if (!/^[a-z]+$/.test(word)) return word;
    const stem = stemWord(word);
    const entries = entryLoaders.get(word[0])?.() ?? [];
    const isKnownStem = (value: string): boolean => entries.some((entry) => entry.stem === value);
    if (isKnownStem(stem) || getOrdinaryWords().has(word)) return word;
    const participle = word.replace(/(in|ign|nig)$/, 'ing');
    if (participle !== word && isKnownStem(stemWord(participle))) return participle;

    let best = { word, cost: Infinity };
    for (const entry of entries) {
      const cost = Math.min(getEditCost(word, entry.word), getEditCost(stem, entry.stem) + 0.5);
      if (cost < best.cost) best = { word: entry.word, cost };
    }
    return best.word;
  });
  return (word) =>
    word.length < MIN_WORD_LENGTH || knownWords.has(word) ? word : findClosestWord(word);
}
