import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import { terms } from '@fragrant-path/knowledge/library/articles';
import { memoize } from '@fragrant-path/knowledge/memoize';
import { createNameMatcher } from '@fragrant-path/knowledge/mentions/nameMatcher';
import type { Term } from '@fragrant-path/knowledge/schemas/article';
import { listKeywords } from '../retrieval/keywords';
import type { HasConcept } from './vocabulary';

/** Glossary names that are everyday words, and so are terms only in a question about theory. */
const EVERYDAY_TERM =
  /^(blood|cold|heat|wind|water|wood|earth|metal|nature|pattern|phlegm|dryness|excess|deficiency|spirit|essence|liver|heart|lung|kidney|stomach|bladder|gallbladder|chief|assistant|exterior|interior)s?$/i;
/** Too ambiguous to link in running text, but clear in a question. */
const QUESTION_ALIASES: Record<string, string[]> = {
  essence: ['jing'],
  'dongs-points': ['tung', 'dong'],
  'qi-deficiency': ['qi deficient'],
  'blood-deficiency': ['blood deficient'],
  'yin-deficiency': ['yin deficient'],
  'yang-deficiency': ['yang deficient'],
};

/** Unlike findTermMentions, this ignores case, because users do not capitalise TCM organs. */
const getMatcher = memoize(() =>
  createNameMatcher(
    terms
      .getAll()
      .flatMap(({ id, name, chineseName = name, aliases }) =>
        [name, id, `${id}s`, chineseName, ...aliases, ...(QUESTION_ALIASES[id] ?? [])].map(
          (alias) => ({ type: 'term' as const, id, name: alias }),
        ),
      ),
  ),
);

/** Returns the glossary terms in `text`. Beside a compound such as "wind-cold", "cold" is not one. */
export function readTerms(text: string, has: HasConcept): Term[] {
  const mentions = getMatcher()(text).map(({ id, start, end }) => ({
    id,
    name: text.slice(start, end),
  }));
  const hasOnlyTerms = (): boolean =>
    (has('definition') || has('comparison') || has('cause')) &&
    !has('self-report') &&
    mentions.length > 1 &&
    listKeywords(text).length <= mentions.length + 1;
  const allowsEverydayTerms =
    (has('theory') || hasOnlyTerms()) &&
    !mentions.some(({ id }) => id.includes('-') && id !== 'essential-oil');
  const kept = mentions.filter(({ name }) => allowsEverydayTerms || !EVERYDAY_TERM.test(name));
  return removeDuplicates(kept.map(({ id }) => id)).map(terms.getById);
}
