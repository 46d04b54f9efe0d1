import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import type { Demo } from '../demo';

const MAX_UNREAD_AGE_DAYS = 5;

export default async function markOldNoticesRead({ ctx, today }: Demo): Promise<void> {
  const readAt = addMilliseconds(today, -MAX_UNREAD_AGE_DAYS * DAY_MS);
  await ctx.db.updateTable('notices').set({ readAt }).where('createdAt', '<', readAt).execute();
}
