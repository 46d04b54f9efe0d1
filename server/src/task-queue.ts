import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Context } from './context';
import type { Database } from './db/connection';

/** Background work. A task can run more than once, so `run` must be idempotent. */
export interface Task {
  name: string;
  /** A cron expression in Lagos time, for a recurring task. */
  cron?: string;
  /** `id` names the row to process. It is the only payload, because pg-boss retains payloads. */
  run: (ctx: Context, id: string) => Promise<void>;
}

export interface TaskQueue {
  /** Queues one run of `task` for each id, in the transaction of `db` if it has one. */
  enqueue: (
    db: Database,
    task: Task,
    ids: string[],
    options?: { delaySeconds: number },
  ) => Promise<void>;
  getQueueSize: (task: Task) => Promise<number>;
  startWorkers: (ctx: Context) => Promise<void>;
  /** Runs every queued task now, ignoring delays and backoff, until the queues are empty. */
  drain: (ctx: Context) => Promise<void>;
  stop: () => Promise<void>;
}

type Payload = { id: string } | null;

// Lagos has no daylight saving. With the zone's name, each check of the schedules blocks the event
// loop for tens of milliseconds in Intl calls.
const LAGOS_OFFSET = 'UTC+1';
const BATCH_SIZE = 20;
const QUEUE_OPTIONS = { retryLimit: 3, retryDelay: 15, retryBackoff: true, expireInSeconds: 120 };

/** Holds a lock, because pg-boss deadlocks when two servers create queues at the same time. */
async function createQueues(boss: PgBoss, pool: Pool, tasks: Task[]): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query("select pg_advisory_lock(hashtext('create-queues'))");
    await boss.start();
    for (const { name } of tasks) await boss.createQueue(name, { name, ...QUEUE_OPTIONS });
  } finally {
    // Destroying the connection releases its lock.
    lockClient.release(true);
  }
}

export async function createTaskQueue(
  pool: Pool,
  tasks: Task[],
  logger: FastifyBaseLogger,
): Promise<TaskQueue> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    maintenanceIntervalSeconds: 30,
    // At the default of 30, two checks can be a minute apart and miss a task's minute.
    cronMonitorIntervalSeconds: 10,
  });
  boss.on('error', (error) => logger.error({ err: error }, 'task queue error'));
  await createQueues(boss, pool, tasks);

  // Each run is settled separately, so that one failure does not retry its whole batch.
  async function runBatch(ctx: Context, task: Task, batch: PgBoss.Job<Payload>[]): Promise<void> {
    await Promise.all(
      batch.map(async ({ id, data }) => {
        try {
          await task.run(ctx, data?.id ?? '');
          await boss.complete(task.name, id);
        } catch (error) {
          logger.warn({ err: error, task: task.name }, 'task failed');
          await boss.fail(task.name, id);
        }
      }),
    );
  }

  return {
    async enqueue(db, task, ids, options) {
      if (ids.length === 0) return;
      // Priority falls with the index, so a bulk action cannot delay other users' tasks.
      const runs = ids.map((id, index) => ({
        name: task.name,
        data: { id },
        priority: -index,
        startAfter: options && `${options.delaySeconds} seconds`,
      }));
      await boss.insert(runs, {
        db: { executeSql: (text, values) => db.executeQuery(CompiledQuery.raw(text, values)) },
      });
    },

    getQueueSize: (task) => boss.getQueueSize(task.name),

    async startWorkers(ctx) {
      for (const task of tasks) {
        if (task.cron) await boss.schedule(task.name, task.cron, undefined, { tz: LAGOS_OFFSET });
        const options = {
          batchSize: task.cron ? 1 : BATCH_SIZE,
          pollingIntervalSeconds: task.cron ? 5 : 0.5,
        };
        const workerId = await boss.work<Payload>(task.name, options, async (batch) => {
          await runBatch(ctx, task, batch);
          // A full batch suggests a backlog, so the worker skips its next polling interval.
          if (batch.length === BATCH_SIZE) boss.notifyWorker(workerId);
        });
      }
    },

    async drain(ctx) {
      let runCount;
      do {
        runCount = 0;
        for (const task of tasks) {
          const batch = await boss.fetch<Payload>(task.name, {
            batchSize: BATCH_SIZE,
            ignoreStartAfter: true,
          });
          await runBatch(ctx, task, batch);
          runCount += batch.length;
        }
      } while (runCount > 0);
    },

    stop: () => boss.stop({ graceful: true, wait: true }),
  };
}
