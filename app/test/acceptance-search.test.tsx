import { fireEvent, screen } from '@testing-library/react-native';
import { createEmployer, createSeeker, publishJob } from '../../test/builders';
import { fillField, launchApp, pressControl, server } from './support/app';

const KEYWORD_LABEL = 'Job title, skill, company or place';
const KANO_INTERNSHIP = { state: 'KN', city: 'Kano', jobType: 'internship', discipline: 'trades' };

beforeAll(async () => {
  const employer = await createEmployer(server);
  await publishJob(employer, { ...KANO_INTERNSHIP, title: 'Tannery Trainee' });
  await publishJob(employer, { ...KANO_INTERNSHIP, title: 'Tannery Foreman', jobType: 'contract' });
  await publishJob(employer, { title: 'Harbour Trainee', jobType: 'internship' });
  const { id } = await publishJob(employer, { ...KANO_INTERNSHIP, title: 'Former Trainee' });
  await employer.api.jobs.close.mutate({ id });
});

test('Acceptance check 9: Extended search', async () => {
  await launchApp('/search');

  await pressControl('button', 'Filters');
  await pressControl('button', 'State: All of Nigeria');
  await pressControl('radio', 'Kano');
  await pressControl('radio', 'Internship');
  await pressControl('button', 'Show jobs');

  expect(await screen.findByText('1 job')).toBeOnTheScreen();
  expect(screen.getByText('Tannery Trainee')).toBeOnTheScreen();
  expect(screen.queryByText(/Tannery Foreman|Harbour Trainee|Former Trainee/)).toBeNull();
});

test('a correction is shown with its results', async () => {
  await launchApp('/search?stateCode=YO');
  await pressControl('button', 'Remove filter: Yobe');

  await fillField(KEYWORD_LABEL, 'tanery forman');
  fireEvent(screen.getByLabelText(KEYWORD_LABEL), 'submitEditing');

  expect(await screen.findByText('Showing jobs for “tannery foreman”')).toBeOnTheScreen();
  expect(screen.getByText('Tannery Foreman')).toBeOnTheScreen();
});

test('with no results, one tap removes the filter that excludes the jobs', async () => {
  await launchApp('/search?keyword=tannery&stateCode=YO');

  await pressControl('button', 'Remove Yobe (2 jobs)');

  expect(await screen.findByText('Tannery Foreman')).toBeOnTheScreen();
});

test('one tap makes "For you" an alert', async () => {
  const seeker = await createSeeker(server, { disciplines: ['trades'], state: 'KN' });
  await launchApp('/jobs', seeker);
  await pressControl('link', 'For you');

  await pressControl('button', 'Alert me daily');

  expect(await screen.findByText('Alert is on')).toBeOnTheScreen();
  expect((await seeker.api.alerts.list.query({})).items).toMatchObject([
    { criteria: { disciplines: ['trades'], state: 'KN' }, frequency: 'daily' },
  ]);
});
