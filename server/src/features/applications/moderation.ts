import { ACTIVE_STAGES } from '@portal/domain/applications';
import { defineStrings } from '@portal/domain/strings';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { cancelCalendarEvents, incrementSequences } from './calendar';
import { createCalendarEvent } from './interview-notices';
import { lockApplications, type LockedApplication } from './queries';

const t = defineStrings('moderationNotices', {
  removalTitle: 'We removed a job that you applied for: {{job}}',
  removalBody:
    'Our team took down this job by {{company}}, so your application will go no further and any interview is cancelled. Never pay to get a job.',
  restorationTitle: 'A job that you applied for is restored: {{job}}',
  restorationBody:
    'After a second review we have restored this job by {{company}}. Your application stands, and so does any interview that it shows.',
  fraudTitle: 'Your interview is cancelled',
  fraudBody: 'We removed the employer for fraud. Do not attend the interview.',
});

/** The applicants of a deleted company have already been told that the job is gone. */
function lockActiveApplications(ctx: Context, jobId: string): Promise<LockedApplication[]> {
  return lockApplications(
    ctx,
    sql`jobs.id = ${jobId} and not companies.is_deleted
      and ${isAnyOf('applications.stage', ACTIVE_STAGES)}`,
  );
}

async function notifyApplicants(
  ctx: Context,
  kind: 'removal' | 'restoration',
  applications: LockedApplication[],
  calendarEventsById: Map<string, string>,
): Promise<void> {
  if (!applications[0]) return;
  const { jobTitle: job, companyName: company, companyId } = applications[0];
  const title = t(`${kind}Title`, { job });
  const body = t(`${kind}Body`, { company });
  await notify(
    ctx,
    applications.map(({ id, seekerId }) => ({
      userId: seekerId,
      // With `aboutUserId`, suspending the employer would drop this mail.
      aboutCompanyIds: [companyId],
      category: 'applications',
      title,
      body,
      path: `/applications/${id}`,
      calendarEvent: calendarEventsById.get(id),
    })),
  );
  const seekerIds = applications.map(({ seekerId }) => seekerId);
  await invalidateForUsers(ctx, seekerIds, ['applications', 'messages.thread', 'jobs.get']);
}

/** Call after a job's moderation has changed to "removed". */
export async function notifyJobRemoval(ctx: Context, jobId: string): Promise<void> {
  const applications = await lockActiveApplications(ctx, jobId);
  const cancellations = await cancelCalendarEvents(ctx, applications);
  await notifyApplicants(ctx, 'removal', applications, cancellations);
}

/** Call after a removed job is released. Its upcoming interviews are in force again. */
export async function notifyJobRestoration(ctx: Context, jobId: string): Promise<void> {
  const applications = await lockActiveApplications(ctx, jobId);
  const contactable = applications.filter(({ isContactAllowed }) => isContactAllowed);
  const interviews = await incrementSequences(ctx, contactable);
  const calendarEventsById = new Map(
    interviews.map((interview) => [interview.id, createCalendarEvent(ctx, interview)]),
  );
  await notifyApplicants(ctx, 'restoration', applications, calendarEventsById);
}

/** Cancels and deletes the interviews of a company that is marked as fraud. */
export async function cancelCompanyInterviews(ctx: Context, companyId: string): Promise<void> {
  const applications = await lockApplications(
    ctx,
    sql`jobs.company_id = ${companyId} and applications.id in (select application_id from interviews)`,
  );
  const cancellations = await cancelCalendarEvents(ctx, applications);
  const ids = applications.map(({ id }) => id);
  await ctx.db.deleteFrom('interviews').where(isAnyOf('applicationId', ids)).execute();
  await notify(
    ctx,
    applications
      .filter(({ id }) => cancellations.has(id))
      .map(({ id, seekerId }) => ({
        userId: seekerId,
        category: 'fraud_warning',
        title: t('fraudTitle'),
        body: t('fraudBody'),
        path: `/applications/${id}`,
        calendarEvent: cancellations.get(id),
      })),
  );
}
