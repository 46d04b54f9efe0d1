import { flagSchema, idSchema } from '@portal/domain/fields';
import { defineStrings } from '@portal/domain/strings';
import { object } from 'yup';
import { runInTransaction, type Context } from '../../context';
import { seekerProcedure, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { assertCanSend, deliverMessage } from './send';
import { lockThread } from './thread';

const t = defineStrings('threadConsent', {
  detailsShared: 'I have shared my contact details with you.',
});

interface Pair {
  companyId: string;
  seekerId: string;
}

/** Refreshes the queries whose results depend on what the seeker allows the company. */
async function publishAccessChange(ctx: Context, pair: Pair): Promise<void> {
  const { ownerUserId } = await ctx.db
    .selectFrom('companies')
    .select('ownerUserId')
    .where('id', '=', pair.companyId)
    .executeTakeFirstOrThrow();
  await invalidateForUsers(
    ctx,
    [pair.seekerId, ownerUserId],
    ['messages.thread', 'candidates', 'applications.get'],
  );
}

export async function stopSharingDetails(
  ctx: Context,
  { companyId, seekerId }: Pair,
): Promise<void> {
  await ctx.db
    .updateTable('conversations')
    .set({ detailsSharedAt: null })
    .where((eb) => eb.and({ companyId, seekerId }))
    .execute();
}

export const consentProcedures = {
  /** Sharing also sends a message, which informs the employer and answers the outreach. */
  setDetailsShared: seekerProcedure
    .input(validateInput(object({ conversationId: idSchema, isShared: flagSchema.required() })))
    .mutation(async ({ ctx, input: { conversationId, isShared } }) => {
      if (isShared) await ctx.rateLimiter.consume('messages', ctx.viewer.userId);
      await runInTransaction(ctx, async (ctx) => {
        const thread = await lockThread(ctx, { conversationId });
        if (!isShared) {
          await stopSharingDetails(ctx, thread);
        } else if (!thread.sharedDetails) {
          assertCanSend(thread);
          await ctx.db
            .updateTable('conversations')
            .set({ detailsSharedAt: ctx.clock.now() })
            .where('id', '=', conversationId)
            .execute();
          await deliverMessage(ctx, thread, { body: t('detailsShared') });
        }
        await publishAccessChange(ctx, thread);
      });
    }),

  /** A block applies to the pair, not to one thread. A seeker's block also ends any sharing. */
  setBlocked: userProcedure
    .input(validateInput(object({ conversationId: idSchema, isBlocked: flagSchema.required() })))
    .mutation(({ ctx, input: { conversationId, isBlocked } }) =>
      runInTransaction(ctx, async (ctx) => {
        const thread = await lockThread(ctx, { conversationId });
        const { companyId, seekerId, viewerRole: blockerRole } = thread;
        const block = { companyId, seekerId, blockerRole };
        if (isBlocked) {
          await ctx.db
            .insertInto('blocks')
            .values(block)
            .onConflict((conflict) => conflict.doNothing())
            .execute();
          if (blockerRole === 'seeker') await stopSharingDetails(ctx, thread);
        } else {
          await ctx.db
            .deleteFrom('blocks')
            .where((eb) => eb.and(block))
            .execute();
        }
        await publishAccessChange(ctx, thread);
      }),
    ),
};
