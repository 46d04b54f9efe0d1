import { getLagosDate } from './dates';
import type { FieldErrors } from './fields';
import type { JobInput, JobStatus, JobType } from './jobs';
import { MINIMUM_WAGE_NGN, type SalaryRange } from './salary';
import { defineStrings } from './strings';

const MIN_DESCRIPTION_LENGTH = 100;

const t = defineStrings('jobRules', {
  title: 'Enter a job title',
  discipline: 'Choose a discipline',
  state: 'Choose a state',
  city: 'Enter a city or town',
  description: 'Describe the job in at least {{count}} characters',
  salaryMaxNgn: 'The highest pay cannot be less than the lowest',
  deadline: 'This deadline has passed. Choose a later date or remove it',
});

/** A deadline includes its whole day in Lagos. */
function hasDeadlinePassed(deadline: string | null | undefined, now: Date): boolean {
  return typeof deadline === 'string' && deadline < getLagosDate(now);
}

/** An open job counts as closed from its deadline, before the daily task updates its row. */
export function getEffectiveStatus(
  job: { status: JobStatus; deadline: string | null },
  now: Date,
): JobStatus {
  return job.status === 'open' && hasDeadlinePassed(job.deadline, now) ? 'closed' : job.status;
}

/** Returns the errors that prevent `job` from being open. An empty object means none. */
export function getPublishErrors(job: JobInput, now: Date): FieldErrors {
  const errors: FieldErrors = {};
  for (const field of ['title', 'discipline', 'state', 'city'] as const) {
    if (!job[field]) errors[field] = t(field);
  }
  if ((job.description ?? '').length < MIN_DESCRIPTION_LENGTH) {
    errors.description = t('description', { count: MIN_DESCRIPTION_LENGTH });
  }
  if (job.salaryMinNgn && job.salaryMaxNgn && job.salaryMaxNgn < job.salaryMinNgn) {
    errors.salaryMaxNgn = t('salaryMaxNgn');
  }
  if (hasDeadlinePassed(job.deadline, now)) errors.deadline = t('deadline');
  return errors;
}

export function isBelowMinimumWage(jobType: JobType | undefined, salary: SalaryRange): boolean {
  const lowestPay = salary.salaryMinNgn ?? salary.salaryMaxNgn;
  return jobType === 'full_time' && lowestPay !== null && lowestPay < MINIMUM_WAGE_NGN;
}
