import { Expo } from 'expo-server-sdk';

export type PushSender = Pick<
  Expo,
  'sendPushNotificationsAsync' | 'getPushNotificationReceiptsAsync'
>;

export function createExpoPushSender(accessToken: string | undefined): PushSender {
  return new Expo({ accessToken });
}
