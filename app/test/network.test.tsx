/** @jest-environment-options {"hasServer": false} */
import { PING_INTERVAL_MS } from '@portal/domain/live';
import { focusManager, onlineManager, QueryObserver } from '@tanstack/react-query';
import { api, trpc } from '@/api/client';
import { watchAppState } from '@/api/connectivity';
import { startLiveConnection } from '@/api/live-connection';
import { queryClient } from '@/api/query-client';
import { setAccount } from '@/features/auth/session';
import { setAppState } from './support/system';

const cleanups = [];
let sockets;

beforeEach(() => {
  jest.useFakeTimers();
  sockets = [];
  globalThis.WebSocket = class {
    constructor() {
      sockets.push(this);
    }
    close() {}
  };
  globalThis.fetch = jest.fn(async () => Response.json([{ result: { data: null } }]));
  cleanups.push(watchAppState(), startLiveConnection(jest.fn()));
});

afterEach(async () => {
  for (const cleanup of cleanups.splice(0)) cleanup();
  queryClient.clear();
  await flushRefetches();
  focusManager.setFocused(true);
  onlineManager.setOnline(true);
  jest.useRealTimers();
});

function flushRefetches() {
  return jest.advanceTimersByTimeAsync(1_000);
}

/** Mounts a query of `procedure`, and returns its mock query function. */
function mountQuery(procedure, fetchData = async () => 0) {
  const queryFn = jest.fn(fetchData);
  const observer = new QueryObserver(queryClient, { queryKey: procedure.queryKey(), queryFn });
  cleanups.push(observer.subscribe(jest.fn()));
  return queryFn;
}

function resolveAfter(delayMs, value) {
  return new Promise((resolve) => setTimeout(resolve, delayMs, value));
}

async function receiveTopic(topic) {
  sockets[0].onmessage({ data: JSON.stringify({ topics: [topic], maxDelayMs: 0 }) });
  await flushRefetches();
}

test('messages fetched before the first socket opened are fetched again', async () => {
  const queryFn = mountQuery(trpc.messages.unreadCount);

  sockets[0].onopen();
  await flushRefetches();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a socket that opens does not restart a slow first fetch', async () => {
  const queryFn = mountQuery(trpc.messages.unreadCount, () => resolveAfter(5_000, 0));

  sockets[0].onopen();
  await flushRefetches();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a reconnection does not refetch a public list that is still fresh', async () => {
  const queryFn = mountQuery(trpc.companies.list);
  await flushRefetches();

  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  sockets[1].onopen();
  await flushRefetches();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('an event in the background is refetched only when the app returns', async () => {
  const queryFn = mountQuery(trpc.messages.unreadCount);
  setAppState('background');
  await receiveTopic('messages');
  expect(queryFn).toHaveBeenCalledTimes(1);

  setAppState('active');
  await flushRefetches();

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test.each([
  { outcome: 'keeps', suspendedMs: 1_000, expectedSocketCount: 1 },
  { outcome: 'replaces', suspendedMs: 2 * PING_INTERVAL_MS, expectedSocketCount: 2 },
])(
  'an app suspended for $suspendedMs ms $outcome its socket',
  ({ suspendedMs, expectedSocketCount }) => {
    setAppState('background');
    jest.setSystemTime(Date.now() + suspendedMs);

    setAppState('active');

    expect(sockets).toHaveLength(expectedSocketCount);
  },
);

test('a response that stalls after its headers fails at the timeout', async () => {
  fetch.mockResolvedValueOnce({ status: 200, text: () => new Promise(jest.fn()) });
  const onError = jest.fn();
  api.auth.me.query().catch(onError);

  await jest.advanceTimersByTimeAsync(60_000);

  expect(onError.mock.lastCall[0].message).toContain('timeoutMs');
});

test("requests bypass the phone's cookie jar", async () => {
  void api.auth.me.query();

  await flushRefetches();

  expect(fetch.mock.lastCall[1].credentials).toBe('omit');
});

test('a slow response from before sign-in does not sign the user out', async () => {
  mountQuery(trpc.auth.me, () => resolveAfter(500, null));

  setAccount({ id: '1' });
  await flushRefetches();

  expect(queryClient.getQueryData(trpc.auth.me.queryKey())).toEqual({ id: '1' });
});
