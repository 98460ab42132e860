import { z } from 'zod';
import { METHODS } from '../taxonomy';
import { cautionSchema } from './common';

export const MAX_AGE_YEARS = 120;

export const profileSchema = z.object({
  ageYears: z.number().min(0).max(MAX_AGE_YEARS),
  cautions: z.array(cautionSchema),
});
export type Profile = z.infer<typeof profileSchema>;

const leftOutSchema = z.object({
  type: z.enum(['oil', 'acupoint']),
  id: z.string(),
  name: z.string(),
  reason: z.string(),
});
export type LeftOut = z.infer<typeof leftOutSchema>;

/**
 * A protocol screened for one person. It holds its own text and needs no library lookup,
 * so a saved plan still opens after a content update. Saved records use this format.
 */
export const planSchema = z.object({
  profile: profileSchema,
  requestedMl: z.number().positive(),
  carrierMl: z.number().positive(),
  oils: z.array(
    z.object({
      oilId: z.string(),
      name: z.string(),
      dropCount: z.int().positive(),
      reason: z.string(),
      /** The protocol's own oil. It differs from `oilId` after a substitution. */
      originalOilId: z.string(),
    }),
  ),
  acupoints: z.array(z.object({ acupointId: z.string(), name: z.string() })),
  leftOut: z.array(leftOutSchema),
  method: z.enum(METHODS),
  steps: z.array(z.string()),
  frequency: z.string(),
  duration: z.string(),
  cautions: z.array(z.string()),
  /** Groups of people who must not use this recipe or these points. */
  unsuitableFor: z.array(z.string()),
});
export type Plan = z.infer<typeof planSchema>;
