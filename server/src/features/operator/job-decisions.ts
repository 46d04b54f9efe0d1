import { defineStrings } from '@portal/domain/strings';
import { decisionSchema } from '@portal/domain/trust';
import { runInTransaction, type Context } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import { operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { notifyJobRemoval, notifyJobRestoration } from '../applications/moderation';
import type { JobRow } from '../jobs/queries';
import { publishJobChanges } from '../jobs/save';
import {
  approveAdvert,
  isSameModeration,
  NOT_MODERATED,
  type Moderation,
} from '../trust/screen-job';
import { recordDecision, resolveReports } from './decisions';

const t = defineStrings('jobDecisions', {
  companyIsHeld: 'This job’s company is held or suspended. Restore the company first',
});

/** Locks the company and then the job, in the order that a hold and an edit use. */
async function lockPublishedJob(
  ctx: Context,
  id: string,
): Promise<JobRow & { ownerUserId: string | null; isCompanyHeld: boolean }> {
  const company = await ctx.db
    .selectFrom('companies')
    .innerJoin('jobs', 'jobs.companyId', 'companies.id')
    .select(['ownerUserId', 'companies.moderation'])
    .where('jobs.id', '=', id)
    .where('status', '<>', 'draft')
    .forShare('companies')
    .executeTakeFirstOrThrow(() => createNotFoundError('job'));
  const job = await ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  return { ...job, ownerUserId: company.ownerUserId, isCompanyHeld: company.moderation !== null };
}

/** Stores `moderation` and resolves the job's reports. Returns false if that changes nothing. */
async function moderateJob(ctx: Context, job: JobRow, moderation: Moderation): Promise<boolean> {
  const reportCount = await resolveReports(ctx, (eb) =>
    eb.and({ target: 'job', targetId: job.id }),
  );
  if (isSameModeration(job, moderation)) return reportCount > 0;
  await ctx.db.updateTable('jobs').set(moderation).where('id', '=', job.id).execute();
  await publishJobChanges(ctx, [job.id]);
  return true;
}

export const jobDecisionProcedures = {
  takeDownJob: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input: { id, reason } }) =>
      runInTransaction(ctx, async (ctx) => {
        const job = await lockPublishedJob(ctx, id);
        const hasChanged = await moderateJob(ctx, job, {
          moderation: 'removed',
          moderationReason: reason,
        });
        if (!hasChanged) return;
        if (job.moderation !== 'removed') await notifyJobRemoval(ctx, id);
        await recordDecision(ctx, {
          action: 'take_down_job',
          subject: job.title,
          ownerUserId: job.ownerUserId,
          reason,
        });
      }),
    ),

  releaseJob: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input: { id, reason } }) =>
      runInTransaction(ctx, async (ctx) => {
        const job = await lockPublishedJob(ctx, id);
        if (job.isCompanyHeld) throw createError('CONFLICT', t('companyIsHeld'));
        const hasChanged = await moderateJob(ctx, job, NOT_MODERATED);
        if (!hasChanged) return;
        await approveAdvert(ctx, job);
        if (job.moderation === 'removed') await notifyJobRestoration(ctx, id);
        await recordDecision(ctx, {
          action: 'release_job',
          subject: job.title,
          ownerUserId: job.ownerUserId,
          reason,
        });
      }),
    ),
};
