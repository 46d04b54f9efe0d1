import { getApplyRefusal } from '@portal/domain/applications';
import { getPublicQuestion } from '@portal/domain/questions';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { PREPARED } from '../../db/prepared-statements';
import type { RequestContext } from '../../trpc';
import { responseRateColumn } from '../desk/response-rate';
import { applicantCountColumn, selectJobCards, viewCountColumn } from './queries';
import { recordJobView } from './views';

/** Returns a job as the current viewer may see it and counts the view, or null if it is hidden. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export async function viewJob(ctx: RequestContext, id: string) {
  const viewer = await ctx.getViewer();
  const row = await selectJobCards(ctx)
    .select([
      'jobs.address',
      'jobs.lat',
      'jobs.lng',
      'jobs.isPinApproximate',
      'jobs.experienceLevel',
      'jobs.minQualification',
      'jobs.isOpenToNysc',
      'jobs.description',
      'jobs.requirements',
      'jobs.questions',
      'jobs.deadline',
      'jobs.updatedAt',
      'jobs.moderation',
      'jobs.moderationReason',
      'companies.industry',
      'companies.sizeBand',
      'companies.website',
      'companies.ownerUserId',
      applicantCountColumn,
      responseRateColumn,
    ])
    .$if(viewer?.role === 'employer', (query) => query.select(viewCountColumn))
    .$if(viewer?.role === 'seeker', (query) =>
      query.select((eb) =>
        jsonArrayFrom(
          eb
            .selectFrom('applications')
            .select((eb) => [eb.cast<string>('applications.id', 'text').as('id'), 'stage'])
            .whereRef('jobId', '=', 'jobs.id')
            .where('seekerId', '=', viewer?.userId ?? null)
            .orderBy('applications.id', 'desc'),
        ).as('applications'),
      ),
    )
    .where('jobs.id', '=', id)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
  if (!row) return null;

  const { ownerUserId, applications = [], viewCount, ...job } = row;
  const isOwner = viewer?.companyId === job.companyId;
  const isHidden = job.status === 'draft' || (job.moderation !== null && !viewer?.isOperator);
  if (isHidden && !isOwner) return null;
  if (!isOwner) await recordJobView(ctx, id, ownerUserId);

  return {
    ...job,
    isOwner,
    questions: isOwner ? job.questions : job.questions.map(getPublicQuestion),
    viewCount: isOwner ? viewCount : undefined,
    /** The viewer's latest application to this job. */
    application: applications[0] ?? null,
    applyRefusal: getApplyRefusal(
      job.status,
      applications.map(({ stage }) => stage),
    ),
  };
}
