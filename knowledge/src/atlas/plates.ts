import { createCollection } from '../library/collection';
import { headAndTrunkPlateFactories } from './plates/headAndTrunk';
import { lowerLimbPlateFactories } from './plates/lowerLimb';
import { upperLimbPlateFactories } from './plates/upperLimb';

export const plates = createCollection('plate', () =>
  [...headAndTrunkPlateFactories, ...upperLimbPlateFactories, ...lowerLimbPlateFactories].map(
    (createPlate) => createPlate(),
  ),
);
