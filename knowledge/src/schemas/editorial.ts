import { z } from 'zod';
import { textSchema } from './common';

export const editorialSchema = z.strictObject({
  team: textSchema.nullable(),
  physician: z.strictObject({ name: textSchema, credentials: textSchema }).nullable(),
  reviews: z.array(z.strictObject({ scope: textSchema, reviewedOn: z.iso.date() })),
});
export type Editorial = z.infer<typeof editorialSchema>;

export const creditSchema = z.strictObject({
  id: textSchema,
  subject: textSchema,
  text: textSchema,
});
export type Credit = z.infer<typeof creditSchema>;
