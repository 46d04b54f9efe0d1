import { MINUTE_MS } from '@portal/domain/dates';
import { afterAll, expect, test, vi } from 'vitest';
import { signIn } from '../../test/builders';
import { notify } from '../src/features/notices/notify';
import { readPushReceiptsTask } from '../src/features/notices/push';
import { createExpoPushSender } from '../src/services/push-sender';
import { startTestServer } from './support/test-server';

// Expo's SDK reads EXPO_BASE_URL when it is imported.
const expo = await vi.hoisted(async () => {
  const service = await (await import('./support/expo-push-service')).startExpoPushService();
  process.env.EXPO_BASE_URL = service.url;
  return service;
});
const server = await startTestServer({ services: { pushSender: createExpoPushSender(undefined) } });
afterAll(expo.close);

async function createDevice() {
  const user = await signIn(server);
  const token = `ExponentPushToken[device-${user.id}]`;
  await user.api.notices.registerDevice.mutate({ token });
  return { user, token };
}

async function sendNotices(user, count = 1) {
  await notify(
    server.context,
    Array(count).fill({
      userId: user.id,
      category: 'applications',
      title: 'Shortlisted',
      body: 'Good news',
      path: '/applications/7',
    }),
  );
  await server.drainTasks();
}

test('a push carries the path that a tap opens', async () => {
  const { user, token } = await createDevice();

  await sendNotices(user);

  expect(expo.getMessages(token)).toMatchObject([
    { title: 'Shortlisted', data: { path: '/applications/7' } },
  ]);
});

test('more than 100 pushes are split into requests that Expo accepts', async () => {
  const { user, token } = await createDevice();
  await user.api.notices.setPreference.mutate({
    category: 'applications',
    channel: 'mail',
    isEnabled: false,
  });

  await sendNotices(user, 101);

  expect(expo.getMessages(token)).toHaveLength(101);
});

test('a token whose ticket says DeviceNotRegistered is not used again', async () => {
  const { user, token } = await createDevice();
  expo.nextTicketErrors.set(token, 'DeviceNotRegistered');

  await sendNotices(user);
  await sendNotices(user);

  expect(expo.getMessages(token)).toHaveLength(1);
});

test('a token whose receipt says DeviceNotRegistered is not used again', async () => {
  const { user, token } = await createDevice();
  expo.receiptErrors.set(token, 'DeviceNotRegistered');
  await sendNotices(user);
  server.clock.advance(15 * MINUTE_MS);

  await server.runTask(readPushReceiptsTask);
  await sendNotices(user);

  expect(expo.getMessages(token)).toHaveLength(1);
});

test('a throttled push is retried', async () => {
  const { user, token } = await createDevice();
  expo.nextTicketErrors.set(token, 'MessageRateExceeded');

  await sendNotices(user);

  expect(expo.getMessages(token)).toHaveLength(2);
});

test.each([
  [
    'muting the category',
    ({ user }) =>
      user.api.notices.setPreference.mutate({
        category: 'applications',
        channel: 'push',
        isEnabled: false,
      }),
  ],
  ['signing out', ({ user }) => user.api.auth.signOut.mutate()],
  [
    'another account registering the device',
    async ({ token }) => (await signIn(server)).api.notices.registerDevice.mutate({ token }),
  ],
])('%s stops pushes', async (_name, stopPushes) => {
  const device = await createDevice();
  await stopPushes(device);

  await sendNotices(device.user);

  expect(expo.getMessages(device.token)).toEqual([]);
});
