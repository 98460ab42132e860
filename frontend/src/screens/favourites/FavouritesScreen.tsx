import type { ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { Button } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { ScrollBody, TabScreen } from '../../components/base/Screen';
import { ContentRow } from '../../components/domain/ContentRow';
import { StatusMessage } from '../../components/state/StatusMessage';
import { useAppNavigation } from '../../lib/navigation';
import { selectLoadedRecords } from '../../store/createRecordStore';
import { favouriteStore } from '../../store/favouriteStore';
import { ShelfSummary } from './ShelfSummary';

const GROUPS = [
  { targetType: 'oil', title: 'Oils' },
  { targetType: 'condition', title: 'Conditions' },
  { targetType: 'acupoint', title: 'Acupoints' },
] as const;

export function FavouritesScreen(): ReactElement {
  const { openScreen } = useAppNavigation();
  const favourites = favouriteStore.useStore(useShallow(selectLoadedRecords));
  return (
    <TabScreen title="Favourites" caption="What you have kept, and what you can make">
      <ScrollBody>
        {favourites.length === 0 && (
          <Card>
            <StatusMessage
              icon="heart"
              title="No favourites yet"
              message="Tap the heart on an oil, condition or point to keep it here with your notes."
            >
              <Button kind="secondary" label="Browse oils" onPress={() => openScreen('Oils')} />
            </StatusMessage>
          </Card>
        )}
        {GROUPS.map(({ targetType, title }) => {
          const group = favourites.filter((favourite) => favourite.targetType === targetType);
          return group.length === 0 ? null : (
            <Card key={targetType} title={title}>
              <Column>
                {group.map(({ id, targetId, note }) => (
                  <ContentRow
                    key={id}
                    type={targetType}
                    id={targetId}
                    caption={note.trim() || undefined}
                  />
                ))}
              </Column>
            </Card>
          );
        })}
        <ShelfSummary />
      </ScrollBody>
    </TabScreen>
  );
}
