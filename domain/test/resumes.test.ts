import { describe, expect, test } from 'vitest';
import { LIMITS } from '../src/limits';
import { EMPTY_RESUME, formatPeriod, getResumeGaps, resumeSchema } from '../src/resumes';

const JOB = { role: 'Cashier', employer: 'Ojamart', start: null, end: null, details: '' };
const COMPLETE_RESUME = {
  ...EMPTY_RESUME,
  title: 'Cashier',
  summary: 'x'.repeat(50),
  experience: [JOB],
  skills: ['Excel', 'Sage', 'Payroll'],
};

describe('completeness', () => {
  test.each([
    ['a job', {}],
    [
      'a school and no job',
      { experience: [], education: [{ school: 'Unilag', qualification: '', year: null }] },
    ],
  ])('a resume with %s is complete', (_name, fields) => {
    expect(getResumeGaps({ ...COMPLETE_RESUME, ...fields })).toEqual([]);
  });

  test.each([
    ['Add a title', { title: ' ' }],
    ['Write a summary of at least 50 characters', { summary: `${'x'.repeat(49)} ` }],
    ['Add your experience or education', { experience: [{ ...JOB, role: '', employer: '' }] }],
    ['Add at least 3 skills', { skills: ['Excel', 'Sage'] }],
  ])('an incomplete resume says "%s"', (message, fields) => {
    expect(getResumeGaps({ ...COMPLETE_RESUME, ...fields })).toMatchObject([{ message }]);
  });
});

test('skills that differ only in case or spaces are one skill', () => {
  expect(resumeSchema.cast({ skills: ['Power BI', ' power  bi', 'PowerBI', ''] }).skills).toEqual([
    'Power BI',
  ]);
});

test('a job cannot end before it starts', () => {
  const experience = [{ ...JOB, start: '2022-03', end: '2022-02' }];

  expect(() => resumeSchema.validateSync({ experience })).toThrow(
    'The end cannot be before the start',
  );
});

test('a resume holds at most 100 entries', () => {
  const isValidCount = (count) => resumeSchema.isValidSync({ experience: Array(count).fill(JOB) });

  expect([LIMITS.resumeEntryCount, LIMITS.resumeEntryCount + 1].map(isValidCount)).toEqual([
    true,
    false,
  ]);
});

test('a job with a start and no end is ongoing', () => {
  expect(formatPeriod({ start: '2021-03', end: null })).toBe('Mar 2021 – Present');
});
