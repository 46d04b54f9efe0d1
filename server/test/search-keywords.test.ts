import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { startSearchServer } from './support/search';

const { server, insertJobs, searchJobs, findTitles } = await startSearchServer();

const describeJob = (text) => `${text} The rest of this text makes the description long enough.`;

describe('matching', () => {
  test.each([
    ['c++', 'C++ Developer', 'C# Developer'],
    ['C#', 'C# Developer', 'C++ Developer'],
    ['.NET', 'ASP.NET Developer', 'Fishing Net Maker'],
    ['IT', 'I.T. Officer', 'Italian Translator'],
    ['M&E', 'M & E Officer', 'Mechanic'],
    ['ux', 'UI/UX Designer', 'Fashion Designer'],
    ['UI/UX', 'UX/UI Designer', 'Fashion Designer'],
    ['Excel', 'Excel Trainer', 'Excellent Cleaner'],
    ['java', 'Java Developer', 'JavaScript Developer'],
    ['accountant', 'Accountant', 'Account Manager'],
    ['site engineer', 'Site Engineer', 'Network Engineer'],
    ['data entry', 'Data Entry Clerk', 'Data Analyst'],
    ['nursing jobs', 'Staff Nurse', 'Nursery Teacher'],
    ['mechanic', 'Auto Mechanic', 'Mechanical Engineer'],
    ['graduate trainee 2027', 'Graduate Trainee', 'Graduate Teacher'],
    ['secretaries', 'Secretary', 'Security Guard'],
    ['nurse', 'Nurses', 'Cashier'],
    ['senior accou', 'Senior Accountant', 'Junior Accountant'],
    ['HR', 'Human Resources Officer', 'Resource Planner'],
    ['human resource', 'HR Officer', 'Resource Planner'],
    ['front desk', 'Receptionist', 'Front-End Developer'],
    ['receptionist', 'Front-Desk Executive', 'Help Desk Executive'],
    ['store keeper', 'Storekeeper', 'Store Manager'],
    ['storekeeper', 'Store Keeper', 'Store Manager'],
    ['brick layer', 'Bricklayer', 'Brick Maker'],
    ['bricklayer', 'Brick Layer', 'Brick Maker'],
    ['co-ordinator', 'Coordinator', 'Cook'],
    ['yoruba', 'Yorùbá Teacher', 'Igbo Teacher'],
    ['Ọ̀yọ́', 'Oyo Agent', 'Osun Agent'],
    ['danjuma kofa', 'Ɗanjuma Ƙofa Aide', 'Aide'],
    ['latest driver jobs near me', 'Driver', 'Cook'],
  ])('"%s" finds "%s" and not "%s"', async (keyword, expectedTitle, otherTitle) => {
    await insertJobs(expectedTitle, otherTitle);

    const { items, correctedKeyword } = await searchJobs({ keyword });

    expect(items.map(({ title }) => title)).toEqual([expectedTitle]);
    expect(correctedKeyword).toBeUndefined();
  });

  test('"IT" does not match the pronoun in a description', async () => {
    await insertJobs(
      { title: 'Cook', description: describeJob('It is a busy kitchen and you will love it.') },
      { title: 'Clerk', description: describeJob('You will work with the IT team.') },
    );

    expect(await findTitles({ keyword: 'it' })).toEqual(['Clerk']);
  });

  test.each([
    ['driver ikeja', { state: 'LA', city: 'Ikeja' }],
    ['driver ikeja', { state: 'LA', city: 'Lagos', address: '12 Allen Avenue, Ikeja' }],
    ['drivers in VI', { state: 'LA', city: 'Victoria Island' }],
    ['driver PH', { state: 'RI', city: 'Port Harcourt' }],
    ['driver port harcourt', { state: 'RI', city: 'Trans-Amadi' }],
    ['driver abuja', { state: 'FC', city: 'Wuse 2' }],
    ['driver shagamu', { state: 'OG', city: 'Sagamu' }],
    ['driver in ogun state', { state: 'OG', city: 'Sagamu' }],
  ])('"%s" finds the driver at %o', async (keyword, place) => {
    await insertJobs(
      { title: 'Local Driver', ...place },
      { title: 'Cook', ...place },
      {
        title: 'Distant Driver',
        state: 'KN',
        city: 'Kano',
        description: `Head office: ${place.city}`,
      },
    );

    expect(await findTitles({ keyword })).toEqual(['Local Driver']);
  });

  test.each([
    ['python', true],
    ['python developer', true],
    ['nurse', false],
    ['loan officer', false],
    ['"nurse"', true],
  ])('a description can match a skill but not an occupation: %s', async (keyword, isFound) => {
    const description = describeJob('You will write Python for an app that gives nurses a loan.');
    await insertJobs({ title: 'Developer and Support Officer', description });

    expect(await findTitles({ keyword })).toHaveLength(isFound ? 1 : 0);
  });

  test('no keyword causes an error, whatever its punctuation', async () => {
    await insertJobs('Driver');
    const unit = fc.oneof(
      fc.constantFrom(...`'"\\:*&|!()<->%_.,+#/ \0`, 'driver', 'drivr', 'of-the', 'c++', 'ŉ', 'ﷺ'),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );

    await fc.assert(
      fc.asyncProperty(fc.string({ unit, maxLength: 30 }), async (keyword) => {
        expect((await searchJobs({ keyword, city: keyword })).count).toBeTypeOf('number');
        expect(await server.guest.api.search.suggest.query({ keyword })).toBeInstanceOf(Array);
      }),
      { numRuns: 150 },
    );
  });
});

