// A rule is a list of conditions, separated by " + ", that must all hold somewhere in a message.
//   a|b          either concept
//   2 of a|b|c   at least two of the concepts
//   !a|b         neither concept

export function listConditionIds(condition: string): string[] {
  return condition.replace(/^(!|\d of )/, '').split('|');
}

export function evaluateRule(rule: string, isPresent: (conceptId: string) => boolean): boolean {
  return rule.split(' + ').every((condition) => {
    const conceptIds = listConditionIds(condition);
    if (condition.startsWith('!')) return !conceptIds.some(isPresent);
    const minCount = Number.parseInt(condition, 10);
    return minCount ? conceptIds.filter(isPresent).length >= minCount : conceptIds.some(isPresent);
  });
}
