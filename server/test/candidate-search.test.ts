import { beforeEach, describe, expect, test } from 'vitest';
import { createEmployer, createResume, RESUME } from '../../test/builders';
import { createCandidate } from '../../test/candidate-builders';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const employer = await createEmployer(server);

beforeEach(async () => {
  await server.db.deleteFrom('users').where('role', '=', 'seeker').execute();
});

async function searchIds(criteria = {}) {
  return (await employer.api.candidates.search.query(criteria)).items.map(({ id }) => id);
}

describe('criteria', () => {
  test.each([
    [{ state: 'FC' }, { state: 'FC' }, { state: 'LA' }],
    [
      { disciplines: ['data', 'legal'] },
      { disciplines: ['sales', 'legal'] },
      { disciplines: ['sales'] },
    ],
    [{ expMin: 3 }, { yearsExperience: 3 }, { yearsExperience: 2 }],
    [{ expMax: 5 }, { yearsExperience: 5 }, { yearsExperience: 6 }],
    [{ expMax: 0 }, { yearsExperience: 0 }, { yearsExperience: null }],
    [{ keyword: 'driver ikeja' }, { headline: 'Driver', city: 'Ikeja' }, { headline: 'Driver' }],
    [{ keyword: 'abuja' }, { state: 'FC' }, { state: 'LA' }],
    [{ keyword: 'C++' }, { headline: 'C++ developer' }, { headline: 'C# developer' }],
    [{ keyword: 'HR' }, { headline: 'Human resources officer' }, { headline: 'Nurse' }],
    [{ keyword: 'nurses' }, { headline: 'Nurse' }, { headline: 'Driver' }],
    [{ keyword: 'pharma' }, { headline: 'Pharmacist' }, { headline: 'Driver' }],
    [{ keyword: 'danjuma' }, { fullName: 'Yusuf Ɗanjuma' }, { fullName: 'Yusuf Bello' }],
  ])('%j finds %j and not %j', async (criteria, matchingProfile, otherProfile) => {
    const [match] = await Promise.all([
      createCandidate(server, matchingProfile),
      createCandidate(server, otherProfile),
    ]);

    expect(await searchIds(criteria)).toEqual([match.id]);
  });

  test.each([
    [
      ['sage', 'PAYROLL'],
      ['Sage 50', 'Payroll'],
      ['Sage 50', 'Audit'],
    ],
    [['data analysis'], ['Data analysis', 'Audit'], ['Data entry', 'Credit analysis']],
    [['Java'], ['Java', 'Audit'], ['JavaScript', 'Audit']],
    [['human resources'], ['HR', 'Audit'], ['Human rights', 'Water resources']],
  ])('skills %j find %j and not %j', async (skills, matchingSkills, otherSkills) => {
    const [match] = await Promise.all([
      createCandidate(server, {}, { skills: [...matchingSkills, 'Typing'] }),
      createCandidate(server, {}, { skills: [...otherSkills, 'Typing'] }),
    ]);

    expect(await searchIds({ skills })).toEqual([match.id]);
  });

  test('an experience range that ends before it starts is refused', async () => {
    const refusal = await getRefusal(searchIds({ expMin: 5, expMax: 3 }));

    expect(refusal.fieldErrors).toEqual({ expMax: 'The most years cannot be below the fewest' });
  });

  test('query operators in a keyword or a skill are plain text', async () => {
    const { id } = await createCandidate(server);

    expect(await searchIds({ keyword: "!excel':* | \\", skills: ['(payroll) <-> &'] })).toEqual([
      id,
    ]);
  });
});

