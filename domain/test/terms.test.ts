import fc from 'fast-check';
import { expect, test } from 'vitest';
import { extractTerms, parseKeyword } from '../src/terms';
import { SYNONYM_GROUPS } from '../src/terms-vocabulary';

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...` -./&'"\\+#`, ' ', 'c', 'in', 'net', 'front', 'desk', 'sales', 'Ọ̀yọ́'),
    fc.string({ unit: 'binary', maxLength: 1 }),
  ),
  maxLength: 12,
});

function matchesText(keyword, text) {
  const terms = extractTerms(text);
  return parseKeyword(keyword).every(({ alternatives }) =>
    alternatives.some((alternative) => alternative.every((term) => terms.includes(term))),
  );
}

test('any text matches itself as a keyword', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => matchesText(text, text)),
    { numRuns: 2_000 },
  );
});

test('no term has a character that is special inside a quoted tsquery operand', () => {
  fc.assert(
    fc.property(textArbitrary, (text) => {
      const queryTerms = parseKeyword(text).flatMap(({ alternatives }) => alternatives.flat());
      return [...extractTerms(text), ...queryTerms].every((term) => /^[^'\\\s\0]+$/.test(term));
    }),
    { numRuns: 2_000 },
  );
});

test('each synonym matches every other in its group', () => {
  const pairs = SYNONYM_GROUPS.flatMap((group) =>
    group.flatMap((keyword) => group.map((text) => [keyword, text])),
  );

  expect(pairs.filter(([keyword, text]) => !matchesText(keyword, text))).toEqual([]);
});

test.each([
  ['nanny', 'nannies'],
  ['midwife', 'midwives'],
  ['foreman', 'foremen'],
  ['coach', 'coaches'],
  ['seamstress', 'seamstresses'],
])('"%s" matches its plural', (singular, plural) => {
  expect(matchesText(singular, plural)).toBe(true);
});
