import { z } from 'zod';
import { slugSchema, textSchema } from './common';

/** `[x, y, label]`. A bond is about 30 units long, y points down, and carbon has no label. */
const atomSchema = z.tuple([z.int().min(0), z.int().min(0), textSchema.optional()]);
export type Atom = z.infer<typeof atomSchema>;

const bondStyleSchema = z.enum([
  'single',
  'wedge',
  'hash',
  'double-centred',
  // The side of the second line, looking from the start atom to the end atom.
  'double-left',
  'double-right',
]);
export type BondStyle = z.infer<typeof bondStyleSchema>;

/** `[startAtomIndex, endAtomIndex, style]`. A wedge or hash is narrow at its start atom. */
const bondSchema = z.tuple([z.int().min(0), z.int().min(0), bondStyleSchema]);
export type Bond = z.infer<typeof bondSchema>;

export const skeletalFormulaSchema = z.strictObject({
  id: slugSchema,
  atoms: z.array(atomSchema).min(2),
  bonds: z.array(bondSchema).min(1),
});
export type SkeletalFormula = z.infer<typeof skeletalFormulaSchema>;
