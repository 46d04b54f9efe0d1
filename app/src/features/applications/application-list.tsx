import { formatDate } from '@portal/domain/dates';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { PAGING } from '@/api/paging';
import { CompanyName } from '@/features/companies/company-name';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { MutedText, Text } from '@/ui/text';
import { StageBadge } from './stage-badge';

const useStrings = createStringsHook('applicationList', {
  applied: 'Applied {{date}}',
  noResponse: 'No response',
  jobClosed: 'Job closed',
  emptyTitle: 'No applications yet',
  emptyMessage: 'When you apply for a job, you can follow it here.',
  browse: 'Browse jobs',
});

export function ApplicationCard({
  application,
  href,
}: {
  application: Outputs['applications']['mine']['items'][number];
  href: string;
}): ReactNode {
  const t = useStrings();
  return (
    <LinkCard
      href={href}
      avatar={<Avatar name={application.companyName} logoKey={application.logoKey} />}
      footer={
        <Row wrap gap={4}>
          <StageBadge stage={application.stage} />
          {application.hasNoResponse && <Badge label={t('noResponse')} tone="warning" />}
          {application.jobStatus === 'closed' && <Badge label={t('jobClosed')} />}
          <MutedText size="caption" style={{ marginLeft: 'auto' }}>
            {t('applied', { date: formatDate(application.createdAt) })}
          </MutedText>
        </Row>
      }
    >
      <Text weight="bold" numberOfLines={2}>
        {application.jobTitle}
      </Text>
      <CompanyName name={application.companyName} isVerified={application.isVerified} />
    </LinkCard>
  );
}

export function ApplicationList({ header }: { header: ReactNode }): ReactNode {
  const t = useStrings();
  const query = useInfiniteQuery(
    trpc.applications.mine.infiniteQueryOptions({}, { ...PAGING, subscribed: useIsFocused() }),
  );
  return (
    <PagedList
      query={query}
      header={header}
      renderItem={(application) => (
        <ApplicationCard application={application} href={`/applications/${application.id}`} />
      )}
      empty={
        <EmptyState icon={Send} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('browse')} href="/jobs" />
        </EmptyState>
      }
    />
  );
}
