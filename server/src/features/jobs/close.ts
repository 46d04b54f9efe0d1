import { getLagosDate } from '@portal/domain/dates';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import type { DB } from '../../db/types';
import type { Task } from '../../task-queue';
import { recordJobEvents } from '../applications/events';
import { publishJobChanges } from './save';

/** Closes the open jobs that match `condition`. Call it in a transaction. */
export async function closeJobs(
  ctx: Context,
  condition: ExpressionOrFactory<DB, 'jobs', SqlBool>,
): Promise<void> {
  const closedJobs = await ctx.db
    .updateTable('jobs')
    .set({ status: 'closed', updatedAt: ctx.clock.now() })
    .where('status', '=', 'open')
    .where(condition)
    .returning('id')
    .execute();
  const jobIds = closedJobs.map((job) => job.id);
  await recordJobEvents(ctx, 'job_closed', jobIds);
  await publishJobChanges(ctx, jobIds);
}

export const closeExpiredJobsTask: Task = {
  name: 'close-expired-jobs',
  cron: '1 0 * * *',
  run: (ctx) =>
    runInTransaction(ctx, (ctx) =>
      closeJobs(ctx, (eb) => eb('deadline', '<', getLagosDate(ctx.clock.now()))),
    ),
};
