import { createViewBox } from '../../geometry';
import { traceCurve, traceShape, transformLayers } from '../../paths';
import { defineLandmarks, placeAt, placeFrom } from '../../placements';
import type { Landmark, Layer, Placement, Plate, Point } from '../../types';
import { createHandBackSurfaceLayers } from '../upperLimb/handArtwork';
import { createHangingHandTransform, traceHandAndForearm } from './hangingHandArtwork';

const OUTLINE = `106,-25! 96,20 87,70 86,130 92,200 103,267 118,330 130,372 134,405 135,435 131,470
  127,515! 223,515! 219,474 219,448 225,420 227,390 230,355 232,310 237,240 241,170 242,122 246,106!
  250,122 251,170 255,240 260,310 262,355 265,390 267,420 273,448 273,474 269,515! 350,515! 350,-25!`;

const MUSCLES = [
  '116,90! 99,140 101,205 113,275 131,335 153,374! 160,345 152,260 136,160',
  '196,210! 190,280 192,340 200,378 212,384 223,360 224,310 214,255',
  '130,54! 126,120 134,200 150,275 168,326! 188,326! 194,265 183,185 158,110',
  '224,96! 196,124 186,150! 212,210 230,262! 235,190 236,130',
  '118,22! 142,86 182,168 212,245 226,330! 226,262 198,168 156,84',
];

const BONES = [
  '160,362! 148,390 145,410 153,420 180,417 207,421 215,410 211,388 198,362!',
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
      paths: ['124,10 160,46 208,76 246,106', '368,10 332,46 284,76 246,106'].map(traceCurve),
    },
    ...transformLayers(
      [{ role: 'skin', paths: [traceHandAndForearm()] }, ...createHandBackSurfaceLayers()],
      createHangingHandTransform(fingertip, 0.68, 169),
    ),
  ];
}

export function createThighFrontPlate(): Plate {
  const landmarks = defineLandmarks({
    pubicLevel: ['level of the pubic bone', 180, 60],
    kneecapTop: ['top of the kneecap', 180, 384],
    kneecap: ['kneecap', 180, 403],
    kneecapHollow: ['hollow above the kneecap', 180, 377],
    outerCorner: ['upper outer corner of the kneecap', 162, 387],
    innerCorner: ['upper inner corner of the kneecap', 198, 387],
    innerMuscle: ['teardrop-shaped muscle', 212, 318],
    tendonEdge: ['edge of the thigh tendon', 163, 322],
    fingertip: ['tip of the middle finger', 102, 267],
  });
  const thigh = { from: landmarks.kneecapTop, to: landmarks.pubicLevel, cun: 18 };
  const placeAboveKneecap = (corner: Landmark, toward: Landmark): Placement =>
    placeFrom(corner, [{ scale: thigh, cun: 2, toward, wording: 'up' }], { landmarks: [toward] });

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
      'EX-LE2': placeAt(landmarks.kneecapHollow, { landmarks: [landmarks.kneecap] }),
      '88.17': placeFrom(
        landmarks.fingertip,
        [{ scale: thigh, cun: 3, toward: 'right', wording: 'round to the front' }],
        { posture: 'Stand straight to find it.' },
      ),
    },
  };
}
