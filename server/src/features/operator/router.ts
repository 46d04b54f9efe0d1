import {
  emailSchema,
  idInputSchema,
  idSchema,
  lineSchema,
  pageInputSchema,
} from '@portal/domain/fields';
import { object } from 'yup';
import { runInTransaction } from '../../context';
import { fetchPageById } from '../../db/paging';
import { createRouter, operatorProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { buildEffectiveStatus } from '../jobs/queries';
import { findAddressBlockId } from '../trust/blocked-addresses';
import { accountDecisionProcedures } from './account-decisions';
import { companyDecisionProcedures } from './company-decisions';
import { dismissReport } from './dismiss-report';
import { jobDecisionProcedures } from './job-decisions';
import { findAccounts } from './look-up';
import { getQueue } from './queue';
import { decideVerificationProcedure } from './verification-decision';

export const operatorRouter = createRouter({
  ...accountDecisionProcedures,
  ...companyDecisionProcedures,
  ...jobDecisionProcedures,
  decideVerification: decideVerificationProcedure,

  queue: operatorProcedure.query(({ ctx }) => getQueue(ctx)),

  lookUp: operatorProcedure
    .input(validateInput(object({ text: lineSchema.required() })))
    .query(({ ctx, input }) => findAccounts(ctx, input.text)),

  /** Only a hash of a blocked address is stored, so it is found by the whole address. */
  addressBlock: operatorProcedure
    .input(validateInput(object({ email: emailSchema })))
    .query(async ({ ctx, input }) => {
      const id = await findAddressBlockId(ctx, input.email);
      return id ? { id } : null;
    }),

  companyJobs: operatorProcedure
    .input(validateInput(pageInputSchema.shape({ companyId: idSchema })))
    .query(({ ctx, input }) => {
      const query = ctx.db
        .selectFrom('jobs')
        .select(['id', 'title', 'moderation', buildEffectiveStatus(ctx).as('status')])
        .where('companyId', '=', input.companyId)
        .where('jobs.status', '<>', 'draft');
      return fetchPageById(query, 'id', input.cursor);
    }),

  log: operatorProcedure.input(validateInput(pageInputSchema)).query(({ ctx, input }) => {
    const query = ctx.db
      .selectFrom('operatorLog')
      .select(['id', 'operatorEmail', 'action', 'subject', 'reason', 'createdAt']);
    return fetchPageById(query, 'id', input.cursor);
  }),

  dismissReport: operatorProcedure
    .input(validateInput(idInputSchema))
    .mutation(({ ctx, input }) => runInTransaction(ctx, (ctx) => dismissReport(ctx, input.id))),
});
