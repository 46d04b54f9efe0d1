import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isBelowMinimumWage } from '../src/job-rules';
import { formatNaira, formatSalary, parseNaira } from '../src/salary';

test.each([
  '250,000',
  '₦250,000.00',
  'N250000',
  '250k',
  ' NGN 250 000 ',
  '#250K',
  '0.25m',
  '250,000 naira',
])('%j parses as 250,000 naira', (text) => {
  expect(parseNaira(text)).toBe(250_000);
});

test.each(['250.000', '25,00', '-5', 'negotiable', '100k-200k', '1e5'])(
  '%j is not an unambiguous amount',
  (text) => {
    expect(parseNaira(text)).toBeNaN();
  },
);

test('parsing reverses formatting', () => {
  fc.assert(fc.property(fc.nat(1e9), (amount) => parseNaira(formatNaira(amount)) === amount));
});

test.each([
  [250_000, 400_000, '₦250,000 – ₦400,000 / month'],
  [250_000, null, 'From ₦250,000 / month'],
  [null, 400_000, 'Up to ₦400,000 / month'],
  [90_000, 90_000, '₦90,000 / month'],
  [null, null, 'Pay not stated'],
])('a salary from %j to %j reads %j', (salaryMinNgn, salaryMaxNgn, expected) => {
  expect(formatSalary({ salaryMinNgn, salaryMaxNgn })).toBe(expected);
});

test.each([
  ['full_time', 69_999, true],
  ['full_time', 70_000, false],
  ['part_time', 40_000, false],
])('%s pay of %i is below the minimum wage: %j', (jobType, salaryMinNgn, expected) => {
  expect(isBelowMinimumWage(jobType, { salaryMinNgn, salaryMaxNgn: null })).toBe(expected);
});
