const REVOKE_DELAY_MS = 60_000;

export async function saveResponse(response: Response, fileName: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await response.blob());
  link.download = fileName;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), REVOKE_DELAY_MS);
}

/** A browser's downloads belong to the user. */
export function clearDownloads(): void {}
