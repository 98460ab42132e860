import { memoize } from '../memoize';
import { getBodyDrawing } from './body';
import { bodyRegions } from './bodyRegions';
import {
  createSquare,
  findNearest,
  getDistance,
  getDistanceToBox,
  isInsidePolygon,
} from './geometry';
import { layOutLabels, wrapLabel, type Label, type LabelRequest } from './labels';
import { addMirroredPaths, getPathPolygon, traceShape, traceSymmetricShape } from './paths';
import type { BodySide, Point } from './types';

const MAXIMUM_TAP_DISTANCE = 36;
const LABEL_LINE_LENGTH = 9;
const ANCHOR_RADIUS = 6;

// Zones overshoot the silhouette: they are clipped to it when drawn, and the excess takes near misses.

/** One half of each zone that spans the midline. */
const CENTRAL_ZONES: Record<string, string> = {
  head: '160,0! 112,0! 112,38! 138,37 160,34',
  face: '160,37 138,40 112,41! 116,66! 142,70! 151,79 160,82',
  neck: '160,85 150,82 140,73! 112,70! 118,88! 136,98 148,105 160,107',
  chest: '160,110 148,108 136,102! 131,128 120,152! 121,165! 140,169 160,166',
  'upper-abdomen': '160,169 151,171! 143,195 126,216! 142,220 160,221',
  'lower-abdomen': '160,224 142,223 120,218! 120,234! 140,258 153,280 160,283',
  'upper-back': '160,110 148,108 136,102! 131,128 120,152! 118,170! 120,190! 140,192 160,192',
  'lower-back': '160,195 140,195 120,193! 119,232! 142,240 160,254!',
};

/** The left-hand one of each pair of zones. */
const PAIRED_ZONES: Record<string, string> = {
  shoulder: '133,100! 128,128 117,152! 100,158 76,154! 80,112 108,94',
  ribs: '119,168! 134,172 148,172! 140,194 123,214! 117,196!',
  hip: '118,236! 138,260 151,283! 130,290 102,290! 106,256',
  elbow: '74,157! 100,161 117,156! 114,190 102,236 90,268! 48,254! 58,204',
  hand: '47,257! 89,271! 90,310 66,342 34,332 26,292',
  thigh: '102,293! 130,293 159,286! 159,358! 136,356 106,360!',
  knee: '106,363! 136,359 159,361! 159,400! 136,403 106,400!',
  'lower-leg': '106,403! 136,406 159,403! 159,480! 138,478 110,480!',
  foot: '110,483! 138,481 159,483! 159,540! 104,540!',
};

const BACK_CENTRAL_ZONES: Record<string, string> = {
  ...CENTRAL_ZONES,
  head: '160,0! 112,0! 114,58! 140,62 160,65',
  neck: '160,68 140,65 112,61! 118,88! 136,98 148,105 160,107',
};

const BACK_PAIRED_ZONES: Record<string, string> = {
  ...PAIRED_ZONES,
  hip: '117,235! 141,243 159,257! 159,281! 148,291 130,292 102,286! 106,256',
  thigh: '102,289! 130,295 148,294 159,286! 159,358! 136,356 106,360!',
};

/** Where each region's name points. Names alternate between the two sides of the body. */
const LABEL_ANCHORS: Record<string, Point> = {
  head: [146, 24],
  face: [175, 55],
  neck: [151, 90],
  shoulder: [214, 122],
  chest: [140, 126],
  ribs: [191, 180],
  'upper-abdomen': [170, 211],
  'lower-abdomen': [148, 236],
  'upper-back': [136, 138],
  'lower-back': [180, 218],
  hip: [197, 280],
  elbow: [98, 178],
  hand: [65, 294],
  thigh: [192, 340],
  knee: [130, 380],
  'lower-leg': [189, 440],
  foot: [135, 508],
};

/** A region's area on the whole-body drawing. */
export interface BodyZone {
  regionId: string;
  paths: string[];
  label: Label;
}

function createZones(
  side: BodySide,
  central: Record<string, string>,
  paired: Record<string, string>,
): BodyZone[] {
  const requests = bodyRegions
    .getAll()
    .filter(({ sides }) => sides.includes(side))
    .map<LabelRequest>(({ id, name }) => ({
      id,
      kind: 'button',
      lines: wrapLabel(name, LABEL_LINE_LENGTH),
      anchor: LABEL_ANCHORS[id],
    }));
  const obstacles = requests.map(({ anchor }) => createSquare(anchor, ANCHOR_RADIUS));
  return layOutLabels(requests, obstacles, getBodyDrawing(side)).map((label) => ({
    regionId: label.id,
    paths:
      label.id in central
        ? [traceSymmetricShape(central[label.id])]
        : addMirroredPaths([traceShape(paired[label.id])]),
    label,
  }));
}

const getZonesBySide = memoize(() => ({
  front: createZones('front', CENTRAL_ZONES, PAIRED_ZONES),
  back: createZones('back', BACK_CENTRAL_ZONES, BACK_PAIRED_ZONES),
}));

export function getBodyZones(side: BodySide): BodyZone[] {
  return getZonesBySide()[side];
}

/** Finds the region under `position`, or else the nearest one within a thumb's reach. */
export function findRegionIdAt(side: BodySide, position: Point): string | undefined {
  const getZoneDistance = ({ paths, label }: BodyZone): number => {
    const labelDistance = getDistanceToBox(position, label.box);
    // A label may lie over a neighbouring zone's excess, and then takes precedence.
    if (labelDistance === 0) return -1;
    const polygons = paths.map(getPathPolygon);
    if (polygons.some((polygon) => isInsidePolygon(position, polygon))) return 0;
    return Math.min(
      labelDistance,
      ...polygons.flat().map((vertex) => getDistance(position, vertex)),
    );
  };
  return findNearest(getBodyZones(side), getZoneDistance, MAXIMUM_TAP_DISTANCE)?.regionId;
}
