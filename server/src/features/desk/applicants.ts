import type { Stage } from '@portal/domain/applications';
import type { ApplicantFilter, ApplicantSort } from '@portal/domain/desk';
import { PAGE_SIZE } from '@portal/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { createPage, fetchPageById, parseKeysetCursor } from '../../db/paging';
import { matchesKeyword } from '../../db/text-search';
import { fullNameColumn } from '../applications/queries';

/** The stage as the employer sees it. The query must left-join `pendingRejections`. */
export const employerStage = sql<Stage>`case when pending_rejections.application_id is null
  then applications.stage else 'rejected' end`;

// The planner has statistics for the column, but none for the `employerStage` expression.
function isAtStage(stages: Stage[]): RawBuilder<boolean> {
  const hasStage = isAnyOf('applications.stage', stages);
  return stages.includes('rejected')
    ? sql`(${hasStage} or pending_rejections.application_id is not null)`
    : sql`(${hasStage} and pending_rejections.application_id is null)`;
}

function matchesFilter(filter: ApplicantFilter): RawBuilder<boolean> {
  const { keyword, stages, mustHaves, state, minYears } = filter;
  const conditions = [matchesKeyword('rankings.terms', keyword)];
  if (stages) conditions.push(isAtStage(stages));
  if (mustHaves) conditions.push(sql`rankings.must_have_status = ${mustHaves}`);
  if (state) conditions.push(sql`rankings.state = ${state}`);
  if (minYears) conditions.push(sql`rankings.years_experience >= ${minYears}`);
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** The caller adds the `jobId` condition on the table whose index is to order the rows. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
function selectMatches(ctx: Context, jobId: string, filter: ApplicantFilter) {
  return ctx.db
    .selectFrom('applications')
    .leftJoin('applicantRankings as rankings', (join) =>
      join.onRef('rankings.applicationId', '=', 'applications.id').on('rankings.jobId', '=', jobId),
    )
    .leftJoin('pendingRejections', 'pendingRejections.applicationId', 'applications.id')
    .where(matchesFilter(filter));
}

/** Selects the applicants of one job that match `filter`. The caller checks who owns the job. */
export function selectApplicants(
  ctx: Context,
  jobId: string,
  filter: ApplicantFilter = {},
): ReturnType<typeof selectMatches> {
  return selectMatches(ctx, jobId, filter).where('applications.jobId', '=', jobId);
}

function isAfterFitCursor(cursor: string): RawBuilder<boolean> {
  const [fitScore, id] = parseKeysetCursor(cursor, 6);
  return sql`(rankings.fit_score, rankings.application_id) < (${fitScore}, ${id})`;
}

type PageQuery = ApplicantFilter & { jobId: string; sort?: ApplicantSort; cursor?: string | null };

/** Without `sort`, the newest applicants come first. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export async function fetchApplicantPage(
  ctx: Context,
  { jobId, sort, cursor, ...filter }: PageQuery,
) {
  const query = selectMatches(ctx, jobId, filter).select((eb) => [
    'applications.id',
    'applications.createdAt',
    employerStage.as('stage'),
    fullNameColumn,
    sql<string | null>`resume_snapshot ->> 'headline'`.as('headline'),
    'rankings.state',
    'rankings.yearsExperience',
    'rankings.fitScore',
    'rankings.fitReasons',
    eb
      .selectFrom('interviews')
      .select('response')
      .whereRef('interviews.applicationId', '=', 'applications.id')
      .as('invitationResponse'),
  ]);
  if (sort !== 'fit')
    return fetchPageById(query.where('applications.jobId', '=', jobId), 'applications.id', cursor);

  // With the job's id on both tables, the planner expects few rows and sorts every applicant.
  const rankedRows = query.where('rankings.jobId', '=', jobId);
  const rows = await (cursor ? rankedRows.where(isAfterFitCursor(cursor)) : rankedRows)
    .orderBy('rankings.fitScore', 'desc')
    .orderBy('rankings.applicationId', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  return createPage(rows, ({ fitScore, id }) => `${fitScore}_${id}`);
}
