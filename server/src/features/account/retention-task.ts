import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import { TRUST_RULES } from '@portal/domain/trust';
import { runInTransaction, type Context } from '../../context';
import type { Task } from '../../task-queue';
import { deleteOrphanedFiles } from '../files/cleanup';
import { aggregatePastViews } from '../jobs/views';

async function deleteExpiredEvidence(ctx: Context, now: Date): Promise<void> {
  const expiredCompanies = ctx.db
    .selectFrom('deletedCompanies')
    .select('companyId')
    .where('expiresAt', '<', now);
  await ctx.db.deleteFrom('conversations').where('companyId', 'in', expiredCompanies).execute();
  await ctx.db.deleteFrom('blocks').where('companyId', 'in', expiredCompanies).execute();
  await ctx.db
    .updateTable('companies')
    .set({ moderation: null })
    .where('id', 'in', expiredCompanies)
    .execute();
  await ctx.db.deleteFrom('deletedCompanies').where('expiresAt', '<', now).execute();
  await ctx.db.deleteFrom('reports').where('expiresAt', '<', now).execute();
  // A warning names its company, and must survive that company's deletion, so it expires by age.
  await ctx.db
    .deleteFrom('notices')
    .where('category', '=', 'fraud_warning')
    .where('createdAt', '<', addMilliseconds(now, -TRUST_RULES.evidenceRetentionDays * DAY_MS))
    .execute();
}

export const deleteExpiredDataTask: Task = {
  name: 'delete-expired-data',
  cron: '30 2 * * *',
  async run(ctx) {
    const now = ctx.clock.now();
    // A day's codes count towards the daily allowance.
    await ctx.db
      .deleteFrom('signInCodes')
      .where('createdAt', '<', addMilliseconds(now, -DAY_MS))
      .execute();
    await ctx.db.deleteFrom('sessions').where('expiresAt', '<', now).execute();
    await ctx.db.deleteFrom('rateLimits').where('expire', '<', String(now.getTime())).execute();
    await aggregatePastViews(ctx);
    await runInTransaction(ctx, (ctx) => deleteExpiredEvidence(ctx, now));
    await runInTransaction(ctx, deleteOrphanedFiles);
  },
};
