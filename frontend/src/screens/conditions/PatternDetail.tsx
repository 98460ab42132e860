import { symptoms } from '@fragrant-path/knowledge/library/symptoms';
import type { Pattern } from '@fragrant-path/knowledge/schemas/condition';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card, SummaryCard } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { TagList } from '../../components/base/Tag';
import { LabelledValue } from '../../components/base/TextList';
import { GlossaryText } from '../../components/domain/LinkedText';

export function PatternDetail({ pattern }: { pattern: Pattern }): ReactElement {
  // Tongue signs have a line of their own.
  const otherSymptoms = pattern.otherSymptoms
    .map(symptoms.getById)
    .filter(({ group }) => !group.startsWith('tongue'));
  return (
    <Card title={pattern.name} caption={pattern.chineseName}>
      <GlossaryText text={pattern.explanation} />
      <Column gap="xs">
        <AppText variant="caption" color="textSecondary">
          Key symptoms
        </AppText>
        <TagList tone="pink" labels={pattern.keySymptoms.map((id) => symptoms.getById(id).label)} />
      </Column>
      <LabelledValue label="Other symptoms">
        {otherSymptoms.map(({ label }) => label).join(' · ')}
      </LabelledValue>
      <LabelledValue label="Tongue">{pattern.tongue}</LabelledValue>
      <LabelledValue label="Pulse">{pattern.pulse}</LabelledValue>
      <SummaryCard label="Principle">
        <AppText>{pattern.principle}</AppText>
      </SummaryCard>
    </Card>
  );
}
