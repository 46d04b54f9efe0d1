import type { ResumeSnapshot } from '@portal/domain/applications';
import { maskContactDetails, maskResume } from '@portal/domain/contact-masking';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import { invalidateForUsers } from '../live/events';
import { hasContactAccess, selectVisibleCandidates } from './access';
import { consumeDailyLimit } from './daily-limits';

export interface CandidateResume extends Omit<ResumeSnapshot, 'email'> {
  /** The seeker's user id. */
  id: string;
  /** When false, `email`, `phone` and `pdfKey` are null and the text fields are masked. */
  hasContactAccess: boolean;
  email: string | null;
}

/** Only a company's first view of a candidate counts against its daily limit. */
async function recordResumeView(ctx: Context, companyId: string, seekerId: string): Promise<void> {
  const lastViewedAt = ctx.clock.now();
  const previousView = await ctx.db
    .updateTable('resumeViews')
    .set({ lastViewedAt })
    .where((eb) => eb.and({ companyId, seekerId }))
    .returning('seekerId')
    .executeTakeFirst();
  if (previousView) return;

  await consumeDailyLimit(ctx, 'openedResumes', companyId);
  await ctx.db
    .insertInto('resumeViews')
    .values({ companyId, seekerId, lastViewedAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await invalidateForUsers(ctx, [seekerId], ['privacy.resumeViews']);
}

/**
 * Returns a candidate's default resume and details as the company may see them, and records the
 * view. Throws NOT_FOUND or TOO_MANY_REQUESTS. Call it outside a transaction.
 */
export async function viewCandidate(
  ctx: Context,
  companyId: string,
  seekerId: string,
): Promise<CandidateResume> {
  const candidate = await selectVisibleCandidates(ctx, companyId)
    .innerJoin('users', 'users.id', 'candidateIndex.seekerId')
    .innerJoin('seekerProfiles as profile', 'profile.userId', 'users.id')
    .innerJoin('resumes', 'resumes.id', 'profile.defaultResumeId')
    .select([
      'users.id',
      'users.email',
      'profile.fullName',
      'profile.headline',
      'profile.phone',
      'profile.state',
      'profile.city',
      'profile.yearsExperience',
      'resumes.title',
      'resumes.summary',
      'resumes.experience',
      'resumes.education',
      'resumes.skills',
      'resumes.certifications',
      'resumes.pdfKey',
      hasContactAccess(companyId).as('hasContactAccess'),
    ])
    .where('candidateIndex.seekerId', '=', seekerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('candidate'));
  await recordResumeView(ctx, companyId, seekerId);

  if (candidate.hasContactAccess) return candidate;
  return {
    ...candidate,
    ...maskResume(candidate),
    fullName: maskContactDetails(candidate.fullName),
    headline: maskContactDetails(candidate.headline),
    city: maskContactDetails(candidate.city),
    email: null,
    phone: null,
  };
}