describe('visibility', () => {
  test.each([null, false])('a seeker whose openToWork is %s is hidden', async (openToWork) => {
    await createCandidate(server, { openToWork });

    expect(await searchIds({ openToWorkOnly: false })).toEqual([]);
  });

  test('a default resume that becomes incomplete hides the seeker', async () => {
    const seeker = await createCandidate(server);

    await seeker.api.resumes.update.mutate({ id: seeker.resumeId, skills: ['Excel'] });

    expect(await searchIds()).toEqual([]);
  });

  test('deleting the default resume hides a seeker who has another', async () => {
    const seeker = await createCandidate(server);
    await createResume(seeker);

    await seeker.api.resumes.delete.mutate({ id: seeker.resumeId });

    expect(await searchIds()).toEqual([]);
  });

  test('only the default resume is searched', async () => {
    const seeker = await createCandidate(server);
    const { id } = await createResume(seeker, { title: 'Welder' });
    expect(await searchIds({ keyword: 'welder' })).toEqual([]);

    await seeker.api.resumes.setDefault.mutate({ id });

    expect(await searchIds({ keyword: 'welder' })).toEqual([seeker.id]);
  });

  test.each(['08031234567', '0803', 'zuri77@example.com', 'zuri77'])(
    'the masked detail %s cannot be found',
    async (text) => {
      const contact = 'Write zuri77@example.com or call 08031234567';
      await createCandidate(
        server,
        { headline: contact, phone: '08031234567' },
        { summary: `${RESUME.summary} ${contact}`, skills: [...RESUME.skills, contact] },
      );

      expect(await searchIds({ keyword: text })).toEqual([]);
      expect(await searchIds({ skills: [text] })).toEqual([]);
    },
  );

  test('a result card masks contact details', async () => {
    await createCandidate(server, { fullName: 'Ada 08031234567', headline: 'ada@example.com' });

    const { items } = await employer.api.candidates.search.query({});

    expect(items).toMatchObject([{ fullName: 'Ada [hidden]', headline: '[hidden]' }]);
  });
});

describe('order', () => {
  const WELDER_SUMMARY = `${RESUME.summary} I once hired a welder.`;

  test('a match in the headline precedes a newer match in the summary', async () => {
    const welder = await createCandidate(server, { headline: 'Welder' });
    const accountant = await createCandidate(server, {}, { summary: WELDER_SUMMARY });

    expect(await searchIds({ keyword: 'welder' })).toEqual([welder.id, accountant.id]);
  });

  test('paging neither repeats nor skips a candidate while others join and edit', async () => {
    const seekers = await Promise.all(
      Array.from({ length: 23 }, (_, index) =>
        createCandidate(
          server,
          { headline: index % 2 ? 'Welder' : '' },
          { summary: WELDER_SUMMARY },
        ),
      ),
    );

    const firstPage = await employer.api.candidates.search.query({ keyword: 'welder' });
    await createCandidate(server, { headline: 'Welder' });
    await Promise.all(seekers.map(({ api }) => api.profiles.save.mutate({ fullName: 'New Name' })));
    const remainingIds = await searchIds({ keyword: 'welder', cursor: firstPage.nextCursor });

    expect([...firstPage.items.map(({ id }) => id), ...remainingIds].sort()).toEqual(
      seekers.map(({ id }) => id).sort(),
    );
  });
});

describe('saved searches', () => {
  const criteria = { state: 'FC', disciplines: ['customer_service'], expMin: 0, expMax: 5 };

  async function createSavedSearch() {
    const { savedSearches } = (await createEmployer(server)).api;
    const { id } = await savedSearches.create.mutate({
      name: 'Abuja',
      criteria,
      requestId: 'request',
    });
    return { savedSearches, id };
  }

  test('a retried save makes one search with its criteria', async () => {
    const { savedSearches, id } = await createSavedSearch();

    await savedSearches.create.mutate({ name: 'Abuja', criteria, requestId: 'request' });

    expect((await savedSearches.list.query({})).items).toMatchObject([{ id, criteria }]);
  });

  test('renaming keeps the criteria', async () => {
    const { savedSearches, id } = await createSavedSearch();

    await savedSearches.rename.mutate({ id, name: 'Call centre' });

    expect((await savedSearches.list.query({})).items).toMatchObject([
      { name: 'Call centre', criteria },
    ]);
  });

  test('a deleted search leaves the list', async () => {
    const { savedSearches, id } = await createSavedSearch();

    await savedSearches.delete.mutate({ id });

    expect((await savedSearches.list.query({})).items).toEqual([]);
  });
});
