import { flagSchema, idSchema, pageInputSchema } from '@portal/domain/fields';
import { PAGE_SIZE } from '@portal/domain/limits';
import { sql, type RawBuilder } from 'kysely';
import { object } from 'yup';
import { runInTransaction } from '../../context';
import { createPage, fetchPageById, parseTimeCursor } from '../../db/paging';
import { createNotFoundError } from '../../errors';
import { createRouter, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { stopSharingDetails } from '../messages/consent';

const COMPANY_NAME_COLUMNS = [
  'companies.id as companyId',
  'companies.name',
  'companies.logoKey',
  'companies.isVerified',
] as const;

function isViewAfterCursor(cursor: string): RawBuilder<boolean> {
  const [viewedAt, companyId] = parseTimeCursor(cursor);
  return sql`(last_viewed_at, company_id) < (${viewedAt}, ${companyId})`;
}

export const privacyRouter = createRouter({
  status: seekerProcedure.query(({ ctx }) =>
    ctx.db
      .selectFrom('seekerProfiles')
      .leftJoin('candidateIndex', 'candidateIndex.seekerId', 'seekerProfiles.userId')
      .select(['openToWork', sql<boolean>`seeker_id is not null`.as('isSearchable')])
      .where('userId', '=', ctx.viewer.userId)
      .executeTakeFirstOrThrow(),
  ),

  /** The companies that opened the seeker's resume from candidate search, latest view first. */
  resumeViews: seekerProcedure
    .input(validateInput(pageInputSchema))
    .query(async ({ ctx, input: { cursor } }) => {
      let query = ctx.db
        .selectFrom('resumeViews')
        .innerJoin('companies', 'companies.id', 'resumeViews.companyId')
        .select([
          'companies.id',
          ...COMPANY_NAME_COLUMNS,
          'lastViewedAt',
          sql<boolean>`exists (select from hidden_companies
            where company_id = companies.id and seeker_id = ${ctx.viewer.userId})`.as('isHidden'),
        ])
        .where('seekerId', '=', ctx.viewer.userId);
      if (cursor) query = query.where(isViewAfterCursor(cursor));
      const rows = await query
        .orderBy('lastViewedAt', 'desc')
        .orderBy('resumeViews.companyId', 'desc')
        .limit(PAGE_SIZE + 1)
        .execute();
      return createPage(rows, (view) => `${view.lastViewedAt.getTime()}_${view.companyId}`);
    }),

  hiddenCompanies: seekerProcedure.input(validateInput(pageInputSchema)).query(({ ctx, input }) => {
    const query = ctx.db
      .selectFrom('hiddenCompanies')
      .innerJoin('companies', 'companies.id', 'hiddenCompanies.companyId')
      .select(['hiddenCompanies.id', ...COMPANY_NAME_COLUMNS, 'companies.state', 'companies.city'])
      .where('seekerId', '=', ctx.viewer.userId);
    return fetchPageById(query, 'hiddenCompanies.id', input.cursor);
  }),

  /** The company gets no live event, because the event's timing would reveal the seeker's action. */
  setHidden: seekerProcedure
    .input(validateInput(object({ companyId: idSchema, isHidden: flagSchema.required() })))
    .mutation(({ ctx, input: { companyId, isHidden } }) =>
      runInTransaction(ctx, async (ctx) => {
        const pair = { companyId, seekerId: ctx.viewer.userId };
        await ctx.db
          .selectFrom('companies')
          .select('id')
          .where('id', '=', companyId)
          .executeTakeFirstOrThrow(() => createNotFoundError('company'));
        if (isHidden) {
          await ctx.db
            .insertInto('hiddenCompanies')
            .values(pair)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
          await stopSharingDetails(ctx, pair);
        } else {
          await ctx.db
            .deleteFrom('hiddenCompanies')
            .where((eb) => eb.and(pair))
            .execute();
        }
        await invalidateForUsers(ctx, [pair.seekerId], ['privacy', 'messages.thread']);
      }),
    ),
});
