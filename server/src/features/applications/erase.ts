import { ACTIVE_STAGES } from '@portal/domain/applications';
import { defineStrings } from '@portal/domain/strings';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { clearRankings } from '../desk/rankings';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { cancelCalendarEvents } from './calendar';
import { APPLICATION_TOPICS, lockApplications, type LockedApplication } from './queries';

const t = defineStrings('employerDeletedNotice', {
  title: 'A job that you applied for has closed',
  body: 'The employer has deleted its account, so this application will go no further and any interview is cancelled. We have erased the copy of your resume that it held here.',
});

/** Erases what either side typed. Each application keeps its stage and the dates of its timeline. */
async function eraseContent(ctx: Context, applications: LockedApplication[]): Promise<void> {
  const ids = applications.map(({ id }) => id);
  const isErased = isAnyOf('applicationId', ids);
  await ctx.db
    .updateTable('applications')
    .set({
      resumeSnapshot: null,
      pdfKey: null,
      coverNote: null,
      answers: '[]',
      noResponseDueAt: null,
    })
    .where(isAnyOf('id', ids))
    .execute();
  await clearRankings(ctx, ids);
  await ctx.db.updateTable('applicationEvents').set({ message: null }).where(isErased).execute();
  await ctx.db
    .updateTable('pendingRejections')
    .set({ messageTemplate: null })
    .where(isErased)
    .execute();
  for (const table of ['applicantNotes', 'interviews', 'unreportedApplications'] as const)
    await ctx.db.deleteFrom(table).where(isErased).execute();
  const userIds = applications.flatMap(({ seekerId, ownerUserId }) => [seekerId, ownerUserId]);
  await invalidateForUsers(ctx, userIds, APPLICATION_TOPICS);
}

export async function eraseReceivedApplications(ctx: Context, companyId: string): Promise<void> {
  const applications = await lockApplications(ctx, sql`jobs.company_id = ${companyId}`);
  const ids = applications.map(({ id }) => id);
  await ctx.db.deleteFrom('pendingRejections').where(isAnyOf('applicationId', ids)).execute();
  const cancellations = await cancelCalendarEvents(ctx, applications);
  await eraseContent(ctx, applications);

  // The notice outlives the account, so it names neither the company nor the job.
  const content = { category: 'applications' as const, title: t('title'), body: t('body') };
  await notify(
    ctx,
    applications
      .filter(({ stage }) => ACTIVE_STAGES.includes(stage))
      .map(({ id, seekerId }) => ({
        ...content,
        userId: seekerId,
        path: `/applications/${id}`,
        calendarEvent: cancellations.get(id),
      })),
  );
}

export async function eraseSentApplications(ctx: Context, seekerId: string): Promise<void> {
  await eraseContent(ctx, await lockApplications(ctx, sql`seeker_id = ${seekerId}`));
}
