import { z } from 'zod';
import { historyRecordSchema } from './history';
import { draftsSchema, favouriteSchema, personSchema, shelfSchema } from './records';
import { TEXT_SCALES } from './settings';

export const BACKUP_APP_ID = 'fragrant-path';
export const BACKUP_FORMAT_VERSION = 1;

export const backupHeaderSchema = z.object({
  app: z.literal(BACKUP_APP_ID),
  formatVersion: z.int().positive(),
});

/** It has no entitlement field, and unknown fields are dropped, so an import cannot grant access. */
export const backupSchema = backupHeaderSchema.extend({
  exportedAt: z.iso.datetime(),
  settings: z.object({ textScale: z.literal(TEXT_SCALES), activePersonId: z.string().nullable() }),
  favourites: z.array(favouriteSchema),
  people: z.array(personSchema),
  shelf: shelfSchema,
  drafts: draftsSchema,
  history: z.array(historyRecordSchema),
});
export type Backup = z.infer<typeof backupSchema>;
