import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import { getDistanceKm } from '@portal/domain/geo';
import { EXPERIENCE_LEVELS, QUALIFICATIONS, WORK_MODES } from '@portal/domain/jobs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createEmployer } from '../../test/builders';
import { getRefusal } from './support/refusals';
import { startSearchServer } from './support/search';

const { server, employer, insertJobs, searchJobs, findTitles } = await startSearchServer();

const NOW = server.clock.now();
const OCCUPATION = 'welder';
const WORDS = [OCCUPATION, 'crane', 'marine', 'night'];
const CENTER = { lat: 6.6, lng: 3.35 };

const stateArbitrary = fc.constantFrom('LA', 'KN', 'RI');
const sharedFields = {
  state: stateArbitrary,
  city: fc.constantFrom('Northtown', 'Southtown'),
  jobType: fc.constantFrom('full_time', 'internship'),
  workMode: fc.constantFrom(...WORK_MODES.values),
  experienceLevel: fc.constantFrom(...EXPERIENCE_LEVELS.values),
  isOpenToNysc: fc.boolean(),
};

const jobArbitrary = fc.record({
  ...sharedFields,
  title: fc.subarray(WORDS).map((words) => words.join(' ')),
  description: fc.subarray(WORDS).map((words) => words.join(' ')),
  discipline: fc.constantFrom('sales', 'legal', 'data'),
  otherStates: fc.uniqueArray(stateArbitrary, { maxLength: 1 }),
  isNationwide: fc.constantFrom(false, false, false, true),
  salaryMinNgn: fc.constantFrom(null, 80_000, 150_000),
  salaryMaxNgn: fc.constantFrom(null, 150_000, 400_000),
  minQualification: fc.constantFrom(null, ...QUALIFICATIONS.values),
  lat: fc.constantFrom(6.6, 6.63, 6.67, 7),
  lng: fc.constantFrom(3.35, 3.42),
  deadline: fc.constantFrom(null, null, '2027-03-01', '2027-02-28'),
  status: fc.constantFrom('open', 'open', 'open', 'closed'),
  moderation: fc.constantFrom(null, null, null, 'removed'),
  publishedAt: fc.constantFrom(0.5, 3, 20, 45).map((days) => addMilliseconds(NOW, -days * DAY_MS)),
});

const filterArbitraries = {
  ...sharedFields,
  disciplines: fc.subarray(['sales', 'legal', 'data'], { minLength: 1 }),
  minSalaryNgn: fc.constantFrom(80_000, 150_000, 200_000),
  postedWithinDays: fc.constantFrom(1, 7, 30),
  qualification: fc.constantFrom(...QUALIFICATIONS.values),
  isVerifiedOnly: fc.boolean(),
  radiusKm: fc.constantFrom(5, 10),
};

// At most three filters at once, so that most searches have several pages.
const filterArbitrary = fc
  .tuple(
    fc.record(filterArbitraries),
    fc.shuffledSubarray(Object.keys(filterArbitraries), { maxLength: 3 }),
  )
  .map(([values, names]) => Object.fromEntries(names.map((name) => [name, values[name]])));

const getRank = (qualification) => QUALIFICATIONS.values.indexOf(qualification);

const FILTER_PREDICATES = {
  state: (job, state) => job.state === state || job.otherStates.includes(state) || job.isNationwide,
  disciplines: (job, disciplines) => disciplines.includes(job.discipline),
  minSalaryNgn: (job, amount) => (job.salaryMaxNgn ?? job.salaryMinNgn ?? 0) >= amount,
  postedWithinDays: (job, dayCount) => NOW - job.publishedAt <= dayCount * DAY_MS,
  qualification: (job, qualification) => getRank(job.minQualification) <= getRank(qualification),
  isOpenToNysc: (job, isRequired) => !isRequired || job.isOpenToNysc,
  isVerifiedOnly: (job, isRequired) => !isRequired || job.companyId !== employer.companyId,
  radiusKm: (job, radiusKm) => job.workMode !== 'remote' && getDistanceKm(CENTER, job) <= radiusKm,
};

function scanJobs(jobs, filter, words, sort) {
  const hasWords = (text) => words.every((word) => text.includes(word));
  const titleWords = words.filter((word, index) => [word, words[index + 1]].includes(OCCUPATION));
  const getTier = ({ title }) => {
    if (sort === 'newest') return 0;
    if (!hasWords(title)) return words.some((word) => title.includes(word)) ? 3 : 4;
    if (words.includes(OCCUPATION) && title.split(' ').length === words.length) return 0;
    return title.includes(words.join(' ')) ? 1 : 2;
  };
  const matchesFilter = (job) =>
    Object.entries(filter).every(
      ([name, value]) => FILTER_PREDICATES[name]?.(job, value) ?? job[name] === value,
    );
  return jobs
    .filter((job) => job.status === 'open' && !job.moderation && job.deadline !== '2027-02-28')
    .filter((job) => matchesFilter(job) && hasWords(`${job.title} ${job.description}`))
    .filter((job) => titleWords.every((word) => job.title.includes(word)))
    .sort(
      (first, second) =>
        getTier(first) - getTier(second) ||
        second.publishedAt - first.publishedAt ||
        second.id - first.id,
    );
}

