import { idInputSchema, idSchema, pageInputSchema } from '@portal/domain/fields';
import { sql } from 'kysely';
import { fetchPageById } from '../../db/paging';
import { createNotFoundError } from '../../errors';
import { companyProcedure, createRouter, seekerProcedure, userProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import { selectApplications } from './queries';
import { stageProcedures } from './stages';

export const applicationsRouter = createRouter({
  ...stageProcedures,

  mine: seekerProcedure.input(validateInput(pageInputSchema)).query(({ ctx, input }) => {
    const query = selectApplications(ctx).where('applications.seekerId', '=', ctx.viewer.userId);
    return fetchPageById(query, 'applications.id', input.cursor);
  }),

  forJob: companyProcedure
    .input(validateInput(pageInputSchema.shape({ jobId: idSchema })))
    .query(async ({ ctx, input }) => {
      const job = await ctx.db
        .selectFrom('jobs')
        .select('id')
        .where((eb) => eb.and({ id: input.jobId, companyId: ctx.companyId }))
        .executeTakeFirstOrThrow(() => createNotFoundError('job'));
      const query = ctx.db
        .selectFrom('applications')
        .select([
          'id',
          'stage',
          'createdAt',
          sql<string | null>`resume_snapshot ->> 'fullName'`.as('fullName'),
          sql<string | null>`resume_snapshot ->> 'headline'`.as('headline'),
        ])
        .where('jobId', '=', job.id);
      return fetchPageById(query, 'id', input.cursor);
    }),

  /** For the seeker who applied and the employer who received the application. */
  get: userProcedure.input(validateInput(idInputSchema)).query(({ ctx, input }) =>
    selectApplications(ctx)
      .select(['applications.resumeSnapshot', 'applications.coverNote'])
      .where('applications.id', '=', input.id)
      .where((eb) =>
        eb.or({
          'applications.seekerId': ctx.viewer.userId,
          'companies.ownerUserId': ctx.viewer.userId,
        }),
      )
      .executeTakeFirstOrThrow(() => createNotFoundError('application')),
  ),
});
