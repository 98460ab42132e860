import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { ReactElement } from 'react';
import { Heading } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { Disclosure } from '../../components/base/Disclosure';
import { TagList } from '../../components/base/Tag';
import { LabelledValue, TextList } from '../../components/base/TextList';
import { PersonPicker } from '../../components/domain/PersonPicker';
import { SourceLinks } from '../../components/domain/SourceLinks';
import { SuitabilityVerdict } from '../../components/domain/SuitabilityVerdict';
import { describeSkinLimit } from '../../lib/oilSafetyText';

export function OilSafety({ oil }: { oil: Oil }): ReactElement {
  return (
    <Card title="Safety" caption="Never swallow an oil or put it on the skin undiluted">
      {!oil.hazardous && <PersonPicker />}
      <SuitabilityVerdict item={oil} />
      {oil.phototoxic && (
        <TagList tone="warning" icon="warning" labels={['Can burn skin in sunlight']} />
      )}
      <LabelledValue label="Skin limit">{describeSkinLimit(oil)}</LabelledValue>
      {oil.kind === 'blend' ? (
        <Disclosure title="Precautions for each oil">
          <TextList items={oil.precautions} />
        </Disclosure>
      ) : (
        <>
          <Heading level={3}>Precautions</Heading>
          <TextList items={oil.precautions} />
          {oil.safetySourceIds.length > 0 && <SourceLinks sourceIds={oil.safetySourceIds} />}
        </>
      )}
    </Card>
  );
}
