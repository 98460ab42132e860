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

/** True if the context is about a child while an adult, or nobody, is selected. */
export function isAboutUnlistedChild(
  person: Profile | undefined,
  context: ProfileContext,
): boolean {
  const isAboutChild = context.isPediatric || (context.ageYears ?? Infinity) < ADULT_AGE_YEARS;
  return isAboutChild && (person ?? HEALTHY_ADULT).ageYears >= ADULT_AGE_YEARS;
}

/**
 * Combines the selected person with the context, taking the lower age and every caution.
 * Returns undefined if the context is about a child whose age is unknown.
 */
export function resolveProfile(
  person: Profile | undefined,
  context: ProfileContext,
): Profile | undefined {
  const selected = person ?? HEALTHY_ADULT;
  const isUnlistedChild = isAboutUnlistedChild(person, context);
  if (isUnlistedChild && context.ageYears === undefined) return undefined;
  // The child shares the selected adult's home, but none of their medical cautions.
  const selectedCautions = selected.cautions.filter(
    (caution) => !isUnlistedChild || caution === 'pets',
  );
  return {
    ageYears: Math.min(selected.ageYears, context.ageYears ?? Infinity),
    cautions: removeDuplicates([...selectedCautions, ...context.cautions]),
  };
}
