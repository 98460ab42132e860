import { createViewBox } from '../../geometry';
import { transformLayers } from '../../paths';
import {
  defineLandmarks,
  placePointAlong,
  placePointAt,
  placePointBetween,
} from '../../placements';
import type { Plate } from '../../types';
import { createInnerLegLayers, INNER_ANKLE_LANDMARKS } from './innerLegArtwork';
import { transformToFootPlate } from './legProfileArtwork';

export function createFootInnerPlate(): Plate {
  const landmarks = defineLandmarks(
    {
      ...INNER_ANKLE_LANDMARKS,
      sole: ['sole', 234, 644],
      archBump: ['knob of bone', 184, 600],
      archHollow: ['hollow of the arch', 183, 618],
      bigToeJoint: ['big toe’s large joint', 77, 623],
      jointHollow: ['dip on the foot’s edge', 103, 631],
      metatarsalBase: ['base of the long bone', 141, 599],
      metatarsalHollow: ['hollow in the arch', 131, 620],
    },
    transformToFootPlate,
  );
  const ankleHeight = { from: landmarks.innerAnkle, to: landmarks.sole, cun: 3 };

  return {
    id: 'foot-inner',
    title: 'Inner foot and ankle',
    caption: 'Right foot, inner side. The dashed line is where the sole meets the upper skin.',
    viewBox: createViewBox(320),
    locator: { side: 'front', position: [140, 508] },
    layers: transformLayers(createInnerLegLayers(), transformToFootPlate),
    landmarks,
    scales: { ankleHeight },
    placements: {
      SP3: placePointAt(
        landmarks.jointHollow,
        'In the dip on the foot’s edge, on the heel side of the big toe’s large joint.',
        { landmarks: [landmarks.bigToeJoint] },
      ),
      SP4: placePointAt(
        landmarks.metatarsalHollow,
        'In the arch, in the hollow below and in front of the base of the long bone.',
        { landmarks: [landmarks.metatarsalBase] },
      ),
      KI2: placePointAt(
        landmarks.archHollow,
        'In the hollow of the arch, straight under the knob of bone.',
        { landmarks: [landmarks.archBump] },
      ),
      KI3: placePointBetween(landmarks.innerAnkle, landmarks.achillesTendon, [1, 2]),
      KI6: placePointAlong(ankleHeight, 1),
    },
  };
}
