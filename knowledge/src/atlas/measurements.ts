import { capitalize } from '../formatting';
import type { Placement } from './types';

const FINGER_COUNTS_BY_CUN: Record<number, number> = { 1.5: 2, 3: 4, 6: 8 };

/** The fractions that a person can judge by eye, simplest first. */
const FRACTIONS = [
  { value: 1 / 2, label: 'halfway', words: 'halfway' },
  { value: 1 / 3, label: '1/3 of the way', words: 'a third of the way' },
  { value: 2 / 3, label: '2/3 of the way', words: 'two thirds of the way' },
  { value: 1 / 4, label: '1/4 of the way', words: 'a quarter of the way' },
  { value: 3 / 4, label: '3/4 of the way', words: 'three quarters of the way' },
  { value: 3 / 5, label: '3/5 of the way', words: 'three fifths of the way' },
  { value: 4 / 5, label: '4/5 of the way', words: 'four fifths of the way' },
];

/** The largest difference from a simple fraction that reads as "just over" or "just under" it. */
const FRACTION_TOLERANCE = 0.09;
const FLOATING_POINT_TOLERANCE = 1e-6;

/** A quantity as a short label for the picture and as words for a sentence. */
interface Wording {
  label: string;
  words: string;
}

/** A thumb is 1 cun wide, two fingers are 1.5 and four fingers are 3. */
export function describeFingerWidths(cun: number): Wording {
  const fingerCount = FINGER_COUNTS_BY_CUN[cun];
  if (fingerCount) {
    return { label: `${fingerCount} fingers`, words: `about ${fingerCount} finger widths` };
  }
  if (cun < 0.5) return { label: 'under ½ thumb', words: 'less than half a thumb width' };
  const thumbCount = Math.round(cun * 2) / 2;
  if (thumbCount === 0.5) return { label: '½ thumb', words: 'about half a thumb width' };
  if (thumbCount === 1) return { label: '1 thumb', words: 'about 1 thumb width' };
  const countText = String(thumbCount).replace('.5', '½');
  return { label: `${countText} thumbs`, words: `about ${countText} thumb widths` };
}

function findFraction(ratio: number, tolerance: number): (typeof FRACTIONS)[number] | undefined {
  return FRACTIONS.find(({ value }) => Math.abs(value - ratio) < tolerance);
}

/** Returns undefined unless `ratio` equals a simple fraction. */
export function describeExactFraction(ratio: number): Wording | undefined {
  return findFraction(ratio, FLOATING_POINT_TOLERANCE);
}

/** Formats `ratio` as a simple fraction, or relative to one: 5/12 is "just under halfway". */
export function describeFraction(ratio: number): Wording | undefined {
  const exactFraction = describeExactFraction(ratio);
  if (exactFraction) return exactFraction;
  const fraction = findFraction(ratio, FRACTION_TOLERANCE);
  if (!fraction) return undefined;
  const qualifier = ratio > fraction.value ? 'just over' : 'just under';
  return { label: `${qualifier} ${fraction.label}`, words: `${qualifier} ${fraction.words}` };
}

/** States where a point is, as a sentence. */
export function describePlacement({ description, rulers }: Placement): string {
  return description ?? `${capitalize(rulers.map((ruler) => ruler.description).join(', then '))}.`;
}
