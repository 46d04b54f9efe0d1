import { expect, test } from 'vitest';
import {
  applyToJob,
  createEmployer,
  createResume,
  createSeeker,
  PDF_CONTENT,
  publishJob,
  RESUME,
  uploadFile,
} from '../../test/builders';
import { openLiveSocket } from './support/live-socket';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function createScenario(jobFields = {}) {
  const [employer, seeker] = await Promise.all([
    createEmployer(server),
    createSeeker(server, { phone: '0803 123 4567' }),
  ]);
  return { employer, seeker, job: await publishJob(employer, jobFields) };
}

test('twenty simultaneous applies make one application', async () => {
  const { employer, seeker, job } = await createScenario();
  const resume = await createResume(seeker);

  const results = await Promise.allSettled(
    Array.from({ length: 20 }, () => applyToJob(seeker, job.id, { resumeId: resume.id })),
  );

  expect(
    results.filter(({ status }) => status === 'rejected').map(({ reason }) => reason.message),
  ).toEqual(Array(19).fill('Already applied'));
  expect((await employer.api.applications.forJob.query({ jobId: job.id })).items).toHaveLength(1);
});

test('an incomplete resume is refused with what it lacks', async () => {
  const { seeker, job } = await createScenario();
  const resume = await createResume(seeker, { skills: ['Excel', 'Word'] });

  expect((await getRefusal(applyToJob(seeker, job.id, { resumeId: resume.id }))).message).toBe(
    'Add at least 3 skills',
  );
});

test('a closed job refuses applications', async () => {
  const { employer, seeker, job } = await createScenario();
  await employer.api.jobs.close.mutate({ id: job.id });

  expect((await getRefusal(applyToJob(seeker, job.id))).message).toBe(
    'This job is no longer accepting applications',
  );
});

test('a job accepts applications in the last second of its deadline in Lagos', async () => {
  const { seeker, job } = await createScenario({ deadline: '2027-03-05' });
  server.clock.set('2027-03-05T23:59:59+01:00');

  expect((await applyToJob(seeker, job.id)).stage).toBe('submitted');
});

test('a job refuses applications after its deadline, before the daily task has run', async () => {
  const { seeker, job } = await createScenario({ deadline: '2027-03-05' });
  server.clock.set('2027-03-06T00:00:00+01:00');

  expect((await getRefusal(applyToJob(seeker, job.id))).message).toBe(
    'This job is no longer accepting applications',
  );
});

test('the snapshot and its PDF outlive changes to the profile and deletion of the resume', async () => {
  const { employer, seeker, job } = await createScenario();
  const pdfKey = await uploadFile(seeker, 'resume');
  const resume = await createResume(seeker, { pdfKey });
  const { id } = await applyToJob(seeker, job.id, { resumeId: resume.id });

  await seeker.api.profiles.save.mutate({ fullName: 'Another Name', phone: null });
  await seeker.api.resumes.delete.mutate({ id: resume.id });

  const { resumeSnapshot } = await employer.api.applications.get.query({ id });
  expect(resumeSnapshot).toMatchObject({
    ...RESUME,
    fullName: 'Adaeze Okafor',
    email: seeker.email,
    phone: '+2348031234567',
  });
  expect(await (await employer.fetch(`/api/files/resume/${pdfKey}`)).text()).toBe(
    PDF_CONTENT.toString(),
  );
});

test('a stage cannot move backwards', async () => {
  const { employer, seeker, job } = await createScenario();
  const { id } = await applyToJob(seeker, job.id);
  await employer.api.applications.setStage.mutate({ id, stage: 'interview' });

  expect(
    (await getRefusal(employer.api.applications.setStage.mutate({ id, stage: 'reviewed' }))).code,
  ).toBe('CONFLICT');
});

test('a repeated stage change gives the seeker one notice and one mail', async () => {
  const { employer, seeker, job } = await createScenario();
  const { id } = await applyToJob(seeker, job.id);

  await Promise.all(
    [1, 2].map(() => employer.api.applications.setStage.mutate({ id, stage: 'shortlisted' })),
  );
  await server.drainTasks();

  expect((await seeker.api.notices.list.query({})).items).toMatchObject([
    { path: `/applications/${id}` },
  ]);
  expect(
    server.smtp.getMessages(seeker.email).filter(({ subject }) => subject.includes(job.title)),
  ).toHaveLength(1);
});

test("a new application reaches the employer's live connection", async () => {
  const { employer, seeker, job } = await createScenario();
  const { topics } = await openLiveSocket(server, employer);

  await applyToJob(seeker, job.id);

  await expect
    .poll(() => topics)
    .toEqual(expect.arrayContaining(['applications', 'jobs.mine', 'notices']));
});

test('a withdrawn application leaves the applicant count', async () => {
  const { employer, seeker, job } = await createScenario();
  await seeker.api.applications.withdraw.mutate(await applyToJob(seeker, job.id));

  expect((await employer.api.jobs.get.query({ id: job.id })).applicantCount).toBe(0);
});

test('a seeker can apply only once more after withdrawing', async () => {
  const { seeker, job } = await createScenario();
  await seeker.api.applications.withdraw.mutate(await applyToJob(seeker, job.id));
  await seeker.api.applications.withdraw.mutate(await applyToJob(seeker, job.id));

  expect((await getRefusal(applyToJob(seeker, job.id))).message).toMatch(
    /withdrew from this job twice/,
  );
});

test('an offered application cannot be withdrawn', async () => {
  const { employer, seeker, job } = await createScenario();
  const { id } = await applyToJob(seeker, job.id);
  await employer.api.applications.setStage.mutate({ id, stage: 'offered' });

  expect((await getRefusal(seeker.api.applications.withdraw.mutate({ id }))).code).toBe('CONFLICT');
});
