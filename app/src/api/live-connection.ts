import {
  LIVE_PATH,
  PING_INTERVAL_MS,
  SESSION_ENDED_CLOSE_CODE,
  type LiveMessage,
} from '@portal/domain/live';
import { focusManager, onlineManager } from '@tanstack/react-query';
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
  let lastActivityAt = 0;
  // Topics reported in the background wait here, so that unseen screens use no data.
  const deferredTopics = new Set<string>();

  function closeSocket(): void {
    clearTimeout(timer);
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = undefined;
  }

  function scheduleReconnect(): void {
    closeSocket();
    void probeServer();
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount++, MAX_RECONNECT_DELAY_MS);
    // The jitter spreads the reconnections that follow a server restart.
    timer = setTimeout(connectSocket, delayMs * (0.5 + 2 * Math.random()));
  }

  function restartIdleTimer(): void {
    lastActivityAt = Date.now();
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnect, 1.5 * PING_INTERVAL_MS);
  }

  function connectSocket(): void {
    closeSocket();
    socket = openWebSocket(SERVER_URL.replace(/^http/, 'ws') + LIVE_PATH);
    restartIdleTimer();
    socket.onopen = () => {
      failureCount = 0;
      invalidateLiveQueries();
    };
    socket.onmessage = (event) => {
      restartIdleTimer();
      const { topics, maxDelayMs } = JSON.parse(event.data as string) as LiveMessage;
      if (focusManager.isFocused()) invalidateTopics(topics, Math.random() * maxDelayMs);
      else for (const topic of topics) deferredTopics.add(topic);
    };
    socket.onclose = (event) => {
      if (event.code === SESSION_ENDED_CLOSE_CODE) onSessionEnded();
      scheduleReconnect();
    };
  }

  function resumeConnection(): void {
    invalidateTopics([...deferredTopics]);
    deferredTopics.clear();
    // Phones suspend timers in the background, so the idle timer cannot detect a dead socket there.
    const isDead = !socket || Date.now() - lastActivityAt > PING_INTERVAL_MS;
    if (isDead) connectSocket();
  }

  connectSocket();
  const unsubscribeFromFocus = focusManager.subscribe((isFocused) => {
    if (isFocused) resumeConnection();
  });
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) =>
    isOnline ? connectSocket() : closeSocket(),
  );
  return () => {
    unsubscribeFromFocus();
    unsubscribeFromNetwork();
    closeSocket();
  };
}
