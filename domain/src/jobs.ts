import { number, object, type InferType } from 'yup';
import { DISCIPLINES } from './disciplines';
import {
  createChoiceSchema,
  createMultiChoiceSchema,
  createTextSchema,
  dateSchema,
  flagSchema,
  lineSchema,
  nairaSchema,
} from './fields';
import { LIMITS } from './limits';
import { questionsSchema } from './questions';
import { formatLocation, STATES, type StateCode } from './states';
import { defineEnumeration, defineStrings, type ValueOf } from './strings';

const t = defineStrings('jobs', {
  nationwide: '{{location}} and nationwide',
  otherStates_one: '{{location}} and 1 more state',
  otherStates_other: '{{location}} and {{count}} more states',
});

export const JOB_TYPES = defineEnumeration('jobTypes', {
  full_time: 'Full-time',
  part_time: 'Part-time',
  contract: 'Contract',
  internship: 'Internship',
});
export type JobType = ValueOf<typeof JOB_TYPES>;

export const WORK_MODES = defineEnumeration('workModes', {
  onsite: 'On-site',
  hybrid: 'Hybrid',
  remote: 'Remote',
});

export const EXPERIENCE_LEVELS = defineEnumeration('experienceLevels', {
  entry: 'Entry level',
  mid: 'Mid level',
  senior: 'Senior',
});

/** In ascending order. */
export const QUALIFICATIONS = defineEnumeration('qualifications', {
  fslc: 'FSLC',
  ssce: 'SSCE',
  ond_nce: 'OND or NCE',
  hnd_degree: 'HND or degree',
  postgraduate: 'Postgraduate',
});

export const JOB_STATUSES = defineEnumeration('jobStatuses', {
  open: 'Open',
  draft: 'Draft',
  closed: 'Closed',
});
export type JobStatus = ValueOf<typeof JOB_STATUSES>;

/** A draft may omit any field. `getPublishErrors` holds the stricter rules for an open job. */
export const jobSchema = object({
  title: lineSchema,
  discipline: createChoiceSchema(DISCIPLINES).nullable(),
  jobType: createChoiceSchema(JOB_TYPES),
  workMode: createChoiceSchema(WORK_MODES),
  state: createChoiceSchema(STATES).nullable(),
  city: lineSchema,
  address: lineSchema,
  lat: number().min(-90).max(90).nullable(),
  lng: number().min(-180).max(180).nullable(),
  isPinApproximate: flagSchema,
  otherStates: createMultiChoiceSchema(STATES),
  isNationwide: flagSchema,
  salaryMinNgn: nairaSchema,
  salaryMaxNgn: nairaSchema,
  hasCommission: flagSchema,
  experienceLevel: createChoiceSchema(EXPERIENCE_LEVELS),
  minQualification: createChoiceSchema(QUALIFICATIONS).nullable(),
  isOpenToNysc: flagSchema,
  description: createTextSchema(LIMITS.descriptionLength),
  requirements: createTextSchema(LIMITS.descriptionLength),
  deadline: dateSchema,
  questions: questionsSchema,
});

export type JobInput = InferType<typeof jobSchema>;

/** The names of the fields that an employer edits. */
export const JOB_FIELDS = Object.keys(jobSchema.fields) as (keyof JobInput)[];

export const feedFilterSchema = object({
  state: createChoiceSchema(STATES),
  discipline: createChoiceSchema(DISCIPLINES),
  jobType: createChoiceSchema(JOB_TYPES),
});

export type FeedFilter = InferType<typeof feedFilterSchema>;

export const ownJobsFilterSchema = object({ status: createChoiceSchema(JOB_STATUSES) });

/** The number of loaded jobs whose status a feed keeps current. */
export const MAX_WATCHED_JOB_COUNT = 200;

interface JobLocation {
  city: string;
  state: StateCode | null;
  otherStates: StateCode[];
  isNationwide: boolean;
}

export function formatJobLocation(job: JobLocation): string {
  const location = formatLocation(job);
  if (job.isNationwide) return t('nationwide', { location });
  const count = job.otherStates.filter((state) => state !== job.state).length;
  return count > 0 ? t('otherStates', { location, count }) : location;
}
