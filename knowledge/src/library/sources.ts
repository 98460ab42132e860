import { contentLoaders } from '../../content';
import type { Source } from '../schemas/common';
import type { Book } from '../schemas/oil';
import { createCollection } from './collection';

export const books = createCollection('book', () => contentLoaders.books() as Book[]);

export const sources = createCollection('source', () => contentLoaders.sources() as Source[]);
