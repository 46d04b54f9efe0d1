import { beforeEach } from 'vitest';
import { createEmployer, JOB } from '../../../test/builders';
import { runInTransaction } from '../../src/context';
import { indexJobs } from '../../src/features/search/index-jobs';
import { startTestServer } from './test-server';

export const FULL_FILTER = {
  keyword: 'junior acountant',
  state: 'LA',
  city: 'Ikeja',
  disciplines: ['accounting'],
  jobType: 'full_time',
  workMode: 'onsite',
  minSalaryNgn: 100_000,
  experienceLevel: 'entry',
  postedWithinDays: 7,
  qualification: 'ssce',
  isOpenToNysc: true,
  isVerifiedOnly: true,
  nearLat: 6.6,
  nearLng: 3.35,
  nearLabel: 'Ikeja',
  radiusKm: 10,
};

/** Starts a server on which each test begins with no jobs. */
export async function startSearchServer() {
  const server = await startTestServer();
  const employer = await createEmployer(server);
  beforeEach(async () => {
    await server.db.deleteFrom('jobs').execute();
    await server.db.deleteFrom('searchWords').execute();
  });

  /** Inserts and indexes open jobs, oldest first. A string stands for a job with that title. */
  async function insertJobs(...jobs) {
    const rows = jobs.map((job) => {
      const now = server.clock.advance(1);
      const fields = typeof job === 'string' ? { title: job } : job;
      const defaults = { ...JOB, title: 'Worker', discipline: 'other', publishedAt: now };
      return {
        ...defaults,
        companyId: employer.companyId,
        status: 'open',
        updatedAt: now,
        ...fields,
      };
    });
    const inserted = await server.db.insertInto('jobs').values(rows).returningAll().execute();
    const jobIds = inserted.map(({ id }) => id);
    await runInTransaction(server.context, (ctx) => indexJobs(ctx, jobIds));
    return inserted;
  }

  /** Searches as a guest, and fails if the fallback answered. */
  async function searchJobs(criteria) {
    const page = await server.guest.api.search.jobs.query(criteria);
    if (page.droppedFilters) throw new Error(`Search failed for ${JSON.stringify(criteria)}`);
    return page;
  }

  async function findTitles(criteria) {
    return (await searchJobs(criteria)).items.map(({ title }) => title);
  }

  return { server, employer, insertJobs, searchJobs, findTitles };
}
