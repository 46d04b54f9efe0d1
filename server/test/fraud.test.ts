import { expect, test } from 'vitest';
import {
  applyToJob,
  createEmployer,
  createResume,
  createSeeker,
  publishJob,
  signIn,
  uploadFile,
} from '../../test/builders';
import { createOutreach } from '../../test/candidate-builders';
import { signInOperator } from '../../test/trust-builders';
import { findJobAppearances } from './support/job-visibility';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { operator } = (await signInOperator(server)).api;
const reason = 'Asked applicants for money at the venue.';

async function createFraudster() {
  const { employer, seeker: contactedSeeker } = await createOutreach(server);
  const job = await publishJob(employer, { title: `Brand Ambassador ${employer.id}` });
  const applicant = await createSeeker(server);
  const pdfKey = await uploadFile(applicant, 'resume');
  const application = await applyToJob(applicant, job.id, {
    resumeId: (await createResume(applicant, { pdfKey })).id,
  });
  return { employer, job, application, pdfKey, seekers: [applicant, contactedSeeker] };
}

async function getWarningSubjects(seekers) {
  await server.drainTasks();
  return seekers.map(({ email }) =>
    server.smtp
      .getMessages(email)
      .map(({ subject }) => subject)
      .filter((subject) => /^(Warning|Correction)/.test(subject)),
  );
}

test('a takedown for fraud warns each applicant and contact once', async () => {
  const { employer, seekers } = await createFraudster();

  await operator.markFraud.mutate({ id: employer.companyId, reason });
  await operator.markFraud.mutate({ id: employer.companyId, reason });

  expect(await getWarningSubjects(seekers)).toEqual(
    Array(2).fill(['Warning: we removed Ìlera Foods for fraud']),
  );
});

test("a takedown for fraud ends access to applicants' data and hides the jobs", async () => {
  const { employer, job, application, pdfKey } = await createFraudster();

  await operator.markFraud.mutate({ id: employer.companyId, reason });

  expect((await getRefusal(employer.api.applications.get.query(application))).message).toContain(
    reason,
  );
  expect((await employer.fetch(`/api/files/resume/${pdfKey}`)).status).toBe(403);
  expect(await findJobAppearances(server, job)).toEqual([]);
});

test('a company that deleted itself can be found and marked as fraud', async () => {
  const { employer, seekers } = await createFraudster();
  await employer.api.account.delete.mutate();
  expect(await operator.lookUp.query({ text: 'ilera' })).toContainEqual(
    expect.objectContaining({ companyId: employer.companyId, email: null }),
  );

  await operator.markFraud.mutate({ id: employer.companyId, reason });

  expect(await getWarningSubjects(seekers)).toEqual(
    Array(2).fill(['Warning: we removed Ìlera Foods for fraud']),
  );
  expect((await getRefusal(signIn(server, employer.email))).code).toBe('FORBIDDEN');
});

test('restoring a company returns its access and corrects the warning', async () => {
  const { employer, application, seekers } = await createFraudster();
  await operator.markFraud.mutate({ id: employer.companyId, reason });

  await operator.restoreCompany.mutate({ id: employer.companyId, reason: 'Mistaken identity.' });

  expect((await employer.api.applications.get.query(application)).id).toBe(application.id);
  expect((await getWarningSubjects(seekers))[0]).toContain('Correction: Ìlera Foods is restored');
});

test('a suspended address cannot sign up again after deletion, even with a tag', async () => {
  const seeker = await createSeeker(server);
  await operator.suspendAccount.mutate({ id: seeker.id, reason: 'Abuse.' });
  await seeker.api.account.delete.mutate();

  expect((await getRefusal(signIn(server, seeker.email.replace('@', '+new@')))).message).toMatch(
    /was suspended/,
  );
});

test('an operator can unblock the address of a deleted account', async () => {
  const seeker = await createSeeker(server);
  await operator.suspendAccount.mutate({ id: seeker.id, reason: 'Abuse.' });
  await seeker.api.account.delete.mutate();
  const block = await operator.addressBlock.query({ email: seeker.email.toUpperCase() });

  await operator.unblockAddress.mutate({ id: block.id, reason: 'Appeal accepted.' });

  expect((await signIn(server, seeker.email)).email).toBe(seeker.email);
  expect((await operator.log.query({})).items[0]).toMatchObject({
    subject: '',
    reason: 'Appeal accepted.',
  });
});

test('the address of an existing suspended account is not offered for unblocking', async () => {
  const seeker = await createSeeker(server);

  await operator.suspendAccount.mutate({ id: seeker.id, reason: 'Abuse.' });

  expect(await operator.addressBlock.query({ email: seeker.email })).toBeNull();
});

test('suspending an account hides its jobs until it is restored', async () => {
  const employer = await createEmployer(server);
  const { id } = await publishJob(employer);

  await operator.suspendAccount.mutate({ id: employer.id, reason: 'Spam.' });
  expect((await getRefusal(server.guest.api.jobs.get.query({ id }))).code).toBe('NOT_FOUND');
  await operator.restoreAccount.mutate({ id: employer.id, reason: 'Appeal accepted.' });
  expect((await server.guest.api.jobs.get.query({ id })).status).toBe('open');
});
