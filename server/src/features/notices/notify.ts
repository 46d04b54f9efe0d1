import { splitIntoBatches } from '../../batches';
import type { Context } from '../../context';
import type { NoticeCategory } from '../../db/types';
import { invalidateForUsers } from '../live/events';
import { mailNoticeTask } from './mail-task';
import { enqueuePushNotifications } from './push';

// A statement can have 65,535 parameters.
const ROWS_PER_INSERT = 1_000;

// A message that is read within this time, as in a live chat, needs no mail.
const MESSAGE_MAIL_DELAY_SECONDS = 10;

export interface NewNotice {
  /** The recipient. A null id (a deleted user) is skipped. */
  userId: string | null;
  /** The user whose name or text the notice quotes. Deleting that account deletes the notice. */
  aboutUserId?: string | null;
  /** The same for a digest, which quotes the jobs of several companies. */
  aboutCompanyIds?: string[];
  category: NoticeCategory;
  title: string;
  body: string;
  /** The app screen that the notice opens. */
  path: string;
  /** An iCalendar document to attach to the mail. */
  calendarEvent?: string;
}

/** Creates in-app notices, with their live events, mail and push. Call it in the write's transaction. */
export async function notify(
  ctx: Context,
  notices: NewNotice[],
  { inAppOnly = false } = {},
): Promise<void> {
  const createdAt = ctx.clock.now();
  const rows = notices.flatMap(({ userId, ...notice }) =>
    userId ? { ...notice, userId, createdAt } : [],
  );
  const noticeIds: string[] = [];
  for (const batch of splitIntoBatches(rows, ROWS_PER_INSERT)) {
    const inserted = await ctx.db.insertInto('notices').values(batch).returning('id').execute();
    noticeIds.push(...inserted.map(({ id }) => id));
  }
  await invalidateForUsers(
    ctx,
    rows.map(({ userId }) => userId),
    ['notices'],
  );
  if (inAppOnly || noticeIds.length === 0) return;
  await enqueuePushNotifications(ctx, noticeIds);
  const isAboutMessages = rows.every(({ category }) => category === 'messages');
  await ctx.tasks.enqueue(ctx.db, mailNoticeTask, noticeIds, {
    delaySeconds: isAboutMessages ? MESSAGE_MAIL_DELAY_SECONDS : 0,
  });
}
