import { getFigure } from '../src/atlas/figures';
import { getDistance } from '../src/atlas/geometry';
import { getCunLength } from '../src/atlas/placements';

export function getDots(acupointId: string) {
  return getFigure(acupointId).placement.dots;
}

export function getLandmarkPosition(acupointId: string, landmarkName: string) {
  return getFigure(acupointId).plate.landmarks[landmarkName].position;
}

/** Measures from a landmark of the point's plate to the point's first dot. */
export function measureCun(acupointId: string, landmarkName: string, scaleName: string) {
  const distance = getDistance(
    getLandmarkPosition(acupointId, landmarkName),
    getDots(acupointId)[0],
  );
  return distance / getCunLength(getFigure(acupointId).plate.scales[scaleName]);
}
