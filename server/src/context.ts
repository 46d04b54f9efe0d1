import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';
import type { Database } from './db/connection';
import type { RateLimiter } from './rate-limiter';
import type { Clock } from './services/clock';
import type { FileStore } from './services/file-store';
import type { Geocoder } from './services/geocoder';
import type { Mailer } from './services/mailer';
import type { PushSender } from './services/push-sender';
import type { Settings } from './settings';
import type { TaskQueue } from './task-queue';

/** The dependencies that an entry point passes to `createServer`. */
export interface Services {
  clock: Clock;
  fileStore: FileStore;
  geocoder: Geocoder;
  logger: FastifyBaseLogger;
  mailer: Mailer;
  pushSender: PushSender;
}

export interface Context extends Services {
  settings: Settings;
  db: Database;
  /** A separate pool with a statement timeout, so that slow searches cannot starve other requests. */
  searchDb: Database;
  rateLimiter: RateLimiter;
  tasks: TaskQueue;
}

const MAX_TRANSACTION_ATTEMPT_COUNT = 3;
// Deleting an account cascades to most tables, so it can cause either error in a concurrent write.
const RETRYABLE_SQL_STATES = { deadlock: '40P01', foreignKeyViolation: '23503' };

function isRetryableError(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError &&
    Object.values(RETRYABLE_SQL_STATES).includes(error.code ?? '')
  );
}

/**
 * Runs `action` with a copy of `ctx` whose `db` is a transaction. Tasks and live events that it
 * creates take effect only if the transaction commits. A nested call joins the outer transaction.
 * `action` runs again after a retryable error, so it must have no effect outside the database.
 */
export async function runInTransaction<Ctx extends Context, Result>(
  ctx: Ctx,
  action: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return action(ctx);
  for (let attemptCount = 1; ; attemptCount++) {
    try {
      return await ctx.db.transaction().execute((db) => action({ ...ctx, db }));
    } catch (error) {
      if (attemptCount === MAX_TRANSACTION_ATTEMPT_COUNT || !isRetryableError(error)) throw error;
      ctx.logger.warn({ err: error }, 'retrying transaction');
    }
  }
}
