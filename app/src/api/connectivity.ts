import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { SERVER_URL } from '@/platform/server';

const REQUEST_TIMEOUT_MS = 30_000;
const PROBE_TIMEOUT_MS = 10_000;
const PROBE_INTERVAL_MS = 3_000;

let probeTimer: ReturnType<typeof setTimeout> | undefined;

async function fetchWithTimeout(
  url: string,
  init: RequestInit,
  timeoutMs: number,
): Promise<Response> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    return await fetch(url, { ...init, signal: controller.signal });
  } finally {
    clearTimeout(timer);
  }
}

/** Sets the online state by whether the server answers, and repeats until it does. */
export async function probeServer(): Promise<void> {
  const response = await fetchWithTimeout(`${SERVER_URL}/healthz`, {}, PROBE_TIMEOUT_MS).catch(
    () => null,
  );
  onlineManager.setOnline(response?.ok ?? false);
  clearTimeout(probeTimer);
  if (!response?.ok) probeTimer = setTimeout(() => void probeServer(), PROBE_INTERVAL_MS);
}

/** `fetch` with a timeout. A failure starts a check of whether the app is offline. */
export async function fetchFromServer(url: string, init: RequestInit = {}): Promise<Response> {
  try {
    const response = await fetchWithTimeout(url, init, REQUEST_TIMEOUT_MS);
    if (response.status >= 500) void probeServer();
    return response;
  } catch (error) {
    void probeServer();
    throw error;
  }
}

/** Follows the device's network state. Returns a function that stops. */
export function watchConnectivity(): () => void {
  // NetInfo's own reachability polling would spend the user's data.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const unsubscribe = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) onlineManager.setOnline(false);
    if (!onlineManager.isOnline()) void probeServer();
  });
  return () => {
    unsubscribe();
    clearTimeout(probeTimer);
  };
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(
    (onChange) => onlineManager.subscribe(onChange),
    () => onlineManager.isOnline(),
  );
}
