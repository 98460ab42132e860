import {
  addMirroredPaths,
  traceBand,
  traceCurve,
  traceEllipse,
  traceShape,
  traceSymmetricShape,
} from '../../paths';
import type { Layer } from '../../types';
import { REFERENCE_VERTEBRAE, SPINE_LEVELS } from './spine';
import { TRUNK_OUTLINE } from './trunkOutline';

const EAR = '111,78 104,71 99,75 99,89 103,103 108,113 114,113 118,100';
const SKULL = '121,132 117,118 111,98 110,60 160,20 210,60 209,98 203,118 199,132';
const HAIR = '160,-4 132,2 111,20 103,48 106,74 113,94 123,110 130,124 143,134 160,137';
const HAIR_STRANDS = [
  '154,14 132,18 116,38 112,62',
  '155,20 135,36 125,64 127,94',
  '157,26 146,52 142,80 144,106',
];
const MUSCLES = [
  '158,110! 143,112! 140,145 128,174 94,194 48,209! 80,217 110,229 126,290 158,400!',
  '120,112! 131,116! 130,142 122,166! 124,138',
  '33,219! 18,240 13,272 17,308! 42,276 62,252 84,235! 56,227',
  '153,340! 132,325! 123,385 124,450 133,505 151,530! 153,440',
];
const SCAPULA = `104,212 110,221 112,233 111,262 107,292 100,311 90,303 74,274 58,252 48,243 48,230
  62,222 84,219`;
const SCAPULAR_SPINE = '112,233! 84,222 56,213 42,208 32,213 34,220 52,222 80,229';
const LOWER_RIBS = [
  '151,360 122,367 92,385 72,408',
  '151,379 124,388 98,407 80,431',
  '151,398 128,410 108,432',
];
const HIP_BONE = `132,541 127,520 112,502 94,495 76,502 65,522 68,548 80,574 82,598 96,616 105,640
  118,645 124,632 118,606 113,584 120,566 130,556`;
const FEMUR = `88,590 76,587 66,598 55,597 48,611 53,636 62,680 70,760! 92,760! 83,690 80,650 84,636
  79,621 91,607`;
const SACRUM = '160,525 146,523 131,526 133,544 132,560 141,580 151,596 160,599';
const COCCYX = '160,601 154,603 156,613 160,622';
const SACRAL_FORAMINA = [
  [145, 535],
  [146, 550],
  [148, 565],
  [151, 579],
] as const;
const CREASES = ['55,290 56,280 60,270', '103,78 103,89 108,103', '156,596 157,589 160,586'];
const BUTTOCK = '160,622 159,644 148,663 122,672 92,668';
const LEVEL_GUIDES = ['112,233 208,233', '100,311 220,311', '94,495 226,495'];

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
    { role: 'hair', paths: addMirroredPaths(HAIR_STRANDS.map(traceCurve)) },
    { role: 'muscle', paths: addMirroredPaths(MUSCLES.map(traceShape)) },
    {
      role: 'bone',
      paths: [
        ...addMirroredPaths([SCAPULA, FEMUR].map(traceShape)),
        ...addMirroredPaths(LOWER_RIBS.map((rib) => traceBand(rib, 7, 4))),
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
    { role: 'guide', paths: LEVEL_GUIDES.map(traceCurve) },
    {
      role: 'contour',
      paths: [
        ...addMirroredPaths([traceCurve(BUTTOCK)]),
        ...REFERENCE_VERTEBRAE.map((vertebra) => traceSpinousProcess(SPINE_LEVELS[vertebra])),
      ],
    },
  ];
}
