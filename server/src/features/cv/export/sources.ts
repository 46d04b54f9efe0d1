import type { CvExportSource } from '@portal/domain/cv-paths';
import { createNotFoundError } from '../../../errors';
import { isOwnApplication, selectApplications } from '../../applications/queries';
import type { ViewerContext } from '../../auth/sessions';
import { viewCandidate } from '../../candidates/view-candidate';
import { getOwnResume } from '../../resumes/save';
import type { PrintableResume } from './render-pdf';

type LoadResume = (ctx: ViewerContext, id: string) => Promise<PrintableResume>;

/** Each loader throws NOT_FOUND unless the viewer may read the resume. */
export const RESUME_LOADERS: Record<CvExportSource, LoadResume> = {
  async resume(ctx, id) {
    const resume = await getOwnResume(ctx, id);
    const profile = await ctx.db
      .selectFrom('seekerProfiles')
      .selectAll()
      .where('userId', '=', resume.seekerId)
      .executeTakeFirstOrThrow();
    return { ...profile, ...resume, email: ctx.viewer.email };
  },

  async application(ctx, id) {
    const application = await selectApplications(ctx)
      .select('applications.resumeSnapshot')
      .where(isOwnApplication(ctx.viewer, id))
      .executeTakeFirst();
    if (!application?.resumeSnapshot) throw createNotFoundError('application');
    return application.resumeSnapshot;
  },

  candidate(ctx, seekerId) {
    if (!ctx.viewer.companyId) throw createNotFoundError('candidate');
    return viewCandidate(ctx, ctx.viewer.companyId, seekerId);
  },
};
