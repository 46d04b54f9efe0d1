import { LIMITS } from '@portal/domain/limits';
import type { ExperienceEntry } from '@portal/domain/resumes';

function getMonthIndex(month: string): number {
  return 12 * Number(month.slice(0, 4)) + Number(month.slice(5));
}

/** Counts the whole years that the jobs cover, overlaps once. Null if no job has a start. */
export function countYearsWorked(jobs: ExperienceEntry[], currentMonth: string): number | null {
  const workedMonths = new Set<number>();
  for (const { start, end } of jobs) {
    if (!start) continue;
    const lastIndex = Math.min(getMonthIndex(end ?? currentMonth), getMonthIndex(currentMonth));
    for (let index = getMonthIndex(start); index <= lastIndex; index++) workedMonths.add(index);
  }
  return workedMonths.size === 0
    ? null
    : Math.min(LIMITS.yearsExperience, Math.floor(workedMonths.size / 12));
}

/** CVs list jobs in either order. An ongoing job is the latest. */
export function findLatestJob(jobs: ExperienceEntry[]): ExperienceEntry | undefined {
  const getSortKey = ({ start, end }: ExperienceEntry): string =>
    start ? `${end ?? '9999-12'} ${start}` : '';
  return jobs.toSorted((first, second) => getSortKey(second).localeCompare(getSortKey(first)))[0];
}
