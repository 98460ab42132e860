import type { Plate } from '../../types';
import { createForearmInnerPlate } from './forearmInner';
import { createForearmOuterPlate } from './forearmOuter';
import { createForearmUlnarPlate } from './forearmUlnar';
import { createHandBackPlate } from './handBack';
import { createPalmPlate } from './palm';
import { createShoulderPlate } from './shoulder';

export const upperLimbPlateFactories: Record<string, () => Plate> = {
  shoulder: createShoulderPlate,
  'forearm-inner': createForearmInnerPlate,
  'forearm-outer': createForearmOuterPlate,
  'forearm-ulnar': createForearmUlnarPlate,
  palm: createPalmPlate,
  'hand-back': createHandBackPlate,
};
