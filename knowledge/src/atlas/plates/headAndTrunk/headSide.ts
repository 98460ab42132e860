import { createViewBox, getBoundingBox, interpolate } from '../../geometry';
import { getPathPolygon, traceCurve, traceEllipse, traceShape } from '../../paths';
import {
  defineLandmarks,
  placePointAt,
  placePointBetween,
  placePointFrom,
  placeOneFingerFrom,
} from '../../placements';
import type { Layer, Plate } from '../../types';
import { traceHairStrand } from './hairStrands';

const HEAD = `104,430 124,384 128,350 121,320 106,307 78,305 60,299 53,286 55,271 48,261 50,252!
  44,245 46.5,236 46,228 36,223 31,213 38,198 49,179 53,166 50,150 52,120 62,86 100,52 170,38
  236,62 268,130 260,195 244,240 238,280 246,325 272,368 312,430`;
const HAIR = `62,86! 61,73 80,48 122,29 174,25 222,36 260,65 280,110 280,158 267,198 252,228
  242,256! 229,243 219,216 213,186 205,163 186,153 168,158 159,171 154,186! 147,183 140,166
  126,148 115,124 111,102 104,92 84,86`;
const HAIR_STRANDS = [
  '66,84 84,46 160,26 218,48',
  '90,80 130,44 240,42 268,122',
  '120,100 170,62 262,88 262,170',
  '126,128 150,100 190,98 216,112',
  '146,156 152,144 162,135 176,132',
  '196,130 232,140 248,176 244,214',
  '220,164 230,182 233,200 232,222',
];
const EAR =
  '164,180 169,167 183,160 197,165 204,181 201,201 191,217 183,228 174,231 167,225 165,215';
const CONCHA = '168,188 177,185 186,190 186,201 179,206 174,207 171,213 167,211 168,204 171,198';
const EAR_FOLDS = [
  '177,190 170,184 173,172 183,166 194,170 199,182 196,198 190,209',
  '180,172 188,178 192,190 188,204 180,211',
  '176,181 182,181 188,185',
];
const TRAGUS = '166,187 168,192 171,198 168,204 167,210 171,213 174,207 179,206';
const CHEEKBONE = `96,161 101,160 104,176 112,186 136,188 158,188 160,193 146,194 132,197 116,203
  102,212 88,208 80,198 92,190 97,177`;
const JAWBONE = `153,196 158,200 157,218 158,246 153,265 132,280 100,295 74,299 61,292 62,278
  74,272 96,266 114,254 119,232 118,210! 126,215 135,218 144,211 148,200`;
const MASTOID = '204,196! 207,212 201,228 194,234 189,226 190,214!';
const MASSETER = '101,213! 116,205 127,203! 140,224 151,252 143,269 122,277 111,250';
const NECK_MUSCLES = [
  '190,232! 204,226 218,220! 206,278 172,342 150,392! 128,392! 152,330 176,274',
  '236,251! 230,284 228,330 222,380! 268,378! 243,329 235,285',
];
const EYEBROW = '56,156! 60,151.5 76,149 89,151.5 98,157! 87,154.5 75,153.5';
const EYE = '66,172! 75,170 88,176! 78,181 67,181! 65.5,177';
const LASH_LINE = '61,169! 67,170 76,168.5 91,176! 76,171.5 66,173.5';
const NOSTRIL = '40,220! 46,218 53,221! 46,222';
const LIPS = ['46,240! 44,245 50,252! 67,252! 56,246', '50,252! 47.5,259 52,265.5! 60,260 67,252!'];
const CREASES = [
  '66,166 76,164 87,169',
  '62,216 67,227 71,240',
  '106,307 126,296 145,282 159,268 165,246',
];
const NOSE_WING = '52,206 59,211 60,219 55,224';

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceCurve(HEAD)] },
    { role: 'bone', paths: [CHEEKBONE, JAWBONE, MASTOID].map(traceShape) },
    { role: 'muscle', paths: [MASSETER, ...NECK_MUSCLES].map(traceShape) },
    { role: 'hair', paths: [HAIR, EYEBROW].map(traceShape) },
    { role: 'hair', paths: HAIR_STRANDS.map(traceHairStrand) },
    { role: 'skin', paths: [traceCurve(EAR)] },
    { role: 'shading', paths: [traceShape(CONCHA), traceEllipse([174, 198], 4, 6)] },
    { role: 'eye', paths: [traceShape(EYE)] },
    {
      role: 'pupil',
      paths: [traceEllipse([70, 176], 3.4, 5), ...[LASH_LINE, NOSTRIL].map(traceShape)],
    },
    { role: 'lip', paths: LIPS.map(traceShape) },
    { role: 'crease', paths: [...CREASES, ...EAR_FOLDS].map(traceCurve) },
    { role: 'contour', paths: [TRAGUS, NOSE_WING, '50,252 59,253 69,250.5'].map(traceCurve) },
  ];
}

