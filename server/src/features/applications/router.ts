import { APPLICANT_SORTS, applicantFilterSchema } from '@portal/domain/desk';
import {
  createChoiceSchema,
  idInputSchema,
  idSchema,
  pageInputSchema,
} from '@portal/domain/fields';
import { fetchPageById } from '../../db/paging';
import { companyProcedure, createRouter, seekerProcedure, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { fetchApplicantPage } from '../desk/applicants';
import { getOwnJob } from '../jobs/queries';
import { getApplicationDetail } from './detail';
import { interviewProcedures } from './interviews';
import { selectApplications } from './queries';
import { stageProcedures } from './stages';

const applicantPageSchema = applicantFilterSchema
  .concat(pageInputSchema)
  .shape({ jobId: idSchema, sort: createChoiceSchema(APPLICANT_SORTS) });

export const applicationsRouter = createRouter({
  ...stageProcedures,
  ...interviewProcedures,

  mine: seekerProcedure.input(validateInput(pageInputSchema)).query(({ ctx, input }) => {
    const query = selectApplications(ctx).where('applications.seekerId', '=', ctx.viewer.userId);
    return fetchPageById(query, 'applications.id', input.cursor);
  }),

  forJob: companyProcedure
    .input(validateInput(applicantPageSchema))
    .query(async ({ ctx, input }) => {
      await getOwnJob(ctx, input.jobId);
      return fetchApplicantPage(ctx, input);
    }),

  get: userProcedure
    .input(validateInput(idInputSchema))
    .query(({ ctx, input }) => getApplicationDetail(ctx, input.id)),
});
