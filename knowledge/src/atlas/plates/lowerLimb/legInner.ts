import { createViewBox } from '../../geometry';
import { transformLayers } from '../../paths';
import { defineLandmarks, placePointAlong, placePointAt, placePointFrom } from '../../placements';
import type { Plate } from '../../types';
import { createInnerLegLayers, INNER_ANKLE_LANDMARKS } from './innerLegArtwork';
import { transformToLegPlate } from './legProfileArtwork';

export function createLegInnerPlate(): Plate {
  const landmarks = defineLandmarks(
    {
      innerAnkle: INNER_ANKLE_LANDMARKS.innerAnkle,
      ankleHollow: ['hollow behind the ankle bone', 258, 560],
      achillesEdge: ['Achilles tendon', 274, 466],
      shinHollow: ['hollow under the flare of the shin bone', 238, 196],
      shinEdge: ['back edge of the shin bone', 229, 390],
      kneecapTip: ['lower tip of the kneecap', 168, 140],
      kneeJoint: ['knee joint', 196, 140],
      kneeCreaseEnd: ['inner end of the knee crease', 261, 137],
      hamstringTendons: ['hamstring tendons', 279, 90],
    },
    transformToLegPlate,
  );
  const shin = { from: landmarks.innerAnkle, to: landmarks.shinHollow, cun: 13 };
  const shinDownward = { ...shin, from: shin.to, to: shin.from };
  const ankleToKneecap = { from: landmarks.innerAnkle, to: landmarks.kneecapTip, cun: 15 };
  const behindShin = { landmarks: [landmarks.shinEdge] };

  return {
    id: 'leg-inner',
    title: 'Inner lower leg',
    caption: 'Right lower leg, inner side.',
    viewBox: createViewBox(490),
    locator: { side: 'front', position: [141, 440] },
    layers: transformLayers(createInnerLegLayers(), transformToLegPlate),
    landmarks,
    scales: { shin, ankleToKneecap },
    placements: {
      LR8: placePointAt(
        landmarks.kneeCreaseEnd,
        'At the inner end of the knee crease, in front of the hamstring tendons.',
        {
          landmarks: [landmarks.hamstringTendons],
          posture: 'Bend your knee well to see where the crease ends.',
        },
      ),
      SP9: placePointAt(
        landmarks.shinHollow,
        'In the hollow where the back edge of the shin bone flares out below the knee.',
        behindShin,
      ),
      '77.17': placePointFrom(
        landmarks.kneeJoint,
        [{ scale: shin, cun: 2.5, toward: landmarks.shinHollow, wording: 'down and back' }],
        { landmarks: [landmarks.shinHollow], posture: 'Bend your knee to feel the joint.' },
      ),
      '77.18': placePointAlong(shinDownward, 1.5, behindShin),
      SP8: placePointAlong(shinDownward, 3, behindShin),
      LR5: placePointAlong(ankleToKneecap, 5),
      KI7: placePointFrom(
        landmarks.ankleHollow,
        [{ scale: shin, cun: 2, toward: landmarks.achillesEdge, wording: 'up' }],
        { landmarks: [landmarks.achillesEdge] },
      ),
      SP6: placePointAlong(shin, 3, behindShin),
      '77.21': placePointAlong(shin, 3, behindShin),
    },
  };
}
