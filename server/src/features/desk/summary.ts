import type { Stage } from '@portal/domain/applications';
import type { ApplicantFilter } from '@portal/domain/desk';
import type { Context } from '../../context';
import { rowCount } from '../../db/count';
import { fullNameColumn } from '../applications/queries';
import { employerStage, selectApplicants } from './applicants';

interface RejectionBatch {
  batchId: string;
  count: number;
  /** The name of one of the applicants. */
  fullName: string | null;
  /** A duration, because the device's clock may be wrong. */
  remainingMs: number;
}

export async function countByStage(
  ctx: Context,
  jobId: string,
  filter?: ApplicantFilter,
): Promise<Partial<Record<Stage, number>>> {
  const rows = await selectApplicants(ctx, jobId, filter)
    .select([employerStage.as('employerStage'), rowCount.as('count')])
    .groupBy('employerStage')
    .execute();
  return Object.fromEntries(rows.map((row) => [row.employerStage, row.count]));
}

export async function findLatestApplicationId(
  ctx: Context,
  jobId: string,
): Promise<string | undefined> {
  const application = await ctx.db
    .selectFrom('applications')
    .select('id')
    .where('jobId', '=', jobId)
    .orderBy('id', 'desc')
    .limit(1)
    .executeTakeFirst();
  return application?.id;
}

/** Returns the rejections that can still be undone, latest first. */
export async function listRejectionBatches(ctx: Context, jobId: string): Promise<RejectionBatch[]> {
  const now = ctx.clock.now();
  const batches = ctx.db
    .selectFrom('pendingRejections')
    .select((eb) => [
      'batchId',
      'dueAt',
      rowCount.as('count'),
      eb.fn.min('applicationId').as('firstId'),
    ])
    .where('jobId', '=', jobId)
    .where('dueAt', '>', now)
    .groupBy(['batchId', 'dueAt']);
  const rows = await ctx.db
    .selectFrom(batches.as('batches'))
    .innerJoin('applications', 'applications.id', 'batches.firstId')
    .select(['batchId', 'dueAt', 'count', fullNameColumn])
    .orderBy('dueAt', 'desc')
    .execute();
  return rows.map(({ dueAt, ...batch }) => ({
    ...batch,
    remainingMs: dueAt.getTime() - now.getTime(),
  }));
}
