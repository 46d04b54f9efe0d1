import { defineStrings } from '@portal/domain/strings';
import { renderMail } from '../../mail-template';
import type { Attachment } from '../../services/mailer';
import type { Task } from '../../task-queue';
import { shouldDeliverOn } from './preferences';
import { getUnsubscribeUrl } from './unsubscribe-url';

const t = defineStrings('noticeMail', {
  open: 'Open in the app',
  unsubscribe: 'Unsubscribe',
  footer: 'A genuine employer never asks you to pay.',
});

/** RFC 5545 requires the content type's `method` parameter to equal the METHOD property. */
function createCalendarAttachment(content: string): Attachment {
  const method = /^METHOD:(\w+)/m.exec(content)?.[1] ?? 'PUBLISH';
  return {
    filename: 'interview.ics',
    contentType: `text/calendar; charset=utf-8; method=${method}`,
    content,
  };
}

export const mailNoticeTask: Task = {
  name: 'mail-notice',
  async run(ctx, noticeId) {
    const notice = await ctx.db
      .selectFrom('notices')
      .innerJoin('users', 'users.id', 'notices.userId')
      .selectAll('notices')
      .select('users.email')
      .where('notices.id', '=', noticeId)
      .where('mailedAt', 'is', null)
      .where(shouldDeliverOn('mail'))
      .executeTakeFirst();
    if (!notice) return;

    const { publicUrl } = ctx.settings;
    const { userId, category } = notice;
    const unsubscribeUrl =
      category === 'fraud_warning' ? undefined : getUnsubscribeUrl(ctx, { userId, category });
    await ctx.mailer.send({
      ...renderMail({
        subject: notice.title,
        body: notice.body,
        action: { label: t('open'), url: publicUrl + notice.path },
        footer: t('footer'),
        footerLink: unsubscribeUrl ? { label: t('unsubscribe'), url: unsubscribeUrl } : undefined,
      }),
      headers: unsubscribeUrl
        ? {
            'List-Unsubscribe': `<${unsubscribeUrl}>`,
            'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
          }
        : {},
      to: notice.email,
      // A stable Message-ID lets a mailbox discard a copy that is resent after a crash.
      messageId: `<notice.${notice.id}.${notice.createdAt.getTime()}@${new URL(publicUrl).hostname}>`,
      attachments: notice.calendarEvent ? [createCalendarAttachment(notice.calendarEvent)] : [],
    });
    await ctx.db
      .updateTable('notices')
      .set({ mailedAt: ctx.clock.now() })
      .where('id', '=', noticeId)
      .execute();
  },
};
