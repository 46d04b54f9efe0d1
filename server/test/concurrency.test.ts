import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { applyToJob, COMPANY, createSeeker, signIn } from '../../test/builders';
import { createApplication, createDesk } from '../../test/desk-builders';
import { signInOperator } from '../../test/trust-builders';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { operator } = (await signInOperator(server)).api;
const reason = 'Asked applicants for money at the venue.';

async function countBlockedQueries() {
  const { rows } = await sql`
    select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`.execute(server.db);
  return rows.length;
}

/**
 * Makes `requests` overlap: each starts once the one before it is blocked by a lock on the job's
 * row, or by an earlier request. Returns 'OK' or the error code of each.
 */
async function overlapRequests(jobId, requests) {
  const results = [];
  await server.db.transaction().execute(async (db) => {
    await db.selectFrom('jobs').where('id', '=', jobId).select('id').forNoKeyUpdate().execute();
    for (const sendRequest of requests) {
      results.push(
        sendRequest().then(
          () => 'OK',
          (error) => error.data.code,
        ),
      );
      await expect.poll(countBlockedQueries, { interval: 5, timeout: 10_000 }).toBe(results.length);
    }
  });
  return Promise.all(results);
}

test('a job and its company are saved at the same time', async () => {
  const { employer, jobId } = await createDesk(server);

  const results = await overlapRequests(jobId, [
    () => employer.api.jobs.update.mutate({ id: jobId, title: 'Cashier' }),
    () => employer.api.companies.save.mutate({ ...COMPANY, name: 'Renamed Foods' }),
  ]);

  expect(results).toEqual(['OK', 'OK']);
});

test('a company is marked as fraud while its owner deletes the account', async () => {
  const { employer, jobId } = await createDesk(server);

  const results = await overlapRequests(jobId, [
    () => employer.api.account.delete.mutate(),
    () => operator.markFraud.mutate({ id: employer.companyId, reason }),
  ]);

  expect(results).toEqual(['OK', 'OK']);
});

test("an edit that waits for the account's deletion does not write its text back", async () => {
  const { employer, jobId } = await createDesk(server);

  await overlapRequests(jobId, [
    () => employer.api.account.delete.mutate(),
    () => employer.api.jobs.update.mutate({ id: jobId, title: 'Cashier' }),
  ]);

  expect((await server.guest.api.jobs.get.query({ id: jobId })).title).toBe('Deleted job');
});

test('a seeker applies while the employer deletes the account', async () => {
  const { employer, jobId } = await createDesk(server);
  const seeker = await createSeeker(server);

  const results = await overlapRequests(jobId, [
    () => applyToJob(seeker, jobId),
    () => employer.api.account.delete.mutate(),
  ]);

  expect(results).toEqual([expect.stringMatching(/^(OK|CONFLICT)$/), 'OK']);
});

test("a message that waits for its recipient's deletion is refused", async () => {
  const { employer, jobId, seeker, id } = await createApplication(server);

  const results = await overlapRequests(jobId, [
    () => employer.api.account.delete.mutate(),
    () => seeker.api.messages.send.mutate({ applicationId: id, body: 'Good morning.' }),
  ]);

  expect(results).toEqual(['OK', 'FORBIDDEN']);
});

test("a company that is created while its owner's deletion waits is erased", async () => {
  const user = await signIn(server);
  await user.api.auth.chooseRole.mutate({ role: 'employer' });
  let deletion;

  const company = await server.db.transaction().execute(async (db) => {
    const row = await db
      .insertInto('companies')
      .values({ ...COMPANY, ownerUserId: user.id })
      .returning('id')
      .executeTakeFirstOrThrow();
    deletion = user.api.account.delete.mutate();
    await expect.poll(countBlockedQueries, { interval: 5 }).toBe(1);
    return row;
  });
  await deletion;

  await expect(server.guest.api.companies.get.query(company)).rejects.toThrow(/could not find/);
});
