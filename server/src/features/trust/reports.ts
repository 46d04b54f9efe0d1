import { addMilliseconds, DAY_MS } from '@portal/domain/dates';
import { defineStrings } from '@portal/domain/strings';
import { TRUST_RULES, type reportSchema } from '@portal/domain/trust';
import type { InferType } from 'yup';
import type { Context } from '../../context';
import { createNotFoundError } from '../../errors';
import { notify } from '../notices/notify';
import { invalidateOperatorConsole } from '../operator/log';
import { holdCompany } from './company-standing';
import { findReportSubject } from './report-subjects';

const t = defineStrings('reports', {
  heldTitle: 'Your jobs are on hold',
  heldBody:
    'Several people reported your company, so your jobs are hidden while our team reviews the reports. You can write to {{contact}}.',
});

export function getEvidenceExpiry(ctx: Context): Date {
  return addMilliseconds(ctx.clock.now(), TRUST_RULES.evidenceRetentionDays * DAY_MS);
}

async function isEstablishedContact(
  ctx: Context,
  companyId: string,
  seekerId: string,
): Promise<boolean> {
  const contact = await ctx.db
    .selectFrom('companyContacts')
    .innerJoin('users', 'users.id', 'companyContacts.seekerId')
    .select('users.id')
    .where((eb) => eb.and({ companyId, seekerId }))
    .where(
      'users.createdAt',
      '<=',
      addMilliseconds(ctx.clock.now(), -TRUST_RULES.reporterMinAccountAgeDays * DAY_MS),
    )
    .executeTakeFirst();
  return contact !== undefined;
}

async function holdIfWidelyReported(ctx: Context, companyId: string): Promise<void> {
  // With no operator, nobody could release the hold.
  if (ctx.settings.operatorEmails.length === 0) return;
  // The lock makes simultaneous reports count each other.
  const company = await ctx.db
    .selectFrom('companies')
    .select(['ownerUserId', 'isVerified', 'moderation'])
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow();
  if (company.isVerified || company.moderation) return;

  const reporters = await ctx.db
    .selectFrom('reports')
    .select('reporterUserId')
    .distinct()
    .where((eb) => eb.and({ companyId, countsTowardsHold: true }))
    .where('resolvedAt', 'is', null)
    .execute();
  if (reporters.length < TRUST_RULES.reportersToHoldCompany) return;

  await holdCompany(ctx, companyId, 'held');
  await notify(ctx, [
    {
      userId: company.ownerUserId,
      category: 'account',
      title: t('heldTitle'),
      body: t('heldBody', { contact: ctx.settings.contactEmail }),
      path: '/employer',
    },
  ]);
}

/** Call in a transaction. A second report of the same thing updates the reporter's open report. */
export async function createReport(
  ctx: Context,
  reporterUserId: string,
  input: InferType<typeof reportSchema>,
): Promise<{ id: string }> {
  const subject = await findReportSubject(ctx, input.target, input.targetId, reporterUserId);
  if (!subject) throw createNotFoundError(input.target);
  const { companyId } = subject;
  const countsTowardsHold =
    companyId !== null && (await isEstablishedContact(ctx, companyId, reporterUserId));

  const report = await ctx.db
    .insertInto('reports')
    .values({
      ...input,
      ...subject,
      reporterUserId,
      countsTowardsHold,
      createdAt: ctx.clock.now(),
      expiresAt: subject.reportedUserId ? null : getEvidenceExpiry(ctx),
    })
    .onConflict((conflict) =>
      conflict
        .columns(['reporterUserId', 'target', 'targetId'])
        .where('resolvedAt', 'is', null)
        .doUpdateSet({
          reason: input.reason,
          details: input.details || undefined,
          countsTowardsHold,
        }),
    )
    .returning('id')
    .executeTakeFirstOrThrow();
  if (countsTowardsHold) await holdIfWidelyReported(ctx, companyId);
  await invalidateOperatorConsole(ctx);
  return report;
}
