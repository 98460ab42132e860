import { createTransform, createViewBox } from '../../geometry';
import { transformLayers } from '../../paths';
import {
  addMirroredDots,
  createLateralStep,
  defineLandmarks,
  placePointAlong,
  placePointAt,
  placePointFrom,
  type Step,
} from '../../placements';
import type { CunScale, Placement, Plate } from '../../types';
import { createFrontLayers, defineChestScale } from './frontArtwork';

export function createAbdomenPlate(): Plate {
  const transform = createTransform({ origin: [160, 308], target: [160, 0], scale: 1.36 });
  const landmarks = defineLandmarks(
    {
      navel: ['navel', 160, 466],
      ribNotch: ['notch where the ribs meet', 160, 338],
      pubicBone: ['top of the pubic bone', 160, 566],
      belowEleventhRib: ['tip of the eleventh rib', 85, 444],
    },
    transform,
  );
  const { navel, ribNotch, pubicBone } = landmarks;
  const chest = defineChestScale(transform);
  const upperAbdomen = { from: navel, to: ribNotch, cun: 8 };
  const lowerAbdomen = { from: navel, to: pubicBone, cun: 5 };
  const placeOffMidline = (scale: CunScale, cun: number, lateralStep: Step): Placement => {
    const wording = scale === upperAbdomen ? 'up' : 'down';
    const steps = [{ scale, cun, toward: scale.to, wording }, lateralStep];
    return addMirroredDots(placePointFrom(navel, steps, { landmarks: [scale.to] }));
  };

  return {
    id: 'abdomen',
    title: 'Abdomen',
    caption: 'Abdomen from the front, lying on your back.',
    viewBox: createViewBox(382),
    locator: { side: 'front', position: [160, 226] },
    layers: transformLayers(createFrontLayers(), transform),
    landmarks,
    scales: { chest, upperAbdomen, lowerAbdomen },
    placements: {
      CV9: placePointAlong(upperAbdomen, 1),
      CV12: placePointAlong(upperAbdomen, 4),
      CV6: placePointAlong(lowerAbdomen, 1.5, { landmarks: [pubicBone] }),
      CV4: placePointAlong(lowerAbdomen, 3, { landmarks: [pubicBone] }),
      CV3: placePointAlong(lowerAbdomen, 4),
      ST21: placeOffMidline(upperAbdomen, 4, createLateralStep(chest, 2, 'left')),
      ST25: addMirroredDots(placePointFrom(navel, [createLateralStep(chest, 2, 'left')])),
      ST28: placeOffMidline(lowerAbdomen, 3, createLateralStep(chest, 2, 'left')),
      ST29: placeOffMidline(lowerAbdomen, 4, createLateralStep(chest, 2, 'left')),
      'EX-CA1': placeOffMidline(lowerAbdomen, 4, createLateralStep(chest, 3, 'right')),
      SP15: addMirroredDots(placePointFrom(navel, [createLateralStep(chest, 4, 'right')])),
      LR13: addMirroredDots(
        placePointAt(
          landmarks.belowEleventhRib,
          'At the side of the waist, just under the tip of the eleventh rib.',
        ),
      ),
    },
  };
}
