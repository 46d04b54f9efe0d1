import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { loadEnvironmentFile } from '@portal/server/entry-point';
import { createTemporaryDatabase } from '../dev/databases';
import { startSmtpServer, type TestSmtpServer } from './smtp-server';

export interface Infrastructure {
  databaseUrl: string;
  filesDirectory: string;
  smtp: TestSmtpServer;
  close: () => Promise<void>;
}

/** Creates what a server needs: a database, a directory for files and an SMTP server. */
export async function createInfrastructure(): Promise<Infrastructure> {
  loadEnvironmentFile();
  const database = await createTemporaryDatabase(process.env.TEST_DATABASE_TEMPLATE);
  const filesDirectory = await mkdtemp(path.join(tmpdir(), 'job-portal-'));
  const smtp = await startSmtpServer();
  return {
    databaseUrl: database.url,
    filesDirectory,
    smtp,
    close: async () => {
      await Promise.all([smtp.close(), database.drop(), rm(filesDirectory, { recursive: true })]);
    },
  };
}
