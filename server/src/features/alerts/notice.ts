import { formatJobLocation } from '@portal/domain/jobs';
import { formatSalary } from '@portal/domain/salary';
import { getSearchPath, type SearchFilter } from '@portal/domain/search';
import { formatFilter } from '@portal/domain/search-labels';
import { defineStrings } from '@portal/domain/strings';
import type { JobCard } from '../jobs/queries';
import type { NewNotice } from '../notices/notify';

const t = defineStrings('alertNotice', {
  title_one: 'New job: {{title}}',
  title_other: '{{count}} new jobs, including {{title}}',
  job: '{{title}} at {{company}}\n{{location}} · {{salary}}',
  moreJobs: 'And {{count}} more.',
  source: 'From your alert: {{filter}}',
});

/** Describes `count` new matches of `filter`, of which `jobs` are the newest. */
export function buildAlertNotice(
  filter: SearchFilter,
  jobs: JobCard[],
  count: number,
): Omit<NewNotice, 'userId'> {
  const newestJob = jobs[0] as JobCard;
  const paragraphs = jobs.map((job) =>
    t('job', {
      title: job.title,
      company: job.companyName,
      location: formatJobLocation(job),
      salary: formatSalary(job),
    }),
  );
  if (count > jobs.length) paragraphs.push(t('moreJobs', { count: count - jobs.length }));
  paragraphs.push(t('source', { filter: formatFilter(filter) }));
  return {
    category: 'job_alerts',
    aboutCompanyIds: [...new Set(jobs.map((job) => job.companyId))],
    title: t('title', { count, title: newestJob.title }),
    body: paragraphs.join('\n\n'),
    path: count === 1 ? `/jobs/${newestJob.id}` : getSearchPath({ ...filter, sort: 'newest' }),
  };
}
