import { expect, test } from 'vitest';
import { COMPANY, createEmployer, JOB, publishJob } from '../../test/builders';
import { reindexJobsTask } from '../src/features/search/index-jobs';
import { startSearchServer } from './support/search';

const { server, employer, searchJobs, findTitles } = await startSearchServer();

async function isKnownWord(word) {
  const query = server.db.selectFrom('searchWords').select('word').where('word', '=', word);
  return (await query.execute()).length > 0;
}

test('a draft is not found', async () => {
  await employer.api.jobs.create.mutate(JOB);

  expect(await findTitles({})).toEqual([]);
});

test('an edit replaces the words that find a job', async () => {
  const { id } = await publishJob(employer, { title: 'Welder' });

  await employer.api.jobs.update.mutate({ id, title: 'Plumber' });

  expect(await findTitles({ keyword: 'plumber' })).toEqual(['Plumber']);
  expect(await findTitles({ keyword: 'welder' })).toEqual([]);
});

test('a closed job is not counted until it is reopened', async () => {
  const { id } = await publishJob(employer);

  await employer.api.jobs.close.mutate({ id });
  expect((await searchJobs({})).count).toBe(0);
  await employer.api.jobs.reopen.mutate({ id });
  expect((await searchJobs({})).count).toBe(1);
});

test("a company's new name finds its jobs", async () => {
  const owner = await createEmployer(server, { name: 'Kainji Mills' });
  await publishJob(owner);

  await owner.api.companies.save.mutate({ ...COMPANY, name: 'Jebba Mills' });

  expect(await findTitles({ keyword: 'jebba mills' })).toEqual([JOB.title]);
});

test('a word stays known until the last job that uses it closes', async () => {
  const first = await publishJob(employer, { title: 'Welder' });
  const second = await publishJob(employer, { title: 'Welder' });

  await employer.api.jobs.close.mutate({ id: first.id });
  expect(await isKnownWord('welder')).toBe(true);
  await employer.api.jobs.close.mutate({ id: second.id });
  expect(await isKnownWord('welder')).toBe(false);
});

test('a description that is one word of the greatest length is indexed', async () => {
  const description = 'ẹ𠀀'.repeat(10_000);

  await publishJob(employer, { description });

  expect(await findTitles({ keyword: description.slice(0, 250) })).toEqual([JOB.title]);
});

test('a search returns the same card as the feed', async () => {
  await publishJob(employer);

  expect((await searchJobs({})).items).toEqual((await server.guest.api.jobs.feed.query({})).items);
});

test('a row of an earlier index version is rewritten', async () => {
  await publishJob(employer, { city: 'Yaba' });
  await server.db.updateTable('jobSearch').set({ indexVersion: 0, cityTerms: '' }).execute();

  await server.runTask(reindexJobsTask);

  expect(await findTitles({ city: 'Yaba' })).toEqual([JOB.title]);
});

test("an occupation in a company's name finds its jobs only with the rest of the name", async () => {
  await publishJob(await createEmployer(server, { name: 'Zuma Security Guards' }));

  expect(await findTitles({ keyword: 'security guard' })).toEqual([]);
  expect(await findTitles({ keyword: 'zuma security guards' })).toEqual([JOB.title]);
});
