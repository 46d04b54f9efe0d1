import { sql } from 'kysely';
import { expect, test } from 'vitest';
import {
  addApplicant,
  createApplication,
  createDesk,
  INVITATION,
  QUESTIONS,
} from '../../test/desk-builders';
import {
  getApplication,
  listApplicantIds,
  listNotices,
  sendPendingRejections,
  setStage,
} from './support/desk';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

const TABLES = [
  'applications',
  'application_events',
  'applicant_rankings',
  'applicant_notes',
  'interviews',
  'pending_rejections',
  'notices',
];

/** Creates an application in which both sides have typed `marker` wherever they can. */
async function createMarkedApplication(marker) {
  const application = await createApplication(server, {
    job: { requirements: marker, questions: [{ ...QUESTIONS.software, text: marker }] },
    profile: { fullName: marker },
    resume: { skills: [marker, 'Excel', 'Sage'] },
    answers: { software: marker },
    coverNote: marker,
  });
  const { employer, seeker, id } = application;
  await employer.api.desk.saveNote.mutate({ id, text: marker });
  await setStage(application, 'shortlisted', marker);
  await employer.api.applications.invite.mutate({ ...INVITATION, id, message: marker });
  await seeker.api.applications.answerInvitation.mutate({
    id,
    sequence: 0,
    response: 'reschedule',
    note: marker,
  });
  await setStage(application, 'rejected', marker);
  return application;
}

async function findTablesWith(marker, tables = TABLES) {
  const matches = [];
  for (const table of tables) {
    const { rows } =
      await sql`select 1 from ${sql.table(table)} as entry where entry::text ~* ${marker}`.execute(
        server.db,
      );
    if (rows.length > 0) matches.push(table);
  }
  return matches;
}

test.each([
  ['seeker', 'zebrawood'],
  ['employer', 'quillback'],
])('deleting the %s erases what both sides typed in the application', async (role, marker) => {
  const application = await createMarkedApplication(marker);
  expect(await findTablesWith(marker)).toEqual(TABLES);

  await application[role].api.account.delete.mutate();

  expect(await findTablesWith(marker)).toEqual([]);
});

test("deleting the employer erases the job's questions", async () => {
  const { employer } = await createDesk(server, {
    questions: [{ ...QUESTIONS.software, text: 'Marlinspike?' }],
  });

  await employer.api.account.delete.mutate();

  expect(await findTablesWith('marlinspike', ['jobs'])).toEqual([]);
});

test('a deleted seeker stays in the list with a stage and no name', async () => {
  const { employer, seeker, id, jobId } = await createApplication(server);
  await setStage({ employer, id }, 'shortlisted');

  await seeker.api.account.delete.mutate();

  expect(
    (await employer.api.applications.forJob.query({ jobId, sort: 'fit' })).items,
  ).toMatchObject([{ id, stage: 'shortlisted', fullName: null }]);
});

test('a deleted seeker is "Deleted user" in the CSV', async () => {
  const { employer, seeker, jobId } = await createApplication(server);

  await seeker.api.account.delete.mutate();

  expect(await (await employer.fetch(`/api/jobs/${jobId}/applicants.csv`)).text()).toContain(
    '"Deleted user",,,"Submitted"',
  );
});

test('a note about a deleted seeker is refused', async () => {
  const { employer, seeker, id } = await createApplication(server);
  await seeker.api.account.delete.mutate();

  expect((await getRefusal(employer.api.desk.saveNote.mutate({ id, text: 'Ada' }))).code).toBe(
    'CONFLICT',
  );
});

test('the others in a pending rejection keep its message when one seeker is deleted', async () => {
  const { employer, seeker, jobId } = await createApplication(server);
  const other = await addApplicant(server, jobId);
  await employer.api.desk.moveApplicants.mutate({
    jobId,
    filter: {},
    stage: 'rejected',
    message: 'Sorry',
  });

  await seeker.api.account.delete.mutate();
  await sendPendingRejections(server);

  expect((await getApplication(other.seeker, other.id)).events.at(-1).message).toBe('Sorry');
});

test('a bulk move succeeds while its applicants delete their accounts', async () => {
  const desk = await createDesk(server);
  const applicants = await Promise.all([1, 2, 3, 4].map(() => addApplicant(server, desk.jobId)));

  await Promise.all([
    desk.employer.api.desk.moveApplicants.mutate({
      jobId: desk.jobId,
      filter: {},
      stage: 'reviewed',
    }),
    ...applicants.map(({ seeker }) => seeker.api.account.delete.mutate()),
  ]);

  expect(await listApplicantIds(desk, { stages: ['reviewed'] })).toHaveLength(4);
});

test('deleting the employer tells an open applicant without naming the company or the job', async () => {
  const { employer, seeker } = await createApplication(server);

  await employer.api.account.delete.mutate();

  const notices = await listNotices(seeker);
  expect(notices).toMatchObject([{ title: 'A job that you applied for has closed' }]);
  expect(JSON.stringify(notices)).not.toMatch(/Foods|Accountant/);
});

test('deleting the employer does not tell a seeker who had withdrawn', async () => {
  const { employer, seeker, id } = await createApplication(server);
  await seeker.api.applications.withdraw.mutate({ id });

  await employer.api.account.delete.mutate();

  expect(await listNotices(seeker)).toEqual([]);
});
