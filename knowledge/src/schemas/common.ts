import { z } from 'zod';
import { CAUTIONS } from '../taxonomy';

export const slugSchema = z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/);
export const textSchema = z.string().min(1);
export const cautionSchema = z.enum(CAUTIONS);

export const sourceSchema = z.strictObject({
  id: textSchema,
  title: textSchema,
  url: z.url().optional(),
});
export type Source = z.infer<typeof sourceSchema>;
