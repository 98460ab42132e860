import type { Profile } from '../schemas/plan';

export const DROPS_PER_ML = 20;
export const BOTTLE_SIZES_ML = [10, 30, 100] as const;
export const DEFAULT_BOTTLE_ML = 30;
export const MIN_AGE_YEARS = 2;
export const MAX_DILUTION_PCT = 5;
export const PREGNANCY_MAX_PCT = 1;

/** Total dilution limits, youngest first. */
export const AGE_LIMITS = [
  { label: 'Under 2 years', belowAgeYears: MIN_AGE_YEARS, maxPct: 0 },
  { label: '2 to 5 years', belowAgeYears: 6, maxPct: 1 },
  { label: '6 to 14 years', belowAgeYears: 15, maxPct: 1.5 },
  { label: '15 years and over', belowAgeYears: Infinity, maxPct: MAX_DILUTION_PCT },
] as const;

/** Absorbs floating-point error, so that an exact multiple is not rounded down by a drop. */
export const EPSILON = 1e-9;

export function getMaxDilutionPct({ ageYears, cautions }: Profile): number {
  const ageLimitPct = AGE_LIMITS.find(({ belowAgeYears }) => ageYears < belowAgeYears)?.maxPct ?? 0;
  return cautions.includes('pregnancy') ? Math.min(ageLimitPct, PREGNANCY_MAX_PCT) : ageLimitPct;
}

/** Returns the most whole drops that stay within `dilutionPct`. */
export function countDrops(dilutionPct: number, carrierMl: number): number {
  return Math.floor((dilutionPct * carrierMl * DROPS_PER_ML) / 100 + EPSILON);
}

export function getDilutionPct(dropCount: number, carrierMl: number): number {
  return (100 * dropCount) / (DROPS_PER_ML * carrierMl);
}
