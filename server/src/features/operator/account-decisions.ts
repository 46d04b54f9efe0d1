import { defineStrings } from '@portal/domain/strings';
import { decisionSchema } from '@portal/domain/trust';
import { runInTransaction, type Context } from '../../context';
import type { CompanyModeration } from '../../db/types';
import { createError, createNotFoundError } from '../../errors';
import { operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { invalidateForUsers } from '../live/events';
import { getAddressHash, setAddressBlocked } from '../trust/blocked-addresses';
import { holdCompany, releaseCompany } from '../trust/company-standing';
import { recordDecision, resolveReports } from './decisions';
import { logOperatorAction } from './log';

const t = defineStrings('accountDecisions', {
  isOperator: 'An operator cannot be suspended. Remove the address from OPERATOR_EMAILS first',
  isFraud: 'This account’s company is marked as fraud. Restore the company instead',
});

/** Suspends the user, or restores them if `suspensionReason` is null. */
export async function setSuspension(
  ctx: Context,
  userId: string,
  suspensionReason: string | null,
): Promise<{ email: string; hasChanged: boolean }> {
  const { email, suspensionReason: previousReason } = await ctx.db
    .selectFrom('users')
    .select(['email', 'suspensionReason'])
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createNotFoundError('account'));
  if (suspensionReason && ctx.settings.operatorEmails.includes(email))
    throw createError('CONFLICT', t('isOperator'));
  if (suspensionReason === previousReason) return { email, hasChanged: false };

  await ctx.db.updateTable('users').set({ suspensionReason }).where('id', '=', userId).execute();
  await setAddressBlocked(ctx, getAddressHash(ctx, email), suspensionReason !== null);
  await invalidateForUsers(ctx, [userId], ['auth.me']);
  return { email, hasChanged: true };
}

function lockCompanyOf(
  ctx: Context,
  userId: string,
): Promise<{ id: string; moderation: CompanyModeration | null } | undefined> {
  return ctx.db
    .selectFrom('companies')
    .select(['id', 'moderation'])
    .where('ownerUserId', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export const accountDecisionProcedures = {
  suspendAccount: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input: { id, reason } }) =>
      runInTransaction(ctx, async (ctx) => {
        const { email, hasChanged } = await setSuspension(ctx, id, reason);
        const company = await lockCompanyOf(ctx, id);
        const reportCount = await resolveReports(ctx, (eb) => eb('reportedUserId', '=', id));
        if (!hasChanged && reportCount === 0) return;
        if (company && company.moderation !== 'fraud')
          await holdCompany(ctx, company.id, 'suspended');
        await recordDecision(ctx, {
          action: 'suspend_account',
          subject: email,
          ownerUserId: id,
          reason,
        });
      }),
    ),

  restoreAccount: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input: { id, reason } }) =>
      runInTransaction(ctx, async (ctx) => {
        const { email, hasChanged } = await setSuspension(ctx, id, null);
        if (!hasChanged) return;
        const company = await lockCompanyOf(ctx, id);
        if (company?.moderation === 'fraud') throw createError('CONFLICT', t('isFraud'));
        if (company?.moderation === 'suspended') await releaseCompany(ctx, company.id);
        await recordDecision(ctx, {
          action: 'restore_account',
          subject: email,
          ownerUserId: id,
          reason,
        });
      }),
    ),

  /** Lets the address of a suspended and deleted account sign up again. `id` is the block's. */
  unblockAddress: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input: { id, reason } }) =>
      runInTransaction(ctx, async (ctx) => {
        const { numDeletedRows } = await ctx.db
          .deleteFrom('blockedAddresses')
          .where('id', '=', id)
          .executeTakeFirst();
        // The log is permanent, so it does not hold a deleted account's address.
        if (numDeletedRows > 0n)
          await logOperatorAction(ctx, { action: 'restore_account', subject: '', reason });
      }),
    ),
};
