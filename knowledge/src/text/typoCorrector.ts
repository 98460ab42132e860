import { contentLoaders } from '../../content';
import { memoize } from '../memoize';
import { indexByInitial } from './indexByInitial';
import { areKeysAdjacent } from './keyboard';
import { memoizeByWord } from './memoizeByWord';
import { stemWord } from './stemWord';
import type { CorrectWord } from './tokenizeText';

interface WordGroup {
  entries: { word: string; stem: string }[];
  stems: ReadonlySet<string>;
}

const MIN_WORD_LENGTH = 4;
const MAX_LENGTH_DIFFERENCE = 2;
const MIN_UNCHANGED_LETTER_COUNT = 2;
/** Ranks an edit between stems below the same edit between whole words. */
const STEM_MATCH_COST = 0.5;

/** Most probable first. An edit that often yields another real word needs a longer typed word. */
const EDITS = {
  transposition: { cost: 1, minLength: 4 },
  doubledLetter: { cost: 1, minLength: 4 },
  omission: { cost: 2, minLength: 4 },
  insertion: { cost: 3, minLength: 5 },
  vowelSubstitution: { cost: 3, minLength: 5 },
  substitution: { cost: 4, minLength: 6 },
  distantKey: { cost: 4.5, minLength: 8 },
  phoneticSpelling: { cost: 5, minLength: 8 },
} as const;
type Edit = (typeof EDITS)[keyof typeof EDITS];

const SIMILAR_SOUNDS = /^([csz]+|[ckq]+|[gj]+|[dt]+)$/;

function createWordGroup(words: readonly string[]): WordGroup {
  const entries = words.map((word) => ({ word, stem: stemWord(word) }));
  return { entries, stems: new Set(entries.map(({ stem }) => stem)) };
}

function indexWords(words: readonly string[]): (initial: string) => WordGroup | undefined {
  return indexByInitial(words, (word) => word, createWordGroup);
}

/**
 * Everyday words that are one edit away from a health or oil term ("paint", "strike"). They are
 * compared by stem, so one form covers its inflections. Add any real word that gets corrected.
 */
const getOrdinaryWordIndex = memoize(() =>
  indexWords((contentLoaders.ordinaryWords() as string[]).join(' ').split(' ')),
);

function getConsonants(word: string): string {
  return word.replace(/(.)\1/g, '$1').replace(/[aeiouy]+/g, '*');
}

function classifyEdit(typed: string, target: string): Edit | undefined {
  if (Math.abs(typed.length - target.length) > MAX_LENGTH_DIFFERENCE) return undefined;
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
  if (prefixLength + suffixLength < MIN_UNCHANGED_LETTER_COUNT) return undefined;

  const actual = typed.slice(prefixLength, typed.length - suffixLength);
  const expected = target.slice(prefixLength, target.length - suffixLength);
  const difference = actual + expected;
  if (difference.length === 1) {
    if (difference === typed[prefixLength - 1]) return EDITS.doubledLetter;
    if (!actual) return EDITS.omission;
    const isLikelyInsertion =
      /[aeiouyh]/.test(actual) ||
      [typed[prefixLength - 1], typed[prefixLength + 1]].some(
        (neighbour) => neighbour && areKeysAdjacent(neighbour, actual),
      );
    return isLikelyInsertion ? EDITS.insertion : EDITS.distantKey;
  }
  if (actual.length === 1 && expected.length === 1) {
    if (/^[aeiouy]+$/.test(difference)) return EDITS.vowelSubstitution;
    const isLikelySubstitution =
      SIMILAR_SOUNDS.test(difference) || areKeysAdjacent(actual, expected);
    return isLikelySubstitution ? EDITS.substitution : EDITS.distantKey;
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
  const findGroup = indexWords([...knownWords]);

  const findClosestWord = memoizeByWord((word) => {
    if (!/^[a-z]+$/.test(word)) return word;
    const stem = stemWord(word);
    const group = findGroup(word.charAt(0));
    if (!group || group.stems.has(stem)) return word;
    if (getOrdinaryWordIndex()(word.charAt(0))?.stems.has(stem)) return word;
    const participle = word.replace(/(in|ign|nig)$/, 'ing');
    if (participle !== word && group.stems.has(stemWord(participle))) return participle;

    let best = { word, cost: Infinity };
    for (const entry of group.entries) {
      const cost = Math.min(
        getEditCost(word, entry.word),
        getEditCost(stem, entry.stem) + STEM_MATCH_COST,
      );
      if (cost < best.cost) best = { word: entry.word, cost };
    }
    return best.word;
  });
  return (word) =>
    word.length < MIN_WORD_LENGTH || knownWords.has(word) ? word : findClosestWord(word);
}
