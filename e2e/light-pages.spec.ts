import { getJobPagePath } from '@portal/domain/page-paths';
import { createEmployer, createResume, createSeeker, JOB, publishJob } from '../test/builders';
import { clickButton, DESKTOP, expect, expectNoAxeViolations, PHONE, test } from './fixtures';

const MAX_PAGE_BYTES = 14_000;

async function createPagePaths(server, jobFields = {}, companyFields = {}) {
  const employer = await createEmployer(server, companyFields);
  const job = await publishJob(employer, jobFields);
  const closedJob = await publishJob(employer, jobFields);
  await employer.api.jobs.close.mutate({ id: closedJob.id });
  return [
    '/',
    '/vacancies/jobs-in-lagos',
    getJobPagePath(job),
    getJobPagePath(closedJob),
    `/vacancies/companies/${employer.companyId}`,
    '/vacancies/missing',
  ];
}

test('a visitor without JavaScript searches for a job and reads it', async ({
  server,
  openPage,
}) => {
  await publishJob(await createEmployer(server));
  const page = await openPage('/', { javaScriptEnabled: false });

  await page.getByRole('searchbox').fill('accountant');
  await page.getByRole('combobox', { name: 'State' }).selectOption('Lagos');
  await clickButton(page, 'Search jobs');
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('“accountant” jobs in Lagos');
  await page.getByRole('link', { name: JOB.title }).click();

  await expect(page.getByText(JOB.description)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Apply' })).toBeInViewport();
});

test('Apply opens the apply sheet for a signed-in seeker', async ({ server, openPage }) => {
  const job = await publishJob(await createEmployer(server));
  const seeker = await createSeeker(server);
  await createResume(seeker);
  const page = await openPage(getJobPagePath(job), { user: seeker });

  await page.getByRole('link', { name: 'Apply' }).click();

  await expect(page.getByRole('dialog')).toContainText('Accounting resume');
});

test('a signed-in employer who opens the home page lands on the dashboard', async ({
  server,
  openPage,
}) => {
  const page = await openPage('/', { user: await createEmployer(server) });

  await expect(page).toHaveURL('/employer');
});

test('a page prefetches the app unless the browser asks to save data', async ({ openPage }) => {
  const entryChunkLink = 'link[rel=prefetch][href*="/entry-"]';

  const page = await openPage('/');
  const dataSavingPage = await openPage('/', { extraHTTPHeaders: { 'save-data': 'on' } });

  await expect(page.locator(entryChunkLink)).toHaveCount(1);
  await expect(dataSavingPage.locator('link[rel=prefetch]')).toHaveCount(0);
});

test('a full home page and a job page each weigh at most 14 kB', async ({ server, openPage }) => {
  const employer = await createEmployer(server);
  const jobs = await Promise.all(
    Array.from({ length: 12 }, () => publishJob(employer, { title: crypto.randomUUID() })),
  );

  for (const path of ['/', getJobPagePath(jobs[0])]) {
    const page = await openPage(path);
    const byteCount = await page.evaluate(
      () => performance.getEntriesByType('navigation')[0].transferSize,
    );
    expect(byteCount, path).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  }
});

for (const [colorScheme, viewport] of [
  ['light', PHONE],
  ['dark', DESKTOP],
]) {
  test(`the pages have no axe violations in ${colorScheme} mode at ${viewport.width} px`, async ({
    server,
    openPage,
  }) => {
    const page = await openPage('/', { colorScheme, viewport });
    await expectNoAxeViolations(page);

    for (const path of await createPagePaths(server)) {
      await page.goto(path);
      await expectNoAxeViolations(page);
    }
  });
}

test('long names at 200% text size cause no horizontal scrolling', async ({ server, openPage }) => {
  const longName = 'W'.repeat(200);
  const paths = await createPagePaths(
    server,
    { title: longName },
    { name: longName, website: `example.com/${longName}` },
  );
  const page = await openPage('/');

  for (const path of paths) {
    await page.goto(path);
    await page.addStyleTag({ content: 'html { font-size: 200% }' });
    expect(await page.evaluate(() => document.documentElement.scrollWidth), path).toBe(PHONE.width);
  }
});
