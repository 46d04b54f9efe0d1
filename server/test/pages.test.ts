import { getCompanyPagePath, getJobPagePath } from '@portal/domain/page-paths';
import { describe, expect, test } from 'vitest';
import { createEmployer, createSeeker, JOB, publishJob } from '../../test/builders';
import { publishJobChanges } from '../src/features/jobs/save';
import { fetchPage, fetchSitemapUrls } from './support/pages';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { guest } = server;
const employer = await createEmployer(server);
const companyPath = `/vacancies/companies/${employer.companyId}-ilera-foods`;

async function getRedirect(client, path) {
  const response = await client.fetch(path, { redirect: 'manual' });
  return [response.status, response.headers.get('location')];
}

describe('the home page', () => {
  test('shows the newest job first', async () => {
    await publishJob(employer, { title: 'Older job' });
    await publishJob(employer, { title: 'Newer job' });

    const page = await fetchPage(guest, '/');

    expect(page.jobTitles.slice(0, 2)).toEqual(['Newer job', 'Older job']);
  });

  test('sends a signed-in visitor to the app', async () => {
    expect(await getRedirect(await createSeeker(server), '/')).toEqual([302, '/start']);
  });

  test('shows to a visitor whose session is not valid', async () => {
    const page = await fetchPage(guest, '/', { headers: { cookie: 'session=expired' } });

    expect(page.canonicalUrl).toBe(`${server.url}/`);
  });
});

describe('a job page', () => {
  test('has a canonical URL and Open Graph tags', async () => {
    const job = await publishJob(employer);
    const expectedUrl = `${server.url}/vacancies/${job.id}-junior-accountant`;

    const page = await fetchPage(guest, `${getJobPagePath(job)}?utm_source=whatsapp`);

    expect(page.canonicalUrl).toBe(expectedUrl);
    expect(['og:url', 'og:title', 'og:description'].map(page.getMeta)).toEqual([
      expectedUrl,
      'Junior Accountant at Ìlera Foods',
      '₦250,000 – ₦400,000 / month · Ikeja, Lagos · Full-time',
    ]);
  });

  test.each(['', '-an-old-title', '-junior-accountant.', '/'])(
    'redirects from its id followed by "%s"',
    async (suffix) => {
      const job = await publishJob(employer);

      expect(await getRedirect(guest, `/vacancies/${job.id}${suffix}`)).toEqual([
        301,
        getJobPagePath(job),
      ]);
    },
  );

  test.each([
    ['Apply', 'apply'],
    ['Save', 'save'],
    ['Report this job', 'report'],
  ])('leads from %s through sign-in to the job in the app', async (label, action) => {
    const job = await publishJob(employer);

    const page = await fetchPage(guest, getJobPagePath(job));

    expect(page.getLinkHref(label)).toBe(`/sign-in?next=%2Fjobs%2F${job.id}%3Faction%3D${action}`);
  });

  test('renders bullets, list numbers and bold text', async () => {
    const job = await publishJob(employer, {
      requirements: '• Excel\n• *ICAN*\nAlso:\n3. Payroll',
    });

    const page = await fetchPage(guest, getJobPagePath(job));

    expect(page.document.querySelector('article').innerHTML).toContain(
      '<ul><li>Excel</li><li><strong>ICAN</strong></li></ul><p>Also:</p><ol><li value="3">Payroll</li></ol>',
    );
  });

  test('counts a view', async () => {
    const job = await publishJob(employer);

    await fetchPage(guest, getJobPagePath(job));

    expect((await employer.api.jobs.get.query({ id: job.id })).viewCount).toBe(1);
  });

  test('of a closed job offers the most similar jobs in place of Apply', async () => {
    const inKano = { state: 'KN', city: 'Kano' };
    const job = await publishJob(employer, { ...inKano, discipline: 'medical' });
    await publishJob(employer, { ...inKano, discipline: 'medical', title: 'Nurse in Kano' });
    await publishJob(employer, { discipline: 'medical', title: 'Nurse in Lagos' });
    await publishJob(employer, { ...inKano, title: 'Cashier in Kano' });
    await employer.api.jobs.close.mutate({ id: job.id });

    const page = await fetchPage(guest, getJobPagePath(job));

    expect(page.getLinkHref('Apply')).toBeUndefined();
    expect(page.jobTitles).toEqual(['Nurse in Kano', 'Nurse in Lagos', 'Cashier in Kano']);
  });

  test('of a draft is not found, even by its owner', async () => {
    const { id } = await employer.api.jobs.create.mutate(JOB);

    expect(await getRedirect(employer, `/vacancies/${id}`)).toEqual([404, null]);
  });
});

