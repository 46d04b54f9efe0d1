import { createEmail, JOB, PDF_CONTENT, RESUME } from '../test/builders';
import {
  chooseOption,
  clickButton,
  DESKTOP,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  PHONE,
  signInWithCode,
  test,
} from './fixtures';
import { choosePlace } from './place-fields';

async function signUp(page, server, email, role) {
  await expect(page.getByRole('textbox', { name: 'E-mail address' })).toBeVisible();
  await expectNoAxeViolations(page);
  await signInWithCode(page, server, email);
  await page.getByRole('button', { name: role }).click();
  await expectNoAxeViolations(page);
  await clickButton(page, 'Yes, continue');
}

async function setUpCompany(page) {
  await fillField(page, 'Company name', 'Ìlera Foods');
  await chooseOption(page, 'Industry', 'Manufacturing');
  await page.getByRole('radio', { name: '51–200 staff' }).click();
  await choosePlace(page, 'Lagos', 'Ikeja');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Save company');
}

async function publishJob(page) {
  await page.getByRole('link', { name: 'New job' }).click();
  await fillField(page, 'Job title', JOB.title);
  await chooseOption(page, 'Discipline', 'Accounting and audit');
  await fillField(page, 'Description', JOB.description);
  await fillField(page, 'Lowest monthly pay (₦)', '250k');
  await fillField(page, 'Highest monthly pay (₦)', '₦400,000.00');
  await expectNoAxeViolations(page);
  await clickButton(page, 'Publish');
}

async function writeResume(page) {
  await clickButton(page, 'Create resume');
  await fillField(page, 'Summary', RESUME.summary);
  await clickButton(page, 'Add education');
  await fillField(page, 'School', 'University of Lagos');
  await fillField(page, 'Your skills', 'Excel, Bookkeeping, Payroll');
  await page.keyboard.press('Enter');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Attach a PDF');
  await (
    await fileChooser
  ).setFiles({ name: 'Adaeze CV.pdf', mimeType: 'application/pdf', buffer: PDF_CONTENT });
  await expect(page.getByRole('button', { name: 'Adaeze CV.pdf' })).toBeVisible();
  await expectNoAxeViolations(page);
  await clickButton(page, 'Done');
}

for (const viewport of [PHONE, DESKTOP]) {
  test(`an employer posts a job, and a guest applies and hears back, at ${viewport.width} px`, async ({
    server,
    openPage,
  }) => {
    const employerPage = await openPage('/sign-in', { viewport });
    await signUp(employerPage, server, createEmail(), 'Employer');
    await setUpCompany(employerPage);
    await publishJob(employerPage);
    await expect(getVisibleText(employerPage, '0 applicants')).toBeVisible();
    // The tab that was left stays in the page, and axe checks that it cannot take focus.
    await employerPage.getByRole('link', { name: 'Messages' }).click();
    await employerPage.getByRole('link', { name: 'Find candidates' }).waitFor();
    await employerPage.getByRole('link', { name: 'Dashboard' }).click();
    await expectNoAxeViolations(employerPage);
    await employerPage.getByRole('link', { name: JOB.title }).click();
    await expect(getVisibleText(employerPage, 'No applicants yet')).toBeVisible();

    const seekerEmail = createEmail();
    const seekerPage = await openPage('/jobs', { viewport, colorScheme: 'dark' });
    await expect(getVisibleText(seekerPage, '₦250,000 – ₦400,000 / month')).toBeVisible();
    await expectNoAxeViolations(seekerPage);
    await seekerPage.getByRole('link', { name: JOB.title }).click();
    await expect(getVisibleText(seekerPage, JOB.description)).toBeVisible();
    await expectNoAxeViolations(seekerPage);
    await clickButton(seekerPage, 'Apply');
    await signUp(seekerPage, server, seekerEmail, 'Job seeker');
    await fillField(seekerPage, 'Full name', 'Adaeze Okafor');
    await expectNoAxeViolations(seekerPage);
    await clickButton(seekerPage, 'Save profile');
    await writeResume(seekerPage);
    await fillField(seekerPage, 'Cover note', 'I can start next week.');
    await expectNoAxeViolations(seekerPage);
    await clickButton(seekerPage, 'Send application');
    await clickButton(seekerPage, 'Done');
    await clickButton(seekerPage, 'Applied');
    await seekerPage.getByRole('link', { name: 'View application' }).click();
    await expect(getVisibleText(seekerPage, 'Submitted')).toBeVisible();

    await employerPage.getByRole('link', { name: 'Adaeze Okafor' }).click();
    await expect(getVisibleText(employerPage, 'I can start next week.')).toBeVisible();
    await expectNoAxeViolations(employerPage);
    await clickButton(employerPage, 'Shortlist');
    await clickButton(employerPage, 'Move');

    await expect(getVisibleText(seekerPage, 'Shortlisted')).toBeVisible();
    await expectNoAxeViolations(seekerPage);
    await expect
      .poll(() => server.smtp.getMessages(seekerEmail).at(-1).subject)
      .toBe(`Shortlisted: ${JOB.title}`);
  });
}
