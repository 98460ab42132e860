import { createTransform, createViewBox } from '../../geometry';
import { transformLayers } from '../../paths';
import { addMirroredDots, defineLandmarks, placeBetween, placeFrom } from '../../placements';
import type { Landmark, Placement, Plate } from '../../types';
import { createBackLayers } from './backArtwork';
import { defineBackScale, defineGapBelow, defineSpinousProcess } from './spine';
import { createLateralStep } from './steps';

export function createUpperBackPlate(): Plate {
  const transform = createTransform({ origin: [160, 122], target: [160, 0], scale: 1.02 });
  const landmarks = {
    ...defineLandmarks(
      {
        bladeRidge: ['middle of the blade’s ridge', 246, 224],
        bladeTip: ['lower tip of the blade', 220, 311],
      },
      transform,
    ),
    c7: defineSpinousProcess('C7', transform),
    t3: defineSpinousProcess('T3', transform),
    t7: defineSpinousProcess('T7', transform),
  };
  const { c7, t3, t7 } = landmarks;
  const back = defineBackScale(transform);
  const placeBeside = (gap: Landmark, references: Landmark[]): Placement =>
    addMirroredDots(
      placeFrom(gap, [createLateralStep(back, 1.5, 'left')], {
        landmarks: references,
      }),
    );

  return {
    id: 'upper-back',
    title: 'Upper back',
    caption: 'Upper back, arms hanging, with C7, T3 and T7 outlined. You need another person.',
    viewBox: createViewBox(320),
    locator: { side: 'back', position: [160, 145] },
    layers: transformLayers(createBackLayers(), transform),
    landmarks,
    scales: { back },
    placements: {
      BL12: placeBeside(defineGapBelow('T2', transform), [c7, t7]),
      BL13: placeBeside(defineGapBelow('T3', transform), [t3, t7]),
      BL15: placeBeside(defineGapBelow('T5', transform), [t3, t7]),
      BL17: placeBeside(defineGapBelow('T7', transform), [c7, t3, t7]),
      BL18: placeBeside(defineGapBelow('T9', transform), [c7, t3, t7]),
      SI11: addMirroredDots(placeBetween(landmarks.bladeRidge, landmarks.bladeTip, [1, 3])),
    },
  };
}
