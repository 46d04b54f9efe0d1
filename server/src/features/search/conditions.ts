import { addMilliseconds, DAY_MS, getLagosDate } from '@portal/domain/dates';
import { getBoundsAround, type Bounds, type Point } from '@portal/domain/geo';
import { DEFAULT_RADIUS_KM, MAX_EXACT_COUNT, type SearchFilter } from '@portal/domain/search';
import { parseKeyword, type KeywordPart } from '@portal/domain/terms';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { formatTermQuery } from '../../db/text-search';
import type { TermColumn } from './job-terms';

/** A condition on the `job_search` table. */
export type Condition = RawBuilder<boolean>;

/** The condition that `column` has every part, the last of which may be half-typed. */
export function hasTermsOrPrefix(column: TermColumn, parts: KeywordPart[]): Condition {
  return sql`${sql.raw(column)} @@ ${formatTermQuery(parts)}::tsquery`;
}

export function hasTerms(column: TermColumn, parts: KeywordPart[]): Condition {
  return hasTermsOrPrefix(
    column,
    parts.map((part) => ({ ...part, prefix: undefined })),
  );
}

export function isInBounds({ south, west, north, east }: Bounds): Condition {
  return sql`lat between ${south} and ${north} and lng between ${west} and ${east}`;
}

/** Tests the ellipse inside the bounding box, which is close to a circle at Nigeria's latitudes. */
function isWithinRadius(centre: Point, radiusKm: number): Condition {
  const bounds = getBoundsAround(centre, radiusKm);
  return sql`${isInBounds(bounds)}
    and ((lat - ${centre.lat}) / ${bounds.north - centre.lat}) ^ 2
      + ((lng - ${centre.lng}) / ${bounds.east - centre.lng}) ^ 2 <= 1`;
}

/** The condition for every filter except the keyword. */
export function matchesFacets(ctx: Context, filter: SearchFilter): Condition {
  const { state, disciplines, jobType, workMode, minSalaryNgn, experienceLevel } = filter;
  const { postedWithinDays, qualification, nearLat, nearLng, radiusKm } = filter;
  const now = ctx.clock.now();
  const cityParts = filter.city ? parseKeyword(filter.city) : [];

  const conditions: Condition[] = [sql`deadline >= ${getLagosDate(now)}`];
  if (state) conditions.push(sql`states @> ${[state]}`);
  if (cityParts.length > 0) conditions.push(hasTerms('city_terms', cityParts));
  if (disciplines?.length) conditions.push(sql`discipline = any(${disciplines})`);
  if (jobType) conditions.push(sql`job_type = ${jobType}`);
  if (workMode) conditions.push(sql`work_mode = ${workMode}`);
  if (minSalaryNgn) conditions.push(sql`highest_salary_ngn >= ${minSalaryNgn}`);
  if (experienceLevel) conditions.push(sql`experience_level = ${experienceLevel}`);
  if (postedWithinDays)
    conditions.push(sql`published_at >= ${addMilliseconds(now, -postedWithinDays * DAY_MS)}`);
  if (qualification)
    conditions.push(sql`(min_qualification is null or min_qualification <= ${qualification})`);
  if (filter.isOpenToNysc) conditions.push(sql`is_open_to_nysc`);
  if (filter.isVerifiedOnly) conditions.push(sql`is_verified`);
  if (nearLat !== undefined && nearLng !== undefined)
    conditions.push(isWithinRadius({ lat: nearLat, lng: nearLng }, radiusKm ?? DEFAULT_RADIUS_KM));
  return sql`${sql.join(conditions, sql` and `)}`;
}

/** A half-typed word matches in the summary only: descriptions have a word for almost any prefix. */
export function matchesParts(parts: KeywordPart[]): Condition {
  if (parts.length === 0) return sql`true`;
  const hasWholeWords = hasTerms('all_terms', parts);
  if (!parts.at(-1)?.prefix) return hasWholeWords;
  return sql`(${hasTermsOrPrefix('summary_terms', parts)} or ${hasWholeWords})`;
}

export function matchesFilter(ctx: Context, filter: SearchFilter): Condition {
  return sql`${matchesFacets(ctx, filter)} and ${matchesParts(parseKeyword(filter.keyword ?? ''))}`;
}

/** Returns the relevance tiers, best first. Each includes those before it, and the last is every match. */
export function buildTiers(keyword = ''): Condition[] {
  const parts = parseKeyword(keyword);
  if (parts.length === 0) return [matchesParts(parts)];
  const isInSummary = hasTermsOrPrefix('summary_terms', parts);
  const anyPart = { words: [], alternatives: parts.flatMap((part) => part.alternatives) };
  const isPartlyInTitle: Condition = sql`(${isInSummary}
    or ${hasTerms('title_terms', [anyPart])} and ${hasTerms('all_terms', parts)})`;
  return [
    hasTerms('primary_terms', parts),
    ...(parts.at(-1)?.prefix ? [hasTermsOrPrefix('primary_terms', parts)] : []),
    isInSummary,
    ...(parts.length > 1 ? [isPartlyInTitle] : []),
    matchesParts(parts),
  ];
}

/** A subquery that counts the jobs that meet `condition`, up to `maxCount`. */
function buildCount(condition: Condition, maxCount = MAX_EXACT_COUNT + 1): RawBuilder<number> {
  return sql`(select count(*)::integer
    from (select from job_search where ${condition} limit ${sql.lit(maxCount)}) as matches)`;
}

/** Counts the jobs that meet each of `conditions`, in one statement. */
export async function countJobs(
  ctx: Context,
  conditions: Condition[],
  maxCount?: number,
): Promise<number[]> {
  const counts = conditions.map((condition) => buildCount(condition, maxCount));
  const { rows } = await sql<{ counts: number[] }>`
    select array[${sql.join(counts)}]::integer[] as counts`.execute(ctx.db);
  return rows[0]?.counts ?? [];
}
