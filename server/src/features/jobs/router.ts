import { idInputSchema, pageInputSchema, tokenSchema } from '@portal/domain/fields';
import {
  JOB_FIELDS,
  jobSchema,
  ownJobsFilterSchema,
  type JobInput,
  type JobStatus,
} from '@portal/domain/jobs';
import { defineStrings } from '@portal/domain/strings';
import { runInTransaction } from '../../context';
import { fetchPageById } from '../../db/paging';
import { createError, createNotFoundError } from '../../errors';
import { companyProcedure, createRouter, guestProcedure } from '../../trpc';
import { validateInput } from '../../validation';
import type { CompanyContext } from '../auth/sessions';
import { assertCanRepost } from '../trust/screen-job';
import { closeJobs } from './close';
import { viewJob } from './detail';
import { feedProcedures } from './feed';
import {
  applicantCountColumn,
  buildEffectiveStatus,
  lockOwnCompany,
  lockOwnJob,
  selectJobCards,
  unansweredCountColumn,
  viewCountColumn,
  type JobRow,
} from './queries';
import { saveJob } from './save';

const t = defineStrings('jobsRouter', {
  draft: 'This job is still a draft. Publish it first',
  closed: 'This job is closed. Reopen it instead',
});

/** A repeated `requestId` updates the job that the first request created. */
async function createJob(
  ctx: CompanyContext,
  fields: JobInput,
  requestId: string | undefined,
): Promise<JobRow> {
  await lockOwnCompany(ctx);
  const job = await ctx.db
    .insertInto('jobs')
    .values({ companyId: ctx.companyId, requestId, updatedAt: ctx.clock.now() })
    .onConflict((conflict) =>
      conflict.columns(['companyId', 'requestId']).doUpdateSet({ updatedAt: ctx.clock.now() }),
    )
    .returningAll()
    .executeTakeFirstOrThrow();
  return saveJob(ctx, job, fields);
}

/** Opening a job that is already open succeeds, so that a retried request is harmless. */
async function openJob(
  ctx: CompanyContext,
  id: string,
  expectedStatus: JobStatus,
): Promise<JobRow> {
  await ctx.rateLimiter.consume('publishedJobs', ctx.companyId);
  return runInTransaction(ctx, async (ctx) => {
    const job = await lockOwnJob(ctx, id);
    assertCanRepost(job);
    if (job.status !== 'open' && job.status !== expectedStatus)
      throw createError('CONFLICT', t(job.status));
    return saveJob(ctx, job, { status: 'open', publishedAt: job.publishedAt ?? ctx.clock.now() });
  });
}

export const jobsRouter = createRouter({
  ...feedProcedures,

  get: guestProcedure.input(validateInput(idInputSchema)).query(async ({ ctx, input }) => {
    const job = await viewJob(ctx, input.id);
    if (!job) throw createNotFoundError('job');
    return job;
  }),

  mine: companyProcedure
    .input(validateInput(ownJobsFilterSchema.concat(pageInputSchema)))
    .query(({ ctx, input }) => {
      let query = selectJobCards(ctx)
        .select([
          'jobs.deadline',
          'jobs.updatedAt',
          'jobs.moderation',
          'jobs.moderationReason',
          applicantCountColumn,
          unansweredCountColumn,
          viewCountColumn,
        ])
        .where('jobs.companyId', '=', ctx.companyId);
      if (input.status) query = query.where(buildEffectiveStatus(ctx), '=', input.status);
      return fetchPageById(query, 'jobs.id', input.cursor);
    }),

  create: companyProcedure
    .input(validateInput(jobSchema.shape({ requestId: tokenSchema })))
    .mutation(({ ctx, input: { requestId, ...fields } }) =>
      runInTransaction(ctx, (ctx) => createJob(ctx, fields, requestId)),
    ),

  /** Omitted fields keep their values. */
  update: companyProcedure
    .input(validateInput(jobSchema.concat(idInputSchema)))
    .mutation(({ ctx, input: { id, ...fields } }) =>
      runInTransaction(ctx, async (ctx) => saveJob(ctx, await lockOwnJob(ctx, id), fields)),
    ),

  duplicate: companyProcedure
    .input(validateInput(idInputSchema.shape({ requestId: tokenSchema })))
    .mutation(({ ctx, input }) =>
      runInTransaction(ctx, async (ctx) => {
        const original = await lockOwnJob(ctx, input.id);
        assertCanRepost(original);
        const fields = Object.fromEntries(JOB_FIELDS.map((field) => [field, original[field]]));
        return createJob(ctx, fields, input.requestId);
      }),
    ),

  publish: companyProcedure
    .input(validateInput(idInputSchema))
    .mutation(({ ctx, input }) => openJob(ctx, input.id, 'draft')),

  reopen: companyProcedure
    .input(validateInput(idInputSchema))
    .mutation(({ ctx, input }) => openJob(ctx, input.id, 'closed')),

  close: companyProcedure.input(validateInput(idInputSchema)).mutation(({ ctx, input }) =>
    runInTransaction(ctx, async (ctx) => {
      const job = await lockOwnJob(ctx, input.id);
      if (job.status === 'draft') throw createError('CONFLICT', t('draft'));
      await closeJobs(ctx, (eb) => eb('id', '=', job.id));
      return lockOwnJob(ctx, job.id);
    }),
  ),
});
