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
  // The build and Jest each use one core, so Vitest runs beside them. Its output follows theirs.
  const [appTests, serverTests] = await Promise.all([
    execa('npm run build && npm run test:app', { shell: true, stdio: 'inherit', reject: false }),
    execa('npm run test:server', { shell: true, all: true, reject: false }),
  ]);
  console.log(serverTests.all);
  if (appTests.failed || serverTests.failed) process.exit(1);
  await runCommands(['npm run test:browser']);
});
