import { sumBy } from '../arrays';
import {
  clampBox,
  createScanlineTest,
  doBoxesOverlap,
  doesSegmentCrossBox,
  doSegmentsCross,
  getDistance,
  getDistanceToBox,
  getNearestPointInBox,
  PLATE_WIDTH,
  type Segment,
} from './geometry';
import { getPathPolygon } from './paths';
import type { Box, Drawing, Layer, LayerRole, Point } from './types';

/** In plate units: the text is 12 px when the plate is 280 px wide. */
export const LABEL_METRICS = { fontSize: 13.75, lineHeight: 16, paddingX: 6, paddingY: 3 };

const DEFAULT_LINE_LENGTH = 14;
const CELL_SIZE = 6;
const LABEL_GAP = 3;
const EDGE_MARGIN = 6;
const LEADER_LENGTHS = [12, 22, 34, 48, 64, 84, 110, 145];
const ANGLES = Array.from({ length: 24 }, (_, index) => (index * Math.PI) / 12);

/** Penalties, in plate units of leader length. */
const COSTS = { overlap: 10000, leaderCrossing: 120 };
const COVERED_CELL_COSTS: Partial<Record<LayerRole, number>> = {
  skin: 3,
  nail: 12,
  eye: 12,
  lip: 8,
};

export interface LabelRequest {
  id: string;
  kind: 'landmark' | 'ruler' | 'button';
  lines: string[];
  anchor: Point;
}

export interface Label extends LabelRequest {
  box: Box;
  /** From the anchor to the edge of the box. */
  leader: Segment;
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

/** SVG text cannot be measured before it is drawn, so widths are estimated, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[ijlI.,’ ]/.test(character)) return 0.28;
  if (/[frt/()]/.test(character)) return 0.38;
  if (/[mwMW½]/.test(character)) return 0.88;
  return /[A-Z\d]/.test(character) ? 0.65 : 0.57;
}

/** Returns positions around the anchor, nearest first. */
function listCandidates(request: LabelRequest, viewBox: Box): Label[] {
  const { fontSize, lineHeight, paddingX, paddingY } = LABEL_METRICS;
  const { lines, anchor } = request;
  const lineWidths = lines.map((line) => sumBy([...line], estimateCharacterWidth) * fontSize);
  const width = Math.max(...lineWidths) + paddingX * 2;
  const height = lines.length * lineHeight + paddingY * 2;
  return LEADER_LENGTHS.flatMap((length) =>
    ANGLES.map((angle) => {
      const x = anchor[0] + Math.cos(angle) * (length + width / 2) - width / 2;
      const y = anchor[1] + Math.sin(angle) * (length + height / 2) - height / 2;
      const box = clampBox({ x, y, width, height }, viewBox, EDGE_MARGIN);
      return { ...request, box, leader: { start: anchor, end: getNearestPointInBox(anchor, box) } };
    }),
  );
}

function countCrossings({ box, leader }: Label, boxes: Box[], placed: Label[]): number {
  return (
    boxes.filter((other) => doesSegmentCrossBox(leader, other)).length +
    placed.filter((other) => doSegmentsCross(leader, other.leader)).length +
    placed.filter((other) => doesSegmentCrossBox(other.leader, box)).length
  );
}

/** Returns a function that prices the artwork hidden by a box, sampled on a cached grid. */
function createCoverageCostFunction(layers: Layer[]): (box: Box) => number {
  const shapes = layers.flatMap(({ role, paths }) => {
    const cost = COVERED_CELL_COSTS[role];
    return cost ? paths.map((path) => ({ cost, polygon: getPathPolygon(path) })) : [];
  });
  // Each row holds running totals, so that the cost of a span is one subtraction.
  const computeRowTotals = (row: number): number[] => {
    const tests = shapes.map(({ cost, polygon }) => ({
      cost,
      isInside: createScanlineTest(polygon, row * CELL_SIZE),
    }));
    const totals = [0];
    for (let x = 0; x <= PLATE_WIDTH; x += CELL_SIZE) {
      const cellCost = sumBy(tests, ({ cost, isInside }) => (isInside(x) ? cost : 0));
      totals.push(totals[totals.length - 1] + cellCost);
    }
    return totals;
  };
  const totalsByRow: number[][] = [];
  return ({ x, y, width, height }) => {
    const startColumn = Math.ceil(x / CELL_SIZE);
    const endColumn = Math.ceil((x + width) / CELL_SIZE);
    let total = 0;
    for (let row = Math.ceil(y / CELL_SIZE); row * CELL_SIZE <= y + height; row++) {
      totalsByRow[row] ??= computeRowTotals(row);
      total += totalsByRow[row][endColumn] - totalsByRow[row][startColumn];
    }
    return total;
  };
}

/**
 * Places labels greedily, in order: inside the view box, clear of `obstacles` and of each other,
 * with short, uncrossed leaders, and off the body where there is room.
 */
export function layOutLabels(
  requests: LabelRequest[],
  obstacles: Box[],
  { viewBox, layers }: Drawing,
): Label[] {
  const getCoverageCost = createCoverageCostFunction(layers);
  const placed: Label[] = [];
  for (const request of requests) {
    const boxes = [...obstacles, ...placed.map(({ box }) => box)];
    const otherBoxes = boxes.filter((box) => getDistanceToBox(request.anchor, box) > 0);
    const candidates = listCandidates(request, viewBox);
    let best = { label: candidates[0], cost: Infinity };
    for (const label of candidates) {
      let cost = getDistance(label.leader.start, label.leader.end);
      if (boxes.some((box) => doBoxesOverlap(label.box, box, LABEL_GAP))) cost += COSTS.overlap;
      // Later terms are slower, so a candidate is dropped as soon as it cannot win.
      if (cost >= best.cost) continue;
      cost += getCoverageCost(label.box);
      if (cost >= best.cost) continue;
      cost += countCrossings(label, otherBoxes, placed) * COSTS.leaderCrossing;
      if (cost < best.cost) best = { label, cost };
    }
    placed.push(best.label);
  }
  return placed;
}
