import { removeDuplicates } from '@fragrant-path/knowledge/arrays';
import {
  extractStatedProfile,
  type StatedProfile,
} from '@fragrant-path/knowledge/people/extractStatedProfile';
import {
  ADULT_AGE_YEARS,
  EMPTY_PROFILE_CONTEXT,
  getConditionContext,
  type ProfileContext,
} from '@fragrant-path/knowledge/people/resolveProfile';
import type { Condition } from '@fragrant-path/knowledge/schemas/condition';
import type { Message } from '../../types/history';

export function getStatedProfile(messages: Message[]): StatedProfile {
  const userTexts = messages.filter(({ role }) => role === 'user').map(({ text }) => text);
  return extractStatedProfile(userTexts.join('.\n'));
}

/** Adds the age and cautions that the user typed to those that `condition` assumes. */
export function getStatedContext(stated: StatedProfile, condition?: Condition): ProfileContext {
  const context = condition ? getConditionContext(condition) : EMPTY_PROFILE_CONTEXT;
  const isChildOfUnknownAge =
    stated.isAgeAssumed === true && (stated.ageYears ?? 0) < ADULT_AGE_YEARS;
  return {
    isPediatric: context.isPediatric || isChildOfUnknownAge,
    ageYears: stated.isAgeAssumed ? undefined : stated.ageYears,
    cautions: removeDuplicates([...context.cautions, ...stated.cautions]),
  };
}
