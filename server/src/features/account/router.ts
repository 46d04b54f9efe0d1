import { runInTransaction, type Context } from '../../context';
import { createRouter, sessionProcedure } from '../../trpc';
import { eraseSentApplications } from '../applications/erase';
import { endSessions, type Viewer } from '../auth/sessions';
import { deleteFilesOfUser } from '../files/cleanup';
import { invalidateForUsers } from '../live/events';
import { getEvidenceExpiry } from '../trust/reports';
import { eraseCompany } from './erase-company';

async function invalidateCorrespondents(ctx: Context, userId: string): Promise<void> {
  const threads = await ctx.db
    .selectFrom('conversations')
    .innerJoin('companies', 'companies.id', 'conversations.companyId')
    .select(['seekerId', 'ownerUserId'])
    .where((eb) => eb.or({ seekerId: userId, ownerUserId: userId }))
    .execute();
  await invalidateForUsers(
    ctx,
    threads.flatMap(({ seekerId, ownerUserId }) => [seekerId, ownerUserId]),
    ['messages', 'notices'],
  );
}

/** Erases what must outlive the `users` row in a blank form. Foreign keys delete the rest. */
async function deleteAccount(ctx: Context, { userId, email }: Viewer): Promise<void> {
  // The lock waits for the user's writes in progress, and makes a repeated request do nothing.
  const user = await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;
  // Read after the lock, because the viewer lacks a company that was created during the wait.
  const company = await ctx.db
    .selectFrom('companies')
    .select('id')
    .where('ownerUserId', '=', userId)
    .executeTakeFirst();

  await invalidateCorrespondents(ctx, userId);
  if (company) await eraseCompany(ctx, company.id, email);
  else await eraseSentApplications(ctx, userId);
  await deleteFilesOfUser(ctx, userId);
  await ctx.db
    .updateTable('reports')
    .set({ expiresAt: getEvidenceExpiry(ctx) })
    .where((eb) => eb.or({ reporterUserId: userId, reportedUserId: userId }))
    .where('expiresAt', 'is', null)
    .execute();
  await ctx.db
    .updateTable('operatorLog')
    .set({ subject: '' })
    .where('aboutUserId', '=', userId)
    .execute();
  await ctx.db.deleteFrom('signInCodes').where('email', '=', email).execute();
  await endSessions(ctx, userId);
  await ctx.db.deleteFrom('users').where('id', '=', userId).execute();
}

export const accountRouter = createRouter({
  delete: sessionProcedure.mutation(async ({ ctx }) => {
    await runInTransaction(ctx, (ctx) => deleteAccount(ctx, ctx.viewer));
    ctx.setSessionCookie(null);
  }),
});
