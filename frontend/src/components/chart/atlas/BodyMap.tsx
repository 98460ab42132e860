import { getBodyDrawing, getBodyOutline } from '@fragrant-path/knowledge/atlas/body';
import { bodyRegions } from '@fragrant-path/knowledge/atlas/bodyRegions';
import { findRegionIdAt, getBodyZones } from '@fragrant-path/knowledge/atlas/bodyZones';
import type { BodySide, Point } from '@fragrant-path/knowledge/atlas/types';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { atlasColors } from '../../../theme/atlasTokens';
import { Artwork, ClippedGroup } from './Artwork';
import { AtlasCanvas } from './AtlasCanvas';
import { Labels, LandmarkMarks } from './Marks';

interface BodyMapProps {
  side: BodySide;
  selectedRegionId?: string;
  onSelectRegion: (regionId: string) => void;
}

export function BodyMap({ side, selectedRegionId, onSelectRegion }: BodyMapProps): ReactElement {
  const { viewBox, layers } = getBodyDrawing(side);
  const zones = getBodyZones(side);
  const labels = zones.map(({ label }) => label);
  const selectedZone = zones.find(({ regionId }) => regionId === selectedRegionId);
  const selection = selectedZone
    ? ` Selected: ${bodyRegions.getById(selectedZone.regionId).name}.`
    : '';

  const handleTap = (position: Point): void => {
    const regionId = findRegionIdAt(side, position);
    if (regionId) onSelectRegion(regionId);
  };

  return (
    <AtlasCanvas
      viewBox={viewBox}
      label={`The body from the ${side}, divided into regions.${selection}`}
      onTap={handleTap}
    >
      <Artwork layers={layers} />
      {selectedZone && (
        <ClippedGroup path={getBodyOutline()}>
          <Path d={selectedZone.paths.join('')} fill={atlasColors.zone} fillOpacity={0.5} />
        </ClippedGroup>
      )}
      <Labels labels={labels} selectedId={selectedRegionId} />
      <LandmarkMarks centres={labels.map(({ anchor }) => anchor)} />
    </AtlasCanvas>
  );
}
