import type { ThreadKey } from '@portal/domain/messages';
import type { NotNull } from 'kysely';
import type { Context } from '../../context';
import { createError, createNotFoundError } from '../../errors';
import type { ViewerContext } from '../auth/sessions';
import { selectVisibleCandidates } from '../candidates/access';

export interface ThreadIds {
  /** Null until the first message is sent. */
  conversationId: string | null;
  companyId: string;
  seekerId: string;
  /** Null for outreach. */
  applicationId: string | null;
}

const ID_COLUMNS = ['id as conversationId', 'companyId', 'seekerId', 'applicationId'] as const;

export function isNewOutreach({ conversationId, applicationId }: ThreadIds): boolean {
  return conversationId === null && applicationId === null;
}

function findApplicationThread(ctx: Context, id: string): Promise<ThreadIds | undefined> {
  return ctx.db
    .selectFrom('applications')
    .innerJoin('jobs', 'jobs.id', 'applications.jobId')
    .leftJoin('conversations', 'conversations.applicationId', 'applications.id')
    .select([
      'conversations.id as conversationId',
      'jobs.companyId',
      'applications.seekerId',
      'applications.id as applicationId',
    ])
    .where('applications.id', '=', id)
    .where('applications.seekerId', 'is not', null)
    .$narrowType<{ seekerId: NotNull }>()
    .executeTakeFirst();
}

async function findOutreachThread(
  ctx: ViewerContext,
  seekerId: string,
): Promise<ThreadIds | undefined> {
  const { companyId } = ctx.viewer;
  if (!companyId) return undefined;
  const conversation = await ctx.db
    .selectFrom('conversations')
    .select(ID_COLUMNS)
    .where((eb) => eb.and({ companyId, seekerId }))
    .where('applicationId', 'is', null)
    .executeTakeFirst();
  if (conversation) return conversation;

  const candidate = await selectVisibleCandidates(ctx, companyId)
    .select('seekerId')
    .where('seekerId', '=', seekerId)
    .executeTakeFirst();
  return candidate && { conversationId: null, companyId, seekerId, applicationId: null };
}

function findThreadIds(ctx: ViewerContext, key: ThreadKey): Promise<ThreadIds | undefined> {
  const [id, ...otherIds] = [key.conversationId, key.applicationId, key.seekerId].filter(Boolean);
  if (!id || otherIds.length > 0) {
    throw createError(
      'BAD_REQUEST',
      'input: give exactly one of conversationId, applicationId and seekerId',
    );
  }
  if (key.applicationId) return findApplicationThread(ctx, id);
  if (key.seekerId) return findOutreachThread(ctx, id);
  return ctx.db
    .selectFrom('conversations')
    .select(ID_COLUMNS)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Resolves `key`, or throws NOT_FOUND unless the viewer is one of the thread's two sides. */
export async function getThreadIds(ctx: ViewerContext, key: ThreadKey): Promise<ThreadIds> {
  const ids = await findThreadIds(ctx, key);
  if (!ids || (ids.seekerId !== ctx.viewer.userId && ids.companyId !== ctx.viewer.companyId))
    throw createNotFoundError('conversation');
  return ids;
}
