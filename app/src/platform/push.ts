import { isRunningInExpoGo } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

type Notifications = typeof import('expo-notifications');

const projectId = (Constants.expoConfig?.extra?.eas as { projectId?: string } | undefined)
  ?.projectId;

/** Push needs an Expo project and a build of the app's own: Expo Go has no remote notifications. */
async function loadNotifications(): Promise<Notifications | null> {
  return projectId && !isRunningInExpoGo() ? import('expo-notifications') : null;
}

/** Returns this device's Expo push token, or null without permission. Prompts only if `mayPrompt`. */
export async function getPushToken(
  channelName: string,
  mayPrompt: boolean,
): Promise<string | null> {
  const notifications = await loadNotifications();
  if (!notifications) return null;
  const { granted, canAskAgain } = await notifications.getPermissionsAsync();
  if (!granted && !(mayPrompt && canAskAgain)) return null;

  // Android 13 shows its permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await notifications.setNotificationChannelAsync('default', {
      name: channelName,
      importance: notifications.AndroidImportance.DEFAULT,
    });
  }
  if (!granted && !(await notifications.requestPermissionsAsync()).granted) return null;
  return (await notifications.getExpoPushTokenAsync({ projectId })).data;
}

/** Removes this app's delivered notifications from the system's tray. */
export async function dismissNotifications(): Promise<void> {
  await (await loadNotifications())?.dismissAllNotificationsAsync();
}

/** Calls `openPath` for each tapped notification, including the one that launched the app. */
export function watchNotificationTaps(openPath: (path: string) => void): () => void {
  const subscription = loadNotifications().then((notifications) => {
    if (!notifications) return undefined;
    const openResponse = (
      response: ReturnType<Notifications['getLastNotificationResponse']>,
    ): void => {
      const path = response?.notification.request.content.data?.path;
      if (typeof path !== 'string') return;
      notifications.clearLastNotificationResponse();
      openPath(path);
    };
    openResponse(notifications.getLastNotificationResponse());
    return notifications.addNotificationResponseReceivedListener(openResponse);
  });
  return () => void subscription.then((listener) => listener?.remove());
}
