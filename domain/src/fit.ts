import { defineEnumeration, defineStrings, type ValueOf } from './strings';

const t = defineStrings('fit', {
  skills: 'Skills in the advert: {{detail}}',
  skillsMissed: 'No listed skill is in the advert',
  role: 'Similar role: {{detail}}',
  roleMissed: 'No similar role',
  experience: 'Enough experience',
  experienceMissed: 'Less experience than the level needs',
  location: 'Lives in the job’s state',
  locationMissed: 'Lives in another state',
});

/** From best to worst. "unanswered" means that none is missed and at least one has no answer. */
export const MUST_HAVE_STATUSES = defineEnumeration('mustHaveStatuses', {
  met: 'Meets must-haves',
  unanswered: 'Must-have not answered',
  missed: 'Misses a must-have',
});
export type MustHaveStatus = ValueOf<typeof MUST_HAVE_STATUSES>;

export interface MustHaveReason {
  kind: 'mustHave';
  questionId: string;
  isMet: boolean;
}

export interface ResumeReason {
  kind: 'skills' | 'role' | 'experience' | 'location';
  isMet: boolean;
  /** The skills or the role title that matched. */
  matches?: string[];
}

export type FitReason = MustHaveReason | ResumeReason;

export function formatResumeReason({ kind, isMet, matches = [] }: ResumeReason): string {
  return t(isMet ? kind : `${kind}Missed`, { detail: matches.join(', ') });
}
