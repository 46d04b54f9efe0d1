import type { ExperienceEntry } from '@portal/domain/resumes';
import type { Line } from '../read/document';
import { parseJobLines, type JobLine } from './job-lines';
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

function hasRole({ names, labelled }: Job): boolean {
  return (
    Boolean(labelled.role) || names.some((name) => getRoleScore(name) > 0 || splitJobNames(name))
  );
}

function repeatsField(job: Job, line: Job): boolean {
  return Boolean(
    (job.period && line.period) ||
    (job.labelled.role && line.labelled.role) ||
    (job.labelled.employer && line.labelled.employer),
  );
}

/**
 * True if the lines begin with a job's header, and not with a duty that is written in capitals.
 * `expectedPeriodIndex` is the index of the dated line in the first job's header.
 */
function startsWithHeader([line, ...nextLines]: Job[], expectedPeriodIndex: number): boolean {
  if (!line) return false;
  if (line.period || Object.keys(line.labelled).length > 0) return true;
  const dutyIndex = nextLines.findIndex((next) => !isHeaderLine(next));
  const headerLines = dutyIndex === -1 ? nextLines : nextLines.slice(0, dutyIndex);
  const periodIndex = headerLines.findIndex((next) => next.period);
  const hasKnownName = line.names.some((name) => getRoleScore(name) !== 0);
  if (periodIndex === -1) return hasKnownName && countNames(mergeLines([line, ...headerLines])) > 1;
  if (hasKnownName || periodIndex + 1 === expectedPeriodIndex) return true;
  return (
    expectedPeriodIndex !== 0 && countNames(mergeLines(headerLines.slice(0, periodIndex + 1))) < 2
  );
}

function completesHeader(job: Job, line: Job): boolean {
  if (repeatsField(job, line)) return false;
  if (job.details.length > 0)
    return line.names.length === 0 && countNames(job) + countNames(line) <= 2;
  return (
    countNames(job) + countNames(line) <= 2 ||
    countNames(line) === 0 ||
    (!job.period && line.period !== null && (countNames(line) < 2 || !hasRole(job)))
  );
}

function groupJobs(lines: JobLine[]): Job[] {
  const jobs: Job[] = [];
  // A CV lays all of its jobs out like the first.
  const periodIndex = lines.filter(isHeaderLine).findIndex((line) => line.period);
  for (const [index, line] of lines.entries()) {
    const job = jobs.at(-1);
    const upcomingLines = lines.slice(index, index + MAX_HEADER_LINE_COUNT);
    const extendsJob = !isHeaderLine(line) || (job !== undefined && completesHeader(job, line));
    if (!extendsJob && (!job || startsWithHeader(upcomingLines, periodIndex))) {
      jobs.push(line);
    } else if (job && (extendsJob || job.details.length === 0)) {
      jobs[jobs.length - 1] = mergeLines([job, line]);
    } else {
      job?.details.push(line.text);
    }
  }
  return jobs;
}

function startsWithEmployer({ names: [first, second] }: Job): boolean {
  return first !== undefined && second !== undefined && getRoleScore(first) < getRoleScore(second);
}

/** Where jobs read "employer, role, location", the name after a leading role is a location. */
function removeTrailingLocations(jobs: Job[]): Job[] {
  const [firstJob] = jobs;
  if (!firstJob || !startsWithEmployer(firstJob) || !resemblesLocation(firstJob.names[2] ?? ''))
    return jobs;
  return jobs.map((job) => {
    const [first = '', second = ''] = job.names;
    const isRoleAndLocation = getRoleScore(first) > 0 && resemblesLocation(second);
    return isRoleAndLocation ? { ...job, names: job.names.toSpliced(1, 1) } : job;
  });
}

function createEntry(
  { names, labelled, period, details }: Job,
  isEmployerFirst: boolean,
): ExperienceEntry {
  const { role, employer } = resolveJobNames(names, labelled, isEmployerFirst);
  return {
    role: formatRole(role),
    employer,
    start: period?.start ?? null,
    end: period?.end ?? null,
    details: details.filter(Boolean).join('\n'),
  };
}

export function parseExperience(lines: Line[]): ExperienceEntry[] {
  const jobs = removeTrailingLocations(groupJobs(parseJobLines(lines)));
  const isEmployerFirst = jobs.some(startsWithEmployer);
  const entries: ExperienceEntry[] = [];
  // An employer that is named above its role also applies to later roles that name none.
  let sharedEmployer = '';
  for (const job of jobs) {
    const entry = createEntry(job, isEmployerFirst);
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
