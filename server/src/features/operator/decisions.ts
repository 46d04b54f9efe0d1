import { defineStrings } from '@portal/domain/strings';
import type { ExpressionOrFactory, SqlBool } from 'kysely';
import type { Context } from '../../context';
import type { DB } from '../../db/types';
import type { ViewerContext } from '../auth/sessions';
import { notify } from '../notices/notify';
import { logOperatorAction } from './log';

const getNoticeTitle = defineStrings('decisionTitles', {
  take_down_job: 'We removed your job: {{subject}}',
  release_job: 'We released your job: {{subject}}',
  suspend_account: 'Your account is suspended',
  restore_account: 'Your account is restored',
  mark_fraud: 'We removed your company for fraud',
  restore_company: 'Your company is restored',
  approve_verification: 'Your company is verified',
  reject_verification: 'We could not verify your company',
});

const t = defineStrings('decisions', {
  body: '{{reason}}\n\nIf you have a question, write to {{contact}}.',
});

interface Decision {
  action: Parameters<typeof getNoticeTitle>[0];
  subject: string;
  ownerUserId: string | null;
  reason: string;
}

/**
 * Logs a decision and tells the owner its reason. Callers skip it for a decision that changes
 * nothing, so that a repeated request is recorded once.
 */
export async function recordDecision(
  ctx: ViewerContext,
  { action, subject, ownerUserId, reason }: Decision,
): Promise<void> {
  await logOperatorAction(ctx, { action, subject, reason, aboutUserId: ownerUserId });
  await notify(ctx, [
    {
      userId: ownerUserId,
      category: 'account',
      title: getNoticeTitle(action, { subject }),
      body: t('body', { reason, contact: ctx.settings.contactEmail }),
      path: '/start',
    },
  ]);
}

/** Resolves the open reports that match `condition`, and returns their count. */
export async function resolveReports(
  ctx: Context,
  condition: ExpressionOrFactory<DB, 'reports', SqlBool>,
): Promise<number> {
  const { numUpdatedRows } = await ctx.db
    .updateTable('reports')
    .set({ resolvedAt: ctx.clock.now() })
    .where('resolvedAt', 'is', null)
    .where(condition)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}
