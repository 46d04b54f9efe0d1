import type { Context } from '../../context';
import type { CompanyModeration } from '../../db/types';
import { publishCompanyChange } from '../companies/changes';
import { getCompanyHold, screenJob } from './screen-job';

/** Returns everyone who applied to the company or heard from it. */
export async function getContactIds(ctx: Context, companyId: string): Promise<(string | null)[]> {
  const contacts = await ctx.db
    .selectFrom('companyContacts')
    .select('seekerId')
    .where('companyId', '=', companyId)
    .execute();
  return contacts.map(({ seekerId }) => seekerId);
}

/** Hides all of the company's jobs, and those that it publishes later. */
export async function holdCompany(
  ctx: Context,
  companyId: string,
  moderation: CompanyModeration,
): Promise<void> {
  await ctx.db.updateTable('companies').set({ moderation }).where('id', '=', companyId).execute();
  await ctx.db
    .updateTable('jobs')
    .set(getCompanyHold())
    .where('companyId', '=', companyId)
    .where('status', '<>', 'draft')
    .where('moderation', 'is distinct from', 'removed')
    .execute();
  await publishCompanyChange(ctx, companyId);
}

/** Ends a hold. Each job is screened again, and a removed job stays removed. */
export async function releaseCompany(ctx: Context, companyId: string): Promise<void> {
  await ctx.db
    .updateTable('companies')
    .set({ moderation: null })
    .where('id', '=', companyId)
    .execute();
  const heldJobs = await ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where((eb) => eb.and({ companyId, moderation: 'held_for_review' }))
    .forNoKeyUpdate()
    .execute();
  for (const job of heldJobs) await screenJob(ctx, job);
  await publishCompanyChange(ctx, companyId);
}
