import { createViewBox } from '../../geometry';
import { traceBand, traceCurve, traceShape, transformPath } from '../../paths';
import { defineLandmarks, placePointAt, placePointBetween } from '../../placements';
import type { Layer, Plate, Point } from '../../types';
import { createHangingHandTransform, traceHandAndForearm } from './hangingHandArtwork';

const OUTLINE = `102,-25 90,10 71,50 67,90 77,124 94,148! 95,190 100,250 111,320 121,375 123,415
  115,455 105,515! 197,515! 201,470 205,445 212,422 218,400 217,378 222,345 234,285 242,215 241,150
  234,95 232,50 237,-25`;

const MUSCLES = [
  '112,4! 84,42 75,88 88,126 116,146 149,146! 138,90 132,40',
  '104,160! 103,220 114,300 132,376! 143,320 144,240 138,180 126,162',
  '179,152! 177,260 180,340 198,372! 214,338 228,270 233,200 226,140 212,104! 198,130',
  '206,4! 188,46 179,100 178,146! 201,112 213,60',
];

const BONES = [
  `148,66 158,60 170,65 176,80 174,104 173,170 174,260 178,340 188,380 196,404 186,418 164,420
    146,414 143,398 155,380 160,340 157,260 153,170 151,112 144,86`,
  '205,382 212,388 213,402 206,418 200,410 199,394',
  '146,426 170,424 194,426 197,444 196,464 190,515! 166,515! 162,462 147,442',
  '142,444 151,446 154,458 151,476 151,515! 142,515! 141,474 137,456',
];

const ILIOTIBIAL_BAND = `150,104! 162,108 176,102! 176,170 174,260 177,350 184,410 187,434 181,439 176,432 164,352
  156,262 152,170`;

function createLayers(fingertip: Point): Layer[] {
  const handTransform = createHangingHandTransform(fingertip, 0.9, 180);
  return [
    { role: 'skin', paths: [traceCurve(OUTLINE)] },
    { role: 'bone', paths: BONES.map(traceShape) },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    {
      role: 'tendon',
      paths: [
        traceShape(ILIOTIBIAL_BAND),
        traceBand('130,350 134,400 144,447', 2, 6),
        traceBand('206,416 200,438 196,460', 7, 4),
      ],
    },
    {
      role: 'crease',
      paths: ['94,148 106,153 122,154', '123,419 131,421 141,420'].map(traceCurve),
    },
    { role: 'guide', paths: [transformPath(traceHandAndForearm(), handTransform)] },
  ];
}

export function createThighOuterPlate(): Plate {
  const landmarks = defineLandmarks({
    hipBone: ['bony knob of the hip', 160, 78],
    kneeSide: ['side of the knee', 168, 420],
    fingertip: ['tip of the middle finger', 150, 258],
    band: ['firm band', 170, 330],
  });

  return {
    id: 'thigh-outer',
    title: 'Outer thigh',
    caption: 'Right thigh, outer side, standing. The dashed line is your hanging hand.',
    viewBox: createViewBox(480),
    locator: { side: 'front', position: [120, 325] },
    layers: createLayers(landmarks.fingertip.position),
    landmarks,
    scales: { thigh: { from: landmarks.hipBone, to: landmarks.kneeSide, cun: 19 } },
    placements: {
      GB31: placePointAt(
        landmarks.fingertip,
        'Under the tip of your middle finger, just behind the firm band.',
        { landmarks: [landmarks.band] },
      ),
      '88.25': placePointBetween(landmarks.hipBone, landmarks.kneeSide, [1, 2]),
    },
  };
}
