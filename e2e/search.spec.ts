import pg from 'pg';
import { createEmployer, createSeeker, publishJob } from '../test/builders';
import {
  clickButton,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  signInWithCode,
  test,
} from './fixtures';

test('a guest finds nearby jobs, signs in and saves the search as an alert', async ({
  server,
  openPage,
}) => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  await publishJob(employer, { title: 'Truck Driver' });
  await publishJob(employer, { title: 'Truck Driver', salaryMinNgn: 90_000, salaryMaxNgn: null });
  await publishJob(employer, { title: 'Truck Driver', state: 'KN', city: 'Kano' });
  const page = await openPage('/search', {
    permissions: ['geolocation'],
    geolocation: { latitude: 6.6123, longitude: 3.3456 },
  });

  await fillField(page, 'Job title, skill, company or place', 'tru');
  await clickButton(page, 'Truck Driver');
  await clickButton(page, 'Filters');
  await fillField(page, 'Minimum pay (₦ a month)', '300k');
  await clickButton(page, 'Jobs near: Anywhere');
  // Escape's keydown is the same close request as Android's Back. It must close only the top sheet.
  await page.keyboard.down('Escape');
  await expect(page.getByRole('dialog', { name: 'Jobs near' })).toBeHidden();
  await page.keyboard.up('Escape');
  await clickButton(page, 'Jobs near: Anywhere');
  await clickButton(page, 'Near me');
  await page.getByRole('radio', { name: '5 km', exact: true }).click();
  await expectNoAxeViolations(page);
  await clickButton(page, 'Show jobs');
  await expect(page).toHaveURL(/nearLat=6\.61&nearLng=3\.35/);

  await page.reload();
  await expect(getVisibleText(page, '1 job')).toBeVisible();
  await expectNoAxeViolations(page);

  await clickButton(page, 'Alert me');
  await signInWithCode(page, server, seeker.email);
  await clickButton(page, 'Save alert');
  await expect(page.getByText(/^Alert saved/)).toBeVisible();

  await page.goto('/alerts');
  await expect(
    getVisibleText(page, '“Truck Driver” · Within 5 km of you · ₦300,000 or more'),
  ).toBeVisible();
  await expectNoAxeViolations(page);
});

test('in a search outage the screen lists the newest jobs and names the dropped filters', async ({
  server,
  openPage,
}) => {
  await publishJob(await createEmployer(server), { title: 'Pastry Chef' });
  const database = new pg.Client(server.infrastructure.databaseUrl);
  await database.connect();
  await database.query('drop table job_search');
  await database.end();

  const page = await openPage('/search?keyword=driver&stateCode=LA&jobType=contract');

  await expect(page.getByText('Not applied: Keyword, Job type.')).toBeVisible();
  await expect(getVisibleText(page, 'Pastry Chef')).toBeVisible();
});
