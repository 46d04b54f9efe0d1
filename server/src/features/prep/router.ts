import {
  createListSchema,
  idInputSchema,
  lineSchema,
  pageInputSchema,
} from '@portal/domain/fields';
import { LIMITS, PAGE_SIZE } from '@portal/domain/limits';
import { getCurrentTicks, parseChecklist } from '@portal/domain/prep';
import { expressionBuilder, sql, type AliasedExpression } from 'kysely';
import { runInTransaction } from '../../context';
import { createPage, parseKeysetCursor } from '../../db/paging';
import type { DB } from '../../db/types';
import { createNotFoundError } from '../../errors';
import { createRouter, guestProcedure, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import type { Viewer } from '../auth/sessions';
import { editorProcedures } from './editor';

const ticksSchema = idInputSchema.shape({
  tickedItems: createListSchema(lineSchema.defined(), LIMITS.checklistItemCount),
});

/** The column is null for a guest, and for a user who has never ticked the article's checklist. */
function selectTickedItems(
  viewer: Viewer | null,
): AliasedExpression<string[] | null, 'tickedItems'> {
  return expressionBuilder<DB, 'prepArticles'>()
    .selectFrom('prepTicks')
    .select('tickedItems')
    .whereRef('articleId', '=', 'prepArticles.id')
    .where('userId', '=', viewer?.userId ?? null)
    .$asScalar()
    .as('tickedItems');
}

export const prepRouter = createRouter({
  ...editorProcedures,

  list: guestProcedure.input(validateInput(pageInputSchema)).query(async ({ ctx, input }) => {
    let query = ctx.db
      .selectFrom('prepArticles')
      .select([
        'id',
        'order',
        'title',
        'summary',
        'checklist',
        selectTickedItems(await ctx.getViewer()),
      ]);
    if (input.cursor) {
      const [order, id] = parseKeysetCursor(input.cursor, 4);
      query = query.where(sql<boolean>`("order", id) > (${order}, ${id})`);
    }
    const rows = await query
      .orderBy('order')
      .orderBy('id')
      .limit(PAGE_SIZE + 1)
      .execute();
    const articles = rows.map(({ checklist, tickedItems, ...article }) => ({
      ...article,
      itemCount: parseChecklist(checklist).length,
      tickedCount: tickedItems && getCurrentTicks(checklist, tickedItems).length,
    }));
    return createPage(articles, (article) => `${article.order}_${article.id}`);
  }),

  get: guestProcedure.input(validateInput(idInputSchema)).query(async ({ ctx, input }) =>
    ctx.db
      .selectFrom('prepArticles')
      .select(['id', 'order', 'title', 'summary', 'body', 'checklist'])
      .select(selectTickedItems(await ctx.getViewer()))
      .where('id', '=', input.id)
      .executeTakeFirstOrThrow(() => createNotFoundError('article')),
  ),

  setTicks: userProcedure.input(validateInput(ticksSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const { checklist } = await ctx.db
        .selectFrom('prepArticles')
        .select('checklist')
        .where('id', '=', input.id)
        .forKeyShare()
        .executeTakeFirstOrThrow(() => createNotFoundError('article'));
      const tickedItems = getCurrentTicks(checklist, input.tickedItems ?? []);
      await ctx.db
        .insertInto('prepTicks')
        .values({ userId: ctx.viewer.userId, articleId: input.id, tickedItems })
        .onConflict((conflict) =>
          conflict.columns(['userId', 'articleId']).doUpdateSet({ tickedItems }),
        )
        .execute();
    }),
  ),
});
