import { createEmployer, createSeeker, JOB, publishJob } from '../test/builders';
import { clickButton, expect, getVisibleText, signInWithCode, test } from './fixtures';

test("the browser's Back keeps the first screen of a visit mounted", async ({
  server,
  openPage,
}) => {
  await publishJob(await createEmployer(server));
  const page = await openPage('/jobs');
  const cardTitle = await getVisibleText(page, JOB.title).elementHandle();
  await cardTitle.click();
  await expect(getVisibleText(page, JOB.description)).toBeVisible();

  await page.goBack();

  await expect.poll(() => cardTitle.isVisible()).toBe(true);
});

test('offline, a screen whose code was never loaded leads back, and opens once online', async ({
  server,
  openPage,
}) => {
  await publishJob(await createEmployer(server));
  const page = await openPage('/jobs');
  await expect(getVisibleText(page, JOB.title)).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('link', { name: 'Career prep' }).click();

  await clickButton(page, 'Back');
  await expect(getVisibleText(page, JOB.title)).toBeVisible();

  await page.getByRole('link', { name: 'Career prep' }).click();
  await expect(getVisibleText(page, 'This screen did not open')).toBeVisible();
  await page.context().setOffline(false);

  await expect(page.getByRole('heading', { name: 'Career prep', level: 1 })).toBeVisible();
});

test('sign-in works in a Chrome without findLast', async ({ server, openPage }) => {
  const page = await openPage('/');
  await page.addInitScript(() => {
    delete Array.prototype.findLast;
    delete Array.prototype.findLastIndex;
  });
  await page.goto('/jobs');

  await page.getByRole('link', { name: 'Sign in' }).click();
  await signInWithCode(page, server, (await createSeeker(server)).email);

  await expect(page).toHaveURL('/jobs');
});
