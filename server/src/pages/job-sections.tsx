import { INDUSTRIES, SIZE_BANDS } from '@portal/domain/companies';
import { getJobFacts } from '@portal/domain/job-facts';
import { formatJobLocation } from '@portal/domain/jobs';
import { getCompanyPagePath } from '@portal/domain/page-paths';
import { formatResponseRate } from '@portal/domain/response-rate';
import { formatSalary, hasSalary } from '@portal/domain/salary';
import { defineStrings } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import type { viewJob } from '../features/jobs/detail';
import { Avatar, CompanyName, FactList, VerifiedLabel } from './components';
import { JobBadges } from './job-cards';
import { RichText } from './rich-text';

const t = defineStrings('pageJobSections', {
  nysc: 'Open to NYSC corps members',
  address: 'Address',
  description: 'About the job',
  requirements: 'Requirements',
});

export type Job = NonNullable<Awaited<ReturnType<typeof viewJob>>>;

export function JobOverview({ job }: { job: Job }): ReactNode {
  return (
    <div className="card stack overview">
      <div className="media">
        <Avatar name={job.companyName} logoKey={job.logoKey} />
        <div>
          <CompanyName name={job.companyName} isVerified={job.isVerified} />
          <p className="muted">{formatJobLocation(job)}</p>
        </div>
      </div>
      <h1>{job.title}</h1>
      <p className={hasSalary(job) ? 'pay' : 'muted'}>{formatSalary(job)}</p>
      <div className="row">
        <JobBadges job={job} />
        {job.isOpenToNysc && <span className="badge">{t('nysc')}</span>}
      </div>
      {job.status === 'open' && (
        <FactList facts={[...getJobFacts(job), [t('address'), job.address]]} />
      )}
    </div>
  );
}

export function JobText({ job }: { job: Job }): ReactNode {
  return (
    <>
      <h2>{t('description')}</h2>
      <RichText text={job.description} />
      {job.requirements !== '' && <h2>{t('requirements')}</h2>}
      <RichText text={job.requirements} />
    </>
  );
}

export function CompanyLink({ job }: { job: Job }): ReactNode {
  return (
    <a
      className="card media"
      href={getCompanyPagePath({ id: job.companyId, name: job.companyName })}
    >
      <Avatar name={job.companyName} logoKey={job.logoKey} />
      <div>
        <b>{job.companyName}</b>
        {job.isVerified && <VerifiedLabel />}
        <p className="muted">
          {INDUSTRIES.getLabel(job.industry)} · {SIZE_BANDS.getLabel(job.sizeBand)}
        </p>
        {job.responseRate && <p className="muted">{formatResponseRate(job.responseRate)}</p>}
      </div>
    </a>
  );
}
