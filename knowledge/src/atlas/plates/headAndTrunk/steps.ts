import { placeFrom, type Step } from '../../placements';
import type { CunScale, Landmark, Placement } from '../../types';

/** Four fingers are 3 cun wide. */
const FINGER_WIDTH_CUN = 0.75;

/** `toward` is the side of the picture that carries the ruler and the code label. */
export function createLateralStep(scale: CunScale, cun: number, toward: 'left' | 'right'): Step {
  return { scale, cun, toward, wording: 'out to each side' };
}

/** Places a point that the standard measures in a finger width instead of cun. */
export function placeOneFingerFrom(
  origin: Landmark,
  step: Omit<Step, 'cun'>,
  options?: Parameters<typeof placeFrom>[2],
): Placement {
  const placement = placeFrom(origin, [{ ...step, cun: FINGER_WIDTH_CUN }], options);
  const ruler = {
    ...placement.rulers[0],
    labelLines: ['1 finger'],
    description: `one finger width ${step.wording} from the ${origin.label}`,
  };
  return { ...placement, rulers: [ruler] };
}
