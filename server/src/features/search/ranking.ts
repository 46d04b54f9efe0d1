import { PAGE_SIZE } from '@portal/domain/limits';
import { MAX_EXACT_COUNT, type SearchCriteria } from '@portal/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { createCursorError, createPage, type Page } from '../../db/paging';
import type { JobCard } from '../jobs/queries';
import { countJobs, matchesFacets } from './conditions';
import { formatCursor, type SearchCursor } from './cursor';
import { buildTiers, type Condition } from './tiers';

const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);

interface RankedRow {
  /** JSON text. Kysely would walk a parsed value to rename its keys. */
  card: string;
  tierIndex: number;
}

interface RankedQuery {
  facets: Condition;
  tiers: Condition[];
  cursor?: SearchCursor;
  hasFewMatches: boolean;
}

export interface RankedPage extends Page<JobCard> {
  /** The number of matches, up to MAX_EXACT_COUNT + 1. Only a first page has it. */
  count?: number;
}

/**
 * Fetches a page's rows without ranking every match. PostgreSQL runs these limited branches in
 * order and stops at the outer limit; an outer ORDER BY would make it run them all.
 */
async function fetchRows(
  ctx: Context,
  { facets, tiers, cursor, hasFewMatches }: RankedQuery,
): Promise<RankedRow[]> {
  // The planner overestimates rare words and would read every job, newest first, to find them.
  // Adding zero hides that index, so it finds the few matches by their terms and sorts them.
  const publishedAt = hasFewMatches ? sql`published_at + interval '0'` : sql`published_at`;
  const branches = tiers
    .map((tier, index) => {
      const conditions = [facets, tier];
      if (index > 0) conditions.push(sql`not ${tiers[index - 1]}`);
      if (index === cursor?.tierIndex)
        conditions.push(sql`(published_at, job_id) < (${cursor.publishedAt}, ${cursor.jobId})`);
      return sql`(
        select card::text, ${sql.lit(index)} as tier_index from job_search
        where ${sql.join(conditions, sql` and `)}
        order by ${publishedAt} desc, job_id desc
        limit ${ROW_LIMIT})`;
    })
    .slice(cursor?.tierIndex);
  if (branches.length === 0) throw createCursorError();
  const { rows } = await sql<RankedRow>`
    select * from (${sql.join(branches, sql` union all `)}) as tiers
    limit ${ROW_LIMIT}`.execute(ctx.db);
  return rows;
}

function parseCard(row: RankedRow): JobCard & { publishedAt: Date } {
  const card = JSON.parse(row.card) as Omit<JobCard, 'publishedAt'> & { publishedAt: string };
  return { ...card, publishedAt: new Date(card.publishedAt) };
}

interface PageOptions {
  cursor?: SearchCursor;
  /** Replaces the keyword of the criteria. */
  correctedKeyword?: string;
  /** A further condition that every job must meet. */
  scope?: Condition;
}

/** Fetches one page of matches, by tier and then newest first. */
export async function fetchRankedPage(
  ctx: Context,
  criteria: SearchCriteria,
  { cursor, correctedKeyword = cursor?.correctedKeyword, scope = sql`true` }: PageOptions = {},
): Promise<RankedPage> {
  const allTiers = buildTiers(ctx.geocoder, correctedKeyword ?? criteria.keyword);
  const tiers = criteria.sort === 'newest' ? allTiers.slice(-1) : allTiers;
  const facets: Condition = sql`${matchesFacets(ctx, criteria)} and ${scope}`;
  const [count] = cursor ? [] : await countJobs(ctx, [sql`${facets} and ${tiers.at(-1)}`]);
  if (count === 0) return { items: [], nextCursor: null, count };

  const hasFewMatches = cursor?.hasFewMatches ?? (count !== undefined && count <= MAX_EXACT_COUNT);
  const rows = await fetchRows(ctx, { facets, tiers, cursor, hasFewMatches });
  const { items, nextCursor } = createPage(rows, (lastRow) => {
    const { publishedAt, id: jobId } = parseCard(lastRow);
    return formatCursor({
      tierIndex: lastRow.tierIndex,
      publishedAt,
      jobId,
      hasFewMatches,
      correctedKeyword,
    });
  });
  return { items: items.map(parseCard), nextCursor, count };
}
