import { z } from 'zod';
import { slugSchema, textSchema } from './common';

export const safetyTopicSchema = z.strictObject({
  id: slugSchema,
  title: textSchema,
  isFirstAid: z.boolean(),
  items: z.array(textSchema).min(1),
  /** Empty where the advice is the app's own precaution. */
  sourceIds: z.array(textSchema),
});
export type SafetyTopic = z.infer<typeof safetyTopicSchema>;
