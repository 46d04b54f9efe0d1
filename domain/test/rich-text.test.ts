import fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseRichText } from '../src/rich-text';

/** Describes each block as one string, with bold text in brackets. */
function describeBlocks(text) {
  return parseRichText(text).map(({ type, marker, spans }) => {
    const content = spans.map((span) => (span.isBold ? `[${span.text}]` : span.text)).join('');
    return `${marker ?? type} ${content}`;
  });
}

test.each([
  '• Sell',
  '•Sell',
  '·\tSell',
  '- Sell',
  '-Sell',
  '* Sell',
  '\uf0b7\tSell',
  'o\tSell',
  '* • Sell',
])('%j is a bullet', (line) => {
  expect(describeBlocks(line)).toEqual(['• Sell']);
});

test.each([
  ['WhatsApp bold', '*Duties:* selling', ['paragraph [Duties:] selling']],
  ['Markdown bold', 'Join **Ojamart** today', ['paragraph Join [Ojamart] today']],
  ['unclosed bold', '**Duties:', ['paragraph [Duties:]']],
  ['arithmetic', 'Shifts of 2*8*5 hours', ['paragraph Shifts of 2*8*5 hours']],
  ['line breaks', 'One\nTwo\n\nThree', ['paragraph One\nTwo', 'paragraph Three']],
  ['list numbers', '3. Sell\n4) Report', ['3. Sell', '4) Report']],
  ['a heading and its rule', '## Duties\n-----', ['heading Duties']],
  ['"#" as a naira sign', '# 150,000 monthly', ['paragraph # 150,000 monthly']],
  ['an escape', 'Full\\-time', ['paragraph Full-time']],
  ['HTML', '<b>Hi</b> &amp;', ['paragraph <b>Hi</b> &amp;']],
])('parses %s', (_name, text, expected) => {
  expect(describeBlocks(text)).toEqual(expected);
});

test('parsing never drops or reorders a letter or digit', () => {
  const getAlphanumerics = (text) => text.replace(/[^\p{L}\p{N}]/gu, '');
  const fragment = fc.constantFrom(
    '*',
    '**',
    '- ',
    '•',
    '# ',
    '1. ',
    '\n',
    ' ',
    '\\',
    '_',
    'Ọlá',
    'job',
    '42',
    '<b>',
  );
  fc.assert(
    fc.property(fc.string({ unit: fragment, maxLength: 30, size: 'max' }), (text) => {
      const output = parseRichText(text).map(
        ({ marker = '', spans }) => marker + spans.map((span) => span.text).join(''),
      );
      expect(getAlphanumerics(output.join(''))).toBe(getAlphanumerics(text));
    }),
    { numRuns: 500 },
  );
});
