import { describe, expect, test } from 'vitest';
import { applyToJob, createEmployer, createSeeker, JOB, publishJob } from '../../test/builders';
import { createApplication } from '../../test/desk-builders';
import { SCAM_DESCRIPTION, signInOperator } from '../../test/trust-builders';
import { listMail, listNoticeTitles } from './support/desk';
import { expectJobEverywhere, findJobAppearances } from './support/job-visibility';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { operator } = (await signInOperator(server)).api;

async function publishScam(title = JOB.title) {
  const employer = await createEmployer(server);
  return { employer, job: await publishJob(employer, { title, description: SCAM_DESCRIPTION }) };
}

async function publishAndRemove(title = JOB.title) {
  const employer = await createEmployer(server);
  const job = await publishJob(employer, { title });
  await operator.takeDownJob.mutate({ id: job.id, reason: 'This is a recruitment scheme.' });
  return { employer, job };
}

test('a held job is in no list, count, map or page until an operator releases it', async () => {
  const { job } = await publishScam('Zookeeper');
  expect(await findJobAppearances(server, job)).toEqual([]);

  await operator.releaseJob.mutate({ id: job.id, reason: 'Checked.' });

  await expectJobEverywhere(server, job);
});

test('the owner of a held job is told which sentence caused it', async () => {
  const { employer } = await publishScam();

  expect((await employer.api.notices.list.query({})).items[0].body).toContain(
    'Applicants must pay a ₦5,000 registration fee',
  );
});

test("a held job is in the operator's queue", async () => {
  const { job } = await publishScam();

  expect((await operator.queue.query()).items).toContainEqual(
    expect.objectContaining({ kind: 'job', id: job.id }),
  );
});

test('a held job takes no applications', async () => {
  const { job } = await publishScam();

  expect((await getRefusal(applyToJob(await createSeeker(server), job.id))).code).toBe('NOT_FOUND');
});

test('a clean edit releases a held job', async () => {
  const { employer, job } = await publishScam();

  expect(
    (await employer.api.jobs.update.mutate({ id: job.id, description: JOB.description }))
      .moderation,
  ).toBeNull();
});

test.each([
  ['requirements', { requirements: 'Send your BVN.' }],
  ['a screening question', { questions: [{ id: 'q1', type: 'text', text: 'What is your BVN?' }] }],
])('an edit that adds a demand to %s holds the job', async (_name, changes) => {
  const employer = await createEmployer(server);
  const { id } = await publishJob(employer);

  expect((await employer.api.jobs.update.mutate({ id, ...changes })).moderation).toBe(
    'held_by_screening',
  );
});

test("an operator's release lasts until the text changes", async () => {
  const {
    employer,
    job: { id },
  } = await publishScam();
  await operator.releaseJob.mutate({ id, reason: 'Checked.' });

  expect(
    (await employer.api.jobs.update.mutate({ id, deadline: '2027-04-01' })).moderation,
  ).toBeNull();
  expect((await employer.api.jobs.update.mutate({ id, title: 'Another title' })).moderation).toBe(
    'held_by_screening',
  );
});

test('an owner cannot bring a removed job back by editing, reopening or duplicating it', async () => {
  const { employer, job } = await publishAndRemove('Glassblower');
  const { id } = job;

  await employer.api.jobs.update.mutate({ id, requirements: 'New text' });
  expect(await findJobAppearances(server, job)).toEqual([]);
  await employer.api.jobs.close.mutate({ id });
  expect((await getRefusal(employer.api.jobs.reopen.mutate({ id }))).code).toBe('CONFLICT');
  expect((await getRefusal(employer.api.jobs.duplicate.mutate({ id }))).code).toBe('CONFLICT');
});

test("a new job with a removed job's description is removed too", async () => {
  const { employer } = await publishAndRemove();

  expect((await publishJob(employer)).moderation).toBe('removed');
});

test('a removed job leaves favourites', async () => {
  const [seeker, employer] = await Promise.all([createSeeker(server), createEmployer(server)]);
  const { id } = await publishJob(employer);
  await seeker.api.favourites.set.mutate({ jobId: id, isFavourite: true });

  await operator.takeDownJob.mutate({ id, reason: 'Fake.' });

  expect((await seeker.api.favourites.list.query({})).items).toEqual([]);
});

test('a takedown is logged, and its reason reaches the owner', async () => {
  const { employer } = await publishAndRemove();

  expect((await operator.log.query({})).items[0]).toMatchObject({
    action: 'take_down_job',
    operatorEmail: 'operator@example.com',
    subject: JOB.title,
  });
  expect((await employer.api.notices.list.query({})).items[0].body).toContain(
    'This is a recruitment scheme.',
  );
});

describe("a removed job's applicant", () => {
  const REMOVAL_TITLE = `We removed a job that you applied for: ${JOB.title}`;
  const reason = 'Fake.';

  test('is told once', async () => {
    const { seeker, jobId } = await createApplication(server);

    await operator.takeDownJob.mutate({ id: jobId, reason });
    await operator.takeDownJob.mutate({ id: jobId, reason: 'Another reason.' });

    expect(await listNoticeTitles(seeker)).toEqual([REMOVAL_TITLE]);
  });

  test('gets the mail even if the employer is then suspended', async () => {
    const { employer, seeker, jobId } = await createApplication(server);
    await operator.takeDownJob.mutate({ id: jobId, reason });

    await operator.suspendAccount.mutate({ id: employer.id, reason });
    await server.drainTasks();

    expect(listMail(server, seeker)).toMatchObject([{ subject: REMOVAL_TITLE }]);
  });

  test("is told when the job is removed for repeating a removed job's description", async () => {
    const { employer, seeker, jobId } = await createApplication(server);
    await operator.takeDownJob.mutate({ id: (await publishJob(employer)).id, reason });

    await employer.api.jobs.update.mutate({ id: jobId, requirements: 'New text' });

    expect(await listNoticeTitles(seeker)).toEqual([REMOVAL_TITLE]);
  });

  test('is not told after withdrawing', async () => {
    const { seeker, jobId, id } = await createApplication(server);
    await seeker.api.applications.withdraw.mutate({ id });

    await operator.takeDownJob.mutate({ id: jobId, reason });

    expect(await listNoticeTitles(seeker)).toEqual([]);
  });

  test('is told when the job is released', async () => {
    const { seeker, jobId } = await createApplication(server);
    await operator.takeDownJob.mutate({ id: jobId, reason });

    await operator.releaseJob.mutate({ id: jobId, reason: 'A mistake.' });

    expect((await listNoticeTitles(seeker)).at(-1)).toMatch(/is restored/);
  });
});
