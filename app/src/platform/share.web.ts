export function getShareMethod(): 'shareSheet' | 'clipboard' {
  return 'share' in navigator ? 'shareSheet' : 'clipboard';
}

export async function shareMessage(message: string): Promise<void> {
  if (getShareMethod() === 'clipboard') return navigator.clipboard.writeText(message);
  try {
    await navigator.share({ text: message });
  } catch (error) {
    const isCancelled = error instanceof DOMException && error.name === 'AbortError';
    if (!isCancelled) throw error;
  }
}
