import { groupBy } from '../arrays';
import { findPhrases, type Phrase } from './phraseIndex';
import type { Term } from './terms';
import {
  BARE_ADJECTIVES,
  COMPARATIVES,
  LASTING_WORDS,
  LIGHT_WORDS,
  ORDERED_WORDS,
  SUBJECTS,
  TOPICS,
} from './wordClasses';

/** How closely the words of a match belong together, closest first. */
export const REACHES = ['segment', 'sentence', 'topic', 'bare'] as const;
type Reach = (typeof REACHES)[number];

export interface Candidate {
  phrase: Phrase;
  /** The index in the text of each of the phrase's stems. */
  indexes: number[];
  /** The unmatched content words between the first and last of `indexes`. */
  skipped: Term[];
  reach: Reach;
  /** Higher for a match that is longer, more compact and in the phrase's own order. */
  quality: number;
}

const MAX_SEGMENT_GAP = 3;
const MAX_SENTENCE_GAP = 4;
/** In terms, with the two distances below added for a boundary between them. */
const MAX_DISTANCE = 24;
const SEGMENT_DISTANCE = 3;
const SENTENCE_DISTANCE = 4;
/** Bounds the work on repetitive text. */
const MAX_MENTION_COUNT = 6;
/** In terms, from a word of ORDERED_WORDS to the next word of its phrase. */
const MAX_MODIFIER_DISTANCE = 2;
const MAX_PREPOSITION_DISTANCE = 4;
/** Adjustments to a quality of 1 per content word. */
const MATCHED_TERM_BONUS = 0.1;
const SKIPPED_TERM_PENALTY = 0.6;
const WORD_ORDER_BONUS = 0.05;

function findNearestIndex(
  terms: readonly Term[],
  options: readonly number[],
  anchor: number,
  usedIndexes: readonly number[],
): number | undefined {
  let nearest: number | undefined;
  let minDistance = MAX_DISTANCE;
  for (const index of options) {
    if (index > anchor + minDistance) break;
    if (index === anchor || usedIndexes.includes(index)) continue;
    const isSameSentence = terms[index].sentenceIndex === terms[anchor].sentenceIndex;
    if (!isSameSentence && !TOPICS.has(terms[Math.min(index, anchor)].stem)) continue;
    const isSameSegment = terms[index].segmentIndex === terms[anchor].segmentIndex;
    const distance =
      Math.abs(index - anchor) +
      (isSameSegment ? 0 : SEGMENT_DISTANCE) +
      (isSameSentence ? 0 : SENTENCE_DISTANCE);
    if (distance < minDistance) [nearest, minDistance] = [index, distance];
  }
  return nearest;
}

function hasValidOrder(
  terms: readonly Term[],
  { stems }: Phrase,
  indexes: readonly number[],
): boolean {
  return stems.every((stem, position) => {
    if (!ORDERED_WORDS.has(stem) || position === stems.length - 1) return true;
    const [index, nextIndex] = [indexes[position], indexes[position + 1]];
    const isSameSegment = terms[index].segmentIndex === terms[nextIndex].segmentIndex;
    // "Sleeping is difficult" equals "difficulty sleeping".
    if (stem === 'difficult' && isSameSegment)
      return Math.abs(nextIndex - index) <= MAX_MODIFIER_DISTANCE;
    if (nextIndex < index) return false;
    if (stem !== 'no') return nextIndex - index <= MAX_PREPOSITION_DISTANCE;
    // "No trouble sleeping" is not "no sleep".
    if (nextIndex > index + 1 && terms[index + 1].stem === 'difficult') return false;
    return (
      terms[nextIndex].isNegated || (isSameSegment && nextIndex - index <= MAX_MODIFIER_DISTANCE)
    );
  });
}

