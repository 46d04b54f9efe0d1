import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@portal/domain/dates';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createSeeker, signIn } from '../../test/builders';
import { signInOperator } from '../../test/trust-builders';
import { deleteExpiredDataTask } from '../src/features/account/retention-task';
import { openLiveSocket } from './support/live-socket';
import { createMarkedAccounts } from './support/marked-accounts';
import { findMarker } from './support/marker-search';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function createScenario(prefix) {
  const markers = { seekerMarker: `${prefix}seekmark`, employerMarker: `${prefix}hiremark` };
  return {
    ...markers,
    ...(await createMarkedAccounts(server, await signInOperator(server), markers)),
  };
}

async function deleteAccount(user) {
  await user.api.account.delete.mutate();
  await server.drainTasks();
}

test('deleting a seeker leaves nothing that they typed in any table or file', async () => {
  const { seeker, employer, seekerMarker, applicationId } = await createScenario('alpha');
  expect(await findMarker(server, seekerMarker)).toEqual(
    expect.arrayContaining(['applications', 'messages', 'notices', 'resumes', 'file store']),
  );

  await deleteAccount(seeker);

  expect(await findMarker(server, seekerMarker)).toEqual([]);
  expect(await findMarker(server, '8098765432')).toEqual([]);
  expect(
    (await employer.api.applications.forJob.query({ jobId: employer.jobId })).items,
  ).toMatchObject([{ id: applicationId }]);
});

test("deleting an employer leaves only the company's name, as evidence", async () => {
  const { employer, employerMarker } = await createScenario('bravo');

  await deleteAccount(employer);

  expect(await findMarker(server, employerMarker)).toEqual(['deleted_companies']);
  expect(await findMarker(server, employer.email)).toEqual([]);
  expect(await readdir(server.filesDirectory)).not.toContain(employer.logoKey);
  expect((await server.guest.api.jobs.get.query({ id: employer.jobId })).status).toBe('closed');
});

test('reports and what was reported outlive both accounts by 90 days', async () => {
  const { seeker, employer, seekerMessageId, employerMessageId, seekerMarker } =
    await createScenario('charlie');
  await seeker.api.trust.report.mutate({
    target: 'message',
    targetId: employerMessageId,
    reason: 'fake',
    details: seekerMarker,
  });
  await employer.api.trust.report.mutate({
    target: 'message',
    targetId: seekerMessageId,
    reason: 'abusive',
  });
  await deleteAccount(seeker);
  await deleteAccount(employer);

  server.clock.advance(90 * DAY_MS);
  await server.runTask(deleteExpiredDataTask);
  expect(await findMarker(server, 'charlie')).toEqual(['deleted_companies', 'reports']);
  server.clock.advance(DAY_MS);
  await server.runTask(deleteExpiredDataTask);
  expect(await findMarker(server, 'charlie')).toEqual([]);
});

test('deletion ends the token and its WebSocket', async () => {
  const seeker = await createSeeker(server);
  const { closeCode } = await openLiveSocket(server, seeker);

  await deleteAccount(seeker);

  expect(await closeCode).toBe(4401);
  expect(await seeker.api.auth.me.query()).toBeNull();
});

test('a deleted address can sign up afresh', async () => {
  const seeker = await createSeeker(server);
  await deleteAccount(seeker);

  expect(await (await signIn(server, seeker.email)).api.auth.me.query()).toMatchObject({
    role: null,
    name: '',
  });
});

test("a seeker's download has their data and none of the employer's notes", async () => {
  const { seeker, seekerMarker, employerMarker } = await createScenario('delta');

  const text = await (await seeker.fetch('/api/account/export')).text();

  expect(JSON.parse(text)).toMatchObject({
    profile: [{ fullName: seekerMarker }],
    resumes: [{ title: seekerMarker }],
    applications: [{ coverNote: seekerMarker }],
    conversations: [{ companyName: employerMarker }, { companyName: employerMarker }],
    blockedCompanies: [],
  });
  expect(text).not.toContain(`${employerMarker} on ${seekerMarker}`);
});

test("a suspended employer's download has their data and nothing about seekers", async () => {
  const { employer, seekerMarker, employerMarker } = await createScenario('echo');
  await (
    await signInOperator(server)
  ).api.operator.markFraud.mutate({ id: employer.companyId, reason: 'Fraud.' });

  const text = await (await employer.fetch('/api/account/export')).text();

  expect(JSON.parse(text).company).toMatchObject([{ name: employerMarker }]);
  expect(text).not.toContain(seekerMarker);
});

test('every foreign key has an index, so a deletion scans no table', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`.execute(
    server.db,
  );

  expect(rows).toEqual([]);
});
