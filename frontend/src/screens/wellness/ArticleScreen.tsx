import { articles } from '@fragrant-path/knowledge/library/articles';
import type { ReactElement } from 'react';
import { AppText, Heading } from '../../components/base/AppText';
import { BelowFold } from '../../components/base/BelowFold';
import { ScrollBody, StackScreen } from '../../components/base/Screen';
import { TechniqueFigure } from '../../components/chart/techniques/TechniqueFigure';
import { TOPICS } from '../../components/domain/categories';
import { MarkdownBody } from '../../components/domain/MarkdownBody';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import type { ScreenProps } from '../../types/routes';

export function ArticleScreen({ route }: ScreenProps<'Article'>): ReactElement {
  const article = articles.findById(route.params.id);
  if (!article) return <NotFoundScreen />;
  const [introduction, ...sections] = article.body.split(/(?=\n## )/);
  return (
    <StackScreen title={TOPICS[article.topic].name} background="surface">
      <ScrollBody>
        <Heading level={1}>{article.title}</Heading>
        <AppText color="textSecondary">{article.summary}</AppText>
        {article.figureId !== undefined && <TechniqueFigure figureId={article.figureId} />}
        <MarkdownBody markdown={introduction} />
        <BelowFold>
          <MarkdownBody markdown={sections.join('')} />
        </BelowFold>
      </ScrollBody>
    </StackScreen>
  );
}
