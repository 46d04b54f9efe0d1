import pg from 'pg';
import type { Context } from '../../context';
import { LIVE_CHANNEL, type LiveEvent } from './events';
import type { LiveHub } from './hub';

const RECONNECT_DELAY_MS = 1_000;

export interface LiveListener {
  isListening: () => boolean;
  stop: () => Promise<void>;
}

/** Forwards NOTIFY events to `hub` on a dedicated connection, and reconnects when it is lost. */
export async function startLiveListener(ctx: Context, hub: LiveHub): Promise<LiveListener> {
  let client: pg.Client;
  let reconnectTimer: NodeJS.Timeout | undefined;
  let isListening = false;

  async function connectListener(): Promise<void> {
    client = new pg.Client({
      connectionString: ctx.settings.databaseUrl,
      connectionTimeoutMillis: 10_000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    client.on('notification', ({ payload = '' }) =>
      hub.dispatchEvent(JSON.parse(payload) as LiveEvent),
    );
    client.on('error', (error) => ctx.logger.warn({ err: error }, 'live listener disconnected'));
    client.once('end', scheduleReconnect);
    try {
      await client.connect();
      await client.query(`listen ${LIVE_CHANNEL}`);
      isListening = true;
      // Events published while the listener was disconnected are lost.
      hub.restartClients();
    } catch {
      await client.end();
    }
  }

  function scheduleReconnect(): void {
    isListening = false;
    reconnectTimer = setTimeout(() => void connectListener(), RECONNECT_DELAY_MS);
  }

  await connectListener();
  return {
    isListening: () => isListening,
    stop: async () => {
      clearTimeout(reconnectTimer);
      await client.off('end', scheduleReconnect).end();
    },
  };
}
