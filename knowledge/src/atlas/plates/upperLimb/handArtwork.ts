import { createTransform, getDirection, movePoint } from '../../geometry';
import { getPathPolygon, traceCurve, traceLongBone, traceShape, transformPath } from '../../paths';
import type { CunScale, Layer, Point } from '../../types';

// The hand and forearm plates share these coordinates: fingers up, thumb to the left, the wrist
// crease at y = 345 and the elbow crease at y = 789, so that 1 cun is 37 units.

export const WRIST_CENTRE: Point = [180, 345];

/** The thumb is 1 cun wide at its end joint. */
export const THUMB_WIDTH: CunScale = {
  from: { label: 'outer edge of the thumb', position: [45, 226] },
  to: { label: 'inner edge of the thumb', position: [75, 204] },
  cun: 1,
};

/** From the thumb side of the wrist, round the five digits, to the little-finger side. */
export const HAND_OUTLINE = `131,345 123,327 104,308 84,287 70,266 58,245 44,226 33,207 24,191
  24,177 35,171 49,177 63,190 76,204 88,220 100,231 109,227 112,211 111,190 110,165 108,142
  105,119 103,98 101,78 99,57 102,45 111,40 121,43 127,54 131,75 135,95 139,115 143,137 147,157
  150,162 153,157 153,130 153,105 154,82 155,59 156,37 160,25 170,21 180,25 184,37 185,59 186,82
  187,105 187,130 187,157 190,163 193,158 195,137 198,115 202,93 205,72 209,52 215,41 224,38
  233,43 236,55 234,76 232,97 230,119 226,145 223,172 225,179 229,175 234,160 239,146 245,131
  250,117 257,100 264,91 273,90 280,97 280,108 275,126 271,141 266,156 259,178 254,200 253,222
  251,255 246,290 237,322 230,345`;

export const HAND_AND_WRIST_OUTLINE = `124,440 131,370 ${HAND_OUTLINE} 231,370 237,440`;

/** The arm with its elbow bent, so that the upper arm leaves to the left. */
export const BENT_ARM_OUTLINE = `-330,960 -160,858 -60,800 20,772 66,767 86,756 94,725 98,675
  108,600 121,510 129,430 131,375 ${HAND_OUTLINE} 232,368 232,405 237,480 247,580 254,680 256,770
  256,822 243,855 208,874 130,916 40,968 -100,1040 -260,1130`;

/** Each finger's joints: the base of its metacarpal, its three knuckles and its tip. */
const FINGERS = [
  { joints: '157,304 133,190 122,117 116,77 111,40', scale: 0.98 },
  { joints: '177,302 170,184 170,105 170,59 170,21', scale: 1 },
  { joints: '195,303 203,192 214,117 220,74 224,38', scale: 0.95 },
  { joints: '213,307 234,208 253,151 263,121 273,90', scale: 0.84 },
];
const THUMB_JOINTS = '138,317 90,262 60,215 28,173';
const THUMB_SCALE = 1.12;

const NAIL = '-8,6 0,3 8,6 9,15 7,23 0,26 -7,23 -9,15';

/** Copies a path drawn about (0,0) for an upright digit onto the `joint` that follows `previous`. */
function alignToJoint(path: string, previous: Point, joint: Point, scale: number): string {
  const [x, y] = getDirection(previous, joint);
  const degrees = (Math.atan2(x, -y) * 180) / Math.PI;
  return transformPath(path, createTransform({ origin: [0, 0], target: joint, scale, degrees }));
}

function repeatOnFingers(jointIndex: number, paths: string[]): string[] {
  return FINGERS.flatMap(({ joints, scale }) => {
    const [previous, joint] = getPathPolygon(joints).slice(jointIndex - 1);
    return paths.map((path) => alignToJoint(path, previous, joint, scale));
  });
}

function alignToThumb(jointIndex: number, paths: string[]): string[] {
  const [previous, joint] = getPathPolygon(THUMB_JOINTS).slice(jointIndex - 1);
  return paths.map((path) => alignToJoint(path, previous, joint, THUMB_SCALE));
}

const DIGITS = [...FINGERS, { joints: THUMB_JOINTS, scale: THUMB_SCALE }];

export function traceMetacarpals(): string[] {
  return DIGITS.map(({ joints, scale }) => {
    const [base, knuckle] = getPathPolygon(joints);
    return traceLongBone(base, knuckle, [18 * scale, 11 * scale, 21 * scale]);
  });
}

