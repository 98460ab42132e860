import { traceBand, traceCurve, traceLongBone, traceShape } from '../../paths';
import type { Layer } from '../../types';
import {
  KNEE_BONES,
  PROFILE_MUSCLES,
  traceLegProfile,
  traceProfileTendons,
} from './legProfileArtwork';

export const INNER_ANKLE_LANDMARKS = {
  innerAnkle: ['inner ankle bone', 234, 560],
  achillesTendon: ['Achilles tendon', 282, 560],
} as const;

const FOOT_OUTLINE = `106,595 80,606 58,612 38,613 23,616 14,626 17,638 29,644 44,643 56,640 68,643
  88,646 110,643 140,636 175,633 210,637 245,643`;
const SECOND_TOE = '84,612 62,607 46,606 32,608 25,613 28,622';
const OUTER_EDGE_OF_SOLE = '84,624 98,642 130,644 180,644 230,644 258,641 268,624';

const SOLEUS = '263,200! 243,240 238,340 241,430 256,500! 274,446 297,375! 275,337 263,270';

const TIBIA = `184,146 214,143 248,144 254,156 248,175 235,189 230,214 230,280 229,380 230,470 236,516
  246,548 246,568 235,579 223,572 208,567 205,552 208,512 204,455 196,380 187,290 181,218 177,190
  180,166`;

const TARSAL_BONES = [
  '208,570 221,574 230,583 229,592 220,596 202,597 191,588 194,574',
  '216,602 240,595 262,588 285,593 295,612 290,630 274,636 254,629 226,624 203,620 202,607',
  '177,569 189,568 187,586 194,602 185,609 174,602 172,585',
  '149,582 169,573 169,590 171,607 160,612 148,610 146,596',
];

export function createInnerLegLayers(): Layer[] {
  return [
    {
      role: 'skin',
      paths: [
        traceCurve(SECOND_TOE),
        traceCurve(OUTER_EDGE_OF_SOLE),
        traceLegProfile(FOOT_OUTLINE),
      ],
    },
    { role: 'muscle', paths: [SOLEUS, ...PROFILE_MUSCLES].map(traceShape) },
    {
      role: 'bone',
      paths: [
        ...[...KNEE_BONES, ...TARSAL_BONES, TIBIA].map(traceShape),
        traceLongBone([146, 597], [76, 625], [27, 15, 25]),
        traceLongBone([75, 625], [45, 628], [20, 11, 15]),
        traceLongBone([43, 629], [21, 631], [14, 8, 9]),
      ],
    },
    {
      role: 'tendon',
      paths: [
        ...traceProfileTendons(),
        traceBand('266,30 274,84 272,134 253,163', 1, 6),
        traceBand('284,30 283,84 278,138 250,172', 1, 4),
      ],
    },
    { role: 'nail', paths: [traceShape('20,620 28,616 40,615 40,620 30,623')] },
    {
      role: 'crease',
      paths: [
        '264,138 278,141 291,141',
        '56,639 57,635 55,631',
        '221,556 223,570 235,579 246,568 246,550',
      ].map(traceCurve),
    },
    { role: 'guide', paths: [traceCurve('66,638 84,639 102,632 132,621 183,618 222,629 262,638')] },
  ];
}
