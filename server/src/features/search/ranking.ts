import { MAX_EXACT_COUNT, type SearchCriteria } from '@portal/domain/search';
import { sql, type RawBuilder } from 'kysely';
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

/** Counts the matches and, in the same statement, runs `pageQuery` unless they exceed `maxCount`. */
async function fetchCountedRows(
  ctx: Context,
  isMatch: Condition,
  pageQuery: RawBuilder<RankedRow>,
  { maxCount = MAX_EXACT_COUNT + 1, isPrepared = false } = {},
): Promise<{ rows: RankedRow[]; count: number }> {
  const { rows } = await sql<{ count: number } & (RankedRow | { card: null })>`
    ${isPrepared ? PREPARED : sql``}
    with total as materialized (select ${buildCount(isMatch)} as count)
    select * from total left join lateral (
      select * from (${pageQuery}) as page where count between 1 and ${sql.lit(maxCount)} offset 0
    ) as page on true`.execute(ctx.db);
  return { rows: rows.filter((row) => row.card !== null), count: rows[0]?.count ?? 0 };
}

async function fetchFirstRows(
  ctx: Context,
  facets: Condition,
  tiers: Condition[],
  hasTerms: boolean,
): Promise<PageRows> {
  const isMatch: Condition = sql`${facets} and ${tiers.at(-1)}`;
  if (!hasTerms) {
    const page = await fetchCountedRows(ctx, isMatch, buildScanningQuery(facets, tiers));
    return { ...page, hasFewMatches: false };
  }
  const page = await fetchCountedRows(ctx, isMatch, buildSortingQuery(facets, tiers), {
    maxCount: MAX_EXACT_COUNT,
    isPrepared: true,
  });
  if (page.count <= MAX_EXACT_COUNT) return { ...page, hasFewMatches: true };
  const { rows } = await buildScanningQuery(facets, tiers).execute(ctx.db);
  return { rows, count: page.count, hasFewMatches: false };
}

async function fetchLaterRows(
  ctx: Context,
  facets: Condition,
  tiers: Condition[],
  cursor: SearchCursor,
): Promise<PageRows> {
  if (cursor.tierIndex >= tiers.length) throw createCursorError();
  const { hasFewMatches } = cursor;
  const buildQuery = hasFewMatches ? buildSortingQuery : buildScanningQuery;
  const { rows } = await buildQuery(facets, tiers, cursor).execute(ctx.db);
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
  const { rows, count, hasFewMatches } = cursor
    ? await fetchLaterRows(ctx, facets, tiers, cursor)
    : await fetchFirstRows(ctx, facets, tiers, Boolean(criteria.keyword || criteria.city));
  const { items, nextCursor } = createPage(rows, (lastRow) => {
    const { publishedAt, id: jobId } = parseCard(lastRow);
    const { tierIndex } = lastRow;
    return formatCursor({ tierIndex, publishedAt, jobId, hasFewMatches, correctedKeyword });
  });
  return { items: items.map(parseCard), nextCursor, count };
}
