import { readFile } from 'node:fs/promises';
import { createEmployer, createResume, createSeeker, publishJob } from '../test/builders';
import {
  clickButton,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  signInWithCode,
  test,
} from './fixtures';
import { waitForServiceWorker, waitForStoredText, WITH_SERVICE_WORKER } from './service-worker';

/** Returns the page's markup, hidden screens included, its storage, and the URLs that it has cached. */
function dumpBrowserState(page) {
  return page.evaluate(async () => {
    const requests = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    return JSON.stringify([
      document.body.innerHTML,
      localStorage,
      sessionStorage,
      requests.flat().map(({ url }) => url),
    ]);
  });
}

test('a second person on the same browser finds nothing of the first', async ({
  server,
  openPage,
}) => {
  const [first, second] = await Promise.all([
    createSeeker(server, { fullName: 'Firstperson Bello' }),
    createSeeker(server, { fullName: 'Second Okoro' }),
  ]);
  await createResume(first, { title: 'Firstperson resume' });
  const job = await publishJob(await createEmployer(server));
  const page = await openPage(`/jobs/${job.id}?action=apply`, {
    user: first,
    ...WITH_SERVICE_WORKER,
  });
  await fillField(page, 'Cover note', 'Firstperson draft');
  await waitForStoredText(page, 'Firstperson resume');
  await waitForServiceWorker(page);

  await page.goto('/dashboard');
  await page.getByRole('link', { name: 'Menu' }).click();
  await page.getByRole('link', { name: 'Settings' }).click();
  await clickButton(page, 'Sign out');
  await clickButton(page.getByRole('dialog'), 'Sign out');
  await page.getByRole('link', { name: 'Sign in' }).click();
  await signInWithCode(page, server, second.email);
  await page.getByRole('link', { name: 'Dashboard' }).click();

  await expect(getVisibleText(page, 'No resumes yet')).toBeVisible();
  await waitForStoredText(page, 'Second Okoro');
  expect(await dumpBrowserState(page)).not.toMatch(new RegExp(`Firstperson|${first.email}|/api/`));
});

test('a notification preference is saved', async ({ server, openPage }) => {
  const seeker = await createSeeker(server);
  const page = await openPage('/settings', { user: seeker });

  await page.getByRole('checkbox', { name: 'E-mail: Messages' }).click();

  await expect
    .poll(() => seeker.api.notices.muted.query())
    .toEqual([{ category: 'messages', channel: 'mail' }]);
  await expectNoAxeViolations(page);
});

test('a seeker downloads their data', async ({ server, openPage }) => {
  const page = await openPage('/settings', { user: await createSeeker(server) });

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download my data'),
  ]);

  expect(JSON.parse(await readFile(await download.path(), 'utf8')).profile[0].fullName).toBe(
    'Adaeze Okafor',
  );
});

test('a visitor signs in from the deletion page and deletes their account', async ({
  server,
  openPage,
}) => {
  const seeker = await createSeeker(server);
  const page = await openPage('/delete-account');
  await page.getByRole('link', { name: 'Sign in to delete your account' }).click();
  await signInWithCode(page, server, seeker.email);

  await clickButton(page, 'Delete my account');
  await clickButton(page, 'Delete for good');

  await expect(getVisibleText(page, 'Your account is deleted')).toBeVisible();
  expect(await seeker.api.auth.me.query()).toBeNull();
});
