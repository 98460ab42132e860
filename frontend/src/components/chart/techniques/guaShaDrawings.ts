import { traceCurve, traceShape } from '@fragrant-path/knowledge/atlas/paths';
import { traceTool } from './contactArtwork';
import { addMirroredArrows, createPlateView, parseArrows } from './geometry';
import type { TechniqueDrawing } from './types';

export function createToolAngleDrawing(): TechniqueDrawing {
  return {
    description:
      'A Gua Sha tool seen from the side. Its rounded edge rests on oiled skin and its top leans at 45 degrees towards the direction of the stroke.',
    height: 240,
    layers: [
      {
        role: 'skin',
        paths: [
          traceShape('-30,166! 50,166 84,169 102,174 124,166 160,165 350,166! 350,280! -30,280!'),
        ],
      },
      { role: 'muscle', paths: [traceShape('-30,204! 100,207 350,204! 350,280! -30,280!')] },
      { role: 'contour', paths: [traceCurve('155,123 168,143 172,165')] },
    ],
    toolPath: traceShape(
      '96,170 94,164 97,157! 196,58! 203,55 209,57 211,63 208,70! 109,169! 102,172',
    ),
    arrows: parseArrows('226,64 296,64'),
    dots: [],
    callouts: [
      { text: 'lean to 45°', anchor: [165, 137], isAction: true },
      { text: 'stroke one way', anchor: [262, 60], isAction: true },
      { text: 'tool, from the side', anchor: [150, 104] },
      { text: 'oiled skin', anchor: [44, 166] },
    ],
  };
}

export function createNeckScrapeDrawing(): TechniqueDrawing {
  const nape = createPlateView('nape', { origin: [160, 210], target: [160, 150], scale: 1.15 });
  return {
    description:
      'The back of the neck. On each side the tool travels down the muscle beside the spine, then outwards along the top of the shoulder, avoiding the bump at the base of the neck.',
    height: 290,
    layers: nape.layers,
    toolPath: traceTool({ target: [188, 100], scale: 0.65, degrees: 180 }),
    arrows: addMirroredArrows(parseArrows('132,106 135,136 132,166', '122,182 84,198 40,210')),
    dots: [],
    callouts: [
      { text: '1 down', anchor: [190, 134], isAction: true },
      { text: '2 outwards', anchor: [76, 197], isAction: true },
      { text: 'tool', anchor: [212, 84] },
      { text: 'keep off the bone', anchor: [160, 180] },
    ],
  };
}

export function createUpperBackScrapeDrawing(): TechniqueDrawing {
  const back = createPlateView('upper-back', {
    origin: [160, 160],
    target: [160, 160],
    scale: 1.3,
  });
  return {
    description:
      'The upper back. The tool travels down the ridge of muscle on each side of the spine in two stretches, then makes short strokes outwards to the edge of the shoulder blade.',
    height: 320,
    layers: back.layers,
    toolPath: traceTool({ target: [193, 100], scale: 0.6, degrees: 180 }),
    arrows: addMirroredArrows(
      parseArrows('128,106 128,172', '128,188 128,244', '116,176 101,182', '116,204 98,211'),
    ),
    dots: [],
    callouts: [
      { text: '1 down', anchor: [125, 112], isAction: true },
      { text: 'tool', anchor: [210, 74] },
      { text: '2 outwards', anchor: [222, 216], isAction: true },
      { text: 'keep off the spine', anchor: [160, 252] },
    ],
  };
}

export function createFaceGlideDrawing(): TechniqueDrawing {
  return {
    description:
      'A face with five arrows on one side, all running from the middle outwards: along the jaw, under the cheekbone, over the cheekbone, above the brow and across the forehead.',
    height: 370,
    layers: createPlateView('face').layers,
    toolPath: traceTool({ target: [158, 120], scale: 0.65, degrees: -90 }),
    arrows: parseArrows(
      '140,302 112,278 94,238',
      '128,238 108,230 92,214',
      '126,214 104,207 87,188',
      '152,141 124,136 98,143',
      '152,120 132,117 112,120',
    ),
    dots: [],
    callouts: [
      { text: 'glide outwards', anchor: [108, 278], isAction: true },
      { text: 'tool almost flat', anchor: [186, 120] },
    ],
  };
}

export function createForearmScrapeDrawing(): TechniqueDrawing {
  const arm = createPlateView('forearm-outer', {
    origin: [145, 174],
    target: [165, 40],
    scale: 1.25,
    degrees: 18,
  });
  return {
    description:
      'The back of the forearm. The tool starts below the elbow and follows three lines towards the wrist, each ending about two thirds of the way along.',
    height: 370,
    layers: arm.layers,
    toolPath: traceTool({ target: [138, 290], scale: 0.6, degrees: 0 }),
    arrows: parseArrows('138,282 140,210 146,142', '168,282 168,142', '198,282 195,210 189,142'),
    dots: [],
    callouts: [
      { text: 'towards the wrist', anchor: [136, 200], isAction: true },
      { text: 'wrist', anchor: [192, 40] },
      { text: 'tool', anchor: [116, 300] },
      { text: 'elbow', anchor: [208, 345] },
    ],
  };
}
