import type { Context } from '../../context';
import { buildEffectiveStatus } from '../jobs/queries';

/** The queries that show an application or a count of applications. */
export const APPLICATION_TOPICS = ['applications', 'jobs.mine', 'jobs.get', 'favourites'];

/** Selects applications with their job and company. The caller adds the ownership condition. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectApplications(ctx: Context) {
  return ctx.db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .select([
      'applications.id',
      'applications.jobId',
      'applications.stage',
      'applications.createdAt',
      'applications.stageChangedAt',
      'jobs.title as jobTitle',
      'jobs.companyId',
      'companies.name as companyName',
      'companies.logoKey',
      'companies.isVerified',
      buildEffectiveStatus(ctx).as('jobStatus'),
    ]);
}
