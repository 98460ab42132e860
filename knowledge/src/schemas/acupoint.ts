import { z } from 'zod';
import { CHANNELS, DONG_ZONES } from '../taxonomy';
import { cautionSchema, slugSchema, textSchema } from './common';

export const authoredAcupointSchema = z.strictObject({
  id: textSchema,
  code: textSchema,
  /** The toneless pinyin name in common use, such as "Neiguan". */
  name: textSchema,
  englishName: textSchema,
  chineseName: textSchema,
  pinyin: textSchema,
  aliases: z.array(textSchema),
  school: z.enum(['classical', 'dong']),
  channel: z.enum([...CHANNELS, ...DONG_ZONES]),
  location: textSchema,
  findingSteps: z.array(textSchema).min(2).max(4),
  /** Which source is followed where sources disagree. */
  locationNote: textSchema.optional(),
  uses: z.array(textSchema).min(1),
  howToPress: textSchema,
  cautions: z.array(textSchema),
  avoid: z.array(cautionSchema),
  /** The id of the atlas plate that shows the point. */
  imageRef: slugSchema,
  free: z.boolean(),
});
export type AuthoredAcupoint = z.infer<typeof authoredAcupointSchema>;

export type Acupoint = AuthoredAcupoint & { patternIds: string[] };
