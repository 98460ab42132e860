import { createViewBox } from '../../geometry';
import { traceBand, traceCurve, traceLongBone, traceShape } from '../../paths';
import { defineLandmarks, placePointAt, placePointFrom } from '../../placements';
import type { Landmark, Layer, Placement, Plate } from '../../types';
import { createToeSurfaceLayers, TOE_OUTLINE } from './toeArtwork';

const OUTLINE = `109,490 114,440 113,402 106,372 108,346 104,305 97,250 88,196 ${TOE_OUTLINE}
  240,220 236,275 226,325 221,355 226,384 219,412 217,445 222,490`;

const ANKLE_BONES = [
  '111,264 126,261 140,260 143,276 141,293 128,297 116,293',
  '146,270 162,269 163,281 160,292 146,292',
  '166,268 183,269 182,286 176,301 164,295 166,282',
  '187,273 201,276 216,290 212,308 206,326 184,322 180,306 186,290',
  '119,302 140,297 160,297 175,307 174,319 150,315 130,321 118,316',
  '132,325 150,319 171,324 182,338 190,354 162,353 136,353 133,340',
  '134,490 133,430 124,395 114,374 119,358 130,359 142,362 168,360 191,363 193,385 183,425 179,490',
  '198,490 198,430 197,392 198,367 208,361 218,382 212,408 209,440 210,490',
];

function traceToeBones(): string[] {
  return [
    traceLongBone([126, 259], [107, 148], [35, 22, 36]),
    traceLongBone([154, 267], [148, 142], [22, 13, 20]),
    traceLongBone([174, 265], [174, 149], [20, 12, 18]),
    traceLongBone([193, 271], [198, 162], [19, 11, 17]),
    traceLongBone([216, 286], [226, 181], [27, 12, 18]),
    traceLongBone([107, 146], [107, 90], [32, 19, 26]),
    traceLongBone([148, 140], [148, 84], [17, 9, 13]),
    traceLongBone([174, 147], [176, 93], [16, 8, 12]),
    traceLongBone([198, 160], [203, 106], [15, 8, 12]),
    traceLongBone([226, 179], [228, 129], [15, 8, 12]),
  ];
}

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceCurve(OUTLINE)] },
    { role: 'bone', paths: [...ANKLE_BONES.map(traceShape), ...traceToeBones()] },
    {
      role: 'tendon',
      paths: [
        traceBand('156,490 151,360 126,260 110,170 107,100', 10, 4),
        traceBand('174,490 173,350 157,260 149,170 148,100', 5, 2),
        traceBand('177,490 177,350 174,260 174,175 176,108', 5, 2),
        traceBand('180,490 180,350 190,265 197,185 202,120', 5, 2),
        traceBand('183,490 183,352 198,268 217,198 228,142', 5, 2),
      ],
    },
    ...createToeSurfaceLayers(),
  ];
}

export function createFootTopPlate(): Plate {
  const landmarks = defineLandmarks({
    bigNailCorner: ['inner base corner of the nail', 94, 63],
    littleNailCorner: ['outer base corner of the nail', 234, 113],
    firstWeb: ['web of the big and second toes', 132, 107],
    behindFirstWeb: ['skin just behind the web', 132, 120],
    behindSecondWeb: ['skin just behind the web', 162, 119],
    behindFourthWeb: ['skin just behind the web', 212, 147],
    toeJoints: ['gap between the toe joints', 132, 163],
    firstHollow: ['dip in the groove', 137, 208],
    firstJunction: ['meeting of the two bones', 141, 241],
    secondHollow: ['end of the groove', 163, 229],
    secondJunction: ['meeting of the two bones', 164, 252],
    fourthHollow: ['dip before the bones meet', 212, 244],
    littleToeTendon: ['little toe’s tendon', 217, 198],
    ankleHollow: ['hollow at the front of the ankle', 164, 366],
    bigToeTendon: ['big toe’s tendon', 142, 320],
    innerAnkle: ['inner ankle bone', 107, 370],
    outerAnkle: ['outer ankle bone', 225, 382],
  });
  // The standard has no proportional measure for the top of the foot; this is four finger widths.
  const ankleWidth = { from: landmarks.innerAnkle, to: landmarks.outerAnkle, cun: 3 };
  // A 0.1 cun ruler is omitted because the dot would cover it.
  const placeBesideNail = (
    corner: Landmark,
    toward: 'left' | 'right',
    description: string,
  ): Placement => ({
    ...placePointFrom(corner, [{ scale: ankleWidth, cun: 0.1, toward, wording: 'to the side' }]),
    rulers: [],
    description,
  });
  const placeInFirstGroove = (cun: number, guide: Landmark): Placement =>
    placePointFrom(
      landmarks.toeJoints,
      [{ scale: ankleWidth, cun, toward: landmarks.firstJunction, wording: 'towards the ankle' }],
      { landmarks: [guide] },
    );

  return {
    id: 'foot-top',
    title: 'Top of the foot',
    caption: 'Right foot from above, toes pointing away from you.',
    viewBox: createViewBox(440),
    locator: { side: 'front', position: [136, 512] },
    layers: createLayers(),
    landmarks,
    scales: { ankleWidth },
    placements: {
      SP1: placeBesideNail(
        landmarks.bigNailCorner,
        'left',
        'Just beside the base of the big toenail, at the corner facing the other foot.',
      ),
      BL67: placeBesideNail(
        landmarks.littleNailCorner,
        'right',
        'Just beside the base of the little toenail, at its outer corner.',
      ),
      LR2: placePointAt(
        landmarks.behindFirstWeb,
        'Just behind the web of the big and second toes.',
      ),
      ST44: placePointAt(
        landmarks.behindSecondWeb,
        'Just behind the web of the second and third toes.',
      ),
      GB43: placePointAt(
        landmarks.behindFourthWeb,
        'Just behind the web of the fourth and little toes.',
      ),
      LR3: placePointAt(
        landmarks.firstHollow,
        'In the groove behind the big and second toes, in the dip before the two bones meet.',
        { landmarks: [landmarks.firstJunction] },
      ),
      '66.03': placeInFirstGroove(0.5, landmarks.firstWeb),
      '66.04': placeInFirstGroove(1.5, landmarks.firstJunction),
      '66.05': placePointAt(
        landmarks.secondHollow,
        'At the end of the groove behind the second and third toes, where the two bones meet.',
        { landmarks: [landmarks.secondJunction] },
      ),
      GB41: placePointAt(
        landmarks.fourthHollow,
        'In the dip before the two outer bones meet, on the outer side of the little toe’s tendon.',
        {
          landmarks: [landmarks.littleToeTendon],
        },
      ),
      ST41: placePointAt(
        landmarks.ankleHollow,
        'In the hollow at the front of the ankle, on the outer side of the big toe’s tendon.',
        {
          landmarks: [landmarks.bigToeTendon],
          posture: 'Pull your foot and toes up to raise the tendons.',
        },
      ),
    },
  };
}
