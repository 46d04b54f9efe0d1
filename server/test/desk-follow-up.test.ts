import { DAY_MS } from '@portal/domain/dates';
import { describe, expect, test } from 'vitest';
import { insertApplicants } from '../../dev/demo/generate-applicants';
import { publishJob } from '../../test/builders';
import { addApplicant, createApplication, createDesk, INVITATION } from '../../test/desk-builders';
import { sendNoResponseNoticesTask } from '../src/features/applications/reminders';
import {
  sendApplicantDigestsTask,
  sendUnansweredRemindersTask,
} from '../src/features/desk/employer-notices';
import { refreshResponseRatesTask } from '../src/features/desk/response-rate';
import { closeExpiredJobsTask } from '../src/features/jobs/close';
import { getApplication, listMail, listNoticeTitles, setStage } from './support/desk';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

function runAfterDays(dayCount, task) {
  server.clock.advance(dayCount * DAY_MS);
  return server.runTask(task);
}

describe('the timeline', () => {
  async function listEventTypes({ seeker, id }) {
    return (await getApplication(seeker, id)).events.map(({ type }) => type);
  }

  test('has the sending, the first view, each stage and the closing of the job', async () => {
    const application = await createApplication(server);
    const { employer, id, jobId } = application;

    await employer.api.desk.markViewed.mutate({ id });
    await setStage(application, 'shortlisted');
    await employer.api.desk.markViewed.mutate({ id });
    await setStage(application, 'offered');
    await employer.api.jobs.close.mutate({ id: jobId });

    expect(await listEventTypes(application)).toEqual([
      'submitted',
      'viewed',
      'shortlisted',
      'offered',
      'job_closed',
    ]);
  });

  test('has no view for an application that was only loaded in advance', async () => {
    const application = await createApplication(server);

    await getApplication(application.employer, application.id);

    expect(await listEventTypes(application)).toEqual(['submitted']);
  });

  test('shows a job that expired and was reopened', async () => {
    const application = await createApplication(server, { job: { deadline: '2027-03-02' } });
    const { employer, jobId } = application;

    await runAfterDays(2, closeExpiredJobsTask);
    await employer.api.jobs.update.mutate({ id: jobId, deadline: null });
    await employer.api.jobs.reopen.mutate({ id: jobId });

    expect(await listEventTypes(application)).toEqual(['submitted', 'job_closed', 'job_reopened']);
  });
});

describe('"No response"', () => {
  async function hasNoResponseAfterDays(dayCount, { seeker, id }) {
    await runAfterDays(dayCount, sendNoResponseNoticesTask);
    return (await getApplication(seeker, id)).hasNoResponse;
  }

  test('shows after 30 silent days', async () => {
    const application = await createApplication(server);

    expect(await hasNoResponseAfterDays(29, application)).toBe(false);
    expect(await hasNoResponseAfterDays(1, application)).toBe(true);
  });

  test('is told once', async () => {
    const { seeker } = await createApplication(server);

    await runAfterDays(30, sendNoResponseNoticesTask);
    await runAfterDays(31, sendNoResponseNoticesTask);

    expect(await listNoticeTitles(seeker)).toEqual(['No response: Junior Accountant']);
  });

  test.each([
    ['a stage move', (application) => setStage(application, 'shortlisted')],
    [
      'a message',
      ({ employer, id }) => employer.api.messages.send.mutate({ applicationId: id, body: 'Soon' }),
    ],
  ])('is counted afresh from %s', async (_name, contactSeeker) => {
    const application = await createApplication(server);
    server.clock.advance(20 * DAY_MS);

    await contactSeeker(application);

    expect(await hasNoResponseAfterDays(29, application)).toBe(false);
    expect(await hasNoResponseAfterDays(1, application)).toBe(true);
  });

  test('does not show while an interview is ahead', async () => {
    const application = await createApplication(server);

    await application.employer.api.applications.invite.mutate({
      ...INVITATION,
      id: application.id,
      date: '2027-04-20',
    });

    expect(await hasNoResponseAfterDays(40, application)).toBe(false);
  });

  test('is cleared by a late answer', async () => {
    const application = await createApplication(server);
    await runAfterDays(30, sendNoResponseNoticesTask);

    await setStage(application, 'offered');

    expect(await hasNoResponseAfterDays(31, application)).toBe(false);
  });
});

