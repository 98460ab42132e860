import { stemWord } from './stemWord';

/** A Bloom filter of the term keys in one text. A false positive only costs a full phrase match. */
export interface TermFilter {
  add: (key: string) => void;
  hasHash: (hash: number) => boolean;
}

export const NUMBER_KEY = '#';
const BIT_COUNT = 8192;

/** Returns the stem of a word term, NUMBER_KEY for a range, or "@id" for a concept reference. */
export function getTermKey(termSource: string): string {
  if (termSource[0] === '@') return termSource;
  return termSource[0] === '#' ? NUMBER_KEY : stemWord(termSource);
}

export function hashKey(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * 31 + key.charCodeAt(index)) % BIT_COUNT;
  }
  return hash;
}

export function createTermFilter(): TermFilter {
  const blocks = new Array<number>(BIT_COUNT / 16).fill(0);
  const hasHash = (hash: number): boolean => ((blocks[hash >> 4] ?? 0) & (1 << (hash & 15))) !== 0;
  return {
    add: (key) => {
      const hash = hashKey(key);
      blocks[hash >> 4] = (blocks[hash >> 4] ?? 0) | (1 << (hash & 15));
    },
    hasHash,
  };
}
