import type { Role } from '@portal/domain/auth';
import { maskContactDetails } from '@portal/domain/contact-masking';
import { getSendRefusal, type SendRefusal, type ThreadKey } from '@portal/domain/messages';
import { sql } from 'kysely';
import { createNotFoundError } from '../../errors';
import type { ViewerContext } from '../auth/sessions';
import { getThreadIds, isNewOutreach, type ThreadIds } from './thread-ids';

/** One side of a thread, as the other side sees it. */
interface Participant {
  name: string;
  logoKey: string | null;
  isVerified: boolean;
}

/** A thread from the viewer's side. */
export interface Thread extends ThreadIds {
  viewerRole: Role;
  viewerName: string;
  counterpart: Participant;
  /** Null if the employer has deleted the account. */
  counterpartUserId: string | null;
  jobTitle: string | null;
  sendRefusal: SendRefusal | null;
  /** The seeker's details, while the seeker shares them in this thread. */
  sharedDetails: { email: string; phone: string | null } | null;
}

interface ParticipantColumns extends Omit<Participant, 'name'> {
  companyName: string;
  seekerName: string;
}

export function getCounterpart(viewerRole: Role | null, row: ParticipantColumns): Participant {
  return viewerRole === 'seeker'
    ? { name: row.companyName, logoKey: row.logoKey, isVerified: row.isVerified }
    : { name: maskContactDetails(row.seekerName), logoKey: null, isVerified: false };
}

export async function getThread(ctx: ViewerContext, key: ThreadKey): Promise<Thread> {
  const ids = await getThreadIds(ctx, key);
  const { conversationId, companyId, seekerId, applicationId } = ids;
  const row = await ctx.db
    .selectFrom(['companies', 'users as seeker', 'seekerProfiles'])
    .select([
      'companies.name as companyName',
      'companies.logoKey',
      'companies.isVerified',
      'companies.ownerUserId',
      'companies.moderation',
      'seekerProfiles.fullName as seekerName',
      'seekerProfiles.phone',
      'seeker.email',
      sql<boolean>`seeker.suspension_reason is null and exists (select from users
        where id = companies.owner_user_id and suspension_reason is null)`.as('areBothActive'),
      sql<Role[]>`array(select blocker_role from blocks
        where company_id = ${companyId} and seeker_id = ${seekerId})`.as('blockerRoles'),
      sql<boolean>`exists (select from messages
        where conversation_id = ${conversationId} and sender_user_id = ${seekerId})`.as(
        'hasAnswer',
      ),
      sql<boolean>`exists (select from conversations
        where id = ${conversationId} and details_shared_at is not null)`.as('areDetailsShared'),
      sql<string | null>`(select jobs.title from applications join jobs on jobs.id = job_id
        where applications.id = ${applicationId})`.as('jobTitle'),
      sql<boolean>`exists (select from applications join jobs on jobs.id = job_id
        where applications.id = ${applicationId} and jobs.moderation = 'removed')`.as(
        'isJobRemoved',
      ),
    ])
    .where('companies.id', '=', companyId)
    .where('seeker.id', '=', seekerId)
    .where('seekerProfiles.userId', '=', seekerId)
    .executeTakeFirstOrThrow(() => createNotFoundError('conversation'));

  const isSeeker = seekerId === ctx.viewer.userId;
  const viewerRole = isSeeker ? 'seeker' : 'employer';
  return {
    ...ids,
    viewerRole,
    viewerName: isSeeker ? maskContactDetails(row.seekerName) : row.companyName,
    counterpart: getCounterpart(viewerRole, row),
    counterpartUserId: isSeeker ? row.ownerUserId : seekerId,
    jobTitle: row.jobTitle,
    sendRefusal: getSendRefusal(viewerRole, {
      blockerRoles: row.blockerRoles,
      isClosed: !row.areBothActive || row.isJobRemoved,
      isUnansweredOutreach: conversationId !== null && applicationId === null && !row.hasAnswer,
      isHeldOutreach: isNewOutreach(ids) && row.moderation !== null,
    }),
    sharedDetails:
      row.areDetailsShared && row.areBothActive ? { email: row.email, phone: row.phone } : null,
  };
}

/**
 * Returns the thread after locking its seeker's row until the transaction ends. Unlike the
 * conversation's row, that row exists before the first message and covers all threads of the pair.
 */
export async function lockThread(ctx: ViewerContext, key: ThreadKey): Promise<Thread> {
  const { seekerId } = await getThreadIds(ctx, key);
  await ctx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', seekerId)
    .forNoKeyUpdate()
    .execute();
  return getThread(ctx, key);
}

/** The app screen of a conversation. Its notices are found by this path. */
export function getThreadPath(conversationId: string): string {
  return `/messages/${conversationId}`;
}
