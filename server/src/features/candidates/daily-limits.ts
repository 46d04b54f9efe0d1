import type { Context } from '../../context';

const VERIFIED_LIMIT_NAMES = {
  outreachThreads: 'verifiedOutreachThreads',
  openedResumes: 'verifiedOpenedResumes',
} as const;

/** Counts one action against the company's limit, which is higher once it is verified. */
export async function consumeDailyLimit(
  ctx: Context,
  name: keyof typeof VERIFIED_LIMIT_NAMES,
  companyId: string,
): Promise<void> {
  const { isVerified } = await ctx.db
    .selectFrom('companies')
    .select('isVerified')
    .where('id', '=', companyId)
    .executeTakeFirstOrThrow();
  await ctx.rateLimiter.consume(isVerified ? VERIFIED_LIMIT_NAMES[name] : name, companyId);
}
