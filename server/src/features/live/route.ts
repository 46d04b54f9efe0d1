import { LIVE_PATH, PING_INTERVAL_MS } from '@portal/domain/live';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../../context';
import { findRequestViewer } from '../../http/request-context';
import type { Viewer } from '../auth/sessions';
import { LiveHub } from './hub';
import { startLiveListener, type LiveListener } from './listener';

export async function registerLiveRoute(app: FastifyInstance, ctx: Context): Promise<LiveListener> {
  const hub = new LiveHub();
  const listener = await startLiveListener(ctx, hub);
  const pingTimer = setInterval(() => hub.pingClients(), PING_INTERVAL_MS);
  app.addHook('onClose', async () => {
    clearInterval(pingTimer);
    await listener.stop();
  });

  // Authenticating before the upgrade means that an open socket misses no event.
  const viewers = new WeakMap<FastifyRequest, Viewer | null>();
  async function authenticateRequest(request: FastifyRequest): Promise<void> {
    viewers.set(request, await findRequestViewer(ctx, request));
  }
  app.get(LIVE_PATH, { websocket: true, preHandler: authenticateRequest }, (socket, request) => {
    hub.addClient(socket, viewers.get(request) ?? null);
  });
  return listener;
}
