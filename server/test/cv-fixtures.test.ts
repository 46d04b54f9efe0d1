import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { describe, expect, test } from 'vitest';
import { scoreCvs } from '../../test/cv-score';
import { extractCv } from '../src/features/cv/extract-cv';

const DIRECTORY = fileURLToPath(new URL('fixtures/cvs', import.meta.url));
const fileNames = readdirSync(DIRECTORY).filter((name) => !name.endsWith('.json'));

test('every field of the sample CVs is correct, except a name whose surname is first and unmarked', async () => {
  const results = await scoreCvs(DIRECTORY);

  expect(results.filter((result) => !result.isCorrect)).toMatchObject([
    { fileName: 'osagie-typewriter.doc', kind: 'name', actual: 'Igbinedo Osagie Festus' },
  ]);
});

test.each([
  ['cvs-b', 288],
  ['cvs-c', 101],
  ['cvs-d', 92],
])('the set %s has at least %i correct fields', async (name, minCount) => {
  const results = await scoreCvs(join(DIRECTORY, '..', name));

  expect(results.filter((result) => result.isCorrect).length).toBeGreaterThanOrEqual(minCount);
});

describe.each(fileNames)('%s', async (fileName) => {
  const truth = JSON.parse(
    readFileSync(join(DIRECTORY, fileName.replace(/\w+$/, 'truth.json')), 'utf8'),
  );
  const cv = await extractCv(readFileSync(join(DIRECTORY, fileName)));

  test('has no private fact and no referee', () => {
    const text = JSON.stringify(cv).toLowerCase();

    expect(truth.excluded.filter((fact) => text.includes(fact.toLowerCase()))).toEqual([]);
  });

  test("has the seeker's own phone number", () => {
    expect(cv.phone).toBe(`+234${truth.phone.replace(/\D/g, '').slice(-10)}`);
  });

  test('has each certification', () => {
    expect(cv.certifications).toEqual(
      truth.certifications.map((name) => expect.stringContaining(name)),
    );
  });
});
