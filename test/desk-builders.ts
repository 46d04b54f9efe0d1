import type { JobInput } from '@portal/domain/jobs';
import type { ProfileInput } from '@portal/domain/profiles';
import type { Question } from '@portal/domain/questions';
import type { ResumeInput } from '@portal/domain/resumes';
import {
  applyToJob,
  createEmployer,
  createResume,
  createSeeker,
  publishJob,
  type Backend,
  type User,
} from './builders';

export const QUESTIONS = {
  licence: {
    id: 'licence',
    type: 'yes_no',
    text: 'Can you drive?',
    isMustHave: true,
    expectedAnswers: ['yes'],
  },
  years: {
    id: 'years',
    type: 'number',
    text: 'How many years have you kept books?',
    isMustHave: true,
    minimum: 3,
  },
  shift: { id: 'shift', type: 'choice', text: 'Which shift suits you?', options: ['Day', 'Night'] },
  software: { id: 'software', type: 'text', text: 'Which accounting package do you know best?' },
} satisfies Record<string, Question>;

/** Nine days after the test clock's start. */
export const INVITATION = {
  date: '2027-03-10',
  time: '14:30',
  durationMinutes: 45,
  address: '12 Allen Avenue, Ikeja',
  message: 'Ask for Mrs Bello at the gate.',
};

interface ApplicantFields {
  profile?: Partial<ProfileInput>;
  resume?: ResumeInput;
  coverNote?: string;
  /** Values keyed by question id. */
  answers?: Record<string, string>;
}

/** Creates a seeker who applies to the job. `id` is the application's. */
export async function addApplicant(
  backend: Backend,
  jobId: string,
  { profile, resume, coverNote, answers = {} }: ApplicantFields = {},
): Promise<{ id: string; seeker: User }> {
  const seeker = await createSeeker(backend, profile);
  const { id } = await applyToJob(seeker, jobId, {
    resumeId: (await createResume(seeker, resume)).id,
    coverNote,
    answers: Object.entries(answers).map(([questionId, value]) => ({ questionId, value })),
  });
  return { id, seeker };
}

/** Creates an employer with one open job. */
export async function createDesk(
  backend: Backend,
  job: JobInput = {},
): Promise<{ employer: User & { companyId: string }; jobId: string }> {
  const employer = await createEmployer(backend);
  return { employer, jobId: (await publishJob(employer, job)).id };
}

/** Creates an employer, a job and one application to it. */
export async function createApplication(
  backend: Backend,
  { job, ...applicant }: ApplicantFields & { job?: JobInput } = {},
): Promise<{ employer: User & { companyId: string }; jobId: string; id: string; seeker: User }> {
  const desk = await createDesk(backend, job);
  return { ...desk, ...(await addApplicant(backend, desk.jobId, applicant)) };
}
