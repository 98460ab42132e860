import type { Plate } from '../../types';
import { createFootInnerPlate } from './footInner';
import { createFootOuterPlate } from './footOuter';
import { createFootTopPlate } from './footTop';
import { createLegBackPlate } from './legBack';
import { createLegFrontPlate } from './legFront';
import { createLegInnerPlate } from './legInner';
import { createLegOuterPlate } from './legOuter';
import { createSolePlate } from './sole';
import { createThighFrontPlate } from './thighFront';
import { createThighOuterPlate } from './thighOuter';

export const lowerLimbPlateFactories: Record<string, () => Plate> = {
  'thigh-front': createThighFrontPlate,
  'thigh-outer': createThighOuterPlate,
  'leg-front': createLegFrontPlate,
  'leg-inner': createLegInnerPlate,
  'leg-outer': createLegOuterPlate,
  'leg-back': createLegBackPlate,
  'foot-top': createFootTopPlate,
  'foot-inner': createFootInnerPlate,
  'foot-outer': createFootOuterPlate,
  sole: createSolePlate,
};
