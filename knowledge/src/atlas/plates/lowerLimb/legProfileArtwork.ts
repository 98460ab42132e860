import { createTransform } from '../../geometry';
import { traceBand, traceCurve, traceShape } from '../../paths';
import type { Point } from '../../types';

// The side views of the leg and foot share these coordinates: toes to the left, the knee joint at
// y = 140, the inner ankle bone at y = 560 and the sole at y = 644, so that 1 cun is 28 units.

const FRONT_OUTLINE = `128,-40 138,20 149,62 152,86 151,108 156,132 165,156 169,184 175,218 182,290
  191,380 198,460 199,508 192,540 173,560 140,577`;

const BACK_OUTLINE = `278,644 296,635 303,616 299,592 291,565 287,530 288,480 297,420 312,360
  321,300 317,245 303,190 292,146 293,108 299,50 307,-40`;

export const KNEE_BONES = [
  '190,-40 194,36 189,78 181,104 186,128 208,138 234,137 251,126 254,106 242,90 229,62 222,-40',
  '163,88 173,91 177,110 174,128 168,139 161,128 157,106',
];

export const PROFILE_MUSCLES = [
  '136,-40! 146,16 163,62! 181,24 184,-40!',
  '230,-40! 242,20 276,84! 292,30 299,-40!',
  '276,150! 266,200 265,270 277,335 299,372! 310,340 316,295 311,240 296,188',
];

/** `footPointList` runs from the instep, round the toes, to the front of the heel. */
export function traceLegProfile(footPointList: string): string {
  return traceCurve(`${FRONT_OUTLINE} ${footPointList} ${BACK_OUTLINE}`);
}

/** Returns the Achilles tendon and the tendons above and below the kneecap. */
export function traceProfileTendons(): string[] {
  return [
    traceShape(
      '302,372! 291,424 283,480 282,530 286,568 293,602! 283,594! 275,560 271,510 276,450',
    ),
    traceBand('167,136 173,160 178,190', 8, 3),
    traceBand('166,90 163,62 160,24', 12, 1),
  ];
}

export function transformToLegPlate(point: Point): Point {
  return createTransform({ origin: [234, 644], target: [188, 476], scale: 0.76 })(point);
}

export function transformToFootPlate([x, y]: Point): Point {
  return [x, y - 380];
}
