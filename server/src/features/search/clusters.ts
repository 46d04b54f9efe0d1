import type { Bounds, Point } from '@portal/domain/geo';
import type { SearchFilter } from '@portal/domain/search';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isInBounds, matchesFilter } from './conditions';

// Bounds then touch at most 8 × 8 cells, which keeps an answer under 5 kB before compression.
const MAX_CELLS_PER_SIDE = 7;
const MIN_CELL_DEGREES = 0.00005;

export interface Cluster extends Point {
  count: number;
  /** True when all its jobs are exactly on its point, so that zooming in would not part them. */
  isStack: boolean;
}

/** Sizes come in steps of √2 on a fixed grid, so that clusters stay in place while a map pans. */
function getCellDegrees({ south, west, north, east }: Bounds): number {
  const longerSide = Math.max(north - south, east - west);
  const minDegrees = Math.max(longerSide / MAX_CELLS_PER_SIDE, MIN_CELL_DEGREES);
  return 2 ** (Math.ceil(2 * Math.log2(minDegrees)) / 2);
}

/** Groups the matching jobs inside `bounds` by grid cell. */
export async function fetchClusters(
  ctx: Context,
  filter: SearchFilter,
  bounds: Bounds,
): Promise<Cluster[]> {
  const cellDegrees = getCellDegrees(bounds);
  const { rows } = await sql<Cluster>`
    select
      round((sum(lat * job_count) / sum(job_count))::numeric, 5)::float as lat,
      round((sum(lng * job_count) / sum(job_count))::numeric, 5)::float as lng,
      sum(job_count)::integer as count,
      count(*) = 1 as is_stack
    from (
      select lat, lng, count(*)::integer as job_count from job_search
      where ${isInBounds(bounds)} and ${matchesFilter(ctx, filter)}
      group by lat, lng
    ) as points
    group by floor(lat / ${cellDegrees}), floor(lng / ${cellDegrees})`.execute(ctx.db);
  return rows;
}
