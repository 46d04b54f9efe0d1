import { PAGE_SIZE } from '@portal/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import type { SearchCursor } from './cursor';
import type { Condition } from './tiers';

const ROW_LIMIT = sql.lit(PAGE_SIZE + 1);

export interface RankedRow {
  /** JSON text. Kysely would walk a parsed value to rename its keys. */
  card: string;
  tierIndex: number;
}

function isOlderThan(cursor: SearchCursor): Condition {
  return sql`(published_at, job_id) < (${cursor.publishedAt}, ${cursor.jobId})`;
}

/** The query for few matches: it sorts all the jobs that meet `isMatch`. */
export function buildSortingQuery(
  isMatch: Condition,
  tiers: Condition[],
  cursor?: SearchCursor,
): RawBuilder<RankedRow> {
  const lastIndex = tiers.length - 1;
  const cases = tiers.map(
    (tier, index) => sql`when ${index < lastIndex ? tier : sql`true`} then ${sql.lit(index)}`,
  );
  const isAfterCursor = cursor
    ? sql`tier_index > ${cursor.tierIndex} or tier_index = ${cursor.tierIndex} and ${isOlderThan(cursor)}`
    : sql`true`;
  // OFFSET 0 stops the planner, which overestimates rare words, from reading every job by date.
  return sql`
    select card::text, tier_index from (
      select card, published_at, job_id, case ${sql.join(cases, sql` `)} end as tier_index
      from job_search where ${isMatch} offset 0
    ) as matches
    where ${isAfterCursor}
    order by tier_index, published_at desc, job_id desc
    limit ${ROW_LIMIT}`;
}

/**
 * The query for many matches: it reads tier after tier, newest first. PostgreSQL runs these limited
 * branches in order and stops at the outer limit; an outer ORDER BY would make it run them all.
 */
export function buildScanningQuery(
  facets: Condition,
  tiers: Condition[],
  cursor?: SearchCursor,
): RawBuilder<RankedRow> {
  const branches = tiers.map((tier, index) => {
    const conditions = [facets, tier];
    if (index > 0) conditions.push(sql`not ${tiers[index - 1]}`);
    if (index === cursor?.tierIndex) conditions.push(isOlderThan(cursor));
    return sql`(
      select card, ${sql.lit(index)} as tier_index from job_search
      where ${sql.join(conditions, sql` and `)}
      order by published_at desc, job_id desc
      limit ${ROW_LIMIT})`;
  });
  return sql`
    select card::text, tier_index from (${sql.join(branches.slice(cursor?.tierIndex), sql` union all `)}) as tiers
    limit ${ROW_LIMIT}`;
}
