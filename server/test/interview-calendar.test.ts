import { describe, expect, test } from 'vitest';
import { createApplication, INVITATION } from '../../test/desk-builders';
import { signInOperator } from '../../test/trust-builders';
import { listMail, sendPendingRejections, setStage } from './support/desk';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { operator } = (await signInOperator(server)).api;
const reason = 'Asked applicants for money.';

function sendInvitation({ employer, id }, fields = {}) {
  return employer.api.applications.invite.mutate({ ...INVITATION, id, ...fields });
}

async function createInvitedApplication(fields = {}) {
  const application = await createApplication(server);
  await sendInvitation(application, fields);
  await server.drainTasks();
  return application;
}

function splitLines(calendar) {
  return calendar.replace(/\r\n[ \t]/g, '').split('\r\n');
}

async function fetchCalendarLines({ seeker, id }) {
  const response = await seeker.fetch(`/api/applications/${id}/interview.ics`);
  return splitLines(await response.text());
}

/** Returns the calendar files in the user's mail, oldest first. */
async function listMailedCalendars(user) {
  await server.drainTasks();
  return listMail(server, user)
    .flatMap(({ attachments }) => attachments)
    .map(({ headers, content }) => ({
      method: headers.get('content-type').params.method,
      lines: splitLines(content.toString()),
    }));
}

/** Returns the UID and ORGANIZER lines, by which a calendar matches an update to its event. */
function getIdentityLines({ lines }) {
  const identityLines = lines.filter((line) => /^(UID|ORGANIZER)[:;]/.test(line));
  expect(identityLines).toHaveLength(2);
  return identityLines;
}

async function rejectApplicant(application) {
  await setStage(application, 'rejected');
  await sendPendingRejections(server);
}

function withdrawApplication({ seeker, id }) {
  return seeker.api.applications.withdraw.mutate({ id });
}

describe('the calendar file', () => {
  test('has the Lagos time in UTC', async () => {
    const lines = await fetchCalendarLines(await createInvitedApplication());

    expect(lines).toEqual(expect.arrayContaining(['DTSTART:20270310T133000Z', 'DURATION:PT45M']));
  });

  test("keeps the employer's text inside its property", async () => {
    const lines = await fetchCalendarLines(
      await createInvitedApplication({
        address: 'Block A; Ọ̀yọ́ Road, Ibadan',
        message: 'Hi\r\nEND:VEVENT',
      }),
    );

    expect(lines).toContain('LOCATION:Block A\\; Ọ̀yọ́ Road\\, Ibadan'.normalize());
    expect(lines.filter((line) => line === 'END:VEVENT')).toHaveLength(1);
  });

  test('of a changed invitation updates the same event', async () => {
    const application = await createInvitedApplication();

    await sendInvitation(application, { time: '16:00' });

    const [invitation, update] = await listMailedCalendars(application.seeker);
    expect(update.method).toBe('PUBLISH');
    expect(update.lines).toEqual(
      expect.arrayContaining([...getIdentityLines(invitation), 'SEQUENCE:1']),
    );
  });
});

describe('a cancellation', () => {
  test.each([
    ['a rejection', rejectApplicant],
    ['a withdrawal', withdrawApplication],
    ['an offer', (application) => setStage(application, 'offered')],
    ['a takedown of the job', ({ jobId }) => operator.takeDownJob.mutate({ id: jobId, reason })],
    [
      'a takedown for fraud',
      ({ employer }) => operator.markFraud.mutate({ id: employer.companyId, reason }),
    ],
    ["the employer's deletion", ({ employer }) => employer.api.account.delete.mutate()],
  ])('reaches the seeker after %s', async (_name, endInvitation) => {
    const application = await createInvitedApplication();

    await endInvitation(application);

    const [invitation, ...cancellations] = await listMailedCalendars(application.seeker);
    expect(cancellations).toEqual([
      {
        method: 'CANCEL',
        lines: expect.arrayContaining([
          ...getIdentityLines(invitation),
          'METHOD:CANCEL',
          'STATUS:CANCELLED',
          'SEQUENCE:1',
        ]),
      },
    ]);
  });

  test('reaches the employer after a withdrawal', async () => {
    const application = await createInvitedApplication();

    await withdrawApplication(application);

    expect(await listMailedCalendars(application.employer)).toMatchObject([{ method: 'CANCEL' }]);
  });

  test('is replaced by the event when a removed job is released', async () => {
    const { seeker, jobId } = await createInvitedApplication();
    await operator.takeDownJob.mutate({ id: jobId, reason });
    await server.drainTasks();

    await operator.releaseJob.mutate({ id: jobId, reason });

    expect((await listMailedCalendars(seeker)).at(-1).lines).toEqual(
      expect.arrayContaining(['METHOD:PUBLISH', 'STATUS:CONFIRMED', 'SEQUENCE:2']),
    );
  });

  test('is not sent for an interview that has started', async () => {
    const application = await createInvitedApplication();
    server.clock.set('2027-03-10T14:30+01:00');

    await rejectApplicant(application);

    expect(await listMailedCalendars(application.seeker)).toMatchObject([{ method: 'PUBLISH' }]);
  });
});
