import { expect, test } from 'vitest';
import {
  applyToJob,
  createEmail,
  createEmployer,
  createResume,
  createSeeker,
  PDF_CONTENT,
  postFile,
  publishJob,
  uploadFile,
} from '../../test/builders';
import { callProcedure } from './support/raw-call';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);

const createText = (length) => 'x'.repeat(length);
const createList = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(`Item ${index}`));

test.each([
  ['title', 250, (size) => employer.api.jobs.create.mutate({ title: createText(size) })],
  ['fullName', 250, (size) => seeker.api.profiles.save.mutate({ fullName: createText(size) })],
  ['keyword', 250, (size) => seeker.api.search.jobs.query({ keyword: createText(size) })],
  ['description', 30_000, (size) => publishJob(employer, { description: createText(size) })],
  ['requirements', 30_000, (size) => publishJob(employer, { requirements: createText(size) })],
  [
    'coverNote',
    2_000,
    async (size) =>
      applyToJob(seeker, (await publishJob(employer)).id, { coverNote: createText(size) }),
  ],
  ['skills', 100, (size) => createResume(seeker, { skills: createList(size, (text) => text) })],
  [
    'experience',
    100,
    (size) => createResume(seeker, { experience: createList(size, (role) => ({ role })) }),
  ],
  [
    'education',
    100,
    (size) => createResume(seeker, { education: createList(size, (school) => ({ school })) }),
  ],
])('%s accepts a size of %i and refuses one more', async (field, limit, call) => {
  await call(limit);

  expect((await getRefusal(call(limit + 1))).fieldErrors[field]).toContain(
    limit.toLocaleString('en'),
  );
});

test.each([
  [1024 * 1024, 200],
  [1024 * 1024 + 1, 413],
])('a request body of %i bytes gets status %i', async (byteCount, expectedStatus) => {
  const input = { padding: createText(byteCount - '{"padding":""}'.length) };

  expect((await callProcedure(employer, 'jobs.create', input)).status).toBe(expectedStatus);
});

test.each([
  [5 * 1024 * 1024, 200],
  [5 * 1024 * 1024 + 1, 413],
])('a PDF of %i bytes gets status %i', async (byteCount, expectedStatus) => {
  expect(
    (await postFile(seeker, '/api/files/resume', Buffer.concat([PDF_CONTENT], byteCount))).status,
  ).toBe(expectedStatus);
});

test('deeply nested input is refused', async () => {
  const body = `{"title":${'['.repeat(50_000)}${']'.repeat(50_000)}}`;

  expect(
    (
      await employer.fetch('/api/trpc/jobs.create', {
        method: 'POST',
        body,
        headers: { 'content-type': 'application/json' },
      })
    ).status,
  ).toBe(400);
});

test.each([
  ['codesPerIpAddress', 600, () => server.guest.api.auth.sendCode.mutate({ email: createEmail() })],
  ['applications', 100, async () => applyToJob(seeker, (await publishJob(employer)).id)],
  ['publishedJobs', 200, () => publishJob(employer)],
  ['uploads', 60, () => uploadFile(seeker, 'resume')],
])('the %s limit allows %i an hour and refuses one more', async (name, limit, call) => {
  await call();
  await server.db
    .updateTable('rateLimits')
    .set({ points: limit - 1 })
    .where('key', 'like', `${name}:%`)
    .execute();

  await call();

  await expect(call()).rejects.toThrow(`limit of ${limit}`);
  await server.db.deleteFrom('rateLimits').execute();
});
