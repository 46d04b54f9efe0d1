import { defineStrings } from '@portal/domain/strings';
import { verificationRequestSchema } from '@portal/domain/trust';
import { runInTransaction } from '../../context';
import { createError } from '../../errors';
import { companyProcedure, createRouter } from '../../trpc';
import { validateInput } from '../../validation';
import { assertOwnsFile } from '../files/ownership';
import { invalidateOperatorConsole } from '../operator/log';

const t = defineStrings('verificationRouter', {
  alreadyVerified: 'Your company is already verified',
});

const REQUEST_COLUMNS = ['id', 'cacNumber', 'status', 'rejectionReason', 'createdAt'] as const;

export const verificationRouter = createRouter({
  mine: companyProcedure.query(async ({ ctx }) => {
    const request = await ctx.db
      .selectFrom('verificationRequests')
      .select(REQUEST_COLUMNS)
      .where('companyId', '=', ctx.companyId)
      .executeTakeFirst();
    return request ?? null;
  }),

  request: companyProcedure
    .input(validateInput(verificationRequestSchema))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, async (ctx) => {
        const { companyId } = ctx;
        await assertOwnsFile(ctx, ctx.viewer.userId, {
          kind: 'certificate',
          field: 'certificateKey',
          key: input.certificateKey,
        });
        const company = await ctx.db
          .selectFrom('companies')
          .select('isVerified')
          .where('id', '=', companyId)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow();
        if (company.isVerified) throw createError('CONFLICT', t('alreadyVerified'));

        // A replacement gets a new id, so that an operator cannot approve documents they did not see.
        await ctx.db
          .deleteFrom('verificationRequests')
          .where('companyId', '=', companyId)
          .execute();
        await invalidateOperatorConsole(ctx);
        return ctx.db
          .insertInto('verificationRequests')
          .values({ ...input, companyId, createdAt: ctx.clock.now() })
          .returning(REQUEST_COLUMNS)
          .executeTakeFirstOrThrow();
      }),
    ),
});
