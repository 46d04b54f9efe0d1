import { NO_RESPONSE_DAYS } from '@portal/domain/applications';
import { DAY_MS } from '@portal/domain/dates';
import { getCalendarPath } from '@portal/domain/interviews';
import { beforeAll, describe, expect, test } from 'vitest';
import { createApplication, INVITATION } from '../../test/desk-builders';
import { SCAM_DESCRIPTION, signInOperator } from '../../test/trust-builders';
import { sendNoResponseNoticesTask } from '../src/features/applications/reminders';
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
const { operator } = (await signInOperator(server)).api;
const reason = 'Asked applicants for money at the venue.';

function removeJob({ jobId }) {
  return operator.takeDownJob.mutate({ id: jobId, reason });
}

function suspendEmployer({ employer }) {
  return operator.suspendAccount.mutate({ id: employer.id, reason });
}

async function blockEmployer({ seeker, id }) {
  const { conversationId } = await seeker.api.messages.send.mutate({
    applicationId: id,
    body: 'Stop writing to me.',
  });
  await seeker.api.messages.setBlocked.mutate({ conversationId, isBlocked: true });
}

describe.each([
  ['the job is removed', removeJob],
  ['the employer is suspended', suspendEmployer],
  ['the seeker blocks the employer', blockEmployer],
])('after %s', (_name, endContact) => {
  let invited;

  beforeAll(async () => {
    invited = await createApplication(server);
    await invited.employer.api.applications.invite.mutate({ ...INVITATION, id: invited.id });
    await endContact(invited);
  });

  test('the invitation is not shown', async () => {
    expect((await getApplication(invited.seeker, invited.id)).interview).toBeNull();
  });

  test('the invitation has no calendar file', async () => {
    expect((await invited.seeker.fetch(getCalendarPath(invited.id))).status).toBe(404);
  });

  test('the invitation cannot be answered', async () => {
    const { seeker, id } = invited;

    const refusal = await getRefusal(
      seeker.api.applications.answerInvitation.mutate({ id, sequence: 0, response: 'accepted' }),
    );

    expect(refusal.message).toBe('This invitation is no longer open');
  });

  test('a new invitation is refused', async () => {
    const { employer, id } = invited;

    const refusal = await getRefusal(
      employer.api.applications.invite.mutate({ ...INVITATION, id, time: '16:00' }),
    );

    expect(refusal.code).toBe('FORBIDDEN');
  });

  test("the application's thread is closed", async () => {
    const thread = await invited.seeker.api.messages.thread.query({ applicationId: invited.id });

    expect(thread.sendRefusal).not.toBeNull();
  });

  test('a pending rejection arrives without its message', async () => {
    const application = await createApplication(server);
    await setStage(application, 'rejected', 'Meet me at the motor park');
    await endContact(application);

    await sendPendingRejections(server);

    const { events } = await getApplication(application.seeker, application.id);
    expect(events.at(-1)).toMatchObject({ type: 'rejected', message: null });
    expect(JSON.stringify(await listNotices(application.seeker))).not.toContain('motor park');
  });

  test('the seeker is not told that the application stays open', async () => {
    server.clock.advance(2 * NO_RESPONSE_DAYS * DAY_MS);

    await server.runTask(sendNoResponseNoticesTask);

    expect(await listNoticeTitles(invited.seeker)).not.toContain('No response: Junior Accountant');
  });
});

test('mail that quotes an employer is dropped if it is suspended while the mail is queued', async () => {
  const application = await createApplication(server);
  await setStage(application, 'shortlisted', 'Meet me at the motor park');
  await suspendEmployer(application);

  await server.drainTasks();

  expect(listMail(server, application.seeker)).toEqual([]);
});

test("a removed job's applicant cannot be moved forward", async () => {
  const application = await createApplication(server);
  await removeJob(application);

  expect((await getRefusal(setStage(application, 'offered'))).code).toBe('CONFLICT');
});

test("a removed job's applicant can be rejected", async () => {
  const application = await createApplication(server);
  await removeJob(application);

  expect((await setStage(application, 'rejected')).batchId).not.toBeNull();
});

test("a held job shows as closed in its applicant's list", async () => {
  const { employer, seeker, jobId } = await createApplication(server);

  await employer.api.jobs.update.mutate({ id: jobId, description: SCAM_DESCRIPTION });

  expect((await seeker.api.applications.mine.query({})).items[0].jobStatus).toBe('closed');
});
