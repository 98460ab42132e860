import {
  addMirroredPaths,
  traceCurve,
  traceEllipse,
  traceShape,
  traceSymmetricShape,
} from '../../paths';
import type { Layer } from '../../types';
import { traceHairStrand } from './hairStrands';

const NECK = '160,250 109,250! 111,300 108,332 90,353 44,370 -30,392! -30,440! 160,440';
const EAR = '79,184 72,171 64,170 60,183 63,202 69,218 72,229 79,233 87,222';
const FACE = '160,50 110,62 80,105 73,155 74,195 80,232 91,264 112,292 138,312 160,317';
const HAIR = `160,31! 138,26 104,36 74,62 59,102 59,140 66,169! 72,173 76,190! 78,162 83,136
  94,110 113,90 138,80 160,79!`;
const HAIR_STRANDS = [
  '160,79 160,63 160,47 160,31',
  '160,74 116,58 78,98 71,152',
  '160,61 118,42 76,80 67,124',
  '160,47 140,35 112,42 92,58',
];
const EYEBROW = '140,159! 138,155 125,152 110,150.5 99,154 91,161! 100,157 110,154.5 125,156';
const EYE = '139,184! 131,177 119,174 108,176 100,181! 109,185.5 121,187 132,185.5';
const LASH_LINE =
  '139,184! 131,175.5 119,172 107,174.5 96,180! 101,181 109,177.5 119,175.5 131,178';
const NOSTRIL = '146,233.5! 150,232.5 154,235.5! 150,235';
const UPPER_LIP = '160,260 153,258 142,262 128,266! 144,268 153,267.5 160,269';
const LOWER_LIP = '160,267 144,266 130,266! 140,272.5 150,278 160,279';
const SHADOWS = ['142,163! 149,178 149,200 142,216! 145,196 144,178'];
const CHIN_SHADOW = '160,317 138,312 111,291! 119,312 140,327 160,331';
const CREASES = [
  '136,176 129,170.5 117,168 104,172',
  '149,196 148.3,206 146,214',
  '141,214 136.5,221 132,229 126,246',
  '156,245 155.5,251 154,256',
  '152,290 156,288.9 160,288.5',
  '70,180 67,175 64,184 67,202 73,216',
  '72,193 69,197 71,206 74,212',
  '127,328 132,345 139,360 147,374',
];
const CONTOURS = [
  '142,221 138.5,227 139,233 144,236.5',
  '154,237 157,238.6 160,239',
  '126,264.5 131,266.5 144,268 153,267.5 160,269',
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
    { role: 'hair', paths: addMirroredPaths(HAIR_STRANDS.map(traceHairStrand)) },
    { role: 'eye', paths: addMirroredPaths([traceShape(EYE)]) },
    { role: 'pupil', paths: addMirroredPaths([traceEllipse([120, 180], 7.2)]) },
    { role: 'pupil', paths: addMirroredPaths([LASH_LINE, NOSTRIL].map(traceShape)) },
    { role: 'eye', paths: [traceEllipse([122.5, 178], 2.2), traceEllipse([202.5, 178], 2.2)] },
    { role: 'lip', paths: [LOWER_LIP, UPPER_LIP].map(traceSymmetricShape) },
    { role: 'crease', paths: addMirroredPaths(CREASES.map(traceCurve)) },
    { role: 'contour', paths: addMirroredPaths(CONTOURS.map(traceCurve)) },
  ];
}
