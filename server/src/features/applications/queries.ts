import type { JobStatus } from '@portal/domain/jobs';
import { sql, type Expression, type SqlBool } from 'kysely';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import type { Viewer, ViewerContext } from '../auth/sessions';
import { buildEffectiveStatus } from '../jobs/queries';

/** The queries that show an application or a count of applications. */
export const APPLICATION_TOPICS = ['applications', 'desk', 'jobs.mine', 'jobs.get', 'favourites'];

/** Null once the snapshot is erased. */
export const fullNameColumn = sql<string | null>`resume_snapshot ->> 'fullName'`.as('fullName');

/**
 * The condition on `selectApplications` that the two sides may reach each other: the job is not
 * removed, the employer is not suspended and neither side has blocked the other.
 */
const isContactAllowed = sql<boolean>`(jobs.moderation is distinct from 'removed'
  and not exists (select from users
    where users.id = companies.owner_user_id and users.suspension_reason is not null)
  and not exists (select from blocks
    where blocks.company_id = companies.id and blocks.seeker_id = applications.seeker_id))`;

/** The condition on `selectApplications` that the latest invitation, if there is one, is in force. */
export const isInvitationInForce = sql<boolean>`(applications.stage = 'interview' and ${isContactAllowed})`;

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
      sql<JobStatus>`case when jobs.moderation is null
        then ${buildEffectiveStatus(ctx)} else 'closed' end`.as('jobStatus'),
    ]);
}

/** Selects the invitations that are in force, with their applications. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectInterviews(ctx: Context) {
  return selectApplications(ctx)
    .innerJoin('interviews', 'interviews.applicationId', 'applications.id')
    .selectAll('interviews')
    .select(['applications.seekerId', 'companies.ownerUserId'])
    .where(isInvitationInForce);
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
    .select(isContactAllowed.as('isContactAllowed'))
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
