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
  '144,228 130,230 116,228 104,220',
  '149,248 128,250 106,248 90,242 80,233',
  '148,271 124,273 100,271 81,263 70,253',
  '147,293 122,296 96,293 76,285 64,274',
  '148,313 122,319 96,319 75,311 62,298',
  '150,327 126,337 98,344 76,337 63,323',
  '154,337 136,350 116,363 96,368 77,361 66,347',
  '122,370 110,383 96,389 79,383 68,371',
  '107,397 100,405 91,408 79,403 71,393',
  '94,420 86,423 79,420 73,413',
];
const COSTAL_ARCH = '154,339 138,354 122,376 108,401 95,423';
const ELEVENTH_RIB = '73,426! 79,432 86,435 87,439 82,440 74,435!';
const HIP_BONE = `159,567! 146,565 126,563 108,553 101,535 102,516 95,501 83,495 71,504 66,526
  75,546 80,566 92,584 104,610 124,618 146,600 159,592!`;
const MUSCLES = [
  '123,140! 129,174 142,205! 154,208! 143,180 132,150!',
  '64,218! 42,219 22,232 13,268 18,310! 38,280 50,246',
  '144,223! 110,221 78,221! 60,244 48,272! 62,284 74,312 100,326 130,324 146,308 148,260',
  '157,360! 142,358! 122,386 113,420 114,470 126,525 144,563! 157,564! 156,466',
];
const CREASES = ['55,290 56,279 61,268', '150,247 160,247', '66,532 78,550 96,567 118,584 140,606'];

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
        ...addMirroredPaths([...RIBS.map((rib) => traceBand(rib, 9, 6)), traceShape(ELEVENTH_RIB)]),
        ...addMirroredPaths([CLAVICLE, HIP_BONE].map(traceShape)),
        ...[STERNUM, XIPHOID].map(traceSymmetricShape),
      ],
    },
    { role: 'bone', paths: addMirroredPaths([traceBand(COSTAL_ARCH, 9, 6)]) },
    { role: 'lip', paths: addMirroredPaths([traceEllipse([96, 305], 3.4, 3)]) },
    { role: 'shading', paths: [traceEllipse([160, 466], 6, 7)] },
    { role: 'crease', paths: addMirroredPaths(CREASES.map(traceCurve)) },
    { role: 'guide', paths: addMirroredPaths([traceCurve('96,218 96,480')]) },
    { role: 'contour', paths: [traceEllipse([160, 466], 3, 4)] },
  ];
}
