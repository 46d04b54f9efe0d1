import { once } from 'node:events';
import { onTestFinished } from 'vitest';
import WebSocket from 'ws';

/** Opens a live connection and collects the topics that it receives. */
export async function openLiveSocket(server, user?) {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/api/live`, {
    headers: user ? { authorization: `Bearer ${user.token}` } : {},
  });
  const topics = [];
  socket.on('message', (data) => topics.push(...JSON.parse(data).topics));
  const closeCode = new Promise((resolve) => socket.on('close', resolve));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return { topics, closeCode };
}