describe('order', () => {
  const jobs = [
    { title: 'Older Data Lead' },
    { title: 'Newer Data Lead' },
    { title: 'Database Admin' },
    { title: 'Agent', discipline: 'data' },
    { title: 'Clerk', description: describeJob('You will record the data.') },
  ];

  test('relevance ranks titles, then prefixes, then disciplines, then descriptions', async () => {
    await insertJobs(...jobs);

    expect(await findTitles({ keyword: 'data' })).toEqual([
      'Newer Data Lead',
      'Older Data Lead',
      'Database Admin',
      'Agent',
      'Clerk',
    ]);
  });

  test('a job with one word in its title ranks above one with both in its description', async () => {
    await insertJobs(
      { title: 'Payroll Clerk', description: describeJob('The office is in Ojota.') },
      { title: 'Clerk', description: describeJob('You will run the payroll in Ojota.') },
    );

    expect(await findTitles({ keyword: 'payroll ojota' })).toEqual(['Payroll Clerk', 'Clerk']);
  });

  test('a title with the words side by side ranks above a newer one with them apart', async () => {
    await insertJobs('Deputy Hotel Manager', 'Hotel Laundry Manager');

    expect(await findTitles({ keyword: 'hotel manager' })).toEqual([
      'Deputy Hotel Manager',
      'Hotel Laundry Manager',
    ]);
  });

  test('a title that is only the occupation ranks above a newer, longer one', async () => {
    await insertJobs('Senior Architect (Hybrid)', 'Cloud Architect');

    expect(await findTitles({ keyword: 'architect lagos' })).toEqual([
      'Senior Architect (Hybrid)',
      'Cloud Architect',
    ]);
  });

  test('"newest" ignores where the keyword matched', async () => {
    await insertJobs(...jobs);

    expect(await findTitles({ keyword: 'data', sort: 'newest' })).toEqual(
      jobs.map(({ title }) => title).reverse(),
    );
  });
});

describe('typos', () => {
  test.each([
    ['acountant', 'accountant', 'Accountant'],
    ['dirver in Ikeja', 'driver in Ikeja', 'Driver'],
    ['pharmasist', 'pharmacist', 'Pharmacist'],
    ['grafic desiner', 'graphic designer', 'Graphic Designer'],
    ['electri engineer', 'electrical engineer', 'Electrical Engineer'],
  ])('"%s" is corrected to "%s"', async (keyword, correctedKeyword, title) => {
    await insertJobs(title, 'Cook');

    expect(await searchJobs({ keyword })).toMatchObject({ correctedKeyword, items: [{ title }] });
  });

  test('of two equally close words, the correction is the occupation', async () => {
    await insertJobs('Electrician', 'Electrical Engineer', 'Electrical Lead');

    expect(await findTitles({ keyword: 'electrican' })).toEqual(['Electrician']);
  });

  test('a typo that one employer also made is corrected', async () => {
    await insertJobs('Marketting Officer', ...Array(20).fill('Marketing Officer'));

    expect(await searchJobs({ keyword: 'marketting' })).toMatchObject({
      correctedKeyword: 'marketing',
      count: 20,
    });
  });

  test('a short, rare word is not corrected to a common one', async () => {
    await insertJobs('Tiler', ...Array(20).fill('Timer'));

    expect(await findTitles({ keyword: 'tiler' })).toEqual(['Tiler']);
  });

  test('a word is not corrected because a filter excludes its jobs', async () => {
    await insertJobs({ title: 'Tiler', state: 'KN' }, 'Timer');

    expect(await findTitles({ keyword: 'tiler', state: 'LA' })).toEqual([]);
  });

  test('the name of a place with no jobs is not corrected', async () => {
    await insertJobs('Lafiya Driver');

    expect(await findTitles({ keyword: 'driver lafia' })).toEqual([]);
  });

  test('a known phrase with no jobs is not corrected', async () => {
    await insertJobs('Park Time Keeper');

    expect(await findTitles({ keyword: 'part time' })).toEqual([]);
  });

  test('a keyword in quotation marks is not corrected', async () => {
    await insertJobs('Accountant');

    expect(await findTitles({ keyword: '"acountant"' })).toEqual([]);
  });

  test('later pages keep the correction after a job with the typed word is published', async () => {
    await insertJobs(...Array(21).fill('Driver'));
    const { nextCursor: cursor } = await searchJobs({ keyword: 'drover' });
    await insertJobs('Cattle Drover');

    expect(await findTitles({ keyword: 'drover', cursor })).toEqual(['Driver']);
  });
});

describe('suggestions', () => {
  const fetchSuggestions = (keyword) => server.guest.api.search.suggest.query({ keyword });

  test('are the matching titles, commonest first', async () => {
    await insertJobs('Account Manager', 'Accountant', 'Accountant', 'ACCOUNTANT', 'Cook');

    expect(await fetchSuggestions('acc')).toEqual(['Accountant', 'Account Manager']);
  });

  test('complete a place after a title', async () => {
    await insertJobs('Driver');

    expect(await fetchSuggestions('driver ike')).toEqual(['Driver, Ikeja']);
  });

  test('leave out a job whose deadline has passed', async () => {
    await insertJobs({ title: 'Accountant', deadline: '2027-02-28' });

    expect(await fetchSuggestions('acc')).toEqual([]);
  });
});
