import { loadEnvironmentFile } from '@portal/server/entry-point';
import { createServer } from '@portal/server/server';
import { createSmtpMailer } from '@portal/server/services/mailer';
import { createTemporaryDatabase } from '../dev/databases';
import { createLocalServices, createLocalSettings, LOCAL_ENVIRONMENT } from '../dev/services';

/**
 * The global setup of Vitest and Playwright. It migrates one database, which
 * `createInfrastructure` then copies, and returns the teardown.
 */
export default async function createDatabaseTemplate(): Promise<() => Promise<void>> {
  loadEnvironmentFile();
  const template = await createTemporaryDatabase();
  const server = await createServer(createLocalSettings(template.url), {
    ...createLocalServices(LOCAL_ENVIRONMENT.FILES_DIR),
    mailer: createSmtpMailer(LOCAL_ENVIRONMENT.SMTP_URL, LOCAL_ENVIRONMENT.MAIL_FROM),
  });
  await server.close();
  process.env.TEST_DATABASE_TEMPLATE = template.name;
  return template.drop;
}
