import { defineStrings } from '@portal/domain/strings';
import { decisionSchema } from '@portal/domain/trust';
import { runInTransaction, type Context } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import { operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import type { JobRow } from '../jobs/queries';
import { publishJobChanges } from '../jobs/save';
import { approveAdvert } from '../trust/screen-job';
import { recordDecision, resolveReports } from './decisions';

const t = defineStrings('jobDecisions', {
  companyIsHeld: 'This job’s company is held or suspended. Restore the company first',
});

async function setJobModeration(
  ctx: Context,
  id: string,
  moderation: Pick<JobRow, 'moderation' | 'moderationReason'>,
): Promise<JobRow & { ownerUserId: string | null; companyModeration: string | null }> {
  const job = await ctx.db
    .updateTable('jobs')
    .from('companies')
    .set(moderation)
    .whereRef('companies.id', '=', 'jobs.companyId')
    .where('jobs.id', '=', id)
    .where('status', '<>', 'draft')
    .returningAll('jobs')
    .returning(['companies.ownerUserId', 'companies.moderation as companyModeration'])
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
  await publishJobChanges(ctx, [id]);
  await resolveReports(ctx, (eb) => eb.and({ target: 'job', targetId: id }));
  return job;
}

export const jobDecisionProcedures = {
  takeDownJob: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input: { id, reason } }) =>
      runInTransaction(ctx, async (ctx) => {
        const { title, ownerUserId } = await setJobModeration(ctx, id, {
          moderation: 'removed',
          moderationReason: reason,
        });
        await recordDecision(ctx, { action: 'take_down_job', subject: title, ownerUserId, reason });
      }),
    ),

  releaseJob: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input: { id, reason } }) =>
      runInTransaction(ctx, async (ctx) => {
        const job = await setJobModeration(ctx, id, { moderation: null, moderationReason: null });
        if (job.companyModeration) throw createError('CONFLICT', t('companyIsHeld'));
        await approveAdvert(ctx, job);
        await recordDecision(ctx, {
          action: 'release_job',
          subject: job.title,
          ownerUserId: job.ownerUserId,
          reason,
        });
      }),
    ),
};
