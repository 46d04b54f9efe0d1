import { SEEKERS } from '../support/callers';

export default function createEntries({ job, resume, application: { id } }) {
  return {
    'applications.apply': {
      allow: ['seeker'],
      input: { jobId: job.id, resumeId: resume.id, coverNote: 'Hello' },
    },
    'applications.mine': { allow: SEEKERS },
    'applications.forJob': { allow: ['employer'], input: { jobId: job.id } },
    'applications.get': { allow: ['employer', 'seeker'], input: { id } },
    'applications.setStage': { allow: ['employer'], input: { id, stage: 'reviewed' } },
    'applications.withdraw': { allow: ['seeker'], input: { id }, order: 50 },
  };
}
