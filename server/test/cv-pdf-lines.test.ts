import { expect, test } from 'vitest';
import { buildPdfLines } from '../src/features/cv/read/pdf-lines';

function createRun(text, baseline, left = 50) {
  const right = left + 5 * text.length;
  return { text, left, right, baseline, fontSize: 10, fontKey: 'body', lastFontKey: 'body' };
}

function readPages(...pages) {
  return buildPdfLines(pages.map((runs) => ({ width: 595, runs }))).map((line) => line.text);
}

test('a footer that repeats with a page number is removed', () => {
  expect(
    readPages(
      [createRun('Excel', 100), createRun('Ada Obi · 1', 800)],
      [createRun('Payroll', 100), createRun('Ada Obi · 2', 800)],
    ),
  ).toEqual(['Excel', 'Payroll']);
});

test('a repeated header is kept on the first page only', () => {
  expect(
    readPages(
      [createRun('Ada Obi', 30), createRun('Excel', 100)],
      [createRun('Ada Obi', 30), createRun('Payroll', 100)],
    ),
  ).toEqual(['Ada Obi', 'Excel', 'Payroll']);
});

test('a subheading is not joined to the heading above it', () => {
  expect(
    readPages([createRun('ADDITIONAL INFORMATION', 100), createRun('Certifications', 112)]),
  ).toHaveLength(2);
});

test('dates in the left margin stay with their entries when a label there reads as a heading', () => {
  expect(
    readPages([
      createRun('Experience', 100, 150),
      createRun('2018 – 2020', 130),
      createRun('Teller, Oja Bank', 130, 150),
      createRun('Languages', 160),
      createRun('Python, R', 160, 150),
    ]),
  ).toContain('2018 – 2020\tTeller, Oja Bank');
});
