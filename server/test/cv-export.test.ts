import { CV_IMPORT_PATH, getCvExportPath } from '@portal/domain/cv-paths';
import fc from 'fast-check';
import { extractText } from 'unpdf';
import { expect, test } from 'vitest';
import {
  applyToJob,
  createEmployer,
  createResume,
  createSeeker,
  postFile,
  publishJob,
  RESUME,
  signIn,
} from '../../test/builders';
import { createCandidate } from '../../test/candidate-builders';
import { renderResumePdf } from '../src/features/cv/export/render-pdf';
import { extractCv } from '../src/features/cv/extract-cv';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function downloadPdf(client, source, id) {
  const response = await client.fetch(getCvExportPath(source, id));
  return new Uint8Array(await response.arrayBuffer());
}

async function downloadText(client, source, id) {
  return (await extractText(await downloadPdf(client, source, id), { mergePages: true })).text;
}

test('Yoruba, Hausa and Igbo letters and the naira sign read back exactly', async () => {
  const seeker = await createSeeker(server, { fullName: 'Ọláyínká Ɗanjuma' });
  const summary = 'Saved ₦2,500,000 for Ƙofar Ɓaure, Ṣadé and Ụgọchukwu Ṅkịta.';
  const resume = await createResume(seeker, { summary });

  const text = await downloadText(seeker, 'resume', resume.id);

  expect(text).toContain('Ọláyínká Ɗanjuma');
  expect(text).toContain(summary);
});

test("both sides get an application's snapshot, not the edited resume", async () => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  const resume = await createResume(seeker);
  const job = await publishJob(employer);
  const application = await applyToJob(seeker, job.id, { resumeId: resume.id });

  await seeker.api.resumes.update.mutate({ id: resume.id, summary: 'Edited afterwards' });

  expect(await downloadText(employer, 'application', application.id)).toContain(RESUME.summary);
  expect(await downloadText(seeker, 'application', application.id)).toContain(RESUME.summary);
});

test("a candidate's PDF has no contact details", async () => {
  const summary = `${RESUME.summary} Call 0809 765 4321 or write to ada@example.org.`;
  const candidate = await createCandidate(server, { phone: '0803 123 4567' }, { summary });

  const text = await downloadText(await createEmployer(server), 'candidate', candidate.id);

  expect(text).toContain(RESUME.summary);
  expect(text).not.toMatch(/@|4321|4567/);
});

test('a PDF shows the phone number with spaces', async () => {
  const seeker = await createSeeker(server, { phone: '+2348031234567' });
  const resume = await createResume(seeker);

  expect(await downloadText(seeker, 'resume', resume.id)).toContain('0803 123 4567');
});

test('a malformed id is not found', async () => {
  const seeker = await createSeeker(server);

  expect((await seeker.fetch(getCvExportPath('resume', '1e99'))).status).toBe(404);
});

test('an empty resume is exported', async () => {
  const seeker = await createSeeker(server);
  const resume = await seeker.api.resumes.create.mutate({});

  expect(await downloadText(seeker, 'resume', resume.id)).toContain('Adaeze Okafor');
});

test('an exported PDF gives a new account the same resume and profile', async () => {
  const profile = {
    fullName: 'Ọláyínká Ɗanjuma',
    headline: 'Careful with ₦',
    phone: '+2348031234567',
    state: 'OY',
    city: 'Ọ̀yọ́ Alaafin',
    yearsExperience: 9,
  };
  const seeker = await createSeeker(server, profile);
  const pdf = await downloadPdf(seeker, 'resume', (await createResume(seeker)).id);
  const newUser = await signIn(server);
  await newUser.api.auth.chooseRole.mutate({ role: 'seeker' });

  const response = await postFile(newUser, CV_IMPORT_PATH, pdf);

  expect((await response.json()).cv).toMatchObject({ ...profile, ...RESUME });
});

test('any resume imports back whole from its PDF', async () => {
  const words =
    `Ọláyínká Ɗanjuma Ẹ̀kọ́ Ọ̀ṣun Chị́dị̀ ₦250,000 office staff EXPERIENCE Referees Skills: 2019 – Present
    Ltd, C++ UI/UX (NYSC) well-kept <b> - Religion: Page at | Zaria.`.split(/\s+/);
  const createLine = (maxLength) =>
    fc
      .array(fc.constantFrom(...words), { minLength: 1, maxLength, size: 'max' })
      .map((items) => items.join(' '));
  const line = createLine(18);
  const optionalLine = fc.oneof(line, fc.constant(''));
  const text = fc
    .tuple(fc.array(createLine(60), { maxLength: 4 }), fc.constantFrom('\n', '\n• '))
    .map(([paragraphs, separator]) => paragraphs.join(separator));
  const list = fc.uniqueArray(createLine(4));
  const cv = fc.record({
    fullName: createLine(6),
    headline: optionalLine,
    title: line,
    summary: text,
    experience: fc.array(
      fc.record({
        role: line,
        employer: optionalLine,
        start: fc.constantFrom('2019-03', null),
        end: fc.constantFrom('2019-03', '2021-11', null),
        details: text,
      }),
    ),
    education: fc.array(
      fc.record({ school: line, qualification: optionalLine, year: fc.constantFrom(2018, null) }),
    ),
    skills: list,
    certifications: list,
  });
  const contact = { email: null, phone: null, state: null, city: '', yearsExperience: null };

  await fc.assert(
    fc.asyncProperty(cv, async (expected) => {
      expect(await extractCv(await renderResumePdf({ ...expected, ...contact }))).toMatchObject(
        expected,
      );
    }),
    { numRuns: 20, endOnFailure: true },
  );
});
