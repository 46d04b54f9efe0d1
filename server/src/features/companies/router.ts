import { companySchema } from '@portal/domain/companies';
import { runInTransaction } from '../../context';
import { createRouter, employerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { assertOwnsFile } from '../files/ownership';
import { invalidateForUsers } from '../live/events';

const COMPANY_COLUMNS = [
  'id',
  'name',
  'logoKey',
  'industry',
  'sizeBand',
  'state',
  'city',
  'address',
  'website',
  'isVerified',
] as const;

export const companiesRouter = createRouter({
  mine: employerProcedure.query(async ({ ctx }) => {
    const company = await ctx.db
      .selectFrom('companies')
      .select(COMPANY_COLUMNS)
      .where('ownerUserId', '=', ctx.viewer.userId)
      .executeTakeFirst();
    return company ?? null;
  }),

  save: employerProcedure.input(validateInput(companySchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const { userId } = ctx.viewer;
      await assertOwnsFile(ctx, userId, { kind: 'logo', field: 'logoKey', key: input.logoKey });
      const company = await ctx.db
        .insertInto('companies')
        .values({ ...input, ownerUserId: userId })
        .onConflict((conflict) => conflict.column('ownerUserId').doUpdateSet(input))
        .returning(COMPANY_COLUMNS)
        .executeTakeFirstOrThrow();
      await invalidateForUsers(ctx, [userId], ['companies', 'auth.me']);
      return company;
    }),
  ),
});
