import { flagSchema, idSchema } from '@portal/domain/fields';
import { defineStrings } from '@portal/domain/strings';
import { reportSchema } from '@portal/domain/trust';
import { object } from 'yup';
import { runInTransaction } from '../../context';
import { createNotFoundError } from '../../errors';
import { createRouter, guestProcedure, seekerProcedure, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { selectOpenPaymentQuestions } from './payment-question';
import { createReport } from './reports';

const t = defineStrings('trustRouter', {
  paymentReport: 'Answered yes to “Were you asked to pay?” after the interview stage.',
});

const applicationSchema = object({ applicationId: idSchema });

export const trustRouter = createRouter({
  contact: guestProcedure.query(({ ctx }) => ({ email: ctx.settings.contactEmail })),

  report: userProcedure.input(validateInput(reportSchema)).mutation(async ({ ctx, input }) => {
    await ctx.rateLimiter.consume('reports', ctx.viewer.userId);
    return runInTransaction(ctx, (ctx) => createReport(ctx, ctx.viewer.userId, input));
  }),

  isPaymentQuestionOpen: seekerProcedure
    .input(validateInput(applicationSchema))
    .query(async ({ ctx, input }) => {
      const application = await selectOpenPaymentQuestions(ctx)
        .where('applications.id', '=', input.applicationId)
        .where('seekerId', '=', ctx.viewer.userId)
        .executeTakeFirst();
      return application !== undefined;
    }),

  answerPaymentQuestion: seekerProcedure
    .input(validateInput(applicationSchema.shape({ wasAskedToPay: flagSchema.required() })))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, async (ctx) => {
        const { id, companyId } = await selectOpenPaymentQuestions(ctx)
          .where('applications.id', '=', input.applicationId)
          .where('seekerId', '=', ctx.viewer.userId)
          .executeTakeFirstOrThrow(() => createNotFoundError('question'));
        await ctx.db
          .insertInto('paymentQuestions')
          .values({ applicationId: id, isAnswered: true })
          .onConflict((conflict) =>
            conflict.column('applicationId').doUpdateSet({ isAnswered: true }),
          )
          .execute();
        if (input.wasAskedToPay) {
          await createReport(ctx, ctx.viewer.userId, {
            target: 'company',
            targetId: companyId,
            reason: 'asked_for_money',
            details: t('paymentReport'),
          });
        }
      }),
    ),
});
