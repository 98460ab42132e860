import { capitalize } from '../formatting';
import { acupoints } from '../library/acupoints';
import { clamp, clampBox, createSquare, getDistance, interpolate } from './geometry';
import {
  getAnnotationBoxes,
  positionLabels,
  type Label,
  type LabelRequest,
  type LayoutInput,
} from './labelBoxes';
import { LABEL_POSITIONS } from './labelPositions';
import { wrapLabel } from './labels';
import { describePlacement } from './measurements';
import { getCunLength } from './placements';
import { plates } from './plates';
import type { Box, Placement, Plate, Point, Ruler } from './types';

const FINGERTIP_RADIUS_CUN = 0.38;
const HALO_RADIUS_RANGE = [9, 16] as const;
const MARK_RADIUS = 4;

export interface Figure {
  acupointId: string;
  plate: Plate;
  placement: Placement;
  haloRadius: number;
}

export function getFigure(acupointId: string): Figure {
  const plate = plates.getById(acupoints.getById(acupointId).imageRef);
  const cunLength = getCunLength(Object.values(plate.scales)[0]);
  return {
    acupointId,
    plate,
    placement: plate.placements[acupointId],
    haloRadius: clamp(cunLength * FINGERTIP_RADIUS_CUN, ...HALO_RADIUS_RANGE),
  };
}

/** Returns the picture's text alternative. */
export function describeFigure(acupointId: string): string {
  const { code, name } = acupoints.getById(acupointId);
  const { plate, placement } = getFigure(acupointId);
  return `Drawing of ${code} ${name}. ${plate.caption} ${describePlacement(placement)}`;
}

/** Returns the plate's largest square, as nearly centred on the point as it can be. */
export function getThumbnailViewBox({ plate, placement }: Figure): Box {
  const { dots } = placement;
  const centre = interpolate(dots[0], dots[dots.length - 1], 0.5);
  const radius = Math.min(plate.viewBox.width, plate.viewBox.height) / 2;
  return clampBox(createSquare(centre, radius), plate.viewBox);
}

function sampleRuler({ start, end }: Ruler): Point[] {
  const count = Math.ceil(getDistance(start, end) / (MARK_RADIUS * 3));
  return Array.from({ length: count + 1 }, (_, index) => interpolate(start, end, index / count));
}

function listLabelRequests({ landmarks, rulers }: Placement): LabelRequest[] {
  const rulerRequests = rulers.map<LabelRequest>((ruler, index) => ({
    id: `ruler-${index}`,
    kind: 'ruler',
    lines: ruler.labelLines,
    anchor: ruler.labelAnchor ?? interpolate(ruler.start, ruler.end, 0.5),
  }));
  const landmarkRequests = landmarks.map<LabelRequest>(({ label, position }, index) => ({
    id: `landmark-${index}`,
    kind: 'landmark',
    lines: wrapLabel(capitalize(label)),
    anchor: position,
  }));
  return [...rulerRequests, ...landmarkRequests];
}

export function createFigureLayoutInput({ plate, placement, haloRadius }: Figure): LayoutInput {
  const { dots, landmarks, rulers } = placement;
  const marks = [...landmarks.map(({ position }) => position), ...rulers.flatMap(sampleRuler)];
  const obstacles = [
    ...dots.map((dot) => createSquare(dot, haloRadius)),
    ...marks.map((mark) => createSquare(mark, MARK_RADIUS)),
    ...getAnnotationBoxes(plate),
  ];
  return { requests: listLabelRequests(placement), obstacles, drawing: plate };
}

export function getFigureLabels({ acupointId, placement }: Figure): Label[] {
  return positionLabels(listLabelRequests(placement), LABEL_POSITIONS[acupointId]);
}