export function traceHandBones(): string[] {
  const firstPhalanges = DIGITS.map(({ joints, scale }) => {
    const [, knuckle, middleJoint] = getPathPolygon(joints);
    const base = movePoint(knuckle, getDirection(knuckle, middleJoint), 3);
    return traceLongBone(base, middleJoint, [20 * scale, 11 * scale, 16 * scale]);
  });
  return [...traceCarpalBones(), ...traceMetacarpals(), ...firstPhalanges];
}

function traceCarpalBones(): string[] {
  return [
    '137,323 146,311 155,314 154,325 144,330',
    '157,309 168,307 170,319 159,323',
    '173,306 187,306 189,322 181,329 173,322',
    '192,307 206,309 217,313 211,324 194,326',
    '148,334 158,327 170,326 175,334 168,343 155,342',
    '179,333 191,329 199,335 195,345 180,345',
    '202,330 216,326 220,334 212,343 203,340',
  ].map(traceShape);
}

export function createPalmSurfaceLayers(): Layer[] {
  const pads = [
    '158,334! 158,298 143,262 116,242 96,250 92,274 112,302 134,326',
    '198,334! 199,296 214,258 238,238 246,256 240,294 226,326',
  ];
  const palmCreases = [
    '252,226 222,222 190,212 165,198 151,180',
    '112,213 142,221 178,238 216,260',
    '112,217 138,236 160,268 170,304 171,334',
    '135,343 156,345 180,345 205,345 227,344',
    '142,357 180,360 220,357',
    '72,262 85,246 100,236',
    '114,165 129,160 144,160',
    '156,158 170,156 184,158',
    '196,162 208,163 220,168',
    '231,180 243,183 254,190',
  ];
  const doubleCrease = ['-13,-1 0,-2 13,-1', '-11,3 0,3 11,3'].map(traceCurve);
  return [
    { role: 'shading', paths: pads.map(traceShape) },
    {
      role: 'crease',
      paths: [
        ...palmCreases.map(traceCurve),
        ...repeatOnFingers(2, doubleCrease),
        ...repeatOnFingers(3, [traceCurve('-11,0 0,1 11,0')]),
        ...alignToThumb(2, doubleCrease),
      ],
    },
  ];
}

export function createHandBackSurfaceLayers(): Layer[] {
  const nail = [traceShape(NAIL)];
  const wrinkles = ['-8,-4 0,-6 8,-4', '-10,0 10,0', '-8,4 0,6 8,4'].map(traceCurve);
  return [
    {
      role: 'tendon',
      paths: [
        traceShape('84,270! 106,301 125,325 133,347 139,400! 138,346 130,322 109,299'),
        traceShape('96,264! 122,297 144,325 154,351 164,400! 159,349 149,322 125,295'),
        traceShape(
          '148,250! 172,310 179,345 185,405! 191,345 192,310 200,245! 185,308! 173,240! 179,310!',
        ),
      ],
    },
    { role: 'nail', paths: [...repeatOnFingers(4, nail), ...alignToThumb(3, nail)] },
    {
      role: 'crease',
      paths: [
        ...repeatOnFingers(2, wrinkles),
        ...repeatOnFingers(3, ['-7,-1 0,-2 7,-1', '-6,2 0,3 6,2'].map(traceCurve)),
        ...alignToThumb(2, wrinkles),
        ...['140,344 162,346 188,345 226,344', '105,232 110,242 113,254'].map(traceCurve),
      ],
    },
  ];
}

/** The radius, ulna and humerus inside `BENT_ARM_OUTLINE`. */
export function traceBentArmBones(): string[] {
  return [
    `138,350 160,353 192,353 195,366 182,392 176,440 174,540 181,660 190,750 197,780 192,790
      168,790 163,780 168,752 157,660 149,540 149,440 144,392 137,368`,
    `203,356 216,353 225,349 227,366 223,392 225,460 233,580 241,700 247,780 248,825 238,848
      222,846 224,818 205,790 212,750 213,690 209,580 206,460 206,392 200,370`,
    `-300,1020! -60,888 90,826 150,802 182,795 207,804 216,826 203,848 168,853 104,864 -46,922
      -284,1052!`,
  ].map(traceShape);
}
