import { idSchema, pageInputSchema } from '@portal/domain/fields';
import { object } from 'yup';
import { rowCount } from '../../db/count';
import { fetchPageById } from '../../db/paging';
import { createRouter, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';

export const noticesRouter = createRouter({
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
