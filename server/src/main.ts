import { runEntryPoint } from './entry-point';
import { WEB_APP_DIRECTORY } from './paths';
import { createServer } from './server';
import { systemClock } from './services/clock';
import {
  createBucketFileStore,
  createDirectoryFileStore,
  type FileStore,
} from './services/file-store';
import { createGazetteerGeocoder } from './services/geocoder';
import { createLogger } from './services/logger';
import { createSmtpMailer } from './services/mailer';
import { createExpoPushSender } from './services/push-sender';
import { getSettings, parseEnvironment, type Environment } from './settings';
import { serveWebApp } from './http/web-app';

async function createFileStore(environment: Environment): Promise<FileStore> {
  if (!environment.S3_BUCKET) return createDirectoryFileStore(environment.FILES_DIR);
  return createBucketFileStore({
    bucket: environment.S3_BUCKET,
    region: environment.S3_REGION,
    endpoint: environment.S3_ENDPOINT,
    credentials: {
      accessKeyId: environment.S3_ACCESS_KEY_ID,
      secretAccessKey: environment.S3_SECRET_ACCESS_KEY,
    },
  });
}

await runEntryPoint(async () => {
  const environment = parseEnvironment(process.env);
  const server = await createServer(getSettings(environment), {
    clock: systemClock,
    fileStore: await createFileStore(environment),
    geocoder: createGazetteerGeocoder(),
    logger: createLogger(environment.LOG_LEVEL),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    pushSender: createExpoPushSender(environment.EXPO_ACCESS_TOKEN),
  });
  // pg-boss does not await the query that settles a batch, which rejects during a database outage.
  process.on('unhandledRejection', (error) =>
    server.context.logger.error({ err: error }, 'unhandled rejection'),
  );
  await serveWebApp(server.app, WEB_APP_DIRECTORY);
  await server.context.tasks.startWorkers(server.context);
  await server.app.listen({ host: environment.HOST, port: environment.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
});
