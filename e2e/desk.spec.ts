import { addMilliseconds, DAY_MS, formatDate, getLagosDate } from '@portal/domain/dates';
import { openDatabase } from '@portal/server/db/connection';
import { createLogger } from '@portal/server/services/logger';
import { sql } from 'kysely';
import { insertApplicants, SCREENED_JOB } from '../dev/demo/generate-applicants';
import { createApplication, createDesk, INVITATION } from '../test/desk-builders';
import {
  test as base,
  chooseOption,
  clickButton,
  DESKTOP,
  expect,
  expectNoAxeViolations,
  fillField,
  getVisibleText,
  PHONE,
} from './fixtures';

const NEXT_WEEK = getLagosDate(addMilliseconds(new Date(), 7 * DAY_MS));

const test = base.extend({
  db: async ({ server }, provide) => {
    const { db } = await openDatabase(server.infrastructure.databaseUrl, createLogger('error'));
    await provide(db);
    await db.destroy();
  },

  /** Opens the desk of a new copy of the demo's job, which has `applicantCount` applicants. */
  openDesk: async ({ server, db, openPage }, provide) => {
    await provide(async (applicantCount, viewport) => {
      const { employer, jobId } = await createDesk(server, SCREENED_JOB);
      await insertApplicants({ db, clock: { now: () => new Date() } }, jobId, applicantCount);
      const page = await openPage(`/employer/jobs/${jobId}/applicants`, {
        user: employer,
        viewport,
      });
      await expect(getTab(page, `Active ${applicantCount}`)).toBeVisible();
      const listApplicants = async (filter) =>
        (await employer.api.applications.forJob.query({ jobId, sort: 'fit', ...filter })).items;
      return { page, listApplicants };
    });
  },
});

function getTab(page, name) {
  return page.getByRole('tab', { name, exact: true });
}

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

async function rejectAll(page, count) {
  await page.getByRole('checkbox', { name: `Select all ${count}` }).press('Space');
  await clickButton(page, `Move ${count} to…`);
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await page.getByRole('radio', { name: 'Closer matches' }).click();
  await clickButton(page.getByRole('dialog'), 'Reject');
  await expect(getTab(page, `Rejected ${count}`)).toBeVisible();
}

/** The production server has the real clock, so this makes its rejections and their tasks due. */
async function skipUndoPeriod(db) {
  await sql`update pending_rejections set due_at = due_at - interval '1 minute'`.execute(db);
  await sql`update pgboss.job set start_after = now() where name = 'send-due-rejections'`.execute(
    db,
  );
}

/** Returns the number of seekers who received each sequence of notices. */
async function countNoticeSequences(db) {
  const { rows } = await sql`
    select titles, count(*)::integer from (
      select string_agg(split_part(title, ':', 1), ', ' order by notices.id) as titles
      from notices join applications on seeker_id = user_id group by user_id
    ) as seekers group by titles`.execute(db);
  return Object.fromEntries(rows.map(({ titles, count }) => [titles, count]));
}

test('a recruiter answers 500 applicants, and each hears once of each change that stood', async ({
  db,
  openDesk,
}) => {
  const { page, listApplicants } = await openDesk(500, DESKTOP);
  const bestMatches = (await listApplicants({ mustHaves: 'met', keyword: 'excel' })).slice(0, 10);

  await chooseOption(page, 'Must-haves', 'Meets must-haves');
  await fillField(page, 'Search resumes', 'excel');
  await expect(page).toHaveURL(/keyword=excel/);
  await page.keyboard.press('Enter');
  for (const { fullName } of bestMatches) {
    await expect(getHeading(page, fullName)).toBeVisible();
    await page.keyboard.press('s');
  }
  await expect(getTab(page, 'Shortlisted 10')).toBeVisible();
  await expectNoAxeViolations(page);

  await fillField(page, 'Search resumes', '');
  await clickButton(page, 'Must-haves: Meets must-haves');
  await clickButton(page, 'Clear');
  await getTab(page, 'Submitted 490').click();
  await rejectAll(page, 490);
  await clickButton(page, 'Undo');
  await rejectAll(page, 490);

  await getTab(page, 'Shortlisted 10').click();
  await clickButton(page, 'Invite to interview');
  await page.getByLabel('Date', { exact: true }).fill(NEXT_WEEK);
  await expect(page.getByRole('dialog')).toContainText(formatDate(NEXT_WEEK));
  await chooseOption(page, 'Time \\(WAT\\)', '10:30 am');
  await fillField(page, 'Address', INVITATION.address);
  await expectNoAxeViolations(page);
  await clickButton(page, 'Send invitation');
  await expect(getTab(page, 'Interview 1')).toBeVisible();

  await skipUndoPeriod(db);
  await expect
    .poll(() => countNoticeSequences(db))
    .toEqual({
      'An answer to your application': 490,
      Shortlisted: 9,
      'Shortlisted, Interview invitation': 1,
    });
  expect(await listApplicants({ stages: ['shortlisted', 'interview'] })).toMatchObject(
    bestMatches.map(({ id }) => ({ id })),
  );
});

