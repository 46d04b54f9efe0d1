import { getFileTooLargeMessage } from '@portal/domain/files';
import { LIMITS } from '@portal/domain/limits';
import { saveFile, type FileContent } from '@/platform/download';
import type { PickedFile } from '@/platform/file-picker';
import { getAuthorizationHeaders, SERVER_URL } from '@/platform/server';
import { fetchFromServer } from './connectivity';
import { createResponseError, RefusalError } from './errors';

const UPLOAD_TIMEOUT_MS = 10 * 60_000;
const DOWNLOAD_TIMEOUT_MS = 3 * 60_000;

/** Posts `file` to `path` and returns the JSON response. XMLHttpRequest reports progress; fetch does not. */
export function uploadFile<Result>(
  path: string,
  file: PickedFile,
  onProgress: (fraction: number) => void,
): Promise<Result> {
  if ((file.size ?? 0) > LIMITS.fileBytes)
    return Promise.reject(new RefusalError(getFileTooLargeMessage()));

  // React Native's FormData reads a file from an object of this shape.
  const nativeFile = {
    uri: file.uri,
    name: file.name,
    type: file.mimeType ?? 'application/octet-stream',
  };
  const body = new FormData();
  body.append('file', file.file ?? (nativeFile as unknown as Blob));

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    // React Native percent-encodes a part's file name and browsers do not, so the URL carries it.
    request.open('POST', `${SERVER_URL}${path}?name=${encodeURIComponent(file.name)}`);
    request.responseType = 'json';
    request.timeout = UPLOAD_TIMEOUT_MS;
    for (const [name, value] of Object.entries(getAuthorizationHeaders()))
      request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    request.onloadend = () =>
      request.status === 200
        ? resolve(request.response as Result)
        : reject(createResponseError(request.response));
    request.send(body);
  });
}

async function readFileContent(response: Response): Promise<FileContent> {
  if (!response.ok) throw createResponseError(await response.json());
  return {
    bytes: await response.arrayBuffer(),
    mimeType: response.headers.get('content-type')?.split(';')[0],
  };
}

export async function downloadFile(path: string, fileName: string): Promise<void> {
  const content = await fetchFromServer(SERVER_URL + path, {
    headers: getAuthorizationHeaders(),
    timeoutMs: DOWNLOAD_TIMEOUT_MS,
    readResponse: readFileContent,
  });
  await saveFile(content, fileName.slice(-80).replace(/[^\p{L}\p{M}\p{N}.]+/gu, '-'));
}
