import { createTransform, type Transform } from '@fragrant-path/knowledge/atlas/geometry';
import {
  traceCurve,
  traceEllipse,
  traceShape,
  transformLayers,
  transformPath,
} from '@fragrant-path/knowledge/atlas/paths';
import type { Layer, Point } from '@fragrant-path/knowledge/atlas/types';

// Each shape points up and touches the skin at (0,0). As in the atlas hand, 1 cun is 37 units.

interface Pose {
  target: Point;
  scale: number;
  /** Clockwise rotation. */
  degrees: number;
}

const THUMB_OUTLINE = `-48,700 -28,270 -34,215 -44,170 -38,122 -24,90 -19,68 -21,46 -18,16 -12,2 0,-3
  12,2 18,16 21,46 20,72 26,92! 54,86 82,90 93,104 86,118! 96,132 88,147! 93,161 83,175!
  84,190 70,206 58,238 58,280 84,700`;
const CURLED_FINGERS = [
  '86,118 60,118 40,118 31,108 38,97 58,96',
  '88,147 60,147 36,146 27,133 36,119',
  '83,175 60,175 38,173 30,160 38,147',
  '72,202 46,198 38,187 44,175',
];
const FLAT_HAND_OUTLINE = `-70,900 -46,290 -46,245 -62,210 -84,168 -93,122 -98,88 -91,72 -77,77 -66,105
  -57,128! -56,60 -55,0 -52,-52 -41,-66 -30,-55 -28,-42! -26,-70 -14,-83 -2,-70 0,-50! 3,-61 14,-70
  25,-58 28,-16! 32,-27 42,-32 52,-22 55,0 58,70 58,150 47,238 48,290 72,900`;
const FINGER_CREASES = ['-28,-42 -28,0 -28,62', '0,-50 0,0 1,60', '28,-16 28,20 30,68'];
const NAIL_CENTRES: Point[] = [
  [-41, -50],
  [-14, -67],
  [14, -54],
  [42, -17],
];
const KNUCKLE_CENTRES: Point[] = [
  [-42, 6],
  [-14, 0],
  [14, 5],
  [42, 26],
];
const TOOL_OUTLINE = '0,0 24,3 38,14 38,34 27,54 13,56 0,46 -14,52 -30,46 -39,28 -36,11 -22,3';

function createPoseTransform(pose: Pose): Transform {
  return createTransform({ origin: [0, 0], ...pose });
}

function traceWrinkles([x, y]: Point): string[] {
  return [-3, 3].map((offset) =>
    traceCurve(`${x - 8},${y + offset} ${x},${y + offset * 1.6} ${x + 8},${y + offset}`),
  );
}

/** A loose fist with its thumb extended, seen from the nail side. */
export function createThumbLayers(pose: Pose): Layer[] {
  return transformLayers(
    [
      { role: 'skin', paths: [traceCurve(THUMB_OUTLINE)] },
      { role: 'nail', paths: [traceShape('-9,6 0,3 9,6 11,17 8,27 0,30 -8,27 -11,17')] },
      { role: 'contour', paths: CURLED_FINGERS.map(traceCurve) },
      { role: 'crease', paths: traceWrinkles([0, 50]) },
    ],
    createPoseTransform(pose),
  );
}

/** The back of a hand with its fingers together, which are 3 cun wide at the origin. */
export function createFlatHandLayers(pose: Pose): Layer[] {
  return transformLayers(
    [
      { role: 'skin', paths: [traceCurve(FLAT_HAND_OUTLINE)] },
      { role: 'nail', paths: NAIL_CENTRES.map((centre) => traceEllipse(centre, 7.5, 10)) },
      { role: 'contour', paths: FINGER_CREASES.map(traceCurve) },
      { role: 'crease', paths: KNUCKLE_CENTRES.flatMap(traceWrinkles) },
    ],
    createPoseTransform(pose),
  );
}

export function traceTool(pose: Pose): string {
  return transformPath(traceShape(TOOL_OUTLINE), createPoseTransform(pose));
}