function getSkippedTerms(terms: readonly Term[], indexes: readonly number[]): Term[] {
  const skipped: Term[] = [];
  const end = Math.max(...indexes);
  for (let index = Math.min(...indexes) + 1; index < end; index++) {
    if (!indexes.includes(index) && !LIGHT_WORDS.has(terms[index].stem)) skipped.push(terms[index]);
  }
  return skipped;
}

function getReach(matched: readonly Term[], skipped: readonly Term[]): Reach | undefined {
  const [first, last] = [matched[0], matched[matched.length - 1]];
  if (matched.length === 1 && BARE_ADJECTIVES.has(first.stem)) return 'bare';
  if (first.segmentIndex === last.segmentIndex) {
    return skipped.length <= MAX_SEGMENT_GAP ? 'segment' : undefined;
  }
  // In "a cold and always tired", "always" describes only its own segment.
  const hasDetachedModifier = matched.some(
    (term) =>
      (LIGHT_WORDS.has(term.stem) || LASTING_WORDS.has(term.stem)) &&
      !matched.some((other) => other !== term && other.segmentIndex === term.segmentIndex),
  );
  if (hasDetachedModifier) return undefined;
  if (first.sentenceIndex === last.sentenceIndex && skipped.length <= MAX_SENTENCE_GAP)
    return 'sentence';
  const isTopic =
    TOPICS.has(first.stem) &&
    matched[1].segmentIndex === last.segmentIndex &&
    ![...skipped, ...matched].some(
      ({ stem, segmentIndex }) => SUBJECTS.has(stem) && segmentIndex !== first.segmentIndex,
    );
  return isTopic ? 'topic' : undefined;
}

function createCandidate(
  terms: readonly Term[],
  phrase: Phrase,
  indexes: number[],
): Candidate | undefined {
  if (!hasValidOrder(terms, phrase, indexes)) return undefined;
  const sortedIndexes = [...indexes].sort((left, right) => left - right);
  const skipped = getSkippedTerms(terms, indexes);
  const reach = getReach(
    sortedIndexes.map((index) => terms[index]),
    skipped,
  );
  const contentWordCount = phrase.stems.filter((stem) => !LIGHT_WORDS.has(stem)).length;
  if (!reach || (contentWordCount <= 1 && skipped.length > 0)) return undefined;
  const isComparative = (stem: string): boolean => COMPARATIVES.has(stem);
  if (phrase.stems.some(isComparative) && skipped.some(({ stem }) => isComparative(stem)))
    return undefined;
  const isInOrder = sortedIndexes.every((index, position) => index === indexes[position]);
  const quality =
    contentWordCount +
    MATCHED_TERM_BONUS * indexes.length -
    SKIPPED_TERM_PENALTY * skipped.length +
    (isInOrder ? WORD_ORDER_BONUS : 0);
  return { phrase, indexes, skipped, reach, quality };
}

/** Returns every position where the words of a phrase occur close together, in any order. */
export function findCandidates(terms: readonly Term[]): Candidate[] {
  const indexesByStem = groupBy([...terms.keys()], (index) => terms[index].stem);
  const candidates: Candidate[] = [];
  for (const phrase of findPhrases(new Set(indexesByStem.keys()))) {
    const occurrences = phrase.stems.map((stem) => indexesByStem.get(stem) ?? []);
    const anchors = occurrences.reduce((fewest, options) =>
      options.length < fewest.length ? options : fewest,
    );
    const anchorPosition = occurrences.indexOf(anchors);
    for (const anchor of anchors.slice(0, MAX_MENTION_COUNT)) {
      const indexes: number[] = [];
      for (const options of occurrences) {
        const index =
          indexes.length === anchorPosition
            ? anchor
            : findNearestIndex(terms, options, anchor, indexes);
        if (index === undefined) break;
        indexes.push(index);
      }
      const candidate =
        indexes.length === occurrences.length && createCandidate(terms, phrase, indexes);
      if (candidate) candidates.push(candidate);
    }
  }
  return candidates;
}
