import { removeDuplicates } from '../arrays';
import { acupoints } from '../library/acupoints';
import { createSquare, findNearest, getDistance, getDistanceToBox } from './geometry';
import {
  getAnnotationBoxes,
  positionLabels,
  type Label,
  type LabelRequest,
  type LayoutInput,
} from './labelBoxes';
import { LABEL_POSITIONS } from './labelPositions';
import type { Plate, Point } from './types';

export const MARKER_RADIUS = 4;
const LANDMARK_RADIUS = 1;
const MAX_TAP_DISTANCE = 32;

export interface PlateMarker {
  acupointId: string;
  dots: Point[];
  label: Label;
}

function listLabelRequests({ placements }: Plate): LabelRequest[] {
  return Object.entries(placements).map(([id, { dots }]) => ({
    id,
    kind: 'button',
    lines: [acupoints.getById(id).code],
    anchor: dots[0],
  }));
}

export function createMapLayoutInput(plate: Plate): LayoutInput {
  const dotBoxes = Object.values(plate.placements)
    .flatMap(({ dots }) => dots)
    .map((dot) => createSquare(dot, MARKER_RADIUS + 1));
  const landmarkPositions = Object.values(plate.placements).flatMap(({ landmarks }) =>
    landmarks.map(({ position }) => position),
  );
  const obstacles = [
    ...dotBoxes,
    ...removeDuplicates(landmarkPositions).map((position) =>
      createSquare(position, LANDMARK_RADIUS),
    ),
    ...getAnnotationBoxes(plate),
  ];
  return { requests: listLabelRequests(plate), obstacles, drawing: plate };
}

/** Returns every point of a plate with its code label. */
export function getPlateMarkers(plate: Plate): PlateMarker[] {
  return positionLabels(listLabelRequests(plate), LABEL_POSITIONS[plate.id]).map((label) => ({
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
  return findNearest(markers, getMarkerDistance, MAX_TAP_DISTANCE);
}
