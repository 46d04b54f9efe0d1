import { defineStrings } from '@portal/domain/strings';
import { decisionSchema } from '@portal/domain/trust';
import { runInTransaction, type Context } from '../../context';
import type { CompanyModeration } from '../../db/types';
import { createNotFoundError } from '../../errors';
import { operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { cancelCompanyInterviews } from '../applications/moderation';
import type { ViewerContext } from '../auth/sessions';
import { invalidateForUsers } from '../live/events';
import { notify } from '../notices/notify';
import { setAddressBlocked } from '../trust/blocked-addresses';
import { getContactIds, holdCompany, releaseCompany } from '../trust/company-standing';
import { setSuspension } from './account-decisions';
import { recordDecision, resolveReports } from './decisions';

const t = defineStrings('companyDecisions', {
  warningTitle: 'Warning: we removed {{company}} for fraud',
  warningBody:
    'You applied to {{company}} or heard from them. Do not pay them, meet them or send them any details. They can no longer see your resume here, but may have kept your phone number or e-mail address. If you paid, tell your bank and the police today.',
  correctionTitle: 'Correction: {{company}} is restored',
  correctionBody:
    'We warned you about {{company}}. After a second review we have withdrawn that warning. A genuine employer still never asks you to pay.',
});

interface LockedCompany {
  id: string;
  name: string;
  ownerUserId: string | null;
  moderation: CompanyModeration | null;
  /** This field and the next are set for 90 days after the owner deletes the account. */
  formerName: string | null;
  addressHash: string | null;
}

/** Locks the owner and then the company, in the order that account deletion uses. */
async function lockCompany(ctx: Context, id: string): Promise<LockedCompany> {
  await ctx.db
    .selectFrom('users')
    .innerJoin('companies', 'companies.ownerUserId', 'users.id')
    .select('users.id')
    .where('companies.id', '=', id)
    .forNoKeyUpdate('users')
    .execute();
  return ctx.db
    .selectFrom('companies')
    .leftJoin('deletedCompanies', 'deletedCompanies.companyId', 'companies.id')
    .select([
      'id',
      'companies.name',
      'ownerUserId',
      'moderation',
      'deletedCompanies.name as formerName',
      'addressHash',
    ])
    .where('id', '=', id)
    .where((eb) => eb('isDeleted', '=', false).or('addressHash', 'is not', null))
    .forNoKeyUpdate('companies')
    .executeTakeFirstOrThrow(() => createNotFoundError('company'));
}

async function notifyContacts(
  ctx: Context,
  company: LockedCompany,
  kind: 'warning' | 'correction',
): Promise<void> {
  const contactIds = await getContactIds(ctx, company.id);
  const values = { company: company.formerName ?? company.name };
  const title = t(`${kind}Title`, values);
  const body = t(`${kind}Body`, values);
  await notify(
    ctx,
    contactIds.map((userId) => ({
      userId,
      category: 'fraud_warning',
      title,
      body,
      path: '/notices',
    })),
  );
  await invalidateForUsers(ctx, contactIds, ['applications', 'messages']);
}

async function markFraud(ctx: ViewerContext, id: string, reason: string): Promise<void> {
  const company = await lockCompany(ctx, id);
  const { name, ownerUserId, addressHash } = company;
  const reportCount = await resolveReports(ctx, (eb) => eb('companyId', '=', id));
  if (company.moderation === 'fraud' && reportCount === 0) return;

  if (ownerUserId) await setSuspension(ctx, ownerUserId, reason);
  if (addressHash) await setAddressBlocked(ctx, addressHash, true);
  await recordDecision(ctx, { action: 'mark_fraud', subject: name, ownerUserId, reason });
  if (company.moderation === 'fraud') return;

  await ctx.db.updateTable('companies').set({ isVerified: false }).where('id', '=', id).execute();
  await ctx.db.deleteFrom('verificationRequests').where('companyId', '=', id).execute();
  await holdCompany(ctx, id, 'fraud');
  await cancelCompanyInterviews(ctx, id);
  await notifyContacts(ctx, company, 'warning');
}

async function restoreCompany(ctx: ViewerContext, id: string, reason: string): Promise<void> {
  const company = await lockCompany(ctx, id);
  const { name, ownerUserId, addressHash } = company;
  const reportCount = await resolveReports(ctx, (eb) => eb('companyId', '=', id));
  if (company.moderation === null && reportCount === 0) return;

  if (ownerUserId) await setSuspension(ctx, ownerUserId, null);
  if (addressHash) await setAddressBlocked(ctx, addressHash, false);
  await releaseCompany(ctx, id);
  await recordDecision(ctx, { action: 'restore_company', subject: name, ownerUserId, reason });
  if (company.moderation === 'fraud') await notifyContacts(ctx, company, 'correction');
}

export const companyDecisionProcedures = {
  markFraud: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, (ctx) => markFraud(ctx, input.id, input.reason)),
    ),

  restoreCompany: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, (ctx) => restoreCompany(ctx, input.id, input.reason)),
    ),
};
