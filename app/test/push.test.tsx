import { screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { clearSession } from '@/features/auth/session';
import { createEmployer, createResume, createSeeker, publishJob } from '../../test/builders';
import { launchApp, pressControl, server } from './support/app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'ngjobs', extra: { eas: { projectId: 'project' } } } },
}));
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-notifications', () => ({
  __esModule: true,
  AndroidImportance: { DEFAULT: 5 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: async () => ({ granted: false, canAskAgain: true }),
  requestPermissionsAsync: jest.fn(async () => ({ granted: false })),
  getLastNotificationResponse: jest.fn(() => null),
  dismissAllNotificationsAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
}));

test('permission is asked after the first application, not at launch', async () => {
  const [employer, seeker] = await Promise.all([createEmployer(server), createSeeker(server)]);
  await createResume(seeker);
  await launchApp(`/jobs/${(await publishJob(employer)).id}`, seeker);
  await pressControl('button', 'Apply');
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();

  await pressControl('button', 'Send application');

  await waitFor(() => expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1));
});

test('the notification that launched the app opens its screen', async () => {
  const job = await publishJob(await createEmployer(server));
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { path: `/jobs/${job.id}` } } } },
  });

  await launchApp('/', await createSeeker(server));

  expect(await screen.findByText(job.description)).toBeOnTheScreen();
});

test("the end of a session removes the account's notifications from the tray", async () => {
  const seeker = await createSeeker(server);
  await launchApp('/menu', seeker);
  await screen.findByText(seeker.email);

  await clearSession(seeker.id);

  await waitFor(() => expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled());
});
