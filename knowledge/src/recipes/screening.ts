import { formatList } from '../formatting';
import { CAUTION_LABELS } from '../people/cautionLabels';
import type { OilSafety } from '../schemas/oil';
import type { Profile } from '../schemas/plan';
import { CAUTIONS } from '../taxonomy';
import { AGE_LIMITS, MIN_AGE_YEARS, PREGNANCY_MAX_PCT } from './limits';

/** The restrictions of an oil, acupoint, method, body area or dilution. */
export type Screenable = Pick<OilSafety, 'avoid'> &
  Partial<Pick<OilSafety, 'minAgeYears' | 'hazardous'>>;

export function describeUnsuitableGroups(groups: string[]): string {
  return `Not for ${formatList(groups, 'or')}.`;
}

/** Returns why `item` does not suit `profile`, or undefined if nothing on record rules it out. */
export function findExclusionReason(item: Screenable, profile: Profile): string | undefined {
  if (item.hazardous) return 'Too hazardous for home use.';
  const minAgeYears = item.minAgeYears ?? MIN_AGE_YEARS;
  const ageGroups = profile.ageYears >= minAgeYears ? [] : [`children under ${minAgeYears}`];
  const cautionGroups = item.avoid
    .filter((caution) => profile.cautions.includes(caution))
    .map((caution) => CAUTION_LABELS[caution].group);
  const groups = [...ageGroups, ...cautionGroups];
  return groups.length > 0 ? describeUnsuitableGroups(groups) : undefined;
}

export function isSuitable(item: Screenable, profile: Profile): boolean {
  return findExclusionReason(item, profile) === undefined;
}

/** Lists every group of people that at least one of `items` does not suit. */
export function listUnsuitableGroups(items: Screenable[]): string[] {
  const minAgeYears = Math.max(MIN_AGE_YEARS, ...items.map((item) => item.minAgeYears ?? 0));
  const cautions = CAUTIONS.filter((caution) => items.some(({ avoid }) => avoid.includes(caution)));
  return [
    `children under ${minAgeYears}`,
    ...cautions.map((caution) => CAUTION_LABELS[caution].group),
  ];
}

/** Returns the people for whom a total of `dilutionPct` is too strong. */
export function getDilutionRestriction(dilutionPct: number): Screenable {
  const exceededLimits = AGE_LIMITS.filter(({ maxPct }) => dilutionPct > maxPct);
  return {
    minAgeYears: Math.max(0, ...exceededLimits.map(({ belowAgeYears }) => belowAgeYears)),
    avoid: dilutionPct > PREGNANCY_MAX_PCT ? ['pregnancy'] : [],
  };
}
