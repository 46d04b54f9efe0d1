import { expect, test } from 'vitest';
import { insertApplicants } from '../../dev/demo/generate-applicants';
import { createApplication, createDesk, QUESTIONS } from '../../test/desk-builders';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

/** `Response.text` would remove the byte order mark. */
async function fetchCsv({ employer, jobId }) {
  const response = await employer.fetch(`/api/jobs/${jobId}/applicants.csv`);
  return Buffer.from(await response.arrayBuffer()).toString();
}

test('the file is UTF-8 with a byte order mark, so tone marks survive', async () => {
  const fullName = 'Ọláyínká Adébáyọ̀'.normalize();

  const csv = await fetchCsv(await createApplication(server, { profile: { fullName } }));

  expect(csv).toMatch(/^\ufeff"Name",/);
  expect(csv).toContain(`\r\n"${fullName}",`);
});

test('a phone number has its leading zero and cannot be read as a number', async () => {
  const csv = await fetchCsv(
    await createApplication(server, { profile: { phone: '+2348031234567' } }),
  );

  expect(csv).toContain(',"0803 123 4567",');
});

test.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', ' \t=1+1'])(
  'the text %j is not a formula',
  async (text) => {
    const questions = [{ ...QUESTIONS.software, text }];

    const csv = await fetchCsv(
      await createApplication(server, {
        job: { questions },
        profile: { fullName: text },
        answers: { software: text },
        coverNote: text,
      }),
    );

    expect(csv.split(/,|\r\n/).filter((cell) => cell.includes(text.trim()))).toEqual(
      Array(4).fill(`"'${text.trim()}"`),
    );
  },
);

test.each([
  ['08031234567', "'08031234567"],
  ['12345678901234567890', "'12345678901234567890"],
  ['3-5', "'3-5"],
  ['250000', '250000'],
])('the answer %j is written as %j, which a spreadsheet does not alter', async (answer, cell) => {
  const csv = await fetchCsv(
    await createApplication(server, {
      job: { questions: [QUESTIONS.software] },
      answers: { software: answer },
    }),
  );

  expect(csv).toContain(`,"${cell}",`);
});

test('quotes, separators and line breaks stay in their cell', async () => {
  const csv = await fetchCsv(await createApplication(server, { coverNote: 'One, "two";\nthree' }));

  expect(csv).toContain(',"One, ""two"";\nthree",');
});

test('an answer stays under the wording that it answered', async () => {
  const { licence } = QUESTIONS;
  const application = await createApplication(server, {
    job: { questions: [licence] },
    answers: { licence: 'yes' },
  });
  await application.employer.api.jobs.update.mutate({
    id: application.jobId,
    questions: [{ ...licence, text: 'Can you swim?' }],
  });

  const [header, row] = (await fetchCsv(application)).split('\r\n');

  expect(header).toContain('"Must-haves","Can you swim?","Can you drive?"');
  expect(row).toContain('"Meets must-haves","","Yes"');
});

test.each([0, 501])('a job with %i applicants has one row for each', async (applicantCount) => {
  const desk = await createDesk(server);
  await insertApplicants(server.context, desk.jobId, applicantCount);

  const [, ...rows] = (await fetchCsv(desk)).trimEnd().split('\r\n');

  expect(rows).toHaveLength(applicantCount);
  expect(new Set(rows).size).toBe(applicantCount);
});

test('an id that is not a number is not found', async () => {
  const { employer } = await createDesk(server);

  expect((await employer.fetch('/api/jobs/abc/applicants.csv')).status).toBe(404);
});
