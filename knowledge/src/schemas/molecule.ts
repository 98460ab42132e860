import { z } from 'zod';
import { slugSchema, textSchema } from './common';

export const moleculeSchema = z.strictObject({
  id: slugSchema,
  name: textSchema,
  chemblId: z
    .string()
    .regex(/^CHEMBL\d+$/)
    .optional(),
  pubchemCid: z.int().positive(),
  smiles: textSchema,
  formula: textSchema,
  molecularWeight: z.number().positive(),
  family: textSchema,
  /** Empty where no source describes the odour. */
  odour: z.array(textSchema),
});
export type Molecule = z.infer<typeof moleculeSchema>;
