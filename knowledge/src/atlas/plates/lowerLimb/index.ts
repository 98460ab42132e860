import type { Plate } from '../../types';

export const lowerLimbPlateFactories: (() => Plate)[] = [];
