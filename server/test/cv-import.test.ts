import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { CV_IMPORT_PATH } from '@portal/domain/cv-paths';
import PdfDocument from 'pdfkit';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { createSeeker, postFile, signIn } from '../../test/builders';
import { buildDocx, buildDocxBomb, buildPdfBomb, CV_WITHOUT_SUMMARY } from '../../test/cv-files';
import { extractCv } from '../src/features/cv/extract-cv';
import { createExtractionQueue } from '../src/features/cv/extraction-queue';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const DOCX = buildDocx(CV_WITHOUT_SUMMARY);

async function importCv(seeker, content = DOCX) {
  return (await postFile(seeker, CV_IMPORT_PATH, content, 'cv.txt')).json();
}

async function createNamelessSeeker() {
  const user = await signIn(server);
  await user.api.auth.chooseRole.mutate({ role: 'seeker' });
  return user;
}

describe('a CV with no summary', async () => {
  const draft = await importCv(await createNamelessSeeker());

  test('gives the profile fields', () => {
    expect(draft.cv).toMatchObject({
      fullName: 'Ọláyínká Adébáyọ̀',
      headline: 'Accounts Officer',
      phone: '+2348035550142',
      state: 'LA',
      city: 'Ikeja',
      disciplines: ['accounting'],
      yearsExperience: 7,
    });
  });

  test('gets a summary from its own facts', () => {
    expect(draft.isSummaryDrafted).toBe(true);
    expect(draft.cv.summary).toBe(
      'Accounts Officer with 7 years of work experience, most recently at Ojamart Stores Ltd. B.Sc. Accounting from University of Ilorin. Key skills: Excel, Bookkeeping, Payroll, Sage 50.',
    );
  });

  test('loses its date of birth, marital status, religion, origin and referees', () => {
    expect(JSON.stringify(draft)).not.toMatch(/1996|Single|Christianity|Ekiti|Nwosu|0177/);
  });

  test('is not stored as a file', async () => {
    expect(await server.db.selectFrom('files').selectAll().execute()).toEqual([]);
  });

  test('becomes a complete default resume', async () => {
    const seeker = await createNamelessSeeker();

    await seeker.api.resumes.createFromCv.mutate(draft.cv);

    expect((await seeker.api.resumes.list.query({})).items).toMatchObject([
      { title: 'Accounts Officer', isComplete: true, isDefault: true },
    ]);
  });

  test('fills only the empty profile fields', async () => {
    const profile = { fullName: 'Yinka Adebayo', state: 'KN', city: '', yearsExperience: 0 };
    const seeker = await createSeeker(server, profile);

    await seeker.api.resumes.createFromCv.mutate(draft.cv);

    expect(await seeker.api.profiles.mine.query()).toMatchObject({
      ...profile,
      headline: 'Accounts Officer',
      phone: '+2348035550142',
      openToWork: null,
    });
  });

  test('makes one resume when its save is retried', async () => {
    const seeker = await createNamelessSeeker();
    const saveImport = () =>
      seeker.api.resumes.createFromCv.mutate({ ...draft.cv, requestId: 'a' });

    await Promise.all([saveImport(), saveImport()]);

    expect((await seeker.api.resumes.list.query({})).totalCount).toBe(1);
  });

  test('is not saved with an invalid phone number', async () => {
    const seeker = await createNamelessSeeker();

    const refusal = await getRefusal(
      seeker.api.resumes.createFromCv.mutate({ ...draft.cv, phone: '123' }),
    );

    expect(refusal.fieldErrors).toEqual({ phone: 'Enter a mobile number such as 0803 123 4567' });
  });
});

describe('an unreadable file', async () => {
  const image = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'grey' } })
    .jpeg()
    .toBuffer();

  function buildPdf(draw, options = {}) {
    const document = new PdfDocument(options);
    draw(document).end();
    return buffer(document);
  }

  const writeCv = (document) => document.text(CV_WITHOUT_SUMMARY);
  const readFixture = (name) => readFile(new URL(`fixtures/${name}`, import.meta.url));

  test.each([
    [
      'a scanned PDF',
      'scanned',
      await buildPdf((document) => document.image(image).text('Scanned with a phone')),
    ],
    ['a photo', 'scanned', image],
    ['a PDF with a password', 'locked', await buildPdf(writeCv, { userPassword: 'secret' })],
    ['a DOCX with a password', 'locked', await readFixture('locked.docx')],
    ['a DOC with a password', 'locked', await readFixture('locked.doc')],
    ['a truncated PDF', 'damaged', (await buildPdf(writeCv)).subarray(0, 300)],
    ['a truncated DOCX', 'damaged', DOCX.subarray(0, 600)],
    ['a blank DOCX', 'noText', buildDocx('')],
    ['a letter', 'notCv', buildDocx('Dear Sir,\nPlease find my CV attached.')],
    ['a book', 'tooLarge', buildDocx('A sentence.\n'.repeat(10_000))],
    ['plain text', 'unsupported', Buffer.from(CV_WITHOUT_SUMMARY)],
  ])('%s is refused as %s', async (_name, refusal, content) => {
    await expect(extractCv(content)).rejects.toMatchObject({ refusal });
  });

  test('gets a message that names the cause', async () => {
    const response = await postFile(await createSeeker(server), CV_IMPORT_PATH, image);

    expect(response.status).toBe(422);
    expect((await response.json()).message).toContain('a scan or a photo');
  });
});

describe('the child process', () => {
  test.each([
    ['DOCX', buildDocxBomb],
    ['PDF', buildPdfBomb],
  ])(
    'refuses a %s that inflates to 2 GB within 400 MB, while the server answers',
    async (_format, buildBomb) => {
      let result;
      const upload = importCv(await createSeeker(server), buildBomb()).then(
        (body) => (result = body),
      );

      const statuses = new Set();
      while (!result)
        statuses.add((await server.guest.fetch('/healthz', { method: 'HEAD' })).status);
      await upload;

      const { residentBytes } = server.logLines
        .map((line) => JSON.parse(line))
        .find((entry) => entry.residentBytes);
      expect(result.message).toContain('too large once opened');
      expect(residentBytes).toBeLessThan(400_000_000);
      expect([...statuses]).toEqual([200]);
    },
  );

  test('is killed at the timeout', async () => {
    const extractWithTimeout = createExtractionQueue(server.context.logger, 1);

    expect(await extractWithTimeout(DOCX)).toEqual({ refusal: 'timeout' });
  });

  test('runs for two files while twenty wait, and the next is refused', async () => {
    const extractWithTimeout = createExtractionQueue(server.context.logger, 1);

    const results = await Promise.allSettled(
      Array.from({ length: 23 }, () => extractWithTimeout(DOCX)),
    );

    expect(results.findIndex(({ status }) => status === 'rejected')).toBe(22);
    expect(results[22].reason.code).toBe('TOO_MANY_REQUESTS');
  });
});
