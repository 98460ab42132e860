import { z } from 'zod';
import { ARTICLE_TOPICS } from '../taxonomy';
import { slugSchema, textSchema } from './common';

export const authoredArticleSchema = z.strictObject({
  id: slugSchema,
  topic: z.enum(ARTICLE_TOPICS),
  order: z.int(),
  title: textSchema,
  summary: textSchema,
  /** The id of the technique drawing shown above the body. */
  figureId: slugSchema.optional(),
  free: z.boolean(),
  /** Markdown, one array element per line so that diffs stay readable. Links are `[text](type:id)`. */
  bodyLines: z.array(z.string()).min(10),
});
export type AuthoredArticle = z.infer<typeof authoredArticleSchema>;

export type Article = Omit<AuthoredArticle, 'bodyLines'> & { body: string };

export const termSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  chineseName: textSchema.optional(),
  pinyin: textSchema.optional(),
  aliases: z.array(textSchema),
  definition: textSchema,
});
export type Term = z.infer<typeof termSchema>;
