import { PAGE_SIZE } from '@portal/domain/limits';
import { MAX_EXACT_COUNT, type SearchCriteria } from '@portal/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { createPage, type Page } from '../../db/paging';
import { isJobListed, selectJobCards, type JobCard } from '../jobs/queries';
import { buildTiers, countJobs, matchesFacets, type Condition } from './conditions';
import { formatCursor, type SearchCursor } from './cursor';

type RankedJob = JobCard & { tierIndex: number };

interface RankedQuery {
  facets: Condition;
  tiers: Condition[];
  cursor?: SearchCursor;
}

export interface RankedPage extends Page<JobCard> {
  /** The number of matches, up to MAX_EXACT_COUNT + 1. Only a first page has it. */
  count?: number;
}

/** Fetches a page's worth of the tiers from `firstIndex` to `lastIndex`, each newest first. */
function fetchTiers(
  ctx: Context,
  { facets, tiers, cursor }: RankedQuery,
  firstIndex: number,
  lastIndex: number,
): Promise<RankedJob[]> {
  const conditions = [facets, tiers[lastIndex]];
  if (firstIndex > 0) conditions.push(sql`not ${tiers[firstIndex - 1]}`);
  if (cursor?.tierIndex === firstIndex)
    conditions.push(sql`(published_at, job_id) < (${cursor.publishedAt}, ${cursor.jobId})`);

  const cases = tiers
    .slice(firstIndex, lastIndex)
    .map((tier, offset) => sql`when ${tier} then ${sql.lit(firstIndex + offset)}`);
  const tierIndex =
    cases.length > 0
      ? sql`case ${sql.join(cases, sql` `)} else ${sql.lit(lastIndex)} end`
      : sql.lit(lastIndex);
  const page = sql<{ jobId: string; tierIndex: number }>`(
    select job_id, ${tierIndex} as tier_index from job_search
    where ${sql.join(conditions, sql` and `)}
    order by tier_index, published_at desc, job_id desc
    limit ${sql.lit(PAGE_SIZE + 1)})`;

  return selectJobCards(ctx)
    .innerJoin(page.as('page'), 'page.jobId', 'jobs.id')
    .select('page.tierIndex')
    .where(isJobListed(ctx))
    .orderBy(sql`page.tier_index, jobs.published_at desc, jobs.id desc`)
    .execute();
}

interface PageOptions {
  cursor?: SearchCursor;
  /** Replaces the keyword of the criteria. */
  correctedKeyword?: string;
  /** A further condition that every job must meet. */
  scope?: Condition;
}

/**
 * Fetches one page of matches. No query ranks every match of a common word: the best tier usually
 * fills the page, and PostgreSQL can read one tier newest first and stop early.
 */
export async function fetchRankedPage(
  ctx: Context,
  criteria: SearchCriteria,
  { cursor, correctedKeyword = cursor?.correctedKeyword, scope = sql`true` }: PageOptions = {},
): Promise<RankedPage> {
  const allTiers = buildTiers(correctedKeyword ?? criteria.keyword);
  const tiers = criteria.sort === 'newest' ? allTiers.slice(-1) : allTiers;
  const facets: Condition = sql`${matchesFacets(ctx, criteria)} and ${scope}`;
  const query = { facets, tiers, cursor };
  const lastIndex = tiers.length - 1;

  let fetchedIndex = Math.min(cursor?.tierIndex ?? 0, lastIndex);
  const [rows, [count]] = await Promise.all([
    fetchTiers(ctx, query, fetchedIndex, fetchedIndex),
    cursor ? [] : countJobs(ctx, [sql`${facets} and ${tiers[lastIndex]}`]),
  ]);
  // Few matches are cheaper to rank in one query than tier by tier.
  const hasFewMatches = count !== undefined && count <= MAX_EXACT_COUNT;
  while (rows.length <= PAGE_SIZE && rows.length !== count && fetchedIndex < lastIndex) {
    const firstIndex = fetchedIndex + 1;
    fetchedIndex = hasFewMatches ? lastIndex : firstIndex;
    rows.push(...(await fetchTiers(ctx, query, firstIndex, fetchedIndex)));
  }

  const { items, nextCursor } = createPage(rows, ({ tierIndex, publishedAt, id }) =>
    formatCursor({ tierIndex, publishedAt: publishedAt as Date, jobId: id, correctedKeyword }),
  );
  return { items, nextCursor, count };
}
