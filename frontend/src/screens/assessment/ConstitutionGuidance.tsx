import type { Constitution } from '@fragrant-path/knowledge/schemas/constitution';
import type { ReactElement, ReactNode } from 'react';
import { BelowFold } from '../../components/base/BelowFold';
import { Card } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { TextList } from '../../components/base/TextList';
import { ContentRow } from '../../components/domain/ContentRow';
import { GlossaryText } from '../../components/domain/LinkedText';

export function ConstitutionGuidance({
  constitution,
  protocolCard,
}: {
  constitution: Constitution;
  protocolCard: ReactNode;
}): ReactElement {
  return (
    <>
      <Card title="What it is" caption={`${constitution.name} · ${constitution.chineseName}`}>
        <GlossaryText text={constitution.guidance} />
        <TextList items={constitution.traits} />
      </Card>
      {protocolCard}
      <BelowFold>
        <Card title="Food">
          <TextList items={constitution.food} />
        </Card>
        <Card title="Daily habits">
          <TextList items={constitution.habits} />
        </Card>
        <Card title="Through the seasons">
          <TextList items={constitution.seasons} />
        </Card>
        <Card title="Read next">
          <Column>
            {constitution.articleIds.map((id) => (
              <ContentRow key={id} type="article" id={id} />
            ))}
          </Column>
        </Card>
      </BelowFold>
    </>
  );
}
