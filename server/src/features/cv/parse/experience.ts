import type { ExperienceEntry } from '@portal/domain/resumes';
import type { Line } from '../read/document';
import { parseJobLine, type JobLine } from './job-lines';
import { formatRole, getRoleScore, resolveJobNames, splitJobNames } from './job-names';
import { resemblesLocation } from './locations';

type Job = Omit<JobLine, 'text'>;

/** A job's role, employer, location and period take at most this many lines. */
const MAX_HEADER_LINE_COUNT = 4;

function mergeLines(lines: Job[]): Job {
  return {
    names: lines.flatMap((line) => line.names),
    labelled: lines.reduce((labelled, line) => ({ ...line.labelled, ...labelled }), {}),
    period: lines.find((line) => line.period)?.period ?? null,
    details: lines.flatMap((line) => line.details),
  };
}

function isHeaderLine({ names, labelled, period }: Job): boolean {
  return names.length > 0 || Object.keys(labelled).length > 0 || period !== null;
}

/** Counts the roles and employers. Two make a job's header complete. */
function countNames({ names, labelled }: Job): number {
  const counts = names
    .filter((name) => !resemblesLocation(name))
    .map((name) => (splitJobNames(name) ? 2 : 1));
  return counts.reduce((sum, count) => sum + count, Object.keys(labelled).length);
}

function repeatsField(job: Job, line: Job): boolean {
  return Boolean(
    (job.period && line.period) ||
    (job.labelled.role && line.labelled.role) ||
    (job.labelled.employer && line.labelled.employer),
  );
}

/** True if `lines` begin with a job's header, and not with a duty that is written in capitals. */
function startsWithHeader([line, ...nextLines]: Job[], isPeriodFirst: boolean): boolean {
  if (!line) return false;
  if (line.period || Object.keys(line.labelled).length > 0) return true;
  const dutyIndex = nextLines.findIndex((next) => !isHeaderLine(next));
  const headerLines = dutyIndex === -1 ? nextLines : nextLines.slice(0, dutyIndex);
  const periodIndex = headerLines.findIndex((next) => next.period);
  const hasKnownName = line.names.some((name) => getRoleScore(name) !== 0);
  if (periodIndex === -1) return hasKnownName && countNames(mergeLines([line, ...headerLines])) > 1;
  if (hasKnownName) return true;
  return !isPeriodFirst && countNames(mergeLines(headerLines.slice(0, periodIndex + 1))) < 2;
}

function completesHeader(job: Job, line: Job): boolean {
  if (repeatsField(job, line)) return false;
  if (job.details.length > 0)
    return line.names.length === 0 && countNames(job) + countNames(line) <= 2;
  return (
    countNames(job) + countNames(line) <= 2 ||
    countNames(line) === 0 ||
    (!job.period && line.period !== null && countNames(line) < 2)
  );
}

function groupJobs(lines: JobLine[]): Job[] {
  const jobs: Job[] = [];
  // A CV lays all of its jobs out like the first.
  const isPeriodFirst = Boolean(lines.find(isHeaderLine)?.period);
  for (const [index, line] of lines.entries()) {
    const job = jobs.at(-1);
    const upcomingLines = lines.slice(index, index + MAX_HEADER_LINE_COUNT);
    const extendsJob = !isHeaderLine(line) || (job !== undefined && completesHeader(job, line));
    if (!extendsJob && (!job || startsWithHeader(upcomingLines, isPeriodFirst))) {
      jobs.push(line);
    } else if (job && (extendsJob || job.details.length === 0)) {
      jobs[jobs.length - 1] = mergeLines([job, line]);
    } else {
      job?.details.push(line.text);
    }
  }
  return jobs;
}

function createEntry({ names, labelled, period, details }: Job): ExperienceEntry {
  const { role, employer } = resolveJobNames(names, labelled);
  return {
    role: formatRole(role),
    employer,
    start: period?.start ?? null,
    end: period?.end ?? null,
    details: details.filter(Boolean).join('\n'),
  };
}

export function parseExperience(lines: Line[]): ExperienceEntry[] {
  const entries: ExperienceEntry[] = [];
  // An employer that is named above its role also applies to later roles that name none.
  let sharedEmployer = '';
  for (const job of groupJobs(lines.map(parseJobLine))) {
    const entry = createEntry(job);
    if (entry.employer !== '') {
      sharedEmployer = job.names[0]?.startsWith(entry.employer) ? entry.employer : '';
    } else if (entry.role !== '' && sharedEmployer !== '') {
      entry.employer = sharedEmployer;
      if (entries.at(-1)?.role === '') entries.pop();
    }
    if (entry.role !== '' || entry.employer !== '') entries.push(entry);
  }
  return entries;
}
