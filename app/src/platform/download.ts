import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const directory = new Directory(Paths.cache, 'downloads');

/** Hands a response's body to the user: the share sheet on a phone, a download in a browser. */
export async function saveResponse(response: Response, fileName: string): Promise<void> {
  const file = new File(directory, fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(new Uint8Array(await response.arrayBuffer()));
  await shareAsync(file.uri, { mimeType: response.headers.get('content-type')?.split(';')[0] });
}

export function clearDownloads(): void {
  if (directory.exists) directory.delete();
}
