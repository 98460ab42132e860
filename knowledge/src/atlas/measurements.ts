import type { Placement } from './types';

const FINGER_COUNTS_BY_CUN: Record<number, number> = { 1.5: 2, 3: 4, 6: 8 };

const FRACTIONS = [
  { value: 1 / 2, label: 'halfway', words: 'halfway' },
  { value: 1 / 3, label: '1/3 of the way', words: 'a third of the way' },
  { value: 2 / 3, label: '2/3 of the way', words: 'two thirds of the way' },
  { value: 1 / 4, label: '1/4 of the way', words: 'a quarter of the way' },
  { value: 3 / 4, label: '3/4 of the way', words: 'three quarters of the way' },
  { value: 1 / 6, label: '1/6 of the way', words: 'a sixth of the way' },
];

/** A quantity as a short label for the picture and as words for a sentence. */
interface Wording {
  label: string;
  words: string;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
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

/** Returns undefined where `part / whole` has no simple form. */
export function describeFraction(part: number, whole: number): Wording | undefined {
  const fraction = FRACTIONS.find(({ value }) => Math.abs(value - part / whole) < 1e-6);
  if (fraction) return fraction;
  if (!Number.isInteger(part) || !Number.isInteger(whole) || part >= whole) return undefined;
  const label = `${part}/${whole} of the way`;
  return { label, words: label };
}

/** States how a point is located, as a sentence. */
export function describePlacement({ rulers, landmarks }: Placement): string {
  if (rulers.length > 0) {
    return `${capitalize(rulers.map(({ description }) => description).join('; '))}.`;
  }
  return `Use ${landmarks.map(({ label }) => `the ${label}`).join(' and ')} as your guide.`;
}
