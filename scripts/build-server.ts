import { build } from 'esbuild';
import serverPackage from '../server/package.json';
import domainPackage from '../domain/package.json';

export async function buildServer(): Promise<void> {
  const dependencies = Object.keys({
    ...serverPackage.dependencies,
    ...domainPackage.dependencies,
  });
  await build({
    entryPoints: ['server/src/main.ts', 'server/src/*-process.ts'],
    outdir: 'server/dist',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    jsx: 'automatic',
    // React is bundled so that its production build runs whether or not NODE_ENV is set.
    external: dependencies.filter((name) => !/^(@portal\/|react)/.test(name)),
    define: { 'process.env.NODE_ENV': '"production"' },
    // React's CommonJS files call `require` for Node's own modules.
    banner: {
      js: "const require = process.getBuiltinModule('node:module').createRequire(import.meta.url);",
    },
  });
}
