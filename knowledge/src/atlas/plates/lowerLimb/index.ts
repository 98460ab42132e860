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

export const lowerLimbPlateFactories: (() => Plate)[] = [
  createThighFrontPlate,
  createThighOuterPlate,
  createLegFrontPlate,
  createLegInnerPlate,
  createLegOuterPlate,
  createLegBackPlate,
  createFootTopPlate,
  createFootInnerPlate,
  createFootOuterPlate,
  createSolePlate,
];
