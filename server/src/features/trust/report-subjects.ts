import type { ReportTarget } from '@portal/domain/trust';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { listAdvertTexts } from './screen-job';

interface ReportSubject {
  companyId: string | null;
  reportedUserId: string | null;
  reportedName: string;
  evidence: string;
}

/** Returns who is behind the reported row and a copy of its text, if the reporter can see it. */
export async function findReportSubject(
  ctx: Context,
  target: ReportTarget,
  targetId: string,
  reporterUserId: string,
): Promise<ReportSubject | undefined> {
  if (target === 'message') {
    return ctx.db
      .selectFrom('messages')
      .leftJoin('companies', 'companies.ownerUserId', 'messages.senderUserId')
      .leftJoin('seekerProfiles', 'seekerProfiles.userId', 'messages.senderUserId')
      .select([
        'companies.id as companyId',
        'senderUserId as reportedUserId',
        'body as evidence',
        sql<string>`coalesce(companies.name, full_name)`.as('reportedName'),
      ])
      .where('messages.id', '=', targetId)
      .where('recipientUserId', '=', reporterUserId)
      .executeTakeFirst();
  }

  const companies = ctx.db
    .selectFrom('companies')
    .leftJoin('deletedCompanies', 'deletedCompanies.companyId', 'companies.id')
    .select([
      'companies.id as companyId',
      'ownerUserId as reportedUserId',
      sql<string>`coalesce(deleted_companies.name, companies.name)`.as('reportedName'),
    ]);
  if (target === 'company') {
    return companies
      .select(sql<string>`concat_ws(e'\n', address, city, website)`.as('evidence'))
      .where('companies.id', '=', targetId)
      .executeTakeFirst();
  }
  const job = await companies
    .innerJoin('jobs', 'jobs.companyId', 'companies.id')
    .select(['title', 'jobs.city', 'jobs.address', 'description', 'requirements', 'questions'])
    .where('jobs.id', '=', targetId)
    .where('jobs.status', '<>', 'draft')
    .executeTakeFirst();
  if (!job) return undefined;
  const { companyId, reportedUserId, reportedName } = job;
  const evidence = listAdvertTexts(job).filter(Boolean).join('\n\n');
  return { companyId, reportedUserId, reportedName, evidence };
}
