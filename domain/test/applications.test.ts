import fc from 'fast-check';
import { expect, test } from 'vitest';
import { canMoveTo, fillMessageTemplate, STAGES } from '../src/applications';
import { getLagosDate } from '../src/dates';
import { formatInterviewTime, getLagosTime, parseLagosTime } from '../src/interviews';
import { formatInteger } from '../src/numbers';
import { getAnswerError, isExpectedAnswer } from '../src/questions';

const NUMBER_QUESTION = { id: 'pay', type: 'number', text: 'What pay do you expect?' };

test('no sequence of moves visits a stage twice', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...STAGES.values), { minLength: 20 }), (attempts) => {
      const visited = ['submitted'];
      for (const stage of attempts) if (canMoveTo(visited.at(-1), stage)) visited.push(stage);
      expect(new Set(visited).size).toBe(visited.length);
    }),
  );
});

test.each(['hired', 'declined', 'rejected', 'withdrawn'])('%s is final', (from) => {
  expect(STAGES.values.filter((to) => canMoveTo(from, to))).toEqual([]);
});

test.each([
  ['hired', ['offered']],
  ['declined', []],
  ['withdrawn', []],
])('the employer reaches %s only from %j', (to, expected) => {
  expect(STAGES.values.filter((from) => canMoveTo(from, to))).toEqual(expected);
});

test('a template inserts any name unchanged', () => {
  const nameArbitrary = fc.string({ unit: fc.constantFrom('$&', '$1', '{job}', '{', 'Ọ', ' ') });
  fc.assert(
    fc.property(nameArbitrary, (name) => {
      expect(fillMessageTemplate('{name}: {job}', { name, job: 'Cook', company: '' })).toBe(
        `${name}: Cook`,
      );
    }),
  );
});

test('a number, with or without separators, is expected exactly when it is within the bounds', () => {
  const amountArbitrary = fc.nat(999_999_999);
  fc.assert(
    fc.property(amountArbitrary, amountArbitrary, amountArbitrary, (value, minimum, maximum) => {
      for (const text of [String(value), formatInteger(value)])
        expect(isExpectedAnswer({ ...NUMBER_QUESTION, minimum, maximum }, text)).toBe(
          minimum <= value && value <= maximum,
        );
    }),
  );
});

test.each(['three', '-1', '1e3', '1,5', '0x10', 'Infinity'])(
  '%j is not a number answer',
  (value) => {
    expect(getAnswerError(NUMBER_QUESTION, value)).toBe('Enter a number, such as 3');
  },
);

test('an instant survives conversion to a Lagos date and time', () => {
  fc.assert(
    fc.property(fc.integer({ min: 29_000_000, max: 40_000_000 }), (epochMinutes) => {
      const instant = new Date(epochMinutes * 60_000);
      expect(parseLagosTime(getLagosDate(instant), getLagosTime(instant))).toEqual(instant);
    }),
  );
});

test.each([
  ['2027-03-01T23:05:00Z', 'Tuesday 2 Mar 2027, 12:05 am (WAT)'],
  ['2027-03-01T11:00:00Z', 'Monday 1 Mar 2027, 12:00 pm (WAT)'],
])('%s is shown as %s', (instant, expected) => {
  expect(formatInterviewTime(instant)).toBe(expected);
});
