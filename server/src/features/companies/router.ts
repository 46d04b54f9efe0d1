import { companyFilterSchema } from '@portal/domain/companies';
import { idInputSchema, pageInputSchema } from '@portal/domain/fields';
import { PAGE_SIZE } from '@portal/domain/limits';
import { sql } from 'kysely';
import { createPage, parseIdCursor } from '../../db/paging';
import { createNotFoundError } from '../../errors';
import { createRouter, employerProcedure, guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { COMPANY_COLUMNS, getCompany, matchesCompanyName, selectPublicCompanies } from './queries';
import { saveCompanyProcedure } from './save';

export const companiesRouter = createRouter({
  save: saveCompanyProcedure,

  mine: employerProcedure.query(async ({ ctx }) => {
    const company = await ctx.db
      .selectFrom('companies')
      .select(COMPANY_COLUMNS)
      .where('ownerUserId', '=', ctx.viewer.userId)
      .executeTakeFirst();
    return company ?? null;
  }),

  /** In alphabetical order. */
  list: guestProcedure
    .input(validateInput(companyFilterSchema.concat(pageInputSchema)))
    .query(async ({ ctx, input }) => {
      let query = selectPublicCompanies(ctx);
      if (input.name) query = query.where(matchesCompanyName(input.name));
      if (input.isVerified) query = query.where('isVerified', '=', true);
      if (input.cursor) {
        query = query.where(
          sql<boolean>`(search_text, id) > (select search_text, id from companies where id = ${parseIdCursor(input.cursor)})`,
        );
      }
      const rows = await query
        .orderBy('searchText')
        .orderBy('id')
        .limit(PAGE_SIZE + 1)
        .execute();
      return createPage(rows, ({ id }) => id);
    }),

  get: guestProcedure.input(validateInput(idInputSchema)).query(async ({ ctx, input }) => {
    const company = await getCompany(ctx, input.id);
    if (!company) throw createNotFoundError('company');
    return company;
  }),
});
