import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extractCv } from '@portal/server/features/cv/extract-cv';
import { parseCv, type ParsedCv } from '@portal/server/features/cv/parse/parse-cv';
import { CvRefusalError } from '@portal/server/features/cv/refusals';

interface Truth {
  fullName: string;
  experience: { role: string; employer: string; start: string | null; end: string | null }[];
  education: { school: string }[];
  skills: string[];
}

export interface FieldResult {
  fileName: string;
  kind: 'name' | 'role' | 'employer' | 'dates' | 'school' | 'skill';
  expected: string;
  actual: string;
  isCorrect: boolean;
}

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}+#]/gu, '');
}

/** A year with no month starts in January and ends in December. */
function formatDates({ start, end }: { start: string | null; end: string | null }): string {
  return [start?.padEnd(7, '-01'), end?.padEnd(7, '-12')].join(' to ');
}

function compareWithTruth(fileName: string, truth: Truth, cv: ParsedCv): FieldResult[] {
  const compareField = (
    kind: FieldResult['kind'],
    expected: string,
    candidates: (string | undefined)[],
  ): FieldResult => ({
    fileName,
    kind,
    expected,
    actual: candidates.join(' | '),
    isCorrect: candidates.some(
      (text) => text !== undefined && normalizeText(text) === normalizeText(expected),
    ),
  });
  return [
    compareField('name', truth.fullName, [cv.fullName]),
    ...truth.experience.flatMap((job, index) => {
      const entry = cv.experience[index];
      return [
        compareField('role', job.role, [entry?.role]),
        compareField('employer', job.employer, [entry?.employer]),
        compareField('dates', formatDates(job), [entry && formatDates(entry)]),
      ];
    }),
    ...truth.education.map(({ school }, index) =>
      compareField('school', school, [cv.education[index]?.school]),
    ),
    ...truth.skills.map((skill) => compareField('skill', skill, cv.skills)),
  ];
}

/** A refused file is scored as an empty CV. */
async function extractCvOrEmpty(path: string): Promise<ParsedCv> {
  try {
    return await extractCv(await readFile(path));
  } catch (error) {
    if (error instanceof CvRefusalError) return parseCv([]);
    throw error;
  }
}

/**
 * Imports each CV in `directory` that has a NAME.truth.json. A field is correct if it equals the
 * truth, apart from case and punctuation, in the entry at the same index.
 */
export async function scoreCvs(directory: string): Promise<FieldResult[]> {
  const fileNames = await readdir(directory);
  const results: FieldResult[] = [];
  for (const fileName of fileNames.filter((name) => /\.(?:pdf|docx?)$/.test(name))) {
    const truthName = fileName.replace(/\.\w+$/, '.truth.json');
    if (!fileNames.includes(truthName)) continue;
    const truth = JSON.parse(await readFile(join(directory, truthName), 'utf8')) as Truth;
    const cv = await extractCvOrEmpty(join(directory, fileName));
    results.push(...compareWithTruth(fileName, truth, cv));
  }
  return results;
}
