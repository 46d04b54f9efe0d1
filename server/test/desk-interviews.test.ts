import { describe, expect, test } from 'vitest';
import { createApplication, INVITATION } from '../../test/desk-builders';
import { sendInterviewRemindersTask } from '../src/features/applications/reminders';
import {
  getApplication,
  listMail,
  listNotices,
  listNoticeTitles,
  sendPendingRejections,
  setStage,
} from './support/desk';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

function sendInvitation({ employer, id }, fields = {}) {
  return employer.api.applications.invite.mutate({ ...INVITATION, id, ...fields });
}

function answerInvitation({ seeker, id }, response, note?) {
  return seeker.api.applications.answerInvitation.mutate({ id, sequence: 0, response, note });
}

async function createInvitedApplication(fields = {}) {
  const application = await createApplication(server);
  await sendInvitation(application, fields);
  return application;
}

describe('an invitation', () => {
  test('moves the application to the interview stage', async () => {
    const { seeker, id } = await createInvitedApplication();

    expect((await getApplication(seeker, id)).stage).toBe('interview');
  });

  test('is one mail with a calendar file, even when the request is repeated', async () => {
    const application = await createInvitedApplication();
    await sendInvitation(application);
    await server.drainTasks();

    expect(listMail(server, application.seeker)).toMatchObject([
      {
        text: expect.stringContaining('When: Wednesday 10 Mar 2027, 2:30 pm (WAT)'),
        attachments: [{ contentType: 'text/calendar' }],
      },
    ]);
  });

  test.each([
    ['a past time', { date: '2027-03-01', time: '09:59' }, 'time'],
    ['no address and no link', { address: '' }, 'address'],
    ['a link that is not a web address', { link: 'javascript:alert(1)' }, 'link'],
  ])('with %s is refused', async (_name, fields, field) => {
    const { fieldErrors } = await getRefusal(createInvitedApplication(fields));

    expect(Object.keys(fieldErrors)).toEqual([field]);
  });

  test('that asks for money appears under a warning', async () => {
    const { seeker, id } = await createInvitedApplication({
      message: 'Come with a ₦3,000 interview fee.',
    });

    expect((await getApplication(seeker, id)).interview.warning).toMatch(/^Be careful/);
    expect((await listNotices(seeker))[0].body).toMatch(/Be careful.*wrote:\nCome with/s);
  });

  test('ends with a rejection', async () => {
    const application = await createInvitedApplication();

    await setStage(application, 'rejected');
    await sendPendingRejections(server);

    expect((await getApplication(application.seeker, application.id)).interview).toBeNull();
    expect((await listNotices(application.seeker)).at(-1).body).toContain('it is cancelled');
  });
});

describe("the seeker's answer", () => {
  test.each([
    ['accepted', 'will attend'],
    ['declined', 'will not attend'],
    ['reschedule', 'asks for another time.\n\nFriday suits me'],
  ])('"%s" reaches the employer once', async (response, expectedText) => {
    const application = await createInvitedApplication();

    await Promise.all([1, 2].map(() => answerInvitation(application, response, 'Friday suits me')));
    await server.drainTasks();

    expect(listMail(server, application.employer)).toMatchObject([
      { text: expect.stringContaining(expectedText) },
    ]);
  });

  test('is cleared by a new time', async () => {
    const application = await createInvitedApplication();
    await answerInvitation(application, 'accepted');

    await sendInvitation(application, { time: '16:00' });

    expect(
      (await getApplication(application.seeker, application.id)).interview.response,
    ).toBeNull();
  });

  test('to a replaced invitation is refused', async () => {
    const application = await createInvitedApplication();
    await sendInvitation(application, { time: '16:00' });

    expect((await getRefusal(answerInvitation(application, 'accepted'))).message).toMatch(
      /has changed/,
    );
  });
});

describe('the reminder', () => {
  async function countRemindersAt(time, { seeker }) {
    server.clock.set(`${time}+01:00`);
    await sendInterviewRemindersTask.run(server.context, '');
    return (await listNoticeTitles(seeker)).filter((title) =>
      title.startsWith('Interview reminder'),
    ).length;
  }

  test('is sent once, a day before', async () => {
    const application = await createInvitedApplication();

    expect(await countRemindersAt('2027-03-09T14:29', application)).toBe(0);
    expect(await countRemindersAt('2027-03-09T14:30', application)).toBe(1);
    expect(await countRemindersAt('2027-03-10T13:00', application)).toBe(1);
  });

  test('is sent two hours before an interview at short notice', async () => {
    const application = await createInvitedApplication({ date: '2027-03-01' });

    expect(await countRemindersAt('2027-03-01T12:29', application)).toBe(0);
    expect(await countRemindersAt('2027-03-01T12:30', application)).toBe(1);
  });

  test.each([
    ['the seeker declines', (application) => answerInvitation(application, 'declined')],
    ['the seeker withdraws', ({ seeker, id }) => seeker.api.applications.withdraw.mutate({ id })],
    [
      'the interview is postponed',
      (application) => sendInvitation(application, { date: '2027-03-20' }),
    ],
    [
      'the employer is suspended',
      ({ employer }) =>
        server.db
          .updateTable('users')
          .set({ suspensionReason: 'Fraud' })
          .where('id', '=', employer.id)
          .execute(),
    ],
  ])('is not sent after %s', async (_name, applyChange) => {
    const application = await createInvitedApplication();

    await applyChange(application);

    expect(await countRemindersAt('2027-03-09T14:30', application)).toBe(0);
  });
});
