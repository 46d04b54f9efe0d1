import fc from 'fast-check';
import { expect, test } from 'vitest';
import { companySchema } from '../src/companies';
import { formatDate } from '../src/dates';
import { dateSchema } from '../src/fields';
import { normalizePhoneNumber } from '../src/phone';
import { formatPhoneNumber } from '../src/phone-format';
import { cleanText } from '../src/text';

test('cleaned text is well formed, has no NUL and is stable', () => {
  const codeUnit = fc.oneof(fc.nat(0x40), fc.nat(0xffff)).map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: codeUnit }), (text) => {
      const cleaned = cleanText(text);
      return cleaned.isWellFormed() && !cleaned.includes('\0') && cleanText(cleaned) === cleaned;
    }),
    { numRuns: 1_000 },
  );
});

test.each([
  '08031234567',
  '0803 123 4567',
  '+234 (0) 803-123-4567',
  '2348031234567',
  '002348031234567',
  '8031234567',
])('%j is the same phone number', (text) => {
  expect(normalizePhoneNumber(text)).toBe('+2348031234567');
});

test.each([
  ['+2348031234567', '0803 123 4567'],
  ['+447911123456', '+447911123456'],
])('the phone number %j is shown as %j', (phone, expectedText) => {
  expect(formatPhoneNumber(phone)).toBe(expectedText);
});

test.each(['2027-02-29', '2027-13-01', '01/03/2027', '0000-01-01'])('%j is not a date', (text) => {
  expect(dateSchema.isValidSync(text)).toBe(false);
});

test('dates are formatted in Lagos time with the day first', () => {
  expect(formatDate('2027-02-28T23:30:00Z')).toBe('1 Mar 2027');
});

test('a website typed without a scheme gets one', () => {
  expect(companySchema.validateSyncAt('website', { website: ' WWW.Example.com.ng/Jobs ' })).toBe(
    'https://www.example.com.ng/Jobs',
  );
});

test.each(['javascript:alert(1)', 'https://bank.com@evil.example', 'not a site'])(
  '%j is not a website',
  (website) => {
    expect(() => companySchema.validateSyncAt('website', { website })).toThrow(
      'Enter a web address',
    );
  },
);
