import { removeDuplicates } from '../arrays';
import { isPediatric } from '../library/conditions';
import type { Condition } from '../schemas/condition';
import type { Profile } from '../schemas/plan';
import type { StatedProfile } from './extractStatedProfile';

export const ADULT_AGE_YEARS = 18;
export const HEALTHY_ADULT: Profile = { ageYears: ADULT_AGE_YEARS, cautions: [] };

/** What is known about the recipient of a protocol, apart from the selected person. */
export interface ProfileContext {
  condition?: Condition;
  /** The age and cautions that the user typed. */
  stated?: StatedProfile;
}

export function isChild({ ageYears = ADULT_AGE_YEARS }: { ageYears?: number } = {}): boolean {
  return ageYears < ADULT_AGE_YEARS;
}

/** True if the recipient may be a child other than the selected person, so that the user must give the age. */
export function needsAgeInput(
  person: Profile | undefined,
  { condition, stated }: ProfileContext,
): boolean {
  return isChild(stated) || (condition !== undefined && isPediatric(condition) && !isChild(person));
}

/**
 * Combines the selected person with the context, taking the lower age and every caution.
 * Returns undefined while a required age is unknown.
 */
export function resolveProfile(
  person: Profile | undefined,
  context: ProfileContext,
): Profile | undefined {
  const { condition, stated } = context;
  const selected = person ?? HEALTHY_ADULT;
  const statedAgeYears = stated?.isAgeAssumed ? undefined : stated?.ageYears;
  if (statedAgeYears === undefined && needsAgeInput(person, context)) return undefined;

  const ageYears = Math.min(selected.ageYears, statedAgeYears ?? Infinity);
  // Only a pediatric condition proves that the recipient is not the selected adult: a message can merely mention a child.
  const isOtherRecipient =
    condition !== undefined &&
    isPediatric(condition) &&
    isChild({ ageYears }) &&
    !isChild(selected);
  const selectedCautions = selected.cautions.filter(
    (caution) => !isOtherRecipient || caution === 'pets',
  );
  return {
    ageYears,
    cautions: removeDuplicates([
      ...selectedCautions,
      ...(condition?.assumedCautions ?? []),
      ...(stated?.cautions ?? []),
    ]),
  };
}
