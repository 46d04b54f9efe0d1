import { screen, waitFor } from '@testing-library/react-native';
import { saveSessionToken } from '@/platform/server';
import { createSeeker } from '../../test/builders';
import { launchApp, pressControl, relaunchApp, server } from './support/app';

const ARTICLE_ID = '1';
const ARTICLE_PATH = `/prep/${ARTICLE_ID}`;
const FIRST_ITEM = 'I applied for this job, or I know how they found me';
const SECOND_ITEM = 'The message names the company and the job';

async function expectSavedTicks(seeker, expectedItems) {
  await waitFor(async () =>
    expect((await seeker.api.prep.get.query({ id: ARTICLE_ID })).tickedItems).toEqual(
      expectedItems,
    ),
  );
}

test("a guest's tick survives a restart", async () => {
  await launchApp(ARTICLE_PATH);
  await pressControl('checkbox', FIRST_ITEM);

  await relaunchApp('/prep');

  expect(await screen.findByText('1 of 5 done')).toBeOnTheScreen();
});

test("a guest's ticks carry over to their account", async () => {
  const seeker = await createSeeker(server);
  await launchApp(ARTICLE_PATH);
  await pressControl('checkbox', FIRST_ITEM);
  await saveSessionToken(seeker.token);
  await relaunchApp('/prep');
  await screen.findByText(/^Profile \d+% complete$/);

  await pressControl('link', /How to spot a job scam/);
  await pressControl('checkbox', SECOND_ITEM);

  await expectSavedTicks(seeker, [FIRST_ITEM, SECOND_ITEM]);
});

test("a seeker's last tap on an item decides its saved state", async () => {
  const seeker = await createSeeker(server);
  await launchApp(ARTICLE_PATH, seeker);

  for (const [item, progress] of [
    [FIRST_ITEM, 1],
    [SECOND_ITEM, 2],
    [FIRST_ITEM, 1],
  ]) {
    await pressControl('checkbox', item);
    await screen.findByText(`${progress} of 5 done`);
  }

  await expectSavedTicks(seeker, [SECOND_ITEM]);
});

test('career prep suggests the profile fields that a seeker has not filled', async () => {
  await launchApp('/prep', await createSeeker(server));

  expect(await screen.findByRole('link', { name: 'Add a headline' })).toBeOnTheScreen();
});
