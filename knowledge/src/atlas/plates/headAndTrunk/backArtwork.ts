import {
  addMirroredPaths,
  traceBand,
  traceCurve,
  traceEllipse,
  traceShape,
  traceSymmetricShape,
} from '../../paths';
import type { Layer } from '../../types';
import { traceHairStrand } from './hairStrands';
import { REFERENCE_LEVELS, SPINE_LEVELS } from './spine';
import { TRUNK_OUTLINE } from './trunkOutline';

const EAR = '111,78 104,71 99,75 99,89 103,103 108,113 114,113 118,100';
const SKULL = '122,135 119,120 111,98 110,60 160,20 210,60 209,98 201,120 198,135';
const HAIR = '160,-4 132,2 111,20 103,48 106,74 113,94 123,110 130,124 143,134 160,137';
const HAIR_STRANDS = [
  '150,8 126,10 108,34 112,66',
  '146,20 122,34 118,70 128,100',
  '156,18 142,36 137,66 141,92',
  '155,58 152,72 152,86 153,98',
];
const MUSCLES = [
  '158,108! 149,109 141,112! 139,145 128,174 94,194 48,209! 80,217 110,229 126,290 158,400!',
  '119,114! 128,115! 128,140 122,164! 123,138',
  '33,219! 18,240 13,272 17,308! 42,276 62,252 84,235! 56,227',
  '138,336! 127,385 124,450 132,502 150,523! 153,460 153,392!',
];
const SCAPULA = `104,212 110,221 112,233 111,262 107,292 100,311 90,303 74,274 58,252 48,243 48,230
  62,222 84,219`;
const SCAPULAR_SPINE = '112,233! 84,222 56,213 42,208 32,213 34,220 52,222 80,229';
const LOWER_RIBS = [
  '151,323 128,327 104,336 82,349 67,364',
  '151,342 128,346 105,356 84,370 70,386',
  '151,360 128,365 106,376 87,391 73,408',
  '151,379 130,385 110,397 93,413 81,431',
  '151,398 135,405 120,417 108,432',
];
const HIP_BONE = `133,543 127,527 108,512 96,499 84,495 72,503 65,524 69,550 80,574 83,598 96,616
  105,638 117,643 123,632 118,606 113,584 119,566 130,555`;
const FEMUR = `88,590 76,587 66,598 55,597 48,611 53,636 62,680 70,760! 92,760! 83,690 80,650 84,636
  79,621 91,607`;
const SACRUM = '160,525 146,523 131,526 133,544 132,560 141,580 151,596 160,599';
const COCCYX = '160,601 154,603 156,613 160,622';
const SACRAL_FORAMINA = [
  [144, 535],
  [145, 550],
  [148, 565],
  [151, 579],
] as const;
const CREASES = ['55,290 56,280 60,270', '103,78 103,89 108,103', '156,596 157,589 160,586'];
const BUTTOCK = '160,622 159.5,640 153,657 138,669 116,673 96,669 82,661';
const SKULL_BASE = '116,113 130,113 145,108 160,106 175,108 190,113 204,113';

function traceLevelGuides(): string[] {
  return REFERENCE_LEVELS.map(({ vertebra, guideRadius }) => {
    const y = SPINE_LEVELS[vertebra];
    return `M${160 - guideRadius},${y}L${160 + guideRadius},${y}`;
  });
}

function traceSpinousProcess(y: number): string {
  if (y < SPINE_LEVELS.C7) return traceEllipse([160, y], 3.6, 2.6);
  return y > SPINE_LEVELS.T12 ? traceEllipse([160, y], 4.8, 7) : traceEllipse([160, y], 4.4, 5);
}

/** The back from the crown to the thighs, in the trunk's frame. */
export function createBackLayers(): Layer[] {
  return [
    {
      role: 'skin',
      paths: [
        traceSymmetricShape(TRUNK_OUTLINE),
        ...addMirroredPaths([traceShape(EAR)]),
        traceCurve(SKULL),
      ],
    },
    { role: 'hair', paths: [traceSymmetricShape(HAIR)] },
    { role: 'hair', paths: addMirroredPaths(HAIR_STRANDS.map(traceHairStrand)) },
    { role: 'muscle', paths: addMirroredPaths(MUSCLES.map(traceShape)) },
    {
      role: 'bone',
      paths: [
        ...addMirroredPaths([SCAPULA, FEMUR].map(traceShape)),
        ...addMirroredPaths(LOWER_RIBS.map((rib) => traceBand(rib, 7, 3))),
        ...[SACRUM, COCCYX].map(traceSymmetricShape),
        ...Object.values(SPINE_LEVELS).map(traceSpinousProcess),
      ],
    },
    { role: 'bone', paths: addMirroredPaths([SCAPULAR_SPINE, HIP_BONE].map(traceShape)) },
    {
      role: 'crease',
      paths: addMirroredPaths([
        ...CREASES.map(traceCurve),
        ...SACRAL_FORAMINA.map((centre) => traceEllipse(centre, 2.8)),
      ]),
    },
    { role: 'guide', paths: [traceCurve(SKULL_BASE), ...traceLevelGuides()] },
    {
      role: 'contour',
      paths: [
        ...addMirroredPaths([traceCurve(BUTTOCK)]),
        ...REFERENCE_LEVELS.map(({ vertebra }) => traceSpinousProcess(SPINE_LEVELS[vertebra])),
      ],
    },
  ];
}
