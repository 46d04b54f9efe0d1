import { companySchema } from '@portal/domain/companies';
import { getCompanyNameKey, getCompanySearchText } from '@portal/domain/company-name';
import { findDemand } from '@portal/domain/screening';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction, type Context } from '../../context';
import { FieldValidationError } from '../../errors';
import { employerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { assertOwnsFile } from '../files/ownership';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { publishCompanyChange } from './changes';
import { COMPANY_COLUMNS } from './queries';

const t = defineStrings('saveCompany', {
  nameTaken: 'A verified company already uses this name. Enter your own company’s name',
  lapsedTitle: 'Your verified badge has lapsed',
  lapsedBody:
    'You changed your company’s name or website. Send your CAC certificate again to get the badge back.',
});

async function assertNameIsFree(ctx: Context, nameKey: string, ownerUserId: string): Promise<void> {
  const namesake = await ctx.db
    .selectFrom('companies')
    .select('id')
    .where((eb) => eb.and({ nameKey, isVerified: true }))
    .where('ownerUserId', '<>', ownerUserId)
    .executeTakeFirst();
  if (namesake) throw new FieldValidationError({ name: t('nameTaken') });
}

export const saveCompanyProcedure = employerProcedure
  .input(validateInput(companySchema))
  .mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const { userId } = ctx.viewer;
      await assertOwnsFile(ctx, userId, { kind: 'logo', field: 'logoKey', key: input.logoKey });
      // These fields appear beside every advert, so they must not carry what screening would hold.
      for (const field of ['name', 'city', 'address'] as const) {
        const demand = findDemand(input[field] ?? '');
        if (demand) throw new FieldValidationError({ [field]: demand.explanation });
      }

      const previous = await ctx.db
        .selectFrom('companies')
        .select(COMPANY_COLUMNS)
        .where('ownerUserId', '=', userId)
        .forNoKeyUpdate()
        .executeTakeFirst();
      const { name, website = previous?.website } = input;
      const hasNewIdentity = name !== previous?.name || website !== previous.website;
      const isVerified = !hasNewIdentity && previous.isVerified;
      const fields = {
        ...input,
        isVerified,
        nameKey: getCompanyNameKey(name),
        searchText: getCompanySearchText(name),
      };
      if (!isVerified) await assertNameIsFree(ctx, fields.nameKey, userId);

      const company = await ctx.db
        .insertInto('companies')
        .values({ ...fields, ownerUserId: userId })
        .onConflict((conflict) => conflict.column('ownerUserId').doUpdateSet(fields))
        .returning(COMPANY_COLUMNS)
        .executeTakeFirstOrThrow();

      if (previous && hasNewIdentity) {
        // A pending request goes too, so that an operator cannot approve a name they did not see.
        await ctx.db
          .deleteFrom('verificationRequests')
          .where('companyId', '=', company.id)
          .execute();
      }
      if (hasNewIdentity || company.logoKey !== previous.logoKey)
        await publishCompanyChange(ctx, company.id);
      if (previous?.isVerified && !isVerified) {
        await notify(ctx, [
          {
            userId,
            category: 'account',
            title: t('lapsedTitle'),
            body: t('lapsedBody'),
            path: '/employer/verification',
          },
        ]);
      }
      await invalidateForUsers(ctx, [userId], ['companies', 'verification', 'auth.me']);
      return company;
    }),
  );
