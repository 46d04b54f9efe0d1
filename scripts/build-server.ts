import { rm } from 'node:fs/promises';
import { build } from 'esbuild';

const OUTPUT_DIRECTORY = 'server/dist';

/** The first three read files of their own at run time. The AWS SDK is large and optional. */
const EXTERNAL_PACKAGES = ['sharp', 'pdfkit', 'expo-server-sdk', '@aws-sdk/*'];

/** Bundles the libraries too: resolving and reading their files took half of a process's load time. */
export async function buildServer(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await build({
    entryPoints: ['server/src/main.ts', 'server/src/*-process.ts'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    // A dynamic import gets a file of its own, which is read at its first use.
    splitting: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    jsx: 'automatic',
    external: EXTERNAL_PACKAGES,
    define: { 'process.env.NODE_ENV': '"production"' },
    // CommonJS libraries call `require` for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
    },
  });
}
