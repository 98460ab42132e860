import { bodyRegions } from '@fragrant-path/knowledge/atlas/bodyRegions';
import type { BodySide } from '@fragrant-path/knowledge/atlas/types';
import { useState, type ReactElement } from 'react';
import { AppText } from '../base/AppText';
import { RadioChips } from '../base/Chip';
import { Column } from '../base/Layout';
import { SegmentedControl } from '../base/SegmentedControl';
import { BodyMap } from '../chart/atlas/BodyMap';

const SIDE_OPTIONS = [
  { value: 'front', label: 'Front' },
  { value: 'back', label: 'Back' },
] as const;

interface BodyPickerProps {
  selectedRegionId?: string;
  onSelectRegion: (regionId: string) => void;
}

/** The body drawing, with an equivalent list for screen readers and keyboards. */
export function BodyPicker({ selectedRegionId, onSelectRegion }: BodyPickerProps): ReactElement {
  const [side, setSide] = useState<BodySide>(
    bodyRegions.findById(selectedRegionId ?? '')?.sides[0] ?? 'front',
  );
  const selectFromList = (regionId: string): void => {
    const { sides } = bodyRegions.getById(regionId);
    if (!sides.includes(side)) setSide(sides[0]);
    onSelectRegion(regionId);
  };
  return (
    <Column gap="md">
      <SegmentedControl
        label="Side of the body"
        options={SIDE_OPTIONS}
        value={side}
        onChange={setSide}
      />
      <BodyMap side={side} selectedRegionId={selectedRegionId} onSelectRegion={onSelectRegion} />
      <Column>
        <AppText variant="caption" color="textSecondary">
          Or choose from the list
        </AppText>
        <RadioChips
          label="Body region"
          options={bodyRegions.getAll().map(({ id, name }) => ({ value: id, label: name }))}
          value={selectedRegionId ?? ''}
          onChange={selectFromList}
        />
      </Column>
    </Column>
  );
}
