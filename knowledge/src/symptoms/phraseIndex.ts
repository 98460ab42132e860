import { groupBy } from '../arrays';
import { symptoms } from '../library/symptoms';
import { memoize } from '../memoize';
import type { Symptom } from '../schemas/symptom';
import { splitWords, type CorrectWord } from '../text/tokenizeText';
import { createTypoCorrector } from '../text/typoCorrector';
import { getSynonymSets, readTerms, STOP_WORDS } from './terms';

export interface Phrase {
  symptom: Symptom;
  stems: string[];
}

/** Keyed by each phrase's rarest stem, so that a text has few phrases to try. */
export const getPhrasesByStem = memoize(() => {
  const allPhrases = symptoms.getAll().flatMap((symptom) =>
    symptom.phrases.map((text): Phrase => ({
      symptom,
      stems: readTerms(text).map(({ stem }) => stem),
    })),
  );
  const phrases = [...groupBy(allPhrases, ({ stems }) => stems.join(' ')).values()].map(
    ([first]) => first,
  );
  const usesByStem = groupBy(
    phrases.flatMap(({ stems }) => stems),
    (stem) => stem,
  );
  const countUses = (stem: string): number => usesByStem.get(stem)?.length ?? 0;
  return groupBy(phrases, ({ stems }) =>
    stems.reduce((rarest, stem) => (countUses(stem) < countUses(rarest) ? stem : rarest), stems[0]),
  );
});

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
