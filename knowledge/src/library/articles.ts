import { contentLoaders } from '../../content';
import type { Article, AuthoredArticle, Term } from '../schemas/article';
import { createCollection, sortByName } from './collection';

export const articles = createCollection<Article>('article', () =>
  (contentLoaders.articles() as AuthoredArticle[])
    .map(({ bodyLines, ...article }) => ({ ...article, body: bodyLines.join('\n') }))
    .sort((left, right) => left.order - right.order),
);

export const terms = createCollection('term', () =>
  sortByName(contentLoaders.glossary() as Term[]),
);
