import { createViewBox, interpolate } from '../../geometry';
import { addMirroredPaths, traceCurve, traceShape, traceSymmetricShape } from '../../paths';
import {
  combinePlacements,
  defineLandmarks,
  placeAlong,
  placeBetween,
  placeFrom,
} from '../../placements';
import type { Layer, Plate } from '../../types';

const EAR = '68,164 56,160 48,168 48,186 54,204 62,216 72,214';
const HEAD = '160,50 104,68 72,120 64,180 68,236 80,284 104,320 134,336 160,339';
const NOSE =
  '149,322 147,338 141,350 145,357 152,360 160,365 168,360 175,357 179,350 173,338 171,322';
const HAIR = `160,36 116,45 82,74 63,120 59,168 63,208 71,242! 77,236 88,250! 108,264 134,273 160,275`;
const HAIR_STRANDS = [
  '140,258 132,222 131,184',
  '114,250 102,216 99,182',
  '88,228 78,204 75,180',
  '76,146 84,110 104,78',
  '100,146 108,106 128,68',
  '130,132 135,96 146,60',
];
const EYEBROW = '143,321! 141,315 123,311 106,303 94,292! 103,306 122,317';
const LASHES = '138,331! 124,329 110,320! 122,331.5';

function createLayers(): Layer[] {
  return [
    {
      role: 'skin',
      paths: [...addMirroredPaths([traceShape(EAR)]), traceSymmetricShape(HEAD), traceCurve(NOSE)],
    },
    { role: 'crease', paths: addMirroredPaths([traceCurve('59,168 53,170 54,186 61,204')]) },
    {
      role: 'hair',
      paths: [traceSymmetricShape(HAIR), ...addMirroredPaths([traceShape(EYEBROW)])],
    },
    { role: 'hair', paths: addMirroredPaths(HAIR_STRANDS.map(traceCurve)) },
    { role: 'pupil', paths: addMirroredPaths([traceShape(LASHES)]) },
    { role: 'guide', paths: ['160,36 160,316', '56,160 264,160'].map(traceCurve) },
  ];
}

export function createHeadTopPlate(): Plate {
  const landmarks = defineLandmarks({
    hairline: ['front hairline', 160, 275],
    rightEarTop: ['top of one ear', 56, 160],
    leftEarTop: ['top of the other', 264, 160],
  });
  const { hairline, rightEarTop, leftEarTop } = landmarks;
  const crown = {
    label: 'crown (GV20)',
    position: interpolate(rightEarTop.position, leftEarTop.position, 0.5),
  };
  // The back hairline is out of view, so the scale ends on the line between the ear tops, at 5 of its 12 cun.
  const scalp = { from: hairline, to: crown, cun: 5 };
  const wording = 'forwards, backwards and to each side';

  return {
    id: 'head-top',
    title: 'Top of the head',
    caption: 'Head from above, with the face at the bottom.',
    viewBox: createViewBox(390),
    locator: { side: 'front', position: [160, 22] },
    layers: createLayers(),
    landmarks: { ...landmarks, crown },
    scales: { scalp },
    placements: {
      GV20: placeFrom(hairline, [{ scale: scalp, cun: 5, toward: crown, wording: 'back' }], {
        landmarks: [rightEarTop],
      }),
      '1010.01': placeBetween(rightEarTop, leftEarTop, [1, 2]),
      'EX-HN1': combinePlacements(
        (['up', 'left', 'right', 'down'] as const).map((toward) =>
          placeFrom(crown, [{ scale: scalp, cun: 1, toward, wording }]),
        ),
      ),
      GV23: placeAlong(scalp, 1),
      GV24: placeAlong(scalp, 0.5),
    },
  };
}
