import { createViewBox, mirrorPoint } from '../../geometry';
import { traceCurve, traceEllipse, traceShape, transformLayers } from '../../paths';
import { defineLandmarks, placePointBetween } from '../../placements';
import type { Layer, Plate } from '../../types';
import { TOE_OUTLINE } from './toeArtwork';

const OUTLINE = `${TOE_OUTLINE} 239,225 232,285 222,345 218,395 206,431 170,448 133,435 117,398
  116,345 112,290 101,236 86,190`;

const ARCH = '102,214 126,208 152,202 171,226 175,272 162,316 138,338 122,328 118,288 109,245';

const CREASES = [
  '92,96 108,100 124,95',
  '90,113 108,111 128,114',
  '139,69 148,71 157,69',
  '139,98 148,97 157,99',
  '169,80 177,83 185,82',
  '168,104 176,104 184,107',
  '196,99 203,103 211,102',
  '219,129 227,133 236,133',
  '138,116 162,117 188,127 212,144 234,152',
  '90,184 112,199 142,197 163,184',
  '163,184 182,202 208,211 232,208',
  '133,124 137,146 135,168',
  '134,366 148,355 168,351 188,355 202,366',
];

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceShape(OUTLINE)] },
    {
      role: 'shading',
      paths: [
        traceShape(ARCH),
        traceEllipse([107, 61], 17, 24),
        traceEllipse([148, 50], 8, 12),
        traceEllipse([178, 62], 8, 12),
        traceEllipse([205, 82], 7, 11),
        traceEllipse([230, 113], 6, 10),
      ],
    },
    { role: 'crease', paths: CREASES.map(traceCurve) },
  ];
}

export function createSolePlate(): Plate {
  const landmarks = defineLandmarks(
    {
      secondWeb: ['base of the second and third toes', 163, 107],
      heel: ['back of the heel', 169, 447],
      innerBall: ['inner edge of the ball of the foot', 80, 152],
      outerBall: ['outer edge of the ball of the foot', 242, 180],
    },
    mirrorPoint,
  );

  return {
    id: 'sole',
    title: 'Sole of the foot',
    caption: 'Right foot, sole towards you, toes up.',
    viewBox: createViewBox(475),
    locator: { side: 'back', position: [184, 512] },
    layers: transformLayers(createLayers(), mirrorPoint),
    landmarks,
    // An approximate width that only sizes the halo.
    scales: { ballWidth: { from: landmarks.innerBall, to: landmarks.outerBall, cun: 4 } },
    placements: {
      KI1: placePointBetween(landmarks.secondWeb, landmarks.heel, [1, 3], {
        posture: 'Curl your toes to deepen the hollow.',
      }),
    },
  };
}
