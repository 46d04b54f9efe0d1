import type { FastifyBaseLogger } from 'fastify';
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

/**
 * Runs `action` with a copy of `ctx` whose `db` is a transaction. Tasks and live events that it
 * creates take effect only if the transaction commits. A nested call joins the outer transaction.
 */
export function runInTransaction<Ctx extends Context, Result>(
  ctx: Ctx,
  action: (ctx: Ctx) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return action(ctx);
  return ctx.db.transaction().execute((db) => action({ ...ctx, db }));
}
