import { z } from 'zod';
import { cautionSchema, slugSchema, textSchema } from './common';
import { protocolSchema } from './protocol';

export const bodySystemSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  description: textSchema,
  order: z.int(),
});
export type BodySystem = z.infer<typeof bodySystemSchema>;

const patternSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  chineseName: textSchema,
  /** "heat" includes yin deficiency, "cold" includes yang deficiency. */
  thermal: z.enum(['heat', 'cold', 'neutral']),
  explanation: textSchema,
  keySymptoms: z.array(slugSchema).min(2).max(5),
  otherSymptoms: z.array(slugSchema).min(2),
  tongue: textSchema,
  pulse: textSchema,
  principle: textSchema,
  protocol: protocolSchema,
});
export type Pattern = z.infer<typeof patternSchema>;

export const conditionSchema = z.strictObject({
  id: slugSchema,
  systemId: slugSchema,
  name: textSchema,
  medicalName: textSchema,
  chineseName: textSchema,
  pinyin: textSchema,
  aliases: z.array(textSchema).min(3),
  summary: textSchema,
  seeDoctor: z.array(textSchema).min(2),
  /** Present where people take prescribed medicine for the condition. */
  medicineNote: textSchema.optional(),
  /** Shown above the protocol in pregnancy, where the complaint can then mean something urgent. */
  pregnancyWarning: textSchema.optional(),
  /** The pediatric condition whose see-a-doctor advice is shown when a child is selected. */
  childConditionId: slugSchema.optional(),
  /** Cautions that apply to everyone with the condition, such as pregnancy for morning sickness. */
  assumedCautions: z.array(cautionSchema),
  sex: z.enum(['female', 'male']).optional(),
  /** Symptoms that identify this condition as the main complaint, most specific first. */
  complaintSymptoms: z.array(slugSchema).min(1),
  free: z.boolean(),
  /** Ordered from most to least common. */
  patterns: z.array(patternSchema).min(2),
});
export type Condition = z.infer<typeof conditionSchema>;
