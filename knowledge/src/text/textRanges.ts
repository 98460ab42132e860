/** UTF-16 offsets into the original text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

/** Sorts into text order; of overlapping ranges, the leftmost and then the longest is kept. */
export function removeOverlaps<Range extends TextRange>(ranges: readonly Range[]): Range[] {
  const sortedRanges = [...ranges].sort(
    (left, right) => left.start - right.start || right.end - left.end,
  );
  const disjointRanges: Range[] = [];
  let previousEnd = 0;
  for (const range of sortedRanges) {
    if (range.start < previousEnd) continue;
    disjointRanges.push(range);
    previousEnd = range.end;
  }
  return disjointRanges;
}

/** Returns up to `maxLength` characters from each side of the range. */
export function getSurroundingText(
  text: string,
  { start, end }: TextRange,
  maxLength: number,
): { before: string; after: string } {
  return {
    before: text.slice(Math.max(0, start - maxLength), start),
    after: text.slice(end, end + maxLength),
  };
}
