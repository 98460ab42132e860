import { profileSchema } from '@fragrant-path/knowledge/schemas/plan';
import { z } from 'zod';

export const MAX_NOTE_LENGTH = 500;
const MAX_NAME_LENGTH = 30;

export const favouriteSchema = z.object({
  /** "<targetType>:<targetId>", so that a target has one favourite on every device. */
  id: z.string().min(1),
  targetType: z.enum(['oil', 'condition', 'acupoint']),
  targetId: z.string(),
  note: z.string().max(MAX_NOTE_LENGTH),
  createdAt: z.iso.datetime(),
});
export type Favourite = z.infer<typeof favouriteSchema>;
export type FavouriteTarget = Pick<Favourite, 'targetType' | 'targetId'>;

export const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name or nickname.')
  .max(MAX_NAME_LENGTH, `Use at most ${MAX_NAME_LENGTH} characters.`);

export const personSchema = profileSchema.extend({ id: z.string().min(1), name: nameSchema });
export type Person = z.infer<typeof personSchema>;

export const shelfSchema = z.object({ oilIds: z.array(z.string()) });

export const answerValueSchema = z.int().min(1).max(5);

export const draftsSchema = z.object({
  /** Unsent chat messages and over-long notes, by draft key. */
  texts: z.record(z.string(), z.string()),
  /** An unfinished assessment's answers, by item id. */
  assessmentAnswers: z.record(z.string(), answerValueSchema),
});
export type Drafts = z.infer<typeof draftsSchema>;
