import { describe, expect, test } from 'vitest';
import { insertApplicants, SCREENED_JOB } from '../../dev/demo/generate-applicants';
import { applyToJob, createEmployer, createSeeker, JOB } from '../../test/builders';
import { addApplicant, createApplication, createDesk, QUESTIONS } from '../../test/desk-builders';
import { getApplication, getStageCounts, listApplicantIds, setStage } from './support/desk';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { licence, years, shift } = QUESTIONS;

function applyWithLicenceAnswer(value) {
  return createApplication(server, { job: { questions: [licence] }, answers: { licence: value } });
}

function updateQuestions({ employer, jobId }, questions) {
  return employer.api.jobs.update.mutate({ id: jobId, questions });
}

describe('questions', () => {
  test('only the owner receives the expected answers', async () => {
    const { employer, jobId } = await createDesk(server, { questions: [licence, years] });
    const publicQuestions = [licence, years].map(({ id, type, text }) => ({ id, type, text }));

    for (const client of [server.guest, await createSeeker(server), await createEmployer(server)])
      expect((await client.api.jobs.get.query({ id: jobId })).questions).toEqual(publicQuestions);
    expect((await employer.api.jobs.get.query({ id: jobId })).questions).toEqual([licence, years]);
  });

  test.each([
    ['six questions', [...'abcdef'].map((id) => ({ ...licence, id })), 'questions'],
    ['a repeated id', [licence, licence], 'questions'],
    ['a null question', [null], 'questions[0]'],
    ['a choice with one option', [{ ...shift, options: ['Day'] }], 'questions[0].options'],
    [
      'a must-have with no answer',
      [{ ...shift, isMustHave: true }],
      'questions[0].expectedAnswers',
    ],
    ['reversed bounds', [{ ...years, maximum: 1 }], 'questions[0].maximum'],
  ])('a job with %s is refused', async (_name, questions, field) => {
    const employer = await createEmployer(server);

    const { fieldErrors } = await getRefusal(
      employer.api.jobs.create.mutate({ ...JOB, questions }),
    );

    expect(Object.keys(fieldErrors)).toEqual([field]);
  });

  test('a duplicate of a job has its questions', async () => {
    const { employer, jobId } = await createDesk(server, { questions: [licence] });

    expect((await employer.api.jobs.duplicate.mutate({ id: jobId })).questions).toEqual([licence]);
  });

  test('an invalid answer is refused with its question', async () => {
    const { jobId } = await createDesk(server, { questions: [shift] });

    const { message } = await getRefusal(
      addApplicant(server, jobId, { answers: { shift: 'Any' } }),
    );

    expect(message).toBe('“Which shift suits you?”: Choose one of the options');
  });

  test('an answer to a wording that has since changed is refused', async () => {
    const { jobId } = await createDesk(server, { questions: [licence] });
    const answers = [{ questionId: 'licence', text: 'Can you swim?', value: 'yes' }];

    const { code } = await getRefusal(applyToJob(await createSeeker(server), jobId, { answers }));

    expect(code).toBe('CONFLICT');
  });

  test('editing a question leaves the answers already given as they were', async () => {
    const application = await applyWithLicenceAnswer('yes');

    await updateQuestions(application, [{ ...years, id: 'licence' }]);

    expect((await getApplication(application.employer, application.id)).answers).toEqual([
      { questionId: 'licence', type: 'yes_no', text: 'Can you drive?', value: 'yes' },
    ]);
  });
});

describe('must-haves', () => {
  test('a missed must-have does not reject', async () => {
    const { seeker, id } = await applyWithLicenceAnswer('no');
    await server.drainTasks();

    expect((await getApplication(seeker, id)).stage).toBe('submitted');
  });

  test('the filter separates met, missed and unanswered', async () => {
    const desk = await createDesk(server, { questions: [licence, years] });
    const applicants = {
      met: await addApplicant(server, desk.jobId, { answers: { licence: 'yes', years: '3' } }),
      missed: await addApplicant(server, desk.jobId, { answers: { licence: 'yes', years: '2.5' } }),
      unanswered: await addApplicant(server, desk.jobId),
    };

    for (const [mustHaves, { id }] of Object.entries(applicants))
      expect(await listApplicantIds(desk, { mustHaves })).toEqual([id]);
  });

  test('a changed expected answer ranks earlier applicants again', async () => {
    const application = await applyWithLicenceAnswer('no');

    await updateQuestions(application, [{ ...licence, expectedAnswers: ['no'] }]);

    expect(await listApplicantIds(application, { mustHaves: 'met' })).toEqual([application.id]);
  });

  test('an answer is not judged against a new wording', async () => {
    const application = await applyWithLicenceAnswer('yes');

    await updateQuestions(application, [
      { ...licence, text: 'Do you need a driver?', expectedAnswers: ['no'] },
    ]);

    expect(await listApplicantIds(application, { mustHaves: 'met' })).toEqual([application.id]);
  });
});

