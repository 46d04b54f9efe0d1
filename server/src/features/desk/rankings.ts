import { isDeepStrictEqual } from 'node:util';
import type { ResumeSnapshot } from '@portal/domain/applications';
import { createFitScorer, FIT_FIELDS } from '@portal/domain/fit-scoring';
import { formatLocation } from '@portal/domain/states';
import { sql, type NotNull, type Selectable } from 'kysely';
import { splitIntoBatches } from '../../batches';
import type { Context } from '../../context';
import { isAnyOf } from '../../db/any-of';
import { formatTermVector } from '../../db/text-search';
import type { Applications } from '../../db/types';
import type { JobRow } from '../jobs/queries';

// Scoring holds the event loop, so a large job is scored in batches with a query between them.
const BATCH_SIZE = 500;

function getSearchableTexts(resume: ResumeSnapshot): string[] {
  return [
    resume.fullName,
    resume.email,
    resume.headline,
    formatLocation(resume),
    resume.title,
    resume.summary,
    ...resume.skills,
    ...resume.certifications,
    ...resume.education.flatMap(({ school, qualification }) => [school, qualification]),
    ...resume.experience.flatMap(({ role, employer, details }) => [role, employer, details]),
  ];
}

/** Inserts the rankings of new `applications` to `job`. */
export async function rankApplications(
  ctx: Context,
  job: JobRow,
  applications: Selectable<Applications>[],
): Promise<void> {
  const scoreFit = createFitScorer(job);
  const rankings = applications.flatMap(({ id, resumeSnapshot, answers, coverNote }) => {
    if (!resumeSnapshot) return [];
    const answerTexts = answers.map(({ value }) => value);
    const fit = scoreFit({ resumeSnapshot, answers });
    return {
      ...fit,
      applicationId: id,
      jobId: job.id,
      state: resumeSnapshot.state,
      yearsExperience: resumeSnapshot.yearsExperience,
      fitReasons: JSON.stringify(fit.fitReasons),
      terms: formatTermVector([...getSearchableTexts(resumeSnapshot), ...answerTexts, coverNote]),
    };
  });
  await ctx.db.insertInto('applicantRankings').values(rankings).execute();
}

/** Scores the applicants again if the edit from `previous` to `job` affects their fit. */
export async function updateRankings(ctx: Context, previous: JobRow, job: JobRow): Promise<void> {
  const isUnaffected = FIT_FIELDS.every((field) => isDeepStrictEqual(previous[field], job[field]));
  if (previous.status === 'draft' || isUnaffected) return;

  const scoreFit = createFitScorer(job);
  // The lock keeps this from writing back the skills of a seeker who is being erased.
  const applications = await ctx.db
    .selectFrom('applications')
    .innerJoin('applicantRankings', 'applicantRankings.applicationId', 'applications.id')
    .select(['id', 'resumeSnapshot', 'answers', 'fitReasons'])
    .where('applications.jobId', '=', job.id)
    .where('resumeSnapshot', 'is not', null)
    .$narrowType<{ resumeSnapshot: NotNull }>()
    .orderBy('id')
    .forShare('applications')
    .execute();
  for (const batch of splitIntoBatches(applications, BATCH_SIZE)) {
    const fits = batch.map((application) => ({ id: application.id, ...scoreFit(application) }));
    await sql`
      update applicant_rankings
      set fit_score = "fitScore", must_have_status = "mustHaveStatus", fit_reasons = "fitReasons"
      from jsonb_to_recordset(${JSON.stringify(fits)})
        as fits (id bigint, "fitScore" integer, "mustHaveStatus" must_have_status, "fitReasons" jsonb)
      where job_id = ${job.id} and application_id = fits.id`.execute(ctx.db);
  }
}

/** Removes what the rankings copied from erased applications, which then sort last. */
export async function clearRankings(ctx: Context, applicationIds: string[]): Promise<void> {
  await ctx.db
    .updateTable('applicantRankings')
    .set({
      fitScore: 0,
      mustHaveStatus: 'unanswered',
      state: null,
      yearsExperience: null,
      fitReasons: '[]',
      terms: '',
    })
    .where(isAnyOf('applicationId', applicationIds))
    .execute();
}
