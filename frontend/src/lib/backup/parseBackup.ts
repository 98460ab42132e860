import {
  BACKUP_APP_ID,
  BACKUP_FORMAT_VERSION,
  backupHeaderSchema,
  backupSchema,
  type Backup,
} from '../../types/backup';
import { parseJson } from '../json';

export const MAX_BACKUP_BYTES = 20_000_000;

export type BackupErrorCode = 'oversized' | 'foreign' | 'newer' | 'damaged' | 'storage-full';

export class BackupError extends Error {
  constructor(readonly code: BackupErrorCode) {
    super(`Backup rejected with code "${code}"`);
  }
}

export function parseBackup(text: string): Backup {
  // trim() also removes a byte order mark.
  const json = parseJson(text.trim());
  const header = backupHeaderSchema.safeParse(json);
  if (!header.success)
    throw new BackupError(text.includes(`"${BACKUP_APP_ID}"`) ? 'damaged' : 'foreign');
  if (header.data.formatVersion > BACKUP_FORMAT_VERSION) throw new BackupError('newer');
  const backup = backupSchema.safeParse(json);
  if (!backup.success) throw new BackupError('damaged');
  return backup.data;
}
