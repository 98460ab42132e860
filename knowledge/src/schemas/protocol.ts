import { z } from 'zod';
import { APPLICATION_AREAS, METHODS } from '../taxonomy';
import { slugSchema, textSchema } from './common';

export const usageSchema = z.strictObject({
  method: z.enum(METHODS),
  /** Where the diluted oil touches the skin. Screening replaces the steps if an area is unsuitable. */
  areas: z.array(z.enum(APPLICATION_AREAS)).min(1),
  /** Steps name no oil, point or amount, because screening changes those per person. */
  steps: z.array(textSchema).min(2).max(5),
  /** Warnings specific to this protocol. Unlike `steps`, they are shown to every person. */
  cautions: z.array(textSchema).optional(),
  frequency: textSchema,
  duration: textSchema,
  dilutionPct: z.number().min(0.5).max(5),
});
export type Usage = z.infer<typeof usageSchema>;

export const protocolSchema = usageSchema.extend({
  /** Ordered by importance; earlier oils get more drops. */
  oilIds: z.array(slugSchema).min(2).max(4),
  oilReasons: z.record(slugSchema, textSchema),
  acupointIds: z.array(textSchema).min(2).max(5),
});
export type Protocol = z.infer<typeof protocolSchema>;
