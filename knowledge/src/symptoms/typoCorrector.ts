import { symptoms } from '../library/symptoms';
import { memoize } from '../memoize';
import { splitWords, type CorrectWord } from '../text/tokenizeText';
import { createTypoCorrector } from '../text/typoCorrector';
import { getSynonymSets, STOP_WORDS } from './terms';

export const getTypoCorrector = memoize((): CorrectWord => {
  const vocabulary = splitWords(
    [
      ...symptoms.getAll().flatMap(({ phrases }) => phrases),
      ...getSynonymSets().flatMap(({ variants }) => variants),
    ].join(' '),
  );
  const knownWords = new Set([...vocabulary, ...STOP_WORDS]);
  const correctWord = createTypoCorrector(vocabulary);
  return (word) => (knownWords.has(word) ? word : correctWord(word));
});
