import { INDUSTRIES, SIZE_BANDS } from '@portal/domain/companies';
import { MINUTE_MS } from '@portal/domain/dates';
import { getJobFacts } from '@portal/domain/job-facts';
import { formatJobLocation } from '@portal/domain/jobs';
import { formatSalary, hasSalary } from '@portal/domain/salary';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { ApplyButton } from '@/features/applications/apply-button';
import { useAccount } from '@/features/auth/session';
import { CompanyName } from '@/features/companies/company-name';
import { ResponseRate } from '@/features/desk/response-rate';
import { JobLocationCard } from '@/features/places/job-location-card';
import { FavouriteButton } from '@/features/favourites/favourite-button';
import { ShareButton } from '@/features/sharing/share-button';
import { ModerationBanner } from '@/features/trust/moderation-banner';
import { ReportButton } from '@/features/trust/report-button';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { FactList } from '@/ui/fact-list';
import { Card, Divider, Row, Stack } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { QueryView } from '@/ui/query-view';
import { RichText } from '@/ui/rich-text';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { Heading, joinDetails, MutedText, Text } from '@/ui/text';
import { JobBadges } from './job-card';

const useStrings = createStringsHook('jobDetail', {
  nysc: 'Open to NYSC corps members',
  description: 'About the job',
  requirements: 'Requirements',
  safety:
    'Never pay to get a job. A genuine employer will not ask for money, airtime, your BVN or your PIN.',
  edit: 'Edit',
  browseJobs: 'Browse jobs',
  applicants_one: '1 applicant',
  applicants_other: '{{count}} applicants',
});

export type Job = Outputs['jobs']['get'];

export function useJobQuery(id: string): UseQueryResult<Job, unknown> {
  // Only its owner and its applicants get live events for a job, so it goes stale sooner.
  return useQuery(trpc.jobs.get.queryOptions({ id }, { staleTime: MINUTE_MS / 4 }));
}

function JobOverview({ job }: { job: Job }): ReactNode {
  const t = useStrings();
  return (
    <Card gap={12}>
      <Row gap={12}>
        <Avatar name={job.companyName} logoKey={job.logoKey} />
        <Stack fill>
          <CompanyName name={job.companyName} isVerified={job.isVerified} />
          <MutedText>{formatJobLocation(job)}</MutedText>
        </Stack>
        {job.status === 'open' && job.moderation === null && <ShareButton job={job} />}
      </Row>
      <Stack gap={4}>
        <Heading selectable>{job.title}</Heading>
        <Text
          weight={hasSalary(job) ? 'bold' : 'regular'}
          color={hasSalary(job) ? 'primary' : 'textMuted'}
        >
          {formatSalary(job)}
        </Text>
      </Stack>
      <Row wrap gap={4}>
        <JobBadges job={job} />
        {job.isOpenToNysc && <Badge label={t('nysc')} />}
      </Row>
      <ResponseRate responseRate={job.responseRate} />
      <Divider />
      <FactList facts={getJobFacts(job)} />
    </Card>
  );
}

function JobActions({ job }: { job: Job }): ReactNode {
  const t = useStrings();
  const isEmployer = useAccount()?.role === 'employer';
  if (isEmployer && !job.isOwner) return null;
  return (
    <ScreenFooter>
      {job.isOwner ? (
        <ButtonRow>
          <Button label={t('edit')} variant="secondary" href={`/employer/jobs/${job.id}/edit`} />
          <Button
            label={t('applicants', { count: job.applicantCount })}
            href={`/employer/jobs/${job.id}/applicants`}
          />
        </ButtonRow>
      ) : (
        <Row gap={4}>
          <Stack fill>
            <ApplyButton job={job} />
          </Stack>
          <FavouriteButton jobId={job.id} title={job.title} />
        </Row>
      )}
    </ScreenFooter>
  );
}

export function JobDetail({ jobId }: { jobId: string }): ReactNode {
  const t = useStrings();
  return (
    <QueryView query={useJobQuery(jobId)} notFoundLink={{ label: t('browseJobs'), href: '/jobs' }}>
      {(job) => (
        <>
          <ScreenBody>
            <ModerationBanner job={job} />
            <JobOverview job={job} />
            <Card title={t('description')} gap={8}>
              <RichText text={job.description} />
            </Card>
            {job.requirements !== '' && (
              <Card title={t('requirements')} gap={8}>
                <RichText text={job.requirements} />
              </Card>
            )}
            <JobLocationCard job={job} />
            <LinkCard
              href={`/companies/${job.companyId}`}
              avatar={<Avatar name={job.companyName} logoKey={job.logoKey} />}
            >
              <Text weight="bold">{job.companyName}</Text>
              <MutedText>
                {joinDetails([
                  INDUSTRIES.getLabel(job.industry),
                  SIZE_BANDS.getLabel(job.sizeBand),
                ])}
              </MutedText>
            </LinkCard>
            <Banner icon={ShieldCheck} message={t('safety')} />
            {!job.isOwner && <ReportButton target="job" targetId={job.id} />}
          </ScreenBody>
          <JobActions job={job} />
        </>
      )}
    </QueryView>
  );
}
