import { sql } from 'kysely';
import { splitIntoBatches } from '../../batches';
import type { Context } from '../../context';

export const LIVE_CHANNEL = 'live';

// A NOTIFY payload must be under 8,000 bytes.
const USER_IDS_PER_EVENT = 300;

export type LiveEvent =
  | { type: 'invalidate'; userIds: string[]; topics: string[] }
  | { type: 'invalidateAll'; topics: string[] }
  | { type: 'disconnect'; userId: string; sessionId?: string };

/** PostgreSQL delivers the event to every server when the current transaction commits. */
async function publishEvent(ctx: Context, event: LiveEvent): Promise<void> {
  await sql`select pg_notify(${LIVE_CHANNEL}, ${JSON.stringify(event)})`.execute(ctx.db);
}

/** Tells the clients of `userIds` to refetch `topics`. Null ids (deleted users) are skipped. */
export async function invalidateForUsers(
  ctx: Context,
  userIds: (string | null)[],
  topics: string[],
): Promise<void> {
  const uniqueIds = [...new Set(userIds)].filter((id) => id !== null);
  for (const batch of splitIntoBatches(uniqueIds, USER_IDS_PER_EVENT)) {
    await publishEvent(ctx, { type: 'invalidate', userIds: batch, topics });
  }
}

/** Tells every client, guests included, to refetch `topics`. */
export function invalidateForEveryone(ctx: Context, topics: string[]): Promise<void> {
  return publishEvent(ctx, { type: 'invalidateAll', topics });
}

/** Closes the WebSockets of one session, or of all the user's sessions if `sessionId` is omitted. */
export function disconnectClients(ctx: Context, userId: string, sessionId?: string): Promise<void> {
  return publishEvent(ctx, { type: 'disconnect', userId, sessionId });
}
