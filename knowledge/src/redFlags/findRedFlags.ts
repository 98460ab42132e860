import { contentLoaders } from '../../content';
import { memoize } from '../memoize';
import { extractAges } from '../people/extractAges';
import type { Concept } from '../schemas/redFlag';
import { createConceptMatcher } from '../text/conceptMatcher';
import { evaluateRule } from './evaluateRule';
import { RED_FLAG_KINDS, type RedFlagKind } from './kinds';
import { getRulesByConcept, ruleSets } from './ruleIndex';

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

const getConceptMatcher = memoize(() =>
  createConceptMatcher(
    [contentLoaders.redFlagConcepts(), contentLoaders.cautionConcepts()].flat() as Concept[],
  ),
);

function listAgeBandIds(text: string): string[] {
  const ages = extractAges(text);
  return [...AGE_BANDS]
    .filter(([, { min, max }]) => ages.some(({ years }) => years >= min && years < max))
    .map(([id]) => id);
}

/** Returns at most one flag per kind, most pressing first and denied flags last. */
export function findRedFlags(text: string): RedFlag[] {
  const { candidateIds, isAffirmed, isMentioned } = getConceptMatcher()(text);
  const ageBandIds = listAgeBandIds(text);
  const isPresent = (id: string): boolean => ageBandIds.includes(id) || isAffirmed(id);

  const affirmedKinds = new Set<RedFlagKind>();
  for (const conceptId of [...candidateIds, ...ageBandIds]) {
    const rules = getRulesByConcept().get(conceptId);
    if (!rules || !isPresent(conceptId)) continue;
    for (const { kind, getConditions } of rules) {
      if (!affirmedKinds.has(kind) && evaluateRule(getConditions(), isPresent))
        affirmedKinds.add(kind);
    }
  }

  const deniedKinds = RED_FLAG_KINDS.filter((kind) => {
    const { mentionConceptId } = ruleSets.getById(kind);
    return mentionConceptId && !affirmedKinds.has(kind) && isMentioned(mentionConceptId);
  });
  return [
    ...RED_FLAG_KINDS.filter((kind) => affirmedKinds.has(kind)).map((kind) => ({
      kind,
      denied: false,
    })),
    ...deniedKinds.map((kind) => ({ kind, denied: true })),
  ];
}
