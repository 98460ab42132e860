import { contentLoaders } from '../../content';
import { groupBy } from '../arrays';
import { createCollection } from '../library/collection';
import { memoize } from '../memoize';
import type { RedFlagRuleSet } from '../schemas/redFlag';
import { listConditionIds, parseRule } from './evaluateRule';

export const ruleSets = createCollection(
  'red flag',
  () => contentLoaders.redFlagRules() as RedFlagRuleSet[],
);

/** Groups the rules by each concept of their first condition, which is never a negated one. */
export const getRulesByConcept = memoize(() => {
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
