import {
  fillMessageTemplate,
  getNoResponseTime,
  UNANSWERED_STAGES,
  WAITING_STAGES,
  type EmployerStage,
  type Stage,
} from '@portal/domain/applications';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { cancelCalendarEvents } from './calendar';
import { recordEvents } from './events';
import { APPLICATION_TOPICS, type LockedApplication } from './queries';
import { createStageNoticeBuilder } from './stage-notices';

/** The only write to `applications.stage`. The caller checks the move and sends the notices. */
export async function changeStage(
  ctx: Context,
  applications: (LockedApplication & { message?: string | null })[],
  stage: Stage,
): Promise<void> {
  const now = ctx.clock.now();
  const ids = applications.map(({ id }) => id);
  const isAnswer = stage !== 'withdrawn' && !UNANSWERED_STAGES.includes(stage);
  await ctx.db
    .updateTable('applications')
    .set({
      stage,
      stageChangedAt: now,
      answeredAt: isAnswer ? sql`coalesce(answered_at, ${now})` : undefined,
      noResponseDueAt: WAITING_STAGES.includes(stage) ? getNoResponseTime(now) : null,
      hasNoResponse: false,
    })
    .where(isAnyOf('id', ids))
    .execute();
  await ctx.db.deleteFrom('pendingRejections').where(isAnyOf('applicationId', ids)).execute();
  await recordEvents(ctx, stage, applications);
  const userIds = applications.flatMap(({ seekerId, ownerUserId }) => [seekerId, ownerUserId]);
  await invalidateForUsers(ctx, userIds, APPLICATION_TOPICS);
}

/** Changes the stage of `applications`, which belong to one job, and tells each seeker. */
export async function publishStageChange(
  ctx: Context,
  applications: LockedApplication[],
  stage: EmployerStage,
  messageTemplate: string,
): Promise<void> {
  if (!applications[0]) return;
  const buildNotice = createStageNoticeBuilder(applications[0], stage, messageTemplate);
  const cancellations = await cancelCalendarEvents(ctx, applications);
  const recipients = applications.map((application) => {
    const { fullName: name, jobTitle: job, companyName: company } = application;
    const hasMessage = messageTemplate !== '' && name !== null && application.isContactAllowed;
    return {
      ...application,
      message: hasMessage ? fillMessageTemplate(messageTemplate, { name, job, company }) : null,
      calendarEvent: cancellations.get(application.id),
    };
  });
  await changeStage(ctx, recipients, stage);
  await notify(ctx, recipients.map(buildNotice));
}
