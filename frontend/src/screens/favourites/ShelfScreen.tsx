import { sortDescending } from '@fragrant-path/knowledge/arrays';
import { sortByName } from '@fragrant-path/knowledge/library/collection';
import { singleOils } from '@fragrant-path/knowledge/library/oils';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { StackScreen } from '../../components/base/Screen';
import { SearchableList } from '../../components/domain/SearchableList';
import { toggleOwnedOil, useShelfStore } from '../../store/shelfStore';

function ShelfRow({ oilId }: { oilId: string }): ReactElement {
  const isOwned = useShelfStore(({ oilIds }) => oilIds.includes(oilId));
  const { name, latinName, hazardous } = singleOils.getById(oilId);
  return (
    <ChoiceCard
      isPlain
      role="checkbox"
      title={name}
      description={hazardous ? `${latinName}. Hazardous: we never suggest it.` : latinName}
      isSelected={isOwned}
      onPress={() => toggleOwnedOil(oilId)}
    />
  );
}

export function ShelfScreen(): ReactElement {
  const commonOilsFirst = sortDescending(sortByName(singleOils.getAll()), ({ free }) =>
    Number(free),
  );
  return (
    <StackScreen title="My oils" background="surface">
      <SearchableList
        type="oil"
        items={commonOilsFirst}
        searchLabel="Search oils"
        emptyHint="Try the Latin name on the bottle."
        renderRow={({ id }) => <ShelfRow oilId={id} />}
      >
        <AppText variant="caption" color="textSecondary">
          Tick the oils you own, checking the Latin name on each bottle. The most common come first.
        </AppText>
      </SearchableList>
    </StackScreen>
  );
}
