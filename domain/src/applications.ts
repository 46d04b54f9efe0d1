import { object } from 'yup';
import { createChoiceSchema, createTextSchema, idSchema } from './fields';
import type { JobStatus } from './jobs';
import { LIMITS } from './limits';
import type { ResumeContent } from './resumes';
import type { StateCode } from './states';
import { defineEnumeration, type ValueOf } from './strings';

export const STAGES = defineEnumeration('stages', {
  submitted: 'Submitted',
  reviewed: 'Reviewed',
  shortlisted: 'Shortlisted',
  interview: 'Interview',
  offered: 'Offered',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
});
export type Stage = ValueOf<typeof STAGES>;

const FORWARD_STAGES: Stage[] = ['submitted', 'reviewed', 'shortlisted', 'interview', 'offered'];
const MAX_APPLICATIONS_PER_JOB = 2;

export const APPLY_REFUSALS = defineEnumeration('applyRefusals', {
  jobClosed: 'This job is no longer accepting applications',
  alreadyApplied: 'Already applied',
  withdrawnTwice: 'You withdrew from this job twice, so you cannot apply again',
});
export type ApplyRefusal = ValueOf<typeof APPLY_REFUSALS>;

/** The resume and the seeker's details at the time of applying. */
export interface ResumeSnapshot extends ResumeContent {
  fullName: string;
  headline: string;
  email: string;
  phone: string | null;
  state: StateCode | null;
  city: string;
  yearsExperience: number | null;
}

export const applySchema = object({
  jobId: idSchema,
  resumeId: idSchema,
  coverNote: createTextSchema(LIMITS.messageLength).nullable(),
});

export const setStageSchema = object({
  id: idSchema,
  stage: createChoiceSchema(STAGES).required(),
});

/** Returns the stages to which the employer may move an application. */
export function getNextStages(stage: Stage): Stage[] {
  const index = FORWARD_STAGES.indexOf(stage);
  return index === -1 ? [] : [...FORWARD_STAGES.slice(index + 1), 'rejected'];
}

export function canWithdraw(stage: Stage): boolean {
  return FORWARD_STAGES.includes(stage) && stage !== 'offered';
}

/** Returns why a seeker whose applications to a job are at `previousStages` cannot apply, or null. */
export function getApplyRefusal(
  jobStatus: JobStatus,
  previousStages: Stage[],
): ApplyRefusal | null {
  if (previousStages.some((stage) => stage !== 'withdrawn')) return 'alreadyApplied';
  if (jobStatus !== 'open') return 'jobClosed';
  return previousStages.length >= MAX_APPLICATIONS_PER_JOB ? 'withdrawnTwice' : null;
}
