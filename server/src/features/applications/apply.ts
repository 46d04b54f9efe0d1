import {
  APPLY_REFUSALS,
  applySchema,
  getApplyRefusal,
  type ResumeSnapshot,
} from '@portal/domain/applications';
import { getEffectiveStatus } from '@portal/domain/job-rules';
import { getResumeContent, getResumeGaps } from '@portal/domain/resumes';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import { seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import type { ViewerContext } from '../auth/sessions';
import { reportNewApplicant } from '../desk/employer-notices';
import { invalidateForUsers } from '../live/events';
import { getOwnResume, lockResumes } from '../resumes/save';
import { createAnswers } from './answers';
import { createApplications } from './create';
import { APPLICATION_TOPICS } from './queries';

const t = defineStrings('applyProcedure', {
  nameMissing: 'Add your name to your profile before you apply',
});

async function createSnapshot(ctx: ViewerContext, resumeId: string): Promise<ResumeSnapshot> {
  const resume = await getOwnResume(ctx, resumeId);
  const gaps = getResumeGaps(resume);
  if (gaps.length > 0) throw createError('BAD_REQUEST', gaps.map((gap) => gap.message).join('. '));
  const profile = await ctx.db
    .selectFrom('seekerProfiles')
    .select(['fullName', 'headline', 'phone', 'state', 'city', 'yearsExperience'])
    .where('userId', '=', ctx.viewer.userId)
    .executeTakeFirstOrThrow();
  if (profile.fullName === '') throw createError('PRECONDITION_FAILED', t('nameMissing'));
  return { ...profile, email: ctx.viewer.email, ...getResumeContent(resume) };
}

export const applyProcedure = seekerProcedure
  .input(validateInput(applySchema))
  .mutation(async ({ ctx, input }) => {
    const { jobId, resumeId } = input;
    const seekerId = ctx.viewer.userId;
    await ctx.rateLimiter.consume('applications', seekerId);

    return runInTransaction(ctx, async (ctx) => {
      // This lock also makes the seeker's simultaneous applications run one after another.
      await lockResumes(ctx);
      const job = await ctx.db
        .selectFrom('jobs')
        .innerJoin('companies', 'companies.id', 'jobs.companyId')
        .selectAll('jobs')
        .select('companies.ownerUserId')
        .where('jobs.id', '=', jobId)
        .where('jobs.status', '<>', 'draft')
        .where('jobs.moderation', 'is', null)
        .forShare('jobs')
        .executeTakeFirstOrThrow(() => createNotFoundError('job'));
      const resumeSnapshot = await createSnapshot(ctx, resumeId);

      const previous = await ctx.db
        .selectFrom('applications')
        .select('stage')
        .where((eb) => eb.and({ jobId, seekerId }))
        .execute();
      const refusal = getApplyRefusal(
        getEffectiveStatus(job, ctx.clock.now()),
        previous.map(({ stage }) => stage),
      );
      if (refusal) throw createError('CONFLICT', APPLY_REFUSALS.getLabel(refusal));

      const [application] = await createApplications(ctx, job, [
        {
          seekerId,
          resumeId,
          resumeSnapshot,
          coverNote: input.coverNote || null,
          answers: createAnswers(job.questions, input.answers ?? []),
          createdAt: ctx.clock.now(),
        },
      ]);
      if (!application) throw new Error('createApplications returned no row');
      const { id, stage, createdAt } = application;
      await reportNewApplicant(ctx, job, id);
      await invalidateForUsers(ctx, [seekerId, job.ownerUserId], APPLICATION_TOPICS);
      return { id, jobId, stage, createdAt };
    });
  });
