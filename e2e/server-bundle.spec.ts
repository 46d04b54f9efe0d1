// The server's other tests run its source. These load each library that the bundle loads late.
import { readFile } from 'node:fs/promises';
import { CV_IMPORT_PATH } from '@portal/domain/cv-paths';
import sharp from 'sharp';
import { createEmployer, createSeeker, postFile, uploadFile } from '../test/builders';
import { expect, test } from './fixtures';

const CV_DIRECTORY = 'server/test/fixtures/cvs';

test('the production bundle reads a CV of each format', async ({ server }) => {
  const seeker = await createSeeker(server);
  const expectedSkills = {
    'danjuma-tables.pdf': 'Farm budgeting',
    'eze-modern.docx': 'TypeScript',
    'osagie-typewriter.doc': 'Stock taking',
  };

  for (const [fileName, skill] of Object.entries(expectedSkills)) {
    const content = await readFile(`${CV_DIRECTORY}/${fileName}`);
    const { cv } = await (await postFile(seeker, CV_IMPORT_PATH, content)).json();
    expect(cv.skills).toContain(skill);
  }
});

test('the production bundle re-encodes a logo', async ({ server }) => {
  const employer = await createEmployer(server);
  const create = { width: 8, height: 8, channels: 3, background: 'green' };

  const key = await uploadFile(employer, 'logo', await sharp({ create }).png().toBuffer());

  const response = await employer.fetch(`/api/files/logo/${key}`);
  expect(response.headers.get('content-type')).toBe('image/webp');
});
