import {
  credits,
  describeAttribution,
  getEditorial,
} from '@fragrant-path/knowledge/library/editorial';
import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { ScrollBody, StackScreen } from '../../components/base/Screen';

export function AboutScreen(): ReactElement {
  return (
    <StackScreen title="About this content">
      <ScrollBody>
        <Card title="Who wrote it">
          {describeAttribution(getEditorial()).map((paragraph) => (
            <AppText key={paragraph} variant="bodyStrong">
              {paragraph}
            </AppText>
          ))}
        </Card>
        {credits.getAll().map(({ id, subject, text }) => (
          <Card key={id} title={subject}>
            <AppText>{text}</AppText>
          </Card>
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
