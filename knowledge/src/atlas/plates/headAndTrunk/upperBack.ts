import { createTransform, createViewBox } from '../../geometry';
import { transformLayers } from '../../paths';
import {
  addMirroredDots,
  createLateralStep,
  defineLandmarks,
  placePointBetween,
  placePointFrom,
} from '../../placements';
import type { Landmark, Placement, Plate } from '../../types';
import { createBackLayers } from './backArtwork';
import { annotateLevels, defineBackScale, defineGapBelow, defineSpinousProcess } from './spine';

export function createUpperBackPlate(): Plate {
  const transform = createTransform({ origin: [160, 122], target: [160, 0], scale: 1.02 });
  const landmarks = {
    ...defineLandmarks(
      {
        bladeRidge: ['middle of the blade’s ridge', 74, 224],
        bladeTip: ['lower tip of the blade', 100, 311],
      },
      transform,
    ),
    c7: defineSpinousProcess('C7', transform),
    t3: defineSpinousProcess('T3', transform),
    t7: defineSpinousProcess('T7', transform),
  };
  const back = defineBackScale(transform);
  const placePointBeside = (gap: Landmark): Placement =>
    addMirroredDots(placePointFrom(gap, [createLateralStep(back, 1.5, 'left')]));

  return {
    id: 'upper-back',
    title: 'Upper back',
    caption:
      'Upper back, arms hanging. C7 is the big bump at the base of the neck; T3 is level with the ridges of the shoulder blades and T7 with their lower tips. You need another person.',
    viewBox: createViewBox(320),
    locator: { side: 'back', position: [160, 145] },
    layers: transformLayers(createBackLayers(), transform),
    landmarks,
    ...annotateLevels(['C7', 'T3', 'T7'], transform),
    scales: { back },
    placements: {
      BL12: placePointBeside(defineGapBelow('T2', transform)),
      BL13: placePointBeside(defineGapBelow('T3', transform)),
      BL15: placePointBeside(defineGapBelow('T5', transform)),
      BL17: placePointBeside(defineGapBelow('T7', transform)),
      BL18: placePointBeside(defineGapBelow('T9', transform)),
      SI11: addMirroredDots(placePointBetween(landmarks.bladeRidge, landmarks.bladeTip, [1, 3])),
    },
  };
}
