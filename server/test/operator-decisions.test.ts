import { expect, test } from 'vitest';
import { createSeeker } from '../../test/builders';
import { createDesk } from '../../test/desk-builders';
import { reportJob, requestVerification, signInOperator } from '../../test/trust-builders';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { operator } = (await signInOperator(server)).api;
const reason = 'Checked.';

function listLoggedActions({ employer }) {
  return server.db
    .selectFrom('operatorLog')
    .select('action')
    .where('aboutUserId', '=', employer.id)
    .orderBy('id')
    .execute()
    .then((entries) => entries.map(({ action }) => action));
}

async function countNotices({ employer }) {
  const notices = await server.db
    .selectFrom('notices')
    .select('id')
    .where('userId', '=', employer.id)
    .execute();
  return notices.length;
}

function sendTwice(procedure, input) {
  return Promise.all([procedure.mutate(input), procedure.mutate(input)]);
}

test.each([
  ['takeDownJob', 'releaseJob', ({ jobId }) => jobId, ['take_down_job', 'release_job']],
  [
    'suspendAccount',
    'restoreAccount',
    ({ employer }) => employer.id,
    ['suspend_account', 'restore_account'],
  ],
  [
    'markFraud',
    'restoreCompany',
    ({ employer }) => employer.companyId,
    ['mark_fraud', 'restore_company'],
  ],
])('a repeated %s or %s is recorded once', async (decision, reversal, getId, expectedActions) => {
  const desk = await createDesk(server);

  await sendTwice(operator[decision], { id: getId(desk), reason });
  await sendTwice(operator[reversal], { id: getId(desk), reason });

  expect(await listLoggedActions(desk)).toEqual(expectedActions);
  expect(await countNotices(desk)).toBe(2);
});

test('a repeated verification decision is recorded once', async () => {
  const desk = await createDesk(server);
  const { id } = await requestVerification(desk.employer);

  await sendTwice(operator.decideVerification, { id, reason, isApproved: true });
  await sendTwice(operator.decideVerification, { id, reason, isApproved: false });

  expect(await listLoggedActions(desk)).toEqual(['approve_verification', 'reject_verification']);
  expect(await countNotices(desk)).toBe(2);
});

test('a repeated dismissal is logged once', async () => {
  const desk = await createDesk(server);
  const report = await reportJob(await createSeeker(server), desk.jobId);

  await sendTwice(operator.dismissReport, report);

  expect(await listLoggedActions(desk)).toEqual(['dismiss_report']);
});

test('a repeated decision that resolves a new report is logged', async () => {
  const desk = await createDesk(server);
  await operator.takeDownJob.mutate({ id: desk.jobId, reason });
  await reportJob(await createSeeker(server), desk.jobId);

  await operator.takeDownJob.mutate({ id: desk.jobId, reason });

  expect(await listLoggedActions(desk)).toEqual(['take_down_job', 'take_down_job']);
});
