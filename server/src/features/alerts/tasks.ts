import { getNextDueTime } from '@portal/domain/alerts';
import { addMilliseconds, MINUTE_MS } from '@portal/domain/dates';
import type { SearchFilter } from '@portal/domain/search';
import { sql, type Selectable } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import type { JobAlerts } from '../../db/types';
import type { Task } from '../../task-queue';
import { selectJobCards } from '../jobs/queries';
import { notify, type NewNotice } from '../notices/notify';
import { matchesFilter } from '../search/conditions';
import { buildAlertNotice } from './notice';

const ALERTS_PER_TRANSACTION = 100;
const MAX_LISTED_JOB_COUNT = 5;

// A job's transaction can commit after a check that began later than its `indexed_at`.
const CHECK_OVERLAP_MS = 5 * MINUTE_MS;

type Alert = Selectable<JobAlerts>;

/** Records and returns the alert's new matches that no alert has sent to its seeker. */
async function claimNewJobIds(ctx: Context, alert: Alert): Promise<string[]> {
  // `indexed_at` also finds a job that an operator released long after it was published.
  const { rows } = await sql<{ jobId: string }>`
    insert into alerted_jobs (seeker_id, job_id)
    select ${alert.seekerId}, job_id from job_search
    where published_at > ${alert.createdAt}
      and indexed_at > ${addMilliseconds(alert.checkedAt, -CHECK_OVERLAP_MS)}
      and ${matchesFilter(ctx, alert.criteria as SearchFilter)}
    on conflict do nothing
    returning job_id`.execute(ctx.db);
  return rows.map(({ jobId }) => jobId);
}

async function prepareNotice(ctx: Context, alert: Alert): Promise<NewNotice | undefined> {
  const jobIds = await claimNewJobIds(ctx, alert);
  if (jobIds.length === 0) return undefined;
  const jobs = await selectJobCards(ctx)
    .where(isAnyOf('jobs.id', jobIds))
    .orderBy('jobs.publishedAt', 'desc')
    .limit(MAX_LISTED_JOB_COUNT)
    .execute();
  const notice = buildAlertNotice(alert.criteria as SearchFilter, jobs, jobIds.length);
  return { ...notice, userId: alert.seekerId };
}

/** Sends one batch of the alerts that are due at `runTime`, and returns its size. */
async function sendDueBatch(ctx: Context, runTime: Date): Promise<number> {
  const alerts = await ctx.db
    .selectFrom('jobAlerts')
    .innerJoin('users', 'users.id', 'jobAlerts.seekerId')
    .selectAll('jobAlerts')
    .where('dueAt', '<=', runTime)
    .where('users.suspensionReason', 'is', null)
    .orderBy('dueAt')
    .limit(ALERTS_PER_TRANSACTION)
    .forUpdate('jobAlerts')
    .skipLocked()
    .execute();
  if (alerts.length === 0) return 0;

  const notices = [];
  for (const alert of alerts) notices.push(await prepareNotice(ctx, alert));
  await notify(
    ctx,
    notices.filter((notice) => notice !== undefined),
  );

  const alertIds = alerts.map(({ id }) => id);
  const dueTimes = alerts.map(({ frequency }) => getNextDueTime(frequency, runTime));
  await sql`
    update job_alerts set checked_at = ${runTime}, due_at = schedule.due_at
    from unnest(${alertIds}::bigint[], ${dueTimes}::timestamptz[]) as schedule (id, due_at)
    where job_alerts.id = schedule.id`.execute(ctx.db);
  return alerts.length;
}

export const sendAlertsTask: Task = {
  name: 'send-job-alerts',
  cron: '* * * * *',
  async run(ctx) {
    const runTime = ctx.clock.now();
    let batchSize;
    do {
      batchSize = await runInTransaction(ctx, (ctx) => sendDueBatch(ctx, runTime));
    } while (batchSize === ALERTS_PER_TRANSACTION);
  },
};
