import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { createEmployer, createSeeker, publishJob } from '../../test/builders';
import { fillField, launchApp, pressControl, server } from './support/app';
import { pressSystemBack } from './support/system';

test("Android's Back leads from a job opened by a link to the feed", async () => {
  const job = await publishJob(await createEmployer(server));
  await launchApp(`/jobs/${job.id}`);
  await screen.findByText(job.description);

  pressSystemBack();

  expect(await screen.findByText('Latest jobs')).toBeOnTheScreen();
});

test("Android's Back leads from the code to the e-mail address", async () => {
  await launchApp('/sign-in');
  await fillField('E-mail address', 'mistyped@example.com');
  await pressControl('button', 'Send code');
  await screen.findByLabelText('6-digit code');

  pressSystemBack();

  expect(await screen.findByLabelText('E-mail address')).toBeOnTheScreen();
});

test('a sheet does not cover the screen that a link or a notification opens', async () => {
  await launchApp('/jobs');
  await pressControl('button', /Job type/);
  await screen.findByRole('button', { name: 'Close' });

  act(() => router.push('/legal/terms'));

  await waitFor(() =>
    expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull(),
  );
});

test("a guest's report opens after sign-in", async () => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  await launchApp(`/jobs/${(await publishJob(employer)).id}`);
  await pressControl('button', 'Report this job');

  await fillField('E-mail address', seeker.email);
  await pressControl('button', 'Send code');
  await screen.findByLabelText('6-digit code');
  await fillField('6-digit code', server.smtp.getCode(seeker.email));

  expect(await screen.findByRole('button', { name: 'Send report' })).toBeOnTheScreen();
});

test("an employer can report another's company and not their own", async () => {
  const [employer, otherEmployer] = await Promise.all([
    createEmployer(server, { name: 'Own Company' }),
    createEmployer(server),
  ]);
  await launchApp(`/companies/${otherEmployer.companyId}`, employer);
  await screen.findByRole('button', { name: 'Report this company' });

  act(() => router.replace(`/companies/${employer.companyId}`));

  await screen.findByText('Own Company');
  expect(screen.queryByRole('button', { name: 'Report this company' })).toBeNull();
});

test("a seeker's first launch shows no guest tab while the account loads", async () => {
  await launchApp('/jobs', await createSeeker(server));

  expect(screen.getByLabelText('Main')).toBeOnTheScreen();
  expect(screen.queryByRole('link', { name: 'Career prep' })).toBeNull();
  expect(await screen.findByRole('link', { name: 'Favourites' })).toBeOnTheScreen();
});

test('a sheet whose form is invalid says so beside its button', async () => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  await launchApp(`/jobs/${(await publishJob(employer)).id}?action=report`, seeker);

  await pressControl('button', 'Send report');

  expect(await screen.findByText('Check the fields marked in red.')).toBeOnTheScreen();
});

test('a missing job leads to the feed', async () => {
  await launchApp('/jobs/999999');

  await pressControl('link', 'Browse jobs');

  expect(await screen.findByText('Latest jobs')).toBeOnTheScreen();
});

test('a screen reader finds the current tab selected', async () => {
  await launchApp('/companies');

  expect(await screen.findByRole('link', { selected: true })).toHaveAccessibleName('Companies');
});

test('the next person does not see the search of the account that signed out', async () => {
  await launchApp('/search?keyword=midwife', await createSeeker(server));
  await pressControl('link', 'Menu');
  await pressControl('link', 'Settings');
  await pressControl('button', 'Sign out everywhere');
  await screen.findByText('Sign out of every device?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await screen.findByRole('link', { name: 'Sign in' });

  await pressControl('link', 'Search');

  await screen.findByRole('link', { name: 'Search', selected: true });
  expect(screen.queryByDisplayValue('midwife')).toBeNull();
});
