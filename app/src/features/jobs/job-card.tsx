import { formatAge } from '@portal/domain/dates';
import { formatJobLocation, JOB_STATUSES, JOB_TYPES, WORK_MODES } from '@portal/domain/jobs';
import { formatSalary, hasSalary } from '@portal/domain/salary';
import { memo, type ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { CompanyName } from '@/features/companies/company-name';
import { FavouriteButton } from '@/features/favourites/favourite-button';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { MutedText, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const useStrings = createStringsHook('jobCard', { commission: 'Plus commission' });

export type JobSummary = Outputs['jobs']['feed']['items'][number];

export function JobBadges({ job }: { job: JobSummary }): ReactNode {
  const t = useStrings();
  return (
    <>
      {job.status !== 'open' && <Badge label={JOB_STATUSES.getLabel(job.status)} tone="warning" />}
      <Badge label={JOB_TYPES.getLabel(job.jobType)} />
      {job.workMode !== 'onsite' && <Badge label={WORK_MODES.getLabel(job.workMode)} />}
      {job.hasCommission && <Badge label={t('commission')} />}
    </>
  );
}

interface JobCardProps {
  job: JobSummary;
  isSelected?: boolean;
  /** Replaces navigation, for a list that shows the job beside itself. */
  onSelect?: (jobId: string) => void;
  badge?: ReactNode;
}

export const JobCard = memo(function JobCard({
  job,
  isSelected,
  onSelect,
  badge,
}: JobCardProps): ReactNode {
  const colors = useColors();
  const isClosed = job.status === 'closed';
  const color = isClosed ? 'textMuted' : 'text';
  return (
    <LinkCard
      href={`/jobs/${job.id}`}
      onSelect={onSelect && (() => onSelect(job.id))}
      isSelected={isSelected}
      style={isClosed && { backgroundColor: colors.background }}
      avatar={<Avatar name={job.companyName} logoKey={job.logoKey} />}
      action={<FavouriteButton jobId={job.id} title={job.title} />}
      footer={
        <>
          {hasSalary(job) ? (
            <Text weight="bold" color={color}>
              {formatSalary(job)}
            </Text>
          ) : (
            <MutedText>{formatSalary(job)}</MutedText>
          )}
          <Row wrap gap={4}>
            {badge}
            <JobBadges job={job} />
            {job.publishedAt !== null && (
              <MutedText size="caption" style={{ marginLeft: 'auto' }}>
                {formatAge(job.publishedAt, new Date())}
              </MutedText>
            )}
          </Row>
        </>
      }
    >
      <Text weight="bold" color={color} numberOfLines={2}>
        {job.title}
      </Text>
      <CompanyName name={job.companyName} isVerified={job.isVerified} />
      <MutedText numberOfLines={1}>{formatJobLocation(job)}</MutedText>
    </LinkCard>
  );
});
