import { createResume, createSeeker, PDF_CONTENT, RESUME, uploadFile } from '../test/builders';
import { clickButton, expect, fillField, getVisibleText, test as base } from './fixtures';
import { waitForServiceWorker, waitForStoredText, WITH_SERVICE_WORKER } from './service-worker';

const OFFLINE_SUMMARY = 'This summary was written on the bus, while the phone had no network.';
const OTHER_SUMMARY = 'This summary was written on a second device, which stayed online.';

async function createScenario(server) {
  const user = await createSeeker(server);
  const pdfKey = await uploadFile(user, 'resume', PDF_CONTENT, 'old.pdf');
  const resume = await createResume(user, { pdfKey });
  return { user, resume, path: `/resumes/${resume.id}` };
}

async function getStoredResumes(user) {
  const { items } = await user.api.resumes.list.query({});
  return Promise.all(items.map(({ id }) => user.api.resumes.get.query({ id })));
}

function getSummaryField(page) {
  return page.getByRole('textbox', { name: 'Summary' });
}

async function goOffline(page) {
  await waitForServiceWorker(page);
  await waitForStoredText(page, RESUME.summary);
  await page.context().setOffline(true);
}

const test = base.extend({
  /** An offline editor that was reloaded with OFFLINE_SUMMARY still unsent. */
  offlineEdit: async ({ server, openPage }, provide) => {
    const scenario = await createScenario(server);
    const page = await openPage(scenario.path, { user: scenario.user, ...WITH_SERVICE_WORKER });
    await goOffline(page);
    await fillField(page, 'Summary', OFFLINE_SUMMARY);
    await page.reload();
    await expect(getSummaryField(page)).toHaveValue(OFFLINE_SUMMARY);
    await expect(
      getVisibleText(page, 'Saved on this device until you are back online'),
    ).toBeVisible();
    await provide({ ...scenario, page });
  },
});

test('an offline edit survives a reload and is saved on reconnecting', async ({
  offlineEdit: { page, user },
}) => {
  await page.context().setOffline(false);

  await expect(page.getByRole('main').getByText('Saved', { exact: true })).toBeVisible();
  expect(await getStoredResumes(user)).toMatchObject([{ summary: OFFLINE_SUMMARY }]);
});

test('an offline edit that conflicts with a second device keeps both versions and says so', async ({
  offlineEdit: { page, user, path },
  openPage,
}) => {
  await fillField(await openPage(path, { user }), 'Summary', OTHER_SUMMARY);
  await expect.poll(() => getStoredResumes(user)).toMatchObject([{ summary: OTHER_SUMMARY }]);

  await page.context().setOffline(false);

  await expect(page.getByText('We kept both versions')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Resume title' })).toHaveValue(
    'Accounting resume (other version)',
  );
  expect(await getStoredResumes(user)).toMatchObject([
    { summary: OFFLINE_SUMMARY },
    { summary: OTHER_SUMMARY },
  ]);
});

test('an offline edit is saved on reconnecting while its editor is closed', async ({
  offlineEdit: { page, user },
}) => {
  await page.goto('/dashboard');

  await page.context().setOffline(false);

  await expect.poll(() => getStoredResumes(user)).toMatchObject([{ summary: OFFLINE_SUMMARY }]);
});

test('an offline edit to a resume that was deleted meanwhile becomes a new resume', async ({
  offlineEdit: { page, user, resume, path },
}) => {
  await user.api.resumes.delete.mutate({ id: resume.id });

  await page.context().setOffline(false);

  await expect(page.getByText('We saved your changes as a new one')).toBeVisible();
  await expect(page).not.toHaveURL(path);
  await expect(getSummaryField(page)).toHaveValue(OFFLINE_SUMMARY);
});

test('a listed resume that was never opened is readable offline', async ({ server, openPage }) => {
  const { user, path } = await createScenario(server);
  const page = await openPage('/dashboard', { user, ...WITH_SERVICE_WORKER });
  await goOffline(page);

  await page.goto(path);

  await expect(getSummaryField(page)).toHaveValue(RESUME.summary);
});

test('removing an entry saves', async ({ server, openPage }) => {
  const { user, path } = await createScenario(server);
  const page = await openPage(path, { user });

  await clickButton(page, 'Remove experience 1');
  await clickButton(page, 'Remove');

  await expect.poll(() => getStoredResumes(user)).toMatchObject([{ experience: [] }]);
});

test('opening the editor saves nothing', async ({ server, openPage }) => {
  const { user, resume, path } = await createScenario(server);
  const page = await openPage(path, { user });

  await clickButton(page, 'Done');

  await expect(getVisibleText(page, '1 resume')).toBeVisible();
  expect(await getStoredResumes(user)).toMatchObject([{ version: resume.version }]);
});

test('a failed upload keeps the old PDF until Retry succeeds', async ({ server, openPage }) => {
  const { user, path } = await createScenario(server);
  const page = await openPage(path, { user });
  await page.route('**/api/files/resume?*', (route) => route.abort(), { times: 1 });

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    clickButton(page, 'Replace PDF'),
  ]);
  await fileChooser.setFiles({ name: 'new.pdf', mimeType: 'application/pdf', buffer: PDF_CONTENT });

  await expect(page.getByRole('alert')).toContainText('could not reach the server');
  await expect(page.getByRole('button', { name: 'old.pdf' })).toBeVisible();
  expect(await getStoredResumes(user)).toMatchObject([{ pdfName: 'old.pdf' }]);
  await clickButton(page, 'Retry');
  await expect.poll(() => getStoredResumes(user)).toMatchObject([{ pdfName: 'new.pdf' }]);
});
