import { createViewBox } from '../../geometry';
import { traceCurve } from '../../paths';
import {
  defineLandmarks,
  placePointAt,
  placePointBetween,
  placeDotsEvenly,
  placePointFrom,
} from '../../placements';
import type { Placement, Plate } from '../../types';
import {
  createPalmSurfaceLayers,
  HAND_AND_WRIST_OUTLINE,
  THUMB_WIDTH,
  traceMetacarpals,
} from './handArtwork';

export function createPalmPlate(): Plate {
  const landmarks = defineLandmarks({
    thumbWeb: ['thumb web', 105, 231],
    boneJunction: ['meeting of the two bones', 146, 304],
    thumbCrease: ['thumb crease', 49, 223],
    thumbBaseCrease: ['crease at the thumb’s base', 74, 262],
    thumbKnuckle: ['thumb knuckle', 80, 271],
    thumbBoneBase: ['base of the thumb bone', 130, 326],
    thumbBoneHead: ['head of the thumb bone', 86, 264],
    thumbBoneEnd: ['base of the thumb bone', 136, 321],
    indexBaseCrease: ['crease at the finger’s base', 136, 160],
    indexMiddleCrease: ['middle crease', 129, 116],
    indexJoint: ['middle creases of the fingers', 122, 117],
    middleJoint: ['middle creases of the fingers', 170, 105],
    ringJoint: ['middle creases of the fingers', 214, 117],
    littleJoint: ['middle creases of the fingers', 253, 151],
    secondGap: ['gap between the bones', 156, 227],
    fourthGap: ['gap between the bones', 216, 230],
    middleKnuckle: ['middle-finger knuckle', 170, 186],
    littleKnuckle: ['little-finger knuckle', 234, 208],
  });
  const wording = 'towards the wrist';
  const placeFromWeb = (cun: number): Placement =>
    placePointFrom(landmarks.thumbWeb, [
      { scale: THUMB_WIDTH, cun, toward: landmarks.boneJunction, wording },
    ]);
  const placeOnThumbBone = (cun: number): Placement =>
    placePointFrom(landmarks.thumbBoneHead, [
      { scale: THUMB_WIDTH, cun, toward: landmarks.thumbBoneEnd, wording },
    ]);
  const { indexJoint, middleJoint, ringJoint, littleJoint } = landmarks;

  return {
    id: 'palm',
    title: 'Palm',
    caption: 'Left hand, palm towards you, fingers spread.',
    viewBox: createViewBox(390),
    locator: { side: 'front', position: [234, 298] },
    layers: [
      { role: 'skin', paths: [traceCurve(HAND_AND_WRIST_OUTLINE)] },
      { role: 'bone', paths: traceMetacarpals() },
      ...createPalmSurfaceLayers(),
    ],
    landmarks,
    scales: { thumb: THUMB_WIDTH },
    placements: {
      PC8: placePointAt(
        landmarks.secondGap,
        'In the gap between the index and middle-finger bones, on the wrist side of the knuckles.',
        {
          landmarks: [landmarks.middleKnuckle],
          posture: 'Curl your fingers: the middle fingertip lands on the spot.',
        },
      ),
      HT8: placePointAt(
        landmarks.fourthGap,
        'In the gap between the ring and little-finger bones, on the wrist side of the knuckles.',
        {
          landmarks: [landmarks.littleKnuckle],
          posture: 'Curl your fingers: the little fingertip lands on the spot.',
        },
      ),
      LU10: placePointBetween(landmarks.thumbKnuckle, landmarks.thumbBoneBase, [1, 2]),
      'EX-UE10': {
        ...placePointAt(indexJoint, 'One spot on each finger, at the centre of its middle crease.'),
        dots: [indexJoint, middleJoint, ringJoint, littleJoint].map(({ position }) => position),
      },
      '11.17': placeDotsEvenly(landmarks.indexMiddleCrease, landmarks.indexBaseCrease, 2),
      '11.27': placeDotsEvenly(landmarks.thumbCrease, landmarks.thumbBaseCrease, 5),
      '22.01': placeFromWeb(1),
      '22.02': placeFromWeb(2),
      '22.11': {
        ...placeOnThumbBone(1),
        dots: [2, 1.5, 1].flatMap((cun) => placeOnThumbBone(cun).dots),
        description:
          'Three spots, half a cun apart. The first is 1 cun (about 1 thumb width) towards the wrist from the head of the thumb bone.',
        posture: 'Relax the thumb.',
      },
    },
  };
}
