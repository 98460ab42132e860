import type { Transform } from '../../geometry';
import {
  addMirroredPaths,
  traceBand,
  traceCurve,
  traceEllipse,
  traceShape,
  traceSymmetricShape,
} from '../../paths';
import { defineLandmarks } from '../../placements';
import type { CunScale, Layer } from '../../types';
import { TRUNK_OUTLINE } from './trunkOutline';

const JAW = '110,80 114,112 124,137 142,155 160,160 178,155 196,137 206,112 210,80';
const STERNUM = `160,213 153,211 145,217 143,227 150,247 149,272 148,300 150,326 155,337 160,338`;
const XIPHOID = '160,339 156,340 157,349 160,356';
const CLAVICLE = `150,209 132,207 104,209 76,208 52,207 40,211 42,217 58,215 80,217 104,218 130,217 146,220`;
/** Ribs 1 to 10, each from its inner end. Ribs 8 to 10 join the cartilage above. */
const RIBS = [
  '144,227 128,229 112,226 102,220',
  '149,248 124,250 98,246 80,236',
  '148,271 120,273 92,269 70,256',
  '147,293 120,296 92,292 65,278',
  '148,313 122,319 94,319 74,312 62,301',
  '150,327 126,337 98,344 76,338 64,327',
  '154,337 136,351 116,365 96,368 78,363 67,353',
  '134,359 118,379 100,388 82,386 70,377',
  '116,387 104,403 88,407 73,398',
  '102,411 94,422 84,422 75,416',
];
const ELEVENTH_RIB = '73,428 78,435 85,439';
const HIP_BONE = `159,567! 146,565 126,563 108,553 101,535 104,516 96,499 80,496 68,508 66,526 75,544
  80,566 92,584 104,610 124,618 146,600 159,592!`;
const MUSCLES = [
  '123,140! 129,174 142,205! 154,208! 143,180 132,150!',
  '74,219! 42,219 22,232 13,268 18,310! 42,280 58,246',
  '157,358! 140,354 116,370 112,420 115,470 126,525 144,563! 157,564! 156,466',
];
const CREASES = [
  '55,290 56,279 61,268',
  '150,247 160,247',
  '115,392 136,388 156,390',
  '113,428 134,426 156,428',
  '64,530 84,556 114,580 140,606',
];

/** The nipples are 8 cun apart. */
export function defineChestScale(transform: Transform): CunScale {
  const nipples = defineLandmarks(
    { from: ['nipple', 96, 305], to: ['nipple', 224, 305] },
    transform,
  );
  return { ...nipples, cun: 8 };
}

/** The front of the trunk from the chin to the pubic bone, in the trunk's frame. */
export function createFrontLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceSymmetricShape(TRUNK_OUTLINE)] },
    { role: 'muscle', paths: addMirroredPaths(MUSCLES.map(traceShape)) },
    { role: 'skin', paths: [traceCurve(JAW)] },
    {
      role: 'bone',
      paths: [
        ...addMirroredPaths([
          ...RIBS.map((rib) => traceBand(rib, 7, 10)),
          traceBand(ELEVENTH_RIB, 8, 3),
        ]),
        ...addMirroredPaths([CLAVICLE, HIP_BONE].map(traceShape)),
        ...[STERNUM, XIPHOID].map(traceSymmetricShape),
      ],
    },
    { role: 'lip', paths: addMirroredPaths([traceEllipse([96, 305], 3.4, 3)]) },
    { role: 'shading', paths: [traceEllipse([160, 466], 6, 7)] },
    { role: 'crease', paths: addMirroredPaths(CREASES.map(traceCurve)) },
    { role: 'guide', paths: addMirroredPaths([traceCurve('96,218 96,480')]) },
    { role: 'contour', paths: [traceEllipse([160, 466], 3, 4)] },
  ];
}
