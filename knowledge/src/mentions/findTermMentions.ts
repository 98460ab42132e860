import { terms } from '../library/articles';
import { memoize } from '../memoize';
import { createNameMatcher, getContext, type NameEntry } from './nameMatcher';
import type { Mention } from './types';

const MAX_MENTIONS = 4;

/** In "Heart attack", "blood pressure" or "a damp cloth" the word does not have its TCM sense. */
const LITERAL_SENSE_AFTER =
  /^[ -](?:(?:attack|disease|failure|condition|problem|infection|stone|ulcer|cancer|rate|pressure|sugar|thinner|thinning|test|clot|vessel|cloth|towel|flannel|skin|hair)s?|or (?:kidney|liver|heart|lung) disease|in (?:the |your |their )?(?:stools?|urine|vomit|phlegm|poo|wee|semen))\b/;
const LITERAL_SENSE_BEFORE = /\b(?:(?:cough|bring)(?:s|ing)? up|vomit(?:s|ing)?|pass(?:ing)?) $/;

function createEntry(id: string, name: string): NameEntry {
  return { type: 'term', id, name, requiredPrefix: /^[A-Z]+/.exec(name)?.[0] };
}

const getMatcher = memoize(() =>
  createNameMatcher([
    ...terms.getAll().map(({ id, name }) => createEntry(id, name)),
    ...terms.getAll().flatMap(({ id, aliases }) => aliases.map((alias) => createEntry(id, alias))),
  ]),
);

/** Finds the first occurrence of each glossary term, up to four terms. Loads only the glossary. */
export function findTermMentions(text: string): Mention[] {
  const mentionsById = new Map<string, Mention>();
  for (const mention of getMatcher()(text)) {
    const { before, after } = getContext(text, mention);
    const isLiteral = LITERAL_SENSE_BEFORE.test(before) || LITERAL_SENSE_AFTER.test(after);
    if (!isLiteral && !mentionsById.has(mention.id)) mentionsById.set(mention.id, mention);
    if (mentionsById.size === MAX_MENTIONS) break;
  }
  return [...mentionsById.values()];
}
