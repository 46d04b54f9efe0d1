import type { ProfileInput } from '@portal/domain/profiles';
import type { ResumeInput } from '@portal/domain/resumes';
import { createEmployer, createResume, createSeeker, type Backend, type User } from './builders';

export const OUTREACH_BODY = 'Are you open to a new role?';

type Candidate = User & { resumeId: string };

/** Creates a seeker whom candidate search can find. */
export async function createCandidate(
  backend: Backend,
  profile: Partial<ProfileInput> = {},
  resume: ResumeInput = {},
): Promise<Candidate> {
  const seeker = await createSeeker(backend, { openToWork: true, ...profile });
  return { ...seeker, resumeId: (await createResume(seeker, resume)).id };
}

/** Creates an employer and a candidate, and sends the employer's first message. */
export async function createOutreach(backend: Backend): Promise<{
  employer: User & { companyId: string };
  seeker: Candidate;
  conversationId: string;
}> {
  const [employer, seeker] = await Promise.all([
    createEmployer(backend),
    createCandidate(backend, { phone: '0803 123 4567' }),
  ]);
  const { conversationId } = await employer.api.messages.send.mutate({
    seekerId: seeker.id,
    body: OUTREACH_BODY,
  });
  return { employer, seeker, conversationId };
}
