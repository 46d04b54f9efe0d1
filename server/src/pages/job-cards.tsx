import { formatAge } from '@portal/domain/dates';
import { formatJobLocation, JOB_TYPES, WORK_MODES } from '@portal/domain/jobs';
import { getJobPagePath } from '@portal/domain/page-paths';
import { formatSalary, hasSalary } from '@portal/domain/salary';
import { defineStrings } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import type { JobCard } from '../features/jobs/queries';
import { Avatar, CompanyName } from './components';

const t = defineStrings('pageJobCards', { commission: 'Plus commission', more: 'More jobs' });

export function JobBadges({ job }: { job: JobCard }): ReactNode {
  return (
    <>
      <span className="badge">{JOB_TYPES.getLabel(job.jobType)}</span>
      {job.workMode !== 'onsite' && (
        <span className="badge">{WORK_MODES.getLabel(job.workMode)}</span>
      )}
      {job.hasCommission && <span className="badge">{t('commission')}</span>}
    </>
  );
}

function JobLink({ job, now }: { job: JobCard; now: Date }): ReactNode {
  return (
    <a className="card job" href={getJobPagePath(job)}>
      <div className="media">
        <Avatar name={job.companyName} logoKey={job.logoKey} />
        <div>
          <h3>{job.title}</h3>
          <CompanyName name={job.companyName} isVerified={job.isVerified} />
          <p className="muted">{formatJobLocation(job)}</p>
        </div>
      </div>
      {hasSalary(job) ? <b>{formatSalary(job)}</b> : <p className="muted">{formatSalary(job)}</p>}
      <div className="row">
        <JobBadges job={job} />
        {job.publishedAt && <span className="age">{formatAge(job.publishedAt, now)}</span>}
      </div>
    </a>
  );
}

interface JobCardsProps {
  jobs: JobCard[];
  now: Date;
  nextPagePath?: string | null;
}

export function JobCards({ jobs, now, nextPagePath }: JobCardsProps): ReactNode {
  if (jobs.length === 0) return null;
  return (
    <>
      <div className="grid">
        {jobs.map((job) => (
          <JobLink key={job.id} job={job} now={now} />
        ))}
      </div>
      {nextPagePath && (
        <a className="button secondary more" rel="next" href={nextPagePath}>
          {t('more')}
        </a>
      )}
    </>
  );
}
