import { getNoResponseTime, type ResumeSnapshot } from '@portal/domain/applications';
import type { Answer } from '@portal/domain/questions';
import type { Selectable } from 'kysely';
import type { Context } from '../../context';
import type { Applications } from '../../db/types';
import { rankApplications } from '../desk/rankings';
import type { JobRow } from '../jobs/queries';

export interface NewApplication {
  seekerId: string;
  resumeId: string | null;
  resumeSnapshot: ResumeSnapshot;
  coverNote: string | null;
  answers: Answer[];
  createdAt: Date;
}

/** Inserts up to 1,000 applications to `job`, each with its first event and its ranking. */
export async function createApplications(
  ctx: Context,
  job: JobRow,
  newApplications: NewApplication[],
): Promise<Selectable<Applications>[]> {
  const applications = await ctx.db
    .insertInto('applications')
    .values(
      newApplications.map((application) => ({
        ...application,
        jobId: job.id,
        resumeSnapshot: JSON.stringify(application.resumeSnapshot),
        pdfKey: application.resumeSnapshot.pdfKey,
        answers: JSON.stringify(application.answers),
        stageChangedAt: application.createdAt,
        noResponseDueAt: getNoResponseTime(application.createdAt),
      })),
    )
    .returningAll()
    .execute();
  await ctx.db
    .insertInto('applicationEvents')
    .values(
      applications.map(({ id, createdAt }) => ({
        applicationId: id,
        type: 'submitted',
        createdAt,
      })),
    )
    .execute();
  await rankApplications(ctx, job, applications);
  return applications;
}
