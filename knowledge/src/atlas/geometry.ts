import type { Box, Point } from './types';

export const PLATE_WIDTH = 320;

export type Transform = (point: Point) => Point;

export function createViewBox(height: number): Box {
  return { x: 0, y: 0, width: PLATE_WIDTH, height };
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function getDistance(start: Point, end: Point): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function interpolate(start: Point, end: Point, fraction: number): Point {
  return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
}

/** Returns the unit vector from `start` to `end`, or the zero vector if they coincide. */
export function getDirection(start: Point, end: Point): Point {
  const length = getDistance(start, end) || 1;
  return [(end[0] - start[0]) / length, (end[1] - start[1]) / length];
}

export function getNormal(start: Point, end: Point): Point {
  const [x, y] = getDirection(start, end);
  return [-y, x];
}

export function movePoint(point: Point, direction: Point, distance: number): Point {
  return [point[0] + direction[0] * distance, point[1] + direction[1] * distance];
}

/** Reflects a point in the plate's vertical centre line. */
export function mirrorPoint(point: Point): Point {
  return [PLATE_WIDTH - point[0], point[1]];
}

/** Scales and rotates (clockwise) about `origin`, then moves `origin` to `target`. */
export function createTransform(options: {
  origin: Point;
  target: Point;
  scale: number;
  degrees?: number;
}): Transform {
  const { origin, target, scale, degrees = 0 } = options;
  const cosine = Math.cos((degrees * Math.PI) / 180) * scale;
  const sine = Math.sin((degrees * Math.PI) / 180) * scale;
  return (point) => {
    const x = point[0] - origin[0];
    const y = point[1] - origin[1];
    return [target[0] + x * cosine - y * sine, target[1] + x * sine + y * cosine];
  };
}

export function createSquare([x, y]: Point, radius: number): Box {
  return { x: x - radius, y: y - radius, width: radius * 2, height: radius * 2 };
}

/** Moves `box` the shortest way to lie at least `margin` inside `bounds`. */
export function clampBox(box: Box, bounds: Box, margin = 0): Box {
  return {
    ...box,
    x: clamp(box.x, bounds.x + margin, bounds.x + bounds.width - box.width - margin),
    y: clamp(box.y, bounds.y + margin, bounds.y + bounds.height - box.height - margin),
  };
}

export function getNearestPointInBox([x, y]: Point, box: Box): Point {
  return [clamp(x, box.x, box.x + box.width), clamp(y, box.y, box.y + box.height)];
}

export function getDistanceToBox(point: Point, box: Box): number {
  return getDistance(point, getNearestPointInBox(point, box));
}

export function doBoxesOverlap(first: Box, second: Box, gap = 0): boolean {
  return (
    first.x < second.x + second.width + gap &&
    second.x < first.x + first.width + gap &&
    first.y < second.y + second.height + gap &&
    second.y < first.y + first.height + gap
  );
}

export interface Segment {
  start: Point;
  end: Point;
}

function getCrossProduct({ start, end }: Segment, point: Point): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

function areOnOppositeSides(segment: Segment, first: Point, second: Point): boolean {
  return getCrossProduct(segment, first) * getCrossProduct(segment, second) < 0;
}

export function doSegmentsCross(first: Segment, second: Segment): boolean {
  return (
    areOnOppositeSides(first, second.start, second.end) &&
    areOnOppositeSides(second, first.start, first.end)
  );
}

/** A segment that passes through a box crosses one of its diagonals. */
export function doesSegmentCrossBox(segment: Segment, { x, y, width, height }: Box): boolean {
  return (
    doSegmentsCross(segment, { start: [x, y], end: [x + width, y + height] }) ||
    doSegmentsCross(segment, { start: [x + width, y], end: [x, y + height] })
  );
}

/** Returns the x coordinates, ascending, at which the outline of `polygon` crosses height `y`. */
export function getScanlineCrossings(polygon: Point[], y: number): number[] {
  const crossings: number[] = [];
  polygon.forEach((start, index) => {
    const end = polygon[(index + 1) % polygon.length];
    if (start[1] > y === end[1] > y) return;
    crossings.push(interpolate(start, end, (y - start[1]) / (end[1] - start[1]))[0]);
  });
  return crossings.sort((left, right) => left - right);
}

export function isInsidePolygon([x, y]: Point, polygon: Point[]): boolean {
  return getScanlineCrossings(polygon, y).filter((crossing) => x < crossing).length % 2 === 1;
}

export function getBoundingBox(points: Point[]): Box {
  const xValues = points.map((point) => point[0]);
  const yValues = points.map((point) => point[1]);
  const x = Math.min(...xValues);
  const y = Math.min(...yValues);
  return { x, y, width: Math.max(...xValues) - x, height: Math.max(...yValues) - y };
}

/** Returns the item at the smallest distance, if that is below `maximumDistance`. */
export function findNearest<Item>(
  items: readonly Item[],
  getItemDistance: (item: Item) => number,
  maximumDistance: number,
): Item | undefined {
  const distances = items.map(getItemDistance);
  const minimum = Math.min(...distances);
  return minimum < maximumDistance ? items[distances.indexOf(minimum)] : undefined;
}
