import { describe, expect, test } from 'vitest';
import { findPeriod } from '../src/features/cv/parse/periods';
import { importLines } from './support/cv-lines';

function importJobs(...lines) {
  return importLines('WORK EXPERIENCE', ...lines).experience.map(
    (job) => `${job.role} @ ${job.employer}`,
  );
}

describe('periods', () => {
  test.each([
    ['Jan. 2019 till date', '2019-01', null],
    ['June, 2020 – Date', '2020-06', null],
    ['Since March 2022', '2022-03', null],
    ['3rd March 2018 to 28th Sept 2019', '2018-03', '2019-09'],
    ['Jan – Mar 2020', '2020-01', '2020-03'],
    ['03/2020 - 11/2021', '2020-03', '2021-11'],
    ['01/02/2020 - 05/06/2021', '2020-02', '2021-06'],
    ['2020-03 – 2021-11', '2020-03', '2021-11'],
    ["Feb '19 - Oct '21", '2019-02', '2021-10'],
    ['2014/2015', '2014-01', '2015-12'],
    ['2016–18', '2016-01', '2018-12'],
    ['2019', '2019-01', '2019-12'],
    ['Summer 2021', '2021-06', '2021-06'],
  ])('"%s" runs from %s to %s', (text, start, end) => {
    expect(findPeriod(text)).toMatchObject({ start, end });
  });

  test('a phone number is not a period', () => {
    expect(findPeriod('08020192020')).toBeNull();
  });
});

describe('experience', () => {
  test.each([
    [['Cashier, Ojamart Ltd, Ikeja, Lagos\t2019 – 2021']],
    [['Ojamart Ltd – Cashier (2019 – 2021)']],
    [['2019 – 2021: Cashier at Ojamart Ltd']],
    [['Ojamart Ltd', '14 Allen Avenue, Ikeja', 'CASHIER', '2019 – 2021']],
    [['Company: Ojamart Ltd', 'Post held: Cashier', 'Duration: 2019 – 2021']],
    [['S/N\tEmployer\tPosition\tFrom\tTo', '1\tOjamart Ltd\tCashier\t2019\t2021']],
    [['1. I worked as a cashier at Ojamart Ltd from 2019 to 2021.']],
  ])('%j is one job', (lines) => {
    expect(importLines('WORK EXPERIENCE', ...lines).experience).toEqual([
      { role: 'Cashier', employer: 'Ojamart Ltd', start: '2019-01', end: '2021-12', details: '' },
    ]);
  });

  test('a department after a rank is part of the role', () => {
    expect(importJobs('Head, Human Resources', 'Kudiline, Lagos', '2020 – 2022')).toEqual([
      'Head, Human Resources @ Kudiline',
    ]);
  });

  test('several roles share the employer above them', () => {
    expect(
      importJobs('Oja Bank Plc', 'Manager\t2020 – 2022', '• Ran the branch', 'Teller\t2018 – 2020'),
    ).toEqual(['Manager @ Oja Bank Plc', 'Teller @ Oja Bank Plc']);
  });

  test.each([
    '• Doubled deposits between 2018 and 2019',
    'Led the 2018 - 2019 audit with the University of Jos.',
    '• President’s Club, 2018 – 2019',
    '• Best Staff of the Year, 2019',
  ])('the duty "%s" does not start a job', (duty) => {
    expect(importJobs('Teller, Oja Bank\t2018 – 2020', duty)).toHaveLength(1);
  });

  test('a comma in a series of words is part of the role', () => {
    expect(importJobs('Health, Safety and Environment Officer at Kudiline\t2020')).toEqual([
      'Health, Safety and Environment Officer @ Kudiline',
    ]);
  });

  test('a role with a comma stays whole under its employer', () => {
    expect(importJobs('Oja Bank\tHong Kong', 'Analyst, Private Equity\t2020')).toEqual([
      'Analyst, Private Equity @ Oja Bank',
    ]);
  });

  test('names with no known word follow the order of the other jobs', () => {
    expect(importJobs('Oja Ltd\t2020', 'Designer', 'Kudiline\t2018', 'Illustrator')).toContain(
      'Illustrator @ Kudiline',
    );
  });

  test("a header starts as far above its dates as the first job's", () => {
    expect(
      importJobs(
        'Manager',
        'Oja Hotel',
        '2020',
        '• Ran the bar',
        'Concierge',
        'Blue Crane',
        '2018\tKenya',
      ),
    ).toContain('Concierge @ Blue Crane');
  });

  test('a listed name above a dated role is its employer where the first job is listed', () => {
    expect(
      importJobs('• Oja Ltd', 'Clerk (2020 – 2022)', '• Kudiline', 'Teller (2018 – 2020)'),
    ).toContain('Teller @ Kudiline');
  });

  test('an unknown town after an unknown employer is not the employer', () => {
    expect(
      importJobs('Oja Ltd\tSeoul', 'Clerk\t2020', 'Kudiline\tSeoul', 'Teller\t2018'),
    ).toContain('Teller @ Kudiline');
  });

  test('a length of service does not separate an employer from its role', () => {
    expect(importJobs('Kudiline', '5 years 1 month', 'Manager', '2020 – 2025')).toEqual([
      'Manager @ Kudiline',
    ]);
  });

  test("the location of an employer's second role is not an employer", () => {
    expect(
      importJobs(
        'Kudiline',
        'Manager',
        '2022',
        'Cork, Ireland',
        'Recruiter',
        '2020',
        'Cork, Ireland',
      ),
    ).toEqual(['Manager @ Kudiline', 'Recruiter @ Kudiline']);
  });

  test("a corps member's employer is the place of primary assignment", () => {
    expect(
      importJobs('National Youth Service Corps (NYSC)\t2017/2018', 'Teacher', 'Unity College'),
    ).toEqual(['Teacher @ Unity College']);
  });

  test('a subheading inside a job does not end the section', () => {
    expect(
      importLines(
        'Experience',
        'Teller, Oja Bank\t2020',
        'Key Achievements:',
        'Won a prize',
        'Clerk, Oja Ltd\t2018',
      ).experience,
    ).toHaveLength(2);
  });

  test('duties in title case do not start a job', () => {
    expect(
      importJobs('2020', 'Teller, Oja Bank', 'Duties:', 'Counting Cash', '2018', 'Oja Ltd'),
    ).toEqual(['Teller @ Oja Bank', ' @ Oja Ltd']);
  });

  test('jobs with no dates are found', () => {
    expect(importJobs('Driver at Oja Motors', 'Cook at Mama Put Restaurant')).toEqual([
      'Driver @ Oja Motors',
      'Cook @ Mama Put Restaurant',
    ]);
  });

  test('jobs with no heading are found', () => {
    expect(importLines('Ada Obi', 'Teller, Oja Bank (2018 – 2020)').experience).toMatchObject([
      { role: 'Teller', employer: 'Oja Bank' },
    ]);
  });

  test('overlapping jobs count once towards the years of experience', () => {
    expect(
      importLines('EXPERIENCE', 'Teller, Oja Bank\t2018 – 2020', 'Tutor, Oja School\t2019 – 2021')
        .yearsExperience,
    ).toBe(4);
  });
});
