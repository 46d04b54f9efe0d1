import type { Discipline } from '@portal/domain/disciplines';
import { createListSchema, idSchema, pageInputSchema } from '@portal/domain/fields';
import { feedFilterSchema, MAX_WATCHED_JOB_COUNT, type FeedFilter } from '@portal/domain/jobs';
import { PAGE_SIZE } from '@portal/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { createPage, parseTimeCursor, type Page } from '../../db/paging';
import { PREPARED } from '../../db/prepared-statements';
import { guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { isJobListed, selectJobCards, type JobCard } from './queries';

type FeedQuery = FeedFilter & {
  disciplines?: Discipline[];
  companyId?: string;
  cursor?: string | null;
};

function matchesFeed(
  ctx: Context,
  { state, discipline, disciplines, jobType, companyId }: FeedQuery,
): RawBuilder<boolean> {
  const conditions = [isJobListed(ctx)];
  if (state)
    conditions.push(
      sql`(jobs.state = ${state} or jobs.is_nationwide or ${state} = any(jobs.other_states))`,
    );
  if (discipline) conditions.push(sql`jobs.discipline = ${discipline}`);
  if (disciplines?.length) conditions.push(isAnyOf('jobs.discipline', disciplines));
  if (jobType) conditions.push(sql`jobs.job_type = ${jobType}`);
  if (companyId) conditions.push(sql`jobs.company_id = ${companyId}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

function isAfterCursor(cursor: string): RawBuilder<boolean> {
  const [publishedAt, id] = parseTimeCursor(cursor);
  return sql`(jobs.published_at, jobs.id) < (${publishedAt}, ${id})`;
}

/** Returns one page of listed jobs, newest first. */
export async function fetchFeedPage(ctx: Context, feedQuery: FeedQuery): Promise<Page<JobCard>> {
  let query = selectJobCards(ctx).where(matchesFeed(ctx, feedQuery));
  if (feedQuery.cursor) query = query.where(isAfterCursor(feedQuery.cursor));
  const rows = await query
    .orderBy('jobs.publishedAt', 'desc')
    .orderBy('jobs.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1))
    .modifyEnd(PREPARED)
    .execute();
  return createPage(rows, (job) => `${job.publishedAt?.getTime()}_${job.id}`);
}

const feedSchema = feedFilterSchema
  .concat(pageInputSchema)
  .shape({ companyId: idSchema.optional() });

const feedChangesSchema = feedFilterSchema.shape({
  /** The jobs that the client shows, newest first. */
  jobIds: createListSchema(idSchema, MAX_WATCHED_JOB_COUNT),
});

export const feedProcedures = {
  feed: guestProcedure
    .input(validateInput(feedSchema))
    .query(({ ctx, input }) => fetchFeedPage(ctx, input)),

  /** Reports what changed since a feed was loaded, so that the client need not reorder its list. */
  feedChanges: guestProcedure
    .input(validateInput(feedChangesSchema))
    .query(async ({ ctx, input: { jobIds = [], ...filter } }) => {
      const matchingJobs = ctx.db.selectFrom('jobs').select('id').where(matchesFeed(ctx, filter));
      const newerJobs = jobIds[0]
        ? matchingJobs.where(
            sql<boolean>`(published_at, id) > (select published_at, id from jobs where id = ${jobIds[0]})`,
          )
        : matchingJobs;
      const [newJobs, unlistedJobs] = await Promise.all([
        newerJobs.orderBy('publishedAt', 'desc').limit(PAGE_SIZE).execute(),
        ctx.db
          .selectFrom('jobs')
          .select('id')
          .where(
            sql<boolean>`id = any(${jobIds}) and status <> 'draft' and not ${isJobListed(ctx)}`,
          )
          .execute(),
      ]);
      return { newJobCount: newJobs.length, closedJobIds: unlistedJobs.map((job) => job.id) };
    }),
};
