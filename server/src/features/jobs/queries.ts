import { UNANSWERED_STAGES } from '@portal/domain/applications';
import { getLagosDate } from '@portal/domain/dates';
import type { JobStatus } from '@portal/domain/jobs';
import { expressionBuilder, sql, type RawBuilder, type Selectable } from 'kysely';
import type { Context } from '../../context';
import { rowCount } from '../../db/count';
import type { DB, Jobs } from '../../db/types';
import { createNotFoundError } from '../../errors';
import type { CompanyContext } from '../auth/sessions';

export type JobRow = Selectable<Jobs>;

/** The condition on `jobs` for every public list and count. It matches the feed indexes. */
export function isJobListed(ctx: Context): RawBuilder<boolean> {
  return sql`(jobs.status = 'open' and jobs.moderation is null
    and (jobs.deadline is null or jobs.deadline >= ${getLagosDate(ctx.clock.now())}))`;
}

/** The SQL form of `getEffectiveStatus`. */
export function buildEffectiveStatus(ctx: Context): RawBuilder<JobStatus> {
  return sql`case when jobs.status = 'open' and jobs.deadline < ${getLagosDate(ctx.clock.now())}
    then 'closed' else jobs.status end`;
}

const jobsBuilder = expressionBuilder<DB, 'jobs'>();

export const applicantCountColumn = jobsBuilder
  .selectFrom('applications')
  .select(rowCount.as('count'))
  .whereRef('applications.jobId', '=', 'jobs.id')
  .where('applications.stage', '<>', sql.lit('withdrawn' as const))
  .$asScalar()
  .$notNull()
  .as('applicantCount');

export const hasNoPendingRejection = sql<boolean>`not exists
  (select from pending_rejections where pending_rejections.application_id = applications.id)`;

/** The condition on `applications` that the employer still owes a first answer. Not for seekers. */
export const isUnanswered = sql<boolean>`(applications.stage = any(${UNANSWERED_STAGES})
  and applications.seeker_id is not null and ${hasNoPendingRejection})`;

export const unansweredCountColumn = jobsBuilder
  .selectFrom('applications')
  .select(rowCount.as('count'))
  .whereRef('applications.jobId', '=', 'jobs.id')
  .where(isUnanswered)
  .$asScalar()
  .$notNull()
  .as('unansweredCount');

export const viewCountColumn = jobsBuilder
  .selectFrom('jobViewCounts')
  .select(sql<number>`coalesce(sum(view_count), 0)::integer`.as('count'))
  .whereRef('jobViewCounts.jobId', '=', 'jobs.id')
  .$asScalar()
  .$notNull()
  .as('viewCount');

/** Selects what a job card shows. The caller adds the visibility condition. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectJobCards(ctx: Context) {
  return ctx.db
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select([
      'jobs.id',
      'jobs.title',
      'jobs.jobType',
      'jobs.workMode',
      'jobs.discipline',
      'jobs.state',
      'jobs.city',
      'jobs.otherStates',
      'jobs.isNationwide',
      'jobs.salaryMinNgn',
      'jobs.salaryMaxNgn',
      'jobs.hasCommission',
      'jobs.publishedAt',
      'jobs.companyId',
      'companies.name as companyName',
      'companies.logoKey',
      'companies.isVerified',
      buildEffectiveStatus(ctx).as('status'),
    ]);
}

export type JobCard = Awaited<
  ReturnType<ReturnType<typeof selectJobCards>['executeTakeFirstOrThrow']>
>;

/** Returns a job of the viewer's company with its effective status, without its long texts. */
export function getOwnJob(
  ctx: CompanyContext,
  id: string,
): Promise<Pick<JobRow, 'id' | 'title' | 'status' | 'publishedAt' | 'questions'>> {
  return ctx.db
    .selectFrom('jobs')
    .select(['id', 'title', 'publishedAt', 'questions', buildEffectiveStatus(ctx).as('status')])
    .where((eb) => eb.and({ id, companyId: ctx.companyId }))
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
}

/**
 * Makes a hold, an edit or the deletion of the viewer's company wait for the current transaction.
 * Call it before locking any job, because those writes lock the company and then its jobs.
 */
export async function lockOwnCompany(ctx: CompanyContext): Promise<void> {
  await ctx.db
    .selectFrom('companies')
    .select('id')
    .where((eb) => eb.and({ id: ctx.companyId, isDeleted: false }))
    .forShare()
    .executeTakeFirstOrThrow(() => createNotFoundError('company'));
}

/** Returns a job of the viewer's company, locked until the current transaction ends. */
export async function lockOwnJob(ctx: CompanyContext, id: string): Promise<JobRow> {
  await lockOwnCompany(ctx);
  return ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where((eb) => eb.and({ id, companyId: ctx.companyId }))
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
}
