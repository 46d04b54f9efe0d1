import { JOB } from '../../../test/builders';
import { EMPLOYERS, EVERYONE } from '../support/callers';

export default async function createEntries({ employer, job }) {
  const { id } = await employer.api.jobs.create.mutate(JOB);
  const ownerOnly = { allow: ['employer'], input: { id } };
  return {
    'jobs.feed': { allow: EVERYONE, input: { state: 'LA' } },
    'jobs.feedChanges': { allow: EVERYONE, input: { jobIds: [job.id] } },
    'jobs.get': { allow: ['employer', 'suspended'], input: { id } },
    'jobs.mine': { allow: EMPLOYERS },
    'jobs.create': {
      allow: EMPLOYERS,
      input: { ...JOB, deadline: '2027-06-01', lat: 6.6, lng: 3.35, otherStates: ['KN'] },
    },
    'jobs.update': { allow: ['employer'], input: { ...JOB, id } },
    'jobs.duplicate': ownerOnly,
    'jobs.publish': ownerOnly,
    'jobs.close': ownerOnly,
    'jobs.reopen': ownerOnly,
  };
}
