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
import type { Landmark, Placement, Plate } from '../../types';
import { createBackLayers } from './backArtwork';
import { annotateLevels, defineBackScale, defineGapBelow, defineSpinousProcess } from './spine';

export function createLowerBackPlate(): Plate {
  const transform = createTransform({ origin: [160, 260], target: [160, 0], scale: 1.1 });
  const landmarks = {
    ...defineLandmarks(
      {
        iliacCrest: ['top of the hip bone', 84, 495],
        iliacSpine: ['knob under the dimple', 190, 543],
        sacralMidline: ['midline of the sacrum', 160, 550],
        s2: ['midline', 160, 557],
        sacralHiatus: ['dip above the tailbone', 160, 592],
        trochanter: ['knob at the side of the hip', 48, 611],
      },
      transform,
    ),
    t7: defineSpinousProcess('T7', transform),
    l4: defineSpinousProcess('L4', transform),
    belowT11: defineGapBelow('T11', transform),
    belowT12: defineGapBelow('T12', transform),
    belowL2: defineGapBelow('L2', transform),
    belowL4: defineGapBelow('L4', transform),
  };
  const { iliacCrest, iliacSpine, sacralMidline } = landmarks;
  const back = defineBackScale(transform);
  const placePointBeside = (origin: Landmark, references: Landmark[] = []): Placement =>
    addMirroredDots(
      placePointFrom(origin, [createLateralStep(back, 1.5, 'left')], { landmarks: references }),
    );

  return {
    id: 'lower-back',
    title: 'Lower back and buttock',
    caption:
      'Lower back and buttocks. T7 is level with the lower tips of the shoulder blades and L4 with the tops of the hip bones. You need another person.',
    viewBox: createViewBox(474),
    locator: { side: 'back', position: [160, 235] },
    layers: transformLayers(createBackLayers(), transform),
    landmarks,
    ...annotateLevels(['T7', 'L4'], transform),
    scales: { back },
    placements: {
      BL20: placePointBeside(landmarks.belowT11),
      BL21: placePointBeside(landmarks.belowT12),
      BL23: placePointBeside(landmarks.belowL2, [iliacCrest]),
      BL25: placePointBeside(landmarks.belowL4, [iliacCrest]),
      BL28: placePointBeside(sacralMidline, [iliacSpine]),
      BL32: addMirroredDots(placePointBetween(iliacSpine, landmarks.s2, [1, 2])),
      'EX-B7': addMirroredDots(
        placePointFrom(landmarks.belowL4, [createLateralStep(back, 3.5, 'right')]),
      ),
      GB30: addMirroredDots(
        placePointBetween(landmarks.trochanter, landmarks.sacralHiatus, [1, 3], {
          posture: 'Lie on your side with the upper hip and knee bent.',
        }),
      ),
      GV3: placePointAt(landmarks.belowL4, 'On the spine, in the gap just below L4.', {
        landmarks: [iliacCrest],
      }),
      GV4: placePointAt(
        landmarks.belowL2,
        'On the spine, in the gap below L2, which is two bumps up from L4.',
      ),
    },
  };
}
