import { z } from 'zod';
import { CONFIDENCE_LEVELS, ENTITLEMENTS } from '../taxonomy';
import {
  MAX_ANSWER_LENGTH,
  MAX_CHOICE_COUNT,
  MAX_CHOICE_LENGTH,
  MAX_HISTORY_MESSAGES,
  MAX_PROMPT_LENGTH,
  MAX_RECEIPT_LENGTH,
} from './limits';

export const entitlementRequestSchema = z.object({
  store: z.string().min(1).max(40),
  receipt: z.string().min(1).max(MAX_RECEIPT_LENGTH),
});
export type EntitlementRequest = z.infer<typeof entitlementRequestSchema>;

export const entitlementReplySchema = z.object({
  entitlement: z.enum(ENTITLEMENTS),
  pass: z.string().optional(),
});
export type EntitlementReply = z.infer<typeof entitlementReplySchema>;

export const aiToolSchema = z.enum(['chat', 'pattern']);
export type AiTool = z.infer<typeof aiToolSchema>;

const choicesSchema = z.array(z.string().max(MAX_CHOICE_LENGTH)).max(MAX_CHOICE_COUNT);

const historyMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: z.string().max(MAX_ANSWER_LENGTH),
  choices: choicesSchema.optional(),
});
export type HistoryMessage = z.infer<typeof historyMessageSchema>;

export const aiRequestSchema = z.object({
  tool: aiToolSchema,
  prompt: z.string().trim().min(1).max(MAX_PROMPT_LENGTH),
  /** Earlier messages, oldest first, without `prompt`. */
  messages: z.array(historyMessageSchema).max(MAX_HISTORY_MESSAGES),
});
export type AiRequest = z.infer<typeof aiRequestSchema>;

const citationSchema = z.object({
  title: z.string(),
  year: z.int().optional(),
  /** "PMID:<id>", "PMCID:<id>" or "DOI:<id>" for a paper; "<content type>:<id>" for a library record. */
  ref: z.string(),
});
export type Citation = z.infer<typeof citationSchema>;

export const aiReplySchema = z.object({
  text: z.string().max(MAX_ANSWER_LENGTH),
  sourceType: z.enum(['kb', 'literature']),
  citations: z.array(citationSchema),
  acupointCodes: z.array(z.string()),
  isModelWritten: z.boolean(),
  /** True when a red flag ended the answer or interview. */
  isUrgent: z.boolean().optional(),
  /** The pattern whose protocol card follows the text. */
  patternId: z.string().optional(),
  /** The blend whose protocol card follows the text. */
  blendId: z.string().optional(),
  /** Present while an interview question is open. Ends with NONE_CHOICE and UNSURE_CHOICE. */
  choices: choicesSchema.optional(),
  confidence: z.enum(CONFIDENCE_LEVELS).optional(),
  systemId: z.string().optional(),
  supportingSymptomIds: z.array(z.string()).optional(),
  /** Reported symptoms that contradict the pattern. */
  conflictingSymptomIds: z.array(z.string()).optional(),
  /** Key symptoms of the pattern that the user denied. */
  absentSymptomIds: z.array(z.string()).optional(),
  runnerUpPatternId: z.string().optional(),
});
export type AiReply = z.infer<typeof aiReplySchema>;

export interface ErrorReply {
  code: string;
  message: string;
}
