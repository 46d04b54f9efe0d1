import { expect, test } from 'vitest';
import { signIn } from '../../test/builders';
import { notify } from '../src/features/notices/notify';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

/** Notifies `user` and returns the mail that this caused, if any. */
async function sendNotice(user, fields = {}) {
  const previousCount = server.smtp.getMessages(user.email).length;
  await notify(server.context, [
    {
      userId: user.id,
      category: 'applications',
      title: 'Title',
      body: 'Body',
      path: '/dashboard',
      ...fields,
    },
  ]);
  await server.drainTasks();
  return server.smtp.getMessages(user.email)[previousCount];
}

function getUnsubscribeUrl(mail) {
  return mail.headers.get('list').unsubscribe.url;
}

test("users' text stays text in a mail's parts and headers", async () => {
  const mail = await sendNotice(await signIn(server), {
    title: 'Hi\r\nBcc: other@example.com',
    body: '<img src=x> {{count}} $t(open)',
  });

  expect(mail.bcc).toBeUndefined();
  expect(mail.text).toContain('<img src=x> {{count}} $t(open)');
  expect(mail.html).toContain('&lt;img src=x&gt;');
});

test('a failing mail is retried three times and then dropped, and the notice remains', async () => {
  const user = await signIn(server);
  server.smtp.attempts.length = 0;
  server.smtp.mode = 'reject';

  await sendNotice(user);

  expect(server.smtp.attempts).toEqual(Array(4).fill(user.email));
  expect(await user.api.notices.unreadCount.query()).toBe(1);
});

test('marking notices read leaves newer ones unread', async () => {
  const user = await signIn(server);
  await sendNotice(user);
  const [notice] = (await user.api.notices.list.query({})).items;
  await sendNotice(user);

  await user.api.notices.markRead.mutate({ upToId: notice.id });

  expect(await user.api.notices.unreadCount.query()).toBe(1);
});

test('muting a category stops only its mail', async () => {
  const user = await signIn(server);
  await user.api.notices.setPreference.mutate({
    category: 'applications',
    channel: 'mail',
    isEnabled: false,
  });

  expect(await sendNotice(user)).toBeUndefined();
  expect(await sendNotice(user, { category: 'reminders' })).toBeDefined();
});

test('a one-click POST unsubscribes with no sign-in', async () => {
  const user = await signIn(server);
  const mail = await sendNotice(user);
  expect(mail.headerLines.map(({ line }) => line)).toContain(
    'List-Unsubscribe-Post: List-Unsubscribe=One-Click',
  );

  await fetch(getUnsubscribeUrl(mail), {
    method: 'POST',
    body: new URLSearchParams('List-Unsubscribe=One-Click'),
  });

  expect(await sendNotice(user)).toBeUndefined();
});

test('opening the unsubscribe link does not unsubscribe', async () => {
  const user = await signIn(server);

  await fetch(getUnsubscribeUrl(await sendNotice(user)));

  expect(await user.api.notices.muted.query()).toEqual([]);
});

test("an unsubscribe link does not work for another user's id", async () => {
  const [user, otherUser] = await Promise.all([signIn(server), signIn(server)]);
  const url = getUnsubscribeUrl(await sendNotice(user)).replace(
    `/${user.id}/`,
    `/${otherUser.id}/`,
  );

  expect((await fetch(url, { method: 'POST' })).status).toBe(404);
});

test('a fraud warning has no unsubscribe link', async () => {
  expect(
    (await sendNotice(await signIn(server), { category: 'fraud_warning' })).headers.has('list'),
  ).toBe(false);
});
