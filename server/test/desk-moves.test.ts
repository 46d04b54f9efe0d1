import { describe, expect, test } from 'vitest';
import { insertApplicants } from '../../dev/demo/generate-applicants';
import { signIn } from '../../test/builders';
import { addApplicant, createApplication, createDesk, INVITATION } from '../../test/desk-builders';
import { sendDueRejectionsTask } from '../src/features/applications/rejections';
import { invalidateForUsers } from '../src/features/live/events';
import {
  getApplication,
  getStageCounts,
  listApplicantIds,
  listMail,
  listNotices,
  sendPendingRejections,
  setStage,
} from './support/desk';
import { openLiveSocket } from './support/live-socket';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

function moveApplicants({ employer, jobId }, input) {
  return employer.api.desk.moveApplicants.mutate({ jobId, ...input });
}

function undoRejections({ employer, jobId }, { batchId }) {
  return employer.api.desk.undoRejections.mutate({ jobId, batchId });
}

async function createFilledDesk(applicantCount) {
  const desk = await createDesk(server);
  return { ...desk, ids: await insertApplicants(server.context, desk.jobId, applicantCount) };
}

describe('a pending rejection', () => {
  function readAsSeeker({ seeker, id, jobId }) {
    return Promise.all([
      getApplication(seeker, id),
      seeker.api.applications.mine.query({}),
      seeker.api.jobs.get.query({ id: jobId }),
      listNotices(seeker),
      listMail(server, seeker).length,
      seeker.fetch(`/api/applications/${id}/interview.ics`).then(({ status }) => status),
    ]);
  }

  test('changes nothing that the seeker can read for 60 seconds', async () => {
    const application = await createApplication(server);
    await application.employer.api.applications.invite.mutate({
      ...INVITATION,
      id: application.id,
    });
    await server.drainTasks();
    const expected = await readAsSeeker(application);

    await setStage(application, 'rejected', 'Sorry');
    server.clock.advance(59_999);
    await server.runTask(sendDueRejectionsTask);

    expect(await readAsSeeker(application)).toEqual(expected);
  });

  test('sends the seeker no live event', async () => {
    const application = await createApplication(server);
    const { topics } = await openLiveSocket(server, application.seeker);

    await setStage(application, 'rejected');
    // Events arrive in order, so any event of the rejection would precede this marker.
    await invalidateForUsers(server.context, [application.seeker.id], ['marker']);

    await expect.poll(() => topics).toContain('marker');
    expect(topics).not.toContain('applications');
  });

  test('shows to the employer as rejected at once', async () => {
    const application = await createApplication(server);

    await setStage(application, 'rejected');

    expect((await getApplication(application.employer, application.id)).stage).toBe('rejected');
    expect(await listApplicantIds(application, { stages: ['rejected'] })).toEqual([application.id]);
    expect(await getStageCounts(application)).toEqual({ rejected: 1 });
  });

  test('reaches the seeker through its queued task after 60 seconds', async () => {
    const application = await createApplication(server);
    await setStage(application, 'rejected');

    server.clock.advance(60_000);
    await server.drainTasks();

    expect((await getApplication(application.seeker, application.id)).stage).toBe('rejected');
  });

  test('is sent once when several servers run the task together', async () => {
    const application = await createApplication(server);
    await Promise.all([1, 2, 3].map(() => setStage(application, 'rejected')));

    await Promise.all([1, 2, 3].map(() => sendPendingRejections(server)));

    expect(listMail(server, application.seeker)).toHaveLength(1);
  });

  test('leaves no trace once undone', async () => {
    const application = await createApplication(server);
    const expected = await readAsSeeker(application);

    await undoRejections(application, await setStage(application, 'rejected'));
    await sendPendingRejections(server);

    expect(await readAsSeeker(application)).toEqual(expected);
  });

  test('has a new 60 seconds when it is made again', async () => {
    const application = await createApplication(server);
    await undoRejections(application, await setStage(application, 'rejected'));
    server.clock.advance(50_000);
    await setStage(application, 'rejected');

    server.clock.advance(50_000);
    await server.drainTasks();

    expect(await listNotices(application.seeker)).toEqual([]);
  });

  test('cannot be undone after 60 seconds, even before the task has run', async () => {
    const application = await createApplication(server);
    const rejection = await setStage(application, 'rejected');

    server.clock.advance(60_000);

    expect((await getRefusal(undoRejections(application, rejection))).code).toBe('CONFLICT');
  });

  test("cannot be undone through another employer's job", async () => {
    const rejection = await setStage(await createApplication(server), 'rejected');

    expect((await getRefusal(undoRejections(await createDesk(server), rejection))).code).toBe(
      'CONFLICT',
    );
  });

  test('is dropped when the seeker withdraws', async () => {
    const application = await createApplication(server);
    const { seeker, id } = application;
    await setStage(application, 'rejected');

    await seeker.api.applications.withdraw.mutate({ id });
    await sendPendingRejections(server);

    expect((await getApplication(seeker, id)).stage).toBe('withdrawn');
    expect(await listNotices(seeker)).toEqual([]);
  });

  test('blocks every other move', async () => {
    const application = await createApplication(server);
    await setStage(application, 'rejected');

    expect((await getRefusal(setStage(application, 'shortlisted'))).code).toBe('CONFLICT');
  });
});

