import { defineStrings } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import type { Context } from '../context';
import { fetchFeedPage } from '../features/jobs/feed';
import { BrowseLinks } from './browse-links';
import { AllJobsButton, EmptyState } from './components';
import { POST_JOB_PATH, type LightPage } from './document';
import { HeroPattern } from './hero-pattern';
import { Icon } from './icons';
import { JobCards } from './job-cards';
import { SearchForm } from './search-form';

const t = defineStrings('homePage', {
  title: 'Job vacancies across Nigeria',
  headline: 'Find your next job,',
  headlineEmphasis: 'anywhere in Nigeria',
  description: 'Apply in minutes with the CV you already have. It is free, and light on your data.',
  latestJobs: 'Latest jobs',
  noJobs: 'No jobs are open yet. New jobs will show here as employers post them.',
  hiring: 'Hiring? Post a job',
  cvTitle: 'No retyping your CV',
  cvMessage: 'Upload it as Word or PDF, and we fill in your resume for you to check.',
  safetyTitle: 'Never pay to get a job',
  safetyMessage: 'Look for the verified badge, and report anyone who asks for money.',
  statusTitle: 'Know where you stand',
  statusMessage: 'We tell you each time an employer moves your application.',
  employersTitle: 'Hiring? Reach people in every state',
  employersMessage: 'Post a job, sort your applicants in one place, and search for candidates.',
  postJob: 'Post a job',
});

const LATEST_JOB_COUNT = 12;

const BENEFITS = [
  { name: 'cv', icon: 'document' },
  { name: 'safety', icon: 'shield' },
  { name: 'status', icon: 'message' },
] as const;

function Hero(): ReactNode {
  return (
    <section className="hero on-brand">
      <div className="container">
        <div className="stack">
          <h1>
            {t('headline')} <em>{t('headlineEmphasis')}</em>
          </h1>
          <p>{t('description')}</p>
          <SearchForm />
        </div>
        <HeroPattern />
      </div>
    </section>
  );
}

function Benefits(): ReactNode {
  return (
    <div className="grid">
      {BENEFITS.map(({ name, icon }) => (
        <div key={name} className="media">
          <span className="avatar">
            <Icon name={icon} />
          </span>
          <div>
            <b>{t(`${name}Title`)}</b>
            <p className="muted">{t(`${name}Message`)}</p>
          </div>
        </div>
      ))}
    </div>
  );
}

function EmployerInvitation(): ReactNode {
  return (
    <section className="employers on-brand row spread">
      <div className="stack">
        <h2>{t('employersTitle')}</h2>
        <p>{t('employersMessage')}</p>
      </div>
      <a className="button accent" href={POST_JOB_PATH}>
        {t('postJob')}
      </a>
    </section>
  );
}

export async function loadHomePage(ctx: Context): Promise<LightPage> {
  const jobs = (await fetchFeedPage(ctx, {})).items.slice(0, LATEST_JOB_COUNT);
  return {
    title: t('title'),
    description: t('description'),
    path: '/',
    isIndexable: true,
    content: (
      <>
        <Hero />
        <div className="container page">
          <section className="stack">
            <div className="row spread">
              <h2>{t('latestJobs')}</h2>
              <a className="link" href={POST_JOB_PATH}>
                {t('hiring')}
              </a>
            </div>
            <JobCards jobs={jobs} now={ctx.clock.now()} />
            {jobs.length > 0 ? (
              <AllJobsButton />
            ) : (
              <EmptyState message={t('noJobs')}>
                <a className="button" href={POST_JOB_PATH}>
                  {t('postJob')}
                </a>
              </EmptyState>
            )}
          </section>
          <Benefits />
          <BrowseLinks />
          <EmployerInvitation />
        </div>
      </>
    ),
  };
}
