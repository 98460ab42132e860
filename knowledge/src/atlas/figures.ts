import { acupoints } from '../library/acupoints';
import { clamp, clampBox, createSquare, getDistance, interpolate } from './geometry';
import { layOutLabels, wrapLabel, type Label, type LabelRequest } from './labels';
import { capitalize, describePlacement } from './measurements';
import { getCunLength } from './placements';
import { plates } from './plates';
import type { Box, Placement, Plate, Point, Ruler } from './types';

const FINGERTIP_RADIUS_CUN = 0.38;
const HALO_RADIUS_RANGE = [9, 16] as const;
const MARK_RADIUS = 4;

export interface Figure {
  plate: Plate;
  placement: Placement;
  haloRadius: number;
}

export function getFigure(acupointId: string): Figure {
  const plate = plates.getById(acupoints.getById(acupointId).imageRef);
  const cunLength = getCunLength(Object.values(plate.scales)[0]);
  return {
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

/** The middle of the ruler, or its first quarter where a dot covers the middle. */
function getRulerAnchor({ start, end }: Ruler, dots: Point[]): Point {
  const middle = interpolate(start, end, 0.5);
  const isCovered = dots.some((dot) => getDistance(dot, middle) < MARK_RADIUS);
  return isCovered ? interpolate(start, end, 0.25) : middle;
}

export function layOutFigureLabels({ plate, placement, haloRadius }: Figure): Label[] {
  const { dots, landmarks, rulers } = placement;
  const rulerRequests = rulers.map<LabelRequest>((ruler, index) => ({
    id: `ruler-${index}`,
    kind: 'ruler',
    lines: ruler.labelLines,
    anchor: getRulerAnchor(ruler, dots),
  }));
  const landmarkRequests = landmarks.map<LabelRequest>(({ label, position }, index) => ({
    id: `landmark-${index}`,
    kind: 'landmark',
    lines: wrapLabel(capitalize(label)),
    anchor: position,
  }));
  const marks = [...landmarks.map(({ position }) => position), ...rulers.flatMap(sampleRuler)];
  const obstacles = [
    ...dots.map((dot) => createSquare(dot, haloRadius)),
    ...marks.map((mark) => createSquare(mark, MARK_RADIUS)),
  ];
  return layOutLabels([...rulerRequests, ...landmarkRequests], obstacles, plate);
}
