import { patterns } from '@fragrant-path/knowledge/library/conditions';
import { constitutions } from '@fragrant-path/knowledge/library/constitutions';
import { blends } from '@fragrant-path/knowledge/library/oils';
import type { SingleOil } from '@fragrant-path/knowledge/schemas/oil';
import type { ReactElement } from 'react';
import { Heading } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Chip, ChipRow } from '../../components/base/Chip';
import { Column } from '../../components/base/Layout';
import { RelatedPatterns } from '../../components/domain/PatternLinks';
import { useAppNavigation } from '../../lib/navigation';

interface LinkChipsProps {
  title: string;
  screenName: 'Oil' | 'Constitution';
  items: { id: string; name: string }[];
}

function LinkChips({ title, screenName, items }: LinkChipsProps): ReactElement | null {
  const { openScreen } = useAppNavigation();
  if (items.length === 0) return null;
  return (
    <Column>
      <Heading level={3}>{title}</Heading>
      <ChipRow>
        {items.map(({ id, name }) => (
          <Chip key={id} label={name} onPress={() => openScreen(screenName, { id })} />
        ))}
      </ChipRow>
    </Column>
  );
}

export function OilUses({ oil }: { oil: SingleOil }): ReactElement | null {
  const oilPatterns = patterns.getAll().filter(({ protocol }) => protocol.oilIds.includes(oil.id));
  const oilBlends = blends.getAll().filter(({ blendOf }) => blendOf.includes(oil.id));
  const oilConstitutions = constitutions.getAll().filter(({ oilIds }) => oilIds.includes(oil.id));
  if (oilPatterns.length + oilBlends.length + oilConstitutions.length === 0) return null;
  return (
    <Card title="Where it is used">
      <RelatedPatterns patterns={oilPatterns} />
      <LinkChips title="Blends" screenName="Oil" items={oilBlends} />
      <LinkChips title="Body types" screenName="Constitution" items={oilConstitutions} />
    </Card>
  );
}
