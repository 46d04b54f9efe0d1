import { createCandidate } from '../../../test/candidate-builders';
import { EMPLOYERS } from '../support/callers';

export default async function createEntries({ server, employer }) {
  const candidate = await createCandidate(server);
  const criteria = {
    keyword: 'accountant',
    state: 'FC',
    disciplines: ['accounting'],
    expMin: 3,
    expMax: 5,
    skills: ['Excel'],
  };
  const { id } = await employer.api.savedSearches.create.mutate({ name: 'Accountants', criteria });
  return {
    'candidates.search': { allow: EMPLOYERS, input: criteria },
    'candidates.get': { allow: EMPLOYERS, input: { id: candidate.id } },
    'savedSearches.list': { allow: EMPLOYERS },
    'savedSearches.create': { allow: EMPLOYERS, input: { name: 'Abuja', criteria } },
    'savedSearches.rename': { allow: ['employer'], input: { id, name: 'Auditors' } },
    'savedSearches.delete': { allow: ['employer'], input: { id }, order: 40 },
  };
}
