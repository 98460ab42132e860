import { createTransform, createViewBox } from '../../geometry';
import { traceCurve, traceShape, transformLayers } from '../../paths';
import { defineLandmarks, placePointAlong, placePointAt } from '../../placements';
import type { Layer, Plate } from '../../types';
import {
  BENT_ARM_OUTLINE,
  createHandBackSurfaceLayers,
  traceBentArmBones,
  traceHandBones,
  WRIST_CENTRE,
} from './handArtwork';

const MUSCLES = [
  '138,480! 119,590 107,690 102,760 76,812! 130,790 152,720 148,600',
  '80,786! 20,784 -60,812 -170,878! -60,872 20,834',
];

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceCurve(BENT_ARM_OUTLINE)] },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    { role: 'bone', paths: [...traceBentArmBones(), ...traceHandBones()] },
    ...createHandBackSurfaceLayers(),
    { role: 'contour', paths: [traceCurve('84,758 112,771 140,789')] },
  ];
}

export function createForearmOuterPlate(): Plate {
  const transform = createTransform({
    origin: WRIST_CENTRE,
    target: [145, 174],
    scale: 0.53,
    degrees: -18,
  });
  const landmarks = defineLandmarks(
    {
      wristCrease: ['wrist crease', 190, 345],
      elbow: ['elbow', 201, 789],
      snuffbox: ['thumb side of the wrist', 145, 345],
      elbowCreaseEnd: ['outer end of the elbow crease', 140, 789],
      outerElbowBone: ['outer elbow bone', 196, 822],
      boneGap: ['gap between the two bones', 191, 540],
    },
    transform,
  );
  const centre = { from: landmarks.wristCrease, to: landmarks.elbow, cun: 12 };
  const radial = { from: landmarks.elbowCreaseEnd, to: landmarks.snuffbox, cun: 12 };
  const betweenBones = { landmarks: [landmarks.boneGap] };

  return {
    id: 'forearm-outer',
    title: 'Outer forearm',
    caption: 'Right forearm, outer side, elbow bent.',
    viewBox: createViewBox(470),
    locator: { side: 'back', position: [225, 240] },
    layers: transformLayers(createLayers(), transform),
    landmarks,
    scales: { centre, radial },
    placements: {
      LI10: placePointAlong(radial, 2),
      LI11: placePointAt(
        landmarks.elbowCreaseEnd,
        'At the outer end of the elbow crease, in front of the outer elbow bone.',
        { landmarks: [landmarks.outerElbowBone] },
      ),
      TE5: placePointAlong(centre, 2, betweenBones),
      TE6: placePointAlong(centre, 3, betweenBones),
    },
  };
}
