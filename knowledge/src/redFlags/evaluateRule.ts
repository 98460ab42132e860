// A rule is a list of conditions, separated by " + ", that must all hold somewhere in a message.
//   a|b          either concept
//   2 of a|b|c   at least two of the concepts
//   !a|b         neither concept

export interface RuleCondition {
  conceptIds: string[];
  minCount: number;
  isNegated: boolean;
}

export function listConditionIds(condition: string): string[] {
  return condition.replace(/^(!|\d of )/, '').split('|');
}

export function parseRule(rule: string): RuleCondition[] {
  return rule.split(' + ').map((condition) => ({
    conceptIds: listConditionIds(condition),
    minCount: Number.parseInt(condition, 10) || 1,
    isNegated: condition.startsWith('!'),
  }));
}

export function evaluateRule(
  conditions: readonly RuleCondition[],
  isPresent: (conceptId: string) => boolean,
): boolean {
  return conditions.every(({ conceptIds, minCount, isNegated }) => {
    if (isNegated) return !conceptIds.some(isPresent);
    return minCount > 1
      ? conceptIds.filter(isPresent).length >= minCount
      : conceptIds.some(isPresent);
  });
}
