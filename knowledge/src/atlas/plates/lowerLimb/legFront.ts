import { createViewBox } from '../../geometry';
import { traceBand, traceCurve, traceShape, transformLayers, transformPath } from '../../paths';
import { defineLandmarks, placePointAlong, placePointAt, placePointFrom } from '../../placements';
import type { Layer, Plate, Point } from '../../types';
import { createToeSurfaceLayers, TOE_OUTLINE } from './toeArtwork';

const INNER_OUTLINE = `215,-25 212,12 207,44 205,72 201,100 204,132 209,172 207,212 197,260 187,315
  185,355 190,382 188,400 191,422`;
const OUTER_OUTLINE = `123,421 131,407 130,393 134,374 134,350 128,305 117,250 110,195 110,150 114,110
  117,80 116,50 113,15 108,-25`;

const BONES = [
  '147,-25 145,10 133,38 127,58 134,70 150,69 161,65 174,70 190,70 196,56 188,34 176,8 173,-25',
  '126,93 134,97 134,110 132,130 135,230 141,330 144,380 143,398 137,404 133,394 137,372 135,330 128,230 125,130 121,104',
  `129,77 146,76 161,74 176,76 193,77 194,90 184,110 179,140 178,220 177,310 179,355 186,380 183,392
  173,387 160,386 147,386 147,370 154,340 158,290 159,220 158,140 150,112 131,92`,
  '146,36 160,32 175,36 178,48 171,62 160,69 149,62 143,48',
];

const MUSCLES = [
  '139,102! 131,135 130,185 135,235 148,285 160,318! 158,260 158,200 157,140 150,116',
  '194,110! 184,140 182,200 183,262! 197,232 204,195 202,150',
  '184,-25! 181,8 184,32 194,38 204,20 209,-25!',
  '114,-25! 121,8 136,28! 141,4 140,-25!',
];

/** Turns the toes towards the viewer and foreshortens them. */
function projectToes([x, y]: Point): Point {
  return [237 - x * 0.5, 490 - y * 0.29];
}

function createLayers(): Layer[] {
  const toeOutline = transformPath(TOE_OUTLINE, projectToes);
  return [
    { role: 'skin', paths: [traceCurve(`${INNER_OUTLINE} ${toeOutline} ${OUTER_OUTLINE}`)] },
    { role: 'bone', paths: BONES.map(traceShape) },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    {
      role: 'tendon',
      paths: [
        traceShape('151,63! 160,68 169,63! 166,84 165,104 160,108 155,104 154,84'),
        traceBand('154,280 163,340 173,388 183,414', 1, 5),
        traceBand('159,345 165,392 176,428 183,456', 1, 3),
        ...['160,426 163,456', '152,426 150,454', '145,424 138,451', '139,422 126,446'].map((end) =>
          traceBand(`151,350 152,394 ${end}`, 2, 1),
        ),
      ],
    },
    {
      role: 'crease',
      paths: [
        '160,110 160,170 162,232 167,300',
        '140,63 140,73 146,81',
        '180,63 180,73 174,81',
      ].map(traceCurve),
    },
    ...transformLayers(createToeSurfaceLayers(), projectToes),
  ];
}

export function createLegFrontPlate(): Plate {
  const landmarks = defineLandmarks({
    outerDimple: ['outer dimple of the knee', 144, 72],
    innerDimple: ['inner dimple of the knee', 176, 72],
    kneecap: ['kneecap', 160, 46],
    ankleFront: ['front of the ankle', 158, 392],
    outerAnkle: ['outer ankle bone', 137, 392],
    kneeCrease: ['level of the knee crease', 129, 72],
    shinRidge: ['ridge of the shin', 162, 232],
    shinEdge: ['outer edge of the shin bone', 158, 154],
  });
  const front = { from: landmarks.outerDimple, to: landmarks.ankleFront, cun: 16 };
  const outer = { from: landmarks.outerAnkle, to: landmarks.kneeCrease, cun: 16 };
  const belowKneecap = {
    landmarks: [landmarks.kneecap],
    posture: 'Bend your knee to deepen the dimples.',
  };
  const besideRidge = { landmarks: [landmarks.shinRidge] };

  return {
    id: 'leg-front',
    title: 'Knee and shin',
    caption: 'Right lower leg, from the front.',
    viewBox: createViewBox(490),
    locator: { side: 'front', position: [136, 440] },
    layers: createLayers(),
    landmarks,
    scales: { front, outer },
    placements: {
      ST35: placePointAt(
        landmarks.outerDimple,
        'In the outer of the two dimples below the kneecap.',
        belowKneecap,
      ),
      'EX-LE4': placePointAt(
        landmarks.innerDimple,
        'In the inner of the two dimples below the kneecap.',
        belowKneecap,
      ),
      ST36: placePointAlong(front, 3, besideRidge),
      ST37: placePointAlong(front, 6, besideRidge),
      ST40: placePointAlong(outer, 8, besideRidge),
      '77.08': placePointFrom(
        landmarks.outerDimple,
        [{ scale: front, cun: 3, toward: landmarks.shinEdge, wording: 'down' }],
        { landmarks: [landmarks.shinEdge] },
      ),
    },
  };
}
