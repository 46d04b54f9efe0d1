import { HOUR_MS } from '@portal/domain/dates';
import { getJobPagePath } from '@portal/domain/page-paths';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { applyToJob, createEmployer, createSeeker, JOB, publishJob } from '../../test/builders';
import { fetchPage, fetchSitemapUrls } from './support/pages';
import { startTestServer } from './support/test-server';

const APP_IDS = {
  iosAppId: 'ABCDE12345.ng.jobportal.app',
  androidAppId: 'ng.jobportal.app',
  androidCertificateFingerprints: ['AB:CD'],
};

const server = await startTestServer();
const serverWithAppIds = await startTestServer({ settings: APP_IDS });
const { guest } = server;
const employer = await createEmployer(server, { website: 'ilera.example.com' });

async function publishAndGetPosting(fields) {
  return (await fetchPage(guest, getJobPagePath(await publishJob(employer, fields)))).jobPosting;
}

describe('JobPosting', () => {
  test('has the required and recommended properties', async () => {
    expect(await publishAndGetPosting({ deadline: '2027-03-31' })).toMatchObject({
      '@context': 'https://schema.org',
      '@type': 'JobPosting',
      title: JOB.title,
      description: expect.stringContaining(`<p>${JOB.description}</p>`),
      datePosted: '2027-03-01T09:00:00.000Z',
      validThrough: '2027-03-31T23:59:59+01:00',
      employmentType: 'FULL_TIME',
      hiringOrganization: { name: 'Ìlera Foods', sameAs: 'https://ilera.example.com' },
      jobLocation: {
        address: { addressLocality: 'Ikeja', addressRegion: 'Lagos', addressCountry: 'NG' },
      },
      baseSalary: {
        currency: 'NGN',
        value: { minValue: 250_000, maxValue: 400_000, unitText: 'MONTH' },
      },
    });
  });

  test('of a remote job is TELECOMMUTE from Nigeria', async () => {
    expect(await publishAndGetPosting({ workMode: 'remote' })).toMatchObject({
      jobLocationType: 'TELECOMMUTE',
      applicantLocationRequirements: { '@type': 'Country', name: 'Nigeria' },
    });
  });

  test('of a hybrid job is not TELECOMMUTE', async () => {
    expect(await publishAndGetPosting({ workMode: 'hybrid' })).not.toHaveProperty(
      'jobLocationType',
    );
  });

  test('has no salary when the job states none', async () => {
    expect(
      await publishAndGetPosting({ salaryMinNgn: null, salaryMaxNgn: null }),
    ).not.toHaveProperty('baseSalary');
  });
});

test.each([
  ['its employer closes it', (job) => employer.api.jobs.close.mutate({ id: job.id })],
  ['its deadline passes', () => server.clock.set('2027-03-01T23:00:00Z')],
])('a job loses its JobPosting and its sitemap entry when %s', async (_cause, closeJob) => {
  const job = await publishJob(employer, { deadline: '2027-03-01' });
  const path = getJobPagePath(job);
  expect(await fetchSitemapUrls(guest)).toContain(server.url + path);

  await closeJob(job);

  expect((await fetchPage(guest, path)).jobPosting).toBeNull();
  expect(await fetchSitemapUrls(guest)).not.toContain(server.url + path);
});

