import { createHash } from 'node:crypto';
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';
import { SERVICE_WORKER_PATH, SHELL_PATH } from '@portal/domain/server-paths';
import { PREFETCH_LIST_FILE_NAME } from '@portal/server/http/web-app';
import { WEB_APP_DIRECTORY } from '@portal/server/paths';
import { build } from 'esbuild';
import { runExpo } from './expo';
import { extractChunks, findChunkPaths } from './web-chunks';

// A module's name is its path under app/src, without route groups or the extension.

/** The shell loads these with the entry chunk. Otherwise each nested route costs a round trip. */
const SHELL_MODULES = ['app/_layout', 'app/jobs'];
/** The light pages prefetch these, because their links open them. */
const PREFETCH_MODULES = ['app/sign-in', 'app/jobs/[id]'];
/** The service worker also precaches these. It caches any other chunk at its first use. */
const OFFLINE_MODULES = [
  'app/start',
  'app/menu',
  'app/search',
  'features/search/filter-sheet',
  'app/favourites',
  'app/messages',
  'app/dashboard',
  'app/resumes/[id]',
];

const STYLESHEET_TAG = /<link rel="stylesheet"[^>]*>/g;

function getOutputPath(relativePath: string): string {
  return path.join(WEB_APP_DIRECTORY, relativePath);
}

function addScriptsBeforeEntry(html: string, scriptPaths: string[]): string {
  const tags = scriptPaths.map((scriptPath) => `<script src="${scriptPath}" defer></script>`);
  return html.replace(/(?=<script src="[^"]*\/entry-)/, tags.join(''));
}

/** Only the map uses the stylesheets, and in the head they delay the splash by a round trip. */
function moveStylesheetsToBody(html: string): string {
  const tags = html.match(STYLESHEET_TAG) ?? [];
  return html.replace(STYLESHEET_TAG, '').replace('</body>', `${tags.join('')}</body>`);
}

/** Rewrites the exported shell, and returns the paths of the hashed files that it loads. */
async function rewriteShell(scriptPaths: string[]): Promise<string[]> {
  const exportedShell = await readFile(getOutputPath(SHELL_PATH), 'utf8');
  const shell = moveStylesheetsToBody(addScriptsBeforeEntry(exportedShell, scriptPaths));
  await writeFile(getOutputPath(SHELL_PATH), shell);
  return shell.match(/\/_expo\/static\/[^"]+/g) ?? [];
}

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
  const shellPaths = await rewriteShell(findChunkPaths(chunks, SHELL_MODULES));
  const prefetchPaths = new Set([...shellPaths, ...findChunkPaths(chunks, PREFETCH_MODULES)]);
  const offlinePaths = new Set([...prefetchPaths, ...findChunkPaths(chunks, OFFLINE_MODULES)]);
  await writeFile(getOutputPath(PREFETCH_LIST_FILE_NAME), JSON.stringify([...prefetchPaths]));
  await buildServiceWorker([SHELL_PATH, '/icon.svg', '/manifest.json', ...offlinePaths]);

  const fileNames = await readdir(WEB_APP_DIRECTORY, { recursive: true });
  const textFileNames = fileNames.filter((name) => /\.(js|css|html|json|svg)$/.test(name));
  await Promise.all(textFileNames.map((name) => compressFile(getOutputPath(name))));
}
