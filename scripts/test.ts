import { runEntryPoint } from '@portal/server/entry-point';
import { execa } from 'execa';
import { createTemporaryDatabase } from '../dev/databases';
import { findChromium } from '../test/chromium';
import { runCommands } from './run-commands';

/** Fails with a one-line instruction if PostgreSQL or Chromium is missing. */
async function checkPrerequisites(): Promise<void> {
  const database = await createTemporaryDatabase();
  await database.drop();
  findChromium();
}

await runEntryPoint(async () => {
  await checkPrerequisites();
  // The build and Jest each use one core, so Vitest runs beside them. Its output is printed after theirs.
  const serverTests = execa({ all: true, reject: false })`npm run test:server`;
  await runCommands(['npm run build', 'npm run test:app']);
  const { all: output, failed } = await serverTests;
  console.log(output);
  if (failed) process.exitCode = 1;
  else await runCommands(['npm run test:browser']);
});
