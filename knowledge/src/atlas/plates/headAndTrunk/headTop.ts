import { createViewBox, interpolate } from '../../geometry';
import { addMirroredPaths, traceCurve, traceShape, traceSymmetricShape } from '../../paths';
import {
  combinePlacements,
  defineLandmarks,
  placePointAlong,
  placePointBetween,
  placePointFrom,
} from '../../placements';
import type { Layer, Plate } from '../../types';
import { traceHairStrand } from './hairStrands';

const EAR = '68,164 56,160 48,168 48,186 54,204 62,216 72,214';
const HEAD = '160,50 104,68 72,120 65,180 69,236 80,284 102,322 132,343 160,347';
const NOSE = `151,328 149,339 145,348 149,353 154,357 160,359 166,357 171,353 175,348 171,339
  169,328`;
const HAIR = `160,36 116,45 82,74 63,120 59,168 63,212 73,258! 80,251 92,253 110,265 134,273
  160,275`;
const HAIR_STRANDS = [
  '142,268 128,220 126,140 144,78',
  '118,252 100,196 104,112 140,58',
  '94,244 76,190 78,110 118,62',
  '74,222 68,196 67,164 72,134',
];
const EYEBROW = '143,319! 141,315.5 123,311 106,303 94,292! 103,305 122,315';
const LASHES = '140,332! 126,330 112,321! 124,332';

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
    { role: 'hair', paths: addMirroredPaths(HAIR_STRANDS.map(traceHairStrand)) },
    { role: 'pupil', paths: addMirroredPaths([traceShape(LASHES)]) },
    { role: 'guide', paths: ['160,36 160,275', '56,160 264,160'].map(traceCurve) },
  ];
}

export function createHeadTopPlate(): Plate {
  const landmarks = defineLandmarks({
    hairline: ['front hairline', 160, 275],
    rightEarTop: ['top of the right ear', 56, 160],
    leftEarTop: ['top of the left ear', 264, 160],
  });
  const { hairline, rightEarTop, leftEarTop } = landmarks;
  const crown = {
    label: 'crown (GV20)',
    position: interpolate(rightEarTop.position, leftEarTop.position, 0.5),
  };
  // The back hairline (12 cun) is out of view, so the scale ends between the ear tops (5 cun).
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
      GV20: placePointFrom(hairline, [{ scale: scalp, cun: 5, toward: crown, wording: 'back' }], {
        landmarks: [rightEarTop],
      }),
      '1010.01': placePointBetween(rightEarTop, leftEarTop, [1, 2]),
      'EX-HN1': combinePlacements(
        (['up', 'left', 'right', 'down'] as const).map((toward) =>
          placePointFrom(crown, [{ scale: scalp, cun: 1, toward, wording }]),
        ),
      ),
      GV23: placePointAlong(scalp, 1),
      GV24: placePointAlong(scalp, 0.5),
    },
  };
}
