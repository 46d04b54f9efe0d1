import { randomUUID } from 'node:crypto';
import type { PushSender } from '@portal/server/services/push-sender';

/** Logs each notification, in place of Expo's service. */
export const loggingPushSender: PushSender = {
  sendPushNotificationsAsync(messages) {
    for (const { title } of messages) console.log(`Push: ${title}`);
    return Promise.resolve(messages.map(() => ({ status: 'ok', id: randomUUID() })));
  },
  getPushNotificationReceiptsAsync: (ids) =>
    Promise.resolve(Object.fromEntries(ids.map((id) => [id, { status: 'ok' }]))),
};
