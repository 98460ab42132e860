import { oils } from '@fragrant-path/knowledge/library/oils';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import { MERIDIANS, NATURES, type Meridian, type Nature } from '@fragrant-path/knowledge/taxonomy';
import { formatSlug } from '@fragrant-path/knowledge/formatting';
import { useState, type ReactElement } from 'react';
import { ChipRow } from '../../components/base/Chip';
import { FilterChip } from '../../components/base/FilterChip';
import { StackScreen } from '../../components/base/Screen';
import { SegmentedControl } from '../../components/base/SegmentedControl';
import { SearchableList } from '../../components/domain/SearchableList';

const KIND_OPTIONS = [
  { value: undefined, label: 'All' },
  { value: 'single', label: 'Singles' },
  { value: 'blend', label: 'Blends' },
] as const;
const NATURE_OPTIONS = NATURES.map((value) => ({ value, label: formatSlug(value) }));
const MERIDIAN_OPTIONS = MERIDIANS.map((value) => ({ value, label: formatSlug(value) }));

export function OilsScreen(): ReactElement {
  const [kind, setKind] = useState<Oil['kind']>();
  const [nature, setNature] = useState<Nature>();
  const [meridian, setMeridian] = useState<Meridian>();
  const filteredOils = oils
    .getAll()
    .filter((oil) => !kind || oil.kind === kind)
    .filter((oil) => !nature || oil.nature === nature)
    .filter((oil) => !meridian || oil.meridians.includes(meridian));
  return (
    <StackScreen title="Oils" background="surface">
      <SearchableList
        type="oil"
        items={filteredOils}
        searchLabel="Search oils"
        emptyHint="Try a common, Latin or Chinese name, or set the filters back to All."
      >
        <SegmentedControl
          label="Single or blend"
          options={KIND_OPTIONS}
          value={kind}
          onChange={setKind}
        />
        <ChipRow>
          <FilterChip label="Nature" options={NATURE_OPTIONS} value={nature} onChange={setNature} />
          <FilterChip
            label="Meridian"
            options={MERIDIAN_OPTIONS}
            value={meridian}
            onChange={setMeridian}
          />
        </ChipRow>
      </SearchableList>
    </StackScreen>
  );
}
