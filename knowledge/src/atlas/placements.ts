import { removeDuplicatesBy } from '../arrays';
import { capitalize } from '../formatting';
import {
  getDirection,
  getDistance,
  interpolate,
  mirrorPoint,
  movePoint,
  type Transform,
} from './geometry';
import { wrapLabel } from './labels';
import { describeExactFraction, describeFingerWidths, describeFraction } from './measurements';
import type { CunScale, Landmark, Placement, Point, Ruler } from './types';

/** Above this length, stacked finger widths drift, so the ruler's label adds the fraction. */
const LONG_RULER_CUN = 3;

/** Four fingers are 3 cun wide. */
const FINGER_WIDTH_CUN = 0.75;

const DIRECTIONS = { up: [0, -1], down: [0, 1], left: [-1, 0], right: [1, 0] } as const;

interface PlacementOptions {
  /** Landmarks to label besides the one that is measured from. */
  landmarks?: Landmark[];
  posture?: string;
}

export interface Step {
  scale: CunScale;
  cun: number;
  /** A landmark to head for, or a direction on the plate. */
  toward: Landmark | keyof typeof DIRECTIONS;
  /** The direction in the reader's terms, such as "out to the side". */
  wording: string;
}

export function defineLandmarks<Name extends string>(
  definitions: Record<Name, readonly [label: string, x: number, y: number]>,
  transform: Transform = (point) => point,
): Record<Name, Landmark> {
  const entries = (Object.keys(definitions) as Name[]).map((name) => {
    const [label, x, y] = definitions[name];
    return [name, { label, position: transform([x, y]) }];
  });
  return Object.fromEntries(entries);
}

/** Returns the length of one cun in plate units. */
export function getCunLength({ from, to, cun }: CunScale): number {
  return getDistance(from.position, to.position) / cun;
}

function getTickFractions(unitCount: number): number[] {
  return [...Array.from({ length: Math.ceil(unitCount) }, (_, index) => index / unitCount), 1];
}

function createCunRuler(start: Point, end: Point, cun: number, wording: string): Ruler {
  const fingerWidths = describeFingerWidths(cun);
  return {
    start,
    end,
    tickFractions: getTickFractions(cun),
    labelLines: [`${cun} cun`, fingerWidths.label],
    description: `${cun} cun (${fingerWidths.words}) ${wording}`,
  };
}

function createPlacement(
  dots: Point[],
  origins: Landmark[],
  rulers: Ruler[],
  { landmarks = [], posture }: PlacementOptions = {},
): Placement {
  return { dots, landmarks: [...origins, ...landmarks], rulers, posture };
}

/** Places a point that the standard defines by a landmark alone. `description` is a sentence. */
export function placePointAt(
  landmark: Landmark,
  description: string,
  options?: PlacementOptions,
): Placement {
  return { ...createPlacement([landmark.position], [landmark], [], options), description };
}

/** Places a point `cun` from `scale.from`, on the line to `scale.to`. */
export function placePointAlong(
  scale: CunScale,
  cun: number,
  options?: PlacementOptions,
): Placement {
  const { from, to } = scale;
  const dot = interpolate(from.position, to.position, cun / scale.cun);
  const isLong = cun > LONG_RULER_CUN;
  const fraction = isLong
    ? describeFraction(cun / scale.cun)
    : describeExactFraction(cun / scale.cun);
  const heading = fraction ? `${fraction.words} to` : 'towards';
  const wording = `from the ${from.label}, ${heading} the ${to.label}`;
  const ruler = createCunRuler(from.position, dot, cun, wording);
  if (!fraction || !isLong) return createPlacement([dot], [from], [ruler], options);
  const labelLines = [...ruler.labelLines, ...wrapLabel(fraction.label)];
  return createPlacement([dot], [from, to], [{ ...ruler, labelLines }], options);
}

/** Places a point by consecutive measured steps from `origin`, with one ruler for each. */
export function placePointFrom(
  origin: Landmark,
  steps: Step[],
  options?: PlacementOptions,
): Placement {
  const rulers: Ruler[] = [];
  let position = origin.position;
  for (const { scale, cun, toward, wording } of steps) {
    const direction =
      typeof toward === 'string' ? DIRECTIONS[toward] : getDirection(position, toward.position);
    const end = movePoint(position, direction, cun * getCunLength(scale));
    const source = rulers.length === 0 ? ` from the ${origin.label}` : '';
    rulers.push(createCunRuler(position, end, cun, wording + source));
    position = end;
  }
  return createPlacement([position], [origin], rulers, options);
}

/** `toward` is the side of the picture that carries the ruler and the code label. */
export function createLateralStep(scale: CunScale, cun: number, toward: 'left' | 'right'): Step {
  return { scale, cun, toward, wording: 'out to each side' };
}

/** Places a point that the standard measures in a finger width instead of cun. */
export function placeOneFingerFrom(
  origin: Landmark,
  step: Omit<Step, 'cun'>,
  options?: PlacementOptions,
): Placement {
  const placement = placePointFrom(origin, [{ ...step, cun: FINGER_WIDTH_CUN }], options);
  const ruler = {
    ...placement.rulers[0],
    labelLines: ['1 finger'],
    description: `one finger width ${step.wording} from the ${origin.label}`,
  };
  return { ...placement, rulers: [ruler] };
}

/** Places a point `part / whole` of the way between two landmarks. */
export function placePointBetween(
  from: Landmark,
  to: Landmark,
  [part, whole]: readonly [number, number],
  options?: PlacementOptions,
): Placement {
  const fraction = describeExactFraction(part / whole);
  if (!fraction) throw new Error(`${part}/${whole} is not a simple fraction`);
  const dot = interpolate(from.position, to.position, part / whole);
  const ruler: Ruler = {
    start: from.position,
    end: to.position,
    tickFractions: getTickFractions(whole),
    labelLines: [capitalize(fraction.label)],
    labelAnchor: dot,
    description: `${fraction.words} from the ${from.label} to the ${to.label}`,
  };
  return createPlacement([dot], [from, to], [ruler], options);
}

/** Places `dotCount` dots that divide the line between two landmarks into equal parts. */
export function placeDotsEvenly(
  from: Landmark,
  to: Landmark,
  dotCount: number,
  options?: PlacementOptions,
): Placement {
  const ruler: Ruler = {
    start: from.position,
    end: to.position,
    tickFractions: getTickFractions(dotCount + 1),
    labelLines: [`${dotCount + 1} equal parts`],
    description: `${dotCount} spots, evenly spaced between the ${from.label} and the ${to.label}`,
  };
  const dots = ruler.tickFractions
    .slice(1, -1)
    .map((fraction) => interpolate(from.position, to.position, fraction));
  return createPlacement(dots, [from, to], [ruler], options);
}

/** Joins the parts of a point with several dots. Repeated labels and rulers appear once. */
export function combinePlacements(parts: Placement[], options?: PlacementOptions): Placement {
  const dots = parts.flatMap((part) => part.dots);
  const landmarks = parts.flatMap((part) => part.landmarks);
  const rulers = parts.flatMap((part) => part.rulers);
  return createPlacement(
    dots,
    removeDuplicatesBy(landmarks, ({ label }) => label),
    removeDuplicatesBy(rulers, ({ labelLines }) => labelLines.join()),
    options,
  );
}

/** Adds the opposite side's dots, on a plate whose centre line is the body's midline. */
export function addMirroredDots(placement: Placement): Placement {
  return { ...placement, dots: [...placement.dots, ...placement.dots.map(mirrorPoint)] };
}
