import { createFlatHandLayers, createThumbLayers } from './contactArtwork';
import { createClockwiseArrow, createPlateView, parseArrows } from './geometry';
import type { TechniqueDrawing } from './types';

export function createPressAndCircleDrawing(): TechniqueDrawing {
  const arm = createPlateView('forearm-outer', {
    origin: [163, 210],
    target: [232, 116],
    scale: 1.08,
    degrees: -72,
  });
  const [dot] = arm.getDots('TE5');
  return {
    description:
      'A thumb presses the back of the forearm, two thumb widths above the wrist. An arrow shows it making a small circle on the spot.',
    height: 280,
    layers: [...arm.layers, ...createThumbLayers({ target: dot, scale: 0.58, degrees: -10 })],
    arrows: [createClockwiseArrow(dot, 20)],
    dots: [dot],
    callouts: [
      { text: 'sink in, then circle', anchor: [246, 101], isAction: true },
      { text: 'wrist crease', anchor: [189, 136] },
    ],
  };
}

export function createFingerCunDrawing(): TechniqueDrawing {
  const arm = createPlateView('forearm-inner', {
    origin: [186, 188],
    target: [120, 140],
    scale: 1.38,
    degrees: -112,
  });
  return {
    description:
      'Four fingers lie together across the inner forearm, with one edge on the wrist crease. A ruler shows that they span 3 cun.',
    height: 300,
    layers: [
      ...arm.layers,
      ...createFlatHandLayers({ target: [164, 160], scale: 0.8, degrees: 0 }),
    ],
    rulers: [
      {
        start: [120, 160],
        end: [208, 160],
        tickFractions: [0, 1 / 3, 2 / 3, 1],
        labelLines: [],
        description: '3 cun',
      },
    ],
    arrows: [],
    dots: [],
    callouts: [
      { text: 'four fingers make 3 cun', anchor: [208, 160], isAction: true },
      { text: 'wrist crease', anchor: [120, 108] },
    ],
  };
}

export function createBrowAndTempleDrawing(): TechniqueDrawing {
  const face = createPlateView('face');
  const browDots = face.getDots('BL2');
  return {
    description:
      'A face with an arrow rising from between the eyebrows, a point at the inner end of each brow and a small circle on each temple.',
    height: 340,
    layers: face.layers,
    arrows: [
      ...parseArrows('160,148 160,104'),
      createClockwiseArrow([84, 166], 11),
      createClockwiseArrow([236, 166], 11),
    ],
    dots: [...face.getDots('EX-HN3'), ...browDots, [84, 166], [236, 166]],
    callouts: [
      { text: '1 stroke up', anchor: [164, 112], isAction: true },
      { text: '2 hold', anchor: browDots[0], isAction: true },
      { text: '3 circle', anchor: [244, 176], isAction: true },
    ],
  };
}

export function createInnerWristDrawing(): TechniqueDrawing {
  const arm = createPlateView('forearm-inner', {
    origin: [186, 188],
    target: [130, 100],
    scale: 1.6,
    degrees: -22,
  });
  const [dot] = arm.getDots('PC6');
  return {
    description:
      'A thumb circles on Neiguan, between the two tendons of the inner forearm, two thumb widths from the wrist crease.',
    height: 300,
    layers: [...arm.layers, ...createThumbLayers({ target: dot, scale: 0.85, degrees: -62 })],
    arrows: [createClockwiseArrow(dot, 26)],
    dots: [dot],
    callouts: [
      { text: 'circle', anchor: [101, 168], isAction: true },
      { text: 'wrist crease', anchor: [166, 100] },
      { text: 'two tendons', anchor: [120, 232] },
    ],
  };
}

export function createWristCreaseDrawing(): TechniqueDrawing {
  const arm = createPlateView('forearm-inner', {
    origin: [186, 188],
    target: [125, 236],
    scale: 1.18,
    degrees: -22,
  });
  const [dot] = arm.getDots('HT7');
  return {
    description:
      'A thumb tip makes tiny circles on Shenmen, at the little-finger end of the inner wrist crease.',
    height: 330,
    layers: [...arm.layers, ...createThumbLayers({ target: dot, scale: 0.65, degrees: -55 })],
    arrows: [createClockwiseArrow(dot, 18)],
    dots: [dot],
    callouts: [
      { text: 'tiny, slow circles', anchor: [160, 223], isAction: true },
      { text: 'little finger', anchor: [184, 90] },
    ],
  };
}
