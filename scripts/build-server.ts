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
    external: dependencies.filter((name) => !name.startsWith('@portal/')),
  });
}
