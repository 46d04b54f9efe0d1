import { DAY_MS } from '@portal/domain/dates';
import { expect, test } from 'vitest';
import { createEmployer, createSeeker, JOB, publishJob } from '../../test/builders';
import { closeExpiredJobsTask } from '../src/features/jobs/close';
import { openLiveSocket } from './support/live-socket';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const employer = await createEmployer(server);
const { jobs } = employer.api;

async function getFeedIds(filter = {}) {
  return (await server.guest.api.jobs.feed.query(filter)).items.map(({ id }) => id);
}

test('publishing an empty draft names every missing field', async () => {
  const { id } = await jobs.create.mutate({});

  expect(Object.keys((await getRefusal(jobs.publish.mutate({ id }))).fieldErrors)).toEqual([
    'title',
    'discipline',
    'state',
    'city',
    'description',
  ]);
});

test.each([
  ['description', { description: 'x'.repeat(99) }],
  ['salaryMaxNgn', { salaryMinNgn: 200_000, salaryMaxNgn: 199_999 }],
  ['deadline', { deadline: '2027-02-28' }],
])('publishing refuses an invalid %s', async (field, fields) => {
  expect(Object.keys((await getRefusal(publishJob(employer, fields))).fieldErrors)).toEqual([
    field,
  ]);
});

test('a refused edit leaves an open job unchanged', async () => {
  const { id } = await publishJob(employer);

  await getRefusal(jobs.update.mutate({ id, title: 'Changed', description: 'Too short' }));

  expect(await jobs.get.query({ id })).toMatchObject({
    title: JOB.title,
    description: JOB.description,
  });
});

test('a repeated create makes one job', async () => {
  const [first, second] = await Promise.all(
    [1, 2].map(() => jobs.create.mutate({ ...JOB, requestId: 'repeated' })),
  );

  expect(second.id).toBe(first.id);
});

test('a duplicate is a draft with the same content', async () => {
  const { id } = await publishJob(employer);

  expect(await jobs.duplicate.mutate({ id })).toMatchObject({
    ...JOB,
    status: 'draft',
    publishedAt: null,
  });
});

test('reopening keeps the publication time', async () => {
  const { id, publishedAt } = await publishJob(employer);
  await jobs.close.mutate({ id });
  server.clock.advance(DAY_MS);

  expect(await jobs.reopen.mutate({ id })).toMatchObject({ status: 'open', publishedAt });
});

test('a job leaves the feed at midnight in Lagos after its deadline', async () => {
  const { id } = await publishJob(employer, { deadline: '2027-03-01' });

  server.clock.set('2027-03-01T22:59:59Z');
  expect(await getFeedIds()).toContain(id);
  server.clock.set('2027-03-01T23:00:00Z');
  expect(await getFeedIds()).not.toContain(id);
});

test('the daily task closes only expired jobs', async () => {
  const expired = await publishJob(employer, { deadline: '2027-03-01' });
  const current = await publishJob(employer, { deadline: '2027-03-02' });
  server.clock.advance(DAY_MS);

  await server.runTask(closeExpiredJobsTask);

  const rows = await server.db
    .selectFrom('jobs')
    .select('status')
    .where('id', 'in', [expired.id, current.id])
    .orderBy('id')
    .execute();
  expect(rows).toEqual([{ status: 'closed' }, { status: 'open' }]);
});

test('a job cannot be reopened after its deadline', async () => {
  const { id } = await publishJob(employer, { deadline: '2027-03-01' });
  server.clock.advance(DAY_MS);

  expect((await getRefusal(jobs.reopen.mutate({ id }))).fieldErrors.deadline).toMatch(/has passed/);
});

test('the state filter matches other states and nationwide jobs', async () => {
  await publishJob(employer);
  const alsoInYobe = await publishJob(employer, { otherStates: ['YO'] });
  const nationwide = await publishJob(employer, { isNationwide: true });

  expect(await getFeedIds({ state: 'YO' })).toEqual([nationwide.id, alsoInYobe.id]);
});

test('paging neither repeats nor skips a job while others are published', async () => {
  const filter = { discipline: 'legal' };
  const expectedIds = [];
  for (let count = 0; count < 25; count++)
    expectedIds.unshift((await publishJob(employer, filter)).id);

  const firstPage = await jobs.feed.query(filter);
  await publishJob(employer, filter);

  expect([
    ...firstPage.items.map(({ id }) => id),
    ...(await getFeedIds({ ...filter, cursor: firstPage.nextCursor })),
  ]).toEqual(expectedIds);
});

test('feed changes report new and closed jobs', async () => {
  const filter = { discipline: 'media' };
  const { id } = await publishJob(employer, filter);
  await publishJob(employer, filter);
  await jobs.close.mutate({ id });

  expect(await jobs.feedChanges.query({ ...filter, jobIds: [id] })).toEqual({
    newJobCount: 1,
    closedJobIds: [id],
  });
});

test("a guest's live connection hears only that the feed changed", async () => {
  const { topics } = await openLiveSocket(server);

  await publishJob(employer);

  await expect.poll(() => topics).toEqual(['jobs.feedChanges']);
});

test('a view counts once a viewer a day, and never for the owner', async () => {
  const { id } = await publishJob(employer);
  const seeker = await createSeeker(server);
  for (const viewer of [seeker, seeker, server.guest, server.guest, employer])
    await viewer.api.jobs.get.query({ id });
  server.clock.advance(DAY_MS);
  await seeker.api.jobs.get.query({ id });

  expect((await jobs.get.query({ id })).viewCount).toBe(3);
});
