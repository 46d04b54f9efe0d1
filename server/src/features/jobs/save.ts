import { getEffectiveStatus, getPublishErrors } from '@portal/domain/job-rules';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { FieldValidationError } from '../../errors';
import { recordJobEvents } from '../applications/events';
import { updateRankings } from '../desk/rankings';
import { invalidateFavourites } from '../favourites/invalidate';
import { invalidateForEveryone, invalidateForUsers } from '../live/events';
import { locateJob } from '../places/locate-job';
import { indexJobs } from '../search/index-jobs';
import { screenJob } from '../trust/screen-job';
import type { JobRow } from './queries';

/** Call in the transaction of every write to `jobs`. */
export async function publishJobChanges(ctx: Context, jobIds: string[]): Promise<void> {
  await indexJobs(ctx, jobIds);
  await invalidateFavourites(ctx, jobIds);
  const jobs = await ctx.db
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select(['companies.ownerUserId', 'jobs.status'])
    .where(isAnyOf('jobs.id', jobIds))
    .execute();
  await invalidateForUsers(
    ctx,
    jobs.map((job) => job.ownerUserId),
    ['jobs.mine', 'jobs.get', 'applications', 'desk'],
  );
  if (jobs.some((job) => job.status !== 'draft'))
    await invalidateForEveryone(ctx, ['jobs.feedChanges']);
}

/** Applies `changes` to a locked job. A job that is open afterwards must pass the publishing rules. */
export async function saveJob(
  ctx: Context,
  current: JobRow,
  { questions, ...changes }: Partial<JobRow>,
): Promise<JobRow> {
  const now = ctx.clock.now();
  const job = await ctx.db
    .updateTable('jobs')
    .set({
      status: getEffectiveStatus(current, now),
      ...changes,
      questions: questions && JSON.stringify(questions),
      updatedAt: now,
    })
    .where('id', '=', current.id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (job.status === 'open') {
    const errors = getPublishErrors(job, now);
    if (Object.keys(errors).length > 0) throw new FieldValidationError(errors);
  }
  const locatedJob = await locateJob(ctx, current, job);
  const screenedJob = await screenJob(ctx, locatedJob);
  await updateRankings(ctx, current, job);
  if (current.status !== 'draft' && current.status !== job.status)
    await recordJobEvents(ctx, job.status === 'open' ? 'job_reopened' : 'job_closed', [job.id]);
  await publishJobChanges(ctx, [job.id]);
  return screenedJob;
}
