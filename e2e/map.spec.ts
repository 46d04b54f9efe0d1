import { createEmployer, JOB, publishJob } from '../test/builders';
import {
  clickButton,
  DESKTOP,
  expect,
  expectNoAxeViolations,
  getVisibleText,
  test,
} from './fixtures';
import { pickPlace } from './place-fields';

const TILE_URL_PATTERN = '**/api/no-tiles/**';

async function dragMap(page, mapName, offset) {
  const box = await page.getByRole('group', { name: mapName }).boundingBox();
  const start = {
    x: box.x + (box.width - offset.x) / 2,
    y: box.y + (box.height - offset.y) / 2,
  };
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  // With one step Leaflet has no velocity to measure, so the map does not glide further.
  await page.mouse.move(start.x + offset.x, start.y + offset.y);
  await page.mouse.up();
}

test('a guest pans the map to Ikeja and opens a job from a stack of pins', async ({
  server,
  openPage,
}) => {
  const employer = await createEmployer(server);
  for (const title of ['Cashier', 'Driver', 'Storekeeper']) await publishJob(employer, { title });
  await publishJob(employer, { title: 'Remote Writer', workMode: 'remote' });
  const page = await openPage('/map');
  await clickButton(page, 'Find a place');
  await pickPlace(page, 'Ebute-Metta');
  await expect(page.getByText('No jobs in this area')).toBeVisible();

  await dragMap(page, 'Map of jobs', { x: 100, y: 300 });
  await dragMap(page, 'Map of jobs', { x: 100, y: 300 });
  await clickButton(page, 'Show 3 jobs');
  await expect(page.getByRole('link', { name: /Cashier|Driver|Storekeeper/ })).toHaveCount(3);
  await expectNoAxeViolations(page);
  await page.getByRole('link', { name: /Driver/ }).click();

  await expect(page.getByRole('heading', { name: 'Driver' })).toBeVisible();
});

test('Back from a job returns to the same view and preview card', async ({ server, openPage }) => {
  await publishJob(await createEmployer(server), { state: 'KN', city: 'Bompai' });
  const page = await openPage('/map');
  await clickButton(page, 'Find a place');
  await pickPlace(page, 'Bompai');
  await clickButton(page, 'Show 1 job');
  await page.getByRole('link', { name: JOB.title }).click();
  await expect(page.getByRole('heading', { name: JOB.title })).toBeVisible();

  await page.goBack();

  await expect(page.getByRole('link', { name: JOB.title })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Show 1 job' })).toBeInViewport();
});

test('a reload keeps the view', async ({ server, openPage }) => {
  await publishJob(await createEmployer(server), { state: 'OY', city: 'Bodija' });
  const page = await openPage('/map');
  await clickButton(page, 'Find a place');
  await pickPlace(page, 'Bodija');
  await expect(page).toHaveURL(/lat=7\.4/);

  await page.reload();

  await expect(page.getByRole('button', { name: 'Show 1 job' })).toBeInViewport();
});

test('a cluster opened with the keyboard splits into its pins', async ({ server, openPage }) => {
  const employer = await createEmployer(server);
  await publishJob(employer, { lat: 6.51, lng: 3.38 });
  await publishJob(employer, { lat: 6.53, lng: 3.4 });
  const page = await openPage('/map');

  await page.getByRole('button', { name: 'Zoom in to 2 jobs' }).press('Enter');

  await expect(page.getByRole('button', { name: 'Show 1 job' })).toHaveCount(2);
});

test('the map follows the filters in its URL and passes them to the list', async ({
  server,
  openPage,
}) => {
  const employer = await createEmployer(server);
  await publishJob(employer, { state: 'KN', city: 'Kano', jobType: 'internship' });
  await publishJob(employer, { state: 'KN', city: 'Kano' });

  const page = await openPage('/map?stateCode=KN&jobType=internship');

  await expect(page.getByRole('button', { name: 'Show 1 job' })).toBeInViewport();
  await expect(page.getByRole('link', { name: 'List' })).toHaveAttribute(
    'href',
    '/search?stateCode=KN&jobType=internship',
  );
});

test('with no tiles the map shows state outlines and town names', async ({ openPage }) => {
  const map = (await openPage('/map')).getByRole('group', { name: 'Map of jobs' });

  await expect(map.locator('.leaflet-overlay-pane path')).toBeVisible();
  await expect(map.getByText('Lagos', { exact: true })).toBeVisible();
});

test("a job's map is loaded only once it is scrolled into view", async ({ server, openPage }) => {
  const description = `${JOB.description}\n\n`.repeat(12);
  const job = await publishJob(await createEmployer(server), { description });
  const page = await openPage(`/jobs/${job.id}`);
  await page.route(TILE_URL_PATTERN, (route) => route.fulfill({ path: 'app/public/icon-192.png' }));
  const directionsLink = page.getByRole('link', { name: 'Get directions' });
  await expect(directionsLink).toBeAttached();
  await expect(page.getByRole('group', { name: 'Map of the workplace' })).toHaveCount(0);

  await directionsLink.scrollIntoViewIfNeeded();

  await expect(page.locator('.leaflet-tile-loaded').first()).toBeVisible();
});

test('an employer moves the pin by dragging the map', async ({ server, openPage }) => {
  const employer = await createEmployer(server);
  const job = await publishJob(employer);
  const page = await openPage(`/employer/jobs/${job.id}/edit`, {
    user: employer,
    viewport: DESKTOP,
  });

  await clickButton(page, 'Move pin');
  await expect(page.getByRole('button', { name: 'Use this spot' })).toBeEnabled();
  await expectNoAxeViolations(page);
  await dragMap(page, 'Map under the pin', { x: 0, y: 40 });
  await clickButton(page, 'Use this spot');
  await clickButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Job saved')).toBeVisible();
  const savedJob = await employer.api.jobs.get.query({ id: job.id });
  expect(savedJob.isPinApproximate).toBe(false);
  expect(savedJob.lat).toBeGreaterThan(job.lat + 0.005);
});
