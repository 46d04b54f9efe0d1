import { sql, type RawBuilder } from 'kysely';
import { fetchPageById, type Page } from '../../db/paging';
import type { ViewerContext } from '../auth/sessions';
import { getCounterpart } from './thread';

// Badges show "99+" above 99, so counting further would be wasted work.
const MAX_UNREAD_COUNT = 100;
const PREVIEW_LENGTH = 80;

export interface Message {
  id: string;
  body: string;
  sentAt: Date;
  readAt: Date | null;
  isMine: boolean;
  /** Whether screening flagged the message. False for its sender, who could probe the rules. */
  hasWarning: boolean;
}

/** Selects a conversation's messages as the viewer sees them. The caller checks access. */
// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- Kysely infers the row type.
export function selectMessages(ctx: ViewerContext, conversationId: string | null) {
  const isMine = sql<boolean>`sender_user_id = ${ctx.viewer.userId}`;
  // The subquery hides the id from the planner. For a long thread it would walk the primary key,
  // past every newer message of other threads.
  const hiddenId = sql<string>`(select ${conversationId}::bigint)`;
  return ctx.db
    .selectFrom('messages')
    .select([
      'id',
      'body',
      'sentAt',
      'readAt',
      isMine.as('isMine'),
      sql<boolean>`has_warning and not ${isMine}`.as('hasWarning'),
    ])
    .where('conversationId', '=', hiddenId);
}

/** Counts the viewer's unread messages that satisfy `condition`, up to MAX_UNREAD_COUNT. */
export function buildUnreadCount(ctx: ViewerContext, condition = sql`true`): RawBuilder<number> {
  return sql`(select count(*)::integer from (select from messages
    where recipient_user_id = ${ctx.viewer.userId} and read_at is null and ${condition}
    limit ${sql.lit(MAX_UNREAD_COUNT)}) as unread)`;
}

interface ThreadListItem extends ReturnType<typeof getCounterpart> {
  id: string;
  jobTitle: string | null;
  lastMessageAt: Date;
  unreadCount: number;
  /** Null if the last message was deleted with its sender's account. */
  lastMessage: { preview: string; isMine: boolean; hasWarning: boolean } | null;
}

/** Returns one page of the viewer's threads, ordered by their last message, newest first. */
export async function fetchThreadPage(
  ctx: ViewerContext,
  cursor: string | null | undefined,
): Promise<Page<ThreadListItem>> {
  const { userId, companyId, role } = ctx.viewer;
  const query = ctx.db
    .selectFrom('conversations')
    .innerJoin('companies', 'companies.id', 'conversations.companyId')
    .select([
      'conversations.lastMessageId as id',
      'conversations.id as conversationId',
      'conversations.lastMessageAt',
      'companies.name as companyName',
      'companies.logoKey',
      'companies.isVerified',
      sql<string>`(select full_name from seeker_profiles
        where user_id = conversations.seeker_id)`.as('seekerName'),
      sql<string | null>`(select jobs.title from applications join jobs on jobs.id = job_id
        where applications.id = conversations.application_id)`.as('jobTitle'),
      sql<ThreadListItem['lastMessage']>`(select json_build_object(
          'preview', left(body, ${PREVIEW_LENGTH}),
          'isMine', sender_user_id = ${userId},
          'hasWarning', has_warning and sender_user_id <> ${userId})
        from messages where id = conversations.last_message_id)`.as('lastMessage'),
      buildUnreadCount(ctx, sql`conversation_id = conversations.id`).as('unreadCount'),
    ])
    .where((eb) => (companyId ? eb('companyId', '=', companyId) : eb('seekerId', '=', userId)));

  const { items, nextCursor } = await fetchPageById(query, 'lastMessageId', cursor);
  return {
    items: items.map((row) => ({
      id: row.conversationId,
      ...getCounterpart(role, row),
      jobTitle: row.jobTitle,
      lastMessageAt: row.lastMessageAt,
      lastMessage: row.lastMessage,
      unreadCount: row.unreadCount,
    })),
    nextCursor,
  };
}
