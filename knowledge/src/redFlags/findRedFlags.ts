import { contentLoaders } from '../../content';
import { createCollection } from '../library/collection';
import { memoize } from '../memoize';
import { extractAges } from '../people/extractAges';
import type { Concept, RedFlagRuleSet } from '../schemas/redFlag';
import { createConceptMatcher } from '../text/conceptMatcher';
import { evaluateRule } from './evaluateRule';
import { RED_FLAG_KINDS, type RedFlagKind } from './kinds';

export interface RedFlag {
  kind: RedFlagKind;
  /** True when the text has the warning words but rules the emergency out: "no chest pain". */
  denied: boolean;
}

/** Rules use these ids like concept ids. Ages are in years, and `max` is exclusive. */
export const AGE_BANDS = new Map([
  ['age-newborn', { min: 0, max: 0.3 }],
  ['age-infant', { min: 0, max: 1 }],
  ['age-child', { min: 0, max: 13 }],
  ['age-over-fifty', { min: 50, max: Infinity }],
  ['age-elderly', { min: 65, max: Infinity }],
]);

const ruleSets = createCollection(
  'red flag',
  () => contentLoaders.redFlagRules() as RedFlagRuleSet[],
);

const getConceptMatcher = memoize(() =>
  createConceptMatcher(
    [contentLoaders.redFlagConcepts(), contentLoaders.cautionConcepts()].flat() as Concept[],
  ),
);

/** Returns at most one flag per kind, most pressing first and denied flags last. */
export function findRedFlags(text: string): RedFlag[] {
  const { isAffirmed, isMentioned } = getConceptMatcher()(text);
  const ages = extractAges(text);
  const isPresent = (id: string): boolean => {
    const band = AGE_BANDS.get(id);
    return band ? ages.some(({ years }) => years >= band.min && years < band.max) : isAffirmed(id);
  };

  const flags = RED_FLAG_KINDS.flatMap((kind): RedFlag[] => {
    const { rules, mentionConceptId } = ruleSets.getById(kind);
    if (rules.some((rule) => evaluateRule(rule, isPresent))) return [{ kind, denied: false }];
    return mentionConceptId && isMentioned(mentionConceptId) ? [{ kind, denied: true }] : [];
  });
  return [...flags.filter((flag) => !flag.denied), ...flags.filter((flag) => flag.denied)];
}
