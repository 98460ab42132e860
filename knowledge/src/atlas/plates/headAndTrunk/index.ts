import type { Plate } from '../../types';
import { createAbdomenPlate } from './abdomen';
import { createChestPlate } from './chest';
import { createFacePlate } from './face';
import { createHeadSidePlate } from './headSide';
import { createHeadTopPlate } from './headTop';
import { createLowerBackPlate } from './lowerBack';
import { createNapePlate } from './nape';
import { createUpperBackPlate } from './upperBack';

export const headAndTrunkPlateFactories: Record<string, () => Plate> = {
  face: createFacePlate,
  'head-side': createHeadSidePlate,
  'head-top': createHeadTopPlate,
  nape: createNapePlate,
  chest: createChestPlate,
  abdomen: createAbdomenPlate,
  'upper-back': createUpperBackPlate,
  'lower-back': createLowerBackPlate,
};
