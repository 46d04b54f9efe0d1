import { cvSchema } from '@portal/domain/cv';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { CV_WITHOUT_SUMMARY } from '../../test/cv-files';
import { importLines } from './support/cv-lines';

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