async function fetchRemainingIds(criteria, firstPage) {
  const jobs = [...firstPage.items];
  let { nextCursor: cursor } = firstPage;
  while (cursor) {
    const page = await searchJobs({ ...criteria, cursor });
    jobs.push(...page.items);
    cursor = page.nextCursor;
  }
  return jobs.map(({ id }) => id);
}

test('filters, order, count and paging equal a brute-force scan', async () => {
  const { companyId } = await createEmployer(server, { name: 'Checked Company' });
  await server.db
    .updateTable('companies')
    .set({ isVerified: true })
    .where('id', '=', companyId)
    .execute();
  const jobs = await insertJobs(
    ...fc.sample(jobArbitrary, 300).map((job, index) => (index % 2 ? job : { ...job, companyId })),
  );
  const wordsArbitrary = fc.shuffledSubarray(WORDS, { maxLength: 2 });
  const sortArbitrary = fc.constantFrom('relevance', 'newest');

  await fc.assert(
    fc.asyncProperty(
      filterArbitrary,
      wordsArbitrary,
      sortArbitrary,
      async (filter, words, sort) => {
        const center = filter.radiusKm && { nearLat: CENTER.lat, nearLng: CENTER.lng };
        const criteria = { ...filter, ...center, keyword: words.join(' '), sort };
        const expectedIds = scanJobs(jobs, filter, words, sort).map(({ id }) => id);

        const firstPage = await searchJobs(criteria);

        expect(await fetchRemainingIds(criteria, firstPage)).toEqual(expectedIds);
        expect(firstPage.count).toBe(expectedIds.length);
      },
    ),
  );
});

test('paging neither repeats nor skips a job while others are published', async () => {
  const jobs = await insertJobs(...Array(45).fill('Welder'));
  const firstPage = await searchJobs({ keyword: 'welder' });

  await insertJobs(...Array(5).fill('Welder'));

  expect(await fetchRemainingIds({ keyword: 'welder' }, firstPage)).toEqual(
    jobs.map(({ id }) => id).reverse(),
  );
});

test('with over 1,000 matches the count stops, and an old title still ranks first', async () => {
  await insertJobs('Argon Welder', ...Array(1_010).fill({ title: 'Fitter', description: 'argon' }));

  const { count, items } = await searchJobs({ keyword: 'argon' });

  expect(count).toBe(1_001);
  expect(items.map(({ title }) => title)).toEqual(['Argon Welder', ...Array(19).fill('Fitter')]);
});

test('with over 1,000 matches, paging passes through every tier in order', async () => {
  const jobs = await insertJobs(
    ...Array(30).fill('Argon Welder'),
    ...Array(980).fill({ description: 'argon' }),
  );
  const jobIds = jobs.map(({ id }) => id);

  const foundIds = await fetchRemainingIds(
    { keyword: 'argon' },
    await searchJobs({ keyword: 'argon' }),
  );

  expect(foundIds).toEqual([...jobIds.slice(0, 30).reverse(), ...jobIds.slice(30).reverse()]);
});

test('a job leaves the results at midnight in Lagos after its deadline', async () => {
  await insertJobs({ title: 'Welder', deadline: '2027-03-01' });

  server.clock.set('2027-03-01T22:59:59Z');
  expect(await findTitles({})).toEqual(['Welder']);
  server.clock.set('2027-03-01T23:00:00Z');
  expect(await findTitles({})).toEqual([]);
});

test('the city filter does not match a road that is named after the city', async () => {
  await insertJobs(
    { title: 'In Aba', state: 'AB', city: 'Aba' },
    { title: 'On Aba Road', state: 'RI', city: 'Port Harcourt', address: 'Km 3 Aba Road' },
  );

  expect(await findTitles({ city: 'aba' })).toEqual(['In Aba']);
});

test('with no results, the answer names each filter whose removal finds jobs', async () => {
  await insertJobs('Welder', 'Welder', { title: 'Cook', state: 'KN' });

  const page = await searchJobs({ keyword: 'welder', state: 'KN', jobType: 'full_time' });

  expect(page.relaxations).toEqual([
    { filter: 'state', count: 2 },
    { filter: 'keyword', count: 1 },
  ]);
});

test.each(['nonsense', 'fallback_nonsense'])('the cursor "%s" is refused', async (cursor) => {
  const { fieldErrors } = await getRefusal(searchJobs({ cursor }));

  expect(fieldErrors).toEqual({ cursor: 'Use the nextCursor of an earlier page' });
});
