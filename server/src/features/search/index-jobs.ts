import { DISCIPLINES } from '@portal/domain/disciplines';
import { EXPERIENCE_LEVELS, JOB_TYPES, QUALIFICATIONS, WORK_MODES } from '@portal/domain/jobs';
import { STATES, type StateCode } from '@portal/domain/states';
import { sql, type NotNull } from 'kysely';
import { splitIntoBatches } from '../../batches';
import type { Context } from '../../context';
import { formatTermVector } from '../../db/text-search';
import { isJobListed, type JobRow } from '../jobs/queries';
import { updateKnownWords } from './known-words';

const JOBS_PER_STATEMENT = 250;

type IndexedJob = JobRow & { state: StateCode; companyName: string };

/** Groups a job's texts by how strongly a match in them shows that it is the job a seeker means. */
function getJobTexts(
  ctx: Context,
  job: IndexedJob,
): Record<'title' | 'city' | 'primary' | 'summary' | 'all', string[]> {
  const title = [job.title];
  const city = [job.city, ...ctx.geocoder.getAreaNames(job)];
  const primary = [
    ...title,
    ...city,
    ...[job.state, ...job.otherStates].map(STATES.getLabel),
    JOB_TYPES.getLabel(job.jobType),
    WORK_MODES.getLabel(job.workMode),
    job.isOpenToNysc ? 'NYSC' : '',
  ];
  const summary = [
    ...primary,
    job.companyName,
    job.discipline ? DISCIPLINES.getLabel(job.discipline) : '',
  ];
  const all = [
    ...summary,
    ...(job.isNationwide ? ['nationwide', ...STATES.values.map(STATES.getLabel)] : []),
    EXPERIENCE_LEVELS.getLabel(job.experienceLevel),
    job.minQualification ? QUALIFICATIONS.getLabel(job.minQualification) : '',
    job.address,
    job.description,
    job.requirements,
  ];
  return { title, city, primary, summary, all };
}

async function indexBatch(ctx: Context, jobIds: string[]): Promise<void> {
  // The lock makes an edit of a job and an edit of its company index that job one after the other.
  await sql`select from jobs where id = any(${jobIds}) order by id for no key update`.execute(
    ctx.db,
  );
  const deleted = await sql`delete from job_search where job_id = any(${jobIds})`.execute(ctx.db);
  const jobs = await ctx.db
    .selectFrom('jobs')
    .innerJoin('companies', 'companies.id', 'jobs.companyId')
    .selectAll('jobs')
    .select('companies.name as companyName')
    .where(sql<boolean>`jobs.id = any(${jobIds})`)
    .where(isJobListed(ctx))
    .where('jobs.state', 'is not', null)
    .$narrowType<{ state: NotNull }>()
    .execute();
  if (jobs.length === 0 && !deleted.numAffectedRows) return;

  const documents = jobs.map((job) => ({ id: job.id, texts: getJobTexts(ctx, job) }));
  const vectors = documents.map(({ id, texts }) => ({
    id,
    title_terms: formatTermVector(texts.title),
    city_terms: formatTermVector(texts.city),
    primary_terms: formatTermVector(texts.primary),
    summary_terms: formatTermVector(texts.summary),
    all_terms: formatTermVector(texts.all),
  }));
  // Pins are rounded to 1/2000 of a degree (55 m), so that the jobs of one building are one stack.
  await sql`
    insert into job_search (
      job_id, published_at, indexed_at, deadline, lat, lng, discipline, job_type, work_mode,
      experience_level, min_qualification, highest_salary_ngn, is_open_to_nysc, is_verified, states,
      title_terms, city_terms, primary_terms, summary_terms, all_terms)
    select
      jobs.id, published_at, ${ctx.clock.now()}, coalesce(deadline, 'infinity'),
      case when work_mode <> 'remote' then round(lat * 2000) / 2000 end,
      case when work_mode <> 'remote' then round(lng * 2000) / 2000 end,
      discipline, job_type, work_mode, experience_level, min_qualification,
      greatest(salary_min_ngn, salary_max_ngn), is_open_to_nysc, is_verified,
      case when is_nationwide then enum_range(null::state_code) else jobs.state || other_states end,
      title_terms, city_terms, primary_terms, summary_terms, all_terms
    from json_to_recordset(${JSON.stringify(vectors)}) as vectors (
      id bigint, title_terms tsvector, city_terms tsvector, primary_terms tsvector,
      summary_terms tsvector, all_terms tsvector)
    join jobs on jobs.id = vectors.id
    join companies on companies.id = jobs.company_id
    order by published_at`.execute(ctx.db);
  await updateKnownWords(ctx, jobIds, new Map(documents.map(({ id, texts }) => [id, texts.all])));
}

/** Brings the search rows of `jobIds` up to date. Call it in the transaction that changed them. */
export async function indexJobs(ctx: Context, jobIds: string[]): Promise<void> {
  for (const batch of splitIntoBatches(jobIds, JOBS_PER_STATEMENT)) await indexBatch(ctx, batch);
}
