import { createViewBox } from '../../geometry';
import { traceBand, traceCurve, traceEllipse, traceShape } from '../../paths';
import {
  defineLandmarks,
  placePointAlong,
  placePointBetween,
  placePointFrom,
} from '../../placements';
import type { Layer, Plate } from '../../types';

const OUTLINE = `104,-25 108,15 112,48 114,76 116,102 111,135 107,175 111,218 123,265 133,320 135,365
  129,394 133,412 135,428 134,446 142,458 160,461 178,458 186,446 185,430 190,409 186,385 186,360
  192,315 203,260 212,205 213,160 208,118 205,82 207,48 211,15 216,-25`;

const FOREFOOT = '140,408 131,426 125,441 128,451 150,454 184,455 198,453 203,446 196,434 182,412';

const MUSCLES = [
  '119,228! 130,272 142,326 152,358! 145,295 133,250!',
  '200,222! 195,264 182,320 168,358! 176,290 187,241!',
  '136,80! 122,120 113,170 118,218 136,248 151,246 160,232! 160,170 158,116 150,94',
  '186,80! 200,116 207,165 202,208 186,238 171,242 160,232! 160,170 162,116 171,94',
  '111,-25! 116,15 125,52! 142,20 157,-25!',
  '163,-25! 178,20 196,52! 204,15 209,-25!',
];

const ACHILLES_TENDON = `160,232! 171,243 186,241! 175,290 168,345 166,392 170,428! 160,431 150,428!
  154,392 152,345 146,295 134,250! 151,248`;

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceShape(FOREFOOT), traceCurve(OUTLINE)] },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    {
      role: 'bone',
      paths: [
        traceEllipse([137, 396], 5, 11),
        traceEllipse([182, 408], 5, 12),
        traceShape('147,424 160,419 173,424 177,440 172,451 160,454 148,451 143,440'),
      ],
    },
    {
      role: 'tendon',
      paths: [
        traceShape(ACHILLES_TENDON),
        traceBand('129,14 125,50 123,76 123,98', 1, 6),
        traceBand('191,14 195,50 197,76 200,98', 1, 6),
      ],
    },
    {
      role: 'crease',
      paths: [
        '120,70 140,72 160,72 180,72 200,70',
        '140,79 160,80 180,79',
        '145,372 146,396 142,418',
        '175,378 174,400 177,422',
      ].map(traceCurve),
    },
  ];
}

export function createLegBackPlate(): Plate {
  const landmarks = defineLandmarks({
    kneeCrease: ['knee crease', 160, 72],
    innerTendon: ['inner tendon', 124, 72],
    outerTendon: ['outer tendon', 196, 72],
    calf: ['calf muscle', 190, 190],
    ankleLevel: ['level of the outer ankle bone', 160, 408],
    achillesTendon: ['Achilles tendon', 160, 335],
    sole: ['sole', 160, 460],
  });
  const leg = { from: landmarks.ankleLevel, to: landmarks.kneeCrease, cun: 16 };

  return {
    id: 'leg-back',
    title: 'Calf and back of the knee',
    caption: 'Right lower leg, from behind.',
    viewBox: createViewBox(485),
    locator: { side: 'back', position: [184, 430] },
    layers: createLayers(),
    landmarks,
    scales: { leg },
    placements: {
      BL40: placePointBetween(landmarks.innerTendon, landmarks.outerTendon, [1, 2], {
        posture: 'Bend your knee a little to feel the tendons at each end of the crease.',
      }),
      BL57: placePointAlong(leg, 8, {
        landmarks: [landmarks.calf],
        posture: 'Lift your heel to show the notch below the muscle.',
      }),
      '77.01': placePointFrom(
        landmarks.sole,
        [{ scale: leg, cun: 3.5, toward: 'up', wording: 'up' }],
        {
          landmarks: [landmarks.achillesTendon],
        },
      ),
    },
  };
}
