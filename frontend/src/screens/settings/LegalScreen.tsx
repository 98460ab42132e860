import type { ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { Card } from '../../components/base/Card';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import type { ScreenProps } from '../../types/routes';
import { legalPages } from './legalPages';

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const page = legalPages.findById(route.params.id);
  if (!page) return <NotFoundScreen />;
  return (
    <StackScreen title={page.title}>
      <ScrollBody>
        {page.sections.map(({ heading, paragraphs }) => (
          <Card key={heading} title={heading}>
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph}>{paragraph}</AppText>
            ))}
          </Card>
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
