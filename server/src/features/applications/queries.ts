import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import type { Viewer } from '../auth/sessions';
import { buildEffectiveStatus } from '../jobs/queries';

/** The queries that show an application or a count of applications. */
export const APPLICATION_TOPICS = ['applications', 'desk', 'jobs.mine', 'jobs.get', 'favourites'];

export type ViewerContext = Context & { viewer: Viewer };

/** Null once the snapshot is erased. */
export const fullNameColumn = sql<string | null>`resume_snapshot ->> 'fullName'`.as('fullName');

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
      'applications.hasNoResponse',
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

/** Selects the invitations that are in force, with their applications. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectInterviews(ctx: Context) {
  return selectApplications(ctx)
    .innerJoin('interviews', 'interviews.applicationId', 'applications.id')
    .selectAll('interviews')
    .select(['applications.seekerId', 'companies.ownerUserId'])
    .where('applications.stage', '=', 'interview');
}

/** The condition that application `id` was sent or received by `viewer`. */
export function isOwnApplication({ userId }: Viewer, id: string): Expression<SqlBool> {
  return sql`applications.id = ${id}
    and (applications.seeker_id = ${userId} or companies.owner_user_id = ${userId})`;
}

/** Locks the users first, as account deletion does, then the applications by id. This avoids deadlocks. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export async function lockApplications(ctx: Context, condition: Expression<SqlBool>) {
  const userIds = selectApplications(ctx)
    .clearSelect()
    .select(sql<string>`unnest(array[applications.seeker_id, companies.owner_user_id])`.as('id'))
    .where(condition);
  await sql`select from users where id = any(array${userIds}) for key share`.execute(ctx.db);
  return selectApplications(ctx)
    .select(['applications.seekerId', 'companies.ownerUserId', 'jobs.moderation', fullNameColumn])
    .where(condition)
    .orderBy('applications.id')
    .forNoKeyUpdate('applications')
    .execute();
}

export type LockedApplication = Awaited<ReturnType<typeof lockApplications>>[number];

export async function lockOwnApplication(
  ctx: ViewerContext,
  id: string,
): Promise<LockedApplication> {
  const [application] = await lockApplications(ctx, isOwnApplication(ctx.viewer, id));
  if (!application) throw createNotFoundError('application');
  return application;
}
