import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@portal/domain/dates';
import { Expo, type ExpoPushReceipt } from 'expo-server-sdk';
import { splitIntoBatches } from '../../batches';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import type { Task } from '../../task-queue';
import { shouldDeliverOn } from './preferences';

// Expo advises reading receipts after 15 minutes, and discards them after 24 hours.
const RECEIPT_DELAY_MS = 15 * MINUTE_MS;
const RECEIPT_LIFETIME_MS = DAY_MS;
const MAX_RECEIPTS_PER_RUN = 30_000;
// Keeps the payload under the 4,096 bytes that Apple and Google accept.
const MAX_TEXT_LENGTH = 300;

function truncateText(text: string): string {
  return [...text].slice(0, MAX_TEXT_LENGTH).join('');
}

/** Deletes a delivery that has its final result, and its token if the app was uninstalled. */
async function finishDelivery(
  ctx: Context,
  delivery: { id: string; token: string },
  result: ExpoPushReceipt,
): Promise<void> {
  const errorCode = result.status === 'error' ? (result.details?.error ?? 'Unknown') : undefined;
  if (errorCode === 'DeviceNotRegistered')
    await ctx.db.deleteFrom('pushTokens').where('token', '=', delivery.token).execute();
  else if (errorCode) ctx.logger.warn({ errorCode }, 'push notification failed');
  await ctx.db.deleteFrom('pushDeliveries').where('id', '=', delivery.id).execute();
}

export const sendPushBatchTask: Task = {
  name: 'send-push-batch',
  async run(ctx, batchId) {
    const deliveries = await ctx.db
      .selectFrom('pushDeliveries')
      .innerJoin('notices', 'notices.id', 'pushDeliveries.noticeId')
      .select(['pushDeliveries.id', 'token', 'title', 'body', 'path'])
      .where('batchId', '=', batchId)
      .where('ticketId', 'is', null)
      .execute();
    if (deliveries.length === 0) return;

    const tickets = await ctx.pushSender.sendPushNotificationsAsync(
      deliveries.map(({ token, title, body, path }) => ({
        to: token,
        title: truncateText(title),
        body: truncateText(body),
        data: { path },
        sound: 'default',
        channelId: 'default',
      })),
    );
    let throttledCount = 0;
    // Tickets come in the order of the messages.
    for (const [index, delivery] of deliveries.entries()) {
      const ticket = tickets[index];
      if (ticket?.status === 'ok')
        await ctx.db
          .updateTable('pushDeliveries')
          .set({ ticketId: ticket.id })
          .where('id', '=', delivery.id)
          .execute();
      else if (!ticket || ticket.details?.error === 'MessageRateExceeded') throttledCount++;
      else await finishDelivery(ctx, delivery, ticket);
    }
    if (throttledCount > 0)
      throw new Error(`Expo throttled ${throttledCount} messages; the task will retry them`);
  },
};

export const readPushReceiptsTask: Task = {
  name: 'read-push-receipts',
  cron: '*/15 * * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    await ctx.db
      .deleteFrom('pushDeliveries')
      .where('createdAt', '<', addMilliseconds(now, -RECEIPT_LIFETIME_MS))
      .execute();
    const deliveries = await ctx.db
      .selectFrom('pushDeliveries')
      .select(['id', 'token', 'ticketId'])
      .where('ticketId', 'is not', null)
      .where('createdAt', '<=', addMilliseconds(now, -RECEIPT_DELAY_MS))
      .$narrowType<{ ticketId: string }>()
      .orderBy('id')
      .limit(MAX_RECEIPTS_PER_RUN)
      .execute();
    for (const batch of splitIntoBatches(deliveries, Expo.pushNotificationReceiptChunkSizeLimit)) {
      const receipts = await ctx.pushSender.getPushNotificationReceiptsAsync(
        batch.map(({ ticketId }) => ticketId),
      );
      for (const delivery of batch) {
        const receipt = receipts[delivery.ticketId];
        if (receipt) await finishDelivery(ctx, delivery, receipt);
      }
    }
  },
};

export async function enqueuePushNotifications(ctx: Context, noticeIds: string[]): Promise<void> {
  const createdAt = ctx.clock.now();
  const deliveries = await ctx.db
    .selectFrom('notices')
    .innerJoin('sessions', 'sessions.userId', 'notices.userId')
    .innerJoin('pushTokens', 'pushTokens.sessionId', 'sessions.id')
    .select(['notices.id as noticeId', 'token'])
    .where(isAnyOf('notices.id', noticeIds))
    .where('sessions.expiresAt', '>', createdAt)
    .where(shouldDeliverOn('push'))
    .forKeyShare('pushTokens')
    .execute();
  const batchIds = [];
  for (const batch of splitIntoBatches(deliveries, Expo.pushNotificationChunkSizeLimit)) {
    const batchId = randomUUID();
    await ctx.db
      .insertInto('pushDeliveries')
      .values(batch.map((delivery) => ({ ...delivery, batchId, createdAt })))
      .execute();
    batchIds.push(batchId);
  }
  await ctx.tasks.enqueue(ctx.db, sendPushBatchTask, batchIds);
}
