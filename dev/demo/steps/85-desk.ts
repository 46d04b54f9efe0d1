import { addMilliseconds, DAY_MS, getLagosDate } from '@portal/domain/dates';
import { RESPONSE_RATE_RULES } from '@portal/domain/response-rate';
import { sendDueRejectionsTask } from '@portal/server/features/applications/rejections';
import { sendNoResponseNoticesTask } from '@portal/server/features/applications/reminders';
import { refreshResponseRatesTask } from '@portal/server/features/desk/response-rate';
import { sql } from 'kysely';
import type { Demo, DemoJob, DemoUser } from '../demo';
import { insertApplicants, SCREENED_JOB, SCREENED_JOB_AGE_DAYS } from '../generate-applicants';

const APPLICANT_COUNT = 500;
/** The stages of the best matches in turn. null leaves an applicant unread. */
const REVIEW_STAGES = [
  null,
  'shortlisted',
  null,
  'reviewed',
  'interview',
  null,
  'shortlisted',
] as const;
const RATED_COMPANY_COUNT = 10;
/** Old enough that most of the job's applications count towards a response rate. */
const MIN_RATED_JOB_AGE_DAYS = 1.5 * RESPONSE_RATE_RULES.minAgeDays;

/** Adds views that start near `firstDayCount` a day and decline as the job ages. */
async function addViews(
  demo: Demo,
  job: Pick<DemoJob, 'id' | 'ageDays'>,
  firstDayCount: number,
): Promise<void> {
  const dailyViews = Array.from({ length: Math.floor(job.ageDays) + 1 }, (_, index) => ({
    day: getLagosDate(addMilliseconds(demo.today, (index - job.ageDays) * DAY_MS)),
    count: Math.round((firstDayCount * (0.75 + demo.random.nextFraction() / 2)) / (1 + index / 4)),
  }));
  await sql`
    insert into job_views (job_id, day, viewer_hash)
    select ${job.id}, day, generate_series(1, count)::text
    from json_to_recordset(${JSON.stringify(dailyViews)}) as daily_views (day date, count integer)`.execute(
    demo.ctx.db,
  );
}

/** Adds applicants and answers most of them, so that the job's company has a response rate. */
async function addAnsweredApplicants(demo: Demo, job: DemoJob): Promise<void> {
  const { random } = demo;
  const { desk } = job.employer.api;
  demo.setAge(job.ageDays - 3);
  const ids = await insertApplicants(demo.ctx, job.id, random.nextInteger(14, 24));
  const answeredIds = ids.slice(random.nextInteger(0, 6));
  const answerAgeDays = job.ageDays - random.nextInteger(3, 9);
  demo.setAge(answerAgeDays);
  await desk.moveApplicants({ jobId: job.id, ids: answeredIds.slice(0, 3), stage: 'shortlisted' });
  await desk.moveApplicants({ jobId: job.id, ids: answeredIds.slice(3), stage: 'rejected' });
  demo.setAge(answerAgeDays - 0.01);
  await sendDueRejectionsTask.run(demo.ctx, '');
}

/** Moves some of the best matches, as a recruiter who has begun to read them would. */
async function startReview({ api }: DemoUser, jobId: string): Promise<void> {
  const { items } = await api.applications.forJob({ jobId, sort: 'fit' });
  for (const [index, { id }] of items.entries()) {
    const stage = REVIEW_STAGES[index % REVIEW_STAGES.length];
    if (!stage) continue;
    await api.desk.markViewed({ id });
    await api.applications.setStage({ id, stage });
  }
}

export default async function seedDesk(demo: Demo): Promise<void> {
  const [demoEmployer] = demo.employers;
  if (!demoEmployer) return;
  const ownJobs = demo.jobs.filter(({ employer }) => employer === demoEmployer);
  for (const job of ownJobs) {
    await addViews(demo, job, demo.random.nextInteger(15, 40));
    await addAnsweredApplicants(demo, job);
  }

  for (const employer of demo.employers.slice(1, RATED_COMPANY_COUNT)) {
    const job = demo.jobs.find(
      (job) => job.employer === employer && job.ageDays > MIN_RATED_JOB_AGE_DAYS,
    );
    if (job) await addAnsweredApplicants(demo, job);
  }

  demo.setAge(SCREENED_JOB_AGE_DAYS);
  const [oldestJob] = ownJobs;
  if (oldestJob) await demoEmployer.api.jobs.close({ id: oldestJob.id });

  // The dashboard lists the newest row first, so this job is created last.
  const { id } = await demoEmployer.api.jobs.create(SCREENED_JOB);
  await demoEmployer.api.jobs.publish({ id });
  demo.setAge(0);
  await insertApplicants(demo.ctx, id, APPLICANT_COUNT);
  await startReview(demoEmployer, id);
  await addViews(demo, { id, ageDays: SCREENED_JOB_AGE_DAYS }, 480);

  await sendNoResponseNoticesTask.run(demo.ctx, '');
  await refreshResponseRatesTask.run(demo.ctx, '');
}
