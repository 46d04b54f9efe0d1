import { createResume, RESUME } from '../../../test/builders';
import { SEEKERS } from '../support/callers';

export default async function createEntries({ seeker }) {
  const { id } = await createResume(seeker);
  const ownerOnly = { allow: ['seeker'], input: { id } };
  return {
    'resumes.list': { allow: SEEKERS },
    'resumes.create': { allow: SEEKERS, input: RESUME },
    'resumes.createFromCv': { allow: SEEKERS, input: { ...RESUME, fullName: 'Adaeze Okafor' } },
    'resumes.get': ownerOnly,
    'resumes.update': { allow: ['seeker'], input: { ...RESUME, id, baseVersion: 1 } },
    'resumes.duplicate': ownerOnly,
    'resumes.setDefault': ownerOnly,
    'resumes.delete': { ...ownerOnly, order: 50 },
  };
}
