import { screen } from '@testing-library/react-native';
import { getDraft } from '@/features/drafts/store';
import { createSeeker, RESUME } from '../../test/builders';
import { fillField, launchApp, pressControl, relaunchApp, server } from './support/app';

const IMPORTED_CV = {
  ...RESUME,
  skills: ['Excel'],
  certifications: [],
  fullName: 'Adaeze Okafor',
  headline: '',
  phone: null,
  state: null,
  city: '',
  disciplines: [],
  yearsExperience: null,
};

test('an import that a restart interrupted can be completed and saved', async () => {
  const seeker = await createSeeker(server);
  await launchApp('/dashboard', seeker);
  await screen.findByText('No resumes yet');
  getDraft(seeker.id, 'cv-import').write({ cv: IMPORTED_CV, keptFields: [], requestId: 'a' });
  await relaunchApp('/dashboard');

  await pressControl('button', 'Check and save');
  await fillField('Your skills', 'Payroll, Tax');
  await pressControl('button', 'Add to Your skills');
  await pressControl('button', 'Save and continue');

  expect(await screen.findByText('Complete')).toBeOnTheScreen();
});
