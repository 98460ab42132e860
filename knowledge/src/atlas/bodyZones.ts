import { memoize } from '../memoize';
import { bodyRegions, type BodyRegion } from './bodyRegions';
import {
  findNearest,
  getDistance,
  getDistanceToBox,
  isInsidePolygon,
  PLATE_WIDTH,
} from './geometry';
import { createLabel, measureLabel, type Label } from './labelBoxes';
import { wrapLabel } from './labels';
import { addMirroredPaths, getPathPolygon, traceShape, traceSymmetricShape } from './paths';
import type { BodySide, Point } from './types';

const MAX_TAP_DISTANCE = 36;
const LABEL_LINE_LENGTH = 9;
/** The thumb leaves only a narrow margin. */
const HAND_LABEL_LINE_LENGTH = 5;
const LABEL_MARGIN = 6;

// Zones overshoot the silhouette: they are clipped to it when drawn, and the excess widens the hit area.

/** One half of each zone that spans the midline. */
const CENTRAL_ZONES: Record<string, string> = {
  head: '160,0! 112,0! 112,38! 138,37 160,34',
  face: '160,37 138,40 112,41! 116,66! 142,70! 151,79 160,82',
  neck: '160,85 150,82 140,73! 112,70! 118,88! 136,98 148,105 160,107',
  chest: '160,110 148,108 136,102! 131,128 120,152! 121,165! 140,169 160,166',
  'upper-abdomen': '160,169 151,171! 143,195 126,216! 142,220 160,221',
  'lower-abdomen': '160,224 142,223 127,220! 127,238 139,258 160,266',
  'upper-back': '160,110 148,108 136,102! 131,128 120,152! 118,170! 120,190! 140,192 160,192',
  'lower-back': '160,195 140,195 120,193! 119,232! 142,240 160,254!',
};

/** The left-hand one of each pair of zones. */
const PAIRED_ZONES: Record<string, string> = {
  shoulder: '133,100! 128,128 117,152! 100,158 76,154! 80,112 108,94',
  ribs: '119,168! 134,172 148,172! 140,194 123,214! 119,196!',
  hip: '112,230! 124,240 133,260 131,280 118,290 106,290! 107,258',
  elbow: '74,157! 100,161 117,156! 118,190 114,232 102,267! 60,262! 66,204',
  hand: '60,265! 102,270! 108,310 96,340 58,336 46,296',
  thigh: '110,293! 130,293 159,291! 159,358! 136,356 112,360!',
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
  hip: '112,236! 131,244 144,260 144,277 128,290 106,288! 107,258',
  thigh: '110,291! 130,295 148,294 159,286! 159,358! 136,356 112,360!',
};

/** Where each region's name points. The name sits level with it, in the nearer margin. */
const LABEL_ANCHORS: Record<string, Point> = {
  head: [150, 22],
  face: [173, 58],
  neck: [153, 92],
  shoulder: [210, 122],
  chest: [142, 136],
  ribs: [189, 178],
  'upper-abdomen': [156, 196],
  'lower-abdomen': [156, 242],
  'upper-back': [150, 146],
  'lower-back': [148, 218],
  hip: [197, 264],
  elbow: [224, 214],
  hand: [85, 294],
  thigh: [185, 344],
  knee: [137, 379],
  'lower-leg': [184, 452],
  foot: [137, 506],
};

/** A region's area on the whole-body drawing. */
export interface BodyZone {
  regionId: string;
  paths: string[];
  label: Label;
}

function createRegionLabel({ id, name }: BodyRegion): Label {
  const anchor = LABEL_ANCHORS[id];
  const lines = wrapLabel(name, id === 'hand' ? HAND_LABEL_LINE_LENGTH : LABEL_LINE_LENGTH);
  const { width, height } = measureLabel(lines);
  const x = anchor[0] < PLATE_WIDTH / 2 ? LABEL_MARGIN : PLATE_WIDTH - LABEL_MARGIN - width;
  const y = anchor[1] - height / 2;
  return createLabel({ id, kind: 'button', lines, anchor }, { x, y, width, height });
}

function createZones(
  side: BodySide,
  central: Record<string, string>,
  paired: Record<string, string>,
): BodyZone[] {
  return bodyRegions
    .getAll()
    .filter(({ sides }) => sides.includes(side))
    .map((region) => ({
      regionId: region.id,
      paths:
        region.id in central
          ? [traceSymmetricShape(central[region.id])]
          : addMirroredPaths([traceShape(paired[region.id])]),
      label: createRegionLabel(region),
    }));
}

const zoneLoaders = {
  front: memoize(() => createZones('front', CENTRAL_ZONES, PAIRED_ZONES)),
  back: memoize(() => createZones('back', BACK_CENTRAL_ZONES, BACK_PAIRED_ZONES)),
};

export function getBodyZones(side: BodySide): BodyZone[] {
  return zoneLoaders[side]();
}

/** Finds the region under `position`, or else the nearest one within MAX_TAP_DISTANCE. */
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
  return findNearest(getBodyZones(side), getZoneDistance, MAX_TAP_DISTANCE)?.regionId;
}
