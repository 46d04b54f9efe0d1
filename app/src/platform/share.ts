import { Share } from 'react-native';

export function getShareMethod(): 'shareSheet' | 'clipboard' {
  return 'shareSheet';
}

/** Resolves when the user has shared `message` or cancelled. */
export async function shareMessage(message: string): Promise<void> {
  await Share.share({ message });
}
