import { screen, within } from '@testing-library/react-native';
import { api } from '@/api/client';
import {
  applyToJob,
  createEmployer,
  createResume,
  createSeeker,
  publishJob,
  RESUME,
} from '../../test/builders';
import { fillField, launchApp, pressControl, server } from './support/app';

async function createScenario(resumeFields = {}) {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  return {
    employer,
    seeker,
    job: await publishJob(employer),
    resume: await createResume(seeker, resumeFields),
  };
}

test('Acceptance check 1: Empty start', async () => {
  await launchApp('/dashboard', await createSeeker(server));

  expect(await screen.findByText('No resumes yet')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Create resume' })).toBeEnabled();
});

test('Acceptance check 2: Unlimited resumes', async () => {
  const seeker = await createSeeker(server);
  for (let count = 1; count <= 25; count++)
    await createResume(seeker, { title: `Resume ${count}` });
  await launchApp('/dashboard', seeker);
  await screen.findByText('25 resumes');

  await pressControl('button', 'Create resume');
  await fillField('Resume title', 'Resume 26');
  await pressControl('button', 'Done');

  expect(await screen.findByText('26 resumes')).toBeOnTheScreen();
  expect(await screen.findByText('Resume 26')).toBeOnTheScreen();
});

test('Acceptance check 3: Incomplete resume', async () => {
  const { seeker, job } = await createScenario({ skills: ['Excel', 'Payroll'] });
  await launchApp(`/jobs/${job.id}`, seeker);

  await pressControl('button', 'Apply');

  const option = await screen.findByRole('radio', { name: /Accounting resume/ });
  expect(option).toBeDisabled();
  expect(within(option).getByText('Add at least 3 skills')).toBeOnTheScreen();
});

test('Acceptance check 4: Apply', async () => {
  const { employer, seeker, job } = await createScenario();
  await launchApp(`/jobs/${job.id}`, seeker);

  await pressControl('button', 'Apply');
  await pressControl('button', 'Send application');
  await pressControl('button', 'Done');
  expect(await screen.findByRole('button', { name: 'Applied' })).toBeOnTheScreen();

  await launchApp('/employer', employer);
  expect(await screen.findByText('1 applicant')).toBeOnTheScreen();
  await pressControl('link', /Junior Accountant/);
  const applicant = await screen.findByRole('link', { name: /Adaeze Okafor/ });
  expect(within(applicant).getByText('Submitted')).toBeOnTheScreen();
});

test('Acceptance check 5: Duplicate apply', async () => {
  const { seeker, job, resume } = await createScenario();
  await applyToJob(seeker, job.id, { resumeId: resume.id });
  await launchApp(`/jobs/${job.id}`, seeker);

  await pressControl('button', 'Applied');

  expect(await screen.findByText('Already applied')).toBeOnTheScreen();
  await expect(
    api['applications.apply'].mutate({ jobId: job.id, resumeId: resume.id }),
  ).rejects.toThrow('Already applied');
});

test('Acceptance check 6: Snapshot', async () => {
  const { employer, seeker, job, resume } = await createScenario();
  const application = await applyToJob(seeker, job.id, { resumeId: resume.id });
  const newSummary = 'A different summary, which was written after the application was sent.';
  await launchApp(`/resumes/${resume.id}`, seeker);
  await fillField('Summary', newSummary);
  await screen.findByText('Saved');
  expect((await seeker.api.resumes.get.query({ id: resume.id })).summary).toBe(newSummary);

  await launchApp(`/employer/applicants/${application.id}`, employer);

  expect(await screen.findByText(RESUME.summary)).toBeOnTheScreen();
});

test('Acceptance check 11: Role guard', async () => {
  const { employer, job, resume } = await createScenario();
  await launchApp(`/jobs/${job.id}`, employer);
  await screen.findByText(job.title);

  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
  await expect(
    api['applications.apply'].mutate({ jobId: job.id, resumeId: resume.id }),
  ).rejects.toMatchObject({ data: { code: 'FORBIDDEN' } });
});
