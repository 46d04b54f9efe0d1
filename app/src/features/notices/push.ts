import { defineStrings } from '@portal/domain/strings';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { api, SKIP_INVALIDATION } from '@/api/client';
import { getPushToken, watchNotificationTaps } from '@/platform/push';
import { storage } from '@/platform/storage';

const t = defineStrings('app/push', { channelName: 'Applications, messages and alerts' });

const PROMPTED_KEY = 'push-prompted';

async function registerDevice(mayPrompt: boolean): Promise<void> {
  try {
    const token = await getPushToken(t('channelName'), mayPrompt);
    if (token) await api.notices.registerDevice.mutate({ token }, SKIP_INVALIDATION);
  } catch {
    // Registration needs the network, and is repeated at every launch.
  }
}

/** Asks for permission the first time that it is called: after a first application or published job. */
export function requestPushPermission(): void {
  if (storage.getItem(PROMPTED_KEY)) return;
  storage.setItem(PROMPTED_KEY, 'true');
  void registerDevice(true);
}

/** Asks for permission, if the system allows it, because the user turned a push preference on. */
export function enablePush(): void {
  void registerDevice(true);
}

export function usePushNotifications(accountId: string | undefined): void {
  useEffect(() => watchNotificationTaps((path) => router.push(path)), []);
  useEffect(() => {
    if (accountId) void registerDevice(false);
  }, [accountId]);
}
