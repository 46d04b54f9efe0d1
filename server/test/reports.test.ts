import { DAY_MS } from '@portal/domain/dates';
import { expect, onTestFinished, test } from 'vitest';
import { applyToJob, createEmployer, createSeeker, publishJob } from '../../test/builders';
import { createCandidate, createOutreach, OUTREACH_BODY } from '../../test/candidate-builders';
import { createApplication, QUESTIONS } from '../../test/desk-builders';
import { reportJob, signInOperator, verifyCompany } from '../../test/trust-builders';
import { askPaymentQuestionTask } from '../src/features/trust/payment-question';
import { expectJobEverywhere, findJobAppearances } from './support/job-visibility';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const operatorUser = await signInOperator(server);
const { operator } = operatorUser.api;

async function createReportedJob({
  title = 'Clerk',
  reporterCount = 3,
  hasApplied = true,
  accountAgeMs = 3 * DAY_MS,
  isVerified = false,
} = {}) {
  const employer = await createEmployer(server, {
    name: isVerified ? 'Verified Mills' : 'Unverified Mills',
  });
  if (isVerified) await verifyCompany(operatorUser, employer);
  const { id } = await publishJob(employer, { title });
  const seekers = await Promise.all(
    Array.from({ length: reporterCount }, () => createSeeker(server)),
  );
  if (hasApplied) await Promise.all(seekers.map((seeker) => applyToJob(seeker, id)));
  server.clock.advance(accountAgeMs);
  await Promise.all([...seekers, ...seekers].map((seeker) => reportJob(seeker, id)));
  return { employer, job: await employer.api.jobs.get.query({ id }) };
}

async function findReports(companyId) {
  return server.db.selectFrom('reports').selectAll().where('companyId', '=', companyId).execute();
}

test('three reports by established applicants hold the jobs until an operator restores the company', async () => {
  const { job } = await createReportedJob({ title: 'Beekeeper' });
  expect(await findJobAppearances(server, job)).toEqual([]);

  await operator.restoreCompany.mutate({ id: job.companyId, reason: 'The reports were mistaken.' });

  await expectJobEverywhere(server, job);
});

test.each([
  ['two people report twice each', { reporterCount: 2 }],
  ['the reporters never applied', { hasApplied: false }],
  ['the accounts are under three days old', { accountAgeMs: 3 * DAY_MS - 1 }],
  ['the company is verified', { isVerified: true }],
])('jobs are not held when %s', async (_name, options) => {
  expect((await createReportedJob(options)).job.moderation).toBeNull();
});

test('jobs are not held when the board has no operator', async () => {
  const { settings } = server.context;
  const operatorEmails = settings.operatorEmails.splice(0);
  onTestFinished(() => settings.operatorEmails.push(...operatorEmails));

  expect((await createReportedJob()).job.moderation).toBeNull();
});

test('an owner cannot escape a hold by editing, reopening, duplicating or posting again', async () => {
  const {
    employer,
    job: { id },
  } = await createReportedJob();

  expect((await employer.api.jobs.update.mutate({ id, title: 'Edited' })).moderation).toBe(
    'held_for_review',
  );
  await employer.api.jobs.close.mutate({ id });
  expect((await getRefusal(employer.api.jobs.reopen.mutate({ id }))).code).toBe('CONFLICT');
  expect((await getRefusal(employer.api.jobs.duplicate.mutate({ id }))).code).toBe('CONFLICT');
  expect((await publishJob(employer)).moderation).toBe('held_for_review');
});

test('a held company cannot start outreach', async () => {
  const { employer } = await createReportedJob();
  const candidate = await createCandidate(server);

  const refusal = await getRefusal(
    employer.api.messages.send.mutate({ seekerId: candidate.id, body: OUTREACH_BODY }),
  );

  expect(refusal.message).toMatch(/while our team reviews your company/);
});

test('a held company can still write to its applicants', async () => {
  const { employer, job } = await createReportedJob();
  const [application] = (await employer.api.applications.forJob.query({ jobId: job.id })).items;

  const thread = await employer.api.messages.thread.query({ applicationId: application.id });

  expect(thread.sendRefusal).toBeNull();
});

test('a report keeps the text as it was when reported', async () => {
  const { employer, job } = await createReportedJob({ title: 'Original title', reporterCount: 1 });
  await employer.api.jobs.update.mutate({ id: job.id, title: 'Innocent title' });

  expect((await findReports(job.companyId))[0].evidence).toContain('Original title');
});

test("a job's report keeps its screening questions", async () => {
  const { employer, jobId, seeker } = await createApplication(server, {
    job: { questions: [QUESTIONS.shift] },
  });

  await reportJob(seeker, jobId);

  expect((await findReports(employer.companyId))[0].evidence).toContain(QUESTIONS.shift.text);
});

test('a message report holds that message and no other', async () => {
  const { employer, seeker, conversationId } = await createOutreach(server);
  const [message] = (await seeker.api.messages.list.query({ conversationId })).items;
  await seeker.api.messages.send.mutate({ conversationId, body: 'A private reply' });

  await seeker.api.trust.report.mutate({
    target: 'message',
    targetId: message.id,
    reason: 'abusive',
  });

  expect(await findReports(employer.companyId)).toMatchObject([{ evidence: OUTREACH_BODY }]);
});

test('a yes to "Were you asked to pay?" is a report, and closes the question', async () => {
  const { employer, seeker, id: applicationId } = await createApplication(server);
  const isOpen = () => seeker.api.trust.isPaymentQuestionOpen.query({ applicationId });
  expect(await isOpen()).toBe(false);
  await employer.api.applications.setStage.mutate({ id: applicationId, stage: 'interview' });
  expect(await isOpen()).toBe(true);

  await seeker.api.trust.answerPaymentQuestion.mutate({ applicationId, wasAskedToPay: true });

  expect(await isOpen()).toBe(false);
  expect(await findReports(employer.companyId)).toMatchObject([{ reason: 'asked_for_money' }]);
});

test('the payment question is sent once', async () => {
  const { employer, seeker, id } = await createApplication(server);
  await employer.api.applications.setStage.mutate({ id, stage: 'interview' });
  server.clock.advance(4 * DAY_MS);

  await server.runTask(askPaymentQuestionTask);
  await server.runTask(askPaymentQuestionTask);

  expect(
    server.smtp
      .getMessages(seeker.email)
      .filter(({ subject }) => subject === 'Were you asked to pay?'),
  ).toHaveLength(1);
});
