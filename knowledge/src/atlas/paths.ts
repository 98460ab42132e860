import {
  getDirection,
  getDistance,
  getNormal,
  interpolate,
  mirrorPoint,
  movePoint,
  type Transform,
} from './geometry';
import type { Layer, Point } from './types';

// A "point list" is a string such as "10,20 30,40! 50,60". A curve passes smoothly through every
// point, except that "!" marks a corner.

const COORDINATE_PATTERN = /(-?[\d.]+),(-?[\d.]+)/g;
const HANDLE_RATIO = 0.35;
/** The handle length, in radii, with which a cubic curve approximates a quarter circle. */
const ARC_HANDLE_RATIO = 0.5523;

function parsePoint(text: string): Point {
  return [parseFloat(text), parseFloat(text.slice(text.indexOf(',') + 1))];
}

// Runs thousands of times per plate, and array destructuring is slow without a JIT compiler.
function formatPoint(point: Point): string {
  return `${Math.round(point[0] * 10) / 10},${Math.round(point[1] * 10) / 10}`;
}

export function formatPoints(points: Point[]): string {
  return points.map(formatPoint).join(' ');
}

/** Returns a path's end and control points, which approximate its outline as a polygon. */
export function getPathPolygon(path: string): Point[] {
  return (path.match(COORDINATE_PATTERN) ?? []).map(parsePoint);
}

function traceSpline(pointList: string, isClosed: boolean): string {
  const tokens = pointList.trim().split(/\s+/);
  const points = tokens.map(parsePoint);
  const count = points.length;
  const tangents = tokens.map((token, index): Point => {
    const isEnd = !isClosed && (index === 0 || index === count - 1);
    if (isEnd || token.endsWith('!')) return [0, 0];
    return getDirection(
      getDirection(points[index], points[(index + count - 1) % count]),
      getDirection(points[index], points[(index + 1) % count]),
    );
  });
  const curves = points.slice(0, isClosed ? count : -1).map((start, index) => {
    const endIndex = (index + 1) % count;
    const end = points[endIndex];
    const handleLength = getDistance(start, end) * HANDLE_RATIO;
    const startHandle = movePoint(start, tangents[index], handleLength);
    const endHandle = movePoint(end, tangents[endIndex], -handleLength);
    return `C${formatPoint(startHandle)} ${formatPoint(endHandle)} ${formatPoint(end)}`;
  });
  return `M${formatPoint(points[0])}${curves.join('')}${isClosed ? 'Z' : ''}`;
}

export function traceCurve(pointList: string): string {
  return traceSpline(pointList, false);
}

export function traceShape(pointList: string): string {
  return traceSpline(pointList, true);
}

/** `halfPointList` is one half of the shape, and starts and ends on the plate's centre line. */
export function traceSymmetricShape(halfPointList: string): string {
  const mirroredHalf = transformPath(halfPointList, mirrorPoint).trim().split(/\s+/);
  return traceShape(`${halfPointList} ${mirroredHalf.slice(1, -1).reverse().join(' ')}`);
}

export function traceEllipse([x, y]: Point, radiusX: number, radiusY = radiusX): string {
  const formatUnitPoint = (unitX: number, unitY: number): string =>
    formatPoint([x + unitX * radiusX, y + unitY * radiusY]);
  const handle = ARC_HANDLE_RATIO;
  return [
    `M${formatUnitPoint(1, 0)}`,
    `C${formatUnitPoint(1, handle)} ${formatUnitPoint(handle, 1)} ${formatUnitPoint(0, 1)}`,
    `C${formatUnitPoint(-handle, 1)} ${formatUnitPoint(-1, handle)} ${formatUnitPoint(-1, 0)}`,
    `C${formatUnitPoint(-1, -handle)} ${formatUnitPoint(-handle, -1)} ${formatUnitPoint(0, -1)}`,
    `C${formatUnitPoint(handle, -1)} ${formatUnitPoint(1, -handle)} ${formatUnitPoint(1, 0)}Z`,
  ].join('');
}

/** Traces a straight bone with a narrow shaft and two rounded, flared ends. */
export function traceLongBone(
  base: Point,
  head: Point,
  [baseWidth, shaftWidth, headWidth]: readonly [number, number, number],
): string {
  const length = getDistance(base, head);
  const baseFraction = Math.min(baseWidth / length, 0.4);
  const headFraction = Math.min(headWidth / length, 0.4);
  const profile = [
    { fraction: 0, width: baseWidth * 0.6 },
    { fraction: baseFraction * 0.25, width: baseWidth },
    { fraction: baseFraction * 0.9, width: shaftWidth * 1.2 },
    { fraction: 0.52, width: shaftWidth },
    { fraction: 1 - headFraction * 0.9, width: shaftWidth * 1.12 },
    { fraction: 1 - headFraction * 0.36, width: headWidth },
    { fraction: 1 - headFraction * 0.04, width: headWidth * 0.55 },
  ];
  const traceEdge = (side: number): Point[] =>
    profile.map(({ fraction, width }) =>
      movePoint(interpolate(base, head, fraction), getNormal(base, head), (side * width) / 2),
    );
  return traceShape(formatPoints([...traceEdge(1), ...traceEdge(-1).reverse()]));
}

/** Traces a tapering band, such as a tendon or rib, along a centre line. */
export function traceBand(pointList: string, startWidth: number, endWidth = startWidth): string {
  const points = getPathPolygon(pointList);
  const traceEdge = (side: number): string[] =>
    points.map((point, index) => {
      const normal = getNormal(points[index - 1] ?? point, points[index + 1] ?? point);
      const width = startWidth + ((endWidth - startWidth) * index) / (points.length - 1);
      const isEnd = index === 0 || index === points.length - 1;
      return formatPoint(movePoint(point, normal, (side * width) / 2)) + (isEnd ? '!' : '');
    });
  return traceShape([...traceEdge(1), ...traceEdge(-1).reverse()].join(' '));
}

/** Transforms every coordinate of a path or point list. */
export function transformPath(path: string, transform: Transform): string {
  return path.replace(COORDINATE_PATTERN, (_, x: string, y: string) =>
    formatPoint(transform([Number(x), Number(y)])),
  );
}

export function transformLayers(layers: Layer[], transform: Transform): Layer[] {
  return layers.map(({ role, paths }) => ({
    role,
    paths: paths.map((path) => transformPath(path, transform)),
  }));
}

export function addMirroredPaths(paths: string[]): string[] {
  return paths.flatMap((path) => [path, transformPath(path, mirrorPoint)]);
}
