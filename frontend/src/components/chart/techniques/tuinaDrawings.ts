import { createFlatHandLayers, createThumbLayers } from './contactArtwork';
import { addMirroredArrows, createClockwiseArrow, createPlateView, parseArrows } from './geometry';
import type { TechniqueDrawing } from './types';

export function createPushAndKneadDrawing(): TechniqueDrawing {
  const arm = createPlateView('forearm-inner', {
    origin: [186, 188],
    target: [40, 115],
    scale: 1.05,
    degrees: -112,
  });
  return {
    description:
      'A thumb pushes in a straight line up the inner forearm from the wrist. A circular arrow shows kneading on the muscle below the elbow.',
    height: 250,
    layers: [...arm.layers, ...createThumbLayers({ target: [72, 112], scale: 0.6, degrees: 10 })],
    arrows: [...parseArrows('92,116 196,116'), createClockwiseArrow([250, 116], 22)],
    dots: [],
    callouts: [
      { text: 'push: slide one way', anchor: [124, 112], isAction: true },
      { text: 'knead: circle on the spot', anchor: [250, 140], isAction: true },
    ],
  };
}

export function createChildHandDrawing(): TechniqueDrawing {
  const palm = createPlateView('palm');
  const creaseDots = palm.getDots('EX-UE10');
  return {
    description:
      'A left palm with four strokes: along the edge of the thumb from tip to base, a small circle on the mound below it, a clockwise ring around the palm, and a point on the middle crease of each finger.',
    height: 380,
    layers: palm.layers.filter(({ role }) => role !== 'bone'),
    arrows: [
      ...parseArrows('33,188 50,220 72,254'),
      createClockwiseArrow([124, 286], 15),
      createClockwiseArrow([186, 240], 38),
    ],
    dots: creaseDots,
    callouts: [
      { text: '1 stroke', anchor: [52, 228], isAction: true },
      { text: '2 knead', anchor: [114, 298], isAction: true },
      { text: '3 circle', anchor: [216, 266], isAction: true },
      { text: '4 squeeze', anchor: creaseDots[0], isAction: true },
    ],
  };
}

export function createNeckGraspDrawing(): TechniqueDrawing {
  const nape = createPlateView('nape', { origin: [160, 210], target: [160, 150], scale: 1.4 });
  const hollowDots = nape.getDots('GB20');
  const shoulderDots = nape.getDots('GB21');
  return {
    description:
      'The back of the neck, with circles on the two hollows under the skull and arrows squeezing in from both sides of the nape. The point on top of each shoulder is marked as not for pregnancy.',
    height: 300,
    layers: nape.layers,
    arrows: [
      ...hollowDots.map((dot) => createClockwiseArrow(dot, 14)),
      ...addMirroredArrows(parseArrows('112,138 126,134 140,135', '110,164 125,160 140,161')),
    ],
    dots: [...hollowDots, ...shoulderDots],
    callouts: [
      { text: 'knead', anchor: [104, 84], isAction: true },
      { text: 'grasp and release', anchor: [210, 138], isAction: true },
      { text: 'squeeze (not in pregnancy)', anchor: shoulderDots[0], isAction: true },
    ],
  };
}

export function createBellyCirclesDrawing(): TechniqueDrawing {
  const abdomen = createPlateView('abdomen');
  return {
    description:
      'The belly from the front. A flat hand follows a clockwise circle around the navel: up the person’s right side, across under the ribs and down their left.',
    height: 340,
    layers: [
      ...abdomen.layers,
      ...createFlatHandLayers({ target: [92, 258], scale: 0.6, degrees: 84 }),
    ],
    arrows: [createClockwiseArrow([160, 204], 70)],
    dots: ['CV12', 'ST25', 'CV6'].flatMap(abdomen.getDots),
    callouts: [
      { text: 'up your right side', anchor: [98, 168], isAction: true },
      { text: 'down your left side', anchor: [222, 240], isAction: true },
    ],
  };
}

export function createLowerBackChafeDrawing(): TechniqueDrawing {
  const back = createPlateView('lower-back', {
    origin: [160, 215],
    target: [160, 150],
    scale: 1.15,
  });
  const hollowDots = back.getDots('EX-B7');
  return {
    description:
      'The lower back, with arrows running up and down on each side of the spine at the waist, and a circle on each hollow lower down and further out.',
    height: 300,
    layers: back.layers,
    arrows: [
      ...addMirroredArrows(parseArrows('130,155 130,112', '130,155 130,212')),
      ...hollowDots.map((dot) => createClockwiseArrow(dot, 18)),
    ],
    dots: [...back.getDots('BL23'), ...hollowDots],
    callouts: [
      { text: 'rub with flat palms', anchor: [194, 132], isAction: true },
      { text: 'circle with loose fists', anchor: [72, 220], isAction: true },
    ],
  };
}

export function createKneeKneadDrawing(): TechniqueDrawing {
  const [origin] = createPlateView('leg-front').getDots('ST35');
  const leg = createPlateView('leg-front', { origin, target: [138, 120], scale: 1.35 });
  const [outerDot, innerDot, shinDot, lowerShinDot] = ['ST35', 'EX-LE4', 'ST36', 'ST37'].flatMap(
    leg.getDots,
  );
  return {
    description:
      'The front of the knee, with a small circle on each dimple below the kneecap and an arrow running down the muscle outside the shin bone.',
    height: 330,
    layers: leg.layers,
    arrows: [
      createClockwiseArrow(outerDot, 14),
      createClockwiseArrow(innerDot, 14),
      [shinDot, lowerShinDot],
    ],
    dots: [outerDot, innerDot, shinDot],
    callouts: [
      { text: 'circle with fingertips', anchor: innerDot, isAction: true },
      { text: 'push down', anchor: shinDot, isAction: true },
      { text: 'kneecap', anchor: [156, 80] },
    ],
  };
}