export function createHeadSidePlate(): Plate {
  const landmarks = defineLandmarks({
    glabella: ['spot between the eyebrows', 50, 153],
    hairline: ['front hairline', 62, 86],
    hairlineCorner: ['corner of the hairline', 107, 94],
    hairlineAboveEar: ['hairline above the ear', 185, 153],
    browTail: ['end of the eyebrow', 98, 157],
    eyeCorner: ['corner of the eye', 88, 176],
    beforeTragus: ['dip in front of the ear flap', 162, 198],
    beforeEarNotch: ['hollow in front of the ear notch', 161, 213],
    jawJoint: ['jaw joint', 152, 200],
    jawAngle: ['corner of the jaw', 153, 265],
    noseBridge: ['bridge of the nose', 53, 166],
    cheekArch: ['arch of the cheekbone', 122, 193],
    belowCheekArch: ['hollow under the arch', 134, 206],
    behindEarlobe: ['pit behind the earlobe', 183, 231],
    mastoid: ['bony bump', 199, 219],
    skullHollow: ['hollow under the skull', 235, 226],
  });
  const forehead = { from: landmarks.glabella, to: landmarks.hairline, cun: 3 };
  const browEyeMidpoint = {
    label: 'spot between brow tail and eye corner',
    position: interpolate(landmarks.browTail.position, landmarks.eyeCorner.position, 0.5),
  };
  const withMouthOpen = {
    landmarks: [landmarks.jawJoint],
    posture: 'Open your mouth a little to feel the hollow.',
  };

  return {
    id: 'head-side',
    title: 'Side of the head',
    caption: 'Left side of the head. The right side has the same points.',
    viewBox: createViewBox(370),
    locator: { side: 'front', position: [178, 50] },
    layers: createLayers(),
    featureBoxes: [EAR, EYEBROW].map((outline) => getBoundingBox(getPathPolygon(outline))),
    landmarks: { ...landmarks, browEyeMidpoint },
    scales: { forehead },
    placements: {
      ST8: placePointFrom(landmarks.hairlineCorner, [
        { scale: forehead, cun: 0.5, toward: 'up', wording: 'up' },
      ]),
      GB8: placePointFrom(landmarks.hairlineAboveEar, [
        { scale: forehead, cun: 1.5, toward: 'up', wording: 'straight up' },
      ]),
      'EX-HN5': placeOneFingerFrom(browEyeMidpoint, {
        scale: forehead,
        toward: 'right',
        wording: 'back',
      }),
      SI19: placePointAt(
        landmarks.beforeTragus,
        'In the dip between the ear flap and the jaw joint.',
        withMouthOpen,
      ),
      GB2: placePointAt(
        landmarks.beforeEarNotch,
        'In the hollow in front of the ear notch, below and behind the jaw joint.',
        withMouthOpen,
      ),
      ST7: placePointAt(
        landmarks.belowCheekArch,
        'In the hollow under the arch of the cheekbone.',
        {
          landmarks: [landmarks.cheekArch],
          posture: 'Keep your mouth closed.',
        },
      ),
      ST6: placeOneFingerFrom(
        landmarks.jawAngle,
        { scale: forehead, toward: landmarks.noseBridge, wording: 'forward and up' },
        { posture: 'Clench your teeth and the muscle bulges here.' },
      ),
      TE17: placePointAt(
        landmarks.behindEarlobe,
        'In the pit between the earlobe and the bony bump behind it.',
        { landmarks: [landmarks.mastoid] },
      ),
      Anmian: placePointBetween(landmarks.behindEarlobe, landmarks.skullHollow, [1, 2]),
    },
  };
}
