import { flagSchema } from '@portal/domain/fields';
import { decisionSchema } from '@portal/domain/trust';
import { runInTransaction } from '../../context';
import { createNotFoundError } from '../../errors';
import { operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { publishCompanyChange } from '../companies/changes';
import { invalidateForUsers } from '../live/events';
import { recordDecision } from './decisions';

/** Rejecting a request that was approved withdraws the badge. */
export const decideVerificationProcedure = operatorProcedure
  .input(validateInput(decisionSchema.shape({ isApproved: flagSchema.required() })))
  .mutation(({ ctx, input: { id, reason, isApproved } }) =>
    runInTransaction(ctx, async (ctx) => {
      const { companyId, ...previous } = await ctx.db
        .selectFrom('verificationRequests')
        .select(['companyId', 'status', 'rejectionReason'])
        .where('id', '=', id)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => createNotFoundError('request'));
      const status = isApproved ? 'approved' : 'rejected';
      const rejectionReason = isApproved ? null : reason;
      if (status === previous.status && rejectionReason === previous.rejectionReason) return;

      await ctx.db
        .updateTable('verificationRequests')
        .set({ status, rejectionReason })
        .where('id', '=', id)
        .execute();
      const { name, ownerUserId } = await ctx.db
        .updateTable('companies')
        .set({ isVerified: isApproved })
        .where('id', '=', companyId)
        .returning(['name', 'ownerUserId'])
        .executeTakeFirstOrThrow();
      await publishCompanyChange(ctx, companyId);
      await invalidateForUsers(ctx, [ownerUserId], ['verification', 'companies']);
      await recordDecision(ctx, {
        action: isApproved ? 'approve_verification' : 'reject_verification',
        subject: name,
        ownerUserId,
        reason,
      });
    }),
  );
