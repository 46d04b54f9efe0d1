import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SHELL_PATH } from '@portal/domain/server-paths';
import { WEB_APP_DIRECTORY } from '@portal/server/paths';

const CHUNK_DIRECTORY = '/_expo/static/js/web';
const SOURCE_MAP_COMMENT = /\n\/\/# (sourceMappingURL|debugId)=.*/g;

export interface Chunk {
  /** The chunk's URL path. */
  path: string;
  /** The paths of its modules, from the repository's root. */
  sources: string[];
}

export function getOutputPath(relativePath: string): string {
  return path.join(WEB_APP_DIRECTORY, relativePath);
}

/** Returns the URL paths of the scripts and stylesheets that the app's HTML loads. */
export async function listShellAssetPaths(): Promise<string[]> {
  const html = await readFile(getOutputPath(SHELL_PATH), 'utf8');
  return html.match(/\/_expo\/[^"]+/g) ?? [];
}

/** Reads each chunk's module list from its source map, then removes the map from the export. */
export async function extractChunks(): Promise<Chunk[]> {
  const fileNames = await readdir(getOutputPath(CHUNK_DIRECTORY));
  return Promise.all(
    fileNames
      .filter((fileName) => fileName.endsWith('.js'))
      .map(async (fileName) => {
        const chunkPath = `${CHUNK_DIRECTORY}/${fileName}`;
        const filePath = getOutputPath(chunkPath);
        const sourceMap = await readFile(`${filePath}.map`, 'utf8');
        const code = await readFile(filePath, 'utf8');
        await rm(`${filePath}.map`);
        await writeFile(filePath, code.replace(SOURCE_MAP_COMMENT, ''));
        const { sources } = JSON.parse(sourceMap) as { sources: string[] };
        return { path: chunkPath, sources };
      }),
  );
}

/** "/app/src/app/(tabs)/(guest)/jobs.tsx" gives "app/jobs". */
function getModuleName(source: string): string {
  return source.replace(/^\/app\/src\/|\(\w+\)\/|(\.web)?\.tsx?$/g, '');
}

/** Returns the URL paths of the chunks that hold `moduleNames`. */
export function findChunkPaths(chunks: Chunk[], moduleNames: string[]): string[] {
  return moduleNames.flatMap((moduleName) => {
    const matches = chunks.filter(({ sources }) => sources.map(getModuleName).includes(moduleName));
    if (matches.length === 0)
      throw new Error(`No chunk holds the module "${moduleName}". Update scripts/build-web.ts.`);
    return matches.map((chunk) => chunk.path);
  });
}
