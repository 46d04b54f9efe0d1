import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { WEB_APP_DIRECTORY } from '@portal/server/paths';
import { runExpo } from './expo';

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function buildWeb(): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', WEB_APP_DIRECTORY], {
    stdio: 'pipe',
  });
  await rm(path.join(WEB_APP_DIRECTORY, 'metadata.json'), { force: true });
  const fileNames = await readdir(WEB_APP_DIRECTORY, { recursive: true });
  const textFileNames = fileNames.filter((name) => /\.(js|css|html|json|svg)$/.test(name));
  await Promise.all(textFileNames.map((name) => compressFile(path.join(WEB_APP_DIRECTORY, name))));
}
