// The phrase notation of concept vocabularies. Spaces separate slots, which match in order.
//   ache|hurt     either word, in any inflection     throw_up   one option of several words
//   =fit          this form only                     @pain      another concept
//   #38-43        a number in this range             my?        an optional slot
//   ~             a gap of up to three main words    ^ and $    the start and end of a clause
//   a & b         both parts in one clause, close together and in either order
//   a & < b       likewise, but b comes first

import { memoize } from '../memoize';
import { getTermKey, hashKey } from './termFilter';

/** `hash` identifies the term's key in a TermFilter. */
export type PhraseTerm =
  | { type: 'word'; hash: number; stem: string; exactForm: string | undefined }
  | { type: 'concept'; hash: number; conceptId: string }
  | { type: 'number'; hash: number; min: number; max: number };

export interface Slot {
  /** Each option is a run of adjacent terms. Parsed on first use, as most slots are never reached. */
  getOptions: () => PhraseTerm[][];
  isOptional: boolean;
  /** The number of unmatched words allowed before this slot. */
  maxGap: number;
}

export interface Sequence {
  slots: Slot[];
  isAtClauseStart: boolean;
  isAtClauseEnd: boolean;
  /** True when this part must come before the earlier parts of its phrase. */
  mustPrecede: boolean;
}

const MAX_GAP_WORD_COUNT = 3;
const MARKERS = ['~', '^', '$', '<'];

function parseTerm(source: string): PhraseTerm {
  const exactForm = source.startsWith('=') ? source.slice(1) : undefined;
  const key = getTermKey(exactForm ?? source);
  const hash = hashKey(key);
  if (source.startsWith('@')) return { type: 'concept', hash, conceptId: source.slice(1) };
  if (!source.startsWith('#')) return { type: 'word', hash, stem: key, exactForm };
  const [min = 0, max = min] = source.slice(1).split('-').map(Number);
  return { type: 'number', hash, min, max };
}

/** Returns one sequence for each part of `phrase` between ampersands. */
export function parsePhrase(phrase: string): Sequence[] {
  return phrase.split(' & ').map((part) => {
    const sources = part.split(' ');
    const slots = sources.flatMap((source, index) => {
      if (MARKERS.includes(source)) return [];
      const getOptions = memoize(() =>
        source
          .replace('?', '')
          .split('|')
          .map((option) => option.split('_').map(parseTerm)),
      );
      const maxGap = sources[index - 1] === '~' ? MAX_GAP_WORD_COUNT : 0;
      return [{ getOptions, isOptional: source.endsWith('?'), maxGap }];
    });
    return {
      slots,
      isAtClauseStart: part.startsWith('^'),
      isAtClauseEnd: part.endsWith('$'),
      mustPrecede: part.startsWith('<'),
    };
  });
}

/** Returns the literal words of `phrase`, without its concept references. */
export function listPhraseWords(phrase: string): string[] {
  return phrase.replace(/@[a-z-]+/g, '').match(/[a-z]+/g) ?? [];
}

function findLongestTerm(option: string): string {
  return option
    .split('_')
    .reduce((longest, term) => (term.length > longest.length ? term : longest));
}

/** Returns the longest, and so usually the rarest, term of each option, without any "=" prefix. */
function listKeyTerms(slot: string): string[] {
  return slot
    .replace(/=/g, '')
    .split('|')
    .map((option) => (option.includes('_') ? findLongestTerm(option) : option));
}

/** Returns the key terms of the first slot. A matching text has at least one of them. */
export function listOpeningTerms(phrase: string): string[] {
  return listKeyTerms(/[^ ^]+/.exec(phrase)?.[0] ?? '');
}

/** Returns one list of terms per required slot. A matching text has a term from every list. */
export function listRequiredTerms(phrase: string): string[][] {
  return phrase
    .split(' ')
    .filter((source) => source !== '&' && !MARKERS.includes(source) && !source.endsWith('?'))
    .map(listKeyTerms);
}
