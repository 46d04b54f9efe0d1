import { lineSchema } from '@portal/domain/fields';
import { LIMITS } from '@portal/domain/limits';
import { searchCriteriaSchema, searchFilterSchema, type SearchFilter } from '@portal/domain/search';
import { number, object } from 'yup';
import type { Context } from '../../context';
import { createRouter, guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { fetchClusters } from './clusters';
import { isInBounds } from './conditions';
import { parseCursor } from './cursor';
import { fetchRankedPage } from './ranking';
import { createSearchContext, searchJobs } from './search-jobs';
import { correctKeyword } from './spelling';
import { fetchSuggestions } from './suggestions';

// A search cursor can hold a corrected keyword.
const cursorSchema = lineSchema.max(8 * LIMITS.lineLength).nullable();
const latitudeSchema = number().required().min(-90).max(90);
// A map that shows the whole world reports longitudes beyond ±180.
const longitudeSchema = number().required().min(-1_000).max(1_000);

const mapSchema = searchFilterSchema.shape({
  south: latitudeSchema,
  west: longitudeSchema,
  north: latitudeSchema,
  east: longitudeSchema,
});

const pointSchema = searchFilterSchema.shape({
  lat: latitudeSchema,
  lng: longitudeSchema,
  cursor: cursorSchema,
});

async function correctFilter(ctx: Context, filter: SearchFilter): Promise<SearchFilter> {
  return { ...filter, keyword: (await correctKeyword(ctx, filter.keyword)) ?? filter.keyword };
}

export const searchRouter = createRouter({
  jobs: guestProcedure
    .input(validateInput(searchCriteriaSchema.shape({ cursor: cursorSchema })))
    .query(({ ctx, input }) => searchJobs(ctx, input)),

  suggest: guestProcedure
    .input(validateInput(object({ keyword: lineSchema.defined() })))
    .query(({ ctx, input }) => fetchSuggestions(createSearchContext(ctx), input.keyword)),

  map: guestProcedure.input(validateInput(mapSchema)).query(async ({ ctx, input }) => {
    const searchContext = createSearchContext(ctx);
    const filter = await correctFilter(searchContext, input);
    return { clusters: await fetchClusters(searchContext, filter, input) };
  }),

  /** Lists the jobs of a cluster that is a stack. */
  atPoint: guestProcedure
    .input(validateInput(pointSchema))
    .query(async ({ ctx, input: { lat, lng, cursor, ...filter } }) => {
      const searchContext = createSearchContext(ctx);
      return fetchRankedPage(searchContext, await correctFilter(searchContext, filter), {
        cursor: cursor ? parseCursor(cursor) : undefined,
        scope: isInBounds({ south: lat, west: lng, north: lat, east: lng }),
      });
    }),
});
