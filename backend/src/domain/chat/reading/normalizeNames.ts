import { oils } from '@fragrant-path/knowledge/library/oils';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { listPhraseWords } from '@fragrant-path/knowledge/text/parsePhrase';
import { splitWords } from '@fragrant-path/knowledge/text/tokenizeText';
import { createTypoCorrector } from '@fragrant-path/knowledge/text/typoCorrector';
import { REFUSALS } from '../content';

/** Shorter names are too often one edit away from another word, as "basil" is from "basal". */
const MIN_WORD_LENGTH = 6;
const CORRECTABLE_WORD = new RegExp(
  String.raw`(?<!\p{L})[a-z]{${MIN_WORD_LENGTH},20}(?!\p{L})`,
  'giu',
);
/** The corrector compares stems, so a long difference would turn "radiating" into "radiata". */
const MAX_LENGTH_DIFFERENCE = 1;
/** findMentions needs a cue for these aliases. In a question, their position is one. */
const BARE_OIL_ALIAS =
  /(?<=^is |\b(?:about|use|diffuse|does) )(orange|pepper|spruce)\b(?! (?:oil|essential|juice|peel|blossom|flower))/gi;
/** "Roman and German chamomile" names two oils with one noun. */
const SHARED_NOUN =
  /\b(roman|german|sweet|bitter|atlas|true|spike|yin|yang|qi|blood) (and|or|vs|versus) (\w+) (chamomile|orange|cedarwood|lavender|deficiency)\b/gi;

const getNameWords = memoize(
  () =>
    new Set(oils.getAll().flatMap(({ kind, name }) => (kind === 'single' ? splitWords(name) : []))),
);

/** The refusals' words are included so that banned "costus" is not corrected to "cistus". */
const getCorrector = memoize(() =>
  createTypoCorrector([
    ...getNameWords(),
    ...listPhraseWords(REFUSALS.flatMap(({ phrases }) => phrases).join(' ')),
  ]),
);

function correctOilName(word: string): string {
  const corrected = getCorrector()(word.toLowerCase());
  const isName =
    corrected.length >= MIN_WORD_LENGTH &&
    getNameWords().has(corrected) &&
    Math.abs(corrected.length - word.length) <= MAX_LENGTH_DIFFERENCE;
  return isName ? corrected : word;
}

/** Rewrites misspelt and shortened names in the forms that the mention finders recognise. */
export function normalizeNames(text: string): string {
  return text
    .replace(CORRECTABLE_WORD, correctOilName)
    .replace(SHARED_NOUN, '$1 $4 $2 $3 $4')
    .replace(/(?<!eucalyptus )\b(globulus|radiata)\b/gi, 'eucalyptus $1')
    .replace(BARE_OIL_ALIAS, '$1 oil')
    .replace(/(?<!(?:tai|feng|qu|yang)[ -])\bchi\b(?![ -]ze)/gi, 'qi');
}
