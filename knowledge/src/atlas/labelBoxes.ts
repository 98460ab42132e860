import { sumBy } from '../arrays';
import { getNearestPointInBox, type Segment } from './geometry';
import type { Box, Drawing, Plate, Point } from './types';

/** In plate units: the text is 12 px when the plate is 280 px wide. */
export const LABEL_METRICS = { fontSize: 13.75, lineHeight: 16, paddingX: 6, paddingY: 3 };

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

export interface LayoutInput {
  requests: LabelRequest[];
  /** Boxes that no label may cover. */
  obstacles: Box[];
  drawing: Drawing;
}

/** SVG text cannot be measured before it is drawn, so widths are estimated, in em. */
function estimateCharacterWidth(character: string): number {
  if (/[ijlI.,’ ]/.test(character)) return 0.28;
  if (/[frt/()]/.test(character)) return 0.38;
  if (/[mwMW½]/.test(character)) return 0.88;
  return /[A-Z\d]/.test(character) ? 0.65 : 0.57;
}

function measureLine(line: string): number {
  return sumBy([...line], estimateCharacterWidth) * LABEL_METRICS.fontSize;
}

export function measureLabel(lines: string[]): Pick<Box, 'width' | 'height'> {
  const { lineHeight, paddingX, paddingY } = LABEL_METRICS;
  return {
    width: Math.ceil(Math.max(...lines.map(measureLine))) + paddingX * 2,
    height: lines.length * lineHeight + paddingY * 2,
  };
}

export function createLabel({ id, kind, lines, anchor }: LabelRequest, box: Box): Label {
  const leader = { start: anchor, end: getNearestPointInBox(anchor, box) };
  return { id, kind, lines, anchor, box, leader };
}

/** `positions` holds the top-left corner of each request's box, as [x, y]. */
export function positionLabels(requests: LabelRequest[], positions: number[][]): Label[] {
  return requests.map((request, index) => {
    const [x, y] = positions[index];
    return createLabel(request, { x, y, ...measureLabel(request.lines) });
  });
}

export function getAnnotationBoxes({ annotations = [] }: Plate): Box[] {
  const height = LABEL_METRICS.fontSize;
  return annotations.map(({ label, position: [x, y] }) => {
    const width = measureLine(label);
    return { x: x - width / 2, y: y - height / 2, width, height };
  });
}
