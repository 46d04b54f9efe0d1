import { formatDate } from '@portal/domain/dates';
import { formatJobLocation, JOB_STATUSES, type JobStatus } from '@portal/domain/jobs';
import { formatInteger } from '@portal/domain/numbers';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Users from 'lucide-react-native/icons/users';
import { useState, type ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { CloseJobSheet } from '@/features/desk/close-job-sheet';
import { ModerationBanner } from '@/features/trust/moderation-banner';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { Badge } from '@/ui/badge';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { joinDetails, MutedText, Text } from '@/ui/text';
import { useIsDesktop, type Tone } from '@/ui/theme';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('employerJobCard', {
  untitled: 'Untitled job',
  hidden: 'Hidden',
  posted: 'Posted {{date}}',
  deadline: 'Deadline {{date}}',
  applicants_one: '1 applicant',
  applicants_other: '{{count}} applicants',
  unanswered: '{{count}} waiting for your answer',
  views_one: '1 view',
  views_other: '{{total}} views',
  actions: 'Actions for {{title}}',
  view: 'View advert',
  statistics: 'Chart',
  edit: 'Edit',
  duplicate: 'Duplicate',
  close: 'Close job',
  reopen: 'Reopen',
  reopened: 'The job is open again',
});

const STATUS_TONES: Record<JobStatus, Tone> = {
  open: 'success',
  draft: 'warning',
  closed: 'neutral',
};

type EmployerJob = Outputs['jobs']['mine']['items'][number];

function JobMenu({ job, title }: { job: EmployerJob; title: string }): ReactNode {
  const t = useStrings();
  const { id } = job;
  const [isClosing, setIsClosing] = useState(false);
  const reopen = useMutation(
    trpc.jobs.reopen.mutationOptions({ onSuccess: () => showToast(t('reopened')) }),
  );
  const duplicate = useMutation(
    trpc.jobs.duplicate.mutationOptions({
      onSuccess: (copy) => router.push(`/employer/jobs/${copy.id}/edit`),
    }),
  );
  return (
    <>
      <ActionMenu
        label={t('actions', { title })}
        title={title}
        actions={[
          {
            label: t('view'),
            icon: Eye,
            isAvailableOffline: true,
            onPress: () => router.push(`/jobs/${id}`),
          },
          {
            label: t('edit'),
            icon: Pencil,
            isAvailableOffline: true,
            onPress: () => router.push(`/employer/jobs/${id}/edit`),
          },
          job.status !== 'draft' && {
            label: t('statistics'),
            icon: ChartColumn,
            isAvailableOffline: true,
            onPress: () => router.push(`/employer/jobs/${id}/statistics`),
          },
          { label: t('duplicate'), icon: Copy, onPress: () => duplicate.mutate({ id }) },
          job.status === 'closed' && {
            label: t('reopen'),
            icon: RotateCcw,
            onPress: () => reopen.mutate({ id }),
          },
          job.status === 'open' && {
            label: t('close'),
            icon: Lock,
            onPress: () => setIsClosing(true),
          },
        ]}
      />
      {isClosing && <CloseJobSheet jobId={id} onClose={() => setIsClosing(false)} />}
    </>
  );
}

export function EmployerJobCard({ job }: { job: EmployerJob }): ReactNode {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const title = job.title || t('untitled');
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
          {t('applicants', { count: job.applicantCount })}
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
      href={`/employer/jobs/${job.id}/${job.status === 'draft' ? 'edit' : 'applicants'}`}
      action={<JobMenu job={job} title={title} />}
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
              {t('unanswered', { count: job.unansweredCount })}
            </Text>
          )}
        </Stack>
        {isDesktop && figures}
      </Row>
    </LinkCard>
  );
}
