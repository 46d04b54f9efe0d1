import { formatJobLocation, JOB_TYPES } from '@portal/domain/jobs';
import { getJobPagePath } from '@portal/domain/page-paths';
import { formatSalary } from '@portal/domain/salary';
import { formatJobHeadline, formatShareMessage, getWhatsAppUrl } from '@portal/domain/sharing';
import { defineStrings } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import type { Context } from '../context';
import { createNotFoundError } from '../errors';
import { viewJob } from '../features/jobs/detail';
import { fetchFeedPage } from '../features/jobs/feed';
import type { JobCard } from '../features/jobs/queries';
import type { RequestContext } from '../trpc';
import { AllJobsButton } from './components';
import { getSignInPath, type LightPage } from './document';
import { Icon } from './icons';
import { JobCards } from './job-cards';
import { buildJobPosting } from './job-posting';
import { CompanyLink, JobOverview, JobText, type Job } from './job-sections';

const t = defineStrings('jobPage', {
  apply: 'Apply',
  save: 'Save',
  share: 'Share on WhatsApp',
  report: 'Report this job',
  safety:
    'Never pay to get a job. A genuine employer will not ask for money, airtime, your BVN or your PIN.',
  closed: 'This job is no longer accepting applications',
  similarJobs: 'Similar jobs',
});

const SIMILAR_JOB_COUNT = 6;

/** Prefers jobs with the same discipline and state, then the same discipline, then the same state. */
async function fetchSimilarJobs(ctx: Context, job: Job): Promise<JobCard[]> {
  const state = job.state ?? undefined;
  const discipline = job.discipline ?? undefined;
  const pages = await Promise.all(
    [{ discipline, state }, { discipline }, { state }].map((filter) => fetchFeedPage(ctx, filter)),
  );
  const jobsById = new Map(pages.flatMap((page) => page.items).map((item) => [item.id, item]));
  return [...jobsById.values()].slice(0, SIMILAR_JOB_COUNT);
}

function OpenJob({ job, publicUrl }: { job: Job; publicUrl: string }): ReactNode {
  const getActionPath = (action: string): string =>
    getSignInPath(`/jobs/${job.id}?action=${action}`);
  return (
    <div className="stack detail">
      <article className="stack">
        <JobOverview job={job} />
        <div className="card stack prose">
          <JobText job={job} />
        </div>
      </article>
      <div className="side">
        <div className="stack">
          <a className="button secondary" href={getWhatsAppUrl(formatShareMessage(job, publicUrl))}>
            {t('share')}
          </a>
          <CompanyLink job={job} />
          <div className="banner media">
            <Icon name="shield" />
            <div>
              <p>{t('safety')}</p>
              <a className="link" href={getActionPath('report')}>
                {t('report')}
              </a>
            </div>
          </div>
        </div>
        <div className="card actions">
          <a className="button" href={getActionPath('apply')}>
            {t('apply')}
          </a>
          <a className="button secondary" href={getActionPath('save')}>
            {t('save')}
          </a>
        </div>
      </div>
    </div>
  );
}

interface ClosedJobProps {
  job: Job;
  similarJobs: JobCard[];
  now: Date;
}

function ClosedJob({ job, similarJobs, now }: ClosedJobProps): ReactNode {
  return (
    <>
      <div className="stack">
        <p className="banner warning">{t('closed')}</p>
        <JobOverview job={job} />
      </div>
      <div className="stack">
        {similarJobs.length > 0 && <h2>{t('similarJobs')}</h2>}
        <JobCards jobs={similarJobs} now={now} />
        <AllJobsButton />
      </div>
    </>
  );
}

export async function loadJobPage(ctx: RequestContext, id: string): Promise<LightPage> {
  const job = await viewJob(ctx, id);
  // `viewJob` shows drafts and moderated jobs to their owner, but a light page is always public.
  if (!job || job.status === 'draft' || job.moderation !== null) throw createNotFoundError('job');

  const { publicUrl } = ctx.settings;
  const isOpen = job.status === 'open';
  const summary = [formatSalary(job), formatJobLocation(job), JOB_TYPES.getLabel(job.jobType)];
  return {
    title: formatJobHeadline(job),
    description: isOpen ? summary.join(' · ') : t('closed'),
    path: getJobPagePath(job),
    isIndexable: isOpen,
    structuredData: isOpen ? buildJobPosting(job, publicUrl) : undefined,
    content: (
      <div className="container page">
        {isOpen ? (
          <OpenJob job={job} publicUrl={publicUrl} />
        ) : (
          <ClosedJob
            job={job}
            similarJobs={await fetchSimilarJobs(ctx, job)}
            now={ctx.clock.now()}
          />
        )}
      </div>
    ),
  };
}
