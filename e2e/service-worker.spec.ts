import { readFileSync, statSync } from 'node:fs';
import { SERVICE_WORKER_PATH, SHELL_PATH } from '@portal/domain/server-paths';
import { WEB_APP_DIRECTORY } from '@portal/server/paths';
import {
  createEmployer,
  createResume,
  createSeeker,
  JOB,
  publishJob,
  RESUME,
} from '../test/builders';
import { expect, getVisibleText, test } from './fixtures';
import {
  coldStart,
  waitForServiceWorker,
  waitForStoredText,
  WITH_SERVICE_WORKER,
} from './service-worker';

/** A first load must stay under 450 kB, of which headers and API responses take about 14 kB. */
const MAX_OFFLINE_FILE_BYTES = 435_500;

test("the first load's files stay within their size limit", () => {
  const script = readFileSync(WEB_APP_DIRECTORY + SERVICE_WORKER_PATH, 'utf8');
  const precachePaths = JSON.parse(script.match(/\["\/.*?"\]/)[0]);

  const byteCount = [SERVICE_WORKER_PATH, ...precachePaths]
    .map((path) => statSync(`${WEB_APP_DIRECTORY}${path}.br`).size)
    .reduce((sum, size) => sum + size);

  expect(precachePaths).toContain(SHELL_PATH);
  expect(byteCount).toBeLessThan(MAX_OFFLINE_FILE_BYTES);
});

test('two cold starts in a row with the server down show the feed and an opened job', async ({
  server,
  openPage,
}) => {
  await publishJob(await createEmployer(server));
  let page = await openPage('/jobs', WITH_SERVICE_WORKER);
  await getVisibleText(page, JOB.title).click();
  await waitForStoredText(page, JOB.description);
  await waitForServiceWorker(page);
  await server.stop();

  for (const startPath of ['/start', '/']) {
    page = await coldStart(page, startPath);
    await expect(page.getByText(/You're offline/).first()).toBeVisible();
    await getVisibleText(page, JOB.title).click();
    await expect(getVisibleText(page, JOB.description)).toBeVisible();
    // The next start must read what this one stored after its refetches failed.
    await page.waitForFunction(
      () => JSON.parse(localStorage.getItem('query-cache')).timestamp > performance.timeOrigin,
    );
  }
});

test('the resume editor opens offline without an earlier visit to it', async ({
  server,
  openPage,
}) => {
  const seeker = await createSeeker(server);
  await createResume(seeker);
  let page = await openPage('/dashboard', { user: seeker, ...WITH_SERVICE_WORKER });
  await waitForStoredText(page, RESUME.summary);
  await waitForServiceWorker(page);
  await server.stop();

  page = await coldStart(page, '/dashboard');
  await getVisibleText(page, RESUME.title).click();

  await expect(page.getByRole('textbox', { name: 'Summary' })).toHaveValue(RESUME.summary);
});

test('favourites open offline without an earlier visit to them', async ({ server, openPage }) => {
  const seeker = await createSeeker(server);
  const job = await publishJob(await createEmployer(server));
  await seeker.api.favourites.set.mutate({ jobId: job.id, isFavourite: true });
  let page = await openPage('/dashboard', { user: seeker, ...WITH_SERVICE_WORKER });
  await waitForStoredText(page, JOB.title);
  await waitForServiceWorker(page);
  await server.stop();

  page = await coldStart(page, '/favourites');

  await expect(getVisibleText(page, JOB.title)).toBeVisible();
});

test('a screen that is not precached opens offline after the first visit to it', async ({
  server,
  openPage,
}) => {
  const employer = await createEmployer(server);
  await publishJob(employer);
  let page = await openPage('/employer', { user: employer, ...WITH_SERVICE_WORKER });
  await waitForStoredText(page, JOB.title);
  await expect
    .poll(() => getCachedUrls(page))
    .toContainEqual(expect.stringContaining('/employer-'));
  await server.stop();

  page = await coldStart(page, '/start');

  await expect(getVisibleText(page, JOB.title)).toBeVisible();
});

test("a seeker's visit caches neither the employer's screens nor the server's responses", async ({
  server,
  openPage,
}) => {
  const page = await openPage('/jobs', {
    user: await createSeeker(server),
    ...WITH_SERVICE_WORKER,
  });
  await waitForServiceWorker(page);

  const response = await page.goto('/healthz');

  expect(response.fromServiceWorker()).toBe(false);
  expect((await getCachedUrls(page)).join(' ')).not.toMatch(
    /employer|applicants|leaflet-map|\/api\/|healthz/,
  );
});

test('Chromium finds the web app installable', async ({ openPage }) => {
  const page = await openPage('/jobs', WITH_SERVICE_WORKER);
  await waitForServiceWorker(page);
  const session = await page.context().newCDPSession(page);

  const { errors } = await session.send('Page.getAppManifest');
  const { installabilityErrors } = await session.send('Page.getInstallabilityErrors');

  expect(errors).toEqual([]);
  // Playwright's browser contexts are incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

function getCachedUrls(page) {
  return page.evaluate(async () => {
    const urls = [];
    for (const name of await caches.keys())
      for (const request of await (await caches.open(name)).keys()) urls.push(request.url);
    return urls;
  });
}
