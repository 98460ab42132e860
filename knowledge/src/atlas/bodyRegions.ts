import { createCollection } from '../library/collection';
import type { BodySide } from './types';

export interface BodyRegion {
  id: string;
  name: string;
  sides: BodySide[];
  plateIds: string[];
}

const FRONT: BodySide[] = ['front'];
const BACK: BodySide[] = ['back'];
const BOTH: BodySide[] = ['front', 'back'];

export const bodyRegions = createCollection<BodyRegion>('body region', () => [
  { id: 'head', name: 'Head', sides: BOTH, plateIds: ['head-side', 'head-top', 'nape'] },
  { id: 'face', name: 'Face', sides: FRONT, plateIds: ['face', 'head-side'] },
  { id: 'neck', name: 'Neck', sides: BOTH, plateIds: ['nape'] },
  { id: 'shoulder', name: 'Shoulder', sides: BOTH, plateIds: ['shoulder', 'nape', 'upper-back'] },
  { id: 'chest', name: 'Chest', sides: FRONT, plateIds: ['chest'] },
  { id: 'ribs', name: 'Ribs', sides: FRONT, plateIds: ['chest', 'abdomen'] },
  { id: 'upper-abdomen', name: 'Upper abdomen', sides: FRONT, plateIds: ['abdomen'] },
  { id: 'lower-abdomen', name: 'Lower abdomen', sides: FRONT, plateIds: ['abdomen'] },
  { id: 'upper-back', name: 'Upper back', sides: BACK, plateIds: ['upper-back'] },
  { id: 'lower-back', name: 'Lower back', sides: BACK, plateIds: ['lower-back'] },
  { id: 'hip', name: 'Hip', sides: BOTH, plateIds: ['lower-back', 'thigh-outer'] },
  {
    id: 'elbow',
    name: 'Arm and elbow',
    sides: BOTH,
    plateIds: ['forearm-inner', 'forearm-outer', 'forearm-ulnar'],
  },
  {
    id: 'hand',
    name: 'Wrist and hand',
    sides: BOTH,
    plateIds: ['hand-back', 'palm', 'forearm-inner'],
  },
  { id: 'thigh', name: 'Thigh', sides: BOTH, plateIds: ['thigh-front', 'thigh-outer'] },
  {
    id: 'knee',
    name: 'Knee',
    sides: BOTH,
    plateIds: ['leg-front', 'thigh-front', 'leg-inner', 'leg-outer', 'leg-back'],
  },
  {
    id: 'lower-leg',
    name: 'Lower leg',
    sides: BOTH,
    plateIds: ['leg-front', 'leg-inner', 'leg-outer', 'leg-back'],
  },
  {
    id: 'foot',
    name: 'Ankle and foot',
    sides: BOTH,
    plateIds: ['foot-top', 'foot-inner', 'foot-outer', 'sole'],
  },
]);
