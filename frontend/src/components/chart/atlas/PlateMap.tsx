import {
  findMarkerAt,
  getPlateMarkers,
  MARKER_RADIUS,
} from '@fragrant-path/knowledge/atlas/plateMarkers';
import { plates } from '@fragrant-path/knowledge/atlas/plates';
import type { Point } from '@fragrant-path/knowledge/atlas/types';
import { useMemo, type ReactElement } from 'react';
import { Artwork } from './Artwork';
import { AtlasCanvas } from './AtlasCanvas';
import { Annotations, Dots, Labels } from './Marks';

interface PlateMapProps {
  plateId: string;
  onSelectAcupoint: (acupointId: string) => void;
}

export function PlateMap({ plateId, onSelectAcupoint }: PlateMapProps): ReactElement {
  const plate = plates.getById(plateId);
  const markers = useMemo(() => getPlateMarkers(plates.getById(plateId)), [plateId]);
  const labels = markers.map(({ label }) => label);
  const codes = labels.flatMap(({ lines }) => lines).join(', ');

  const handleTap = (position: Point): void => {
    const marker = findMarkerAt(markers, position);
    if (marker) onSelectAcupoint(marker.acupointId);
  };

  return (
    <AtlasCanvas
      viewBox={plate.viewBox}
      label={`${plate.caption} Points shown: ${codes}.`}
      onTap={handleTap}
    >
      <Artwork layers={plate.layers} />
      <Annotations annotations={plate.annotations} />
      <Labels labels={labels} />
      <Dots centres={markers.flatMap(({ dots }) => dots)} radius={MARKER_RADIUS} />
    </AtlasCanvas>
  );
}
