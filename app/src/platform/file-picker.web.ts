import { getDocumentAsync } from 'expo-document-picker';
import type { PickedFile } from './file-picker';

export async function pickDocument(mimeTypes: string[]): Promise<PickedFile | undefined> {
  return (await getDocumentAsync({ type: mimeTypes, base64: false })).assets?.[0];
}

/** A browser has one picker for every kind of file. */
export function pickImage(): Promise<PickedFile | undefined> {
  return pickDocument(['image/*']);
}
