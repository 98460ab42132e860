import type { Sequence, Slot, Term } from './parsePhrase';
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

type MatchTerm = (term: Term) => readonly Span[];

const MAX_PROXIMITY_WORD_COUNT = 5;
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
  return gap >= 0 && gap <= maxGap && isSameClause(tokens, left.end, right.start);
}

function joinSpans(
  leftSpans: readonly Span[],
  rightSpans: readonly Span[],
  maxGap: number,
  tokens: readonly Token[],
): Span[] {
  return leftSpans.flatMap((left) =>
    rightSpans
      .filter((right) => isFollowedBy(left, right, maxGap, tokens))
      .map((right) => mergeSpans(left, right)),
  );
}

function isNearby(first: Span, second: Span, tokens: readonly Token[]): boolean {
  if (first.start > second.start) return isNearby(second, first, tokens);
  return (
    isFollowedBy(first, second, MAX_PROXIMITY_WORD_COUNT, tokens) &&
    !tokens.slice(first.end + 1, second.start).some(({ word }) => CONJUNCTIONS.has(word))
  );
}

function matchSlot(slot: Slot, tokens: readonly Token[], matchTerm: MatchTerm): Span[] {
  const slotSpans: Span[] = [];
  for (const terms of slot.options) {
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
  return (spans ?? []).filter(
    ({ start, end }) =>
      !(sequence.isAtClauseStart && isSameClause(tokens, start - 1, start)) &&
      !(sequence.isAtClauseEnd && isSameClause(tokens, end, end + 1)),
  );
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
    spans =
      spans?.flatMap((span) =>
        partSpans
          .filter((partSpan) => isNearby(span, partSpan, tokens))
          .map((partSpan) => ({
            ...mergeSpans(span, partSpan),
            headIndexes: span.headIndexes ?? span.indexes,
          })),
      ) ?? partSpans.map(({ start, end, indexes }) => ({ start, end, indexes }));
    if (spans.length === 0) break;
  }
  return spans ?? [];
}
