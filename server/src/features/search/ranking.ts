import { MAX_EXACT_COUNT, type SearchCriteria } from '@portal/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { createCursorError, createPage, type Page } from '../../db/paging';
import { PREPARED } from '../../db/prepared-statements';
import type { JobCard } from '../jobs/queries';
import { buildCount, matchesFacets } from './conditions';
import { formatCursor, type SearchCursor } from './cursor';
import { buildScanningQuery, buildSortingQuery, type RankedRow } from './page-queries';
import { buildTiers, type Condition } from './tiers';

export interface RankedPage extends Page<JobCard> {
  /** The number of matches, up to MAX_EXACT_COUNT + 1. Only a first page has it. */
  count?: number;
}

interface PageRows {
  rows: RankedRow[];
  count?: number;
  hasFewMatches: boolean;
}

type CountedRow = { count: number } & (RankedRow | { card: null });

/** A statement returns the count on every row, or on one row with no card if the page is empty. */
function splitCountedRows(rows: CountedRow[]): { rows: RankedRow[]; count: number } {
  return { rows: rows.filter((row) => row.card !== null), count: rows[0]?.count ?? 0 };
}

async function fetchFirstRowsByFacets(ctx: Context, facets: Condition): Promise<PageRows> {
  const { rows } = await sql<CountedRow>`
    with total as materialized (select ${buildCount(facets)} as count)
    select * from total left join lateral (
      select * from (${buildScanningQuery(facets, [sql`true`])}) as page where count > 0 offset 0
    ) as page on true`.execute(ctx.db);
  return { ...splitCountedRows(rows), hasFewMatches: false };
}

async function fetchFirstRowsByTerms(
  ctx: Context,
  facets: Condition,
  tiers: Condition[],
): Promise<PageRows> {
  // The count keeps each match's address, so that sorting does not search the indexes again.
  const isCounted: Condition = sql`count <= ${sql.lit(MAX_EXACT_COUNT)} and ctid = any(row_addresses)`;
  const { rows } = await sql<CountedRow>`
    ${PREPARED} with total as materialized (
      select count(*)::integer as count, array_agg(ctid) as row_addresses from (
        select ctid from job_search where ${facets} and ${tiers.at(-1)}
        limit ${sql.lit(MAX_EXACT_COUNT + 1)}
      ) as matches)
    select count, page.* from total
    left join lateral (${buildSortingQuery(isCounted, tiers)}) as page on true`.execute(ctx.db);
  const page = splitCountedRows(rows);
  if (page.count <= MAX_EXACT_COUNT) return { ...page, hasFewMatches: true };
  const scan = await buildScanningQuery(facets, tiers).execute(ctx.db);
  return { rows: scan.rows, count: page.count, hasFewMatches: false };
}

async function fetchLaterRows(
  ctx: Context,
  facets: Condition,
  tiers: Condition[],
  cursor: SearchCursor,
): Promise<PageRows> {
  if (cursor.tierIndex >= tiers.length) throw createCursorError();
  const { hasFewMatches } = cursor;
  const query = hasFewMatches
    ? buildSortingQuery(sql`${facets} and ${tiers.at(-1)}`, tiers, cursor)
    : buildScanningQuery(facets, tiers, cursor);
  const { rows } = await query.execute(ctx.db);
  return { rows, hasFewMatches };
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
  function fetchRows(): Promise<PageRows> {
    if (cursor) return fetchLaterRows(ctx, facets, tiers, cursor);
    if (criteria.keyword || criteria.city) return fetchFirstRowsByTerms(ctx, facets, tiers);
    return fetchFirstRowsByFacets(ctx, facets);
  }

  const { rows, count, hasFewMatches } = await fetchRows();
  const { items, nextCursor } = createPage(rows, (lastRow) => {
    const { publishedAt, id: jobId } = parseCard(lastRow);
    const { tierIndex } = lastRow;
    return formatCursor({ tierIndex, publishedAt, jobId, hasFewMatches, correctedKeyword });
  });
  return { items: items.map(parseCard), nextCursor, count };
}
