import { z } from 'zod';
import { MERIDIANS, NATURES, PLANT_PARTS, TASTES } from '../taxonomy';
import { cautionSchema, slugSchema, textSchema } from './common';
import { usageSchema } from './protocol';

export const actionSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  chineseName: textSchema,
});
export type Action = z.infer<typeof actionSchema>;

export const bookSchema = z.strictObject({
  id: slugSchema,
  title: textSchema,
  chineseTitle: textSchema,
  author: textSchema,
  date: textSchema,
});
export type Book = z.infer<typeof bookSchema>;

const classicalCitationSchema = z.strictObject({
  book: slugSchema,
  section: textSchema,
  heading: textSchema,
  relation: z.enum(['same-species', 'related-species', 'counterpart']),
  text: textSchema,
});
export type ClassicalCitation = z.infer<typeof classicalCitationSchema>;

const componentSchema = z.strictObject({
  name: textSchema,
  moleculeId: slugSchema,
  chemblId: z
    .string()
    .regex(/^CHEMBL\d+$/)
    .optional(),
  minPct: z.number().min(0).optional(),
  maxPct: z.number().max(100).optional(),
});
export type OilComponent = z.infer<typeof componentSchema>;

const oilSafetySchema = z.strictObject({
  maxDermalPct: z.number().positive(),
  limitBasis: z.enum(['published', 'own-precaution']),
  phototoxic: z.boolean(),
  minAgeYears: z.number().min(2),
  avoid: z.array(cautionSchema),
  /** Hazardous oils have a profile but appear in no blend, protocol or recipe. */
  hazardous: z.boolean(),
});
export type OilSafety = z.infer<typeof oilSafetySchema>;

const oilBaseSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  chineseName: textSchema,
  pinyin: textSchema,
  aliases: z.array(textSchema),
  aroma: textSchema,
  summary: textSchema,
  effects: z.array(z.strictObject({ actionId: slugSchema, meaning: textSchema })).min(1),
  free: z.boolean(),
});

export const singleOilSchema = oilBaseSchema.extend({
  ...oilSafetySchema.shape,
  kind: z.literal('single'),
  latinName: textSchema,
  plantPart: z.enum(PLANT_PARTS),
  nature: z.enum(NATURES),
  tastes: z.array(z.enum(TASTES)).min(1),
  meridians: z.array(z.enum(MERIDIANS)).min(1),
  propertiesBasis: z.strictObject({
    kind: z.enum(['herb-record', 'modern-reading']),
    text: textSchema,
  }),
  components: z.array(componentSchema).min(1),
  compositionSourceId: textSchema,
  compositionNote: textSchema.optional(),
  precautions: z.array(textSchema).min(1),
  safetySourceIds: z.array(textSchema),
  /** Which plant and part the classics describe, or that they lack this plant. */
  classicsNote: textSchema,
  citations: z.array(classicalCitationSchema).max(3),
});
export type SingleOil = z.infer<typeof singleOilSchema>;

export const authoredBlendSchema = oilBaseSchema.extend({
  kind: z.literal('blend'),
  principle: textSchema,
  ingredients: z
    .array(
      z.strictObject({
        oilId: slugSchema,
        parts: z.int().positive(),
        role: z.enum(['chief', 'deputy', 'assistant', 'envoy']),
        reason: textSchema,
      }),
    )
    .min(3)
    .max(5),
  usage: usageSchema,
});
export type AuthoredBlend = z.infer<typeof authoredBlendSchema>;

export type Blend = AuthoredBlend &
  OilSafety &
  Pick<
    SingleOil,
    'nature' | 'tastes' | 'meridians' | 'components' | 'precautions' | 'citations'
  > & {
    blendOf: string[];
  };

export type Oil = SingleOil | Blend;
