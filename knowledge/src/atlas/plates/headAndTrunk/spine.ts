import { createSquare, type Transform } from '../../geometry';
import { defineLandmarks } from '../../placements';
import type { CunScale, Landmark, Plate } from '../../types';

/** The y coordinate of each spinous process in the trunk's frame, from the top down. */
export const SPINE_LEVELS = {
  C2: 134,
  C3: 144,
  C4: 153,
  C5: 162,
  C6: 171,
  C7: 184,
  T1: 200,
  T2: 216,
  T3: 233,
  T4: 252,
  T5: 271,
  T6: 291,
  T7: 311,
  T8: 330,
  T9: 349,
  T10: 367,
  T11: 385,
  T12: 403,
  L1: 425,
  L2: 448,
  L3: 471,
  L4: 495,
  L5: 516,
};

export type Vertebra = keyof typeof SPINE_LEVELS;

/**
 * The vertebrae that can be identified by touch, from which the others are counted. A dashed guide
 * marks each one's level, and extends `guideRadius` to each side of the midline.
 */
export const REFERENCE_LEVELS: { vertebra: Vertebra; guideRadius: number }[] = [
  { vertebra: 'C7', guideRadius: 20 },
  { vertebra: 'T3', guideRadius: 48 },
  { vertebra: 'T7', guideRadius: 60 },
  { vertebra: 'L4', guideRadius: 76 },
];

const ANNOTATION_OFFSET = 12;
const SPINOUS_PROCESS_RADIUS = 6;

/** Names each of `vertebrae` at the right-hand end of its guide, and keeps labels off the bone. */
export function annotateLevels(
  vertebrae: Vertebra[],
  transform: Transform,
): Pick<Plate, 'annotations' | 'featureBoxes'> {
  const levels = REFERENCE_LEVELS.filter(({ vertebra }) => vertebrae.includes(vertebra));
  return {
    annotations: levels.map(({ vertebra, guideRadius }) => ({
      label: vertebra,
      position: transform([160 + guideRadius + ANNOTATION_OFFSET, SPINE_LEVELS[vertebra]]),
    })),
    featureBoxes: vertebrae.map((vertebra) =>
      createSquare(transform([160, SPINE_LEVELS[vertebra]]), SPINOUS_PROCESS_RADIUS),
    ),
  };
}

export function defineSpinousProcess(vertebra: Vertebra, transform: Transform): Landmark {
  return { label: `${vertebra} bump`, position: transform([160, SPINE_LEVELS[vertebra]]) };
}

export function defineGapBelow(vertebra: Exclude<Vertebra, 'L5'>, transform: Transform): Landmark {
  const levels = Object.values(SPINE_LEVELS);
  const index = levels.indexOf(SPINE_LEVELS[vertebra]);
  const y = (levels[index] + levels[index + 1]) / 2;
  return { label: `gap below ${vertebra}`, position: transform([160, y]) };
}

/** The medial borders of the scapulae are 6 cun apart. */
export function defineBackScale(transform: Transform): CunScale {
  const borders = defineLandmarks(
    {
      from: ['edge of the left shoulder blade', 112, SPINE_LEVELS.T3],
      to: ['edge of the right shoulder blade', 208, SPINE_LEVELS.T3],
    },
    transform,
  );
  return { ...borders, cun: 6 };
}
