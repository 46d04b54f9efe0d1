import { configure } from '@testing-library/react-native';
import { installNetwork } from './network';

jest.mock('@react-native-community/netinfo', () => jest.requireActual('./network').netInfo);
jest.mock('expo-crypto', () => ({ getRandomBytes: jest.requireActual('node:crypto').randomBytes }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => undefined) }));

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-maps', () => jest.requireActual('./maps'));

// A throttled write would outlive the app that a test killed, and store its cache in the next one.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const actual = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options) =>
      actual.createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});

installNetwork();
configure({ asyncUtilTimeout: 15_000 });

// Responses from the real server arrive between a test's steps, outside `act`.
const logError = console.error;
console.error = (message, ...details) => {
  if (!String(message).includes('not wrapped in act')) logError(message, ...details);
};
