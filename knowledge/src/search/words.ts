import { contentLoaders } from '../../content';
import { memoize } from '../memoize';
import { normalizeText } from '../text/normalizeText';
import { stemWord } from '../text/stemWord';
import { createWordSet } from '../text/wordSet';

/** Each Chinese character is a word, so any part of a Chinese name matches. */
const WORD = /[a-z\d]+|[\u3400-\u9fff]/g;

const STOP_WORDS = createWordSet(`
  a an the and or of for to in on at with from about i me my am is are it have has got do does what
  which how where when can x very really best good help helps remedy remedies relief relieve treat
  treatment cure natural essential oil oils eo aromatherapy point points acupoint problem problems
  always all time constant constantly`);

/** The first word of each group stands for the others. */
const SYNONYM_GROUPS = [
  'pain ache aches aching achy hurt hurts hurting sore painful',
  'child kid kids toddler toddlers son daughter childhood paediatric childrens',
  'belly tummy abdomen abdominal',
  'urine pee peeing wee weeing urinate urinating urination',
  'stool poo poop pooing pooping',
  'period menstrual menstruation menses',
  'blocked backed bunged clogged stuffed',
  'pregnancy pregnant',
  'eat food foods diet',
];

const getSimplifiedCharacters = memoize(
  () => new Map(Object.entries(contentLoaders.traditionalCharacters() as Record<string, string>)),
);

const getSynonyms = memoize(
  () =>
    new Map(
      SYNONYM_GROUPS.map((group) => group.split(' ')).flatMap(([headword, ...synonyms]) =>
        synonyms.map((synonym) => [synonym, headword] as const),
      ),
    ),
);

/** Returns the normalised words of each line of `text`, with Chinese in simplified characters. */
export function tokenizeLines(text: string): string[][] {
  const simplifiedCharacters = getSimplifiedCharacters();
  return normalizeText(text)
    .split('\n')
    .map((line) => (line.match(WORD) ?? []).map((word) => simplifiedCharacters.get(word) ?? word));
}

/** Returns `words` unchanged if all of them are stop words. */
export function removeStopWords(words: string[]): string[] {
  const keywords = words.filter((word) => !STOP_WORDS.has(word));
  return keywords.length > 0 ? keywords : words;
}

export function getStem(word: string): string {
  return word.length === 1 ? word : stemWord(getSynonyms().get(word) ?? word);
}

/** One edit turns a code or a Chinese name into another, so only Latin letters are corrected. */
export function isCorrectable(word: string): boolean {
  return /^[a-z]+$/.test(word);
}
