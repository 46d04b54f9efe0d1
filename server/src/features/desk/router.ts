import { applicantFilterSchema, moveApplicantsSchema, noteSchema } from '@portal/domain/desk';
import { idInputSchema, idSchema, tokenSchema } from '@portal/domain/fields';
import { isMustHave } from '@portal/domain/questions';
import { sql } from 'kysely';
import { object } from 'yup';
import { runInTransaction } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { companyProcedure, createRouter } from '../../trpc';
import { validateInput } from '../../validation';
import { assertSeekerExists, lockApplicants, moveApplicants } from '../applications/move';
import { lockOwnApplication } from '../applications/queries';
import { undoRejections } from '../applications/rejections';
import { getOwnJob, viewCountColumn } from '../jobs/queries';
import { invalidateForUsers } from '../live/events';
import { listDailyActivity } from './activity';
import { selectApplicants } from './applicants';
import { countByStage, findLatestApplicationId, listRejectionBatches } from './summary';

const jobInputSchema = object({ jobId: idSchema });

export const deskRouter = createRouter({
  summary: companyProcedure
    .input(validateInput(applicantFilterSchema.concat(jobInputSchema)))
    .query(async ({ ctx, input: { jobId, ...filter } }) => {
      const job = await getOwnJob(ctx, jobId);
      // The id is read before the counts, so that it covers no application that they omit.
      const latestApplicationId = await findLatestApplicationId(ctx, jobId);
      return {
        jobTitle: job.title,
        mustHaveCount: job.questions.filter(isMustHave).length,
        latestApplicationId,
        stageCounts: await countByStage(ctx, jobId, filter),
        rejectionBatches: await listRejectionBatches(ctx, jobId),
      };
    }),

  statistics: companyProcedure
    .input(validateInput(jobInputSchema))
    .query(async ({ ctx, input: { jobId } }) => {
      const job = await getOwnJob(ctx, jobId);
      const [{ viewCount }, stageCounts, days] = await Promise.all([
        ctx.db
          .selectFrom('jobs')
          .select(viewCountColumn)
          .where('id', '=', jobId)
          .executeTakeFirstOrThrow(),
        countByStage(ctx, jobId),
        listDailyActivity(ctx, job),
      ]);
      return { jobTitle: job.title, viewCount, stageCounts, days };
    }),

  moveApplicants: companyProcedure
    .input(validateInput(moveApplicantsSchema))
    .mutation(({ ctx, input: { jobId, ids, filter, excludedIds, upToId, ...move } }) =>
      runInTransaction(ctx, async (ctx) => {
        await getOwnJob(ctx, jobId);
        let selection = selectApplicants(ctx, jobId, filter).select('applications.id');
        if (ids) selection = selection.where(isAnyOf('applications.id', ids));
        if (excludedIds)
          selection = selection.where((eb) => eb.not(isAnyOf('applications.id', excludedIds)));
        if (upToId) selection = selection.where('applications.id', '<=', upToId);
        const applicants = await lockApplicants(ctx, sql`applications.id in ${selection}`);
        return moveApplicants(ctx, applicants, move);
      }),
    ),

  undoRejections: companyProcedure
    .input(validateInput(jobInputSchema.shape({ batchId: tokenSchema.required() })))
    .mutation(async ({ ctx, input }) => {
      await getOwnJob(ctx, input.jobId);
      return undoRejections(ctx, input);
    }),

  /** Separate from `applications.get`, because the app loads applicants before it shows them. */
  markViewed: companyProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const { id, seekerId } = await lockOwnApplication(ctx, input.id);
      const newEvent = await ctx.db
        .insertInto('applicationEvents')
        .values({ applicationId: id, type: 'viewed', createdAt: ctx.clock.now() })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id')
        .executeTakeFirst();
      if (newEvent) await invalidateForUsers(ctx, [seekerId], ['applications.get']);
    }),
  ),

  saveNote: companyProcedure
    .input(validateInput(noteSchema.concat(idInputSchema)))
    .mutation(({ ctx, input: { id, text } }) =>
      runInTransaction(ctx, async (ctx) => {
        assertSeekerExists(await lockOwnApplication(ctx, id));
        await ctx.db
          .insertInto('applicantNotes')
          .values({ applicationId: id, text })
          .onConflict((conflict) => conflict.column('applicationId').doUpdateSet({ text }))
          .execute();
        await invalidateForUsers(ctx, [ctx.viewer.userId], ['applications.get']);
      }),
    ),
});
