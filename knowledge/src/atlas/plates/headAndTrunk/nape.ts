import { createTransform, createViewBox } from '../../geometry';
import { transformLayers } from '../../paths';
import {
  addMirroredDots,
  createLateralStep,
  defineLandmarks,
  placePointAt,
  placePointBetween,
  placePointFrom,
} from '../../placements';
import type { Plate } from '../../types';
import { createBackLayers } from './backArtwork';
import { annotateLevels, defineBackScale, defineGapBelow, defineSpinousProcess } from './spine';

export function createNapePlate(): Plate {
  const transform = createTransform({ origin: [160, 0], target: [160, 22], scale: 1.16 });
  const landmarks = {
    ...defineLandmarks(
      {
        skullHollow: ['hollow under the skull', 134, 119],
        mastoid: ['bump behind the ear', 203, 113],
        trapeziusEdge: ['outer edge of the neck muscle', 180, 131.4],
        shoulderTip: ['bony tip of the shoulder', 32, 214],
      },
      transform,
    ),
    c2: { ...defineSpinousProcess('C2', transform), label: 'first bump below the skull (C2)' },
    c7: defineSpinousProcess('C7', transform),
    belowC7: defineGapBelow('C7', transform),
  };
  const back = defineBackScale(transform);
  const withHeadBowed = { posture: 'Bow your head and C7 stands out.' };

  return {
    id: 'nape',
    title: 'Nape and shoulders',
    caption: 'Neck and shoulders from behind. C7 is the big bump at the base of the neck.',
    viewBox: createViewBox(340),
    locator: { side: 'back', position: [160, 90] },
    layers: transformLayers(createBackLayers(), transform),
    landmarks,
    ...annotateLevels(['C7', 'T3'], transform),
    scales: { back },
    placements: {
      GB20: addMirroredDots(
        placePointAt(
          landmarks.skullHollow,
          'In the hollow under the skull, between the bump behind the ear and the thick neck muscle.',
          { landmarks: [landmarks.mastoid] },
        ),
      ),
      BL10: addMirroredDots(
        placePointAt(
          landmarks.trapeziusEdge,
          'At the outer edge of the neck muscle, level with the top of the first bump below the skull.',
          { landmarks: [landmarks.c2] },
        ),
      ),
      GB21: addMirroredDots(placePointBetween(landmarks.c7, landmarks.shoulderTip, [1, 2])),
      'EX-B1': addMirroredDots(
        placePointFrom(landmarks.belowC7, [createLateralStep(back, 0.5, 'right')], withHeadBowed),
      ),
      GV14: placePointAt(
        landmarks.belowC7,
        'In the gap just below C7, the big bump at the base of the neck.',
        withHeadBowed,
      ),
    },
  };
}
