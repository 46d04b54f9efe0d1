import { createHash } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { SHELL_PATH } from '@portal/domain/server-paths';
import { CHUNK_DIRECTORY, getOutputPath } from './web-chunks';

const SCRIPT_TAG = /<script src="([^"]+)" defer><\/script>/g;
const STYLESHEET_TAG = /<link rel="(?:preload|stylesheet)" href="([^"]+\.css)"[^>]*>/g;

function findPaths(html: string, tagPattern: RegExp): string[] {
  return [...new Set(Array.from(html.matchAll(tagPattern), ([, filePath = '']) => filePath))];
}

/** Returns the joined content of exported files, and deletes them. */
async function mergeFiles(relativePaths: string[]): Promise<string> {
  const filePaths = relativePaths.map(getOutputPath);
  const contents = await Promise.all(filePaths.map((filePath) => readFile(filePath, 'utf8')));
  await Promise.all(filePaths.map((filePath) => rm(filePath)));
  return contents.join('\n');
}

/**
 * Merges the shell's scripts and `chunkPaths` into one script, which compresses better than its
 * parts, and inlines the shell's stylesheets. Returns the script's URL path.
 */
export async function bundleShell(chunkPaths: string[]): Promise<string> {
  const exportedShell = await readFile(getOutputPath(SHELL_PATH), 'utf8');
  const scriptPaths = findPaths(exportedShell, SCRIPT_TAG);
  if (scriptPaths.length === 0) throw new Error(`No script in ${SHELL_PATH} matches ${SCRIPT_TAG}`);

  // The last script starts the app. Expo fetches no chunk whose modules are already defined.
  const code = await mergeFiles(scriptPaths.toSpliced(-1, 0, ...chunkPaths));
  const entryPath = `${CHUNK_DIRECTORY}/entry-${createHash('md5').update(code).digest('hex')}.js`;
  await writeFile(getOutputPath(entryPath), code);

  const css = await mergeFiles(findPaths(exportedShell, STYLESHEET_TAG));
  const shell = exportedShell
    .replace(SCRIPT_TAG, '')
    .replace(STYLESHEET_TAG, '')
    .replace('</head>', () => `<style>${css}</style></head>`)
    .replace('</body>', `<script src="${entryPath}" defer></script></body>`);
  await writeFile(getOutputPath(SHELL_PATH), shell);
  return entryPath;
}
