import { sumBy } from '../arrays';
import { memoize } from '../memoize';
import { clampBox, getDistance } from './geometry';
import {
  createLabel,
  measureLabel,
  type Label,
  type LabelRequest,
  type LayoutInput,
} from './labelBoxes';
import { createOcclusionCostFunction, getConflictCost } from './labelCosts';
import type { Box, Drawing } from './types';

export type { Label };

const DEFAULT_LINE_LENGTH = 14;
const EDGE_MARGIN = 6;
const LEADER_LENGTHS = [14, 24, 36, 50, 66, 86, 110, 145];
const DIRECTION_COUNT = 24;
/** Keeps floating-point error from breaking ties differently between engines. */
const COST_TOLERANCE = 1e-6;

interface Candidate {
  label: Label;
  leaderLength: number;
  getOcclusionCost: () => number;
}

export function wrapLabel(text: string, maximumLineLength = DEFAULT_LINE_LENGTH): string[] {
  const [firstWord, ...words] = text.split(' ');
  const lines = [firstWord];
  for (const word of words) {
    const extendedLine = `${lines[lines.length - 1]} ${word}`;
    if (extendedLine.length > maximumLineLength) lines.push(word);
    else lines[lines.length - 1] = extendedLine;
  }
  return lines;
}

function listBoxesAround({ lines, anchor }: LabelRequest, viewBox: Box): Box[] {
  const { width, height } = measureLabel(lines);
  return LEADER_LENGTHS.flatMap((length) =>
    Array.from({ length: DIRECTION_COUNT }, (_, index) => {
      const angle = (index * 2 * Math.PI) / DIRECTION_COUNT;
      const x = Math.round(anchor[0] + Math.cos(angle) * (length + width / 2) - width / 2);
      const y = Math.round(anchor[1] + Math.sin(angle) * (length + height / 2) - height / 2);
      return clampBox({ x, y, width, height }, viewBox, EDGE_MARGIN);
    }),
  );
}

/** Returns one list of candidates for each request. */
function listCandidates(input: LayoutInput): Candidate[][] {
  const getOcclusionCost = createOcclusionCostFunction(input);
  return input.requests.map((request) =>
    listBoxesAround(request, input.drawing.viewBox).map((box) => {
      const label = createLabel(request, box);
      return {
        label,
        leaderLength: getDistance(label.leader.start, label.leader.end),
        getOcclusionCost: memoize(() => getOcclusionCost(label)),
      };
    }),
  );
}

function getCost(
  { label, leaderLength, getOcclusionCost }: Candidate,
  others: Candidate[],
): number {
  return (
    leaderLength +
    getOcclusionCost() +
    sumBy(others, (other) => getConflictCost(label, other.label))
  );
}

function findLowestCostCandidate(candidates: Candidate[], others: Candidate[]): Candidate {
  let best = { candidate: candidates[0], cost: Infinity };
  for (const candidate of candidates) {
    // Later terms are slower, so a candidate is dropped as soon as it cannot win.
    if (candidate.leaderLength >= best.cost) continue;
    if (candidate.leaderLength + candidate.getOcclusionCost() >= best.cost) continue;
    const cost = getCost(candidate, others);
    if (cost < best.cost - COST_TOLERANCE) best = { candidate, cost };
  }
  return best.candidate;
}

/** Places the requests at `requestIndices` greedily, around the rest of `initialLayout`. */
function placeLabelsInOrder(
  candidateLists: Candidate[][],
  requestIndices: number[],
  initialLayout: Candidate[] = [],
): Candidate[] {
  const layout = [...initialLayout];
  const placed = layout.filter((_, index) => !requestIndices.includes(index));
  for (const index of requestIndices) {
    layout[index] = findLowestCostCandidate(candidateLists[index], placed);
    placed.push(layout[index]);
  }
  return layout;
}

/**
 * Places labels in one greedy pass: inside the view box, clear of `obstacles` and of each other,
 * with short, uncrossed leaders, and off the body where there is room.
 */
export function layOutLabels(
  requests: LabelRequest[],
  obstacles: Box[],
  drawing: Drawing,
): Label[] {
  const candidateLists = listCandidates({ requests, obstacles, drawing });
  return placeLabelsInOrder(candidateLists, [...requests.keys()]).map(({ label }) => label);
}

function getLayoutCost(layout: Candidate[]): number {
  return sumBy([...layout.keys()], (index) => getCost(layout[index], layout.slice(0, index)));
}

/** Tries many placement orders, then places each pair again. Too slow for use at run time. */
export function optimizeLabels(input: LayoutInput): Label[] {
  const candidateLists = listCandidates(input);
  const indices = [...input.requests.keys()];
  const orders = indices
    .map((offset) => [...indices.slice(offset), ...indices.slice(0, offset)])
    .flatMap((order) => [order, [...order].reverse()]);
  const pairs = indices.flatMap((first) =>
    indices.filter((second) => second !== first).map((second) => [first, second]),
  );
  let best = { layout: [] as Candidate[], cost: Infinity };
  for (const requestIndices of [...orders, ...pairs, ...pairs]) {
    const layout = placeLabelsInOrder(candidateLists, requestIndices, best.layout);
    const cost = getLayoutCost(layout);
    if (cost < best.cost - COST_TOLERANCE) best = { layout, cost };
  }
  return best.layout.map(({ label }) => label);
}
