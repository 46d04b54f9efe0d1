import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import MapView from 'react-native-maps';
import { createEmployer, createSeeker, JOB, publishJob } from '../../test/builders';
import { fillField, launchApp, pressControl, server } from './support/app';
import { pressSystemBack } from './support/system';

jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

const IKEJA_OFFICE = { lat: 6.61, lng: 3.35 };
const KANO = { latitude: 12, longitude: 8.52 };

/** With no `coords`, the user denies the permission. */
function setDevicePosition(coords?) {
  const permission = { granted: coords !== undefined };
  Location.getForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.requestForegroundPermissionsAsync.mockResolvedValue(permission);
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords });
}

function getMap() {
  return screen.UNSAFE_getByType(MapView).instance;
}

function panMap({ lat, lng }) {
  const region = { latitude: lat, longitude: lng, latitudeDelta: 0.01, longitudeDelta: 0.01 };
  return act(async () => getMap().animateToRegion(region));
}

beforeEach(() => setDevicePosition());

test('Acceptance check 8: Map search', async () => {
  const employer = await createEmployer(server);
  await publishJob(employer, { title: 'On-site Cashier', ...IKEJA_OFFICE });
  await publishJob(employer, { title: 'Remote Writer', workMode: 'remote', ...IKEJA_OFFICE });
  await launchApp('/map', await createSeeker(server));
  await screen.findByLabelText('Map of jobs');
  await panMap({ lat: 7, lng: 4 });
  await screen.findByText(/^No jobs in this area/);

  await panMap(IKEJA_OFFICE);
  await pressControl('button', 'Show 1 job');

  expect(await screen.findByText('On-site Cashier')).toBeOnTheScreen();
  expect(screen.queryByText('Remote Writer')).toBeNull();
});

test("Android's Back closes the list of jobs on a pin", async () => {
  const office = { lat: 6.45, lng: 3.47 };
  await publishJob(await createEmployer(server), office);
  await launchApp('/map');
  await screen.findByLabelText('Map of jobs');
  await panMap(office);
  await pressControl('button', 'Show 1 job');
  await screen.findByText('1 job here');

  pressSystemBack();

  expect(screen.queryByText('1 job here')).toBeNull();
});

test('the map stays on Lagos when location permission is denied', async () => {
  await launchApp('/map');

  await pressControl('button', 'Show jobs near me');

  expect(await screen.findByText(/Search for a place instead/)).toBeOnTheScreen();
  expect(getMap().region).toMatchObject({ latitude: 6.5244, longitude: 3.3792 });
});

test('the map opens at the user when location permission is granted', async () => {
  setDevicePosition(KANO);

  await launchApp('/map');

  await waitFor(() => expect(getMap().region).toMatchObject(KANO));
});

test('place search moves the map', async () => {
  await launchApp('/map');

  await pressControl('button', 'Find a place');
  await fillField('Town, district or LGA', 'bodij');
  await pressControl('button', /^Bodija, Ibadan/);

  expect(getMap().region).toMatchObject({ latitude: 7.428, longitude: 3.912 });
});

test("a job's map is not loaded until the seeker asks for it", async () => {
  const job = await publishJob(await createEmployer(server));
  await launchApp(`/jobs/${job.id}`);
  const button = await screen.findByRole('button', { name: 'Show map' });
  expect(screen.queryByLabelText('Map of the workplace')).toBeNull();

  fireEvent.press(button);

  expect(getMap().region).toMatchObject({ latitude: job.lat, longitude: job.lng });
});

test('an employer places the pin of a job in an unknown village', async () => {
  const employer = await createEmployer(server);
  const { id } = await employer.api.jobs.create.mutate(JOB);
  await launchApp(`/employer/jobs/${id}/edit`, employer);
  await pressControl('button', 'City or town: Ikeja');
  await fillField('Town, district or LGA', 'Abule Tuntun');
  await pressControl('button', 'Use “Abule Tuntun”');
  await pressControl('button', 'Publish');
  await screen.findByText('We could not find this place. Place the pin on the map');

  await pressControl('button', 'Place pin');
  await waitFor(() => expect(getMap().region.latitude).toBeCloseTo(6.52));
  await panMap({ lat: 6.6, lng: 3.9 });
  await pressControl('button', 'Use this spot');
  await pressControl('button', 'Publish');

  await screen.findByText('Your job is live');
  expect(await employer.api.jobs.get.query({ id })).toMatchObject({
    city: 'Abule Tuntun',
    lat: 6.6,
    lng: 3.9,
    isPinApproximate: false,
  });
});

test('the editor drops a placed pin when the address names a distant district', async () => {
  const employer = await createEmployer(server);
  const { id } = await employer.api.jobs.create.mutate({ ...JOB, ...IKEJA_OFFICE });
  await launchApp(`/employer/jobs/${id}/edit`, employer);
  await screen.findByRole('button', { name: 'Reset pin' });

  await fillField('Street address', '14B Admiralty Way, Lekki Phase 1');

  expect(await screen.findByText(/centre of Lekki Phase 1, Lagos/)).toBeOnTheScreen();
});
