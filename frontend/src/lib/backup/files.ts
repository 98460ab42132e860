import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Opens the system share sheet, from which the user saves or sends the file. */
export async function saveJsonFile(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

/** The receiving app may read the cached export after the share sheet closes, so it is deleted separately. */
export function deleteCachedFile(fileName: string): void {
  const file = new File(Paths.cache, fileName);
  if (file.exists) file.delete();
}

/** Reads the picker's cached copy of the file, then deletes that copy. */
export async function readPickedFile(asset: DocumentPickerAsset): Promise<string> {
  const file = new File(asset.uri);
  const text = await file.text();
  file.delete();
  return text;
}
