import { createViewBox } from '../../geometry';
import { traceCurve, traceShape } from '../../paths';
import { defineLandmarks, placePointAlong, placePointAt, placePointFrom } from '../../placements';
import type { Layer, Plate } from '../../types';

const TRUNK = `76,480 90,410 89,360 76,300 62,235 58,178 68,128 90,88 112,56 120,22 116,-20!
  268,-20! 271,4 267,20 252,28 228,30 214,44 209,66 214,90 234,120 257,163 271,208 270,243 261,280
  257,340 258,400 255,480`;
const ARM = `113,124 103,152 101,186 105,222 105,266 110,320 117,370 118,404 124,430 146,480!
  226,480! 211,434 200,404 201,376 208,330 207,282 203,246 208,206 210,168 203,137 191,118`;
const MUSCLES = [
  '128,118! 111,146 109,184 130,224 162,256! 142,200 134,156',
  '140,124! 137,160 145,202 163,256! 179,204 183,160 174,124! 157,122',
  '184,116! 187,160 182,204 165,256! 192,214 204,172 199,138',
  '194,226! 174,262 167,315 176,365 191,398! 198,360 203,320 201,270',
  '111,208! 110,266 116,325 129,385! 146,330 153,268 134,240',
];
const BONES = [
  '78,140 100,120 128,105 152,101 172,104 175,113 158,117 136,116 108,127 83,144',
  '175,103 190,101 204,99 215,103 214,111 202,108 190,110 178,112',
  `157,123 173,130 177,147 168,172 164,230 162,300 160,370 165,400 163,416 150,421 138,413 139,394
    143,368 145,300 146,230 145,172 138,148 142,131`,
  '157,426 171,420 180,442 200,490! 182,490! 168,448',
  '126,406 133,409 138,421 150,428 158,450 176,490! 160,490! 141,450 128,425',
];
const CREASES = [
  '200,404 188,407 174,411',
  '158,4 176,48 204,92',
  '134,36 130,70 118,98',
  '76,160 78,205 94,240',
  '214,250 238,260 262,254',
  '209,196 218,182 224,166',
];

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [TRUNK, ARM].map(traceCurve) },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    { role: 'bone', paths: BONES.map(traceShape) },
    { role: 'crease', paths: CREASES.map(traceCurve) },
    { role: 'guide', paths: [traceCurve('104,195 208,195')] },
    { role: 'contour', paths: [traceCurve('172,-8 184,12 206,24 230,30')] },
    { role: 'hair', paths: [traceShape('108,-20! 114,8 121,26! 136,14 148,-20!')] },
  ];
}

export function createShoulderPlate(): Plate {
  const landmarks = defineLandmarks({
    shoulderTip: ['bony tip of the shoulder', 156, 116],
    frontHollow: ['front hollow', 178, 124],
    backHollow: ['back hollow', 135, 126],
    deltoidTip: ['lower tip of the shoulder muscle', 163, 256],
    armpitLevel: ['level of the armpit fold', 181, 195],
    elbowCreaseEnd: ['outer end of the elbow crease', 174, 411],
  });
  const upperArm = { from: landmarks.elbowCreaseEnd, to: landmarks.armpitLevel, cun: 9 };
  const belowShoulderTip = {
    landmarks: [landmarks.shoulderTip],
    posture: 'Lift your arm out to the side and two hollows appear.',
  };

  return {
    id: 'shoulder',
    title: 'Shoulder and upper arm',
    caption: 'Right shoulder from the side, arm hanging loosely.',
    viewBox: createViewBox(465),
    locator: { side: 'front', position: [104, 140] },
    layers: createLayers(),
    landmarks,
    scales: { upperArm },
    placements: {
      LI14: placePointAlong(upperArm, 7, { landmarks: [landmarks.deltoidTip] }),
      LI15: placePointAt(
        landmarks.frontHollow,
        'In the front one of the two hollows under the bony tip of the shoulder.',
        belowShoulderTip,
      ),
      TE14: placePointAt(
        landmarks.backHollow,
        'In the back one of the two hollows under the bony tip of the shoulder.',
        belowShoulderTip,
      ),
      '44.06': placePointFrom(landmarks.shoulderTip, [
        { scale: upperArm, cun: 2.5, toward: landmarks.deltoidTip, wording: 'down the arm' },
      ]),
    },
  };
}
