import { INDUSTRIES, SIZE_BANDS } from '@portal/domain/companies';
import { pageInputSchema } from '@portal/domain/fields';
import { appendQuery, getCompanyPagePath } from '@portal/domain/page-paths';
import { formatResponseRate } from '@portal/domain/response-rate';
import { formatLocation } from '@portal/domain/states';
import { defineStrings } from '@portal/domain/strings';
import type { ReactNode } from 'react';
import type { Context } from '../context';
import { createNotFoundError } from '../errors';
import { getCompany } from '../features/companies/queries';
import { fetchFeedPage } from '../features/jobs/feed';
import { validateInput } from '../validation';
import { AllJobsButton, Avatar, EmptyState, FactList, VerifiedLabel } from './components';
import type { LightPage } from './document';
import { JobCards } from './job-cards';

const t = defineStrings('companyPage', {
  title: 'Jobs at {{name}}',
  industry: 'Industry',
  size: 'Size',
  address: 'Address',
  openJobs_one: '1 open job',
  openJobs_other: '{{count}} open jobs',
  noJobs: 'This company has no more open jobs.',
});

type Company = NonNullable<Awaited<ReturnType<typeof getCompany>>>;

const queryParser = validateInput(pageInputSchema);

function CompanyOverview({ company }: { company: Company }): ReactNode {
  return (
    <div className="card stack overview">
      <div className="media">
        <Avatar name={company.name} logoKey={company.logoKey} />
        <div>
          <h1>{company.name}</h1>
          {company.isVerified && <VerifiedLabel />}
          <p className="muted">{formatLocation(company)}</p>
        </div>
      </div>
      {company.responseRate && <p className="banner">{formatResponseRate(company.responseRate)}</p>}
      <FactList
        facts={[
          [t('industry'), INDUSTRIES.getLabel(company.industry)],
          [t('size'), SIZE_BANDS.getLabel(company.sizeBand)],
          [t('address'), company.address],
        ]}
      />
      {company.website && (
        <a className="link" href={company.website} rel="nofollow ugc">
          <span>{company.website.replace(/^https?:\/\//, '')}</span>
        </a>
      )}
    </div>
  );
}

export async function loadCompanyPage(ctx: Context, id: string, query: object): Promise<LightPage> {
  const { cursor } = queryParser.parse(query);
  const [company, { items, nextCursor }] = await Promise.all([
    getCompany(ctx, id),
    fetchFeedPage(ctx, { companyId: id, cursor }),
  ]);
  if (!company) throw createNotFoundError('company');

  const path = getCompanyPagePath(company);
  const openJobs = t('openJobs', { count: company.openJobCount });
  return {
    title: t('title', { name: company.name }),
    description: [openJobs, INDUSTRIES.getLabel(company.industry), formatLocation(company)].join(
      ' · ',
    ),
    path,
    isIndexable: !cursor && items.length > 0,
    content: (
      <div className="container page">
        <CompanyOverview company={company} />
        <section className="stack">
          <h2>{openJobs}</h2>
          <JobCards
            jobs={items}
            now={ctx.clock.now()}
            nextPagePath={nextCursor && appendQuery(path, { cursor: nextCursor })}
          />
          {items.length === 0 && (
            <EmptyState message={t('noJobs')}>
              <AllJobsButton />
            </EmptyState>
          )}
        </section>
      </div>
    ),
  };
}
