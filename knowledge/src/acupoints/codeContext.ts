/** Text that has the form of a code, with its surroundings. */
export interface CodeCandidate {
  /** The candidate as written, with its case. */
  original: string;
  /** The candidate and its neighbouring text, after `foldCharacters`. */
  code: string;
  before: string;
  after: string;
}

const UNITS = [
  'times?|x|sec(?:ond)?s?|min(?:ute)?s?|h(?:ou)?rs?|h|days?|nights?|mornings?|evenings?',
  'w(?:ee)?ks?|months?|y(?:ea)?rs?|yo|[ap]\\.?m|o.clock|out of',
  'ml|mg|mcg|g|kg|oz|lbs?|cm|mm|km|inch(?:es)?|cun|miles?|degrees?|per ?cent',
  '(?:milli)?lit(?:re|er)s?|grams?|drops?|cups?|glass(?:es)?|tablets?|meals?|bouts?|episodes?',
  'pounds?|dollars?|euros?|gbp|usd|eur',
].join('|');
const RANGE_END = '(?: ?(?:-|to|or) ?\\d+)?';
const QUALIFIER = '(?:(?:more|whole|full|separate|straight|consecutive) )?';
const QUANTITY_AFTER = new RegExp(
  `^${RANGE_END}[ -]?(?:${QUALIFIER}(?:${UNITS})\\b|[%°£$€]|/ ?10\\b)`,
);

const VITAMIN_CODE = /^k[ -]?\d$/;
const VITAMIN_BEFORE =
  /\b(?:vitamins?|vit|d3|b12)(?:[ ,.&+/-]|\b(?:and|or|with|[a-ek]\d{0,2})\b)*$/;
const VITAMIN_AFTER = /^ (?:supplement|tablet|capsule|deficiency|vitamin)/;
const PRICE_BEFORE = /(?:[£$€¥]|\b(?:gbp|usd|eur|costs?|paid|pay|spent|price is)) ?$/;
/** Only Dong's zones 11 and 22 have numbers that are also times of day or dates. */
const TIME_CODE = /^(?:11|22)\./;
const TIME_BEFORE = /\b(?:at|on|by|until|till|since|before|after|around|it.?s|it is|it was) $/;
const DETERMINER_BEFORE =
  /\b(?:my|your|his|her|their|our|a|an|upset|empty|full|sore|bad|weak|fatty) $/;
const ACUPRESSURE_BEFORE =
  /\b(?:press(?:ing)?|points?|acupoints?|dong.?s|tung.?s)(?: [a-z]+){0,2} $/;
const POINT_AFTER = /^ (?:acu)?points?\b/;

const COMPACT_CODE = /^[a-z.-]+\d/;
const ORGAN_CODE = /^[a-z]{4}/;
/** Lower-case prefixes that are also words or abbreviations, as in "is he 7" and "see p. 6". */
const WORD_AND_NUMBER = /^(?:he|kid|[hkp])[ .]+\d/;

/** Distinguishes a code from a quantity, price, time or vitamin of the same form. */
export function isCodeInContext({ original, code, before, after }: CodeCandidate): boolean {
  const hasVitaminContext = VITAMIN_BEFORE.test(before) || VITAMIN_AFTER.test(after);
  if (VITAMIN_CODE.test(code) && hasVitaminContext) return false;
  if (PRICE_BEFORE.test(before)) return false;
  if (!COMPACT_CODE.test(code) && QUANTITY_AFTER.test(after)) return false;
  if (ACUPRESSURE_BEFORE.test(before) || POINT_AFTER.test(after)) return true;
  if (TIME_CODE.test(code)) return !TIME_BEFORE.test(before);
  if (ORGAN_CODE.test(original)) return !DETERMINER_BEFORE.test(before);
  return !WORD_AND_NUMBER.test(original);
}
