import pg from 'pg';
import { applyToJob, createEmployer, createSeeker, JOB } from '../test/builders';
import { SCAM_DESCRIPTION, signInOperator } from '../test/trust-builders';
import {
  chooseOption,
  clickButton,
  DESKTOP,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  test,
} from './fixtures';

/** The production server's clock cannot be moved, so the accounts are backdated instead. */
async function backdateAccounts(server) {
  const client = new pg.Client(server.infrastructure.databaseUrl);
  await client.connect();
  await client.query("update users set created_at = created_at - interval '3 days'");
  await client.end();
}

test('a scam advert is held, reported and taken down, and its applicants are warned', async ({
  server,
  openPage,
}) => {
  const employer = await createEmployer(server, { name: 'Quickrich Ventures' });
  const employerPage = await openPage('/employer/jobs/new', { user: employer, viewport: DESKTOP });
  await fillField(employerPage, 'Job title', 'Office Assistant');
  await chooseOption(employerPage, 'Discipline', 'Admin and office');
  await fillField(employerPage, 'Description', SCAM_DESCRIPTION);
  await clickButton(employerPage, 'Publish');
  await expect(getVisibleText(employerPage, /It asks the applicant for money/)).toBeVisible();

  // The scammer removes the demand from the advert, and makes it at the venue instead.
  await clickButton(employerPage, 'Actions for Office Assistant');
  await clickButton(employerPage, 'Edit');
  await fillField(employerPage, 'Description', JOB.description);
  await clickButton(employerPage, 'Save changes');
  await expect(getVisibleText(employerPage, 'Job saved')).toBeVisible();
  const [job] = (await employer.api.jobs.feed.query({})).items;

  const seekers = await Promise.all([1, 2, 3].map(() => createSeeker(server)));
  await backdateAccounts(server);
  for (const seeker of seekers) {
    await applyToJob(seeker, job.id);
    const page = await openPage(`/jobs/${job.id}`, { user: seeker });
    await clickButton(page, 'Report this job');
    await page.getByRole('radio', { name: 'Asked for money' }).click();
    await fillField(page, 'What happened?', 'They wanted ₦5,000 at the gate.');
    await clickButton(page, 'Send report');
    await expect(getVisibleText(page, 'Thank you. We will look into it.')).toBeVisible();
    await page.close();
  }
  await expect(getVisibleText(employerPage, /Your company is under review/)).toBeVisible();

  const seekerPage = await openPage('/jobs', { user: seekers[0] });
  await expect(getVisibleText(seekerPage, 'No jobs here yet')).toBeVisible();
  await seekerPage.getByRole('link', { name: 'Notices' }).click();

  const operatorPage = await openPage('/operator', {
    user: await signInOperator(server),
    viewport: DESKTOP,
  });
  await expect(getVisibleText(operatorPage, 'Company on hold')).toBeVisible();
  await expectNoAxeViolations(operatorPage);
  await operatorPage.getByRole('button', { name: 'Take down for fraud' }).first().click();
  await fillField(operatorPage, 'Reason', 'You asked applicants for money.');
  await clickButton(operatorPage, 'Confirm');
  await expect(getVisibleText(operatorPage, 'The queue is empty')).toBeVisible();

  const warning = 'Warning: we removed Quickrich Ventures for fraud';
  await expect(getVisibleText(employerPage, 'You asked applicants for money.')).toBeVisible();
  await expect(getVisibleText(seekerPage, warning)).toBeVisible();
  await expect
    .poll(() => seekers.map(({ email }) => server.smtp.getMessages(email).at(-1).subject))
    .toEqual([warning, warning, warning]);
});
