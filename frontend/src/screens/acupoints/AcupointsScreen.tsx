import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import type { Acupoint } from '@fragrant-path/knowledge/schemas/acupoint';
import { CHANNELS, DONG_ZONES, type ChannelId } from '@fragrant-path/knowledge/taxonomy';
import { useState, type ReactElement } from 'react';
import { Chip, ChipRow } from '../../components/base/Chip';
import { FilterChip } from '../../components/base/FilterChip';
import { StackScreen } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { SearchableList } from '../../components/domain/SearchableList';
import { useAppNavigation } from '../../lib/navigation';
import { formatChannel } from './channelNames';

const SCHOOL_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'classical', label: 'Classical' },
  { value: 'dong', label: 'Dong’s' },
] as const;
const CHANNEL_OPTIONS = [...CHANNELS, ...DONG_ZONES].map((value) => ({
  value,
  label: formatChannel(value),
}));

export function AcupointsScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const [school, setSchool] = useState<Acupoint['school']>();
  const [channel, setChannel] = useState<ChannelId>();
  const filteredAcupoints = acupoints
    .getAll()
    .filter((acupoint) => !school || acupoint.school === school)
    .filter((acupoint) => !channel || acupoint.channel === channel);
  return (
    <StackScreen title="Acupoints" background="surface">
      <SearchableList
        type="acupoint"
        items={filteredAcupoints}
        searchLabel="Name or code"
        emptyHint="Try a code such as LI4 or a name such as Hegu, or set the filters back to All."
      >
        <SegmentedControl
          label="School"
          options={SCHOOL_OPTIONS}
          value={school}
          onChange={setSchool}
        />
        <ChipRow>
          <FilterChip
            label="Channel"
            options={CHANNEL_OPTIONS}
            value={channel}
            onChange={setChannel}
          />
          <Chip label="Find on the body" icon="person" onPress={() => openScreen('Body')} />
        </ChipRow>
      </SearchableList>
    </StackScreen>
  );
}
