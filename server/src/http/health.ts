import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { LiveListener } from '../features/live/listener';

const QUERY_TIMEOUT_MS = 3_000;

/** Healthy means that the database answers in time and that live events are being received. */
export function registerHealthRoute(
  app: FastifyInstance,
  ctx: Context,
  liveListener: LiveListener,
): void {
  app.get('/healthz', async (_request, reply) => {
    const database = await Promise.race([
      sql`select 1`.execute(ctx.db).then(
        () => true,
        () => false,
      ),
      setTimeout(QUERY_TIMEOUT_MS, false, { ref: false }),
    ]);
    const liveEvents = liveListener.isListening();
    return reply
      .code(database && liveEvents ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({ database, liveEvents });
  });
}
