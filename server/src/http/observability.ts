import type { FastifyInstance, FastifyRequest } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from '../context';
import { createNotFoundError } from '../errors';
import { isSameSecret } from '../keyed-hash';
import { appRouter } from '../router';
import { TASKS } from '../tasks';

/** Returns a route's pattern or a procedure's name. Unlike the URL, it holds no input. */
function getRouteName(request: FastifyRequest): string {
  const { path } = (request.params ?? {}) as { path?: string };
  return path && Object.hasOwn(appRouter._def.procedures, path)
    ? path
    : (request.routeOptions.url ?? 'other');
}

/** Logs and times each request, and serves Prometheus metrics to the holder of METRICS_TOKEN. */
export function registerObservability(app: FastifyInstance, ctx: Context): void {
  const registry = new Registry();
  const registers = [registry];
  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a request.',
    labelNames: ['route', 'status'],
    buckets: [0.005, 0.025, 0.1, 0.5, 2],
    registers,
  });
  app.addHook('onResponse', (request, reply, done) => {
    const labels = { route: getRouteName(request), status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1_000);
    request.log.info(
      { method: request.method, ...labels, durationMs: Math.round(reply.elapsedTime) },
      'request',
    );
    done();
  });

  const { metricsToken } = ctx.settings;
  if (metricsToken) collectDefaultMetrics({ register: registry });
  const liveConnections = new Gauge({
    name: 'live_connections',
    help: 'Open WebSockets on this server.',
    registers,
  });
  const queuedTasks = new Gauge({
    name: 'queued_tasks',
    help: 'Tasks waiting to run, on all servers.',
    labelNames: ['task'],
    registers,
  });

  app.get('/metrics', async (request, reply) => {
    if (
      !metricsToken ||
      !isSameSecret(request.headers.authorization ?? '', `Bearer ${metricsToken}`)
    )
      throw createNotFoundError('address');
    liveConnections.set(app.websocketServer.clients.size);
    // A database outage must not hide the other metrics.
    await Promise.all(
      TASKS.map(async (task) =>
        queuedTasks.set({ task: task.name }, await ctx.tasks.getQueueSize(task).catch(() => NaN)),
      ),
    );
    return reply
      .type(registry.contentType)
      .header('cache-control', 'no-store')
      .send(await registry.metrics());
  });
}
