import { describe, expect, test } from 'vitest';
import { importLines } from './support/cv-lines';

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
  expect(importLines('State of origin: Imo', 'Address: 14 Aba Road, Port Harcourt')).toMatchObject({
    state: 'RI',
    city: 'Port Harcourt',
  });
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

describe('a date on a line of its own', () => {
  test.each(['4th June 1990', 'June 4, 1990', '04/06/1990', '4 June 1990, Enugu'])(
    '"%s" is not the year of a qualification',
    (line) => {
      expect(
        importLines('EDUCATION', 'SSCE, Rumfa College, 2008', 'HND, Kaduna Polytechnic', line)
          .education,
      ).toMatchObject([{ year: 2008 }, { year: null }]);
    },
  );

  test('is removed from the certifications if it is years before every other date', () => {
    expect(importLines('CERTIFICATIONS', 'PMP, 2020', '4 June 1990').certifications).toEqual([
      'PMP, 2020',
    ]);
  });

  test('is a graduation date if a job follows it closely', () => {
    expect(
      importLines(
        'EDUCATION',
        'HND, Kaduna Polytechnic',
        '15 July 2016',
        'EXPERIENCE',
        'Teller, Oja Bank\t2017 – 2020',
      ).education,
    ).toMatchObject([{ year: 2016 }]);
  });

  test('is a graduation date if other entries are dated the same way', () => {
    expect(
      importLines(
        'EDUCATION',
        'SSCE, Rumfa College',
        '20 July 2008',
        'HND, Kaduna Polytechnic',
        '15 July 2016',
      ).education,
    ).toMatchObject([{ year: 2008 }, { year: 2016 }]);
  });
});
