import { COLORS } from '@portal/domain/design-tokens';
import { screen, waitFor, within } from '@testing-library/react-native';
import { storage } from '@/platform/storage';
import { createEmployer, createResume, createSeeker, publishJob } from '../../test/builders';
import { launchApp, pressControl, relaunchApp, server } from './support/app';
import { setAirplaneMode } from './support/network';

async function saveJobInApp() {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const job = await publishJob(employer);
  await createResume(seeker);
  await launchApp(`/jobs/${job.id}`, seeker);
  await pressControl('button', 'Add Junior Accountant to favourites');
  await waitFor(() => {
    // The persister's last write of the previous test can arrive after this test has started.
    expect(storage.getItem('query-cache')).toContain(seeker.email);
    expect(storage.getItem('query-cache')).toContain('favouriteId');
  });
  return { employer, job };
}

test('Acceptance check 7: Closed job', async () => {
  const { employer, job } = await saveJobInApp();
  await relaunchApp('/favourites');
  await screen.findByText(job.title);

  await employer.api.jobs.close.mutate({ id: job.id });

  await screen.findByText('Closed');
  const card = screen.getByRole('link', { name: /Junior Accountant/ });
  expect(card).toHaveStyle({ backgroundColor: COLORS.light.background });
  expect(within(card).getByText(job.title)).toHaveStyle({ color: COLORS.light.textMuted });
  await pressControl('link', /Junior Accountant/);
  expect(await screen.findByText('This job is no longer accepting applications')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply' })).toBeNull();
});

test('Acceptance check 12: Offline', async () => {
  await saveJobInApp();

  setAirplaneMode(true);
  await relaunchApp('/favourites');
  await pressControl('link', /Junior Accountant/);
  await pressControl('button', 'Apply');

  expect(await screen.findByRole('button', { name: 'Send application' })).toBeDisabled();
  expect(screen.getAllByText("You're offline")).not.toHaveLength(0);
});
