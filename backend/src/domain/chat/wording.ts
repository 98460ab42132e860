import { formatAcupointName, formatList } from '@fragrant-path/knowledge/formatting';
import type { Acupoint } from '@fragrant-path/knowledge/schemas/acupoint';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';

const PROPER_OIL_NAME = /^(Roman|German|Atlas|Virginian|Scots|Siberian|Sichuan|Borneo)\b/;
const ORGAN_NAME = /^(Liver|Heart|Spleen|Lung|Kidney|Stomach|Gallbladder|Bladder|\w+ Intestine)/;

/** Lowers the initial for use inside a sentence, unless `text` starts with an abbreviation. */
export function uncapitalize(text: string): string {
  return /^[A-Z][A-Z\d]/.test(text) ? text : text.charAt(0).toLowerCase() + text.slice(1);
}

export function formatOil({ kind, name }: Oil): string {
  return kind === 'blend' || PROPER_OIL_NAME.test(name) ? name : uncapitalize(name);
}

export function formatOils(oils: readonly Oil[], conjunction?: 'and' | 'or'): string {
  return formatList(oils.map(formatOil), conjunction);
}

export function formatAcupoints(acupoints: readonly Acupoint[]): string {
  return formatList(acupoints.map(formatAcupointName));
}

export function formatPattern({ name }: { name: string }): string {
  return ORGAN_NAME.test(name) ? name : uncapitalize(name);
}

export function formatMeridian(meridian: string): string {
  return meridian.replace('-', ' ').replace(/\b[a-z]/g, (initial) => initial.toUpperCase());
}

export function formatNumber(value: number): string {
  return String(Number(value < 0.1 ? value.toPrecision(2) : value.toFixed(2)));
}

export function formatSchedule({
  frequency,
  duration,
}: {
  frequency: string;
  duration: string;
}): string {
  return `How often: ${uncapitalize(frequency)}. For how long: ${uncapitalize(duration)}.`;
}

export function getCopula(subjects: readonly unknown[]): string {
  return subjects.length === 1 ? 'is' : 'are';
}

export function getFirstSentence(text: string): string {
  return text.split(/(?<=[.!?]) (?=[A-Z])/, 1)[0];
}

export function joinSentences(...sentences: (string | false | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}
