import {
  getActiveFilterNames,
  getClearingChanges,
  type FilterName,
  type SearchCriteria,
  type SearchFilter,
} from '@portal/domain/search';
import type { Context } from '../../context';
import { fetchFeedPage } from '../jobs/feed';
import { countJobs, matchesFilter } from './conditions';
import { parseCursor } from './cursor';
import { fetchRankedPage, type RankedPage } from './ranking';
import { correctKeyword, MAX_TYPO_JOB_COUNT } from './spelling';

const FALLBACK_CURSOR_PREFIX = 'fallback_';

/** A filter whose removal would find `count` jobs. */
interface Relaxation {
  filter: FilterName;
  count: number;
}

export interface SearchPage extends RankedPage {
  /** The keyword that was searched, if it is not the one that was typed. */
  correctedKeyword?: string;
  /** Set when nothing matches. */
  relaxations?: Relaxation[];
  /** Set when search failed and the page comes from the fallback, which ignores these filters. */
  droppedFilters?: FilterName[];
}

async function findRelaxations(ctx: Context, filter: SearchFilter): Promise<Relaxation[]> {
  const names = getActiveFilterNames(filter);
  // Removing a lone filter shows every job, which needs no count.
  if (names.length < 2) return [];
  const counts = await countJobs(
    ctx,
    names.map((name) => matchesFilter(ctx, { ...filter, ...getClearingChanges([name]) })),
  );
  const getPriority = ({ filter: name, count }: Relaxation): number =>
    // The keyword is what the seeker came for, so it is offered last.
    name === 'keyword' ? 0 : count;
  return names
    .map((name, index) => ({ filter: name, count: counts[index] ?? 0 }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => getPriority(second) - getPriority(first));
}

async function fetchFirstPage(ctx: Context, criteria: SearchCriteria): Promise<SearchPage> {
  let page: SearchPage = await fetchRankedPage(ctx, criteria);
  const mayHaveTypo = page.items.length <= MAX_TYPO_JOB_COUNT;
  const correctedKeyword = mayHaveTypo ? await correctKeyword(ctx, criteria.keyword) : undefined;
  if (correctedKeyword)
    page = { ...(await fetchRankedPage(ctx, criteria, { correctedKeyword })), correctedKeyword };
  if (page.items.length > 0) return page;
  const keyword = correctedKeyword ?? criteria.keyword;
  return { ...page, relaxations: await findRelaxations(ctx, { ...criteria, keyword }) };
}

/** Lists the newest jobs by state and discipline, without the search table. */
async function fetchFallbackPage(
  ctx: Context,
  criteria: SearchCriteria,
  cursor?: string,
): Promise<SearchPage> {
  const { items, nextCursor } = await fetchFeedPage(ctx, {
    state: criteria.state ?? undefined,
    disciplines: criteria.disciplines,
    cursor,
  });
  return {
    items,
    nextCursor: nextCursor && FALLBACK_CURSOR_PREFIX + nextCursor,
    droppedFilters: getActiveFilterNames(criteria).filter(
      (name) => name !== 'state' && name !== 'disciplines',
    ),
  };
}

/** Returns one page of the jobs that match. If a first page fails, the fallback answers instead. */
export async function searchJobs(
  ctx: Context,
  { cursor, ...criteria }: SearchCriteria & { cursor?: string | null },
): Promise<SearchPage> {
  // A list stays with the source of its first page, because the two have different orders.
  if (cursor?.startsWith(FALLBACK_CURSOR_PREFIX))
    return fetchFallbackPage(ctx, criteria, cursor.slice(FALLBACK_CURSOR_PREFIX.length));
  const searchContext = createSearchContext(ctx);
  if (cursor) return fetchRankedPage(searchContext, criteria, { cursor: parseCursor(cursor) });
  try {
    return await fetchFirstPage(searchContext, criteria);
  } catch (error) {
    ctx.logger.error({ err: error }, 'search failed; answering from the fallback');
    return fetchFallbackPage(ctx, criteria);
  }
}

/** Returns `ctx` with the search pool, whose statements time out, as its database. */
export function createSearchContext(ctx: Context): Context {
  return { ...ctx, db: ctx.searchDb };
}
