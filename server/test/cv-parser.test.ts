import { cvSchema } from '@portal/domain/cv';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CV_WITHOUT_SUMMARY } from '../../test/cv-files';
import { applyLimits } from '../src/features/cv/apply-limits';
import { buildCvDraft } from '../src/features/cv/draft/build-draft';
import { parseCv } from '../src/features/cv/parse/parse-cv';
import { findPeriod } from '../src/features/cv/parse/periods';
import { createLines } from '../src/features/cv/read/lines';
import { createGazetteerGeocoder } from '../src/services/geocoder';

const services = {
  geocoder: createGazetteerGeocoder(),
  clock: { now: () => new Date('2027-03-01') },
};

function importLines(...lines) {
  return buildCvDraft(services, applyLimits(parseCv([createLines(lines.join('\n'))]))).cv;
}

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

describe('headings', () => {
  test.each(['D. CLINICAL EXPERIENCE', '4.0 Employment (with dates)', 'PLACES WORKED WITH DATES'])(
    '"%s" starts the jobs',
    (heading) => {
      expect(importLines('SKILLS', 'Triage', heading, 'Nurse, Oja Clinic').experience).toHaveLength(
        1,
      );
    },
  );

  test('"CUSTOMER EXPERIENCE" does not start the jobs', () => {
    expect(importLines('Skills', 'CUSTOMER EXPERIENCE').skills).toEqual(['CUSTOMER EXPERIENCE']);
  });

  test.each(['K E Y   S K I L L S', 'Tech Stack'])('"%s" starts the skills', (heading) => {
    expect(importLines(heading, 'Excel').skills).toEqual(['Excel']);
  });

  test('a skill with examples in parentheses is not a heading', () => {
    expect(importLines('Skills', 'Computer Skills (Word, Excel)').skills).toHaveLength(1);
  });

  test('a numbered heading with unknown words is found by its style', () => {
    expect(importLines('1.0 HOBBIES', 'Chess', '2.0 LABORATORY SKILLS', 'HPLC').skills).toEqual([
      'HPLC',
    ]);
  });

  test('sections with no headings are identified by their content', () => {
    expect(
      importLines(
        'Ada Obi',
        '2018 – 2020\tTeller, Oja Bank',
        '2012 – 2016\tB.Sc. Economics',
        'Bayero University',
        'Certified Treasury Professional',
        'Excel · Finacle · Payroll · Sage',
      ),
    ).toMatchObject({
      experience: [{ role: 'Teller' }],
      education: [{ school: 'Bayero University' }],
      certifications: ['Certified Treasury Professional'],
      skills: ['Excel', 'Finacle', 'Payroll', 'Sage'],
    });
  });

  test('the first labelled job under no heading keeps its employer', () => {
    const { experience } = importLines(
      'Company: Oja Bank',
      'Post: Teller',
      '2018 – 2020',
      'Company: Oja Ltd',
    );

    expect(experience[0]).toMatchObject({ role: 'Teller', employer: 'Oja Bank' });
  });

  test('labelled lists under "Additional information" are imported', () => {
    expect(
      importLines(
        'ADDITIONAL INFORMATION',
        'Certifications: PMP',
        'Skills: Excel',
        'Sports: Chess',
      ),
    ).toMatchObject({ certifications: ['PMP'], skills: ['Excel'] });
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

describe('education', () => {
  test.each([
    [['HND Marketing, Kaduna Polytechnic, 2016']],
    [['Kaduna Polytechnic, Kaduna State\t2014 – 2016', 'HND Marketing']],
    [['2016', 'HND Marketing', 'Kaduna Polytechnic']],
    [['Kaduna Polytechnic (HND Marketing)\t2016']],
    [['Institution: Kaduna Polytechnic', 'Qualification: HND', 'Course: Marketing', 'Year: 2016']],
  ])('%j is one entry', (lines) => {
    expect(importLines('EDUCATION', ...lines).education).toEqual([
      { school: 'Kaduna Polytechnic', qualification: 'HND Marketing', year: 2016 },
    ]);
  });

  test('separate lists of institutions and qualifications are paired', () => {
    const { education } = importLines(
      'INSTITUTIONS ATTENDED WITH DATES',
      'Rumfa College, Kano\t2004 – 2010',
      'Bayero University\t2011 – 2015',
      'QUALIFICATIONS OBTAINED',
      'B.Sc. Physics\t2016',
      'SSCE\t2010',
    );

    expect(education).toEqual([
      { school: 'Rumfa College', qualification: 'SSCE', year: 2010 },
      { school: 'Bayero University', qualification: 'B.Sc. Physics', year: 2016 },
    ]);
  });

  test.each([
    ['University of Nigeria, Nsukka, Enugu State', 'University of Nigeria'],
    ['Federal Polytechnic, Ilaro, Ogun State', 'Federal Polytechnic, Ilaro'],
    ['State Primary School, Bori', 'State Primary School, Bori'],
    ['University of Warwick, Coventry', 'University of Warwick'],
    ['Universidade do Porto, Porto (Portugal)', 'Universidade do Porto'],
    ['University of California, Berkeley', 'University of California, Berkeley'],
  ])('"%s" is named "%s"', (line, school) => {
    expect(importLines('EDUCATION', line).education).toMatchObject([{ school }]);
  });

  test('two degrees share the school above them', () => {
    expect(
      importLines('EDUCATION', 'University of Lagos', 'M.Sc. Finance\t2020', 'B.Sc. Finance\t2016')
        .education,
    ).toMatchObject([{ school: 'University of Lagos' }, { school: 'University of Lagos' }]);
  });

  test('a name with no known word above a degree is its school', () => {
    expect(
      importLines('EDUCATION', 'University of Lagos', 'MFA Design', 'UC Davis', 'B.A. Art')
        .education,
    ).toMatchObject([{ school: 'University of Lagos' }, { school: 'UC Davis' }]);
  });

  test("a degree does not take the school from another degree's line", () => {
    expect(
      importLines('EDUCATION', 'M.Sc. Finance, University of Lagos', 'B.Sc. Finance').education,
    ).toMatchObject([{ school: 'University of Lagos' }, { school: '' }]);
  });

  test('the NYSC certificate is a certification', () => {
    expect(importLines('EDUCATION', 'NYSC Discharge Certificate\t2018')).toMatchObject({
      education: [],
      certifications: ['NYSC Discharge Certificate, 2018'],
    });
  });
});

describe('skills', () => {
  test.each([
    [
      'Tools: Microsoft Office (Word, Excel), Sage 50.',
      ['Microsoft Office (Word, Excel)', 'Sage 50'],
    ],
    ['• C++\t• .NET | UI/UX', ['C++', '.NET', 'UI/UX']],
    ['Ability to plan, organise and lead', ['Ability to plan, organise and lead']],
    ['Languages: English, Hausa', []],
    ['Digital tools\tRevit / AutoCAD', ['Revit', 'AutoCAD']],
    ['Design\n• Figma\nOffice\n• Excel', ['Figma', 'Excel']],
    ['Welding\n• Plumbing', ['Welding', 'Plumbing']],
    ['C · R · Go', ['C', 'R', 'Go']],
    ['Frontend\tReact, Vue', ['React', 'Vue']],
    ['Negotiation – closes deals with large accounts', ['Negotiation']],
    ['Word, Excel and Sage', ['Word', 'Excel', 'Sage']],
    ['Welding, Health and Safety', ['Welding', 'Health and Safety']],
  ])('"%s" gives %j', (line, skills) => {
    expect(importLines('S K I L L S', line).skills).toEqual(skills);
  });
});

describe('personal data', () => {
  test.each([
    [['CURRICULUM VITAE', 'OF', 'EMEM GRACE OKON']],
    [['Curriculum Vitae of Mrs. Emem Grace Okon, ACA']],
    [['BIO-DATA', 'Surname\t:\tOKON', 'Other names\t:\tEmem Grace']],
    [['Emem Grace', 'Okon']],
    [['OKON, EMEM GRACE']],
    [['E M E M   G R A C E', 'O K O N']],
    [['Emem Grace Okon, Tax Advisor']],
    [['OKON Emem Grace, RN']],
  ])('%j gives the name', (lines) => {
    expect(importLines(...lines).fullName).toBe('Emem Grace Okon');
  });

  test('the state is that of the address, not of a road or of origin', () => {
    expect(
      importLines('State of origin: Imo', 'Address: 14 Aba Road, Port Harcourt'),
    ).toMatchObject({ state: 'RI', city: 'Port Harcourt' });
  });

  test('an icon is not part of the address', () => {
    expect(importLines('⌂ Yaba, Lagos').city).toBe('Yaba');
  });

  test.each([
    [['State of Origin', 'Enugu State']],
    [['State: Enugu']],
    [['Nationality/State: Nigerian, Enugu']],
    [['Address: Springfield, IL']],
  ])('%j gives no place', (lines) => {
    expect(importLines(...lines)).toMatchObject({ state: null, city: '' });
  });

  test.each([
    'NAMES AND ADDRESSES OF REFEREES\nEmeka Nwosu',
    'REFREES\nEmeka Nwosu',
    'Referee 1: Emeka Nwosu',
    'Referees – Emeka Nwosu',
    'Referees\nAda Obi\nTraining and Development\nEmeka Nwosu',
  ])('the referee in %j is not imported', (text) => {
    expect(importLines('CERTIFICATIONS', 'PMP', text).certifications).toEqual(['PMP']);
  });

  test("a referee's contact line does not end the referees", () => {
    expect(importLines('Referees', 'Emeka Nwosu', 'Contact: 0802 555 0177').phone).toBeNull();
  });

  test('a section after the referees is imported', () => {
    expect(importLines('Referees', 'Emeka Nwosu', 'Key Skills', 'Excel').skills).toEqual(['Excel']);
  });

  test("a referee's name and number are not the seeker's", () => {
    expect(importLines('REFEREES', 'Name: Emeka Nwosu', 'Phone: 0802 555 0177')).toMatchObject({
      fullName: '',
      phone: null,
    });
  });

  test.each([
    'Status: Single',
    'Born 8th Dec. 1991',
    'Female, Married, Muslim',
    'Religion\tIslam',
    'Date and Place of Birth: 4 June 1990, Enugu',
    'Date/Place of Birth: 4 June 1990, Enugu',
    'DOB 04/06/1990',
    '4th June 1990',
    'Male, 4 June 1990, Married',
    'Married (2 children)',
    'Civil status: Married',
    'Religion Islam',
    'Religion/Denomination: Anglican',
    'Home State: Enugu',
    'I am from Enugu State.',
  ])('"%s" is removed from any section', (line) => {
    expect(importLines('SKILLS', 'Excel', line).skills).toEqual(['Excel']);
  });

  test('private facts are removed from a summary', () => {
    expect(
      importLines('PROFILE', 'I am a careful driver. I was born on 4 June 1990.', 'Religion: Islam')
        .summary,
    ).toBe('I am a careful driver.');
  });
});

test('any text gives a draft that can be saved', () => {
  const fragment = fc.oneof(
    { weight: 5, arbitrary: fc.constantFrom(...CV_WITHOUT_SUMMARY.split(/[\n\t]/)) },
    fc.constantFrom(
      '1901',
      'Dec 2030 - Jan 1999',
      'Dec – Jan 2020',
      '20XX',
      '2021-00',
      'Officer '.repeat(700),
      '(',
      ':',
    ),
    fc.string({ unit: 'binary' }),
  );
  const line = fc.array(fragment, { maxLength: 2 }).map((cells) => cells.join('\t'));

  fc.assert(
    fc.property(fc.array(line, { maxLength: 40, size: 'max' }), (lines) => {
      expect(() =>
        cvSchema.validateSync({ ...importLines(...lines), fullName: 'Ada' }),
      ).not.toThrow();
    }),
  );
});
