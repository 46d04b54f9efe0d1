import type { Services } from '@portal/server/context';
import { systemClock } from '@portal/server/services/clock';
import { createDirectoryFileStore } from '@portal/server/services/file-store';
import { createGazetteerGeocoder } from '@portal/server/services/geocoder';
import { createLogger } from '@portal/server/services/logger';
import { getSettings, parseEnvironment, type Settings } from '@portal/server/settings';
import { DEMO_EMAILS } from './demo/accounts';
import { loggingPushSender } from './push-sender';

/** Settings for development, tests and benchmarks. None of these values is a secret. */
export const LOCAL_ENVIRONMENT = {
  SESSION_SECRET: 'development-only-session-secret-value',
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'Nigerian Job Portal <no-reply@example.com>',
  FILES_DIR: '.data/files',
  OPERATOR_EMAILS: DEMO_EMAILS.operator,
};

export function createLocalSettings(databaseUrl: string, publicUrl = 'http://localhost'): Settings {
  return getSettings(
    parseEnvironment({ ...LOCAL_ENVIRONMENT, DATABASE_URL: databaseUrl, PUBLIC_URL: publicUrl }),
  );
}

/** The services that need no outside account. The caller adds the mailer. */
export function createLocalServices(filesDirectory: string): Omit<Services, 'mailer'> {
  return {
    clock: systemClock,
    fileStore: createDirectoryFileStore(filesDirectory),
    geocoder: createGazetteerGeocoder(),
    logger: createLogger('warn'),
    pushSender: loggingPushSender,
  };
}
