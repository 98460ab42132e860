import { createTransform, createViewBox } from '../../geometry';
import { transformLayers } from '../../paths';
import {
  addMirroredDots,
  createLateralStep,
  defineLandmarks,
  placePointAt,
  placePointFrom,
} from '../../placements';
import type { Plate } from '../../types';
import { createFrontLayers, defineChestScale } from './frontArtwork';

export function createChestPlate(): Plate {
  const transform = createTransform({ origin: [160, 138], target: [160, 0], scale: 1.02 });
  const landmarks = defineLandmarks(
    {
      throatHollow: ['hollow above the breastbone', 160, 206],
      collarbone: ['collarbone', 224, 213],
      belowCollarbone: ['midline below the collarbones', 160, 222],
      firstSpace: ['midline at the first rib space', 160, 238],
      collarboneHollow: ['hollow below the collarbone', 251, 223],
      sternalAngle: ['ridge at the second ribs', 160, 247],
      fourthSpace: ['level of the fourth rib space', 160, 305],
      sixthSpace: ['midline at the sixth rib space', 160, 356],
    },
    transform,
  );
  const chest = defineChestScale(transform);

  return {
    id: 'chest',
    title: 'Chest',
    caption: 'Chest from the front, arms by the sides.',
    viewBox: createViewBox(320),
    locator: { side: 'front', position: [160, 140] },
    layers: transformLayers(createFrontLayers(), transform),
    landmarks,
    scales: { chest },
    placements: {
      CV22: placePointAt(
        landmarks.throatHollow,
        'In the hollow above the breastbone, between the two collarbones.',
        { landmarks: [landmarks.collarbone] },
      ),
      CV17: placePointAt(
        landmarks.fourthSpace,
        'On the breastbone at the fourth rib space. Count down from the ridge that marks the second ribs.',
        { landmarks: [landmarks.sternalAngle] },
      ),
      KI27: addMirroredDots(
        placePointFrom(landmarks.belowCollarbone, [createLateralStep(chest, 2, 'left')], {
          landmarks: [landmarks.collarbone],
        }),
      ),
      LU1: addMirroredDots(
        placePointFrom(landmarks.firstSpace, [createLateralStep(chest, 6, 'left')], {
          landmarks: [landmarks.collarboneHollow],
        }),
      ),
      LR14: addMirroredDots(
        placePointFrom(landmarks.sixthSpace, [createLateralStep(chest, 4, 'left')], {
          landmarks: [chest.to],
        }),
      ),
    },
  };
}
