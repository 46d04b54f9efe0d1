import type { Line } from '../read/document';
import { formatLine } from '../read/lines';
import { getRoleScore, type JobNames } from './job-names';
import { getLabelField, parseCell } from './labels';
import { DURATION, findPeriod, removePeriod, type Period, type PeriodMatch } from './periods';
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
const AWARD = /\b(?:award|winner|of the (?:year|quarter|month))\b/i;
const MAX_NAME_WORD_COUNT = 22;

function isName(text: string, isDated: boolean): boolean {
  const wordCount = countWords(removeParentheses(text));
  if (wordCount > MAX_NAME_WORD_COUNT || JOB_SUBHEADING.test(text) || AWARD.test(text))
    return false;
  if (DUTY_START.test(text) && !(isDated && isCapitalized(text))) return false;
  if (isCapitalized(text)) return true;
  return isDated
    ? wordCount <= 3 || getRoleScore(text) !== 0
    : wordCount <= 3 && getRoleScore(text) > 1;
}

/** A date inside a sentence, as in "Ran the 2019 – 2021 audits", does not date a job. */
function isJobPeriod({ isRange, textBefore, textAfter }: PeriodMatch): boolean {
  const sentenceRemainder = isRange ? /^ (?!(?:as|at|with|in) )\p{Ll}/u : /^ \p{L}/u;
  return !(/\p{L} $/u.test(textBefore) && sentenceRemainder.test(textAfter));
}

/** `isListedJob` is true if the section's layout shows that `line`, a list item, is not a duty. */
function parseJobLine(line: Line, isListedJob: boolean): JobLine {
  const text = formatLine(line);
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
    jobLine.names.length > 0 &&
    !isListedJob &&
    !jobLine.names.some((name) => Math.abs(getRoleScore(name)) > (period ? 0 : 1));
  if (!hasLabel && (isSentence || isListedDuty)) return { ...jobLine, names: [], details: [text] };
  return { ...jobLine, period: period && { start: period.start, end: period.end } };
}

function hasDateRange(line: Line | undefined): boolean {
  return findPeriod(line?.text ?? '')?.isRange ?? false;
}

export function parseJobLines(sectionLines: Line[]): JobLine[] {
  const lines = sectionLines.filter((line) => line.text.replace(DURATION, '') !== '');
  const hasListedDates = Boolean(lines.find(hasDateRange)?.isListItem);
  const hasListedNames = Boolean(lines[0]?.isListItem);
  return lines.map((line, index) => {
    const isListedJob = hasListedDates
      ? hasDateRange(line)
      : hasListedNames && hasDateRange(lines[index + 1]);
    return parseJobLine(line, isListedJob);
  });
}
