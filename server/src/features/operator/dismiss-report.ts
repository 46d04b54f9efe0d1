import { createNotFoundError } from '../../errors';
import type { ViewerContext } from '../auth/sessions';
import { resolveReports } from './decisions';
import { logOperatorAction } from './log';

export async function dismissReport(ctx: ViewerContext, id: string): Promise<void> {
  const reportCount = await resolveReports(ctx, (eb) => eb('id', '=', id));
  const { reportedName, reportedUserId } = await ctx.db
    .selectFrom('reports')
    .select(['reportedName', 'reportedUserId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => createNotFoundError('report'));
  if (reportCount === 0) return;
  await logOperatorAction(ctx, {
    action: 'dismiss_report',
    // The log is permanent, so it does not take a deleted account's name from the evidence.
    subject: reportedUserId ? reportedName : '',
    aboutUserId: reportedUserId,
  });
}
