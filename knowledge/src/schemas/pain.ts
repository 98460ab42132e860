import { z } from 'zod';
import { PAIN_DURATIONS, PAIN_TRIGGERS, PAIN_TYPES } from '../pain/options';
import { slugSchema, textSchema } from './common';

const typesSchema = z.array(z.enum(PAIN_TYPES.map(({ value }) => value))).min(1);
const durationsSchema = z.array(z.enum(PAIN_DURATIONS.map(({ value }) => value))).min(1);
const triggerSchema = z.enum(PAIN_TRIGGERS.map(({ value }) => value));

const painRuleSchema = z.strictObject({
  patternId: slugSchema,
  types: typesSchema,
  durations: durationsSchema,
  triggers: z.array(triggerSchema),
  /** The rule applies only if one of these is selected. A subset of `triggers`. */
  requiredTriggers: z.array(triggerSchema).min(1).optional(),
  /** The rule applies only within `durations`, which otherwise affect just the ranking. */
  requiresDuration: z.literal(true).optional(),
  /** When it applies, no other rule does: a fresh sprain must not be offered massage or heat. */
  exclusive: z.literal(true).optional(),
});
export type PainRule = z.infer<typeof painRuleSchema>;

/** File order breaks ties, so specific groups come before general ones. */
export const painRuleGroupSchema = z.strictObject({
  id: slugSchema,
  regionIds: z.array(slugSchema).min(1),
  /** Shown with the reasons where the group's patterns cover only some of the pain in a region. */
  note: textSchema.optional(),
  rules: z.array(painRuleSchema).min(1),
});
export type PainRuleGroup = z.infer<typeof painRuleGroupSchema>;

/** A selection that needs a doctor even with no warning sign ticked. Every given field must hold. */
const urgentRuleSchema = z.strictObject({
  durations: durationsSchema,
  types: typesSchema.optional(),
  trigger: triggerSchema.optional(),
  exceptTrigger: triggerSchema.optional(),
  advice: textSchema,
});
export type UrgentRule = z.infer<typeof urgentRuleSchema>;

export const painRegionSchema = z.strictObject({
  id: slugSchema,
  /** Completes "pain in my …". */
  phrase: textSchema,
  /** Present where any pain in the region needs urgent care. */
  urgentAdvice: textSchema.optional(),
  urgentRules: z.array(urgentRuleSchema).optional(),
});
export type PainRegion = z.infer<typeof painRegionSchema>;

/** The file is ordered by `urgency`, most urgent first. */
export const warningSignSchema = z.strictObject({
  id: slugSchema,
  label: textSchema,
  regionIds: z.array(slugSchema).min(1),
  urgency: z.enum(['emergency', 'same-day', 'within-days']),
  advice: textSchema,
});
export type WarningSign = z.infer<typeof warningSignSchema>;
