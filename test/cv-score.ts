import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extractCv } from '@portal/server/features/cv/extract-cv';
import type { ParsedCv } from '@portal/server/features/cv/parse/parse-cv';

interface Truth {
  contact: { full_name: string };
  experience: { title: string; company: string; dates: string }[];
  education: { institution: string }[];
  skills: string[];
}

export interface FieldResult {
  fileName: string;
  kind: 'name' | 'role' | 'employer' | 'dates' | 'school' | 'skill';
  expected: string;
  actual: string;
  isCorrect: boolean;
}

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

function normalizeText(text: string): string {
  return text
    .normalize('NFC')
    .toLowerCase()
    .replace(/[^\p{L}\p{M}\p{N}+#]/gu, '');
}

/** Reads a truth file's dates without the product's parser. A year alone spans January to December. */
function parseTruthDates(dates: string): string {
  const matches = [...dates.matchAll(/(?:([a-z]{3})[a-z]*\.?,? |\b(\d{1,2})\/)?(\d{4})/gi)];
  const isOngoing = /present|date|current|now/i.test(dates);
  return [matches[0], isOngoing ? undefined : matches.at(-1)]
    .map((match, index) => {
      if (!match) return null;
      const [, monthName = '', monthNumber, year] = match;
      const month =
        MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1 ||
        Number(monthNumber) ||
        (index === 0 ? 1 : 12);
      return `${year}-${String(month).padStart(2, '0')}`;
    })
    .join(' to ');
}

function compareWithTruth(fileName: string, truth: Truth, cv: ParsedCv | null): FieldResult[] {
  const compareField = (
    kind: FieldResult['kind'],
    expected: string,
    candidates: (string | undefined)[] = [],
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
    compareField('name', truth.contact.full_name, [cv?.fullName]),
    ...truth.experience.flatMap(({ title, company, dates }, index) => {
      const entry = cv?.experience[index];
      return [
        compareField('role', title, [entry?.role]),
        compareField('employer', company, [entry?.employer]),
        compareField('dates', parseTruthDates(dates), [
          entry && [entry.start, entry.end].join(' to '),
        ]),
      ];
    }),
    ...truth.education.map(({ institution }, index) =>
      compareField('school', institution, [cv?.education[index]?.school]),
    ),
    ...truth.skills.map((skill) => compareField('skill', skill, cv?.skills)),
  ];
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
    const cv = await extractCv(await readFile(join(directory, fileName))).catch(() => null);
    results.push(...compareWithTruth(fileName, truth, cv));
  }
  return results;
}
