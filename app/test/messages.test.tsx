import { screen, waitFor } from '@testing-library/react-native';
import { QUERY_CACHE_KEY } from '@/api/query-provider';
import { storage } from '@/platform/storage';
import { applyToJob, createEmployer, createSeeker, publishJob } from '../../test/builders';
import { createOutreach, OUTREACH_BODY } from '../../test/candidate-builders';
import { fillField, launchApp, pressControl, relaunchApp, server } from './support/app';
import { setAirplaneMode } from './support/network';

async function launchThread() {
  const { seeker, conversationId } = await createOutreach(server);
  const path = `/messages/${conversationId}`;
  await launchApp(path, seeker);
  await screen.findByText(OUTREACH_BODY);
  return path;
}

test('a seeker starts a thread from an application', async () => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const application = await applyToJob(seeker, (await publishJob(employer)).id);
  await launchApp(`/applications/${application.id}`, seeker);

  await pressControl('link', 'Message');
  await fillField('Your message', 'Is there any news?');
  await pressControl('button', 'Send');

  expect(await screen.findByText('Is there any news?')).toBeOnTheScreen();
});

test('a message being typed survives a restart', async () => {
  const path = await launchThread();
  await fillField('Your message', 'Yes, I am');

  await relaunchApp(path);

  expect(await screen.findByDisplayValue('Yes, I am')).toBeOnTheScreen();
});

test("a deleted seeker's thread leaves the employer's stored cache", async () => {
  const { employer, seeker, conversationId } = await createOutreach(server);
  await seeker.api.messages.send.mutate({ conversationId, body: 'Yes, please' });
  await launchApp(`/messages/${conversationId}`, employer);
  await waitFor(() => expect(storage.getItem(QUERY_CACHE_KEY)).toContain('Yes, please'));

  await seeker.api.account.delete.mutate();

  await waitFor(() => expect(storage.getItem(QUERY_CACHE_KEY)).not.toContain('Yes, please'));
});

test('Send is disabled while offline', async () => {
  await launchThread();
  await fillField('Your message', 'Yes, I am');

  setAirplaneMode(true);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
