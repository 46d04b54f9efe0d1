import { describe, expect, test } from 'vitest';
import { applyToJob, createEmployer, createSeeker, publishJob } from '../../test/builders';
import { createCandidate, createOutreach, OUTREACH_BODY } from '../../test/candidate-builders';
import { consumeRateLimit, setCompanyVerified } from './support/accounts';
import { openLiveSocket } from './support/live-socket';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const FEE_DEMAND = 'Kindly pay a registration fee of N5,000 before the interview.';

const server = await startTestServer();

async function createApplicationScenario() {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const application = await applyToJob(seeker, (await publishJob(employer)).id);
  return { employer, seeker, key: { applicationId: application.id } };
}

function sendMessage(user, key, body = 'Hello', requestId?) {
  return user.api.messages.send.mutate({ ...key, body, requestId });
}

function markRead(user, { conversationId, id }) {
  return user.api.messages.markRead.mutate({ conversationId, upToId: id });
}

async function listMessages(user, key) {
  return (await user.api.messages.list.query(key)).items;
}

async function listThreads(user) {
  return (await user.api.messages.threads.query({})).items;
}

async function getMessageMails(user) {
  await server.drainTasks();
  return server.smtp
    .getMessages(user.email)
    .filter(({ subject }) => subject.startsWith('New message'));
}

describe('threads', () => {
  test('simultaneous first messages on an application make one thread', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await Promise.all([sendMessage(employer, key), sendMessage(seeker, key)]);

    expect(await listThreads(seeker)).toMatchObject([
      { name: 'Ìlera Foods', jobTitle: 'Junior Accountant' },
    ]);
  });

  test('opening a thread does not create it', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await employer.api.messages.thread.query(key);

    expect(await listThreads(seeker)).toEqual([]);
  });

  test('the thread with the latest message is listed first', async () => {
    const { employer, seeker, conversationId } = await createOutreach(server);
    const other = await sendMessage(employer, { seekerId: (await createCandidate(server)).id });

    await sendMessage(seeker, { conversationId });

    expect(await listThreads(employer)).toMatchObject([
      { id: conversationId },
      { id: other.conversationId },
    ]);
  });

  test('a verified company has the badge in the list and in the thread', async () => {
    const employer = await createEmployer(server, { name: 'Badge Works' });
    const seeker = await createCandidate(server);
    await setCompanyVerified(server, employer);

    const { conversationId } = await sendMessage(employer, { seekerId: seeker.id });

    expect(await listThreads(seeker)).toMatchObject([{ isVerified: true }]);
    expect(
      (await seeker.api.messages.thread.query({ conversationId })).counterpart.isVerified,
    ).toBe(true);
  });

  test('a key with two ids is refused', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    const refusal = await getRefusal(sendMessage(employer, { ...key, seekerId: seeker.id }));

    expect(refusal.message).toContain('exactly one');
  });
});

describe('outreach', () => {
  test('a seeker cannot start outreach', async () => {
    const seeker = await createCandidate(server);

    expect((await getRefusal(sendMessage(seeker, { seekerId: seeker.id }))).code).toBe('NOT_FOUND');
  });

  test('an employer gets one message until the seeker answers, even in parallel', async () => {
    const [employer, seeker] = await Promise.all([createEmployer(server), createCandidate(server)]);

    const results = await Promise.allSettled(
      ['One', 'Two', 'Three'].map((body) => sendMessage(employer, { seekerId: seeker.id }, body)),
    );

    expect(results.flatMap(({ reason }) => reason?.message ?? [])).toEqual(
      Array(2).fill('You can send another message once the candidate answers'),
    );
  });

  test('after an answer, further outreach continues the same thread', async () => {
    const { employer, seeker, conversationId } = await createOutreach(server);
    await sendMessage(seeker, { conversationId });

    expect(await sendMessage(employer, { seekerId: seeker.id })).toMatchObject({ conversationId });
  });

  test.each([
    { isVerified: false, limitName: 'outreachThreads', limit: 20 },
    { isVerified: true, limitName: 'verifiedOutreachThreads', limit: 200 },
  ])(
    'a company starts $limit threads a day (verified: $isVerified)',
    async ({ isVerified, limitName, limit }) => {
      const employer = await createEmployer(server, { name: `Limit ${limit}` });
      const [last, excess] = await Promise.all([createCandidate(server), createCandidate(server)]);
      await setCompanyVerified(server, employer, isVerified);
      await consumeRateLimit(server, limitName, employer.companyId, limit - 1);
      await sendMessage(employer, { seekerId: last.id });

      const refusal = await getRefusal(sendMessage(employer, { seekerId: excess.id }));

      expect(refusal.message).toContain(`limit of ${limit} new conversations a day`);
    },
  );

  test('the outreach limit does not apply to applicants', async () => {
    const { employer, key } = await createApplicationScenario();
    await consumeRateLimit(server, 'outreachThreads', employer.companyId, 20);

    expect(await sendMessage(employer, key)).toMatchObject({ body: 'Hello' });
  });
});

