import { acupoints } from '../library/acupoints';
import { createSquare, findNearest, getDistance, getDistanceToBox } from './geometry';
import { layOutLabels, type Label, type LabelRequest } from './labels';
import type { Plate, Point } from './types';

export const MARKER_RADIUS = 4;
const MAXIMUM_TAP_DISTANCE = 32;

export interface PlateMarker {
  acupointId: string;
  dots: Point[];
  label: Label;
}

/** Lays out every point of a plate with its code label. */
export function layOutPlateMarkers(plate: Plate): PlateMarker[] {
  const requests = Object.entries(plate.placements).map<LabelRequest>(([id, { dots }]) => ({
    id,
    kind: 'button',
    lines: [acupoints.getById(id).code],
    anchor: dots[0],
  }));
  const obstacles = Object.values(plate.placements)
    .flatMap(({ dots }) => dots)
    .map((dot) => createSquare(dot, MARKER_RADIUS + 1));
  return layOutLabels(requests, obstacles, plate).map((label) => ({
    acupointId: label.id,
    dots: plate.placements[label.id].dots,
    label,
  }));
}

/** Finds the marker whose dot or label is nearest. Points that share a spot differ by label. */
export function findMarkerAt(markers: PlateMarker[], position: Point): PlateMarker | undefined {
  const getMarkerDistance = ({ dots, label }: PlateMarker): number =>
    Math.min(
      getDistanceToBox(position, label.box),
      ...dots.map((dot) => getDistance(position, dot)),
    );
  return findNearest(markers, getMarkerDistance, MAXIMUM_TAP_DISTANCE);
}
