import { defineStrings } from '@portal/domain/strings';
import { sql } from 'kysely';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { notify } from '../notices/notify';
import { cancelCalendarEvents } from './calendar';
import { lockApplications } from './queries';

const t = defineStrings('moderationNotices', {
  fraudTitle: 'Your interview is cancelled',
  fraudBody: 'We removed the employer for fraud. Do not attend the interview.',
});

/** Cancels and deletes the interviews of a company that is marked as fraud. */
export async function cancelCompanyInterviews(ctx: Context, companyId: string): Promise<void> {
  const applications = await lockApplications(
    ctx,
    sql`jobs.company_id = ${companyId} and applications.id in (select application_id from interviews)`,
  );
  const cancellations = await cancelCalendarEvents(ctx, applications);
  const ids = applications.map(({ id }) => id);
  await ctx.db.deleteFrom('interviews').where(isAnyOf('applicationId', ids)).execute();
  await notify(
    ctx,
    applications
      .filter(({ id }) => cancellations.has(id))
      .map(({ id, seekerId }) => ({
        userId: seekerId,
        category: 'fraud_warning',
        title: t('fraudTitle'),
        body: t('fraudBody'),
        path: `/applications/${id}`,
        calendarEvent: cancellations.get(id),
      })),
  );
}
