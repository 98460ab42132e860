import { z } from 'zod';
import { slugSchema, textSchema } from './common';

export const symptomGroupSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  /** The follow-up question that introduces this group's chips. */
  question: textSchema,
});
export type SymptomGroup = z.infer<typeof symptomGroupSchema>;

export const symptomSchema = z.strictObject({
  id: slugSchema,
  /** Chip text. Chips are joined by "; " in a reply, so a label has no semicolon. */
  label: z.string().regex(/^[^;]{3,40}$/),
  group: slugSchema,
  /** Broader symptoms that this one entails: "high-fever" implies "fever". */
  implies: z.array(slugSchema).optional(),
  /** Symptoms that contradict this one. The relation is symmetric; list it on either side. */
  excludes: z.array(slugSchema),
  phrases: z.array(textSchema).min(3),
});
export type Symptom = z.infer<typeof symptomSchema>;
