import { conditions, isPediatric } from '../library/conditions';
import type { Condition } from '../schemas/condition';
import type { Profile } from '../schemas/plan';
import { isChild } from './resolveProfile';

const CHILD_WARNING =
  'This condition’s advice is written for adults. Children can get worse quickly, so ask a doctor or pharmacist first.';

/** Returns the medical warnings for `profile` that a condition's general advice lacks. */
export function listPersonalWarnings(condition: Condition, profile: Profile): string[] {
  const warnings: string[] = [];
  if (condition.pregnancyWarning && profile.cautions.includes('pregnancy'))
    warnings.push(condition.pregnancyWarning);
  if (isChild(profile) && !isPediatric(condition)) {
    warnings.push(
      ...(condition.childConditionId
        ? conditions.getById(condition.childConditionId).seeDoctor
        : [CHILD_WARNING]),
    );
  }
  return warnings;
}
