import type { JobStatus } from '@portal/domain/jobs';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import Lock from 'lucide-react-native/icons/lock';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { CloseJobSheet } from '@/features/desk/close-job-sheet';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('jobMenu', {
  actions: 'Actions for {{title}}',
  view: 'View advert',
  statistics: 'Chart',
  edit: 'Edit',
  duplicate: 'Duplicate',
  close: 'Close job',
  reopen: 'Reopen',
  reopened: 'The job is open again',
});

interface JobMenuProps {
  id: string;
  title: string;
  status: JobStatus;
}

/** What a job's owner can do to it. */
export function JobMenu({ id, title, status }: JobMenuProps): ReactNode {
  const t = useStrings();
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
          status !== 'draft' && {
            label: t('statistics'),
            icon: ChartColumn,
            isAvailableOffline: true,
            onPress: () => router.push(`/employer/jobs/${id}/statistics`),
          },
          { label: t('duplicate'), icon: Copy, onPress: () => duplicate.mutate({ id }) },
          status === 'closed' && {
            label: t('reopen'),
            icon: RotateCcw,
            onPress: () => reopen.mutate({ id }),
          },
          status === 'open' && {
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
