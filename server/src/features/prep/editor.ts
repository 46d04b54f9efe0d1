import { idInputSchema, tokenSchema } from '@portal/domain/fields';
import { articleSchema } from '@portal/domain/prep';
import { runInTransaction } from '../../context';
import { createNotFoundError } from '../../errors';
import { operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import type { ViewerContext } from '../auth/sessions';
import { invalidateForEveryone } from '../live/events';
import { logOperatorAction } from '../operator/log';

interface ChangedArticle {
  id: string;
  title: string;
}

/** Runs `write` in a transaction that also logs `action` and refreshes every reader. */
function changeArticle(
  ctx: ViewerContext,
  action: 'save_article' | 'delete_article',
  write: (ctx: ViewerContext) => Promise<ChangedArticle | undefined>,
): Promise<ChangedArticle> {
  return runInTransaction(ctx, async (ctx) => {
    const article = await write(ctx);
    if (!article) throw createNotFoundError('article');
    await logOperatorAction(ctx, { action, subject: article.title });
    await invalidateForEveryone(ctx, ['prep']);
    return article;
  });
}

export const editorProcedures = {
  create: operatorProcedure
    .input(validateInput(articleSchema.shape({ requestId: tokenSchema })))
    .mutation(({ ctx, input }) =>
      changeArticle(ctx, 'save_article', ({ db }) =>
        db
          .insertInto('prepArticles')
          .values(input)
          .onConflict((conflict) => conflict.column('requestId').doUpdateSet(input))
          .returning(['id', 'title'])
          .executeTakeFirst(),
      ),
    ),

  update: operatorProcedure
    .input(validateInput(articleSchema.concat(idInputSchema)))
    .mutation(({ ctx, input: { id, ...fields } }) =>
      changeArticle(ctx, 'save_article', ({ db }) =>
        db
          .updateTable('prepArticles')
          .set(fields)
          .where('id', '=', id)
          .returning(['id', 'title'])
          .executeTakeFirst(),
      ),
    ),

  delete: operatorProcedure
    .input(validateInput(idInputSchema))
    .mutation(({ ctx, input }) =>
      changeArticle(ctx, 'delete_article', ({ db }) =>
        db
          .deleteFrom('prepArticles')
          .where('id', '=', input.id)
          .returning(['id', 'title'])
          .executeTakeFirst(),
      ),
    ),
};
