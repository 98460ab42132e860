import type { Citation } from '@fragrant-path/knowledge/api/contract';
import { parseContentReference } from '@fragrant-path/knowledge/library/references';
import { findMentions } from '@fragrant-path/knowledge/mentions/findMentions';
import { useMemo, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { IconButton } from '../../components/base/Button';
import { Card } from '../../components/base/Card';
import { Column, Row } from '../../components/base/Layout';
import { Tag } from '../../components/base/Tag';
import { useOpenContent } from '../../components/domain/contentLinks';
import { LinkedText } from '../../components/domain/LinkedText';
import { copyText } from '../../components/domain/sharing';
import { openUrl, SourceLink } from '../../components/domain/SourceLinks';
import { getCitationUrl } from '../../lib/chat/citationUrl';
import type { Message } from '../../types/history';
import { MentionWarnings } from './MentionWarnings';

function SourceTag({ sourceType, citations }: Message): ReactElement {
  if (sourceType === 'kb') return <Tag icon="book" label="Knowledge base" />;
  if (citations.length === 0) return <Tag tone="warning" icon="warning" label="No source found" />;
  return <Tag tone="info" icon="document" label="Literature" />;
}

function CitationLink({ citation: { title, year, ref } }: { citation: Citation }): ReactElement {
  const openContent = useOpenContent();
  const label = year ? `${title} (${year})` : title;
  const reference = parseContentReference(ref);
  if (reference) return <SourceLink title={label} onPress={() => openContent(reference)} />;
  const url = getCitationUrl(ref);
  return <SourceLink title={`${label} · ${ref}`} onPress={url ? () => openUrl(url) : undefined} />;
}

export function AnswerCard({ message }: { message: Message }): ReactElement {
  const mentions = useMemo(() => findMentions(message.text), [message.text]);
  return (
    <Card>
      <MentionWarnings text={message.text} mentions={mentions} />
      <LinkedText text={message.text} mentions={mentions} />
      {message.citations.length > 0 && (
        <Column>
          <AppText variant="caption" color="textSecondary">
            Sources
          </AppText>
          {message.citations.map((citation, index) => (
            <CitationLink key={index} citation={citation} />
          ))}
        </Column>
      )}
      <Row>
        <Column isFlexible gap="xs" align="flex-start">
          <SourceTag {...message} />
          <AppText variant="caption" color="textSecondary">
            {message.isModelWritten
              ? 'Worded by an AI model'
              : 'Answered by our rules, without a model'}
          </AppText>
        </Column>
        <IconButton
          icon="copy"
          color="accent"
          label="Copy answer"
          onPress={() => copyText(message.text)}
        />
      </Row>
    </Card>
  );
}
