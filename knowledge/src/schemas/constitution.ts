import { z } from 'zod';
import { slugSchema, textSchema } from './common';
import { protocolSchema } from './protocol';

export const authoredConstitutionSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  /** Label of the radar chart's axis. */
  shortName: textSchema.max(9),
  chineseName: textSchema,
  guidance: textSchema,
  traits: z.array(textSchema).min(3),
  protocol: protocolSchema,
  food: z.array(textSchema).min(3),
  habits: z.array(textSchema).min(3),
  seasons: z.array(textSchema).min(2),
  articleIds: z.array(slugSchema).min(1),
});
export type AuthoredConstitution = z.infer<typeof authoredConstitutionSchema>;
export type Constitution = AuthoredConstitution & { oilIds: string[] };

const scaleMembershipSchema = z.strictObject({ constitutionId: slugSchema, reverse: z.boolean() });

export const authoredQuestionSchema = z.strictObject({
  id: slugSchema,
  text: textSchema,
  scales: z.array(scaleMembershipSchema).min(1),
});
export type AuthoredQuestion = z.infer<typeof authoredQuestionSchema>;
export type AssessmentQuestion = Omit<AuthoredQuestion, 'scales'>;
export type AssessmentItem = AssessmentQuestion & z.infer<typeof scaleMembershipSchema>;
