import { lineSchema } from '@portal/domain/fields';
import { LIMITS } from '@portal/domain/limits';
import { searchCriteriaSchema, searchFilterSchema } from '@portal/domain/search';
import { number, object } from 'yup';
import { createRouter, guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { fetchClusters } from './clusters';
import { isInBounds } from './conditions';
import { parseCursor } from './cursor';
import { fetchRankedPage } from './ranking';
import { createSearchContext, searchJobs } from './search-jobs';
import { correctKeyword, MAX_TYPO_JOB_COUNT } from './spelling';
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

export const searchRouter = createRouter({
  jobs: guestProcedure
    .input(validateInput(searchCriteriaSchema.shape({ cursor: cursorSchema })))
    .query(({ ctx, input }) => searchJobs(ctx, input)),

  suggest: guestProcedure
    .input(validateInput(object({ keyword: lineSchema.defined() })))
    .query(({ ctx, input }) => fetchSuggestions(createSearchContext(ctx), input.keyword)),

  map: guestProcedure.input(validateInput(mapSchema)).query(async ({ ctx, input }) => {
    const searchContext = createSearchContext(ctx);
    const clusters = await fetchClusters(searchContext, input, input);
    const jobCount = clusters.reduce((total, { count }) => total + count, 0);
    const keyword =
      jobCount <= MAX_TYPO_JOB_COUNT && (await correctKeyword(searchContext, input.keyword));
    return {
      clusters: keyword
        ? await fetchClusters(searchContext, { ...input, keyword }, input)
        : clusters,
    };
  }),

  /** Lists the jobs of a cluster that is a stack. */
  atPoint: guestProcedure
    .input(validateInput(pointSchema))
    .query(async ({ ctx, input: { lat, lng, cursor, ...filter } }) => {
      const searchContext = createSearchContext(ctx);
      return fetchRankedPage(searchContext, filter, {
        correctedKeyword: cursor ? undefined : await correctKeyword(searchContext, filter.keyword),
        cursor: cursor ? parseCursor(cursor) : undefined,
        scope: isInBounds({ south: lat, west: lng, north: lat, east: lng }),
      });
    }),
});
