import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../../context';

/** The condition on `candidate_index` that the seeker is not suspended, hidden or in a block. */
export function isVisibleToCompany(companyId: string): RawBuilder<boolean> {
  return sql`candidate_index.seeker_id not in (
    select id from users where suspension_reason is not null
    union all select seeker_id from hidden_companies where company_id = ${companyId}
    union all select seeker_id from blocks where company_id = ${companyId})`;
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectVisibleCandidates(ctx: Context, companyId: string) {
  return ctx.db.selectFrom('candidateIndex').where(isVisibleToCompany(companyId));
}

/** The condition on `candidate_index` that the seeker applied to the company or shares details. */
export function hasContactAccess(companyId: string): RawBuilder<boolean> {
  return sql`(
    exists (select from applications join jobs on jobs.id = applications.job_id
      where applications.seeker_id = candidate_index.seeker_id and jobs.company_id = ${companyId})
    or exists (select from conversations
      where conversations.seeker_id = candidate_index.seeker_id
        and conversations.company_id = ${companyId} and details_shared_at is not null))`;
}

/** Returns whether `pdfKey` is the PDF of a visible candidate whose details the company may have. */
export async function canReadCandidatePdf(
  ctx: Context,
  companyId: string | null,
  pdfKey: string,
): Promise<boolean> {
  if (!companyId) return false;
  const candidate = await selectVisibleCandidates(ctx, companyId)
    .innerJoin('seekerProfiles', 'seekerProfiles.userId', 'candidateIndex.seekerId')
    .innerJoin('resumes', 'resumes.id', 'seekerProfiles.defaultResumeId')
    .select('resumes.id')
    .where('resumes.pdfKey', '=', pdfKey)
    .where(hasContactAccess(companyId))
    .executeTakeFirst();
  return candidate !== undefined;
}
