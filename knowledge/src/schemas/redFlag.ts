import { z } from 'zod';
import { RED_FLAG_KINDS } from '../redFlags/kinds';
import { slugSchema, textSchema } from './common';

/** In the notation of text/parsePhrase.ts. The first slot of a part cannot be optional. */
const phraseSchema = z
  .string()
  .regex(/^[a-z0-9 |_=@#?~^$&<.-]+$/)
  .refine((phrase) => !/(^|[&^<] )\S+\?/.test(phrase), 'The first slot is optional');

export const conceptSchema = z.strictObject({
  id: slugSchema,
  phrases: z.array(phraseSchema).min(1),
  /** A match that shares a word with one of these, up to its first ampersand, is discarded. */
  except: z.array(phraseSchema).optional(),
  /** The concept is not affirmed in a text that affirms this other one. */
  overriddenBy: slugSchema.optional(),
});
export type Concept = z.infer<typeof conceptSchema>;

/** In the notation of redFlags/evaluateRule.ts. */
const ruleSchema = z.string().regex(/^(\d of )?[a-z|-]+( \+ (!|\d of )?[a-z|-]+)*$/);

export const redFlagRuleSetSchema = z.strictObject({
  id: z.enum(RED_FLAG_KINDS),
  /** Any one rule raises the flag. */
  rules: z.array(ruleSchema).min(1),
  /** Selects this kind for a message that no rule flags but whose risk score is high. */
  fallbackRule: ruleSchema.optional(),
  /** A concept whose mention raises a denied flag when no rule holds. */
  mentionConceptId: slugSchema.optional(),
});
export type RedFlagRuleSet = z.infer<typeof redFlagRuleSetSchema>;

export const redFlagAdviceSchema = z.strictObject({
  id: z.enum(RED_FLAG_KINDS),
  title: textSchema,
  advice: textSchema,
});
export type RedFlagAdviceRecord = z.infer<typeof redFlagAdviceSchema>;
