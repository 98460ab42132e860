import { createTransform, createViewBox } from '../../geometry';
import { traceBand, traceCurve, traceEllipse, traceShape, transformLayers } from '../../paths';
import { defineLandmarks, placePointAlong, placePointAt, placePointFrom } from '../../placements';
import type { Layer, Plate } from '../../types';
import { createPalmSurfaceLayers, HAND_OUTLINE, WRIST_CENTRE } from './handArtwork';

const OUTLINE = `94,1060 97,930 108,850 106,800 98,740 98,680 108,600 120,510 129,430 131,375
  ${HAND_OUTLINE} 230,375 232,430 240,510 251,600 259,680 260,745 265,795 257,840 260,910 268,1060`;

const MUSCLES = [
  '136,490! 118,590 106,690 108,780 116,860! 140,790 152,720 146,610',
  '171,535! 166,610 186,700 248,792! 212,690 187,600',
  '193,535! 198,610 221,695 251,790! 234,690 212,600',
  '225,470! 223,570 239,680 254,788! 254,690 243,590',
  '177,812! 146,852 130,920 134,1040! 226,1040! 226,920 208,852',
];

function createLayers(): Layer[] {
  return [
    { role: 'skin', paths: [traceCurve(OUTLINE)] },
    { role: 'muscle', paths: MUSCLES.map(traceShape) },
    {
      role: 'bone',
      paths: [
        traceEllipse([221, 333], 8, 10),
        traceEllipse([253, 802], 9, 14),
        traceEllipse([142, 372], 8, 16),
      ],
    },
    {
      role: 'tendon',
      paths: [
        traceBand('165,345 167,440 171,540 178,610', 11, 1),
        traceBand('188,345 190,440 193,540 205,610', 9, 1),
        traceBand('222,343 223,410 226,480 232,560', 10, 1),
        traceBand('128,324 136,348 137,400', 7, 1),
        traceShape('168,738! 170,785 166,822 156,856! 177,846 198,856! 187,820 181,783'),
      ],
    },
    ...createPalmSurfaceLayers(),
    {
      role: 'crease',
      paths: ['118,784 155,789 192,789 242,788', '140,799 180,802 220,799'].map(traceCurve),
    },
  ];
}

export function createForearmInnerPlate(): Plate {
  const transform = createTransform({
    origin: WRIST_CENTRE,
    target: [186, 188],
    scale: 0.58,
    degrees: 22,
  });
  const landmarks = defineLandmarks(
    {
      wristCrease: ['wrist crease', 177, 345],
      elbowCrease: ['elbow crease', 190, 789],
      wristCreaseRadial: ['wrist crease', 148, 345],
      elbowCreaseRadial: ['elbow crease', 156, 789],
      wristCreaseUlnar: ['wrist crease', 210, 345],
      elbowCreaseUlnar: ['inner end of the elbow crease', 240, 789],
      wristEdge: ['wrist crease', 137, 345],
      radialEdge: ['thumb side of the forearm', 135, 430],
      radialStyloid: ['bony bump on the thumb side', 143, 370],
      thumbTendon: ['thumb tendon', 129, 326],
      centralTendons: ['two central tendons', 191, 470],
      ulnarTendon: ['tendon on the little-finger side', 224, 440],
      bicepsTendon: ['biceps tendon', 177, 812],
      innerElbowBone: ['inner elbow bone', 256, 810],
    },
    transform,
  );
  const centre = { from: landmarks.wristCrease, to: landmarks.elbowCrease, cun: 12 };
  const radial = { from: landmarks.wristCreaseRadial, to: landmarks.elbowCreaseRadial, cun: 12 };
  const ulnar = { from: landmarks.wristCreaseUlnar, to: landmarks.elbowCreaseUlnar, cun: 12 };
  const betweenTendons = {
    landmarks: [landmarks.centralTendons],
    posture: 'Make a loose fist to raise the two tendons.',
  };
  const besideUlnarTendon = { landmarks: [landmarks.ulnarTendon] };

  return {
    id: 'forearm-inner',
    title: 'Inner forearm',
    caption: 'Left forearm, inner side, palm up.',
    viewBox: createViewBox(490),
    locator: { side: 'front', position: [225, 240] },
    layers: transformLayers(createLayers(), transform),
    landmarks,
    scales: { centre, radial, ulnar },
    placements: {
      HT6: placePointAlong(ulnar, 0.5, besideUlnarTendon),
      HT7: placePointAt(
        landmarks.wristCreaseUlnar,
        'On the wrist crease, just inside the tendon on the little-finger side.',
        besideUlnarTendon,
      ),
      HT5: placePointAlong(ulnar, 1, besideUlnarTendon),
      HT3: placePointAt(
        landmarks.elbowCreaseUlnar,
        'At the inner end of the elbow crease, just in front of the inner elbow bone.',
        {
          landmarks: [landmarks.innerElbowBone],
          posture: 'Bend your elbow to see where the crease ends.',
        },
      ),
      LU5: placePointAt(
        landmarks.elbowCreaseRadial,
        'On the elbow crease, on the thumb side of the biceps tendon.',
        {
          landmarks: [landmarks.bicepsTendon],
          posture: 'Bend your elbow a little to raise the tendon.',
        },
      ),
      LU6: placePointAlong(radial, 7),
      LU7: placePointFrom(
        landmarks.wristEdge,
        [{ scale: radial, cun: 1.5, toward: landmarks.radialEdge, wording: 'up the thumb side' }],
        { landmarks: [landmarks.radialStyloid] },
      ),
      LU9: placePointAt(
        landmarks.wristCreaseRadial,
        'On the wrist crease, just inside the thumb tendon.',
        { landmarks: [landmarks.thumbTendon] },
      ),
      PC4: placePointAlong(centre, 5, { posture: betweenTendons.posture }),
      PC6: placePointAlong(centre, 2, betweenTendons),
      PC7: placePointAt(
        landmarks.wristCrease,
        'On the wrist crease, between the two central tendons.',
        betweenTendons,
      ),
    },
  };
}