test('the next applicant shows while the network gives no answer', async ({ openDesk }) => {
  const { page, listApplicants } = await openDesk(5, DESKTOP);
  const [first, second] = await listApplicants();
  await expect(getHeading(page, first.fullName)).toBeVisible();
  await page.route('**/api/**', () => undefined);

  await page.keyboard.press('j');

  await expect(getHeading(page, second.fullName)).toBeVisible();
});

test('the keys continue past the first page', async ({ openDesk }) => {
  const { page } = await openDesk(25, DESKTOP);
  const lastRow = page.getByRole('link', { name: /must-haves/ }).nth(24);

  // The list mounts further rows only when the browser is idle, so the presses have an interval.
  await expect(async () => {
    await page.keyboard.press('j');
    expect(await lastRow.and(page.locator('[aria-current="true"]')).count()).toBe(1);
  }).toPass({ intervals: [100], timeout: 60_000 });

  await expect(lastRow).toBeInViewport();
});

test('a letter that is typed in a note is not a shortcut', async ({ openDesk }) => {
  const { page, listApplicants } = await openDesk(2, DESKTOP);

  await page.getByRole('textbox', { name: 'Private note' }).pressSequentially('strong');
  await clickButton(page, 'Save note');

  await expect(getVisibleText(page, 'Note saved')).toBeVisible();
  expect(await listApplicants({ stages: ['submitted'] })).toHaveLength(2);
});

test('the desk and its chart are accessible on a phone', async ({ openDesk }) => {
  const { page } = await openDesk(5);
  await expectNoAxeViolations(page);

  await clickButton(page, 'Chart and download');
  await clickButton(page, 'Chart');

  await expect(getHeading(page, 'Applications each day')).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the chart fits a phone at 200% zoom', async ({ server, openPage }) => {
  const { employer, jobId } = await createDesk(server);
  const viewport = { ...PHONE, width: PHONE.width / 2 };

  const page = await openPage(`/employer/jobs/${jobId}/statistics`, { user: employer, viewport });

  const { x, width } = await getHeading(page, 'Views each day').boundingBox();
  expect(x + width).toBeLessThan(viewport.width);
});

test('an employer adds a ready question as a must-have', async ({ server, openPage }) => {
  const { employer, jobId } = await createDesk(server);
  const page = await openPage(`/employer/jobs/${jobId}/edit`, { user: employer });

  await clickButton(page, 'Years of experience');
  await page.getByRole('checkbox', { name: 'This is a must-have' }).click();
  await clickButton(page, 'Save changes');
  await expect(getVisibleText(page, 'Enter a lowest or a highest number')).toBeVisible();
  await expectNoAxeViolations(page);
  await fillField(page, 'At least', '3');
  await clickButton(page, 'Save changes');

  await expect(getVisibleText(page, 'Job saved')).toBeVisible();
  expect((await employer.api.jobs.get.query({ id: jobId })).questions).toMatchObject([
    { type: 'number', isMustHave: true, minimum: 3 },
  ]);
});

test("a seeker's acceptance shows on the recruiter's open screen", async ({ server, openPage }) => {
  const { employer, seeker, id } = await createApplication(server);
  await employer.api.applications.invite.mutate({ ...INVITATION, id, date: NEXT_WEEK });
  const employerPage = await openPage(`/employer/applicants/${id}`, { user: employer });
  const seekerPage = await openPage(`/applications/${id}`, { user: seeker });
  await expect(getVisibleText(seekerPage, 'Viewed by the employer')).toBeVisible();
  await expectNoAxeViolations(seekerPage);

  await clickButton(seekerPage, 'Accept interview');

  await expect(getVisibleText(employerPage, 'Accepted')).toBeVisible();
});
