import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { createEmployer } from '../../test/builders';
import { createCandidate } from '../../test/candidate-builders';
import { fillField, launchApp, pressControl, relaunchApp, server } from './support/app';

function getResultNames() {
  return screen
    .getAllByRole('link', { name: /\d yrs/ })
    .map((card) => within(card).getByText(/ Bello$/).props.children);
}

test('Acceptance check 10: Saved search', async () => {
  const matchingProfile = { state: 'FC', disciplines: ['accounting'], yearsExperience: 3 };
  for (const profile of [
    { fullName: 'Amina Bello' },
    { fullName: 'Bala Bello', yearsExperience: 5 },
    { fullName: 'Chidi Bello', yearsExperience: 6 },
    { fullName: 'Dayo Bello', state: 'LA' },
    { fullName: 'Efe Bello', disciplines: ['sales'] },
  ]) {
    await createCandidate(server, { ...matchingProfile, ...profile });
  }
  const expectedNames = ['Bala Bello', 'Amina Bello'];
  await launchApp('/candidates', await createEmployer(server));

  await pressControl('button', 'State');
  await pressControl('radio', /Abuja/);
  await pressControl('button', 'Disciplines');
  await pressControl('checkbox', 'Accounting and audit');
  await pressControl('button', 'Done');
  await pressControl('button', 'Experience');
  await fillField('Fewest years', '3');
  await fillField('Most years', '5');
  await pressControl('button', 'Show candidates');
  await waitFor(() => expect(getResultNames()).toEqual(expectedNames));
  await pressControl('button', 'Save search');
  await fillField('Search name', 'Abuja, accounting, 3–5 yrs');
  fireEvent(screen.getByLabelText('Search name'), 'submitEditing');
  await screen.findByText('Added to your saved searches');

  await relaunchApp('/saved-searches');
  await pressControl('link', /Abuja, accounting, 3–5 yrs/);

  await waitFor(() => expect(getResultNames()).toEqual(expectedNames));
});
