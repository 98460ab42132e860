import { aiReplySchema, aiToolSchema } from '@fragrant-path/knowledge/api/contract';
import { planSchema } from '@fragrant-path/knowledge/schemas/plan';
import { CONFIDENCE_LEVELS } from '@fragrant-path/knowledge/taxonomy';
import { z } from 'zod';
import { answerValueSchema } from './records';

// Results hold copies of the text they show, so that they open whole after a content update.

const recordBaseSchema = z.object({
  /** "<epoch milliseconds>-<tool>-<random>": History sorts and filters on ids without reading records. */
  id: z.string().regex(/^\d{13}-(chat|pattern|assessment|pain)-[a-z0-9]+$/),
  createdAt: z.iso.datetime(),
  title: z.string(),
});

export const personalPlanSchema = z.object({
  personName: z.string().nullable(),
  plan: planSchema,
  /** Medical warnings that apply to this person only. */
  warnings: z.array(z.string()).optional(),
});
export type PersonalPlan = z.infer<typeof personalPlanSchema>;

const patternLinkSchema = z.object({
  patternId: z.string(),
  name: z.string(),
  conditionId: z.string(),
  conditionName: z.string(),
});
export type PatternLink = z.infer<typeof patternLinkSchema>;

const savedPatternSchema = patternLinkSchema.extend({
  chineseName: z.string(),
  explanation: z.string(),
  seeDoctor: z.array(z.string()),
  medicineNote: z.string().optional(),
  /** Null until a child's age is known. */
  personalPlan: personalPlanSchema.nullable(),
});
export type SavedPattern = z.infer<typeof savedPatternSchema>;

const messageSchema = aiReplySchema
  .pick({
    sourceType: true,
    choices: true,
    isModelWritten: true,
    isUrgent: true,
    patternId: true,
    blendId: true,
  })
  .partial()
  .extend({
    role: z.enum(['user', 'assistant']),
    text: z.string(),
    citations: aiReplySchema.shape.citations,
    at: z.iso.datetime(),
  });
export type Message = z.infer<typeof messageSchema>;

const patternResultSchema = z.object({
  createdAt: z.iso.datetime(),
  /** Null means "No confident match". */
  pattern: savedPatternSchema.nullable(),
  confidence: z.enum(CONFIDENCE_LEVELS),
  systemId: z.string().optional(),
  supportingSigns: z.array(z.string()),
  opposingSigns: z.array(z.string()),
  runnerUp: patternLinkSchema.optional(),
});
export type PatternResult = z.infer<typeof patternResultSchema>;

const chatSessionSchema = recordBaseSchema.extend({
  tool: aiToolSchema,
  status: z.enum(['active', 'asking', 'concluded', 'failed']),
  messages: z.array(messageSchema).min(1),
  /** Stored inside its session, so that one delete removes both. */
  result: patternResultSchema.optional(),
});
export type ChatSession = z.infer<typeof chatSessionSchema>;

const scoresSchema = z.array(
  z.object({ constitutionId: z.string(), score: z.number().min(0).max(100) }),
);

const assessmentResultSchema = recordBaseSchema.extend({
  tool: z.literal('assessment'),
  answers: z.array(z.object({ itemId: z.string(), value: answerValueSchema })),
  scores: scoresSchema,
  previousScores: scoresSchema.optional(),
  primaryId: z.string(),
  personalPlan: personalPlanSchema.nullable(),
});
export type AssessmentResult = z.infer<typeof assessmentResultSchema>;

const painResultSchema = recordBaseSchema.extend({
  tool: z.literal('pain'),
  location: z.string(),
  type: z.enum(['aching', 'sharp', 'burning', 'distending', 'stabbing', 'cold']),
  duration: z.enum(['<1wk', '1–4wk', '>1mo']),
  triggers: z.array(z.string()),
  reasons: z.array(z.string()),
  pattern: savedPatternSchema,
  alternatives: z.array(patternLinkSchema),
});
export type PainResult = z.infer<typeof painResultSchema>;

export const historyRecordSchema = z.discriminatedUnion('tool', [
  chatSessionSchema,
  assessmentResultSchema,
  painResultSchema,
]);
export type HistoryRecord = z.infer<typeof historyRecordSchema>;
export type Tool = HistoryRecord['tool'];
