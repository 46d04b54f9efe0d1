import {
  LIVE_PATH,
  PING_INTERVAL_MS,
  SESSION_ENDED_CLOSE_CODE,
  type LiveMessage,
} from '@portal/domain/live';
import { onlineManager } from '@tanstack/react-query';
import { openWebSocket, SERVER_URL } from '@/platform/server';
import { probeServer } from './connectivity';
import { invalidateLiveQueries, invalidateTopics } from './invalidation';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** Keeps a WebSocket open and refetches the queries that it reports. Returns a function that stops. */
export function startLiveConnection(onSessionEnded: () => void): () => void {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let hasMissedEvents = false;

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
    hasMissedEvents = true;
  }

  function scheduleReconnect(): void {
    closeSocket();
    void probeServer();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS);
    // The jitter spreads the reconnections that follow a server restart.
    timer = setTimeout(connectSocket, delayMs * (0.5 + 2 * Math.random()));
  }

  function restartIdleTimer(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, 1.5 * PING_INTERVAL_MS);
  }

  function connectSocket(): void {
    closeSocket();
    socket = openWebSocket(SERVER_URL.replace(/^http/, 'ws') + LIVE_PATH);
    restartIdleTimer();
    socket.onopen = () => {
      failureCount = 0;
      if (hasMissedEvents) invalidateLiveQueries();
    };
    socket.onmessage = (event) => {
      restartIdleTimer();
      const { topics, maxDelayMs } = JSON.parse(event.data as string) as LiveMessage;
      invalidateTopics(topics, Math.random() * maxDelayMs);
    };
    socket.onclose = (event) => {
      if (event.code === SESSION_ENDED_CLOSE_CODE) onSessionEnded();
      scheduleReconnect();
    };
  }

  connectSocket();
  const unsubscribe = onlineManager.subscribe((isOnline) =>
    isOnline ? connectSocket() : closeSocket(),
  );
  return () => {
    unsubscribe();
    closeSocket();
  };
}
