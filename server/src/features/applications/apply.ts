import {
  APPLY_REFUSALS,
  applySchema,
  getApplyRefusal,
  type ResumeSnapshot,
} from '@portal/domain/applications';
import { getResumeContent, getResumeGaps } from '@portal/domain/resumes';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction, type Context } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import { seekerProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import type { Viewer } from '../auth/sessions';
import { selectJobCards } from '../jobs/queries';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { getOwnResume, lockResumes } from '../resumes/save';
import { APPLICATION_TOPICS } from './queries';

const t = defineStrings('applyProcedure', {
  nameMissing: 'Add your name to your profile before you apply',
  noticeTitle: 'New applicant for {{job}}',
  noticeBody: '{{name}} has applied.',
});

async function createSnapshot(
  ctx: Context & { viewer: Viewer },
  resumeId: string,
): Promise<ResumeSnapshot> {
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
      const job = await selectJobCards(ctx)
        .select('companies.ownerUserId')
        .where('jobs.id', '=', jobId)
        .where('jobs.status', '<>', 'draft')
        .where('jobs.moderation', 'is', null)
        .forShare('jobs')
        .executeTakeFirstOrThrow(() => createNotFoundError('job'));
      const snapshot = await createSnapshot(ctx, resumeId);

      const previous = await ctx.db
        .selectFrom('applications')
        .select('stage')
        .where((eb) => eb.and({ jobId, seekerId }))
        .execute();
      const refusal = getApplyRefusal(
        job.status,
        previous.map(({ stage }) => stage),
      );
      if (refusal) throw createError('CONFLICT', APPLY_REFUSALS.getLabel(refusal));

      const application = await ctx.db
        .insertInto('applications')
        .values({
          jobId,
          seekerId,
          resumeId,
          resumeSnapshot: JSON.stringify(snapshot),
          pdfKey: snapshot.pdfKey,
          coverNote: input.coverNote || null,
          createdAt: ctx.clock.now(),
          stageChangedAt: ctx.clock.now(),
        })
        .returning(['id', 'jobId', 'stage', 'createdAt'])
        .executeTakeFirstOrThrow();

      await notify(ctx, [
        {
          userId: job.ownerUserId,
          aboutUserId: seekerId,
          category: 'applications',
          title: t('noticeTitle', { job: job.title }),
          body: t('noticeBody', { name: snapshot.fullName }),
          path: `/employer/applicants/${application.id}`,
        },
      ]);
      await invalidateForUsers(ctx, [seekerId, job.ownerUserId], APPLICATION_TOPICS);
      return application;
    });
  });
