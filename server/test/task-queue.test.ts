import pg from 'pg';
import { expect, onTestFinished, test } from 'vitest';
import { createTaskQueue } from '../src/task-queue';
import { startTestServer } from './support/test-server';

const { context } = await startTestServer();

test('a worker does not wait for its polling interval while it has a backlog', async () => {
  // At one batch of 20 for each interval of 0.5 s, these runs would take 50 s.
  const ids = Array.from({ length: 2_000 }, (_, index) => String(index));
  const completedIds = new Set();
  const task = {
    name: 'record-id',
    run: (_ctx, id) => Promise.resolve(void completedIds.add(id)),
  };
  const pool = new pg.Pool({ connectionString: context.settings.databaseUrl, max: 2 });
  const queue = await createTaskQueue(pool, [task], context.logger);
  onTestFinished(() => queue.stop().then(() => pool.end()));
  await queue.enqueue(context.db, task, ids);

  await queue.startWorkers(context);

  await expect.poll(() => completedIds.size, { timeout: 45_000 }).toBe(ids.length);
});
