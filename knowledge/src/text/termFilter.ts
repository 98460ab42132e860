import { stemWord } from './stemWord';

/** A Bloom filter of the term keys in one text. A false positive only costs a full phrase match. */
export interface TermFilter {
  add: (key: string) => void;
  hasHash: (hash: number) => boolean;
}

export const NUMBER_KEY = '#';
const BIT_COUNT = 8192;
const BITS_PER_BLOCK = 16;
const HASH_MULTIPLIER = 31;

/** Returns the stem of a word term, NUMBER_KEY for a range, or "@id" for a concept reference. */
export function getTermKey(termSource: string): string {
  if (termSource[0] === '@') return termSource;
  return termSource[0] === '#' ? NUMBER_KEY : stemWord(termSource);
}

export function hashKey(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index++) {
    hash = (hash * HASH_MULTIPLIER + key.charCodeAt(index)) % BIT_COUNT;
  }
  return hash;
}

function getBlockIndex(hash: number): number {
  return Math.floor(hash / BITS_PER_BLOCK);
}

function getBitMask(hash: number): number {
  return 1 << (hash % BITS_PER_BLOCK);
}

export function createTermFilter(): TermFilter {
  const blocks = new Array<number>(BIT_COUNT / BITS_PER_BLOCK).fill(0);
  const hasHash = (hash: number): boolean => (blocks[getBlockIndex(hash)] & getBitMask(hash)) !== 0;
  return {
    add: (key) => {
      const hash = hashKey(key);
      blocks[getBlockIndex(hash)] |= getBitMask(hash);
    },
    hasHash,
  };
}
