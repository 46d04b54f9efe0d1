import { candidateCriteriaSchema } from '@portal/domain/candidates';
import { idInputSchema, pageInputSchema } from '@portal/domain/fields';
import { companyProcedure, createRouter } from '../../trpc';
import { validateInput } from '../../validation';
import { searchCandidates } from './search-candidates';
import { viewCandidate } from './view-candidate';

export const candidatesRouter = createRouter({
  search: companyProcedure
    .input(validateInput(candidateCriteriaSchema.concat(pageInputSchema)))
    .query(({ ctx, input: { cursor, ...criteria } }) => searchCandidates(ctx, criteria, cursor)),

  get: companyProcedure
    .input(validateInput(idInputSchema))
    .query(({ ctx, input }) => viewCandidate(ctx, ctx.companyId, input.id)),
});
