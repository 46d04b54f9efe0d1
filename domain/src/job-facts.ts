import { formatDate, type Instant } from './dates';
import { DISCIPLINES } from './disciplines';
import { EXPERIENCE_LEVELS, QUALIFICATIONS, WORK_MODES, type JobInput } from './jobs';
import { STATES } from './states';
import { defineStrings } from './strings';

const t = defineStrings('jobFacts', {
  discipline: 'Discipline',
  level: 'Experience',
  workMode: 'Work mode',
  qualification: 'Minimum qualification',
  posted: 'Posted',
  deadline: 'Deadline',
  otherStates: 'Also open in',
});

/** A fact with no value is not shown. */
export type Fact = [label: string, value: string | null | undefined];

export function getJobFacts(
  job: Omit<JobInput, 'questions'> & { publishedAt: Instant | null },
): Fact[] {
  return [
    [t('discipline'), job.discipline && DISCIPLINES.getLabel(job.discipline)],
    [t('level'), job.experienceLevel && EXPERIENCE_LEVELS.getLabel(job.experienceLevel)],
    [t('workMode'), job.workMode && WORK_MODES.getLabel(job.workMode)],
    [t('qualification'), job.minQualification && QUALIFICATIONS.getLabel(job.minQualification)],
    [t('posted'), job.publishedAt && formatDate(job.publishedAt)],
    [t('deadline'), job.deadline && formatDate(job.deadline)],
    [t('otherStates'), job.isNationwide ? null : job.otherStates?.map(STATES.getLabel).join(', ')],
  ];
}
