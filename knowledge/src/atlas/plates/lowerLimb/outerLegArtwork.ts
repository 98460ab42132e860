import { traceBand, traceCurve, traceLongBone, traceShape } from '../../paths';
import type { Layer } from '../../types';
import {
  KNEE_BONES,
  PROFILE_MUSCLES,
  traceLegProfile,
  traceProfileTendons,
} from './legProfileArtwork';

export const OUTER_ANKLE = ['outer ankle bone', 243, 577] as const;

const FOOT_OUTLINE = `108,588 80,594 56,595 36,593 21,596 14,604 18,612! 15,619 23,625! 23,632 34,636!
  36,642 50,644! 55,650 72,651 100,651 135,648 175,647 215,644 250,645`;

const TOE_GAPS = [
  '18,612 30,608 48,607 66,608',
  '23,625 34,620 52,618 71,619',
  '34,636 44,630 60,628 78,629',
  '50,644 58,639 72,637 87,638',
];

const NAILS = [
  '19,601 26,597 37,597 37,602 27,604',
  '19,617 24,613 31,612 31,616 25,619',
  '27,629 31,625 38,623 38,627 33,630',
  '39,638 43,634 50,632 50,636 45,639',
  '55,645 59,642 65,641 65,645 60,647',
];

const TIBIA = `186,146 214,143 246,144 252,155 244,170 222,184 200,204 192,230 195,290 206,380 220,460
  230,520 231,558 220,565 206,562 208,512 204,455 196,380 187,290 181,218 177,190 183,168`;

const FIBULA = `246,168 257,174 258,188 250,206 247,260 247,380 248,490 251,545 256,574 253,590 245,597
  235,589 231,572 235,542 236,490 236,380 235,260 236,208 235,182`;

const TARSAL_BONES = [
  '206,567 227,568 229,580 229,592 214,589 196,591 190,577',
  '200,604 218,602 242,608 264,596 285,594 295,612 290,630 274,637 250,632 222,630 200,628',
  '174,569 187,567 187,580 190,594 176,594',
  '166,602 180,599 196,603 196,616 195,629 180,630 166,622',
  '148,583 170,573 172,594 162,601 150,600',
];

const MUSCLES = [
  '222,187! 202,206 195,240 199,320 213,470! 228,390 233,280 233,204',
  '263,200! 251,230 250,320 251,420 260,510! 274,446 297,375! 275,337 263,270',
  ...PROFILE_MUSCLES,
];

export function createOuterLegLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceLegProfile(FOOT_OUTLINE)] },
    { role: 'bone', paths: [...KNEE_BONES, ...TARSAL_BONES, TIBIA].map(traceShape) },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    {
      role: 'bone',
      paths: [
        traceShape(FIBULA),
        traceLongBone([148, 594], [80, 613], [11, 6, 9]),
        traceLongBone([158, 605], [86, 623], [11, 6, 9]),
        traceLongBone([164, 616], [93, 632], [11, 6, 9]),
        traceLongBone([174, 632], [100, 642], [15, 7, 10]),
      ],
    },
    {
      role: 'tendon',
      paths: [
        ...traceProfileTendons(),
        traceBand('280,10 277,80 268,134 252,172', 1, 8),
        ...['138,587 72,612', '142,592 78,622', '146,597 86,632', '152,601 94,641'].map((end) =>
          traceBand(`212,450 210,520 193,558 ${end}`, 3, 1.5),
        ),
      ],
    },
    { role: 'nail', paths: NAILS.map(traceShape) },
    {
      role: 'crease',
      paths: ['272,139 282,141 291,141', '231,572 235,589 245,597 253,590 256,574'].map(traceCurve),
    },
    { role: 'contour', paths: TOE_GAPS.map(traceCurve) },
  ];
}