describe('fit', () => {
  const job = {
    title: 'Senior Accountant',
    experienceLevel: 'senior',
    requirements: 'Payroll and Excel',
    questions: [licence],
  };
  const strongApplicant = {
    profile: { state: 'LA', yearsExperience: 6 },
    resume: { experience: [{ role: 'Branch Accountant' }] },
  };

  test('must-haves rank first, and the resume orders those who are equal', async () => {
    const desk = await createDesk(server, job);
    const second = await addApplicant(server, desk.jobId, { answers: { licence: 'yes' } });
    const first = await addApplicant(server, desk.jobId, {
      ...strongApplicant,
      answers: { licence: 'yes' },
    });
    const third = await addApplicant(server, desk.jobId, {
      ...strongApplicant,
      answers: { licence: 'no' },
    });

    expect(await listApplicantIds(desk, { sort: 'fit' })).toEqual([first.id, second.id, third.id]);
  });

  test('the employer receives every reason', async () => {
    const { employer, id } = await createApplication(server, {
      job,
      ...strongApplicant,
      answers: { licence: 'no' },
    });

    expect((await getApplication(employer, id)).fitReasons).toEqual([
      { kind: 'mustHave', questionId: 'licence', isMet: false },
      { kind: 'role', isMet: true, matches: ['Branch Accountant'] },
      { kind: 'experience', isMet: true },
      { kind: 'location', isMet: true },
      { kind: 'skills', isMet: true, matches: ['Excel', 'Payroll'] },
    ]);
  });

  test('the seeker receives no reason', async () => {
    const { seeker, id } = await applyWithLicenceAnswer('no');

    expect(JSON.stringify(await getApplication(seeker, id))).not.toMatch(
      /isMet|mustHave|expected/i,
    );
  });

  test.each(['fit', 'newest'])('paging by %s returns each applicant once', async (sort) => {
    const { employer, jobId } = await createDesk(server, SCREENED_JOB);
    const expectedIds = await insertApplicants(server.context, jobId, 70);

    const ids = [];
    let cursor = null;
    do {
      const page = await employer.api.applications.forJob.query({ jobId, sort, cursor });
      ids.push(...page.items.map(({ id }) => id));
      cursor = page.nextCursor;
    } while (cursor);

    expect(ids.sort()).toEqual(expectedIds.sort());
  });
});

describe('filters', async () => {
  const desk = await createDesk(server);
  const match = await addApplicant(server, desk.jobId, {
    profile: { fullName: 'Adébáyọ̀ Ɗanjuma', state: 'KN', yearsExperience: 5 },
    resume: { skills: ['C++', 'Sage', 'Audits'] },
    coverNote: 'I speak Hausa.',
  });
  const other = await addApplicant(server, desk.jobId, {
    profile: { state: 'LA', yearsExperience: 4 },
  });
  await setStage({ ...desk, ...other }, 'shortlisted');

  test.each([
    { keyword: 'adebayo danjuma' },
    { keyword: 'c++ audit' },
    { keyword: 'hausa' },
    { state: 'KN' },
    { minYears: 5 },
    { stages: ['submitted'] },
  ])('%j finds only the matching applicant', async (filter) => {
    expect(await listApplicantIds(desk, filter)).toEqual([match.id]);
  });

  test('the counts by stage follow the filter', async () => {
    expect(await getStageCounts(desk)).toEqual({ submitted: 1, shortlisted: 1 });
    expect(await getStageCounts(desk, { state: 'LA' })).toEqual({ shortlisted: 1 });
  });
});

test('a note is returned to the employer and not to the seeker', async () => {
  const { employer, seeker, id } = await createApplication(server);

  await employer.api.desk.saveNote.mutate({ id, text: 'Check her references' });

  expect((await getApplication(employer, id)).note).toBe('Check her references');
  expect(await getApplication(seeker, id)).not.toHaveProperty('note');
});
