import { runEntryPoint } from '@portal/server/entry-point';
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
  await runCommands([
    'npm run build',
    'npm run test:server',
    'npm run test:app',
    'npm run test:browser',
  ]);
});
