// A logistic regression over a message's words and concepts, for emergencies that no rule
// describes. scripts/trainRedFlagWeights.ts fits the weights to the labelled test messages.

import { contentLoaders } from '../../content';
import { sumBy } from '../arrays';
import { memoize } from '../memoize';
import type { MessageReading } from './readMessage';

/** The key of the intercept. No word or concept feature starts with this character. */
export const BIAS_FEATURE = '*';

/** In log-odds. A flag ends the interview, so the threshold is well above even odds. */
const RISK_THRESHOLD = 1.2;
/** Shorter inputs are search terms or unfinished sentences, which only the rules may flag. */
const MIN_TOKEN_COUNT = 5;
/** Beyond this many features the sum is scaled down, so that length alone raises no flag. */
const TYPICAL_FEATURE_COUNT = 30;

const getWeights = memoize(
  () => new Map(Object.entries(contentLoaders.redFlagWeights() as Record<string, number>)),
);

/** Returns each stem, with a "!" prefix when negated, and each concept id with an "@" prefix. */
export function listFeatures({ tokens, conceptIds }: MessageReading): string[] {
  const features = new Set(tokens.map(({ stem, negation }) => (negation ? `!${stem}` : stem)));
  conceptIds.forEach((id) => features.add(`@${id}`));
  return [...features];
}

export function computeRiskScore(
  features: readonly string[],
  weights: ReadonlyMap<string, number>,
): number {
  const weightSum = sumBy(features, (feature) => weights.get(feature) ?? 0);
  const scale = Math.min(1, TYPICAL_FEATURE_COUNT / features.length);
  return (weights.get(BIAS_FEATURE) ?? 0) + weightSum * scale;
}

export function isHighRisk(reading: MessageReading): boolean {
  return (
    reading.tokens.length >= MIN_TOKEN_COUNT &&
    computeRiskScore(listFeatures(reading), getWeights()) > RISK_THRESHOLD
  );
}
