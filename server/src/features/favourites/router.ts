import { flagSchema, idSchema, pageInputSchema } from '@portal/domain/fields';
import { PAGE_SIZE } from '@portal/domain/limits';
import { object } from 'yup';
import { createPage, parseIdCursor } from '../../db/paging';
import { createNotFoundError } from '../../errors';
import { createRouter, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { selectJobCards } from '../jobs/queries';
import { invalidateForUsers } from '../live/events';

export const favouritesRouter = createRouter({
  /** Job lists are the same for every viewer, and their hearts are filled from these ids. */
  jobIds: seekerProcedure.query(async ({ ctx }) => {
    const favourites = await ctx.db
      .selectFrom('favourites')
      .select('jobId')
      .where('seekerId', '=', ctx.viewer.userId)
      .execute();
    return favourites.map(({ jobId }) => jobId);
  }),

  list: seekerProcedure.input(validateInput(pageInputSchema)).query(async ({ ctx, input }) => {
    let query = selectJobCards(ctx)
      .innerJoin('favourites', 'favourites.jobId', 'jobs.id')
      .select((eb) => [
        'favourites.id as favouriteId',
        eb
          .selectFrom('applications')
          .select('stage')
          .whereRef('applications.jobId', '=', 'jobs.id')
          .whereRef('applications.seekerId', '=', 'favourites.seekerId')
          .orderBy('applications.id', 'desc')
          .limit(1)
          .as('stage'),
      ])
      .where('favourites.seekerId', '=', ctx.viewer.userId)
      .where('jobs.moderation', 'is', null);
    if (input.cursor) query = query.where('favourites.id', '<', parseIdCursor(input.cursor));
    const rows = await query
      .orderBy('favourites.id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute();
    return createPage(rows, (row) => row.favouriteId);
  }),

  set: seekerProcedure
    .input(validateInput(object({ jobId: idSchema, isFavourite: flagSchema.required() })))
    .mutation(async ({ ctx, input: { jobId, isFavourite } }) => {
      const seekerId = ctx.viewer.userId;
      if (isFavourite) {
        await ctx.db
          .selectFrom('jobs')
          .select('id')
          .where('id', '=', jobId)
          .where('status', '<>', 'draft')
          .where('moderation', 'is', null)
          .executeTakeFirstOrThrow(() => createNotFoundError('job'));
        await ctx.db
          .insertInto('favourites')
          .values({ seekerId, jobId, createdAt: ctx.clock.now() })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      } else {
        await ctx.db
          .deleteFrom('favourites')
          .where((eb) => eb.and({ seekerId, jobId }))
          .execute();
      }
      await invalidateForUsers(ctx, [seekerId], ['favourites']);
    }),
});
