import type { Plate } from '../../types';

export const headAndTrunkPlateFactories: (() => Plate)[] = [];
