import type { FileContent } from './download';

const REVOKE_DELAY_MS = 60_000;

export function saveFile({ bytes, mimeType }: FileContent, fileName: string): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mimeType }));
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

/** A browser's downloads belong to the user. */
export function clearCachedFiles(): void {}