describe('the employer', () => {
  test('gets one mail for the new applicants of all jobs, and none on a day with none', async () => {
    const { employer, jobId } = await createApplication(server);
    await addApplicant(server, jobId);
    await addApplicant(server, (await publishJob(employer, { title: 'Driver' })).id);

    await runAfterDays(1, sendApplicantDigestsTask);
    await runAfterDays(1, sendApplicantDigestsTask);

    expect(listMail(server, employer)).toMatchObject([
      {
        subject: '3 new applicants',
        text: expect.stringContaining('Junior Accountant: 2\nDriver: 1'),
      },
    ]);
  });

  test('has one unread notice for a job, however many apply', async () => {
    const { employer, jobId } = await createApplication(server);
    await addApplicant(server, jobId);

    expect(await listNoticeTitles(employer)).toEqual(['New applicants: Junior Accountant']);
  });

  test('is reminded only of applicants who have no decision', async () => {
    const { employer, jobId } = await createDesk(server);
    const ids = await insertApplicants(server.context, jobId, 3);
    await setStage({ employer, id: ids[0] }, 'shortlisted');
    await setStage({ employer, id: ids[1] }, 'reviewed');

    await runAfterDays(7, sendUnansweredRemindersTask);

    expect(await listNoticeTitles(employer)).toEqual(['2 applicants are waiting for your answer']);
  });

  test('is reminded once a week, even if the task runs twice', async () => {
    const { employer } = await createApplication(server);

    for (const dayCount of [7, 0, 7]) await runAfterDays(dayCount, sendUnansweredRemindersTask);

    expect(listMail(server, employer)).toHaveLength(2);
  });
});

describe('the response rate', () => {
  async function measureResponseRate({ applicantCount = 10, stage = 'shortlisted', ageDays = 14 }) {
    const { employer, jobId } = await createDesk(server);
    const ids = await insertApplicants(server.context, jobId, applicantCount);
    server.clock.advance(2.5 * DAY_MS);
    await employer.api.desk.moveApplicants.mutate({ jobId, ids: ids.slice(0, 7), stage });
    await runAfterDays(ageDays - 2.5, refreshResponseRatesTask);
    return (await server.guest.api.jobs.get.query({ id: jobId })).responseRate;
  }

  test('gives the share answered and the median days', async () => {
    expect(await measureResponseRate({})).toEqual({ answeredPercent: 70, medianDays: 3 });
  });

  test('is hidden under ten applications', async () => {
    expect(await measureResponseRate({ applicantCount: 9 })).toBeNull();
  });

  test('is hidden until the applications are 14 days old', async () => {
    expect(await measureResponseRate({ ageDays: 13 })).toBeNull();
  });

  test('does not count "reviewed" as an answer', async () => {
    expect(await measureResponseRate({ stage: 'reviewed' })).toEqual({
      answeredPercent: 0,
      medianDays: null,
    });
  });
});

describe("a job's statistics", () => {
  test('count views and applications by the day in Lagos', async () => {
    const { employer, jobId } = await createApplication(server);
    server.clock.set('2027-03-02T23:30:00Z');
    await server.guest.api.jobs.get.query({ id: jobId });
    await addApplicant(server, jobId);

    expect((await employer.api.desk.statistics.query({ jobId })).days).toEqual([
      { day: '2027-03-01', viewCount: 0, applicationCount: 1 },
      { day: '2027-03-02', viewCount: 0, applicationCount: 0 },
      { day: '2027-03-03', viewCount: 1, applicationCount: 1 },
    ]);
  });

  test('end at the last application once the job is closed', async () => {
    const { employer, jobId } = await createApplication(server);
    await employer.api.jobs.close.mutate({ id: jobId });
    server.clock.advance(60 * DAY_MS);

    expect((await employer.api.desk.statistics.query({ jobId })).days).toMatchObject([
      { day: '2027-03-01' },
    ]);
  });
});