describe('sending', () => {
  test('simultaneous retries of a first outreach all return one message', async () => {
    const [employer, seeker] = await Promise.all([createEmployer(server), createCandidate(server)]);

    const messages = await Promise.all(
      Array.from({ length: 10 }, () =>
        sendMessage(employer, { seekerId: seeker.id }, 'Hello', 'request'),
      ),
    );

    expect(new Set(messages.map(({ id }) => id)).size).toBe(1);
  });

  test('a retry with an edited body is a new message', async () => {
    const { seeker, key } = await createApplicationScenario();
    await sendMessage(seeker, key, 'Monday', 'request');

    await sendMessage(seeker, key, 'Tuesday', 'request');

    expect(await listMessages(seeker, key)).toMatchObject([
      { body: 'Tuesday' },
      { body: 'Monday' },
    ]);
  });

  test.each([
    ['Type a message first', ' \n\u200b\0'],
    ['Use 2,000 characters or fewer', 'x'.repeat(2_001)],
  ])('an invalid body is refused with "%s"', async (expectedError, body) => {
    const { seeker, key } = await createApplicationScenario();

    expect((await getRefusal(sendMessage(seeker, key, body))).fieldErrors).toEqual({
      body: expectedError,
    });
  });

  test('an account sends 60 messages a minute', async () => {
    const { seeker, key } = await createApplicationScenario();
    await consumeRateLimit(server, 'messages', seeker.id, 59);
    await sendMessage(seeker, key);

    expect((await getRefusal(sendMessage(seeker, key))).message).toContain(
      'limit of 60 messages a minute',
    );
  });

  test('the recipient gets a live event', async () => {
    const { employer, seeker, key } = await createApplicationScenario();
    const { topics } = await openLiveSocket(server, seeker);

    await sendMessage(employer, key);

    await expect.poll(() => topics).toContain('messages');
  });

  test('paging neither repeats nor skips a message while others arrive', async () => {
    const { seeker, key } = await createApplicationScenario();
    const bodies = Array.from({ length: 23 }, (_, index) => `Message ${index}`);
    for (const body of bodies) await sendMessage(seeker, key, body);

    const firstPage = await seeker.api.messages.list.query(key);
    await sendMessage(seeker, key, 'Later');
    const secondPage = await listMessages(seeker, { ...key, cursor: firstPage.nextCursor });

    expect([...firstPage.items, ...secondPage].map(({ body }) => body)).toEqual(
      bodies.toReversed(),
    );
  });
});

describe('reading', () => {
  test('a message after the last one shown stays unread', async () => {
    const { employer, seeker, key } = await createApplicationScenario();
    const shownMessage = await sendMessage(employer, key);
    await sendMessage(employer, key);

    await markRead(seeker, shownMessage);

    expect(await seeker.api.messages.unreadCount.query()).toBe(1);
    expect(await listThreads(seeker)).toMatchObject([{ unreadCount: 1 }]);
  });

  test('the sender sees when a message was read', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await markRead(seeker, await sendMessage(employer, key));

    expect(await listMessages(employer, key)).toMatchObject([
      { readAt: server.clock.now().toISOString() },
    ]);
  });

  test('a sender cannot mark its own message as read', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await markRead(employer, await sendMessage(employer, key));

    expect(await seeker.api.messages.unreadCount.query()).toBe(1);
  });

  test('reading a thread marks its notice as read', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await markRead(seeker, await sendMessage(employer, key));

    expect(await seeker.api.notices.unreadCount.query()).toBe(0);
  });
});

describe('mail', () => {
  test('an unread thread is mailed once', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await Promise.all(['One', 'Two', 'Three'].map((body) => sendMessage(employer, key, body)));

    expect(await getMessageMails(seeker)).toMatchObject([
      { subject: 'New message from Ìlera Foods' },
    ]);
  });

  test('a thread is mailed again after it was read', async () => {
    const { employer, seeker, key } = await createApplicationScenario();
    const firstMessage = await sendMessage(employer, key);
    await server.drainTasks();
    await markRead(seeker, firstMessage);

    await sendMessage(employer, key);

    expect(await getMessageMails(seeker)).toHaveLength(2);
  });

  test('a message that is read at once is not mailed', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await markRead(seeker, await sendMessage(employer, key));

    expect(await getMessageMails(seeker)).toEqual([]);
  });
});

describe('a demand for money', () => {
  test('is delivered under a warning', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await sendMessage(employer, key, FEE_DEMAND);

    expect(await listMessages(seeker, key)).toMatchObject([{ body: FEE_DEMAND, hasWarning: true }]);
  });

  test('shows no warning to its sender', async () => {
    const { employer, key } = await createApplicationScenario();

    await sendMessage(employer, key, FEE_DEMAND);

    expect(await listMessages(employer, key)).toMatchObject([{ hasWarning: false }]);
    expect(await listThreads(employer)).toMatchObject([{ lastMessage: { hasWarning: false } }]);
  });

  test('is replaced by the warning in mail', async () => {
    const { employer, seeker, key } = await createApplicationScenario();

    await sendMessage(employer, key, FEE_DEMAND);

    const [mail] = await getMessageMails(seeker);
    expect(mail.text).toContain('Be careful');
    expect(mail.text).not.toContain('N5,000');
  });
});

describe('account deletion', () => {
  test("removes a seeker's threads", async () => {
    const { employer, seeker } = await createOutreach(server);

    await seeker.api.account.delete.mutate();

    expect(await listThreads(employer)).toEqual([]);
  });

  test("removes an employer's messages and leaves the seeker's", async () => {
    const { employer, seeker, conversationId } = await createOutreach(server);
    await sendMessage(seeker, { conversationId }, 'Yes');
    expect(await listMessages(seeker, { conversationId })).toMatchObject([
      { body: 'Yes' },
      { body: OUTREACH_BODY },
    ]);

    await employer.api.account.delete.mutate();

    expect(await listMessages(seeker, { conversationId })).toMatchObject([{ body: 'Yes' }]);
  });

  test("closes an employer's threads", async () => {
    const { employer, seeker, conversationId } = await createOutreach(server);

    await employer.api.account.delete.mutate();

    expect((await getRefusal(sendMessage(seeker, { conversationId }))).message).toContain('closed');
  });
});
