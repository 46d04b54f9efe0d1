import { runEntryPoint } from './entry-point';
import { WEB_APP_DIRECTORY } from './paths';
import { createServer } from './server';
import { systemClock } from './services/clock';
import { createDirectoryFileStore } from './services/file-store';
import { createGazetteerGeocoder } from './services/geocoder';
import { createLogger } from './services/logger';
import { createSmtpMailer } from './services/mailer';
import { getSettings, parseEnvironment } from './settings';
import { serveWebApp } from './http/web-app';

await runEntryPoint(async () => {
  const environment = parseEnvironment(process.env);
  const server = await createServer(getSettings(environment), {
    clock: systemClock,
    fileStore: createDirectoryFileStore(environment.FILES_DIR),
    geocoder: createGazetteerGeocoder(),
    logger: createLogger(environment.LOG_LEVEL),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
  });
  await serveWebApp(server.app, WEB_APP_DIRECTORY);
  await server.context.tasks.startWorkers(server.context);
  await server.app.listen({ host: environment.HOST, port: environment.PORT });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void server.close().then(() => process.exit(0)));
  }
});
