import { describe, expect, test } from 'vitest';
import {
  createResume,
  createSeeker,
  PDF_CONTENT,
  postFile,
  RESUME,
  uploadFile,
} from '../../test/builders';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();

async function createScenario() {
  const seeker = await createSeeker(server);
  const { id } = await createResume(seeker);
  return {
    seeker,
    id,
    updateResume: (fields) => seeker.api.resumes.update.mutate({ id, ...fields }),
    listResumes: async () => (await seeker.api.resumes.list.query({})).items,
  };
}

describe('the default resume', () => {
  test('is the first one', async () => {
    const { seeker, id } = await createScenario();

    await createResume(seeker);

    expect((await seeker.api.profiles.mine.query()).defaultResumeId).toBe(id);
  });

  test('is not replaced when it is deleted', async () => {
    const { seeker, id, listResumes } = await createScenario();
    await createResume(seeker);

    await seeker.api.resumes.delete.mutate({ id });

    expect(await listResumes()).toMatchObject([{ isDefault: false }]);
  });

  test('can be set to another', async () => {
    const { seeker, listResumes } = await createScenario();
    const { id } = await createResume(seeker);

    await seeker.api.resumes.setDefault.mutate({ id });

    expect(await listResumes()).toMatchObject([{ id, isDefault: true }, { isDefault: false }]);
  });
});

test('a repeated skill does not count towards completeness', async () => {
  const { updateResume } = await createScenario();

  expect(await updateResume({ skills: ['Excel', 'excel ', 'Sage'] })).toMatchObject({
    skills: ['Excel', 'Sage'],
    isComplete: false,
  });
});

test('zero years of experience counts as filled', async () => {
  const seeker = await createSeeker(server, { yearsExperience: 0 });

  expect((await seeker.api.profiles.mine.query()).completeness).toBe(25);
});

test('a retried create makes one resume', async () => {
  const seeker = await createSeeker(server);

  const [first, second] = await Promise.all(
    [1, 2].map(() => createResume(seeker, { requestId: 'a' })),
  );

  expect(second.id).toBe(first.id);
});

test('a rename keeps the other fields', async () => {
  const { updateResume } = await createScenario();

  expect(await updateResume({ title: 'Audit' })).toMatchObject({ ...RESUME, title: 'Audit' });
});

test('a duplicate of the longest title stays within the limit', async () => {
  const { seeker, id, updateResume } = await createScenario();
  await updateResume({ title: 'x'.repeat(250) });

  expect((await seeker.api.resumes.duplicate.mutate({ id })).title).toBe(
    `${'x'.repeat(243)} (copy)`,
  );
});

describe('two devices', () => {
  const PHONE_EDIT = { summary: 'From the phone', baseVersion: 1, editorId: 'phone' };
  const LAPTOP_EDIT = { summary: 'From the laptop', baseVersion: 1, editorId: 'laptop' };

  test('keep both versions', async () => {
    const { seeker, id, updateResume } = await createScenario();
    await updateResume(LAPTOP_EDIT);

    const copy = await updateResume(PHONE_EDIT);

    expect(copy).toMatchObject({
      title: 'Accounting resume (other version)',
      summary: PHONE_EDIT.summary,
    });
    expect((await seeker.api.resumes.get.query({ id })).summary).toBe(LAPTOP_EDIT.summary);
  });

  test('make one copy when the conflicting save is retried', async () => {
    const { updateResume, listResumes } = await createScenario();

    for (const edit of [LAPTOP_EDIT, PHONE_EDIT, PHONE_EDIT]) await updateResume(edit);

    expect(await listResumes()).toHaveLength(2);
  });

  test('make no copy when their content is equal', async () => {
    const { updateResume, listResumes } = await createScenario();
    await updateResume(LAPTOP_EDIT);

    await updateResume({ ...RESUME, ...LAPTOP_EDIT, editorId: 'phone' });

    expect(await listResumes()).toHaveLength(1);
  });

  test('do not conflict with their own earlier saves', async () => {
    const { id, updateResume } = await createScenario();
    await updateResume(PHONE_EDIT);

    expect(await updateResume({ ...PHONE_EDIT, summary: 'Later' })).toMatchObject({
      id,
      summary: 'Later',
    });
  });
});

describe('the attached PDF', () => {
  test.each([
    ['cv.pdf', 415, Buffer.from('<html>Not a PDF</html>')],
    ['cv.txt', 200, PDF_CONTENT],
  ])('is judged by its content: %s gets status %i', async (name, status, content) => {
    const seeker = await createSeeker(server);

    expect((await postFile(seeker, '/api/files/resume', content, name)).status).toBe(status);
  });

  test('is refused one byte over 5 MB', async () => {
    const content = Buffer.concat([PDF_CONTENT], 5 * 1024 * 1024 + 1);

    expect((await postFile(await createSeeker(server), '/api/files/resume', content)).status).toBe(
      413,
    );
  });

  test("cannot be another seeker's file", async () => {
    const { updateResume } = await createScenario();
    const pdfKey = await uploadFile(await createSeeker(server), 'resume');

    expect((await getRefusal(updateResume({ pdfKey }))).fieldErrors).toHaveProperty('pdfKey');
  });
});
