import { books } from '@fragrant-path/knowledge/library/sources';
import type { ClassicalCitation, SingleOil } from '@fragrant-path/knowledge/schemas/oil';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card, Panel } from '../../components/base/Card';
import { Column } from '../../components/base/Layout';
import { TagList } from '../../components/base/Tag';

const RELATION_TAGS = {
  'same-species': { label: 'Same species', tone: 'success' },
  'related-species': { label: 'Related species', tone: 'info' },
  counterpart: { label: 'Another plant, for comparison', tone: 'warning' },
} as const;

function CitationPanel({ citation }: { citation: ClassicalCitation }): ReactElement {
  const book = books.getById(citation.book);
  const { label, tone } = RELATION_TAGS[citation.relation];
  return (
    <Panel>
      <Column>
        <AppText variant="bodyStrong">{`${book.title} · ${book.chineseTitle}`}</AppText>
        <AppText variant="caption" color="textSecondary">{`${book.author}, ${book.date}`}</AppText>
        <AppText
          variant="caption"
          color="textSecondary"
        >{`${citation.section} · ${citation.heading}`}</AppText>
      </Column>
      <AppText>{citation.text}</AppText>
      <TagList labels={[label]} tone={tone} />
    </Panel>
  );
}

export function OilCitations({ oil }: { oil: SingleOil }): ReactElement {
  return (
    <Card
      title="Classical citations"
      caption="The classics describe herbs, mostly taken by mouth. They are no guide to using an oil safely."
    >
      <AppText>{oil.classicsNote}</AppText>
      {oil.citations.map((citation) => (
        <CitationPanel key={citation.book + citation.heading} citation={citation} />
      ))}
    </Card>
  );
}
