import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';
import type { Context } from '../context';

export function registerHealthRoute(app: FastifyInstance, ctx: Context): void {
  app.get('/healthz', async (_request, reply) => {
    const isHealthy = await sql`select 1`.execute(ctx.db).then(
      () => true,
      () => false,
    );
    return reply
      .code(isHealthy ? 200 : 503)
      .header('cache-control', 'no-store')
      .send({ status: isHealthy ? 'ok' : 'unavailable' });
  });
}
