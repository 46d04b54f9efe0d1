import {
  getMessageWarning,
  messageSchema,
  SEND_REFUSALS,
  threadKeySchema,
} from '@portal/domain/messages';
import { tokenSchema } from '@portal/domain/fields';
import { findDemand } from '@portal/domain/screening';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction, type Context } from '../../context';
import { createError } from '../../errors';
import { userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { postponeNoResponse } from '../applications/reminders';
import type { ViewerContext } from '../auth/sessions';
import { consumeDailyLimit } from '../candidates/daily-limits';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { selectMessages, type Message } from './queries';
import { getThreadPath, lockThread, type Thread } from './thread';
import { getThreadIds, isNewOutreach } from './thread-ids';

const t = defineStrings('sendMessage', { noticeTitle: 'New message from {{name}}' });

type SentMessage = Message & { conversationId: string };

export function assertCanSend({ sendRefusal }: Thread): void {
  if (sendRefusal) throw createError('FORBIDDEN', SEND_REFUSALS.getLabel(sendRefusal));
}

async function createConversation(ctx: Context, thread: Thread): Promise<string> {
  const { companyId, seekerId, applicationId } = thread;
  const { id } = await ctx.db
    .insertInto('conversations')
    .values({ companyId, seekerId, applicationId, lastMessageAt: ctx.clock.now() })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

async function hasCounterpartReadAll(ctx: Context, thread: Thread): Promise<boolean> {
  const unreadMessage = await ctx.db
    .selectFrom('messages')
    .select('conversationId')
    .where('conversationId', '=', thread.conversationId)
    .where('recipientUserId', '=', thread.counterpartUserId)
    .where('readAt', 'is', null)
    .limit(1)
    .executeTakeFirst();
  return unreadMessage === undefined;
}

/** Stores the viewer's message and informs the other side. `thread` must come from `lockThread`. */
export async function deliverMessage(
  ctx: ViewerContext,
  thread: Thread,
  { body, requestId }: { body: string; requestId?: string },
): Promise<SentMessage> {
  const senderUserId = ctx.viewer.userId;
  const recipientUserId = thread.counterpartUserId;
  const sentAt = ctx.clock.now();
  const hasWarning = findDemand(body) !== null;
  const isFirstUnread = await hasCounterpartReadAll(ctx, thread);
  const conversationId = thread.conversationId ?? (await createConversation(ctx, thread));

  const { id } = await ctx.db
    .insertInto('messages')
    .values({ conversationId, senderUserId, recipientUserId, requestId, body, hasWarning, sentAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  await ctx.db
    .updateTable('conversations')
    .set({ lastMessageId: id, lastMessageAt: sentAt })
    .where('id', '=', conversationId)
    .execute();

  if (thread.applicationId && thread.viewerRole === 'employer')
    await postponeNoResponse(ctx, thread.applicationId);
  if (isFirstUnread) {
    await notify(ctx, [
      {
        userId: recipientUserId,
        aboutUserId: senderUserId,
        category: 'messages',
        title: t('noticeTitle', { name: thread.viewerName }),
        // A demand for money must not go out in mail under the board's name.
        body: hasWarning ? getMessageWarning() : body,
        path: getThreadPath(conversationId),
      },
    ]);
  }
  await invalidateForUsers(ctx, [senderUserId, recipientUserId], ['messages']);
  return { id, conversationId, body, sentAt, readAt: null, isMine: true, hasWarning: false };
}

const sendSchema = threadKeySchema.concat(messageSchema).shape({ requestId: tokenSchema });

/** A repeated `requestId` with the same `body` returns the message that the first request sent. */
export const sendProcedure = userProcedure
  .input(validateInput(sendSchema))
  .mutation(async ({ ctx, input: { body, requestId, ...key } }): Promise<SentMessage> => {
    await ctx.rateLimiter.consume('messages', ctx.viewer.userId);
    const ids = await getThreadIds(ctx, key);
    if (isNewOutreach(ids)) await consumeDailyLimit(ctx, 'outreachThreads', ids.companyId);

    return runInTransaction(ctx, async (ctx) => {
      const thread = await lockThread(ctx, key);
      const { conversationId } = thread;
      if (conversationId && requestId) {
        const original = await selectMessages(ctx, conversationId)
          .where((eb) => eb.and({ senderUserId: ctx.viewer.userId, requestId, body }))
          .executeTakeFirst();
        if (original) return { ...original, conversationId };
      }
      assertCanSend(thread);
      return deliverMessage(ctx, thread, { body, requestId });
    });
  });
