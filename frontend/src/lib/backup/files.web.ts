import type { DocumentPickerAsset } from 'expo-document-picker';

// expo-file-system has no web implementation.

export async function saveJsonFile(fileName: string, text: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A browser download leaves no cached copy. */
export function deleteCachedFile(): void {}

export async function readPickedFile({ file, name }: DocumentPickerAsset): Promise<string> {
  if (!file) throw new Error(`The picker returned no File object for "${name}"`);
  return file.text();
}
