import { getContext } from './nameMatcher';
import type { Mention } from './types';

const OIL_CUE_BEFORE = /\b(?:drops?(?: each)?(?: of)?|oils? of) [*_]*$/;
const OIL_CUE_AFTER = /^[*_]*(?: (?:essential|oils?|absolute)\b|[ :,(-]+\d+ drops?\b)/;
const LIST_SEPARATOR = /^[ *_]*(?:[,/+&]|,? ?(?:and|or|with))[ *_]*$/;

/** The plant as a food, a colour or a figure of speech. */
const OTHER_SENSE_BEFORE = /\b(?:(?:slices?|pinch|squeeze) of|fresh|grated|garlic) $/;
const OTHER_SENSE_AFTER =
  /^[ -](?:teas?(?![ -]tree)|juice|soup|slices?|biscuits?|of garlic|advice|colou?red|like\b(?! ))\b/;

/** Aliases that usually mean something else, so they need a cue or a neighbouring oil. */
const AMBIGUOUS_ALIAS =
  /^(?:orange|pepper|balm|everlasting|aspic|all.?heal|biota|celery|spruce|fresh ginger)$/;

/** What stands before and after "rose" when it is a verb. */
const VERB_SUBJECT =
  /\b(?:i|you|he|she|it|we|they|who|which|temperature|fever|pressure|pulse|rate|sugar|levels?|pain|heat|fire|yang|qi|anger|sun|steam) (?:\w+ly )?$/;
const VERB_COMPLEMENT =
  /^ (?:up|from|above|again|overnight|(?:to|by) \d|(?:slow|quick|sharp|sudden)ly)/;

function isListedWithOil(text: string, left?: Mention, right?: Mention): boolean {
  return (
    left?.type === 'oil' &&
    right?.type === 'oil' &&
    LIST_SEPARATOR.test(text.slice(left.end, right.start))
  );
}

/** A missed oil is a missed safety warning, so a name counts unless its context says otherwise. */
export function isOilInContext(
  text: string,
  mention: Mention,
  neighbours: { previous?: Mention; next?: Mention },
): boolean {
  const { before, name, after } = getContext(text, mention);
  if (OIL_CUE_BEFORE.test(before) || OIL_CUE_AFTER.test(after)) return true;
  if (OTHER_SENSE_BEFORE.test(before) || OTHER_SENSE_AFTER.test(after)) return false;
  if (isListedWithOil(text, neighbours.previous, mention)) return true;
  if (isListedWithOil(text, mention, neighbours.next)) return true;
  if (name === 'rose') return !VERB_SUBJECT.test(before) && !VERB_COMPLEMENT.test(after);
  return !AMBIGUOUS_ALIAS.test(name);
}
