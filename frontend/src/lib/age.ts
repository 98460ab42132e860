import { formatCount } from '@fragrant-path/knowledge/formatting';
import { MAX_AGE_YEARS } from '@fragrant-path/knowledge/schemas/plan';
import { monthsInYear } from 'date-fns/constants';

export const AGE_ERROR = `Enter an age in years from 0 to ${MAX_AGE_YEARS}, such as 4.`;

const AGE_PATTERN = /^(\d+(?:[.,]\d+)?)\s*(?:(m|mos?|months?)|y|yo|yrs?|years?)?(?:\s+old)?$/;

/** Reads "4", "2,5", "4 years" or "18 months" as years. Returns undefined for anything else. */
export function parseAge(text: string): number | undefined {
  const match = AGE_PATTERN.exec(text.normalize('NFKC').trim().toLowerCase());
  if (!match) return undefined;
  const [, amount, monthUnit] = match;
  const ageYears = Number(amount.replace(',', '.')) / (monthUnit ? monthsInYear : 1);
  return ageYears <= MAX_AGE_YEARS ? ageYears : undefined;
}

export function formatAge(ageYears: number): string {
  return ageYears < 1 ? 'under 1 year' : formatCount(Math.floor(ageYears), 'year');
}
