import { createViewBox } from '../../geometry';
import { traceCurve } from '../../paths';
import {
  combinePlacements,
  defineLandmarks,
  placePointAt,
  placePointBetween,
  placeDotsEvenly,
  placePointFrom,
} from '../../placements';
import type { Landmark, Placement, Plate } from '../../types';
import {
  createHandBackSurfaceLayers,
  HAND_AND_WRIST_OUTLINE,
  THUMB_WIDTH,
  traceBentArmBones,
  traceHandBones,
} from './handArtwork';

const LOOSE_FIST = 'Make a loose fist to find it.';

export function createHandBackPlate(): Plate {
  const landmarks = defineLandmarks({
    thumbJoint: ['thumb joint', 70, 207],
    thumbKnuckle: ['thumb knuckle', 101, 253],
    thumbNailCorner: ['outer corner of the thumbnail', 36, 203],
    littleNailCorner: ['outer corner of the nail', 275, 114],
    ringEndJoint: ['end joint', 231, 76],
    ringMiddleJoint: ['middle joint', 226, 119],
    indexKnuckle: ['index knuckle', 122, 196],
    indexBoneBase: ['base of the index-finger bone', 147, 308],
    indexHollow: ['hollow behind the index knuckle', 121, 230],
    boneJunction: ['meeting of the two bones', 136, 285],
    thumbWeb: ['thumb web', 104, 231],
    snuffbox: ['hollow between the thumb tendons', 145, 344],
    secondKnuckleGap: ['index and middle knuckles', 151, 193],
    secondGapAtWrist: ['wrist crease', 170, 345],
    fourthKnuckleGap: ['ring and little knuckles', 218, 205],
    fourthGapAtWrist: ['wrist crease', 199, 345],
    fourthGap: ['dip between the bones', 214, 232],
    fingerTendons: ['finger tendons', 185, 368],
    littleKnuckle: ['little-finger knuckle', 236, 208],
    handEdgeHollow: ['dip on the edge of the hand', 248, 230],
    wristEdge: ['wrist crease', 227, 345],
  });
  const placeInGap = (knuckles: Landmark, toward: Landmark, cun: number): Placement =>
    placePointFrom(knuckles, [{ scale: THUMB_WIDTH, cun, toward, wording: 'towards the wrist' }], {
      posture: LOOSE_FIST,
    });
  const placeOnHandEdge = (cun: number): Placement =>
    placePointFrom(landmarks.wristEdge, [
      {
        scale: THUMB_WIDTH,
        cun,
        toward: landmarks.handEdgeHollow,
        wording: 'along the edge of the hand',
      },
    ]);
  const { secondKnuckleGap, secondGapAtWrist, fourthKnuckleGap, fourthGapAtWrist } = landmarks;

  return {
    id: 'hand-back',
    title: 'Back of the hand',
    caption: 'Right hand, back towards you, fingers spread.',
    viewBox: createViewBox(385),
    locator: { side: 'back', position: [234, 298] },
    layers: [
      { role: 'skin', paths: [traceCurve(HAND_AND_WRIST_OUTLINE)] },
      { role: 'bone', paths: [...traceHandBones(), ...traceBentArmBones()] },
      ...createHandBackSurfaceLayers(),
    ],
    landmarks,
    scales: { thumb: THUMB_WIDTH },
    placements: {
      LI4: placePointBetween(landmarks.indexKnuckle, landmarks.indexBoneBase, [1, 2]),
      LI5: placePointAt(
        landmarks.snuffbox,
        'At the wrist, in the hollow between the two thumb tendons.',
        { posture: 'Lift your thumb to deepen the hollow.' },
      ),
      LU11: placePointAt(
        landmarks.thumbNailCorner,
        'Just beside the base of the thumbnail, at the corner away from the fingers.',
      ),
      SI1: placePointAt(
        landmarks.littleNailCorner,
        'Just beside the base of the little fingernail, at its outer corner.',
      ),
      SI3: placePointAt(
        landmarks.handEdgeHollow,
        'In the dip on the edge of the hand, on the wrist side of the little-finger knuckle.',
        {
          landmarks: [landmarks.littleKnuckle],
          posture: LOOSE_FIST,
        },
      ),
      TE3: placePointAt(
        landmarks.fourthGap,
        'In the dip between the bones, on the wrist side of the ring and little knuckles.',
        { landmarks: [fourthKnuckleGap], posture: LOOSE_FIST },
      ),
      TE4: placePointAt(
        fourthGapAtWrist,
        'On the wrist crease, on the little-finger side of the finger tendons.',
        { landmarks: [landmarks.fingerTendons] },
      ),
      '22.08': placeOnHandEdge(2.5),
      '22.09': placeOnHandEdge(1.5),
      '22.03': placeInGap(secondKnuckleGap, secondGapAtWrist, 0.5),
      '22.04': placePointFrom(
        landmarks.boneJunction,
        [
          {
            scale: THUMB_WIDTH,
            cun: 1.2,
            toward: landmarks.indexHollow,
            wording: 'towards the index knuckle',
          },
        ],
        { landmarks: [landmarks.thumbWeb], posture: LOOSE_FIST },
      ),
      '22.05': placePointAt(
        landmarks.boneJunction,
        'Back from the thumb web, in the angle where the thumb and index-finger bones meet.',
        {
          landmarks: [landmarks.thumbWeb],
          posture: LOOSE_FIST,
        },
      ),
      '22.06': placeInGap(fourthKnuckleGap, fourthGapAtWrist, 0.5),
      '22.07': placeInGap(fourthKnuckleGap, fourthGapAtWrist, 1.5),
      'EX-UE7': combinePlacements([
        placePointBetween(secondGapAtWrist, { ...secondKnuckleGap, label: 'knuckles' }, [1, 2]),
        placePointBetween(fourthGapAtWrist, { ...fourthKnuckleGap, label: 'knuckles' }, [1, 2]),
      ]),
      'EX-UE8': placeInGap(secondKnuckleGap, secondGapAtWrist, 0.5),
      '11.06': placePointBetween(landmarks.ringMiddleJoint, landmarks.ringEndJoint, [1, 2]),
      '11.24': placeDotsEvenly(landmarks.thumbJoint, landmarks.thumbKnuckle, 2),
    },
  };
}
