import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import { defineStrings } from '@portal/domain/strings';
import { sql, type Expression, type SqlBool } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { rowCount } from '../../db/count';
import type { Task } from '../../task-queue';
import { joinParagraphs } from '../applications/employer-text';
import { isUnanswered } from '../jobs/queries';
import { notify, type NewNotice } from '../notices/notify';

const MAX_LISTED_JOB_COUNT = 10;
/** The weekly reminder leaves out applications that are newer than this. */
const MIN_UNANSWERED_AGE_MS = 3 * DAY_MS;
/** Under a week, so that a run that starts a little early is not skipped. */
const MIN_REMINDER_INTERVAL_MS = 6 * DAY_MS;

const t = defineStrings('employerNotices', {
  newApplicantTitle: 'New applicants: {{job}}',
  newApplicantBody: 'Open the job to read their applications.',
  digestTitle_one: '1 new applicant',
  digestTitle_other: '{{count}} new applicants',
  reminderTitle_one: '1 applicant is waiting for your answer',
  reminderTitle_other: '{{count}} applicants are waiting for your answer',
  reminderAdvice:
    'A no is kinder than silence, and you can answer them all at once. Seekers see the share of applications that you answer.',
  jobLine: '{{job}}: {{count}}',
  moreJobs_one: 'and 1 more job',
  moreJobs_other: 'and {{count}} more jobs',
});

interface CompanyCounts {
  companyId: string;
  userId: string;
  count: number;
  /** The job with the most applications comes first. */
  jobs: { id: string; title: string; count: number }[];
}

function getDeskPath(jobId: string): string {
  return `/employer/jobs/${jobId}/applicants`;
}

/** Counts the applications that match `condition`, by company and job. */
function countByCompany(ctx: Context, condition: Expression<SqlBool>): Promise<CompanyCounts[]> {
  const jobCounts = ctx.db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .select(['jobs.id', 'jobs.companyId', 'jobs.title', rowCount.as('count')])
    .where(condition)
    .where('jobs.moderation', 'is distinct from', 'removed')
    .groupBy('jobs.id');
  return ctx.db
    .selectFrom(jobCounts.as('counts'))
    .innerJoin('companies', 'companies.id', 'counts.companyId')
    .innerJoin('users', 'users.id', 'companies.ownerUserId')
    .select([
      'counts.companyId',
      'users.id as userId',
      sql<number>`sum(count)::integer`.as('count'),
      sql<CompanyCounts['jobs']>`json_agg(
        json_build_object('id', counts.id::text, 'title', title, 'count', count) order by count desc
      )`.as('jobs'),
    ])
    .where('users.suspensionReason', 'is', null)
    .groupBy(['counts.companyId', 'users.id'])
    .execute();
}

function summarizeJobs({
  userId,
  jobs,
}: CompanyCounts): Pick<NewNotice, 'userId' | 'body' | 'path'> {
  const lines = jobs
    .slice(0, MAX_LISTED_JOB_COUNT)
    .map(({ title, count }) => t('jobLine', { job: title, count }));
  if (jobs.length > lines.length) lines.push(t('moreJobs', { count: jobs.length - lines.length }));
  const path = jobs[0] && jobs.length === 1 ? getDeskPath(jobs[0].id) : '/employer';
  return { userId, body: lines.join('\n'), path };
}

/** Adds the application to the next daily mail. In the app, a job has one unread notice at most. */
export async function reportNewApplicant(
  ctx: Context,
  job: { id: string; title: string; ownerUserId: string | null },
  applicationId: string,
): Promise<void> {
  await ctx.db.insertInto('unreportedApplications').values({ applicationId }).execute();
  const title = t('newApplicantTitle', { job: job.title });
  const notice = { userId: job.ownerUserId, title, path: getDeskPath(job.id) };
  const unreadNotice = await ctx.db
    .selectFrom('notices')
    .select('id')
    .where('userId', '=', notice.userId)
    .where((eb) => eb.and({ title, path: notice.path }))
    .where('readAt', 'is', null)
    .executeTakeFirst();
  if (unreadNotice) return;
  await notify(ctx, [{ ...notice, category: 'applications', body: t('newApplicantBody') }], {
    inAppOnly: true,
  });
}

async function sendApplicantDigests(ctx: Context): Promise<void> {
  const reported = await ctx.db
    .deleteFrom('unreportedApplications')
    .returning('applicationId')
    .execute();
  const ids = reported.map(({ applicationId }) => applicationId);
  const companies = await countByCompany(
    ctx,
    sql`${isAnyOf('applications.id', ids)} and applications.stage <> 'withdrawn'`,
  );
  await notify(
    ctx,
    companies.map((company) => ({
      ...summarizeJobs(company),
      category: 'applications',
      title: t('digestTitle', { count: company.count }),
    })),
  );
}

async function sendUnansweredReminder(ctx: Context, company: CompanyCounts): Promise<void> {
  const sentAt = ctx.clock.now();
  const reminder = await ctx.db
    .insertInto('employerReminders')
    .values({ companyId: company.companyId, sentAt })
    .onConflict((conflict) =>
      conflict
        .column('companyId')
        .doUpdateSet({ sentAt })
        .where('employerReminders.sentAt', '<', addMilliseconds(sentAt, -MIN_REMINDER_INTERVAL_MS)),
    )
    .returning('companyId')
    .executeTakeFirst();
  if (!reminder) return;
  const summary = summarizeJobs(company);
  await notify(ctx, [
    {
      ...summary,
      category: 'reminders',
      title: t('reminderTitle', { count: company.count }),
      body: joinParagraphs([summary.body, t('reminderAdvice')]),
    },
  ]);
}

export const sendApplicantDigestsTask: Task = {
  name: 'send-applicant-digests',
  cron: '0 8 * * *',
  run: (ctx) => runInTransaction(ctx, sendApplicantDigests),
};

export const sendUnansweredRemindersTask: Task = {
  name: 'send-unanswered-reminders',
  cron: '0 10 * * 1',
  async run(ctx) {
    const cutoff = addMilliseconds(ctx.clock.now(), -MIN_UNANSWERED_AGE_MS);
    const companies = await countByCompany(
      ctx,
      sql`${isUnanswered} and applications.created_at <= ${cutoff}`,
    );
    for (const company of companies)
      await runInTransaction(ctx, (ctx) => sendUnansweredReminder(ctx, company));
  },
};
