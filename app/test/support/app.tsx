import { cleanupAsync, fireEvent, render, screen } from '@testing-library/react-native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { getMockContext } from 'expo-router/testing-library';
import { ExpoRoot } from 'expo-router';
import { queryClient } from '@/api/query-client';
import { saveSessionToken } from '@/platform/server';
import { storage } from '@/platform/storage';
import { setAirplaneMode } from './network';

export const server = globalThis.testServer;

/** Ends the app as the system does: memory is lost and storage stays. */
async function killApp() {
  await cleanupAsync();
  queryClient.clear();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
}

function renderApp(path) {
  // Not `renderRouter`, whose fake timers would discard the timers that the app sets at launch.
  render(<ExpoRoot context={getMockContext('./src/app')} location={path} />);
}

export async function relaunchApp(path) {
  await killApp();
  renderApp(path);
}

/** Starts a new install of the phone app at `path`, signed in as `user` if given. */
export async function launchApp(path, user?) {
  await killApp();
  setAirplaneMode(false);
  await saveSessionToken(user?.token ?? null);
  for (const key of storage.listKeys()) storage.removeItem(key);
  renderApp(path);
}

export async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
}

export async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

afterEach(killApp);
