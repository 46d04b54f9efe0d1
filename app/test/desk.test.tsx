import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { createEmployer, createResume, createSeeker } from '../../test/builders';
import {
  addApplicant,
  createApplication,
  createDesk,
  INVITATION,
  QUESTIONS,
} from '../../test/desk-builders';
import { fillField, launchApp, pressControl, relaunchApp, server } from './support/app';

async function openApplySheet(questions) {
  const { jobId } = await createDesk(server, { questions });
  const seeker = await createSeeker(server);
  await createResume(seeker);
  await launchApp(`/jobs/${jobId}`, seeker);
  await pressControl('button', 'Apply');
  return { seeker, jobId };
}

test('the apply sheet asks for a missing answer', async () => {
  await openApplySheet([QUESTIONS.licence]);

  await pressControl('button', 'Send application');

  expect(await screen.findByText('Answer this question')).toBeOnTheScreen();
});

test('answers survive a restart and are sent with the application', async () => {
  const { seeker, jobId } = await openApplySheet([QUESTIONS.licence, QUESTIONS.years]);
  await pressControl('radio', 'Yes');
  await fillField(QUESTIONS.years.text, '4');

  await relaunchApp(`/jobs/${jobId}`);
  await pressControl('button', 'Apply');
  await pressControl('button', 'Send application');
  await screen.findByText('Application sent');

  const [{ id }] = (await seeker.api.applications.mine.query({})).items;
  expect((await seeker.api.applications.get.query({ id })).answers).toMatchObject([
    { value: 'yes' },
    { value: '4' },
  ]);
});

test('a recruiter undoes a rejection on a phone', async () => {
  const { employer, id } = await createApplication(server);
  await employer.api.applications.setStage.mutate({ id, stage: 'rejected' });
  await launchApp(`/employer/applicants/${id}`, employer);

  await pressControl('button', 'Undo');

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
});

test('a selection of rejected applicants offers no move', async () => {
  const { employer, id, jobId } = await createApplication(server);
  await employer.api.applications.setStage.mutate({ id, stage: 'rejected' });
  await launchApp(`/employer/jobs/${jobId}/applicants?stage=rejected`, employer);

  await pressControl('checkbox', 'Select all 1');

  expect(await screen.findByText('Their stage is final')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^Move/ })).toBeNull();
});

test('a job that cannot be published says so beside its button', async () => {
  await launchApp('/employer/jobs/new', await createEmployer(server));

  await pressControl('button', 'Publish');

  expect(await screen.findByText('Check the fields marked in red.')).toBeOnTheScreen();
});

test('a failed submission scrolls to a picker that is its first invalid field', async () => {
  const viewport = {
    scrollTop: 900,
    getBoundingClientRect: () => ({ top: 100 }),
  };
  const { prototype: scrollView } = ScrollView;
  scrollView.getNativeScrollRef.mockReturnValue(viewport);
  View.prototype.getBoundingClientRect = () => ({ top: -300 });
  await launchApp('/employer/jobs/new', await createEmployer(server));
  await fillField('Job title', 'Cashier');

  await pressControl('button', 'Publish');

  // The picker is 500 points into the content, and its label is above it.
  await waitFor(() => expect(scrollView.scrollTo).toHaveBeenCalledWith({ y: 472 }));
  scrollView.getNativeScrollRef.mockReset();
  delete View.prototype.getBoundingClientRect;
});

test("the edit link of another company's job opens its advert", async () => {
  const { jobId } = await createDesk(server);

  await launchApp(`/employer/jobs/${jobId}/edit`, await createEmployer(server));

  expect(await screen.findByText('Job details')).toBeOnTheScreen();
});

test('a saved note stays in its field', async () => {
  const { employer, id } = await createApplication(server);
  await launchApp(`/employer/applicants/${id}`, employer);

  await fillField('Private note', 'Call on Monday');
  await pressControl('button', 'Save note');

  await screen.findByText('Note saved');
  expect(await screen.findByDisplayValue('Call on Monday')).toBeOnTheScreen();
});

test('closing a job can answer those still waiting and keep the shortlist', async () => {
  const { employer, id, jobId } = await createApplication(server);
  await addApplicant(server, jobId);
  await employer.api.applications.setStage.mutate({ id, stage: 'shortlisted' });
  await launchApp('/employer', employer);

  await pressControl('button', 'Actions for Junior Accountant');
  await pressControl('button', 'Close job');
  await pressControl('checkbox', /still waiting for an answer/);
  await pressControl('button', 'Close job and reject 1');

  await screen.findByRole('button', { name: 'Undo' });
  expect((await employer.api.desk.summary.query({ jobId })).stageCounts).toEqual({
    shortlisted: 1,
    rejected: 1,
  });
});

test('a seeker asks for another interview time', async () => {
  const { employer, seeker, id } = await createApplication(server);
  const date = `${new Date().getFullYear() + 2}-03-10`;
  await employer.api.applications.invite.mutate({ ...INVITATION, id, date });
  await launchApp(`/applications/${id}`, seeker);

  await pressControl('button', 'Another time');
  await fillField('Days and times that suit you', 'Any Friday');
  await pressControl('button', 'Send request');

  expect(await screen.findByText('Another time requested')).toBeOnTheScreen();
});
