import { focusManager, onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { watchNetwork } from '@/platform/network';
import { REQUEST_CREDENTIALS, SERVER_URL } from '@/platform/server';

const PROBE_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 3_000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;

interface RequestOptions<Result> extends RequestInit {
  /** Covers `readResponse` too, since a connection can stall after the headers. */
  timeoutMs: number;
  readResponse: (response: Response) => Result | Promise<Result>;
}

async function fetchWithTimeout<Result>(
  url: string,
  { timeoutMs, readResponse, ...init }: RequestOptions<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const { signal } = controller;
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  // On Android, Expo's fetch never settles the read of a body that was cut short or aborted.
  const timeout = new Promise<never>((_resolve, reject) => {
    signal.addEventListener('abort', () =>
      reject(new Error(`Request exceeded timeoutMs (${timeoutMs})`)),
    );
  });
  try {
    const response = fetch(url, { ...init, credentials: REQUEST_CREDENTIALS, signal });
    return await Promise.race([response.then(readResponse), timeout]);
  } finally {
    clearTimeout(timer);
  }
}

/** Sets the online state by whether the server answers, and repeats until it does. */
export async function probeServer(): Promise<void> {
  const isOnline = await fetchWithTimeout(`${SERVER_URL}/healthz`, {
    timeoutMs: PROBE_TIMEOUT_MS,
    readResponse: (response) => response.ok,
  }).catch(() => false);
  onlineManager.setOnline(isOnline);
  clearTimeout(probeTimer);
  if (!isOnline) probeTimer = setTimeout(() => void probeServer(), PROBE_INTERVAL_MS);
}

/** Fetches `url` and reads its response. A failure starts a check of whether the app is offline. */
export async function fetchFromServer<Result>(
  url: string,
  options: RequestOptions<Result>,
): Promise<Result> {
  try {
    return await fetchWithTimeout(url, options);
  } catch (error) {
    void probeServer();
    throw error;
  }
}

/** Follows the device's network state. Returns a function that stops. */
export function watchConnectivity(): () => void {
  const unsubscribe = watchNetwork((isConnected) => {
    if (!isConnected) onlineManager.setOnline(false);
    if (!onlineManager.isOnline()) void probeServer();
  });
  return () => {
    unsubscribe();
    clearTimeout(probeTimer);
  };
}

/** Tells React Query whether the app is in the foreground. Returns a function that stops. */
export function watchAppState(): () => void {
  const subscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state !== 'background'),
  );
  return () => subscription.remove();
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (onChange) => onlineManager.subscribe(onChange),
    () => onlineManager.isOnline(),
  );
}
