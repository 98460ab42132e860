import { memoize } from '../memoize';
import { createTransform, createViewBox, mirrorPoint } from './geometry';
import {
  addMirroredPaths,
  traceCurve,
  traceEllipse,
  traceSymmetricShape,
  transformPath,
} from './paths';
import { HAND_OUTLINE, WRIST_CENTRE } from './plates/upperLimb/handArtwork';
import type { BodySide, Drawing, Layer } from './types';

const BODY_HEIGHT = 542;

const CROWN_TO_WRIST = `160,13 147,16 139,26 137,42! 134,43 134,51 139,58! 141,67 146,75! 146,86
  142,95 129,102 114,107 103,114 96,127 93,146 91,166 89,187 87,203 83,221 82,246 81,267`;
const WRIST_TO_CROTCH = `97,270 102,254 109,232 111,212 114,195 116,173 118,156! 120,178 124,200
  125,217 121,238 115,260 112,285 113,315 118,348 122,372 121,392 119,415 122,445 129,478 129,492
  128,503 122,516 121,524 129,528 141,529 147,524 147,510 148,496 146,482 148,455 152,425 150,399
  151,380 153,355 156,320 158,294 160,286!`;
const TOES = ['140,528 140,520', '134,528 135,521', '129,527 131,520', '125,525 127,519'];

/** The silhouette, which is the same from the front and the back. */
export const getBodyOutline = memoize(() => {
  const moveToWrist = createTransform({
    origin: mirrorPoint(WRIST_CENTRE),
    target: [88, 275],
    scale: 0.165,
    degrees: 189,
  });
  const hand = transformPath(HAND_OUTLINE, (point) => moveToWrist(mirrorPoint(point)));
  return traceSymmetricShape(`${CROWN_TO_WRIST} ${hand} ${WRIST_TO_CROTCH}`);
});

function createFrontLayers(): Layer[] {
  const creases = [
    '156,108 142,106 120,110',
    '150,84 153,96 157,104',
    '118,156 117,146 114,138',
    '122,154 132,163 146,163 155,157',
    '158,172 146,186 132,202',
    '124,246 128,254 134,260',
    '92,205 99,207 107,208',
    '82,274 88,275 95,276',
    '129,372 130,384 137,389 144,384 145,372',
    '145,41 150,39 155,41',
    '157,52 156,56 160,58',
    ...TOES,
  ];
  return [
    {
      role: 'crease',
      paths: [...addMirroredPaths(creases.map(traceCurve)), traceEllipse([160, 226], 1.6, 2.4)],
    },
    { role: 'contour', paths: [traceCurve('146,75 153,80 160,82 167,80 174,75')] },
    { role: 'pupil', paths: addMirroredPaths([traceEllipse([150, 46], 2.4, 1.4)]) },
    { role: 'lip', paths: [traceSymmetricShape('160,65 157,64.5 153,66! 157,68.5 160,69')] },
    {
      role: 'hair',
      paths: [traceSymmetricShape('160,10 145,13 136,25 137,44! 141,34 146,27 160,26')],
    },
  ];
}

function createBackLayers(): Layer[] {
  const creases = [
    '122,120 136,121 146,126! 145,146 139,163! 129,150',
    '118,156 117,146 114,138',
    '128,236 140,233 151,242',
    '160,280 150,291 136,293 123,287',
    '93,204 98,209 105,207',
    '127,381 136,383 146,381',
    '125,425 131,441 137,436! 142,444 148,430',
    '135,470 136,495 133,514',
    '141,470 141,495 143,514',
  ];
  const midline = ['160,98 160,240', '160,256 160,286'];
  return [
    {
      role: 'crease',
      paths: [...addMirroredPaths(creases.map(traceCurve)), ...midline.map(traceCurve)],
    },
    {
      role: 'hair',
      paths: [traceSymmetricShape('160,10 145,13 136,25 137,44 142,58 148,69 160,72')],
    },
  ];
}

function createBodyDrawing(details: Layer[]): Drawing {
  return {
    viewBox: createViewBox(BODY_HEIGHT),
    layers: [{ role: 'skin', paths: [getBodyOutline()] }, ...details],
  };
}

const drawingLoaders = {
  front: memoize(() => createBodyDrawing(createFrontLayers())),
  back: memoize(() => createBodyDrawing(createBackLayers())),
};

export function getBodyDrawing(side: BodySide): Drawing {
  return drawingLoaders[side]();
}
