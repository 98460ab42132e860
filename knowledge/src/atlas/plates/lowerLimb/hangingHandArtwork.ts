import { createTransform, type Transform } from '../../geometry';
import { traceCurve } from '../../paths';
import type { Point } from '../../types';
import { HAND_OUTLINE } from '../upperLimb/handArtwork';

const MIDDLE_FINGERTIP: Point = [170, 21];

/** Returns the hand and forearm in the hand artwork's coordinates. */
export function traceHandAndForearm(): string {
  return traceCurve(
    `100,680 120,510 129,430 131,375 ${HAND_OUTLINE} 230,375 232,430 240,510 258,680`,
  );
}

/** Hangs the hand at the thigh plates' scale. A `widthRatio` below 1 foreshortens it. */
export function createHangingHandTransform(
  fingertip: Point,
  widthRatio: number,
  degrees: number,
): Transform {
  const transform = createTransform({ origin: [0, 0], target: fingertip, scale: 0.48, degrees });
  return ([x, y]) => transform([(x - MIDDLE_FINGERTIP[0]) * widthRatio, y - MIDDLE_FINGERTIP[1]]);
}
