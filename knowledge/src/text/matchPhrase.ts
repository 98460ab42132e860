import type { Sequence, Slot, PhraseTerm } from './parsePhrase';
import type { Token } from './tokenizeText';
import { createWordSet } from './wordSet';

/** A match from token `start` to token `end` inclusive. */
export interface Span {
  start: number;
  end: number;
  /** The matched tokens, without those in gaps. */
  indexes: number[];
  /** For a phrase with ampersands, the tokens that its first part matched. */
  headIndexes?: number[];
}

type MatchTerm = (term: PhraseTerm) => readonly Span[];

export const NO_SPANS: readonly Span[] = [];

const MAX_PROXIMITY_WORD_COUNT = 4;
/** These do not count towards the length of a gap, up to MAX_FILLER_WORD_COUNT of them. */
const FILLER_WORDS = createWordSet(`a an the my his her their of in on at is are was has have been
  it its there really very so just all now still quite like`);
const MAX_FILLER_WORD_COUNT = 3;
/** These can also stand between adjacent slots: "went completely stiff" matches "went stiff". */
const ADVERBS = createWordSet(`really very completely totally suddenly literally actually
  absolutely properly even bloody fucking`);
/** "and it is bent" continues the same subject. */
const ANAPHORS = createWordSet('it its there');
const COPULAS = createWordSet('is are feels feel looks look has gone went');
/** In "a tight neck and a warm chest" the conjunction keeps "tight" from describing "chest". */
const CONJUNCTIONS = createWordSet('and with plus also because');

function mergeSpans(left: Span, right: Span): Span {
  return {
    start: Math.min(left.start, right.start),
    end: Math.max(left.end, right.end),
    indexes: [...left.indexes, ...right.indexes],
  };
}

function isSameClause(tokens: readonly Token[], leftIndex: number, rightIndex: number): boolean {
  return tokens[leftIndex]?.clauseIndex === tokens[rightIndex]?.clauseIndex;
}

function isFollowedBy(left: Span, right: Span, maxGap: number, tokens: readonly Token[]): boolean {
  const gap = right.start - left.end - 1;
  if (gap < 0 || gap > maxGap + MAX_FILLER_WORD_COUNT) return false;
  if (!isSameClause(tokens, left.end, right.start)) return false;
  if (gap <= maxGap) return true;
  const skippedWords = maxGap === 0 ? ADVERBS : FILLER_WORDS;
  let wordCount = 0;
  for (let index = left.end + 1; index < right.start && wordCount <= maxGap; index++) {
    if (!skippedWords.has(tokens[index]?.word ?? '')) wordCount++;
  }
  return wordCount <= maxGap;
}

function joinSpans(
  leftSpans: readonly Span[],
  rightSpans: readonly Span[],
  maxGap: number,
  tokens: readonly Token[],
): Span[] {
  const joinedSpans: Span[] = [];
  for (const left of leftSpans) {
    for (const right of rightSpans) {
      if (isFollowedBy(left, right, maxGap, tokens)) joinedSpans.push(mergeSpans(left, right));
    }
  }
  return joinedSpans;
}

function hasSubjectChange(gapWords: readonly string[]): boolean {
  return gapWords.some((word, index) => {
    // In "calf is hot and painful" both adjectives describe the calf.
    const isSecondPredicate =
      word === 'and' && index === gapWords.length - 1 && COPULAS.has(gapWords[0] ?? '');
    return CONJUNCTIONS.has(word) && !isSecondPredicate && !ANAPHORS.has(gapWords[index + 1] ?? '');
  });
}

function isNearby(first: Span, second: Span, tokens: readonly Token[]): boolean {
  if (first.start > second.start) return isNearby(second, first, tokens);
  return (
    isFollowedBy(first, second, MAX_PROXIMITY_WORD_COUNT, tokens) &&
    !hasSubjectChange(tokens.slice(first.end + 1, second.start).map(({ word }) => word))
  );
}

function matchSlot(slot: Slot, tokens: readonly Token[], matchTerm: MatchTerm): Span[] {
  const slotSpans: Span[] = [];
  for (const terms of slot.getOptions()) {
    let spans: readonly Span[] | undefined;
    for (const term of terms) {
      spans = spans ? joinSpans(spans, matchTerm(term), 0, tokens) : matchTerm(term);
      if (spans.length === 0) break;
    }
    if (spans?.length) slotSpans.push(...spans);
  }
  return slotSpans;
}

function matchSequence(sequence: Sequence, tokens: readonly Token[], matchTerm: MatchTerm): Span[] {
  let spans: Span[] | undefined;
  for (const slot of sequence.slots) {
    const slotSpans = matchSlot(slot, tokens, matchTerm);
    const extendedSpans = spans ? joinSpans(spans, slotSpans, slot.maxGap, tokens) : slotSpans;
    spans = spans && slot.isOptional ? [...spans, ...extendedSpans] : extendedSpans;
    if (spans.length === 0) return spans;
  }
  if (!sequence.isAtClauseStart && !sequence.isAtClauseEnd) return spans ?? [];
  return (spans ?? []).filter(
    ({ start, end }) =>
      !(sequence.isAtClauseStart && isSameClause(tokens, start - 1, start)) &&
      !(sequence.isAtClauseEnd && isSameClause(tokens, end, end + 1)),
  );
}

function joinNearbySpans(
  spans: readonly Span[],
  partSpans: readonly Span[],
  mustPrecede: boolean,
  tokens: readonly Token[],
): Span[] {
  const joinedSpans: Span[] = [];
  for (const span of spans) {
    for (const partSpan of partSpans) {
      if (mustPrecede && partSpan.start >= span.start) continue;
      if (!isNearby(span, partSpan, tokens)) continue;
      const joinedSpan = mergeSpans(span, partSpan);
      joinedSpan.headIndexes = span.headIndexes ?? span.indexes;
      joinedSpans.push(joinedSpan);
    }
  }
  return joinedSpans;
}

/** Returns every match of a parsed phrase. No match crosses a clause boundary. */
export function matchPhrase(
  sequences: readonly Sequence[],
  tokens: readonly Token[],
  matchTerm: MatchTerm,
): Span[] {
  let spans: Span[] | undefined;
  for (const sequence of sequences) {
    const partSpans = matchSequence(sequence, tokens, matchTerm);
    spans = spans ? joinNearbySpans(spans, partSpans, sequence.mustPrecede, tokens) : partSpans;
    if (spans.length === 0) break;
  }
  return spans ?? [];
}
