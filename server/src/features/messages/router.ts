import { idSchema, pageInputSchema } from '@portal/domain/fields';
import { threadKeySchema } from '@portal/domain/messages';
import { object } from 'yup';
import { runInTransaction } from '../../context';
import { fetchPageById } from '../../db/paging';
import { createRouter, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { consentProcedures } from './consent';
import { buildUnreadCount, fetchThreadPage, selectMessages } from './queries';
import { sendProcedure } from './send';
import { getThread, getThreadPath, lockThread } from './thread';
import { getThreadIds } from './thread-ids';

export const messagesRouter = createRouter({
  ...consentProcedures,
  send: sendProcedure,

  threads: userProcedure
    .input(validateInput(pageInputSchema))
    .query(({ ctx, input }) => fetchThreadPage(ctx, input.cursor)),

  thread: userProcedure.input(validateInput(threadKeySchema)).query(async ({ ctx, input }) => {
    const { viewerName, counterpartUserId, ...thread } = await getThread(ctx, input);
    return thread;
  }),

  /** One thread's messages, newest first. */
  list: userProcedure
    .input(validateInput(threadKeySchema.concat(pageInputSchema)))
    .query(async ({ ctx, input: { cursor, ...key } }) => {
      const { conversationId } = await getThreadIds(ctx, key);
      return fetchPageById(selectMessages(ctx, conversationId), 'id', cursor);
    }),

  unreadCount: userProcedure.query(async ({ ctx }) => {
    const { count } = await ctx.db
      .selectNoFrom(buildUnreadCount(ctx).as('count'))
      .executeTakeFirstOrThrow();
    return count;
  }),

  /** `upToId` is the newest message that the client has shown, so a later one stays unread. */
  markRead: userProcedure
    .input(validateInput(object({ conversationId: idSchema, upToId: idSchema })))
    .mutation(({ ctx, input: { conversationId, upToId } }) =>
      runInTransaction(ctx, async (ctx) => {
        const { userId } = ctx.viewer;
        const { counterpartUserId } = await lockThread(ctx, { conversationId });
        const readAt = ctx.clock.now();
        await ctx.db
          .updateTable('messages')
          .set({ readAt })
          .where((eb) => eb.and({ conversationId, recipientUserId: userId }))
          .where('readAt', 'is', null)
          .where('id', '<=', upToId)
          .execute();
        await ctx.db
          .updateTable('notices')
          .set({ readAt })
          .where((eb) => eb.and({ userId, path: getThreadPath(conversationId) }))
          .where('category', '=', 'messages')
          .where('readAt', 'is', null)
          .execute();
        await invalidateForUsers(
          ctx,
          [userId],
          ['messages.threads', 'messages.unreadCount', 'notices'],
        );
        await invalidateForUsers(ctx, [counterpartUserId], ['messages.list']);
      }),
    ),
});
