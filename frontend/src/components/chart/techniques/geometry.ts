import {
  createSquare,
  createTransform,
  getDirection,
  getNormal,
  interpolate,
  mirrorPoint,
  movePoint,
} from '@fragrant-path/knowledge/atlas/geometry';
import {
  formatPoints,
  getPathPolygon,
  traceCurve,
  transformLayers,
} from '@fragrant-path/knowledge/atlas/paths';
import { plates } from '@fragrant-path/knowledge/atlas/plates';
import type { Box, Layer, Point } from '@fragrant-path/knowledge/atlas/types';

const ARROWHEAD_LENGTH = 6;
const ARROWHEAD_HALF_WIDTH = 3.5;
const CIRCLE_POINT_COUNT = 11;
const CIRCLE_STEP_RADIANS = Math.PI / 6;
const CIRCLE_START_RADIANS = -Math.PI / 3;
const OBSTACLE_RADIUS = 6;
const OBSTACLE_FRACTIONS = [0, 0.25, 0.5, 0.75];

type TransformOptions = Parameters<typeof createTransform>[0];

interface PlateView {
  layers: Layer[];
  getDots: (acupointId: string) => Point[];
}

/** Returns an atlas plate's artwork, without measuring guides, and its acupoint positions. */
export function createPlateView(
  plateId: string,
  options: TransformOptions = { origin: [0, 0], target: [0, 0], scale: 1 },
): PlateView {
  const { layers, placements } = plates.getById(plateId);
  const transform = createTransform(options);
  return {
    layers: transformLayers(
      layers.filter(({ role }) => role !== 'guide'),
      transform,
    ),
    getDots: (acupointId) =>
      placements[acupointId].dots.map(transform).sort((left, right) => left[0] - right[0]),
  };
}

export function parseArrows(...pointLists: string[]): Point[][] {
  return pointLists.map(getPathPolygon);
}

export function addMirroredArrows(arrows: Point[][]): Point[][] {
  return arrows.flatMap((arrow) => [arrow, arrow.map(mirrorPoint)]);
}

export function createClockwiseArrow(centre: Point, radius: number): Point[] {
  return Array.from({ length: CIRCLE_POINT_COUNT }, (_, index) => {
    const angle = CIRCLE_START_RADIANS + index * CIRCLE_STEP_RADIANS;
    return movePoint(centre, [Math.cos(angle), Math.sin(angle)], radius);
  });
}

export function traceArrow(points: Point[]): { shaft: string; head: string } {
  const [previous, end] = points.slice(-2);
  const normal = getNormal(previous, end);
  const corners = [
    movePoint(end, normal, ARROWHEAD_HALF_WIDTH),
    movePoint(end, getDirection(previous, end), ARROWHEAD_LENGTH),
    movePoint(end, normal, -ARROWHEAD_HALF_WIDTH),
  ];
  return { shaft: traceCurve(formatPoints(points)), head: `M${formatPoints(corners)}Z` };
}

/** Returns boxes along a polyline, for labels to stay clear of. */
export function createObstacles(points: Point[]): Box[] {
  return points.flatMap((point, index) =>
    OBSTACLE_FRACTIONS.map((fraction) =>
      createSquare(interpolate(point, points[index + 1] ?? point, fraction), OBSTACLE_RADIUS),
    ),
  );
}
