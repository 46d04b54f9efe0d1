import { getHeadingKind } from '../parse/headings';
import { getLabelField } from '../parse/labels';
import { isPeriodOnly } from '../parse/periods';
import type { PdfPage, TextRun } from './document';

// Lengths in points.
const MAX_GUTTER_WIDTH = 45;
const TOLERANCE = 2;
/** A heading may be indented in its column by a shaded box or an icon. */
const HEADING_INDENTS = [0, 8, 24];

export interface Column {
  runs: TextRun[];
  /** The x coordinate at which text wraps. */
  right: number;
}

interface Gutter {
  x: number;
  top: number;
  bottom: number;
  /** The text on both sides. */
  runs: TextRun[];
}

function createColumn(runs: TextRun[], minRight: number): Column {
  return { runs, right: Math.max(minRight, ...runs.map((run) => run.right)) };
}

/** "Qualification" may head a section, but beside other text it heads a table's column. */
function isSectionHeading(run: TextRun): boolean {
  return getHeadingKind(run.text) !== null && getLabelField(run.text) !== 'qualification';
}

/** Returns the vertical range around `baseline` in which no text crosses `x`. */
function findGutter(runs: TextRun[], x: number, baseline: number): Gutter {
  const crossings = runs.filter((run) => run.left < x && run.right > x).map((run) => run.baseline);
  const top = Math.max(0, ...crossings.filter((y) => y <= baseline)) + TOLERANCE;
  const bottom = Math.min(...crossings.filter((y) => y > baseline)) - TOLERANCE;
  return {
    x,
    top,
    bottom,
    runs: runs.filter((run) => run.baseline > top && run.baseline < bottom),
  };
}

/** True if the left side starts with the dates of the entries on the right, and not with a heading. */
function isDateColumn({ x, runs }: Gutter): boolean {
  const [first] = runs
    .filter((run) => run.left < x && (isSectionHeading(run) || isPeriodOnly(run.text)))
    .sort((one, other) => one.baseline - other.baseline);
  if (!first || isSectionHeading(first)) return false;
  return runs.some((run) => run.left >= x && Math.abs(run.baseline - first.baseline) < TOLERANCE);
}

function separatesSections({ x, runs }: Gutter): boolean {
  const headings = runs.filter(isSectionHeading);
  const rightRuns = runs.filter((run) => run.left >= x);
  // Centred headings have no text that starts under them.
  const alignedRuns = rightRuns.filter(
    (run) => run.left < x + MAX_GUTTER_WIDTH && !headings.includes(run),
  );
  return (
    alignedRuns.length > 1 &&
    headings.some((run) => run.left < x) &&
    headings.some((run) => run.left >= x)
  );
}

/**
 * Returns the page's text columns in reading order. A page has two columns only where each has
 * section headings of its own, so tables and right-aligned dates stay in their rows.
 */
export function findColumns({ runs, width }: PdfPage): Column[] {
  const pageRight = width - Math.min(...runs.map((run) => run.left));
  const [gutter] = runs
    .filter(isSectionHeading)
    .flatMap(({ left, baseline }) =>
      HEADING_INDENTS.map((indent) => findGutter(runs, left - indent - TOLERANCE, baseline)),
    )
    .filter((candidate) => separatesSections(candidate) && !isDateColumn(candidate))
    .sort((first, second) => second.runs.length - first.runs.length);
  if (!gutter) return [createColumn(runs, pageRight)];
  return [
    createColumn(
      runs.filter((run) => run.baseline <= gutter.top),
      pageRight,
    ),
    createColumn(
      gutter.runs.filter((run) => run.left < gutter.x),
      gutter.x - MAX_GUTTER_WIDTH,
    ),
    createColumn(
      gutter.runs.filter((run) => run.left >= gutter.x),
      pageRight,
    ),
    createColumn(
      runs.filter((run) => run.baseline >= gutter.bottom),
      pageRight,
    ),
  ];
}
