import {
  canWithdraw,
  getNextStages,
  setStageSchema,
  STAGES,
  type Stage,
} from '@portal/domain/applications';
import { idInputSchema } from '@portal/domain/fields';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction, type Context } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import { companyProcedure, seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { APPLICATION_TOPICS, selectApplications } from './queries';

const t = defineStrings('stageProcedures', {
  invalidMove: 'An application cannot move from {{from}} to {{to}}',
  cannotWithdraw: 'You cannot withdraw an application at the {{stage}} stage',
  noticeTitle: '{{stage}}: {{job}}',
  noticeBody: '{{company}} moved your application to {{stage}}.',
});

async function updateStage(
  ctx: Context,
  id: string,
  stage: Stage,
  userIds: (string | null)[],
): Promise<void> {
  await ctx.db
    .updateTable('applications')
    .set({ stage, stageChangedAt: ctx.clock.now() })
    .where('id', '=', id)
    .execute();
  await invalidateForUsers(ctx, userIds, APPLICATION_TOPICS);
}

export const stageProcedures = {
  setStage: companyProcedure
    .input(validateInput(setStageSchema))
    .mutation(({ ctx, input: { id, stage } }) =>
      runInTransaction(ctx, async (ctx) => {
        const application = await selectApplications(ctx)
          .select('applications.seekerId')
          .where('applications.id', '=', id)
          .where('jobs.companyId', '=', ctx.companyId)
          .forUpdate('applications')
          .executeTakeFirstOrThrow(() => createNotFoundError('application'));
        if (application.stage === stage) return { id, stage };
        if (!getNextStages(application.stage).includes(stage)) {
          throw createError(
            'CONFLICT',
            t('invalidMove', {
              from: STAGES.getLabel(application.stage),
              to: STAGES.getLabel(stage),
            }),
          );
        }
        await updateStage(ctx, id, stage, [application.seekerId, ctx.viewer.userId]);
        const values = {
          stage: STAGES.getLabel(stage),
          job: application.jobTitle,
          company: application.companyName,
        };
        await notify(ctx, [
          {
            userId: application.seekerId,
            aboutUserId: ctx.viewer.userId,
            category: 'applications',
            title: t('noticeTitle', values),
            body: t('noticeBody', values),
            path: `/applications/${id}`,
          },
        ]);
        return { id, stage };
      }),
    ),

  withdraw: seekerProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input: { id } }) =>
    runInTransaction(ctx, async (ctx) => {
      const { stage, ownerUserId } = await selectApplications(ctx)
        .select('companies.ownerUserId')
        .where('applications.id', '=', id)
        .where('applications.seekerId', '=', ctx.viewer.userId)
        .forUpdate('applications')
        .executeTakeFirstOrThrow(() => createNotFoundError('application'));
      if (stage === 'withdrawn') return;
      if (!canWithdraw(stage))
        throw createError('CONFLICT', t('cannotWithdraw', { stage: STAGES.getLabel(stage) }));
      await updateStage(ctx, id, 'withdrawn', [ownerUserId, ctx.viewer.userId]);
    }),
  ),
};
