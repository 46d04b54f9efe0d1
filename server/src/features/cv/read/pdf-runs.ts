import { getDocumentProxy } from 'unpdf';
import { CvRefusalError } from '../refusals';
import type { PdfPage, TextRun } from './document';
import { isLetterSpaced, LIST_MARKER } from './lines';

// Distances between two text items, as multiples of the font size.
const MIN_SPACE_WIDTH = 0.15;
const MAX_SPACE_WIDTH = 1;
const MAX_LIST_INDENT = 4;
const MAX_BASELINE_SHIFT = 0.5;

interface TextItem {
  str: string;
  width: number;
  transform: number[];
  fontName: string;
}

function createRun(item: TextItem, pageHeight: number): TextRun {
  const [, , skew = 0, scale = 0, left = 0, y = 0] = item.transform;
  return {
    text: item.str,
    left,
    right: left + item.width,
    baseline: pageHeight - y,
    fontSize: Math.hypot(skew, scale),
    fontKey: item.fontName,
    lastFontKey: item.fontName,
  };
}

function isListMarker(run: TextRun): boolean {
  return run.text.replace(LIST_MARKER, '') === '';
}

function isAdjacent(run: TextRun, next: TextRun): boolean {
  const maxGap = isListMarker(run) ? MAX_LIST_INDENT : MAX_SPACE_WIDTH;
  return next.left - run.right < maxGap * Math.max(run.fontSize, next.fontSize);
}

/** A letter in a fallback font, such as ọ, is drawn after its word, into a gap that reads as a space. */
function fillGap(run: TextRun, letter: TextRun): TextRun {
  const estimatedIndex = (run.text.length * (letter.left - run.left)) / (run.right - run.left);
  const [index] = [...run.text.matchAll(/ /g)]
    .map((match) => match.index)
    .sort((first, second) => Math.abs(first - estimatedIndex) - Math.abs(second - estimatedIndex));
  if (index === undefined) return run;
  return { ...run, text: run.text.slice(0, index) + letter.text + run.text.slice(index + 1) };
}

function joinRuns(run: TextRun, next: TextRun): TextRun {
  const isInside = next.left < run.right - 1 && next.right < run.right + 1;
  if (isInside && /^\p{L}\p{M}*$/u.test(next.text)) return fillGap(run, next);
  // Shadowed and artificially bold text is drawn twice.
  if (isInside && run.text.endsWith(next.text)) return run;
  const hasSpace = next.left - run.right > next.fontSize * MIN_SPACE_WIDTH;
  // Two spaces keep the boundary between letter-spaced words.
  const space = isLetterSpaced(run.text) && isLetterSpaced(next.text) ? '  ' : ' ';
  return {
    ...(isListMarker(run) || run.text.length === 1 ? next : run),
    text: run.text + (hasSpace ? space : '') + next.text,
    left: run.left,
    right: Math.max(run.right, next.right),
    lastFontKey: next.fontKey,
  };
}

/** Groups consecutive runs that share a baseline, and sorts each group from left to right. */
function groupByBaseline(runs: TextRun[]): TextRun[][] {
  const groups: [TextRun, ...TextRun[]][] = [];
  for (const run of runs) {
    const group = groups.at(-1);
    const maxShift = MAX_BASELINE_SHIFT * Math.max(run.fontSize, group?.[0].fontSize ?? 0);
    if (group && Math.abs(run.baseline - group[0].baseline) < maxShift) group.push(run);
    else groups.push([run]);
  }
  return groups.map((group) => group.toSorted((first, second) => first.left - second.left));
}

function joinAdjacentRuns(runs: TextRun[]): TextRun[] {
  const joinedRuns: TextRun[] = [];
  for (const run of runs) {
    const previous = joinedRuns.at(-1);
    if (previous && isAdjacent(previous, run)) joinedRuns.splice(-1, 1, joinRuns(previous, run));
    else joinedRuns.push(run);
  }
  return joinedRuns;
}

function buildRuns(items: TextItem[], pageHeight: number): TextRun[] {
  const runs = items
    .filter(({ str }) => str.trim() !== '')
    .map((item) => createRun(item, pageHeight));
  return groupByBaseline(runs).flatMap(joinAdjacentRuns);
}

/** Reads the positioned text of every page. */
export async function readPdfPages(content: Buffer): Promise<PdfPage[]> {
  const document = await getDocumentProxy(new Uint8Array(content), { verbosity: 0 }).catch(
    (error: Error) => {
      throw error.name === 'PasswordException' ? new CvRefusalError('locked') : error;
    },
  );
  const pages: PdfPage[] = [];
  for (let pageNumber = 1; pageNumber <= document.numPages; pageNumber++) {
    const page = await document.getPage(pageNumber);
    const { width, height } = page.getViewport({ scale: 1, rotation: 0 });
    const { items } = await page.getTextContent({ disableNormalization: true });
    pages.push({
      width,
      runs: buildRuns(
        items.filter((item) => 'str' in item),
        height,
      ),
    });
  }
  return pages;
}
