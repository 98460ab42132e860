import { removeDuplicates } from '../arrays';
import { isPediatric } from '../library/conditions';
import type { Condition } from '../schemas/condition';
import type { Profile } from '../schemas/plan';
import type { Caution } from '../taxonomy';

export const ADULT_AGE_YEARS = 18;
export const HEALTHY_ADULT: Profile = { ageYears: ADULT_AGE_YEARS, cautions: [] };

/** What a condition or a conversation says about the person, apart from who is selected. */
export interface ProfileContext {
  isPediatric: boolean;
  ageYears?: number;
  cautions: Caution[];
}

export const EMPTY_PROFILE_CONTEXT: ProfileContext = { isPediatric: false, cautions: [] };

export function getConditionContext(condition: Condition): ProfileContext {
  return { isPediatric: isPediatric(condition), cautions: condition.assumedCautions };
}

/**
 * Combines the selected person with the context, taking the lower age and every caution.
 * Returns undefined if the context is pediatric and no child's age is known.
 */
export function resolveProfile(
  person: Profile | undefined,
  context: ProfileContext,
): Profile | undefined {
  const selected = person ?? HEALTHY_ADULT;
  const ageYears = Math.min(selected.ageYears, context.ageYears ?? Infinity);
  if (context.isPediatric && ageYears >= ADULT_AGE_YEARS) return undefined;
  return { ageYears, cautions: removeDuplicates([...selected.cautions, ...context.cautions]) };
}
