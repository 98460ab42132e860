import { contentLoaders } from '../../content';
import { groupBy } from '../arrays';
import { createCollection } from '../library/collection';
import { memoize } from '../memoize';
import type { RedFlagRuleSet } from '../schemas/redFlag';
import { evaluateRule, listConditionIds, parseRule } from './evaluateRule';
import type { RedFlagKind } from './kinds';

export const ruleSets = createCollection(
  'red flag',
  () => contentLoaders.redFlagRules() as RedFlagRuleSet[],
);

/** Groups the rules by each concept of their first condition, which is never a negated one. */
const getRulesByConcept = memoize(() => {
  const entries = ruleSets.getAll().flatMap(({ id: kind, rules }) =>
    rules.flatMap((rule) => {
      const [firstCondition = ''] = rule.split(' + ', 1);
      const getConditions = memoize(() => parseRule(rule));
      return listConditionIds(firstCondition).map((conceptId) => ({
        conceptId,
        kind,
        getConditions,
      }));
    }),
  );
  return groupBy(entries, ({ conceptId }) => conceptId);
});

export function findMatchingKinds(conceptIds: ReadonlySet<string>): Set<RedFlagKind> {
  const kinds = new Set<RedFlagKind>();
  const isPresent = (conceptId: string): boolean => conceptIds.has(conceptId);
  for (const conceptId of conceptIds) {
    for (const { kind, getConditions } of getRulesByConcept().get(conceptId) ?? []) {
      if (!kinds.has(kind) && evaluateRule(getConditions(), isPresent)) kinds.add(kind);
    }
  }
  return kinds;
}
