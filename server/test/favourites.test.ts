import { expect, test } from 'vitest';
import { applyToJob, createEmployer, createSeeker, publishJob } from '../../test/builders';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const employer = await createEmployer(server);

async function createFavourite() {
  const [seeker, job] = await Promise.all([createSeeker(server), publishJob(employer)]);
  await seeker.api.favourites.set.mutate({ jobId: job.id, isFavourite: true });
  return { seeker, favourites: seeker.api.favourites, jobId: job.id };
}

test('saving a job twice keeps one favourite', async () => {
  const { favourites, jobId } = await createFavourite();
  await favourites.set.mutate({ jobId, isFavourite: true });

  expect(await favourites.jobIds.query()).toEqual([jobId]);
});

test('a favourite can be removed', async () => {
  const { favourites, jobId } = await createFavourite();
  await favourites.set.mutate({ jobId, isFavourite: false });

  expect((await favourites.list.query({})).items).toEqual([]);
});

test("a favourite shows the job's status and the application's stage", async () => {
  const { seeker, favourites, jobId } = await createFavourite();
  await applyToJob(seeker, jobId);
  await employer.api.jobs.close.mutate({ id: jobId });

  expect((await favourites.list.query({})).items).toMatchObject([
    { status: 'closed', stage: 'submitted' },
  ]);
});

test('a draft cannot be saved', async () => {
  const { favourites } = await createFavourite();
  const draft = await employer.api.jobs.create.mutate({});

  expect(
    (await getRefusal(favourites.set.mutate({ jobId: draft.id, isFavourite: true }))).code,
  ).toBe('NOT_FOUND');
});
