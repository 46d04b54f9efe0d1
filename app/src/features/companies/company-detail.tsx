import { INDUSTRIES, SIZE_BANDS } from '@portal/domain/companies';
import { formatLocation } from '@portal/domain/states';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { PAGING } from '@/api/paging';
import { useAccount } from '@/features/auth/session';
import { ResponseRate } from '@/features/desk/response-rate';
import { JobCard } from '@/features/jobs/job-card';
import { ReportButton } from '@/features/trust/report-button';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { FactList } from '@/ui/fact-list';
import { Card, Row, Stack } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { QueryView } from '@/ui/query-view';
import { Heading } from '@/ui/text';

const useStrings = createStringsHook('companyDetail', {
  verified: 'CAC registration verified',
  unverified: 'Not verified',
  industry: 'Industry',
  size: 'Size',
  location: 'Location',
  address: 'Address',
  openJobs_one: '1 open job',
  openJobs_other: '{{count}} open jobs',
  emptyTitle: 'No open jobs',
  emptyMessage: 'This company is not hiring right now.',
  browse: 'Browse other jobs',
  browseCompanies: 'Browse companies',
});

/** Returns false for the company's owner, and for any employer until `companies.mine` has loaded. */
function useCanReportCompany(companyId: string): boolean {
  const isEmployer = useAccount()?.role === 'employer';
  const { data: ownCompany } = useQuery(
    trpc.companies.mine.queryOptions(undefined, { enabled: isEmployer }),
  );
  return !isEmployer || (ownCompany !== undefined && ownCompany?.id !== companyId);
}

function CompanyProfile({ company }: { company: Outputs['companies']['get'] }): ReactNode {
  const t = useStrings();
  const canReport = useCanReportCompany(company.id);
  return (
    <Card gap={12}>
      <Row gap={16}>
        <Avatar name={company.name} logoKey={company.logoKey} size={64} />
        <Stack fill gap={4} align="flex-start">
          <Heading>{company.name}</Heading>
          {company.isVerified ? (
            <Badge label={t('verified')} tone="success" icon={BadgeCheck} />
          ) : (
            <Badge label={t('unverified')} />
          )}
        </Stack>
      </Row>
      <FactList
        facts={[
          [t('industry'), INDUSTRIES.getLabel(company.industry)],
          [t('size'), SIZE_BANDS.getLabel(company.sizeBand)],
          [t('location'), formatLocation(company)],
          [t('address'), company.address],
        ]}
      />
      <ResponseRate responseRate={company.responseRate} />
      {(company.website !== null || canReport) && (
        <Row wrap justify="space-between" gap={0} style={{ margin: -8 }}>
          {company.website !== null && (
            <Button
              label={company.website.replace(/^https?:\/\//, '')}
              icon={Globe}
              variant="quiet"
              href={company.website}
            />
          )}
          {canReport && <ReportButton target="company" targetId={company.id} />}
        </Row>
      )}
    </Card>
  );
}

export function CompanyDetail({ companyId }: { companyId: string }): ReactNode {
  const t = useStrings();
  // No live event reaches a company's visitors, so each visit refetches behind the cached data.
  const companyQuery = useQuery(
    trpc.companies.get.queryOptions({ id: companyId }, { refetchOnMount: 'always' }),
  );
  const jobsQuery = useInfiniteQuery(
    trpc.jobs.feed.infiniteQueryOptions({ companyId }, { ...PAGING, refetchOnMount: 'always' }),
  );
  return (
    <QueryView
      query={companyQuery}
      notFoundLink={{ label: t('browseCompanies'), href: '/companies' }}
    >
      {(company) => (
        <PagedList
          query={jobsQuery}
          renderItem={(job) => <JobCard job={job} />}
          header={
            <>
              <CompanyProfile company={company} />
              {company.openJobCount > 0 && (
                <Heading size="body">{t('openJobs', { count: company.openJobCount })}</Heading>
              )}
            </>
          }
          empty={
            <EmptyState icon={Briefcase} title={t('emptyTitle')} message={t('emptyMessage')}>
              <Button label={t('browse')} variant="secondary" href="/jobs" />
            </EmptyState>
          }
        />
      )}
    </QueryView>
  );
}
