import { SESSION_ENDED_CLOSE_CODE, type LiveMessage } from '@portal/domain/live';
import type { WebSocket } from 'ws';
import type { Viewer } from '../auth/sessions';
import type { LiveEvent } from './events';

// Spreads the refetches that follow a broadcast to about 200 a second.
const BROADCAST_DELAY_MS_PER_CLIENT = 5;
const SERVICE_RESTART_CLOSE_CODE = 1012;

interface Client {
  socket: WebSocket;
  viewer: Viewer | null;
  isAlive: boolean;
}

/** The WebSocket clients of this server process. */
export class LiveHub {
  private readonly clients = new Set<Client>();

  addClient(socket: WebSocket, viewer: Viewer | null): void {
    const client: Client = { socket, viewer, isAlive: true };
    this.clients.add(client);
    socket.on('pong', () => (client.isAlive = true));
    socket.on('close', () => this.clients.delete(client));
  }

  dispatchEvent(event: LiveEvent): void {
    if (event.type === 'invalidateAll') {
      const maxDelayMs = this.clients.size * BROADCAST_DELAY_MS_PER_CLIENT;
      this.sendMessage(this.clients, { topics: event.topics, maxDelayMs });
    } else if (event.type === 'invalidate') {
      this.sendMessage(this.findClients(event.userIds), { topics: event.topics, maxDelayMs: 0 });
    } else {
      for (const { socket, viewer } of this.findClients([event.userId])) {
        if (!event.sessionId || viewer?.sessionId === event.sessionId)
          socket.close(SESSION_ENDED_CLOSE_CODE);
      }
    }
  }

  /** Makes every client reconnect, after which it refetches its queries. */
  restartClients(): void {
    for (const { socket } of this.clients) socket.close(SERVICE_RESTART_CLOSE_CODE);
  }

  /** Drops the clients that did not answer the previous ping. */
  pingClients(): void {
    for (const client of this.clients) {
      if (client.isAlive) client.socket.ping();
      else client.socket.terminate();
      client.isAlive = false;
    }
    // Browsers do not expose pings, so clients detect a dead connection by the lack of this message.
    this.sendMessage(this.clients, { topics: [], maxDelayMs: 0 });
  }

  private findClients(userIds: string[]): Client[] {
    const userIdSet = new Set(userIds);
    return [...this.clients].filter(({ viewer }) => viewer && userIdSet.has(viewer.userId));
  }

  private sendMessage(clients: Iterable<Client>, message: LiveMessage): void {
    const payload = JSON.stringify(message);
    for (const { socket } of clients) socket.send(payload);
  }
}
