import { contentLoaders } from '../../content';
import { memoize } from '../memoize';
import { extractAges } from '../people/extractAges';
import type { Concept } from '../schemas/redFlag';
import { createConceptMatcher } from '../text/conceptMatcher';
import type { Token } from '../text/tokenizeText';

export interface MessageReading {
  tokens: readonly Token[];
  /** The affirmed concepts and the age bands of the people in the message. */
  conceptIds: ReadonlySet<string>;
  /** True when the message has the concept, denied or not. */
  isMentioned: (conceptId: string) => boolean;
}

/** Rules use these ids like concept ids. Ages are in years, and `max` is exclusive. */
export const AGE_BANDS = new Map([
  ['age-newborn', { min: 0, max: 0.3 }],
  ['age-infant', { min: 0, max: 1 }],
  ['age-child', { min: 0, max: 13 }],
  ['age-over-fifty', { min: 50, max: Infinity }],
  ['age-elderly', { min: 65, max: Infinity }],
]);

const getConceptMatcher = memoize(() =>
  createConceptMatcher(
    [contentLoaders.redFlagConcepts(), contentLoaders.cautionConcepts()].flat() as Concept[],
  ),
);

export function readMessage(text: string): MessageReading {
  const { tokens, candidateIds, isAffirmed, isMentioned } = getConceptMatcher()(text);
  const conceptIds = new Set(candidateIds.filter(isAffirmed));
  for (const { years } of extractAges(text)) {
    AGE_BANDS.forEach(({ min, max }, id) => {
      if (years >= min && years < max) conceptIds.add(id);
    });
  }
  return { tokens, conceptIds, isMentioned };
}
