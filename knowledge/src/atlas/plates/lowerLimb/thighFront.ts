import { createViewBox } from '../../geometry';
import { traceCurve, traceShape, transformLayers } from '../../paths';
import { defineLandmarks, placePointAt, placePointFrom } from '../../placements';
import type { Landmark, Layer, Placement, Plate, Point } from '../../types';
import { createHandBackSurfaceLayers } from '../upperLimb/handArtwork';
import { createHangingHandTransform, traceHandAndForearm } from './hangingHandArtwork';

const OUTLINE = `106,-25! 96,20 87,70 86,130 92,200 103,267 118,330 130,372 134,405 135,435 131,470
  127,515! 223,515! 219,474 219,448 225,420 227,390 230,355 232,310 237,240 241,170 242,122 246,106!
  250,122 251,170 255,240 260,310 262,355 265,390 267,420 273,448 273,474 269,515! 350,515! 350,-25!`;

const MUSCLES = [
  '124,96! 103,135 101,205 113,275 131,335 151,368 162,364! 164,316! 147,268 131,200 124,140',
  '195,218! 196,268 190,314! 192,350 199,378 212,383 222,360 220,312 210,258',
  '131,62! 126,130 133,200 149,268 166,312! 177,320 188,312! 194,266 190,208 162,130',
  '232,106! 206,84 164,62! 172,100 200,164 230,250! 235,190 237,140',
  '118,22! 138,72 166,130 195,210 213,260 224,330! 227,266 198,168 160,84',
];

const BONES = [
  '162,372 149,390 145,410 153,420 180,417 207,421 215,410 211,392 197,376',
  '147,428 180,425 212,428 211,442 200,464 195,515! 168,515! 163,466 149,444',
  '143,446 151,450 152,462 149,480 150,515! 142,515! 141,478 138,458',
];

const TENDONS = [
  '166,312! 177,320 189,312! 190,350 196,388! 163,388! 164,350',
  '169,414! 191,414! 186,436 185,458 180,462 175,458 173,436',
];

const KNEECAP = '163,387 180,383 197,387 199,400 191,414 180,421 169,414 161,400';

function createLayers(fingertip: Point): Layer[] {
  return [
    { role: 'skin', paths: [traceShape(OUTLINE)] },
    { role: 'bone', paths: BONES.map(traceShape) },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    { role: 'tendon', paths: TENDONS.map(traceShape) },
    { role: 'bone', paths: [traceShape(KNEECAP)] },
    {
      role: 'crease',
      paths: [
        '318,421 304,416 295,404 294,390',
        '124,10 160,44 204,68 232,88 246,106',
        '368,10 332,44 288,68 260,88 246,106',
      ].map(traceCurve),
    },
    ...transformLayers(
      [{ role: 'skin', paths: [traceHandAndForearm()] }, ...createHandBackSurfaceLayers()],
      createHangingHandTransform(fingertip, 0.74, 169),
    ),
  ];
}

export function createThighFrontPlate(): Plate {
  const landmarks = defineLandmarks({
    pubicLevel: ['level of the pubic bone', 180, 60],
    kneecapTop: ['top of the kneecap', 180, 384],
    kneecap: ['kneecap', 180, 403],
    kneecapHollow: ['central hollow', 180, 377],
    outerCorner: ['upper outer corner of the kneecap', 162, 387],
    innerCorner: ['upper inner corner of the kneecap', 198, 387],
    innerMuscle: ['teardrop-shaped muscle', 212, 318],
    tendonEdge: ['edge of the thigh tendon', 163, 322],
    fingertip: ['tip of the middle finger', 101, 258],
  });
  const thigh = { from: landmarks.kneecapTop, to: landmarks.pubicLevel, cun: 18 };
  const placeAboveKneecap = (corner: Landmark, toward: Landmark): Placement =>
    placePointFrom(corner, [{ scale: thigh, cun: 2, toward, wording: 'up' }], {
      landmarks: [toward],
    });

  return {
    id: 'thigh-front',
    title: 'Front of the thigh',
    caption: 'Right thigh from the front, with the arm hanging at the side.',
    viewBox: createViewBox(480),
    locator: { side: 'front', position: [134, 325] },
    layers: createLayers(landmarks.fingertip.position),
    landmarks,
    scales: { thigh },
    placements: {
      ST34: placeAboveKneecap(landmarks.outerCorner, landmarks.tendonEdge),
      SP10: placeAboveKneecap(landmarks.innerCorner, landmarks.innerMuscle),
      'EX-LE2': placePointAt(
        landmarks.kneecapHollow,
        'In the hollow just above the middle of the kneecap.',
        { landmarks: [landmarks.kneecap] },
      ),
      '88.17': placePointFrom(
        landmarks.fingertip,
        [{ scale: thigh, cun: 3, toward: 'right', wording: 'round to the front' }],
        { posture: 'Stand straight to find it.' },
      ),
    },
  };
}