describe('a bulk move', () => {
  test('by filter moves every match, beyond the first page', async () => {
    const desk = await createFilledDesk(45);
    await moveApplicants(desk, { ids: desk.ids.slice(0, 3), stage: 'shortlisted' });

    await moveApplicants(desk, { filter: { stages: ['submitted'] }, stage: 'rejected' });

    expect(await getStageCounts(desk)).toEqual({ shortlisted: 3, rejected: 42 });
  });

  test('leaves out excluded applicants', async () => {
    const desk = await createFilledDesk(3);

    await moveApplicants(desk, { filter: {}, excludedIds: [desk.ids[1]], stage: 'reviewed' });

    expect(await listApplicantIds(desk, { stages: ['submitted'] })).toEqual([desk.ids[1]]);
  });

  test('leaves out an applicant who arrived after the count that the recruiter saw', async () => {
    const desk = await createFilledDesk(2);
    const summary = await desk.employer.api.desk.summary.query({ jobId: desk.jobId });
    const lateApplicant = await addApplicant(server, desk.jobId);

    await moveApplicants(desk, {
      filter: {},
      upToId: summary.latestApplicationId,
      stage: 'rejected',
    });

    expect(await listApplicantIds(desk, { stages: ['submitted'] })).toEqual([lateApplicant.id]);
  });

  test('skips applicants who are further on', async () => {
    const desk = await createFilledDesk(3);
    await moveApplicants(desk, { ids: [desk.ids[0]], stage: 'offered' });

    await moveApplicants(desk, { ids: desk.ids, stage: 'shortlisted' });

    expect(await getStageCounts(desk)).toEqual({ offered: 1, shortlisted: 2 });
  });

  test("ignores the id of another employer's applicant", async () => {
    const { id } = await createApplication(server);

    const { movedCount } = await moveApplicants(await createDesk(server), {
      ids: [id],
      stage: 'offered',
    });

    expect(movedCount).toBe(0);
  });

  test('with neither ids nor a filter is refused', async () => {
    const { fieldErrors } = await getRefusal(
      moveApplicants(await createDesk(server), { stage: 'rejected' }),
    );

    expect(fieldErrors).toEqual({ ids: 'Choose the applicants, or give a filter' });
  });

  test("does not delay a later sign-in code or another employer's notice", async () => {
    const desk = await createFilledDesk(150);
    const otherApplication = await createApplication(server);
    await server.drainTasks();
    await moveApplicants(desk, { filter: {}, stage: 'reviewed' });
    await setStage(otherApplication, 'shortlisted');
    server.smtp.attempts.length = 0;

    const [user] = await Promise.all([signIn(server), server.drainTasks()]);

    expect(server.smtp.attempts).toHaveLength(152);
    expect(server.smtp.attempts.slice(0, 20)).toContain(otherApplication.seeker.email);
    expect(server.smtp.attempts.slice(0, 100)).toContain(user.email);
  });
});

describe('a stage message', () => {
  test('is filled in for the applicant, in the mail and on the timeline', async () => {
    const application = await createApplication(server, { profile: { fullName: 'Ada $& {job}' } });
    const expected = 'Dear Ada $& {job}, Ìlera Foods filled the Junior Accountant role.';

    await setStage(application, 'rejected', 'Dear {name}, {company} filled the {job} role.');
    await sendPendingRejections(server);

    expect(listMail(server, application.seeker)[0].text).toContain(expected);
    expect((await getApplication(application.seeker, application.id)).events.at(-1).message).toBe(
      expected,
    );
  });

  test('that asks for money appears under a warning', async () => {
    const application = await createApplication(server);

    await setStage(application, 'shortlisted', 'Pay a ₦5,000 registration fee to continue.');

    expect((await listNotices(application.seeker))[0].body).toMatch(/Be careful.*wrote:\nPay/s);
    expect(
      (await getApplication(application.seeker, application.id)).events.at(-1).warning,
    ).toMatch(/^Be careful/);
  });

  test('is refused for a job that an operator removed', async () => {
    const application = await createApplication(server);
    await server.db
      .updateTable('jobs')
      .set({ moderation: 'removed' })
      .where('id', '=', application.jobId)
      .execute();

    expect((await getRefusal(setStage(application, 'shortlisted', 'Call me'))).code).toBe(
      'CONFLICT',
    );
  });
});

describe('an offer', () => {
  test('can lead to a hire', async () => {
    const application = await createApplication(server);
    await setStage(application, 'offered');

    await setStage(application, 'hired');

    expect((await getApplication(application.seeker, application.id)).stage).toBe('hired');
  });

  test('that the seeker declines twice tells the employer once', async () => {
    const { employer, seeker, id } = await createApplication(server);
    await setStage({ employer, id }, 'offered');

    await Promise.all([1, 2].map(() => seeker.api.applications.declineOffer.mutate({ id })));
    await server.drainTasks();

    expect(listMail(server, employer)).toMatchObject([
      { subject: 'Offer declined: Junior Accountant' },
    ]);
  });

  test('must exist before the seeker can decline it', async () => {
    const { seeker, id } = await createApplication(server);

    expect((await getRefusal(seeker.api.applications.declineOffer.mutate({ id }))).code).toBe(
      'CONFLICT',
    );
  });
});
