import { onlineManager } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';
import { syncResumeDraft } from '@/features/resumes/draft-sync';
import { createEmployer, createResume, createSeeker, publishJob } from '../../test/builders';
import { fillField, launchApp, pressControl, relaunchApp, server } from './support/app';

test('a guest who taps the heart returns to the saved job, even if the app is killed at the code', async () => {
  const [{ email }, employer] = await Promise.all([createSeeker(server), createEmployer(server)]);
  await launchApp(`/jobs/${(await publishJob(employer)).id}`);
  await pressControl('button', 'Add Junior Accountant to favourites');
  await fillField('E-mail address', email);
  await pressControl('button', 'Send code');
  await screen.findByLabelText('6-digit code');

  await relaunchApp('/');
  await fillField('6-digit code', server.smtp.getCode(email));

  expect(
    await screen.findByRole('button', { name: 'Remove Junior Accountant from favourites' }),
  ).toBeOnTheScreen();
});

test('a job being typed survives a restart', async () => {
  await launchApp('/employer/jobs/new', await createEmployer(server));
  await fillField('Job title', 'Night Watchman');

  await relaunchApp('/employer/jobs/new');

  expect(await screen.findByDisplayValue('Night Watchman')).toBeOnTheScreen();
});

test('the resume editor says "Saved" after the background sync has sent its draft', async () => {
  const seeker = await createSeeker(server);
  const { id } = await createResume(seeker);
  await launchApp(`/resumes/${id}`, seeker);
  await screen.findByText('Saved');
  onlineManager.setOnline(false);
  await fillField('Resume title', 'Audit resume');
  // The editor's own save is due a second after the edit, and does nothing offline.
  await new Promise((resolve) => setTimeout(resolve, 1_200));
  await syncResumeDraft(seeker.id, id);
  await screen.findByText('Saved on this device until you are back online');

  onlineManager.setOnline(true);

  expect(await screen.findByText('Saved')).toBeOnTheScreen();
});

test('a new job waits behind a button instead of moving the feed', async () => {
  const employer = await createEmployer(server);
  await publishJob(employer, { title: 'Earlier job' });
  await launchApp('/jobs');
  await screen.findByText('Earlier job');

  await publishJob(employer, { title: 'Later job' });

  await screen.findByText('1 new job');
  expect(screen.queryByText('Later job')).toBeNull();
  await pressControl('button', '1 new job');
  expect(await screen.findByText('Later job')).toBeOnTheScreen();
});
