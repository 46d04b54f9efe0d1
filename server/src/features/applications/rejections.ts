import { randomUUID } from 'node:crypto';
import { REJECTION_UNDO_SECONDS } from '@portal/domain/applications';
import { addMilliseconds } from '@portal/domain/dates';
import { defineStrings } from '@portal/domain/strings';
import { sql } from 'kysely';
import { runInTransaction, type Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { createError } from '../../errors';
import type { Task } from '../../task-queue';
import type { ViewerContext } from '../auth/sessions';
import { invalidateForUsers } from '../live/events';
import { APPLICATION_TOPICS, lockApplications } from './queries';
import { publishStageChange } from './stage-change';

const t = defineStrings('rejections', {
  cannotUndo: 'This rejection has already been sent or undone',
});

/** Returns those of `applicationIds` that have a pending rejection. Lock the applications first. */
export async function findPendingRejections(
  ctx: Context,
  applicationIds: string[],
): Promise<Set<string>> {
  const rejections = await ctx.db
    .selectFrom('pendingRejections')
    .select('applicationId')
    .where(isAnyOf('applicationId', applicationIds))
    .execute();
  return new Set(rejections.map(({ applicationId }) => applicationId));
}

/** Records rejections that only the employer sees until the time to undo them has passed. */
export async function scheduleRejections(
  ctx: ViewerContext,
  applicationIds: string[],
  messageTemplate: string,
): Promise<{ batchId: string }> {
  const batchId = randomUUID();
  const dueAt = addMilliseconds(ctx.clock.now(), REJECTION_UNDO_SECONDS * 1_000);
  await sql`
    insert into pending_rejections (application_id, job_id, batch_id, message_template, due_at)
    select id, job_id, ${batchId}, ${messageTemplate}, ${dueAt}
    from applications where ${isAnyOf('id', applicationIds)}`.execute(ctx.db);
  await ctx.tasks.enqueue(ctx.db, sendDueRejectionsTask, [batchId], {
    delaySeconds: REJECTION_UNDO_SECONDS + 1,
  });
  await invalidateForUsers(ctx, [ctx.viewer.userId], APPLICATION_TOPICS);
  return { batchId };
}

export async function undoRejections(
  ctx: ViewerContext,
  batch: { jobId: string; batchId: string },
): Promise<{ restoredCount: number }> {
  const { numDeletedRows } = await ctx.db
    .deleteFrom('pendingRejections')
    .where((eb) => eb.and(batch))
    .where('dueAt', '>', ctx.clock.now())
    .executeTakeFirst();
  if (numDeletedRows === 0n) throw createError('CONFLICT', t('cannotUndo'));
  await invalidateForUsers(ctx, [ctx.viewer.userId], APPLICATION_TOPICS);
  return { restoredCount: Number(numDeletedRows) };
}

async function sendRejections(ctx: Context, batchId: string): Promise<void> {
  const applications = await lockApplications(
    ctx,
    sql`applications.id in (select application_id from pending_rejections where batch_id = ${batchId})`,
  );
  // A row that an undo, a withdrawal or another server has deleted meanwhile is not returned.
  const rejections = await ctx.db
    .deleteFrom('pendingRejections')
    .where('batchId', '=', batchId)
    .returning(['applicationId', 'messageTemplate'])
    .execute();
  const rejectedIds = new Set(rejections.map(({ applicationId }) => applicationId));
  await publishStageChange(
    ctx,
    applications.filter(({ id }) => rejectedIds.has(id)),
    'rejected',
    rejections.find(({ messageTemplate }) => messageTemplate !== null)?.messageTemplate ?? '',
  );
}

/** Each rejection queues a run. The schedule covers a run that came before `ctx.clock` was due. */
export const sendDueRejectionsTask: Task = {
  name: 'send-due-rejections',
  cron: '* * * * *',
  async run(ctx) {
    const batches = await ctx.db
      .selectFrom('pendingRejections')
      .select('batchId')
      .distinct()
      .where('dueAt', '<=', ctx.clock.now())
      .execute();
    for (const { batchId } of batches)
      await runInTransaction(ctx, (ctx) => sendRejections(ctx, batchId));
  },
};
