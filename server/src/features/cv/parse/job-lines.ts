import type { Line } from '../read/document';
import { getRoleScore, type JobNames } from './job-names';
import { getLabelField, parseCell } from './labels';
import { findPeriod, removePeriod, type Period, type PeriodMatch } from './periods';
import { DUTY_START, JOB_SUBHEADING } from './vocabulary';
import { countWords, isCapitalized, removeParentheses, splitCells } from './words';

/** What one line of an experience section says about a job. */
export interface JobLine {
  /** Unlabelled text that may be a role, an employer or a location. */
  names: string[];
  labelled: Partial<JobNames>;
  period: Period | null;
  details: string[];
  /** The line as it is kept if it turns out to be a duty. */
  text: string;
}

const NARRATIVE_START =
  /^(?:I )?(?:am |have |also |currently )*(?:work(?:ed|ing|s)?|serv(?:ed|ing)|employed) (?:as(?: an?| the)?|at|with) /i;
const MAX_NAME_WORD_COUNT = 22;

function isName(text: string, hasDateRange: boolean): boolean {
  const wordCount = countWords(removeParentheses(text));
  if (wordCount > MAX_NAME_WORD_COUNT || JOB_SUBHEADING.test(text)) return false;
  if (DUTY_START.test(text) && !(hasDateRange && isCapitalized(text))) return false;
  if (isCapitalized(text)) return true;
  return hasDateRange
    ? wordCount <= 3 || getRoleScore(text) !== 0
    : wordCount <= 3 && getRoleScore(text) > 1;
}

/** A year inside a sentence, as in "Won the 2021 sales award", does not date a job. */
function isJobPeriod({ isRange, textBefore, textAfter }: PeriodMatch): boolean {
  return isRange || !(/\p{L} $/u.test(textBefore) && /^ \p{L}/u.test(textAfter));
}

export function parseJobLine(line: Line): JobLine {
  const text = (line.isListItem ? '• ' : '') + line.text.replaceAll('\t', ' ');
  const jobLine: JobLine = { names: [], labelled: {}, period: null, details: [], text };
  // The empty duty marks the end of the job's header.
  if (getLabelField(line.text) === 'details') return { ...jobLine, details: [''] };

  const match = findPeriod(line.text);
  const period = match && isJobPeriod(match) ? match : null;
  const cells = splitCells(period ? removePeriod(period) : line.text).map(parseCell);
  for (const { field, value } of cells) {
    const name = period ? value.replace(NARRATIVE_START, '') : value;
    if (field === 'role' || field === 'employer') jobLine.labelled[field] = value;
    else if (field === 'school' || field === 'fullName') jobLine.labelled.employer = value;
    else if (field === 'details') jobLine.details.push(value);
    else if (field || getLabelField(value)) continue;
    else if (isName(name, period?.isRange ?? false)) jobLine.names.push(name);
    else jobLine.details.push(value);
  }

  const hasLabel = cells.some((cell) => cell.field);
  const isSentence = jobLine.names.length === 0 && jobLine.details.length > 0;
  const isListedDuty =
    line.isListItem &&
    !period?.isRange &&
    !jobLine.names.some((name) => Math.abs(getRoleScore(name)) > (period ? 0 : 1));
  if (!hasLabel && (isSentence || isListedDuty)) return { ...jobLine, names: [], details: [text] };
  return { ...jobLine, period: period && { start: period.start, end: period.end } };
}
