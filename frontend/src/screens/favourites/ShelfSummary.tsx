import { formatCount } from '@fragrant-path/knowledge/formatting';
import { findShelfRecipes } from '@fragrant-path/knowledge/recipes/shelf';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { IconWell } from '../../components/base/IconWell';
import { Column } from '../../components/base/Layout';
import { ListRow } from '../../components/base/ListRow';
import { ContentRow } from '../../components/domain/ContentRow';
import { RelatedPatterns } from '../../components/domain/PatternLinks';
import { useAppNavigation } from '../../lib/navigation';
import { useActivePerson } from '../../store/personStore';
import { useShelfStore } from '../../store/shelfStore';

function ShelfRecipes({ ownedOilIds }: { ownedOilIds: string[] }): ReactElement {
  const person = useActivePerson();
  const { blends, patterns } = findShelfRecipes(person, ownedOilIds);
  return (
    <Card
      title="What you can make today"
      caption={`Recipes for ${person?.name ?? 'a healthy adult'} that use only your oils`}
    >
      {blends.length + patterns.length === 0 ? (
        <AppText color="textSecondary">
          None yet. Every protocol still offers substitutes from your shelf where one fits.
        </AppText>
      ) : (
        <Column>
          {blends.map(({ id }) => (
            <ContentRow key={id} type="oil" id={id} />
          ))}
          <RelatedPatterns patterns={patterns} />
        </Column>
      )}
    </Card>
  );
}

export function ShelfSummary(): ReactElement {
  const { openScreen } = useAppNavigation();
  const ownedOilIds = useShelfStore(({ oilIds }) => oilIds);
  const hasOils = ownedOilIds.length > 0;
  return (
    <>
      <ListRow
        isCard
        title="My oils"
        caption={
          hasOils
            ? `${formatCount(ownedOilIds.length, 'oil')} on your shelf`
            : 'Tick the oils you own to see what you can make'
        }
        leading={<IconWell name="bottle" />}
        onPress={() => openScreen('Shelf')}
      />
      {hasOils && <ShelfRecipes ownedOilIds={ownedOilIds} />}
    </>
  );
}
