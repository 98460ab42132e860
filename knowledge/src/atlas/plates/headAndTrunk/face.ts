import { createViewBox } from '../../geometry';
import { addMirroredPaths, traceShape } from '../../paths';
import {
  addMirroredDots,
  defineLandmarks,
  placePointAlong,
  placePointAt,
  placePointBetween,
  placePointFrom,
} from '../../placements';
import type { Plate } from '../../types';
import { createFaceLayers } from './faceArtwork';

const SOCKET_RIM = '98,189! 107,197 120,200 131,198 138,193! 132,199.5 120,202.5 106,199';
const EYELIDS_BOX = { x: 100, y: 161, width: 120, height: 11 };
const NOSE_BOX = { x: 140, y: 170, width: 40, height: 70 };

export function createFacePlate(): Plate {
  const landmarks = defineLandmarks({
    glabella: ['spot between the eyebrows', 160, 157],
    hairline: ['front hairline', 160, 79],
    browHead: ['inner end of the eyebrow', 181, 157],
    otherBrowHead: ['other eyebrow', 139, 157],
    browMiddle: ['middle of the eyebrow', 200, 153],
    browTail: ['outer end of the eyebrow', 93, 159],
    pupil: ['pupil', 200, 180],
    innerEyeCorner: ['inner corner of the eye', 181, 184],
    socketRim: ['rim of the eye socket', 200, 201],
    infraorbitalPit: ['small pit below the pupil', 120, 210],
    smileLineTop: ['top of the smile line', 179, 214],
    smileLine: ['smile line', 132, 229],
    nostrilFlare: ['flare of the nostril', 181, 229],
    noseBase: ['base of the nose', 160, 239],
    upperLip: ['upper lip', 160, 260],
    mouthCorner: ['corner of the mouth', 193, 266],
  });
  const forehead = { from: landmarks.glabella, to: landmarks.hairline, cun: 3 };
  const abovePupil = { landmarks: [landmarks.pupil] };

  return {
    id: 'face',
    title: 'Face',
    caption: 'Face from the front, looking straight ahead.',
    viewBox: createViewBox(380),
    locator: { side: 'front', position: [160, 52] },
    layers: [
      ...createFaceLayers(),
      { role: 'shading', paths: addMirroredPaths([traceShape(SOCKET_RIM)]) },
    ],
    featureBoxes: [NOSE_BOX, EYELIDS_BOX],
    landmarks,
    scales: { forehead },
    placements: {
      BL2: addMirroredDots(
        placePointAt(
          landmarks.browHead,
          'At the inner end of the eyebrow, straight above the inner corner of the eye.',
          { landmarks: [landmarks.innerEyeCorner] },
        ),
      ),
      '1010.08': placePointAlong(forehead, 0.3),
      'EX-HN3': placePointBetween(landmarks.browHead, landmarks.otherBrowHead, [1, 2]),
      GB14: addMirroredDots(
        placePointFrom(
          landmarks.browMiddle,
          [{ scale: forehead, cun: 1, toward: 'up', wording: 'up' }],
          abovePupil,
        ),
      ),
      'EX-HN4': addMirroredDots(
        placePointAt(
          landmarks.browMiddle,
          'In the eyebrow itself, straight above the pupil as you look ahead.',
          abovePupil,
        ),
      ),
      TE23: addMirroredDots(
        placePointAt(landmarks.browTail, 'In the dip where the eyebrow ends, towards the temple.'),
      ),
      ST2: addMirroredDots(
        placePointAt(
          landmarks.infraorbitalPit,
          'In the small pit straight below the pupil, just under the rim of the eye socket.',
          { landmarks: [landmarks.socketRim] },
        ),
      ),
      'EX-HN8': addMirroredDots(
        placePointAt(landmarks.smileLineTop, 'Beside the nose, at the very top of the smile line.'),
      ),
      LI20: addMirroredDots(
        placePointAt(
          landmarks.smileLine,
          'In the smile line, level with the widest part of the nostril.',
          { landmarks: [landmarks.nostrilFlare] },
        ),
      ),
      GV26: placePointBetween(landmarks.noseBase, landmarks.upperLip, [1, 2]),
      '1010.20': addMirroredDots(
        placePointFrom(landmarks.mouthCorner, [
          { scale: forehead, cun: 0.4, toward: 'down', wording: 'down' },
          { scale: forehead, cun: 0.5, toward: 'left', wording: 'towards the midline' },
        ]),
      ),
    },
  };
}
