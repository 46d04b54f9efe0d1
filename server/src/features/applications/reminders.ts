import { getNoResponseTime, NO_RESPONSE_DAYS, WAITING_STAGES } from '@portal/domain/applications';
import { defineStrings } from '@portal/domain/strings';
import { sql } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import type { Task } from '../../task-queue';
import { hasNoPendingRejection } from '../jobs/queries';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { recordEvents } from './events';
import { buildInterviewNotice } from './interview-notices';
import { lockApplications, selectInterviews } from './queries';

const t = defineStrings('noResponseNotice', {
  title: 'No response: {{job}}',
  body: '{{company}} has not updated your application for {{count}} days. That says nothing about you. It stays open, but do not wait for it: keep applying.',
});

const MAX_NO_RESPONSE_NOTICES_PER_RUN = 10_000;

// Both tasks skip a pending rejection. Its row stays due, in case the rejection is undone.

async function sendInterviewReminders(ctx: Context): Promise<void> {
  const now = ctx.clock.now();
  const dueInterviews = await ctx.db
    .updateTable('interviews')
    .from('applications')
    .set({ reminderDueAt: null })
    .whereRef('applications.id', '=', 'interviews.applicationId')
    .where('reminderDueAt', '<=', now)
    .where(hasNoPendingRejection)
    .returning('applications.id')
    .execute();
  const interviews = await selectInterviews(ctx)
    .where(
      isAnyOf(
        'applications.id',
        dueInterviews.map(({ id }) => id),
      ),
    )
    .where('startsAt', '>', now)
    .where((eb) => eb('response', 'is', null).or('response', '=', 'accepted'))
    .execute();
  await notify(
    ctx,
    interviews.map((interview) => buildInterviewNotice(ctx, 'reminder', interview)),
  );
}

async function sendNoResponseNotices(ctx: Context): Promise<void> {
  const isDue = sql<boolean>`no_response_due_at <= ${ctx.clock.now()} and ${hasNoPendingRejection}`;
  const dueIds = ctx.db
    .selectFrom('applications')
    .select('id')
    .where(isDue)
    .orderBy('noResponseDueAt')
    .limit(MAX_NO_RESPONSE_NOTICES_PER_RUN);
  // PostgreSQL evaluates only the outer `isDue` again after it has waited for a row's lock.
  const applications = await lockApplications(ctx, sql`applications.id in ${dueIds} and ${isDue}`);
  await ctx.db
    .updateTable('applications')
    .set({ noResponseDueAt: null, hasNoResponse: true })
    .where(
      isAnyOf(
        'id',
        applications.map(({ id }) => id),
      ),
    )
    .execute();
  await recordEvents(ctx, 'no_response', applications);
  const recipients = applications.filter(({ isContactAllowed }) => isContactAllowed);
  await notify(
    ctx,
    recipients.map(({ id, seekerId, ownerUserId, jobTitle, companyName }) => ({
      userId: seekerId,
      aboutUserId: ownerUserId,
      category: 'applications',
      title: t('title', { job: jobTitle }),
      body: t('body', { company: companyName, count: NO_RESPONSE_DAYS }),
      path: `/applications/${id}`,
    })),
  );
  await invalidateForUsers(
    ctx,
    applications.map(({ seekerId }) => seekerId),
    ['applications'],
  );
}

/** Restarts the days of silence. Call it when the employer writes in the application's thread. */
export async function postponeNoResponse(ctx: Context, applicationId: string): Promise<void> {
  const dueAt = getNoResponseTime(ctx.clock.now());
  await ctx.db
    .updateTable('applications')
    .set({ noResponseDueAt: sql`greatest(no_response_due_at, ${dueAt})`, hasNoResponse: false })
    .where('id', '=', applicationId)
    .where('stage', 'in', WAITING_STAGES)
    .execute();
}

export const sendInterviewRemindersTask: Task = {
  name: 'send-interview-reminders',
  cron: '*/5 * * * *',
  run: (ctx) => runInTransaction(ctx, sendInterviewReminders),
};

export const sendNoResponseNoticesTask: Task = {
  name: 'send-no-response-notices',
  cron: '10 8-19 * * *',
  run: (ctx) => runInTransaction(ctx, sendNoResponseNotices),
};
