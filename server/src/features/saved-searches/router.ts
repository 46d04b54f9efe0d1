import {
  candidateCriteriaSchema,
  searchNameSchema,
  type CandidateCriteria,
} from '@portal/domain/candidates';
import { idInputSchema, pageInputSchema, tokenSchema } from '@portal/domain/fields';
import { sql } from 'kysely';
import { fetchPageById } from '../../db/paging';
import { createNotFoundError } from '../../errors';
import { createRouter, employerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';

const COLUMNS = [
  'id',
  'name',
  'createdAt',
  sql<CandidateCriteria>`criteria`.as('criteria'),
] as const;

const createSchema = searchNameSchema.shape({
  criteria: candidateCriteriaSchema,
  requestId: tokenSchema,
});

export const savedSearchesRouter = createRouter({
  list: employerProcedure.input(validateInput(pageInputSchema)).query(({ ctx, input }) => {
    const query = ctx.db
      .selectFrom('savedSearches')
      .select(COLUMNS)
      .where('employerUserId', '=', ctx.viewer.userId);
    return fetchPageById(query, 'id', input.cursor);
  }),

  /** A repeated `requestId` updates the search that the first request created. */
  create: employerProcedure.input(validateInput(createSchema)).mutation(async ({ ctx, input }) => {
    const employerUserId = ctx.viewer.userId;
    const fields = { name: input.name, criteria: JSON.stringify(input.criteria) };
    const savedSearch = await ctx.db
      .insertInto('savedSearches')
      .values({ ...fields, employerUserId, requestId: input.requestId, createdAt: ctx.clock.now() })
      .onConflict((conflict) =>
        conflict.columns(['employerUserId', 'requestId']).doUpdateSet(fields),
      )
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
    await invalidateForUsers(ctx, [employerUserId], ['savedSearches']);
    return savedSearch;
  }),

  rename: employerProcedure
    .input(validateInput(idInputSchema.concat(searchNameSchema)))
    .mutation(async ({ ctx, input: { id, name } }) => {
      const savedSearch = await ctx.db
        .updateTable('savedSearches')
        .set({ name })
        .where((eb) => eb.and({ id, employerUserId: ctx.viewer.userId }))
        .returning(COLUMNS)
        .executeTakeFirstOrThrow(() => createNotFoundError('saved search'));
      await invalidateForUsers(ctx, [ctx.viewer.userId], ['savedSearches']);
      return savedSearch;
    }),

  delete: employerProcedure.input(validateInput(idInputSchema)).mutation(async ({ ctx, input }) => {
    await ctx.db
      .deleteFrom('savedSearches')
      .where((eb) => eb.and({ id: input.id, employerUserId: ctx.viewer.userId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('saved search'));
    await invalidateForUsers(ctx, [ctx.viewer.userId], ['savedSearches']);
  }),
});
