import sharp from 'sharp';
import { expect, test } from 'vitest';
import {
  COMPANY,
  createEmployer,
  PDF_CONTENT,
  postFile,
  publishJob,
  uploadFile,
} from '../../test/builders';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const server = await startTestServer();
const { companies } = server.guest.api;

const photo = await sharp({ create: { width: 900, height: 600, channels: 3, background: 'teal' } })
  .withExif({ IFD0: { Artist: 'Private Name' } })
  .jpeg()
  .toBuffer();

test('name search ignores case, tone marks, hooks and punctuation', async () => {
  const { companyId } = await createEmployer(server, { name: 'Ɗan-Ọlá & Sons' });

  expect((await companies.list.query({ name: 'dan ola and' })).items).toMatchObject([
    { id: companyId },
  ]);
});

test('the list pages in alphabetical order', async () => {
  const names = [...'abcdefghijklmnopqrstuv'].map((letter) => `Paged ${letter}`);
  await Promise.all(names.toReversed().map((name) => createEmployer(server, { name })));

  const firstPage = await companies.list.query({ name: 'paged' });
  const secondPage = await companies.list.query({ name: 'paged', cursor: firstPage.nextCursor });

  expect([...firstPage.items, ...secondPage.items].map(({ name }) => name)).toEqual(names);
});

test('a company page counts only open jobs', async () => {
  const employer = await createEmployer(server);
  await publishJob(employer);
  await employer.api.jobs.close.mutate(await publishJob(employer));
  await employer.api.jobs.create.mutate({});

  expect((await companies.get.query({ id: employer.companyId })).openJobCount).toBe(1);
});

test('a logo is re-encoded small and without its metadata', async () => {
  const key = await uploadFile(await createEmployer(server), 'logo', photo, 'misnamed.pdf');
  const response = await server.guest.fetch(`/api/files/logo/${key}`);

  const { format, width, exif } = await sharp(await response.arrayBuffer()).metadata();
  expect({ format, width, exif }).toEqual({ format: 'webp', width: 128, exif: undefined });
});

test.each([
  ['a PDF', PDF_CONTENT, /not a picture/],
  ['an SVG', Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>'), /not a picture/],
  ['a truncated JPEG', photo.subarray(0, 100), /damaged/],
  ['an empty file', Buffer.alloc(0), /empty/],
])('%s is refused as a logo', async (_name, content, expectedMessage) => {
  const response = await postFile(
    await createEmployer(server),
    '/api/files/logo',
    content,
    'logo.png',
  );

  expect((await response.json()).message).toMatch(expectedMessage);
});

test("a company cannot use another company's logo key", async () => {
  const logoKey = await uploadFile(await createEmployer(server), 'logo', photo);
  const otherEmployer = await createEmployer(server);

  expect(
    (await getRefusal(otherEmployer.api.companies.save.mutate({ ...COMPANY, logoKey })))
      .fieldErrors,
  ).toHaveProperty('logoKey');
});
