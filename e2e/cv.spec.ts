import { readFile } from 'node:fs/promises';
import { getJobPagePath } from '@portal/domain/page-paths';
import { createEmployer, createResume, createSeeker, publishJob, signIn } from '../test/builders';
import { CV_WITHOUT_SUMMARY } from '../test/cv-files';
import { applyFromJobLink, chooseCvFile } from '../test/cv-journey';
import {
  clickButton,
  DESKTOP,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  test,
} from './fixtures';

test('a visitor goes from a job link to "Applied", typing only the address and the code', async ({
  server,
  openPage,
}) => {
  const employer = await createEmployer(server);
  const job = await publishJob(employer);
  const page = await openPage('about:blank');

  const { tapCount } = await applyFromJobLink(page, server, getJobPagePath(job), () =>
    expectNoAxeViolations(page),
  );

  const { items } = await employer.api.applications.forJob.query({ jobId: job.id });
  expect(items).toMatchObject([{ fullName: 'Ọláyínká Adébáyọ̀', stage: 'submitted' }]);
  expect(tapCount).toBe(9);
});

test('the apply sheet asks for what the imported CV lacks', async ({ server, openPage }) => {
  const job = await publishJob(await createEmployer(server));
  const page = await openPage(`/jobs/${job.id}?action=apply`, {
    user: await createSeeker(server),
  });

  await chooseCvFile(page, CV_WITHOUT_SUMMARY.replace(', Payroll, Sage 50', ''));
  await expect(page.getByText('Add at least 3 skills')).toBeVisible();
  await fillField(page, 'Your skills', 'Tax');
  await clickButton(page, 'Save and continue');

  await expect(page.getByRole('radio', { name: 'Accounts Officer' })).toBeChecked();
});

test('sign-up asks for the name when the CV has none', async ({ server, openPage }) => {
  const user = await signIn(server);
  await user.api.auth.chooseRole.mutate({ role: 'seeker' });
  const page = await openPage('/sign-in?next=/dashboard', { user, colorScheme: 'dark' });

  await chooseCvFile(page, CV_WITHOUT_SUMMARY.replace(/Name:.*\n/, ''));
  await page.getByRole('dialog').getByRole('textbox', { name: 'Full name' }).fill('Ada Obi');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Save and continue');

  await expect(getVisibleText(page, 'Ada Obi')).toBeVisible();
});

test('a correction in the review survives a reload', async ({ server, openPage }) => {
  const page = await openPage('/dashboard', {
    user: await createSeeker(server),
    viewport: DESKTOP,
  });
  await chooseCvFile(page, CV_WITHOUT_SUMMARY);
  await clickButton(page, 'Edit');
  await fillField(page, 'Resume title', 'Senior Accountant');
  await expectNoAxeViolations(page);

  await page.reload();
  await clickButton(page, 'Check and save');
  await clickButton(page, 'Save and continue');

  await expect(page.getByRole('link', { name: 'Senior Accountant' })).toBeVisible();
});

test('a refused file shows the cause', async ({ server, openPage }) => {
  const page = await openPage('/dashboard', { user: await createSeeker(server) });

  await chooseCvFile(page, '');

  await expect(page.getByRole('alert')).toContainText('no text that we can read');
});

test('a seeker downloads a resume as a PDF', async ({ server, openPage }) => {
  const user = await createSeeker(server);
  await createResume(user);
  const page = await openPage('/dashboard', { user });
  await clickButton(page, 'Actions for Accounting resume');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    clickButton(page, 'Download as PDF'),
  ]);

  expect(download.suggestedFilename()).toBe('Adaeze-Okafor-Accounting-resume.pdf');
  expect(await readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
