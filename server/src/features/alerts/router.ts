import { ALERT_FREQUENCIES, getNextDueTime, getProfileFilter } from '@portal/domain/alerts';
import { createChoiceSchema, idInputSchema, pageInputSchema } from '@portal/domain/fields';
import { normalizeFilter, searchFilterSchema, type SearchFilter } from '@portal/domain/search';
import { sql } from 'kysely';
import { object } from 'yup';
import { fetchPageById } from '../../db/paging';
import { createNotFoundError } from '../../errors';
import { createRouter, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { searchJobs } from '../search/search-jobs';

const alertSchema = object({
  criteria: searchFilterSchema,
  frequency: createChoiceSchema(ALERT_FREQUENCIES).required(),
});

const alertColumns = ['id', 'frequency', sql<SearchFilter>`criteria`.as('criteria')] as const;

export const alertsRouter = createRouter({
  list: seekerProcedure.input(validateInput(pageInputSchema)).query(({ ctx, input }) => {
    const query = ctx.db
      .selectFrom('jobAlerts')
      .select(alertColumns)
      .where('seekerId', '=', ctx.viewer.userId);
    return fetchPageById(query, 'id', input.cursor);
  }),

  /** Creates an alert, or changes the frequency of the one that has the same criteria. */
  save: seekerProcedure.input(validateInput(alertSchema)).mutation(({ ctx, input }) => {
    const now = ctx.clock.now();
    const schedule = { frequency: input.frequency, dueAt: getNextDueTime(input.frequency, now) };
    return ctx.db
      .insertInto('jobAlerts')
      .values({
        ...schedule,
        seekerId: ctx.viewer.userId,
        criteria: JSON.stringify(normalizeFilter(input.criteria)),
        createdAt: now,
        checkedAt: now,
      })
      .onConflict((conflict) =>
        conflict.expression(sql`seeker_id, md5(criteria::text)`).doUpdateSet(schedule),
      )
      .returning(alertColumns)
      .executeTakeFirstOrThrow();
  }),

  delete: seekerProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input }) =>
    ctx.db
      .deleteFrom('jobAlerts')
      .where((eb) => eb.and({ id: input.id, seekerId: ctx.viewer.userId }))
      .returning('id')
      .executeTakeFirstOrThrow(() => createNotFoundError('alert')),
  ),

  forYou: seekerProcedure.input(validateInput(pageInputSchema)).query(async ({ ctx, input }) => {
    const profile = await ctx.db
      .selectFrom('seekerProfiles')
      .select(['disciplines', 'state', 'yearsExperience'])
      .where('userId', '=', ctx.viewer.userId)
      .executeTakeFirst();
    const filter = normalizeFilter(getProfileFilter(profile ?? {}));
    const [page, alert] = await Promise.all([
      searchJobs(ctx, { ...filter, ...input }),
      ctx.db
        .selectFrom('jobAlerts')
        .select('id')
        .where('seekerId', '=', ctx.viewer.userId)
        .where('criteria', '=', JSON.stringify(filter))
        .executeTakeFirst(),
    ]);
    return { ...page, filter, hasAlert: alert !== undefined };
  }),
});
