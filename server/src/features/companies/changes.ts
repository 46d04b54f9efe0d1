import type { Context } from '../../context';
import { publishJobChanges } from '../jobs/save';

/** Call in the transaction of a write to a company's name, logo, verification or moderation. */
export async function publishCompanyChange(ctx: Context, companyId: string): Promise<void> {
  const jobs = await ctx.db
    .selectFrom('jobs')
    .select('id')
    .where('companyId', '=', companyId)
    .execute();
  await publishJobChanges(
    ctx,
    jobs.map(({ id }) => id),
  );
}
