import { PAGE_SIZE } from '@portal/domain/limits';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { rowCount } from '../../db/count';

const totalCount = sql<number>`(count(*) over ())::integer`.as('totalCount');

/**
 * Returns the first page of each kind of work, most urgent kind first and oldest first within it.
 * A decided item leaves the queue, so the rest move up without paging.
 */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row types.
export async function getQueue({ db }: Context) {
  const heldCompanies = db
    .selectFrom('companies')
    .select((eb) => [
      sql.lit('company' as const).as('kind'),
      totalCount,
      'id',
      'name',
      'ownerUserId',
      eb
        .selectFrom('reports')
        .select(rowCount.as('count'))
        .whereRef('companyId', '=', 'companies.id')
        .where('resolvedAt', 'is', null)
        .as('reportCount'),
    ])
    .where('moderation', '=', 'held');

  const reports = db
    .selectFrom('reports')
    .leftJoin('users', 'users.id', 'reports.reporterUserId')
    .select([
      sql.lit('report' as const).as('kind'),
      totalCount,
      'reports.id as id',
      'target',
      'targetId',
      'companyId',
      'reportedUserId',
      'reportedName',
      'reason',
      'details',
      'evidence',
      'reports.createdAt',
      'users.email as reporterEmail',
    ])
    .where('resolvedAt', 'is', null);

  const heldJobs = db
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select([
      sql.lit('job' as const).as('kind'),
      totalCount,
      'jobs.id as id',
      'title',
      'moderationReason',
      'companyId',
      'companies.name as companyName',
      'jobs.updatedAt',
    ])
    .where('jobs.moderation', '=', 'held_by_screening');

  const verifications = db
    .selectFrom('verificationRequests')
    .innerJoin('companies', 'companies.id', 'verificationRequests.companyId')
    .innerJoin('users', 'users.id', 'companies.ownerUserId')
    .innerJoin('files', 'files.key', 'verificationRequests.certificateKey')
    .select((eb) => [
      sql.lit('verification' as const).as('kind'),
      totalCount,
      'verificationRequests.id as id',
      'cacNumber',
      'certificateKey',
      'files.contentType',
      'verificationRequests.createdAt',
      'companies.name as companyName',
      'companies.website',
      'users.email as ownerEmail',
      eb
        .selectFrom('companies as namesakes')
        .select(rowCount.as('count'))
        .whereRef('namesakes.nameKey', '=', 'companies.nameKey')
        .whereRef('namesakes.id', '<>', 'companies.id')
        .as('namesakeCount'),
    ])
    .where('status', '=', 'pending');

  const sections = await Promise.all([
    heldCompanies.orderBy('id').limit(PAGE_SIZE).execute(),
    reports.orderBy('id').limit(PAGE_SIZE).execute(),
    heldJobs.orderBy('id').limit(PAGE_SIZE).execute(),
    verifications.orderBy('id').limit(PAGE_SIZE).execute(),
  ]);
  return {
    items: sections.flat(),
    totalCount: sections.reduce((sum, [first]) => sum + (first?.totalCount ?? 0), 0),
  };
}
