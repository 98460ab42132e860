import {
  doBoxesOverlap,
  doesSegmentCrossBox,
  doSegmentsCross,
  getBoundingBox,
  getDistanceToBox,
  getScanlineCrossings,
} from './geometry';
import type { Label, LayoutInput } from './labelBoxes';
import { getPathPolygon } from './paths';
import type { Box, Layer, LayerRole, Point } from './types';

const LABEL_GAP = 3;
const SCANLINE_SPACING = 6;
const FEATURE_ROLES: LayerRole[] = ['eye', 'lip', 'nail'];

/** Penalties, in plate units of leader length. */
const COSTS = {
  overlap: 10000,
  labelCrossing: 1000,
  coveredFeature: 300,
  crossedBox: 200,
  /** Per scanline. A hidden outline cuts off a finger or toe. */
  coveredOutline: 7,
  coveredSkinPerSquareUnit: 0.06,
};

function getPolygons(layers: Layer[], roles: LayerRole[]): Point[][] {
  return layers
    .filter(({ role }) => roles.includes(role))
    .flatMap(({ paths }) => paths.map(getPathPolygon));
}

/** Returns a function that computes the cost of the area and outline of `polygons` under a box. */
function createSkinCostFunction(polygons: Point[][]): (box: Box) => number {
  const crossingsByRow: number[][] = [];
  return ({ x, y, width, height }) => {
    let coveredLength = 0;
    let coveredEdgeCount = 0;
    for (let row = Math.ceil(y / SCANLINE_SPACING); row * SCANLINE_SPACING <= y + height; row++) {
      crossingsByRow[row] ??= polygons.flatMap((polygon) =>
        getScanlineCrossings(polygon, row * SCANLINE_SPACING),
      );
      const crossings = crossingsByRow[row];
      for (let index = 0; index < crossings.length; index += 2) {
        const start = crossings[index] > x ? crossings[index] : x;
        const end = crossings[index + 1] < x + width ? crossings[index + 1] : x + width;
        if (end <= start) continue;
        coveredLength += end - start;
        if (start > x) coveredEdgeCount++;
        if (end < x + width) coveredEdgeCount++;
      }
    }
    const coveredArea = coveredLength * SCANLINE_SPACING;
    return coveredArea * COSTS.coveredSkinPerSquareUnit + coveredEdgeCount * COSTS.coveredOutline;
  };
}

/** Returns a function that computes the cost of what a label and its leader hide of the picture. */
export function createOcclusionCostFunction({
  obstacles,
  drawing: { layers, featureBoxes = [] },
}: LayoutInput): (label: Label) => number {
  const getSkinCost = createSkinCostFunction(getPolygons(layers, ['skin']));
  const features = [...featureBoxes, ...getPolygons(layers, FEATURE_ROLES).map(getBoundingBox)];
  const allBoxes = [...obstacles, ...features];
  return ({ anchor, box, leader }) => {
    if (obstacles.some((other) => doBoxesOverlap(box, other, LABEL_GAP))) return COSTS.overlap;
    const coveredFeatures = features.filter((feature) => doBoxesOverlap(box, feature));
    const crossedBoxes = allBoxes.filter(
      (other) => doesSegmentCrossBox(leader, other) && getDistanceToBox(anchor, other) > 0,
    );
    return (
      getSkinCost(box) +
      coveredFeatures.length * COSTS.coveredFeature +
      crossedBoxes.length * COSTS.crossedBox
    );
  };
}

export function getConflictCost(first: Label, second: Label): number {
  if (doBoxesOverlap(first.box, second.box, LABEL_GAP)) return COSTS.overlap;
  const isCrossing =
    doSegmentsCross(first.leader, second.leader) ||
    doesSegmentCrossBox(first.leader, second.box) ||
    doesSegmentCrossBox(second.leader, first.box);
  return isCrossing ? COSTS.labelCrossing : 0;
}
