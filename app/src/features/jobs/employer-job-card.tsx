import { formatDate } from '@portal/domain/dates';
import { formatJobLocation, JOB_STATUSES, type JobStatus } from '@portal/domain/jobs';
import { formatInteger } from '@portal/domain/numbers';
import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { ModerationBanner } from '@/features/trust/moderation-banner';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { joinDetails, MutedText, Text } from '@/ui/text';
import { useIsDesktop, type Tone } from '@/ui/theme';
import { JobMenu } from './job-menu';

const useStrings = createStringsHook('employerJobCard', {
  untitled: 'Untitled job',
  hidden: 'Hidden',
  posted: 'Posted {{date}}',
  deadline: 'Deadline {{date}}',
  applicants_one: '1 applicant',
  applicants_other: '{{total}} applicants',
  unanswered: '{{total}} waiting for your answer',
  views_one: '1 view',
  views_other: '{{total}} views',
});

const STATUS_TONES: Record<JobStatus, Tone> = {
  open: 'success',
  draft: 'warning',
  closed: 'neutral',
};

type EmployerJob = Outputs['jobs']['mine']['items'][number];

export function EmployerJobCard({ job }: { job: EmployerJob }): ReactNode {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const title = job.title || t('untitled');
  const needsEditing =
    job.status === 'draft' || (job.moderation === 'held_by_screening' && job.applicantCount === 0);
  const columnStyle = isDesktop && { minWidth: 128 };
  const figures = (
    <Row wrap gap={12}>
      <Row style={isDesktop && { minWidth: 80 }}>
        {job.moderation ? (
          <Badge label={t('hidden')} tone="danger" />
        ) : (
          <Badge label={JOB_STATUSES.getLabel(job.status)} tone={STATUS_TONES[job.status]} />
        )}
      </Row>
      <Row gap={4} style={columnStyle}>
        <Icon source={Users} size={16} />
        <Text size="small" weight="bold">
          {t('applicants', { count: job.applicantCount, total: formatInteger(job.applicantCount) })}
        </Text>
      </Row>
      <Row gap={4} style={columnStyle}>
        <Icon source={Eye} size={16} />
        <MutedText>
          {t('views', { count: job.viewCount, total: formatInteger(job.viewCount) })}
        </MutedText>
      </Row>
    </Row>
  );
  return (
    <LinkCard
      href={`/employer/jobs/${job.id}/${needsEditing ? 'edit' : 'applicants'}`}
      action={<JobMenu id={job.id} title={title} status={job.status} />}
      footer={
        <>
          {!isDesktop && figures}
          <ModerationBanner job={job} />
        </>
      }
    >
      <Row gap={16}>
        <Stack fill>
          <Text weight="bold" numberOfLines={2}>
            {title}
          </Text>
          <MutedText>
            {joinDetails([
              formatJobLocation(job),
              job.publishedAt && t('posted', { date: formatDate(job.publishedAt) }),
              job.deadline && t('deadline', { date: formatDate(job.deadline) }),
            ])}
          </MutedText>
          {job.unansweredCount > 0 && (
            <Text size="small" weight="medium" color="warning">
              {t('unanswered', { total: formatInteger(job.unansweredCount) })}
            </Text>
          )}
        </Stack>
        {isDesktop && figures}
      </Row>
    </LinkCard>
  );
}
