import { sql } from 'kysely';
import { splitIntoBatches } from '../../batches';
import { runInTransaction, type Context } from '../../context';
import type { Task } from '../../task-queue';
import { isJobListed, selectJobCards } from '../jobs/queries';
import { formatJobVectors, getJobTexts } from './job-terms';
import { updateKnownWords } from './known-words';

/** Increase this after a change to the terms, the vocabulary or the fields of a job card. */
const INDEX_VERSION = 1;

const JOBS_PER_STATEMENT = 250;
const JOBS_PER_REINDEX_RUN = 10_000;

async function indexBatch(ctx: Context, jobIds: string[]): Promise<void> {
  const isInBatch = sql<boolean>`jobs.id = any(${jobIds})`;
  // The lock makes an edit of a job and an edit of its company index that job one after the other.
  const jobs = await ctx.db
    .selectFrom('jobs')
    .selectAll()
    .where(isInBatch)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const cards = await selectJobCards(ctx).where(isInBatch).where(isJobListed(ctx)).execute();
  const deleted = await sql`delete from job_search where job_id = any(${jobIds})`.execute(ctx.db);
  if (cards.length === 0 && !deleted.numAffectedRows) return;

  const cardsById = new Map(cards.map((card) => [card.id, card]));
  const documents = jobs.flatMap((job) => {
    const card = cardsById.get(job.id);
    return card
      ? { id: job.id, card, texts: getJobTexts(ctx.geocoder, job, card.companyName) }
      : [];
  });
  const rows = documents.map(({ id, card, texts }) => ({ id, card, ...formatJobVectors(texts) }));
  // Pins are rounded to 1/2000 of a degree (55 m), so that the jobs of one building are one stack.
  await sql`
    insert into job_search (
      job_id, published_at, indexed_at, index_version, deadline, lat, lng, discipline, job_type,
      work_mode, experience_level, min_qualification, highest_salary_ngn, is_open_to_nysc,
      is_verified, states, title_terms, city_terms, primary_terms, summary_terms, all_terms, card)
    select
      jobs.id, published_at, ${ctx.clock.now()}, ${INDEX_VERSION}, coalesce(deadline, 'infinity'),
      case when work_mode <> 'remote' then round(lat * 2000) / 2000 end,
      case when work_mode <> 'remote' then round(lng * 2000) / 2000 end,
      discipline, job_type, work_mode, experience_level, min_qualification,
      greatest(salary_min_ngn, salary_max_ngn), is_open_to_nysc, is_verified,
      case when is_nationwide then enum_range(null::state_code) else jobs.state || other_states end,
      title_terms, city_terms, primary_terms, summary_terms, all_terms, card
    from json_to_recordset(${JSON.stringify(rows)}) as documents (
      id bigint, card json, title_terms tsvector, city_terms tsvector, primary_terms tsvector,
      summary_terms tsvector, all_terms tsvector)
    join jobs on jobs.id = documents.id
    join companies on companies.id = jobs.company_id
    order by published_at`.execute(ctx.db);
  await updateKnownWords(
    ctx,
    jobIds,
    new Map(documents.map(({ id, texts }) => [id, Object.values(texts).flat()])),
  );
}

/** Brings the search rows of `jobIds` up to date. Call it in the transaction that changed them. */
export async function indexJobs(ctx: Context, jobIds: string[]): Promise<void> {
  for (const batch of splitIntoBatches(jobIds, JOBS_PER_STATEMENT)) await indexBatch(ctx, batch);
}

/** Rewrites the rows that an earlier release indexed. */
export const reindexJobsTask: Task = {
  name: 'reindex-jobs',
  cron: '* * * * *',
  async run(ctx) {
    const rows = await ctx.db
      .selectFrom('jobSearch')
      .select('jobId')
      .where('indexVersion', '<', INDEX_VERSION)
      .limit(JOBS_PER_REINDEX_RUN)
      .execute();
    const jobIds = rows.map(({ jobId }) => jobId);
    for (const batch of splitIntoBatches(jobIds, JOBS_PER_STATEMENT))
      await runInTransaction(ctx, (ctx) => indexBatch(ctx, batch));
  },
};
