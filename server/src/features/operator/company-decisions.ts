import { defineStrings } from '@portal/domain/strings';
import { decisionSchema } from '@portal/domain/trust';
import { runInTransaction } from '../../context';
import { createNotFoundError } from '../../errors';
import { operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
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

/** Marks a company as fraud or clears it. This works for 90 days after its owner deletes the account. */
async function decideCompany(
  ctx: ViewerContext,
  id: string,
  reason: string,
  isFraud: boolean,
): Promise<void> {
  // The owner is locked before the company, in the order that account deletion uses.
  await ctx.db
    .selectFrom('users')
    .innerJoin('companies', 'companies.ownerUserId', 'users.id')
    .select('users.id')
    .where('companies.id', '=', id)
    .forNoKeyUpdate('users')
    .execute();
  const company = await ctx.db
    .selectFrom('companies')
    .leftJoin('deletedCompanies', 'deletedCompanies.companyId', 'companies.id')
    .select([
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
  const { name, ownerUserId, addressHash } = company;

  if (ownerUserId) await setSuspension(ctx, ownerUserId, isFraud ? reason : null);
  if (addressHash) await setAddressBlocked(ctx, addressHash, isFraud);
  if (isFraud) {
    await ctx.db.updateTable('companies').set({ isVerified: false }).where('id', '=', id).execute();
    await ctx.db.deleteFrom('verificationRequests').where('companyId', '=', id).execute();
    // Nobody must be reminded to attend the fraudster's interview.
    await ctx.db
      .deleteFrom('interviews')
      .using(['applications', 'jobs'])
      .whereRef('applications.id', '=', 'interviews.applicationId')
      .whereRef('jobs.id', '=', 'applications.jobId')
      .where('jobs.companyId', '=', id)
      .execute();
    await holdCompany(ctx, id, 'fraud');
  } else {
    await releaseCompany(ctx, id);
  }
  await resolveReports(ctx, (eb) => eb('companyId', '=', id));
  await recordDecision(ctx, {
    action: isFraud ? 'mark_fraud' : 'restore_company',
    subject: name,
    ownerUserId,
    reason,
  });

  if (isFraud === (company.moderation === 'fraud')) return;
  const contactIds = await getContactIds(ctx, id);
  const values = { company: company.formerName ?? name };
  const title = t(isFraud ? 'warningTitle' : 'correctionTitle', values);
  const body = t(isFraud ? 'warningBody' : 'correctionBody', values);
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

export const companyDecisionProcedures = {
  markFraud: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, (ctx) => decideCompany(ctx, input.id, input.reason, true)),
    ),

  restoreCompany: operatorProcedure
    .input(validateInput(decisionSchema))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, (ctx) => decideCompany(ctx, input.id, input.reason, false)),
    ),
};
