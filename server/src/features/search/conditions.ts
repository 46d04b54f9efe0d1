import { addMilliseconds, DAY_MS, getLagosDate } from '@portal/domain/dates';
import { getBoundsAround, type Bounds, type Point } from '@portal/domain/geo';
import { DEFAULT_RADIUS_KM, MAX_EXACT_COUNT, type SearchFilter } from '@portal/domain/search';
import { parseKeyword } from '@portal/domain/terms';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';
import { PREPARED } from '../../db/prepared-statements';
import { buildTiers, hasTerms, type Condition } from './tiers';

export function isInBounds({ south, west, north, east }: Bounds): Condition {
  return sql`lat between ${south} and ${north} and lng between ${west} and ${east}`;
}

/** Tests the ellipse inside the bounding box, which is close to a circle at Nigeria's latitudes. */
function isWithinRadius(center: Point, radiusKm: number): Condition {
  const bounds = getBoundsAround(center, radiusKm);
  return sql`${isInBounds(bounds)}
    and ((lat - ${center.lat}) / ${bounds.north - center.lat}) ^ 2
      + ((lng - ${center.lng}) / ${bounds.east - center.lng}) ^ 2 <= 1`;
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

export function matchesFilter(ctx: Context, filter: SearchFilter): Condition {
  return sql`${matchesFacets(ctx, filter)} and ${buildTiers(ctx.geocoder, filter.keyword).at(-1)}`;
}

/** A subquery that counts the jobs that meet `condition`, up to `maxCount`. */
export function buildCount(
  condition: Condition,
  maxCount = MAX_EXACT_COUNT + 1,
): RawBuilder<number> {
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
    ${PREPARED} select array[${sql.join(counts)}]::integer[] as counts`.execute(ctx.db);
  return rows[0]?.counts ?? [];
}