test.each(['held_by_screening', 'held_for_review', 'removed'])(
  'a job that is %s is on no page and in no sitemap',
  async (moderation) => {
    const owner = await createEmployer(server);
    const job = await publishJob(owner, { title: 'Moderated Clerk' });
    await server.db.updateTable('jobs').set({ moderation }).where('id', '=', job.id).execute();
    await publishJobChanges(server.context, [job.id]);

    for (const path of [
      '/',
      '/vacancies',
      '/vacancies?keyword=clerk',
      `/vacancies/companies/${owner.companyId}`,
    ])
      expect((await fetchPage(guest, path)).jobTitles, path).not.toContain(job.title);
    for (const client of [guest, owner])
      expect((await fetchPage(client, getJobPagePath(job))).status).toBe(404);
    expect(await fetchSitemapUrls(guest)).not.toContain(server.url + getJobPagePath(job));
  },
);

describe('a list page', () => {
  test('shows only the jobs of its state and discipline', async () => {
    const inUyo = { state: 'AK', city: 'Uyo' };
    await publishJob(employer, { ...inUyo, discipline: 'real_estate', title: 'Estate Agent' });
    await publishJob(employer, inUyo);
    await publishJob(employer, { discipline: 'real_estate' });

    const page = await fetchPage(guest, '/vacancies/real-estate-jobs-in-akwa-ibom');

    expect(page.jobTitles).toEqual(['Estate Agent']);
  });

  test("from the search form has its list's canonical URL", async () => {
    const page = await fetchPage(guest, '/vacancies?keyword=&state=LA&discipline=');

    expect(page.canonicalUrl).toBe(`${server.url}/vacancies/jobs-in-lagos`);
  });

  test('shows the correction of a mistyped keyword', async () => {
    await publishJob(employer, { title: 'Pharmacist' });

    const page = await fetchPage(guest, '/vacancies?keyword=pharmasist');

    expect(page.jobTitles).toEqual(['Pharmacist']);
    expect(page.text).toContain('Showing results for “pharmacist”');
  });

  test.each(['/vacancies?keyword=accountant', '/vacancies/jobs-in-yobe'])(
    'of results or of no jobs is not indexed: %s',
    async (path) => {
      expect((await fetchPage(guest, path)).getMeta('robots')).toBe('noindex');
    },
  );
});

describe('paging', async () => {
  const company = await createEmployer(server, { name: 'Tailors Guild' });
  const titles = Array.from({ length: 21 }, (_, index) => `Seamstress ${index}`);
  for (const title of titles) await publishJob(company, { title, state: 'AB', city: 'Aba' });

  test.each([
    ['search results', '/vacancies?keyword=seamstress&state=AB'],
    ['a company', getCompanyPagePath({ id: company.companyId, name: 'Tailors Guild' })],
  ])('through %s shows each job once', async (_name, path) => {
    const firstPage = await fetchPage(guest, path);
    const secondPage = await fetchPage(guest, firstPage.getLinkHref('More jobs'));

    expect([...firstPage.jobTitles, ...secondPage.jobTitles]).toEqual(titles.toReversed());
  });
});

test.each([
  ['/vacancies/999999', 404, 'could not find this job'],
  ['/vacancies/99999999999999999999999', 404, 'could not find this page'],
  ['/vacancies/companies/999999', 404, 'could not find this company'],
  ['/vacancies/jobs-in-accra', 404, 'could not find this page'],
  ['/vacancies/%00', 404, 'could not find this page'],
  ['/vacancies?state=XX', 400, 'state: Choose one of the options'],
  ['/vacancies?cursor=broken', 400, 'cursor'],
  [`${companyPath}?cursor=broken`, 400, 'cursor'],
  ['/vacancies?keyword=%00%ff&keyword=%00', 200, 'Jobs in Nigeria'],
])('%s answers with status %i and a page that says why', async (path, status, message) => {
  const page = await fetchPage(guest, path);

  expect(page.status).toBe(status);
  expect(page.getTexts('main')[0]).toContain(message);
});
