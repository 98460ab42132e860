import { createTransform, createViewBox } from '../../geometry';
import { traceCurve, traceEllipse, traceShape, transformLayers } from '../../paths';
import { defineLandmarks, placePointAlong } from '../../placements';
import type { Layer, Plate } from '../../types';
import {
  BENT_ARM_OUTLINE,
  createPalmSurfaceLayers,
  traceBentArmBones,
  WRIST_CENTRE,
} from './handArtwork';

const BICEPS = '100,782! 20,784 -60,812 -240,920! -60,872 20,834';

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceCurve(BENT_ARM_OUTLINE)] },
    { role: 'muscle', paths: [traceShape(BICEPS)] },
    { role: 'bone', paths: [...traceBentArmBones(), traceEllipse([216, 334], 9, 11)] },
    ...createPalmSurfaceLayers(),
    { role: 'contour', paths: [traceCurve('84,758 116,770 150,790')] },
  ];
}

export function createForearmUlnarPlate(): Plate {
  const transform = createTransform({
    origin: WRIST_CENTRE,
    target: [135, 176],
    scale: 0.53,
    degrees: -10,
  });
  const landmarks = defineLandmarks(
    {
      pisiform: ['pea-shaped wrist bone', 216, 334],
      elbowTip: ['tip of the elbow', 238, 848],
      ulna: ['edge of the forearm bone', 238, 670],
    },
    transform,
  );
  const fromWrist = { from: landmarks.pisiform, to: landmarks.elbowTip, cun: 12 };
  const fromElbow = { from: landmarks.elbowTip, to: landmarks.pisiform, cun: 12 };
  const options = {
    landmarks: [landmarks.ulna],
    posture: 'Rest your palm on your chest.',
  };

  return {
    id: 'forearm-ulnar',
    title: 'Edge of the forearm',
    caption: 'Left forearm, little-finger edge, elbow bent and palm towards you.',
    viewBox: createViewBox(470),
    locator: { side: 'back', position: [99, 240] },
    layers: transformLayers(createLayers(), transform),
    landmarks,
    scales: { fromWrist, fromElbow },
    placements: {
      '33.10': placePointAlong(fromWrist, 3, options),
      '33.11': placePointAlong(fromWrist, 6, options),
      '33.12': placePointAlong(fromElbow, 1.5, options),
    },
  };
}
