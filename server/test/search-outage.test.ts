import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { startSearchServer } from './support/search';

const { server, insertJobs } = await startSearchServer();
const { search } = server.guest.api;

function restoreSearchTable() {
  return sql`alter table if exists broken_search rename to job_search`.execute(server.db);
}

async function breakSearchTable() {
  await sql`alter table job_search rename to broken_search`.execute(server.db);
  onTestFinished(restoreSearchTable);
}

test('when the search query fails, the newest jobs of the state and disciplines answer', async () => {
  await insertJobs(
    { title: 'Older', state: 'KN', discipline: 'sales' },
    { title: 'Newer', state: 'KN', discipline: 'legal' },
    { title: 'Other discipline', state: 'KN', discipline: 'data' },
    { title: 'Other state', state: 'LA', discipline: 'sales' },
  );
  await breakSearchTable();

  const page = await search.jobs.query({ state: 'KN', disciplines: ['sales', 'legal'] });

  expect(page).toMatchObject({
    items: [{ title: 'Newer' }, { title: 'Older' }],
    droppedFilters: [],
  });
});

test('the fallback names the filters that it dropped', async () => {
  await breakSearchTable();

  const page = await search.jobs.query({ keyword: 'welder', state: 'KN', minSalaryNgn: 90_000 });

  expect(page.droppedFilters).toEqual(['keyword', 'minSalaryNgn']);
});

test('when the search query times out, the fallback answers', async () => {
  await insertJobs('Cook');

  const page = await server.db.transaction().execute(async (transaction) => {
    await sql`lock table job_search`.execute(transaction);
    return search.jobs.query({ keyword: 'welder' });
  });

  expect(page).toMatchObject({ items: [{ title: 'Cook' }], droppedFilters: ['keyword'] });
});

test('a list that began in an outage pages to its end after search recovers', async () => {
  await insertJobs('Oldest', ...Array(20).fill('Cook'));
  await breakSearchTable();
  const { nextCursor: cursor } = await search.jobs.query({ keyword: 'welder' });
  await restoreSearchTable();

  const page = await search.jobs.query({ keyword: 'welder', cursor });

  expect(page).toMatchObject({ items: [{ title: 'Oldest' }], nextCursor: null });
});
