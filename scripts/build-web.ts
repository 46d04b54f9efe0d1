import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { SERVICE_WORKER_PATH, SHELL_PATH } from '@portal/domain/server-paths';
import { PREFETCH_LIST_FILE_NAME } from '@portal/server/http/web-app';
import { WEB_APP_DIRECTORY } from '@portal/server/paths';
import { build } from 'esbuild';
import { runExpo } from './expo';
import { extractChunks, findChunkPaths, getOutputPath, listShellAssetPaths } from './web-chunks';

// A module's name is its path under app/src, without route groups or the extension.

/** The light pages prefetch these, because their links open them. */
const PREFETCH_MODULES = ['app/_layout', 'app/start', 'app/jobs', 'app/sign-in', 'app/jobs/[id]'];
/** The service worker also precaches these. It caches any other chunk at its first use. */
const OFFLINE_MODULES = [
  'app/menu',
  'app/search',
  'features/search/filter-sheet',
  'app/favourites',
  'app/messages',
  'app/dashboard',
  'app/resumes/[id]',
];

async function buildServiceWorker(precachePaths: string[]): Promise<void> {
  // Browsers install a worker only when its bytes change, so it holds a hash of the build.
  const buildHash = createHash('md5');
  for (const precachePath of precachePaths)
    buildHash.update(await readFile(getOutputPath(precachePath)));
  await build({
    entryPoints: ['app/src/platform/service-worker-script.web.ts'],
    outfile: getOutputPath(SERVICE_WORKER_PATH),
    bundle: true,
    minify: true,
    target: 'es2020',
    define: {
      BUILD_ID: JSON.stringify(buildHash.digest('hex')),
      PRECACHE_PATHS: JSON.stringify(precachePaths),
    },
  });
}

async function compressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await promisify(brotliCompress)(content));
  await writeFile(`${filePath}.gz`, await promisify(gzip)(content, { level: 9 }));
}

export async function buildWeb(): Promise<void> {
  await runExpo(
    ['export', '--platform', 'web', '--source-maps', 'external', '--output-dir', WEB_APP_DIRECTORY],
    { stdio: 'pipe' },
  );
  await rm(getOutputPath('metadata.json'), { force: true });

  const chunks = await extractChunks();
  const prefetchPaths = new Set([
    ...(await listShellAssetPaths()),
    ...findChunkPaths(chunks, PREFETCH_MODULES),
  ]);
  const offlinePaths = new Set([...prefetchPaths, ...findChunkPaths(chunks, OFFLINE_MODULES)]);
  await writeFile(getOutputPath(PREFETCH_LIST_FILE_NAME), JSON.stringify([...prefetchPaths]));
  await buildServiceWorker([SHELL_PATH, '/icon.svg', '/manifest.json', ...offlinePaths]);

  const fileNames = await readdir(WEB_APP_DIRECTORY, { recursive: true });
  const textFileNames = fileNames.filter((name) => /\.(js|css|html|json|svg)$/.test(name));
  await Promise.all(textFileNames.map((name) => compressFile(getOutputPath(name))));
}
