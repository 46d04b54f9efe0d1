import fc from 'fast-check';
import { expect, test } from 'vitest';
import { maskContactDetails, maskResume } from '../src/contact-masking';

test.each([
  'ada@example.com',
  'Ada.Okafor+jobs@mail.example.com.ng',
  'ọlá@example.com',
  'ada @ example.com',
  'ada[at]example[dot]com',
  'ada (at) example.com',
  'ada at gmail dot com',
  'ada@gmail',
  '08031234567',
  '8031234567',
  '0803 123 4567',
  '0803-123-4567',
  '0803/123/4567',
  'O8O3 123 4567',
  '080 2019 2020',
  '+2348031234567',
  '+234 (0) 803 123 4567',
  '(0803) 123 4567',
  '01-234 5678',
  '(212) 555-0199',
  '+44 20 7946 0958',
  '０８０３１２３４５６７',
])('masks %s', (contact) => {
  expect(maskContactDetails(`Reach me on ${contact}, any day.`)).toBe(
    'Reach me on [hidden], any day.',
  );
});

test.each([
  '2019 - 2023',
  '2017 2018 2019 2020',
  '08/01/2019 - 09/01/2021',
  '2019-03-01 - 2020-04-05',
  'CGPA 4.52/5.00 (2019)',
  'Office 365 (2019-2021)',
  'ISO 9001/14001/45001',
  'Managed a budget of ₦8,100,000,000',
  'Worked at konga.com',
  'Accountant @ Ojamart',
])('keeps %s', (text) => {
  expect(maskContactDetails(text)).toBe(text);
});

test('masks each number of a list', () => {
  expect(maskContactDetails('Tel:08031234567/07051234567, wa.me/2349091234567')).toBe(
    'Tel:[hidden]/[hidden], wa.me/[hidden]',
  );
});

test('no digit of a mobile number remains, however it is grouped', () => {
  const digitWithSeparator = fc
    .tuple(fc.constantFrom('', ' ', '-', '.', ' - '), fc.nat(9))
    .map((parts) => parts.join(''));
  fc.assert(
    fc.property(
      fc.constantFrom('0', '234', '+234', '+234 ', '+234 (0) '),
      fc.constantFrom('70', '80', '81', '90', '91'),
      fc.array(digitWithSeparator, { minLength: 8, maxLength: 8 }),
      (prefix, network, digits) => {
        expect(maskContactDetails(`Call ${prefix}${network}${digits.join('')} now`)).toBe(
          'Call [hidden] now',
        );
      },
    ),
  );
});

test('masks every text field of a resume', () => {
  const text = 'ada@example.com';
  const resume = maskResume({
    title: text,
    summary: text,
    experience: [{ employer: text, role: text, details: text, start: null, end: null }],
    education: [{ school: text, qualification: text, year: null }],
    skills: [text],
    certifications: [text],
    pdfKey: null,
  });

  expect(JSON.stringify(resume)).not.toContain('@');
});
