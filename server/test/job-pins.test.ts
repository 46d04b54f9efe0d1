import { expect, test } from 'vitest';
import { createEmployer, JOB, publishJob } from '../../test/builders';
import { getRefusal } from './support/refusals';
import { startTestServer } from './support/test-server';

const IKEJA_OFFICE = { lat: 6.6018, lng: 3.3515 };

const server = await startTestServer();
const employer = await createEmployer(server);

async function getCentrePin(text) {
  const [{ lat, lng }] = await server.guest.api.places.find.query({ text });
  return { lat, lng, isPinApproximate: true };
}

async function updatePublishedJob(fields, changes) {
  const { id } = await publishJob(employer, fields);
  await employer.api.jobs.update.mutate({ id, ...changes });
  return employer.api.jobs.get.query({ id });
}

test('a job with no pin gets the centre of the district in its address', async () => {
  const job = await publishJob(employer, { city: 'Lagos', address: '3 Diya Street, Gbagada' });

  expect(job).toMatchObject(await getCentrePin('Gbagada'));
});

test('a pin that the employer moves becomes exact', async () => {
  const job = await updatePublishedJob({}, IKEJA_OFFICE);

  expect(job).toMatchObject({ ...IKEJA_OFFICE, isPinApproximate: false });
});

test.each(['onsite', 'hybrid'])('an %s job in an unknown city needs a pin', async (workMode) => {
  const { fieldErrors } = await getRefusal(publishJob(employer, { city: 'Xyzzyville', workMode }));

  expect(fieldErrors).toEqual({ lat: 'We could not find this place. Place the pin on the map' });
});

test('a job in an unknown city is published with a placed pin', async () => {
  const job = await publishJob(employer, { city: 'Xyzzyville', ...IKEJA_OFFICE });

  expect(job).toMatchObject({ status: 'open', ...IKEJA_OFFICE });
});

test('a draft in an unknown city is saved with no pin', async () => {
  const job = await employer.api.jobs.create.mutate({ ...JOB, city: 'Xyzzyville' });

  expect(job).toMatchObject({ lat: null, lng: null });
});

test('a remote job is published with no pin', async () => {
  const job = await publishJob(employer, { workMode: 'remote' });

  expect(job).toMatchObject({ status: 'open', lat: null, lng: null });
});

test.each([
  ['Cotonou', 6.37, 2.43],
  ['Maradi', 13.5, 7.1],
  ['Bamenda', 5.96, 10.15],
  ['the Gulf of Guinea', 0, 0],
  ['the North Pole', 90, 0],
])('a pin in %s is refused', async (_name, lat, lng) => {
  const { fieldErrors } = await getRefusal(publishJob(employer, { lat, lng }));

  expect(fieldErrors.lat).toContain('outside Nigeria');
});

test('a pin on Banana Island, which the outlines omit, is accepted', async () => {
  const job = await publishJob(employer, { lat: 6.463, lng: 3.457 });

  expect(job.status).toBe('open');
});

test('a latitude with no longitude counts as no pin', async () => {
  expect(await publishJob(employer, { lat: 6.6 })).toMatchObject(await getCentrePin('Ikeja'));
});

test('an approximate pin follows a more exact address', async () => {
  const job = await updatePublishedJob({}, { address: 'Secretariat, Alausa' });

  expect(job).toMatchObject(await getCentrePin('Alausa'));
});

test.each([
  ['state', { state: 'KN', city: 'Kano' }, 'Kano'],
  ['city', { city: 'Ajah' }, 'Ajah'],
  ['address', { address: '2 Awolowo Road, Ikoyi' }, 'Ikoyi'],
])('a placed pin is replaced when a new %s is far from it', async (_field, changes, placeName) => {
  const job = await updatePublishedJob(IKEJA_OFFICE, changes);

  expect(job).toMatchObject(await getCentrePin(placeName));
});

test('a placed pin stays when the address changes within its locality', async () => {
  const job = await updatePublishedJob(IKEJA_OFFICE, { address: '7 Toyin Street' });

  expect(job).toMatchObject({ ...IKEJA_OFFICE, isPinApproximate: false });
});

test('an open job cannot move to an unknown city with its old pin', async () => {
  const { fieldErrors } = await getRefusal(
    updatePublishedJob(IKEJA_OFFICE, { city: 'Xyzzyville' }),
  );

  expect(fieldErrors).toHaveProperty('lat');
});

test('a duplicate keeps an approximate pin approximate', async () => {
  const { id } = await publishJob(employer);

  const duplicate = await employer.api.jobs.duplicate.mutate({ id });

  expect(duplicate).toMatchObject(await getCentrePin('Ikeja'));
});
