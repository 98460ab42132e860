import { formatCount } from '@fragrant-path/knowledge/formatting';
import { getDocumentAsync } from 'expo-document-picker';
import { deleteCachedFile, readPickedFile, saveJsonFile } from '../../lib/backup/files';
import {
  BackupError,
  MAX_BACKUP_BYTES,
  parseBackup,
  type BackupErrorCode,
} from '../../lib/backup/parseBackup';
import { createBackup, importBackup } from '../../store/backup';
import { deleteUserData } from '../../store/userData';

const BACKUP_FILE_NAME = 'fragrant-path-backup.json';

const IMPORT_ERROR_MESSAGES: Record<BackupErrorCode, string> = {
  oversized: `The file is larger than ${MAX_BACKUP_BYTES / 1_000_000} MB.`,
  foreign:
    'This is not a Fragrant Path export, or another program has saved it in a different format.',
  newer: 'The file comes from a newer version of the app. Update the app, then try again.',
  damaged: 'The file is damaged or incomplete. Export it again from your old phone.',
  'storage-full':
    'The file holds more than this device can store. Delete some History, then try again.',
};

export async function exportRecords(): Promise<void> {
  await saveJsonFile(BACKUP_FILE_NAME, JSON.stringify(await createBackup()));
}

/** Returns a summary for the user, or undefined if they closed the picker. */
export async function importRecords(): Promise<string | undefined> {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return undefined;
  if ((assets[0].size ?? 0) > MAX_BACKUP_BYTES) throw new BackupError('oversized');
  const addedCount = await importBackup(parseBackup(await readPickedFile(assets[0])));
  return `Added ${formatCount(addedCount, 'new record')}.`;
}

export function describeImportError(error: Error): string {
  return error instanceof BackupError
    ? IMPORT_ERROR_MESSAGES[error.code]
    : 'The file could not be read.';
}

export async function deleteAllData(): Promise<void> {
  deleteCachedFile(BACKUP_FILE_NAME);
  await deleteUserData();
}
