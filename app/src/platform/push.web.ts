// Expo's push service does not reach browsers. Web users get notices in the app and by e-mail.

export function getPushToken(): Promise<null> {
  return Promise.resolve(null);
}

export function dismissNotifications(): Promise<void> {
  return Promise.resolve();
}

export function watchNotificationTaps(): () => void {
  return () => undefined;
}
