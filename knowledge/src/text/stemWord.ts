import { stem } from 'porter2';
import { memoizeByWord } from './memoizeByWord';
import { createWordSet } from './wordSet';

const IRREGULAR_FORMS = new Map([
  ['feet', 'foot'],
  ['teeth', 'tooth'],
  ['calves', 'calf'],
  ['children', 'child'],
  ['women', 'woman'],
  ['swollen', 'swell'],
  ['bled', 'bleed'],
  ['felt', 'feel'],
  ['slept', 'sleep'],
  ['woke', 'wake'],
  ['woken', 'wake'],
  ['threw', 'throw'],
  ['thrown', 'throw'],
  ['kept', 'keep'],
  ['achy', 'ache'],
  ['breastfeeding', 'breastfeed'],
  ['breastfed', 'breastfeed'],
]);

/** Porter2 merges these with an unrelated word: "several" with "severe", "hardly" with "hard". */
const UNSTEMMED_WORDS = createWordSet(
  'several severed hardly barely lately evening shortly nearly likely herring organic',
);

/** Returns a comparison key for a normalised word. Stems are not for display. */
export const stemWord = memoizeByWord((word) =>
  UNSTEMMED_WORDS.has(word) ? word : stem(IRREGULAR_FORMS.get(word) ?? word),
);
