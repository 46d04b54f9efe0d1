import { readdir } from 'node:fs/promises';
import { DAY_MS } from '@portal/domain/dates';
import { describe, expect, test } from 'vitest';
import { createResume, createSeeker, signIn, uploadFile } from '../../test/builders';
import { createDesk } from '../../test/desk-builders';
import { deleteExpiredDataTask } from '../src/features/account/retention-task';
import { notify } from '../src/features/notices/notify';
import { findMarker } from './support/marker-search';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

test('the daily cleanup removes orphaned files and keeps referenced ones', async () => {
  const seeker = await createSeeker(server);
  const [orphanKey, pdfKey] = await Promise.all([
    uploadFile(seeker, 'resume'),
    uploadFile(seeker, 'resume'),
  ]);
  await createResume(seeker, { pdfKey });
  server.clock.advance(8 * DAY_MS);

  await server.runTask(deleteExpiredDataTask);

  expect(await readdir(server.filesDirectory)).not.toContain(orphanKey);
  expect((await seeker.fetch(`/api/files/resume/${pdfKey}`)).status).toBe(200);
});

test('the daily cleanup removes old codes and sessions', async () => {
  const user = await signIn(server);
  await user.api.auth.sendCode.mutate({ email: user.email });
  server.clock.advance(91 * DAY_MS);

  await server.runTask(deleteExpiredDataTask);

  expect(
    await server.db.selectFrom('sessions').select('id').where('userId', '=', user.id).execute(),
  ).toEqual([]);
  expect(await findMarker(server, user.email)).toEqual(['users']);
});

test('the daily cleanup keeps a notice, however old', async () => {
  const { id: userId } = await signIn(server);
  await notify(server.context, [
    { userId, category: 'account', title: 'Retained', body: '', path: '/' },
  ]);
  server.clock.advance(1_000 * DAY_MS);

  await server.runTask(deleteExpiredDataTask);

  expect(
    await server.db.selectFrom('notices').select('title').where('userId', '=', userId).execute(),
  ).toEqual([{ title: 'Retained' }]);
});

describe('job views', () => {
  /** Creates a job with two views on 1 March and one just after midnight in Lagos. */
  async function createViewedJob() {
    const [desk, seeker] = await Promise.all([createDesk(server), createSeeker(server)]);
    await server.guest.api.jobs.get.query({ id: desk.jobId });
    await seeker.api.jobs.get.query({ id: desk.jobId });
    server.clock.set('2027-03-02T00:30+01:00');
    await seeker.api.jobs.get.query({ id: desk.jobId });
    return desk;
  }

  test('keep their total and their daily counts through the daily cleanup', async () => {
    const { employer, jobId } = await createViewedJob();

    await server.runTask(deleteExpiredDataTask);
    await server.runTask(deleteExpiredDataTask);

    expect(await employer.api.desk.statistics.query({ jobId })).toMatchObject({
      viewCount: 3,
      days: [
        { day: '2027-03-01', viewCount: 2 },
        { day: '2027-03-02', viewCount: 1 },
      ],
    });
  });

  test("keep only the current day's viewer hashes", async () => {
    const { jobId } = await createViewedJob();

    await server.runTask(deleteExpiredDataTask);

    expect(
      await server.db.selectFrom('jobViews').select('day').where('jobId', '=', jobId).execute(),
    ).toEqual([{ day: '2027-03-02' }]);
  });
});
