import { formatList } from '@fragrant-path/knowledge/formatting';
import { memoize } from '@fragrant-path/knowledge/memoize';
import {
  extractStatedProfile,
  type StatedProfile,
} from '@fragrant-path/knowledge/people/extractStatedProfile';
import { ADULT_AGE_YEARS } from '@fragrant-path/knowledge/people/resolveProfile';
import { MIN_AGE_YEARS } from '@fragrant-path/knowledge/recipes/limits';
import { isSuitable } from '@fragrant-path/knowledge/recipes/screening';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { Profile } from '@fragrant-path/knowledge/schemas/plan';
import type { Caution } from '@fragrant-path/knowledge/taxonomy';
import { createConceptMatcher } from '@fragrant-path/knowledge/text/conceptMatcher';
import { HEALTH_TOPICS, INTENTS } from '../content';
import type { HealthTopic } from '../schemas';

/** Everything that the conversation says about who will be exposed to an oil or point. */
export interface Person {
  stated: StatedProfile;
  /** What suggestions are screened against. */
  profile: Profile;
  /** A "toddler" may be either side of the minimum age, so suggestions are conditional. */
  ageGroup: 'infant' | 'toddler' | 'child' | 'adult';
  getHealthTopics: () => HealthTopic[];
}

const ASSUMED_TODDLER_AGE_YEARS = 1;
const ELDERLY_AGE_YEARS = 70;
const CAUTION_PHRASES: Record<Caution, string> = {
  pregnancy: 'in pregnancy',
  breastfeeding: 'while breastfeeding',
  epilepsy: 'with epilepsy',
  asthma: 'with asthma',
  anticoagulants: 'with blood thinners',
  pets: 'with pets at home',
};

const getHealthMatcher = memoize(() =>
  createConceptMatcher([...HEALTH_TOPICS, ...INTENTS.filter(({ id }) => id === 'medicine')]),
);

function getAgeGroup({
  ageYears = ADULT_AGE_YEARS,
  isAgeAssumed,
}: StatedProfile): Person['ageGroup'] {
  if (isAgeAssumed && ageYears === ASSUMED_TODDLER_AGE_YEARS) return 'toddler';
  if (ageYears < MIN_AGE_YEARS) return 'infant';
  return ageYears < ADULT_AGE_YEARS ? 'child' : 'adult';
}

export function readPerson(userTexts: readonly string[]): Person {
  const text = userTexts.join('.\n');
  const stated = extractStatedProfile(text);
  const ageGroup = getAgeGroup(stated);
  const ageYears = ageGroup === 'toddler' ? MIN_AGE_YEARS : (stated.ageYears ?? ADULT_AGE_YEARS);
  return {
    stated,
    ageGroup,
    profile: { ageYears, cautions: stated.cautions },
    getHealthTopics: memoize(() => {
      const { isAffirmed } = getHealthMatcher()(text);
      return HEALTH_TOPICS.filter(({ id }) => isAffirmed(id));
    }),
  };
}

export function hasCaution({ profile }: Person, caution: Caution): boolean {
  return profile.cautions.includes(caution);
}

export function isElderly({ profile }: Person): boolean {
  return profile.ageYears >= ELDERLY_AGE_YEARS;
}

export function hasSensitiveSkin(person: Person): boolean {
  return person.getHealthTopics().some(({ id }) => id === 'sensitive-skin');
}

export function canShowRecipe({ ageGroup }: Person): boolean {
  return ageGroup === 'child' || ageGroup === 'adult';
}

/** Returns a phrase such as "at age 4 and with asthma", or "" for a healthy adult. */
export function describeCircumstances({ stated, profile, ageGroup }: Person): string {
  const agePhrase = stated.isAgeAssumed
    ? `from age ${profile.ageYears}`
    : `at age ${Math.floor(profile.ageYears)}`;
  return formatList([
    ...(ageGroup === 'adult' ? [] : [agePhrase]),
    ...profile.cautions.map((caution) => CAUTION_PHRASES[caution]),
  ]);
}

/** For every caution but pregnancy, the sources list oils to avoid and clear none. */
export function hasWarningOnlyCaution({ profile }: Person): boolean {
  return profile.cautions.some((caution) => caution !== 'pregnancy');
}

/** Returns the question to ask when a child's age was assumed. */
export function askForAge({ stated, ageGroup }: Person): string | undefined {
  if (ageGroup === 'toddler')
    return `How old is your toddler? Use no essential oil on or around a child under ${MIN_AGE_YEARS}.`;
  return ageGroup === 'child' && stated.isAgeAssumed
    ? `How old is the child? I have assumed the youngest likely age, and no oil is used under ${MIN_AGE_YEARS}.`
    : undefined;
}

export function findPrecautions(oil: Oil, keywords: readonly string[]): string[] {
  return oil.precautions.filter((precaution) =>
    keywords.some((keyword) => precaution.includes(keyword)),
  );
}

/** Returns the precautions of `oil` that concern the person's other illnesses and medicines. */
export function findHealthPrecautions(oil: Oil, person: Person): string[] {
  return findPrecautions(
    oil,
    person.getHealthTopics().flatMap(({ precautionKeywords }) => precautionKeywords),
  );
}

export function canSuggestOil(oil: Oil, person: Person): boolean {
  return isSuitable(oil, person.profile) && findHealthPrecautions(oil, person).length === 0;
}
