import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { LIVE_PATH } from '@portal/domain/live';
import { openDatabase, type Database } from '@portal/server/db/connection';
import { runEntryPoint } from '@portal/server/entry-point';
import { closeExpiredJobsTask } from '@portal/server/features/jobs/close';
import { createLogger } from '@portal/server/services/logger';
import { sql } from 'kysely';
import WebSocket from 'ws';
import { findFreePort } from '../dev/free-port';
import { runCommands } from '../scripts/run-commands';
import { createClient, createEmail, publishJob, type User } from '../test/builders';
import { createInfrastructure } from '../test/infrastructure';
import { ProductionServer } from '../test/production-server';
import { auditMail, auditWrites, countTaskRuns } from './audit';
import { createPair, Load } from './load';
import { startDatabaseProxy, type DatabaseProxy } from './database-proxy';

const PAIR_COUNT = 8;
/** A task that a killed server held is retried after its two-minute expiry and a backoff. */
const RECOVERY_TIMEOUT_MS = 300_000;

async function waitUntil(
  isDone: () => Promise<boolean> | boolean,
  timeoutMs: number,
): Promise<boolean> {
  const deadline = Date.now() + timeoutMs;
  while (!(await isDone())) {
    if (Date.now() > deadline) return false;
    await setTimeout(500);
  }
  return true;
}

async function injectFaults(server: ProductionServer, proxy: DatabaseProxy): Promise<void> {
  const steps: [description: string, action: () => unknown, durationSeconds: number][] = [
    ['Normal load', () => undefined, 4],
    ['SIGKILL one server', () => server.stop('SIGKILL'), 3],
    ['Restart it', () => server.start(), 4],
    ['Cut the database connection', () => proxy.setCut(true), 4],
    ['Restore it', () => proxy.setCut(false), 5],
    ['SMTP refuses mail', () => (server.smtp.mode = 'reject'), 4],
    ['SMTP hangs', () => (server.smtp.mode = 'hang'), 12],
    ['SMTP recovers', () => (server.smtp.mode = 'accept'), 3],
  ];
  for (const [description, action, durationSeconds] of steps) {
    console.error(description);
    await action();
    await setTimeout(durationSeconds * 1_000);
  }
}

/** Expires a job, and moves the daily task from just after midnight to the next minute. */
async function scheduleDailyTask(db: Database, jobId: string): Promise<void> {
  await db.updateTable('jobs').set({ deadline: '2020-01-01' }).where('id', '=', jobId).execute();
  await sql`update pgboss.schedule set cron = to_char(now() + interval '1 minute', 'FMMI') || ' * * * *'
    where name = ${closeExpiredJobsTask.name}`.execute(db);
}

async function checkLiveEvent(
  listeningServer: ProductionServer,
  writingServer: ProductionServer,
  employer: User,
): Promise<boolean> {
  const socket = new WebSocket(listeningServer.url.replace('http', 'ws') + LIVE_PATH, {
    headers: { authorization: `Bearer ${employer.token}` },
  });
  let receivedText = '';
  socket.on('message', (data: Buffer) => (receivedText += data.toString()));
  await once(socket, 'open');
  await createClient(writingServer, employer.token).api.jobs.create.mutate({});
  return waitUntil(() => receivedText.includes('jobs.mine'), 5_000).finally(() => socket.close());
}

/** Sends SIGTERM during a slow request, which must still succeed before the server exits cleanly. */
async function checkGracefulShutdown(server: ProductionServer): Promise<boolean> {
  const email = createEmail();
  server.smtp.mode = 'delay';
  const isAnswered = createClient(server)
    .api.auth.sendCode.mutate({ email })
    .then(
      () => true,
      () => false,
    );
  await waitUntil(() => server.smtp.attempts.includes(email), 5_000);
  await Promise.race([server.stop('SIGTERM'), setTimeout(15_000, undefined, { ref: false })]);
  return (await isAnswered) && server.subprocess?.exitCode === 0;
}

async function runDrill(
  db: Database,
  proxy: DatabaseProxy,
  first: ProductionServer,
  second: ProductionServer,
): Promise<boolean> {
  await Promise.all([first.start(), second.start()]);
  const pairs = await Promise.all(Array.from({ length: PAIR_COUNT }, () => createPair(first)));
  const { employer } = await createPair(first);
  const expiringJob = await publishJob(employer);

  const controller = new AbortController();
  const load = new Load([first, second], controller.signal);
  await Promise.all([
    injectFaults(first, proxy).finally(() => controller.abort()),
    ...pairs.map((pair) => load.runPair(pair)),
  ]);

  console.error('Waiting for the mail and the daily task');
  await scheduleDailyTask(db, expiringJob.id);
  await waitUntil(
    async () => (await countTaskRuns(db, closeExpiredJobsTask.name)) > 0,
    RECOVERY_TIMEOUT_MS,
  );
  // The task is due for a whole minute, so a second run would start within that time.
  await Promise.all([
    setTimeout(60_000),
    waitUntil(async () => (await auditMail(db, first.smtp)).lost === 0, RECOVERY_TIMEOUT_MS),
  ]);

  const tallies = await auditWrites(db, load.ledger);
  const mail = await auditMail(db, first.smtp);
  const { status } = await db
    .selectFrom('jobs')
    .select('status')
    .where('id', '=', expiringJob.id)
    .executeTakeFirstOrThrow();
  const checks = {
    'The daily task ran once':
      status === 'closed' && (await countTaskRuns(db, closeExpiredJobsTask.name)) === 1,
    'Live updates cross the servers':
      (await checkLiveEvent(first, second, employer)) &&
      (await checkLiveEvent(second, first, employer)),
    'SIGTERM finishes a request in progress': await checkGracefulShutdown(second),
  };
  console.table({ ...tallies, 'Stage mail': mail });
  console.table(checks);
  console.log(`Clients retried ${load.ledger.retryCount} requests.`);
  // SMTP has no transactions: mail accepted just before a crash is resent with the same Message-ID.
  return (
    mail.lost === 0 &&
    Object.values(tallies).every(({ lost, doubled }) => lost + doubled === 0) &&
    Object.values(checks).every(Boolean)
  );
}

await runEntryPoint(async () => {
  if (!process.argv.includes('--skip-build')) await runCommands(['npm run build']);
  const infrastructure = await createInfrastructure();
  const { db } = await openDatabase(infrastructure.databaseUrl, createLogger('error'));
  const proxy = await startDatabaseProxy(infrastructure.databaseUrl);
  const environment = { DATABASE_URL: proxy.url, LOG_LEVEL: 'fatal' };
  const first = new ProductionServer(infrastructure, await findFreePort(), environment);
  const second = new ProductionServer(infrastructure, await findFreePort(), environment);
  try {
    const hasPassed = await runDrill(db, proxy, first, second);
    console.log(hasPassed ? 'The drill passed.' : 'The drill failed.');
    process.exitCode = hasPassed ? 0 : 1;
  } finally {
    await Promise.all([first.stop(), second.stop(), db.destroy()]);
    proxy.close();
    await infrastructure.close();
  }
});
