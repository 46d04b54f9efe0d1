import { defineStrings } from '@portal/domain/strings';
import type { Context } from '../../context';
import { eraseReceivedApplications } from '../applications/erase';
import { publishCompanyChange } from '../companies/changes';
import { closeJobs } from '../jobs/close';
import { getAddressHash } from '../trust/blocked-addresses';
import { getEvidenceExpiry } from '../trust/reports';

const t = defineStrings('eraseCompany', {
  companyName: 'Deleted company',
  jobTitle: 'Deleted job',
});

/** Closes and blanks a company and its jobs. The rows stay, so that applicants keep their history. */
export async function eraseCompany(
  ctx: Context,
  companyId: string,
  ownerEmail: string,
): Promise<void> {
  const { name, searchText } = await ctx.db
    .selectFrom('companies')
    .select(['name', 'searchText'])
    .where('id', '=', companyId)
    .forUpdate()
    .executeTakeFirstOrThrow();
  await ctx.db
    .insertInto('deletedCompanies')
    .values({
      companyId,
      name,
      searchText,
      addressHash: getAddressHash(ctx, ownerEmail),
      expiresAt: getEvidenceExpiry(ctx),
    })
    .execute();
  await ctx.db
    .updateTable('companies')
    .set({
      isDeleted: true,
      isVerified: false,
      name: t('companyName'),
      nameKey: '',
      searchText: '',
      city: '',
      address: '',
      website: null,
      logoKey: null,
    })
    .where('id', '=', companyId)
    .execute();
  await ctx.db
    .deleteFrom('notices')
    .where((eb) => eb('aboutCompanyIds', '@>', eb.val([companyId])))
    .execute();
  for (const table of ['verificationRequests', 'hiddenCompanies', 'resumeViews'] as const) {
    await ctx.db.deleteFrom(table).where('companyId', '=', companyId).execute();
  }

  await ctx.db
    .deleteFrom('jobs')
    .where((eb) => eb.and({ companyId, status: 'draft' }))
    .execute();
  await ctx.db
    .updateTable('jobs')
    .set({
      title: t('jobTitle'),
      description: '',
      requirements: '',
      questions: '[]',
      city: '',
      address: '',
      lat: null,
      lng: null,
      salaryMinNgn: null,
      salaryMaxNgn: null,
      moderation: null,
      moderationReason: null,
    })
    .where('companyId', '=', companyId)
    .execute();
  // The update above has waited for any application in progress, which locks its job.
  await eraseReceivedApplications(ctx, companyId);
  await closeJobs(ctx, (eb) => eb('companyId', '=', companyId));
  await publishCompanyChange(ctx, companyId);
}
