import {
  addMirroredPaths,
  traceCurve,
  traceEllipse,
  traceShape,
  traceSymmetricShape,
} from '../../paths';
import type { Layer } from '../../types';

const NECK = '160,250 107,250! 109,300 105,334 86,355 40,372 -30,392! -30,440! 160,440';
const EAR = '79,182 71,169 63,170 60,184 63,204 69,221 74,233 82,234 87,222';
const FACE = '160,50 110,62 80,105 73,155 74,195 80,232 91,264 112,292 138,312 160,317';
const HAIR = `160,22 116,28 81,52 62,94 60,138 67,169! 72,171 76,188! 79,160 83,132 89,108 102,89
  130,80 160,79`;
const HAIR_STRANDS = [
  '76,146 69,120 72,92',
  '87,102 85,78 98,52',
  '110,80 112,58 126,37',
  '140,74 141,54 149,33',
];
const EYEBROW = '141,160! 139,154 125,150 109,149 98,153 91,161! 100,157 110,155 125,156';
const EYE = '139,184! 131,176 119,173 108,175 100,181! 109,186 121,188 132,186';
const LASH_LINE =
  '139,184! 131,174.5 119,171 107,173.5 96,180! 101,181 109,176.5 119,174.5 131,177';
const NOSTRIL = '145,233! 149,231.5 154,235! 149,235';
const UPPER_LIP = '160,259 153,256 142,260 128,266! 144,267 153,266.5 160,268';
const LOWER_LIP = '160,266 144,265 128,266! 138,275 149,280 160,281';
const SHADOWS = [
  '142,163! 149,178 149,200 142,216! 144,196 141,176 126,165!',
  '79,214! 94,236 104,268 110,288! 92,262',
];
const CHIN_SHADOW = '160,318 138,313 110,291! 118,313 140,330 160,334';
const CREASES = [
  '137,176 129,169.5 117,167 104,171',
  '108,191 120,193.5 131,191',
  '149,184 149,200 146,213',
  '141,214 133,228 125,243 122,255',
  '156,243 155,249 154,255',
  '151,290 160,288.5',
  '72,181 67,175 64,184 67,202 73,216',
  '74,192 70,196 73,207 77,212',
  '122,318 134,350 149,378',
  '60,380 100,378 138,386',
];
const CONTOURS = [
  '143,219 138,226 138,233 144,237',
  '153,236 156,238.5 160,239',
  '126,265 131,266.5 144,267 153,266.5 160,268',
];

export function createFaceLayers(): Layer[] {
  return [
    {
      role: 'skin',
      paths: [
        traceSymmetricShape(NECK),
        ...addMirroredPaths([traceShape(EAR)]),
        traceSymmetricShape(FACE),
      ],
    },
    {
      role: 'shading',
      paths: [traceSymmetricShape(CHIN_SHADOW), ...addMirroredPaths(SHADOWS.map(traceShape))],
    },
    {
      role: 'hair',
      paths: [traceSymmetricShape(HAIR), ...addMirroredPaths([traceShape(EYEBROW)])],
    },
    { role: 'hair', paths: addMirroredPaths(HAIR_STRANDS.map(traceCurve)) },
    { role: 'eye', paths: addMirroredPaths([traceShape(EYE)]) },
    { role: 'pupil', paths: addMirroredPaths([traceEllipse([120, 180], 7.2)]) },
    { role: 'pupil', paths: addMirroredPaths([LASH_LINE, NOSTRIL].map(traceShape)) },
    { role: 'eye', paths: [traceEllipse([122.5, 178], 2.2), traceEllipse([202.5, 178], 2.2)] },
    { role: 'lip', paths: [LOWER_LIP, UPPER_LIP].map(traceSymmetricShape) },
    { role: 'crease', paths: addMirroredPaths(CREASES.map(traceCurve)) },
    { role: 'contour', paths: addMirroredPaths(CONTOURS.map(traceCurve)) },
  ];
}
