import { createViewBox, mirrorPoint, type Transform } from '../../geometry';
import { transformLayers } from '../../paths';
import { defineLandmarks, placePointAt, placePointFrom } from '../../placements';
import type { Plate } from '../../types';
import { transformToLegPlate } from './legProfileArtwork';
import { createOuterLegLayers, OUTER_ANKLE } from './outerLegArtwork';

export function createLegOuterPlate(): Plate {
  const transform: Transform = (point) => mirrorPoint(transformToLegPlate(point));
  const landmarks = defineLandmarks(
    {
      outerAnkle: OUTER_ANKLE,
      kneeCrease: ['knee crease', 272, 140],
      outerDimple: ['outer dimple of the knee', 180, 142],
      shinEdge: ['edge of the shin bone', 192, 224],
      fibulaHead: ['head of the fibula', 247, 181],
      fibulaHollow: ['soft hollow', 229, 200],
      fibula: ['fibula', 241, 290],
      fibulaEdge: ['front edge of the fibula', 233, 490],
    },
    transform,
  );
  const leg = { from: landmarks.outerAnkle, to: landmarks.kneeCrease, cun: 16 };

  return {
    id: 'leg-outer',
    title: 'Outer lower leg',
    caption: 'Right lower leg, outer side.',
    viewBox: createViewBox(490),
    locator: { side: 'front', position: [130, 440] },
    layers: transformLayers(createOuterLegLayers(), transform),
    landmarks,
    scales: { leg },
    placements: {
      GB34: placePointAt(
        landmarks.fibulaHollow,
        'In the soft hollow in front of and below the head of the fibula.',
        { landmarks: [landmarks.fibulaHead] },
      ),
      '77.22': placePointFrom(
        landmarks.outerDimple,
        [
          { scale: leg, cun: 3, toward: landmarks.shinEdge, wording: 'down' },
          { scale: leg, cun: 1.5, toward: 'left', wording: 'round to the outer side' },
        ],
        { landmarks: [landmarks.fibula] },
      ),
      GB39: placePointFrom(
        landmarks.outerAnkle,
        [{ scale: leg, cun: 3, toward: landmarks.fibulaEdge, wording: 'up' }],
        { landmarks: [landmarks.fibulaEdge] },
      ),
    },
  };
}
