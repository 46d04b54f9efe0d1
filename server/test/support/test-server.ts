import { afterAll, afterEach } from 'vitest';
import { findFreePort } from '../../../dev/free-port';
import { createLocalServices, createLocalSettings } from '../../../dev/services';
import { createClient } from '../../../test/builders';
import { createInfrastructure } from '../../../test/infrastructure';
import { createServer } from '../../src/server';
import { createLogger } from '../../src/services/logger';
import { createSmtpMailer } from '../../src/services/mailer';

/** A clock that stands still until a test moves it. */
function createTestClock() {
  const startTime = new Date('2027-03-01T09:00:00Z');
  let time = startTime;
  return {
    now: () => time,
    set: (instant) => (time = new Date(instant)),
    advance: (milliseconds) => (time = new Date(time.getTime() + milliseconds)),
    reset: () => (time = startTime),
  };
}

/** Starts the real server for one test file, with a database and an SMTP server of its own. */
export async function startTestServer({ settings = {}, services = {} } = {}) {
  const infrastructure = await createInfrastructure();
  const { smtp, databaseUrl, filesDirectory } = infrastructure;
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const clock = createTestClock();
  const logLines = [];
  const server = await createServer(
    { ...createLocalSettings(databaseUrl, url), ...settings },
    {
      ...createLocalServices(filesDirectory),
      clock,
      logger: createLogger('info', { write: (line) => logLines.push(line) }),
      mailer: createSmtpMailer(smtp.url, 'portal@example.com'),
      ...services,
    },
  );
  await server.app.listen({ host: '127.0.0.1', port });

  afterEach(({ task }) => {
    if (task.result?.state === 'fail')
      console.error(
        logLines
          .filter((line) => JSON.parse(line).level >= 40)
          .slice(-5)
          .join(''),
      );
    logLines.length = 0;
    clock.reset();
    smtp.mode = 'accept';
  });
  afterAll(async () => {
    await server.close();
    await infrastructure.close();
  });

  const { context } = server;
  const drainTasks = () => context.tasks.drain(context);
  return {
    url,
    smtp,
    clock,
    context,
    logLines,
    filesDirectory,
    db: context.db,
    guest: createClient({ url }),
    drainTasks,
    /** Runs a recurring task now, and then the tasks that it queued. */
    runTask: (task) => task.run(context, '').then(drainTasks),
  };
}
