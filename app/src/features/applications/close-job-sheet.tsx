import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { ConfirmSheet } from '@/ui/confirm-sheet';

const useStrings = createStringsHook('closeJob', {
  title: 'Close this job?',
  message: 'It will leave the job lists and stop taking applications. You can reopen it later.',
  confirm: 'Close job',
});

export function CloseJobSheet({
  jobId,
  onClose,
}: {
  jobId: string;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      onConfirm={() => api.jobs.close.mutate({ id: jobId })}
      onClose={onClose}
    />
  );
}
