import { capitalize, formatSlug } from '@fragrant-path/knowledge/formatting';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card, Panel } from '../../components/base/Card';
import { ChoiceCard } from '../../components/base/ChoiceCard';
import { Column, Row } from '../../components/base/Layout';
import { LabelledValue } from '../../components/base/TextList';
import { OilPicture } from '../../components/domain/ContentRow';
import { GlossaryText } from '../../components/domain/LinkedText';
import { toggleOwnedOil, useShelfStore } from '../../store/shelfStore';

const BASIS_LABELS = {
  'herb-record': 'From the herb’s record',
  'modern-reading': 'A modern reading',
};

function describeBasis(oil: Oil): string {
  if (oil.kind === 'blend') return 'Worked out from its oils and their parts.';
  return `${BASIS_LABELS[oil.propertiesBasis.kind]}. ${oil.propertiesBasis.text}`;
}

export function OilOverview({ oil }: { oil: Oil }): ReactElement {
  const isOwned = useShelfStore(({ oilIds }) => oilIds.includes(oil.id));
  return (
    <Card>
      <Row gap="lg">
        <OilPicture oil={oil} size={80} />
        <Column isFlexible>
          <AppText variant="captionStrong" color="accent">
            {oil.kind === 'blend' ? 'Blend' : `Single oil · ${capitalize(oil.plantPart)}`}
          </AppText>
          <AppText variant="cardTitle">{`${oil.chineseName} ${oil.pinyin}`}</AppText>
          {oil.kind === 'single' && (
            <AppText variant="caption" color="textSecondary">
              {oil.latinName}
            </AppText>
          )}
        </Column>
      </Row>
      <GlossaryText text={oil.summary} />
      <LabelledValue label="Aroma">{oil.aroma}</LabelledValue>
      {oil.aliases.length > 0 && (
        <LabelledValue label="Also called">{oil.aliases.join(', ')}</LabelledValue>
      )}
      <Panel>
        <Row gap="xxl" align="flex-start" isWrapping>
          <LabelledValue label="Nature">{capitalize(oil.nature)}</LabelledValue>
          <LabelledValue label="Taste">{capitalize(oil.tastes.join(', '))}</LabelledValue>
        </Row>
        <LabelledValue label="Meridians">{oil.meridians.map(formatSlug).join(', ')}</LabelledValue>
        <AppText variant="caption" color="textSecondary">
          {describeBasis(oil)}
        </AppText>
      </Panel>
      {oil.kind === 'single' && !oil.hazardous && (
        <ChoiceCard
          role="checkbox"
          title="I own this oil"
          isSelected={isOwned}
          onPress={() => toggleOwnedOil(oil.id)}
        />
      )}
    </Card>
  );
}
