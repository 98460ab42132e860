import { memoize } from '../memoize';
import { createTypoCorrector } from '../text/typoCorrector';
import { getSearchIndex } from './searchIndex';
import { isCorrectable } from './words';

const MIN_PHONETIC_WORD_LENGTH = 7;
const MIN_PHONETIC_KEY_LENGTH = 5;

/** Keeps the first letter and the consonant sounds: "hemroids" and "haemorrhoids" give "hmrds". */
function getPhoneticKey(word: string): string {
  return word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/c/g, 'k')
    .replace(/(?!^)[aeiouyh]/g, '')
    .replace(/(.)\1+/g, '$1');
}

const getTypoCorrector = memoize(() => createTypoCorrector(getSearchIndex().vocabulary));

function findPhoneticMatch(word: string): string | undefined {
  const key = getPhoneticKey(word);
  if (word.length < MIN_PHONETIC_WORD_LENGTH || key.length < MIN_PHONETIC_KEY_LENGTH)
    return undefined;
  return getSearchIndex().vocabulary.find(
    (candidate) => candidate[0] === word[0] && getPhoneticKey(candidate).startsWith(key),
  );
}

/** Returns the indexed word that `word` is a misspelling of, or else `word` itself. */
export function correctWord(word: string): string {
  if (!isCorrectable(word)) return word;
  const correctedWord = getTypoCorrector()(word);
  return correctedWord === word ? (findPhoneticMatch(word) ?? word) : correctedWord;
}