describe('the sitemap', () => {
  test('has the home page, the companies and the lists that have jobs', async () => {
    await publishJob(employer);
    const expectedPaths = [
      '/',
      '/vacancies/jobs-in-lagos',
      '/vacancies/accounting-jobs',
      '/vacancies/accounting-jobs-in-lagos',
      `/vacancies/companies/${employer.companyId}-ilera-foods`,
    ];

    expect(await fetchSitemapUrls(guest)).toEqual(
      expect.arrayContaining(expectedPaths.map((path) => server.url + path)),
    );
  });

  test('has only canonical, indexable URLs', async () => {
    await publishJob(employer);

    for (const url of await fetchSitemapUrls(guest)) {
      const page = await fetchPage(guest, new URL(url).pathname);
      expect([page.canonicalUrl, page.getMeta('robots')]).toEqual([url, undefined]);
    }
  });

  test('becomes an index of files when ids reach 10,000', async () => {
    const { db, url, guest } = serverWithAppIds;
    await sql`alter table jobs alter id restart with 9999`.execute(db);
    const employer = await createEmployer(serverWithAppIds);
    const jobs = [await publishJob(employer), await publishJob(employer)];

    expect(await fetchSitemapUrls(guest)).toEqual([`${url}/sitemap-0.xml`, `${url}/sitemap-1.xml`]);
    expect(await fetchSitemapUrls(guest, '/sitemap-0.xml')).toContain(
      url + getJobPagePath(jobs[0]),
    );
    expect(await fetchSitemapUrls(guest, '/sitemap-1.xml')).toEqual([
      url + getJobPagePath(jobs[1]),
    ]);
  });

  test('has no file for a range without jobs', async () => {
    expect((await guest.fetch('/sitemap-999999999.xml')).status).toBe(404);
  });

  test('is named in robots.txt', async () => {
    expect(await (await guest.fetch('/robots.txt')).text()).toContain(
      `\nSitemap: ${server.url}/sitemap.xml\n`,
    );
  });
});

describe('markup and control characters stay text', async () => {
  const text =
    '</script></title><!--<img src=x onerror=alert(1)> "A" & ]]> {{count}} $t(jobs:nationwide)';
  const input = `${text}\u0000\u0008\u001b\u202e\uffff`;
  const company = await createEmployer(server, { name: input });
  const job = await publishJob(company, {
    title: input,
    description: `${JOB.description}\n\n${input}`,
  });

  test.each([
    ['job', getJobPagePath(job)],
    ['company', `/vacancies/companies/${company.companyId}`],
    ['results', `/vacancies?keyword=${encodeURIComponent(input)}`],
  ])('in the %s page', async (_name, path) => {
    const page = await fetchPage(guest, path);

    expect(page.getTexts('h1')[0]).toContain(text);
    expect(page.document.title).toContain(text);
    expect(page.getMeta('og:title')).toContain(text);
    expect(page.document.querySelector('[onerror]')).toBeNull();
  });

  test('in the JobPosting', async () => {
    const { jobPosting } = await fetchPage(guest, getJobPagePath(job));

    expect(jobPosting.title).toBe(text);
    expect(jobPosting.description).toContain('<p>&lt;/script&gt;&lt;/title&gt;&lt;!--&lt;img');
  });

  test('in the sitemap', async () => {
    expect(await fetchSitemapUrls(guest)).toContainEqual(
      expect.stringMatching(new RegExp(`/vacancies/${job.id}-script-title-img-[a-z\\d-]+$`)),
    );
  });

  test('in the mail', async () => {
    const seeker = await createSeeker(server);
    const { id } = await applyToJob(seeker, job.id);
    await company.api.applications.setStage.mutate({ id, stage: 'shortlisted' });
    server.clock.advance(HOUR_MS);
    await server.drainTasks();

    const mail = server.smtp.getMessages(seeker.email).at(-1);

    expect(mail.text).toContain(text);
    expect(mail.html).toContain('&lt;img src=x');
    expect(mail.html).not.toContain('<img');
  });
});

describe('the link files', () => {
  const APPLE_PATH = '/.well-known/apple-app-site-association';
  const ANDROID_PATH = '/.well-known/assetlinks.json';

  test('give the light pages to the iOS app', async () => {
    const response = await serverWithAppIds.guest.fetch(APPLE_PATH);

    expect(response.headers.get('content-type')).toContain('application/json');
    expect((await response.json()).applinks.details).toEqual([
      { appIDs: [APP_IDS.iosAppId], components: [{ '/': '/vacancies' }, { '/': '/vacancies/*' }] },
    ]);
  });

  test('name the Android app and its certificates', async () => {
    const [statement] = await (await serverWithAppIds.guest.fetch(ANDROID_PATH)).json();

    expect(statement.target).toEqual({
      namespace: 'android_app',
      package_name: APP_IDS.androidAppId,
      sha256_cert_fingerprints: ['AB:CD'],
    });
  });

  test.each([APPLE_PATH, ANDROID_PATH])("are absent without the app's ids: %s", async (path) => {
    expect((await guest.fetch(path)).status).toBe(404);
  });
});
