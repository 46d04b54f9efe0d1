import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FLAG_GRANT_READ_URI_PERMISSION = 1;
const VIEWABLE_MIME_TYPES = ['application/pdf', 'text/calendar'];
const DOWNLOAD_DIRECTORY_NAME = 'downloads';
/** Expo's pickers copy each chosen file into one of these cache directories. */
const PICKER_DIRECTORY_NAMES = ['DocumentPicker', 'ImagePicker'];

export interface FileContent {
  bytes: ArrayBuffer;
  mimeType?: string;
}

/** Hands a file to the user: a viewer or the share sheet on a phone, a download in a browser. */
export async function saveFile({ bytes, mimeType }: FileContent, fileName: string): Promise<void> {
  const file = new File(Paths.cache, DOWNLOAD_DIRECTORY_NAME, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(bytes));
  const shareFile = (): Promise<void> => shareAsync(file.uri, { mimeType });
  if (Platform.OS !== 'android' || !VIEWABLE_MIME_TYPES.includes(mimeType ?? ''))
    return shareFile();

  // Android's share sheet lists no viewers. The intent rejects if none is installed.
  await startActivityAsync('android.intent.action.VIEW', {
    data: file.contentUri,
    type: mimeType,
    flags: FLAG_GRANT_READ_URI_PERMISSION,
  }).catch(shareFile);
}

/** Deletes the app's copies of downloaded and uploaded files. */
export function clearCachedFiles(): void {
  for (const name of [DOWNLOAD_DIRECTORY_NAME, ...PICKER_DIRECTORY_NAMES]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
