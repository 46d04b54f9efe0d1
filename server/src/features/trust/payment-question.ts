import { addMilliseconds, DAY_MS, HOUR_MS } from '@portal/domain/dates';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction, type Context } from '../../context';
import type { Task } from '../../task-queue';
import { notify } from '../notices/notify';

const t = defineStrings('paymentQuestion', {
  title: 'Were you asked to pay?',
  body: 'You reached the interview stage with {{company}}. Tell us if anyone asked you for money. Your answer protects other job seekers.',
});

const DELAY_AFTER_INTERVIEW_MS = 3 * HOUR_MS;
/** For an interview that was arranged outside the app, at a time that is not known. */
const DELAY_AFTER_STAGE_MS = 3 * DAY_MS;
const MAX_NOTICES_PER_RUN = 5_000;

/** Selects the applications that reached the interview stage and whose question has no answer. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectOpenPaymentQuestions(ctx: Context) {
  return ctx.db
    .selectFrom('applications')
    .innerJoin('applicationEvents', (join) =>
      join
        .onRef('applicationEvents.applicationId', '=', 'applications.id')
        .on('applicationEvents.type', '=', 'interview'),
    )
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .leftJoin('paymentQuestions', 'paymentQuestions.applicationId', 'applications.id')
    .select(['applications.id', 'applications.seekerId', 'jobs.companyId'])
    .where('paymentQuestions.isAnswered', 'is not', true);
}

export const askPaymentQuestionTask: Task = {
  name: 'ask-payment-question',
  cron: '20 8-20 * * *',
  run: (ctx) =>
    runInTransaction(ctx, async (ctx) => {
      const now = ctx.clock.now();
      const applications = await selectOpenPaymentQuestions(ctx)
        .innerJoin('companies', 'companies.id', 'jobs.companyId')
        .leftJoin('interviews', 'interviews.applicationId', 'applications.id')
        .select(['companies.name', 'companies.ownerUserId'])
        .where('paymentQuestions.applicationId', 'is', null)
        .where((eb) =>
          eb.or([
            eb('interviews.startsAt', '<', addMilliseconds(now, -DELAY_AFTER_INTERVIEW_MS)),
            eb('interviews.startsAt', 'is', null).and(
              'applicationEvents.createdAt',
              '<',
              addMilliseconds(now, -DELAY_AFTER_STAGE_MS),
            ),
          ]),
        )
        .limit(MAX_NOTICES_PER_RUN)
        .execute();
      if (applications.length === 0) return;

      await ctx.db
        .insertInto('paymentQuestions')
        .values(applications.map(({ id }) => ({ applicationId: id, isAnswered: false })))
        .execute();
      await notify(
        ctx,
        applications.map(({ id, seekerId, name, ownerUserId }) => ({
          userId: seekerId,
          aboutUserId: ownerUserId,
          category: 'reminders',
          title: t('title'),
          body: t('body', { company: name }),
          path: `/applications/${id}`,
        })),
      );
    }),
};
