import { sumBy } from '@fragrant-path/knowledge/arrays';
import { formatCount, formatList } from '@fragrant-path/knowledge/formatting';
import { CAUTION_LABELS } from '@fragrant-path/knowledge/people/cautionLabels';
import { ADULT_AGE_YEARS } from '@fragrant-path/knowledge/people/resolveProfile';
import { getDilutionPct } from '@fragrant-path/knowledge/recipes/limits';
import { describeUnsuitableGroups } from '@fragrant-path/knowledge/recipes/screening';
import type { Plan, Profile } from '@fragrant-path/knowledge/schemas/plan';
import type { PersonalPlan, SavedPattern } from '../types/history';
import { formatAge } from './age';

function listCautionNames({ cautions }: Profile): string[] {
  return cautions.map((caution) => CAUTION_LABELS[caution].name.toLowerCase());
}

export function describeProfile(profile: Profile): string {
  return [formatAge(profile.ageYears), ...listCautionNames(profile)].join(', ');
}

/** Completes "For …". */
export function describeRecipient({ personName, plan: { profile } }: PersonalPlan): string {
  if (personName !== null) return `${personName} (${describeProfile(profile)})`;
  if (profile.ageYears < ADULT_AGE_YEARS) return `a child (${describeProfile(profile)})`;
  return profile.cautions.length > 0
    ? `an adult (${listCautionNames(profile).join(', ')})`
    : 'a healthy adult';
}

export function describeMixing({ oils, carrierMl }: Plan): string {
  const dilutionPct = getDilutionPct(
    sumBy(oils, ({ dropCount }) => dropCount),
    carrierMl,
  );
  return `Add to ${carrierMl} ml of a carrier oil, such as jojoba or sunflower, and shake. This is the blend, a ${Number(dilutionPct.toFixed(2))}% dilution.`;
}

export function formatPlanLines(personalPlan: PersonalPlan): string[] {
  const { plan } = personalPlan;
  const recipeLines = [
    `Oils: ${formatList(plan.oils.map(({ name, dropCount }) => `${name} (${formatCount(dropCount, 'drop')})`))}.`,
    describeMixing(plan),
    ...plan.steps.map((step, index) => `${index + 1}. ${step}`),
    `How often: ${plan.frequency}`,
    `For how long: ${plan.duration}`,
  ];
  return [
    '',
    `For ${describeRecipient(personalPlan)}`,
    ...(personalPlan.warnings ?? []),
    ...(plan.oils.length > 0 ? recipeLines : ['No oil recipe suits this person.']),
    `Points: ${formatList(plan.acupoints.map(({ name }) => name)) || 'none'}.`,
    ...plan.leftOut.map(({ name, reason }) => `Left out: ${name}. ${reason}`),
    describeUnsuitableGroups(plan.unsuitableFor),
    ...plan.cautions,
  ];
}

export function formatPatternLines(pattern: SavedPattern, evidenceLines: string[]): string[] {
  return [
    `${pattern.conditionName}: ${pattern.name} (${pattern.chineseName})`,
    ...evidenceLines,
    '',
    ...pattern.seeDoctor,
    ...(pattern.medicineNote ? [pattern.medicineNote] : []),
  ];
}
