import { idSchema, lineSchema, pageInputSchema } from '@portal/domain/fields';
import { preferenceSchema } from '@portal/domain/notices';
import { Expo } from 'expo-server-sdk';
import { object } from 'yup';
import { runInTransaction } from '../../context';
import { rowCount } from '../../db/count';
import { fetchPageById } from '../../db/paging';
import { createRouter, sessionProcedure, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { setPreference } from './preferences';

const deviceSchema = object({
  token: lineSchema
    .required()
    .test('expo-push-token', 'This is not an Expo push token', (token) =>
      Expo.isExpoPushToken(token),
    ),
});

export const noticesRouter = createRouter({
  muted: sessionProcedure.query(({ ctx }) =>
    ctx.db
      .selectFrom('mutedNotices')
      .select(['category', 'channel'])
      .where('userId', '=', ctx.viewer.userId)
      .execute(),
  ),

  setPreference: sessionProcedure
    .input(validateInput(preferenceSchema))
    .mutation(({ ctx, input }) => setPreference(ctx, { ...input, userId: ctx.viewer.userId })),

  registerDevice: userProcedure
    .input(validateInput(deviceSchema))
    .mutation(({ ctx, input: { token } }) =>
      runInTransaction(ctx, async (ctx) => {
        const { sessionId } = ctx.viewer;
        // Drops the session's earlier token, and this token's earlier session with its queued pushes.
        await ctx.db
          .deleteFrom('pushTokens')
          .where((eb) =>
            eb.and([eb.or({ token, sessionId }), eb.not(eb.and({ token, sessionId }))]),
          )
          .execute();
        await ctx.db
          .insertInto('pushTokens')
          .values({ token, sessionId })
          .onConflict((conflict) => conflict.doNothing())
          .execute();
      }),
    ),

  list: userProcedure.input(validateInput(pageInputSchema)).query(({ ctx, input }) => {
    const query = ctx.db
      .selectFrom('notices')
      .select(['id', 'category', 'title', 'body', 'path', 'createdAt', 'readAt'])
      .where('userId', '=', ctx.viewer.userId);
    return fetchPageById(query, 'id', input.cursor);
  }),

  unreadCount: userProcedure.query(async ({ ctx }) => {
    const { count } = await ctx.db
      .selectFrom('notices')
      .select(rowCount.as('count'))
      .where('userId', '=', ctx.viewer.userId)
      .where('readAt', 'is', null)
      .executeTakeFirstOrThrow();
    return count;
  }),

  markRead: userProcedure
    .input(validateInput(object({ upToId: idSchema })))
    .mutation(async ({ ctx, input }) => {
      await ctx.db
        .updateTable('notices')
        .set({ readAt: ctx.clock.now() })
        .where('userId', '=', ctx.viewer.userId)
        .where('id', '<=', input.upToId)
        .where('readAt', 'is', null)
        .execute();
      await invalidateForUsers(ctx, [ctx.viewer.userId], ['notices.unreadCount']);
    }),
});
