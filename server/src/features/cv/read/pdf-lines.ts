import { getHeadingKind, type SectionKind } from '../parse/headings';
import { DUTY_START } from '../parse/vocabulary';
import { isUpperCase } from '../parse/words';
import type { Line, PdfPage, TextRun } from './document';
import { createLines, LIST_MARKER } from './lines';
import { findColumns, type Column } from './pdf-columns';
import { removeHeadersAndFooters } from './pdf-margins';

/** The largest distance between the baselines of one paragraph, as a multiple of the font size. */
const MAX_LINE_HEIGHT = 1.8;
/** The usual space, in points, between a cell's text and the next cell's. */
const CELL_PADDING = 12;
const MAX_LIST_ITEM_LENGTH = 60;
const UNFINISHED_ENDING = /(?:[,&/–-]|\b(?:and|of|in|for|the|to|with)|\([^)]*)$/;
const LABEL_START = /^\p{Lu}[\p{L} /&]{1,28}:/u;
const LIGATURE = /[\ufb00-\ufb06]/g;

/** Runs that wrap into one another. `baseline` is that of the first. */
interface Paragraph extends TextRun {
  lastRun: TextRun;
}

/** Returns the x coordinate at which `paragraph` wraps: the next cell, or the column's edge. */
function findWrapLimit(paragraph: Paragraph, column: Column): number {
  const cellStarts = column.runs
    .filter((run) => run.left > paragraph.right)
    .filter((run) => Math.abs(run.baseline - paragraph.baseline) < paragraph.fontSize)
    .map((run) => run.left - CELL_PADDING);
  return Math.min(column.right, ...cellStarts);
}

function isDirectlyBelow(previous: TextRun, run: TextRun): boolean {
  const distance = run.baseline - previous.baseline;
  return (
    distance > run.fontSize / 2 &&
    distance < run.fontSize * MAX_LINE_HEIGHT &&
    Math.abs(run.fontSize - previous.fontSize) < 0.3 &&
    run.left < previous.right &&
    run.right > previous.left
  );
}

/** In a narrow column, any two short items of a list look like one wrapped line. */
function isListItem({ text }: Paragraph, sectionKind: SectionKind | null): boolean {
  if (sectionKind === 'skills') return !/.[,|•·]/.test(text);
  return (
    (sectionKind === 'personal' || sectionKind === 'certifications') &&
    text.length <= MAX_LIST_ITEM_LENGTH
  );
}

function isContinuation(
  paragraph: Paragraph,
  run: TextRun,
  column: Column,
  sectionKind: SectionKind | null,
): boolean {
  const { lastRun } = paragraph;
  if (!isDirectlyBelow(lastRun, run) || LABEL_START.test(run.text)) return false;
  if (LIST_MARKER.test(run.text) && !/^[–-] (?:\w+ )?(?:\d{4}|present|date)$/i.test(run.text))
    return false;
  const hasSameFont = lastRun.lastFontKey === run.fontKey;
  const hasSameCase = isUpperCase(paragraph.text) === isUpperCase(run.text);
  if (hasSameFont && hasSameCase && getHeadingKind(`${paragraph.text} ${run.text}`)) return true;
  if (getHeadingKind(paragraph.text)) return false;

  const firstWordLength = run.text.search(/[ -]|$/) + 2;
  const firstWordWidth = ((run.right - run.left) * firstWordLength) / run.text.length;
  const remainingWidth = findWrapLimit(paragraph, column) - lastRun.right;
  // The word's width is an estimate, so text that reads as unfinished gets a wider margin of error.
  const isMidSentence =
    /^\p{Ll}+\b(?![.@]\w)/u.test(run.text) || UNFINISHED_ENDING.test(paragraph.text);
  if (isMidSentence) return remainingWidth < firstWordWidth + 4 * run.fontSize;
  if (isListItem(paragraph, sectionKind) && run.left <= paragraph.left + 1) return false;
  return hasSameFont && remainingWidth < firstWordWidth && !DUTY_START.test(run.text);
}

function buildParagraphs(column: Column): Paragraph[] {
  const paragraphs: Paragraph[] = [];
  let sectionKind: SectionKind | null = null;
  for (const run of column.runs) {
    const paragraph = paragraphs.at(-1);
    sectionKind = getHeadingKind(run.text) ?? sectionKind;
    if (paragraph && isContinuation(paragraph, run, column, sectionKind)) {
      paragraph.text += (/\S[-/]$/.test(paragraph.text) ? '' : ' ') + run.text;
      paragraph.right = Math.max(paragraph.right, run.right);
      paragraph.lastRun = run;
    } else {
      paragraphs.push({ ...run, lastRun: run });
    }
  }
  return paragraphs;
}

function belongsToRow(row: Paragraph[], paragraph: Paragraph): boolean {
  return (
    row.some((cell) => paragraph.baseline < cell.lastRun.baseline + 0.6 * cell.fontSize) &&
    row.every((cell) => paragraph.left >= cell.right - 1 || paragraph.right <= cell.left + 1)
  );
}

function groupIntoRows(paragraphs: Paragraph[]): Paragraph[][] {
  const rows: Paragraph[][] = [];
  for (const paragraph of paragraphs.toSorted(
    (first, second) => first.baseline - second.baseline,
  )) {
    const row = rows.at(-1);
    if (row && belongsToRow(row, paragraph)) row.push(paragraph);
    else rows.push([paragraph]);
  }
  return rows.map((row) => row.toSorted((first, second) => first.left - second.left));
}

function convertRow(row: Paragraph[]): Line[] {
  const text = row.map((cell) => cell.text).join('\t');
  return createLines(
    text.replace(LIGATURE, (ligature) => ligature.normalize('NFKC')),
    {
      fontSize: Math.round(2 * (row[0]?.fontSize ?? 0)) / 2,
      fontKey: row[0]?.fontKey ?? '',
    },
  );
}

/** Rebuilds the paragraphs and table rows that a PDF stores only as positioned text. */
export function buildPdfLines(pages: PdfPage[]): Line[] {
  return removeHeadersAndFooters(pages)
    .flatMap(findColumns)
    .flatMap((column) => groupIntoRows(buildParagraphs(column)))
    .flatMap(convertRow);
}
