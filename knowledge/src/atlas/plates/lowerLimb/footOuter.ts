import { createViewBox, mirrorPoint, type Transform } from '../../geometry';
import { transformLayers } from '../../paths';
import { defineLandmarks, placePointAt, placePointBetween } from '../../placements';
import type { Plate } from '../../types';
import { transformToFootPlate } from './legProfileArtwork';
import { createOuterLegLayers, OUTER_ANKLE } from './outerLegArtwork';

export function createFootOuterPlate(): Plate {
  const transform: Transform = (point) => mirrorPoint(transformToFootPlate(point));
  const landmarks = defineLandmarks(
    {
      outerAnkle: OUTER_ANKLE,
      kneeCrease: ['knee crease', 272, 140],
      achillesTendon: ['Achilles tendon', 287, 577],
      lowerHollow: ['dip above the heel bone', 243, 604],
      frontHollow: ['hollow in front of the ankle bone', 218, 594],
      toeTendons: ['tendons that lift the toes', 186, 565],
    },
    transform,
  );

  return {
    id: 'foot-outer',
    title: 'Outer foot and ankle',
    caption: 'Right foot, outer side, resting flat.',
    viewBox: createViewBox(320),
    locator: { side: 'front', position: [132, 510] },
    layers: transformLayers(createOuterLegLayers(), transform),
    landmarks,
    scales: { leg: { from: landmarks.outerAnkle, to: landmarks.kneeCrease, cun: 16 } },
    placements: {
      BL60: placePointBetween(landmarks.outerAnkle, landmarks.achillesTendon, [1, 2]),
      BL62: placePointAt(landmarks.lowerHollow, 'In the dip straight under the outer ankle bone.', {
        landmarks: [landmarks.outerAnkle],
      }),
      GB40: placePointAt(
        landmarks.frontHollow,
        'In the hollow between the outer ankle bone and the tendons that lift the toes.',
        {
          landmarks: [landmarks.toeTendons],
          posture: 'Raise your toes to show the tendons.',
        },
      ),
    },
  };
}
