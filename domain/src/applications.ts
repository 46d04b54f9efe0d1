import { object } from 'yup';
import { addMilliseconds, DAY_MS } from './dates';
import { createChoiceSchema, createTextSchema, idSchema } from './fields';
import type { JobStatus } from './jobs';
import { LIMITS } from './limits';
import { answersSchema } from './questions';
import type { ResumeContent } from './resumes';
import type { StateCode } from './states';
import { defineEnumeration, type ValueOf } from './strings';

export const STAGES = defineEnumeration('stages', {
  submitted: 'Submitted',
  reviewed: 'Reviewed',
  shortlisted: 'Shortlisted',
  interview: 'Interview',
  offered: 'Offered',
  hired: 'Hired',
  declined: 'Offer declined',
  rejected: 'Rejected',
  withdrawn: 'Withdrawn',
});
export type Stage = ValueOf<typeof STAGES>;

/** The employer has made no decision. "Reviewed" is not an answer. */
export const UNANSWERED_STAGES: Stage[] = ['submitted', 'reviewed'];
/** The seeker is waiting for the employer's next step. */
export const WAITING_STAGES: Stage[] = [...UNANSWERED_STAGES, 'shortlisted', 'interview'];
/** The stages that are not final, in order. */
export const ACTIVE_STAGES: Stage[] = [...WAITING_STAGES, 'offered'];

/** The stages to which an employer can move an application. */
export const EMPLOYER_STAGES = [
  'reviewed',
  'shortlisted',
  'interview',
  'offered',
  'hired',
  'rejected',
] as const;
export type EmployerStage = (typeof EMPLOYER_STAGES)[number];

export const REJECTION_UNDO_SECONDS = 60;
export const NO_RESPONSE_DAYS = 30;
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
  answers: answersSchema,
});

/** The text may contain the placeholders of `fillMessageTemplate`. */
export const stageMessageSchema = createTextSchema(LIMITS.messageLength);

export const setStageSchema = object({
  id: idSchema,
  stage: createChoiceSchema(STAGES).required(),
  message: stageMessageSchema,
});

/** The employer moves forward, skipping any stage, or rejects. Only an offer leads to a hire. */
export function canMoveTo(from: Stage, to: Stage): to is EmployerStage {
  if (!ACTIVE_STAGES.includes(from)) return false;
  if (to === 'hired') return from === 'offered';
  return to === 'rejected' || ACTIVE_STAGES.indexOf(to) > ACTIVE_STAGES.indexOf(from);
}

export function canInvite(stage: Stage): boolean {
  return stage === 'interview' || canMoveTo(stage, 'interview');
}

export function canWithdraw(stage: Stage): boolean {
  return WAITING_STAGES.includes(stage);
}

/** Returns when to tell the seeker "No response" if nothing happens after `lastContactAt`. */
export function getNoResponseTime(lastContactAt: Date): Date {
  return addMilliseconds(lastContactAt, NO_RESPONSE_DAYS * DAY_MS);
}

/** Replaces {name}, {job} and {company}. A placeholder inside a value stays as typed. */
export function fillMessageTemplate(
  template: string,
  values: Record<'name' | 'job' | 'company', string>,
): string {
  return template.replace(
    /\{(name|job|company)\}/gi,
    (_, key: string) => values[key.toLowerCase() as keyof typeof values],
  );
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
