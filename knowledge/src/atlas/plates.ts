import type { Collection } from '../library/collection';
import { memoize } from '../memoize';
import { headAndTrunkPlateFactories } from './plates/headAndTrunk';
import { lowerLimbPlateFactories } from './plates/lowerLimb';
import { upperLimbPlateFactories } from './plates/upperLimb';
import type { Plate } from './types';

const loadersById = new Map(
  Object.entries({
    ...headAndTrunkPlateFactories,
    ...upperLimbPlateFactories,
    ...lowerLimbPlateFactories,
  }).map(([id, createPlate]) => [id, memoize(createPlate)]),
);

/** Unlike `createCollection`, a look-up by id builds only the requested plate. */
export const plates: Collection<Plate> = {
  getAll: () => [...loadersById.values()].map((loadPlate) => loadPlate()),
  findById: (id) => loadersById.get(id)?.(),
  getById: (id) => {
    const plate = plates.findById(id);
    if (!plate) throw new Error(`Unknown plate id "${id}"`);
    return plate;
  },
};
