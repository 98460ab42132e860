import { parseAcupointCode } from '../acupoints/codes';
import { findAcupointMentions } from '../acupoints/mentions';
import type { ContentReference } from '../taxonomy';
import { replaceNumberWords } from '../text/replaceNumberWords';
import { tokenizeLines } from './words';

const QUOTES = /["“”„«»'‘’`]/g;
/** "Essential oil", "what to do about" and "point" after a name. In 木穴, 穴 is part of the name. */
const CHINESE_SUFFIX =
  /(?<=[\u3400-\u9fff])\s*(?:精油|怎[么麼][办辦])|(?<=[\u3400-\u9fff]{2})穴位?/g;
/** In "pressure points for headache" the subject is the headache. */
const POINT_REQUEST = /\b(?:pressure|acupressure|acupuncture)\s+points?\s+for\b(?=\s+\S)/gi;
/** Two or more syllables with tone numbers, as in "he2 gu3". */
const NUMBERED_PINYIN = /^\W*(?:[a-z]{1,6}[1-5]\W*){2,}$/i;
const CODE_FILLER = / (?:meridian|channel|point)\b/g;
/** Older channel abbreviations, too ambiguous for running text but clear as a whole query. */
const OLD_CODE_PREFIXES = new Map([
  ['b', 'bl'],
  ['co', 'li'],
  ['g', 'gb'],
  ['s', 'st'],
]);

export function removeQuotes(text: string): string {
  return text.normalize('NFKC').replace(QUOTES, '').replace(/\s+/g, ' ').trim();
}

export function findByCode(query: string): ContentReference[] {
  const text = replaceNumberWords(query.toLowerCase()).replace(CODE_FILLER, '');
  if (!/\d/.test(text)) return [];
  const codeId = parseAcupointCode(
    text.replace(/^[a-z]+(?=[ -]?\d)/, (prefix) => OLD_CODE_PREFIXES.get(prefix) ?? prefix),
  );
  const ids = codeId ? [codeId] : findAcupointMentions(text).map(({ acupointId }) => acupointId);
  return ids.map((id) => ({ type: 'acupoint', id }));
}

export function tokenizeQuery(text: string): string[] {
  const tonelessText = NUMBERED_PINYIN.test(text) ? text.replace(/\d/g, ' ') : text;
  return tokenizeLines(tonelessText.replace(CHINESE_SUFFIX, '').replace(POINT_REQUEST, '')).flat();
}
