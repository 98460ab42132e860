import { cautionSchema, slugSchema, textSchema } from '@fragrant-path/knowledge/schemas/common';
import { conceptSchema } from '@fragrant-path/knowledge/schemas/redFlag';
import { CAUTIONS, METHODS } from '@fragrant-path/knowledge/taxonomy';
import { z } from 'zod';

export const paperSchema = z.strictObject({
  ref: z.string().regex(/^(PMID:\d+|PMCID:PMC\d+|DOI:10\.\d+\/\S+)$/),
  title: textSchema,
  year: z.int().min(1950).optional(),
  kind: z.enum([
    'systematic-review',
    'trial',
    'observational',
    'safety-report',
    'review',
    'laboratory',
  ]),
  outcome: z.enum(['favourable', 'uncertain', 'negative', 'harm', 'descriptive']),
  /** True for an oral medicine, a herb, a manufactured product or a study not done in people. */
  isIndirect: z.boolean(),
  /** True when `finding` was written from a third party's summary of the paper. */
  isSecondHand: z.boolean(),
  oilIds: z.array(slugSchema),
  conditionIds: z.array(slugSchema),
  acupointIds: z.array(textSchema),
  topicIds: z.array(slugSchema),
  finding: textSchema.max(220),
});
export type Paper = z.infer<typeof paperSchema>;

export const paperTopicSchema = conceptSchema.extend({
  label: textSchema,
  /** An "outside" topic has no library record, so the papers answer any question about it. */
  kind: z.enum(['therapy', 'subject', 'outside']),
  /** Practical advice that follows the findings. */
  advice: textSchema.optional(),
});
export type PaperTopic = z.infer<typeof paperTopicSchema>;

export const generalAnswerSchema = conceptSchema.extend({
  paragraphs: z.array(textSchema).min(1),
  /** The Safety page topic whose items follow the first paragraph. */
  safetyTopicId: slugSchema.optional(),
  /** Library records, as "<type>:<id>". */
  refs: z.array(textSchema).optional(),
  /** Who must not use the method. `subject` completes "… is not for". */
  restriction: z
    .strictObject({
      subject: textSchema,
      reason: textSchema.optional(),
      minAgeYears: z.number(),
      avoid: z.array(cautionSchema),
    })
    .optional(),
  /** True when a complaint in the same question also gets its oils and points. */
  allowsRemedy: z.boolean().optional(),
  /** True when an oil in the same question also gets its skin limit. */
  showsLimit: z.boolean().optional(),
  /** True when a list of everyday oils that suit the person follows. */
  listsOils: z.boolean().optional(),
  /** True when the answer leads the description of a point named in the same question. */
  isAboutPoints: z.boolean().optional(),
});
export type GeneralAnswer = z.infer<typeof generalAnswerSchema>;

/** An illness or medicine that recipes are not screened for. */
export const healthTopicSchema = conceptSchema.extend({
  /** An oil's precaution concerns this topic if it contains one of these. */
  precautionKeywords: z.array(textSchema),
  avoidMethods: z.array(z.enum(METHODS)).optional(),
  advice: textSchema,
});
export type HealthTopic = z.infer<typeof healthTopicSchema>;

export const groupAdviceSchema = z.record(
  z.enum([...CAUTIONS, 'infant', 'unwell-infant', 'child', 'unwell-child', 'elderly']),
  textSchema,
);
export type GroupAdvice = z.infer<typeof groupAdviceSchema>;
