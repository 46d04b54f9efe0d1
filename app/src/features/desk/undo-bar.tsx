import { RADII } from '@portal/domain/design-tokens';
import { formatInteger } from '@portal/domain/numbers';
import { useIsMutating, useMutation } from '@tanstack/react-query';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { useShortcuts } from '@/platform/keyboard';
import { Button } from '@/ui/button';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { showToast } from '@/ui/toast';
import { useAnnouncement } from '@/ui/use-announcement';
import { invalidateApplicants, type Summary, type SummaryQuery } from './desk-data';

const useStrings = createStringsHook('undoBar', {
  rejected_one: 'Rejected {{name}}',
  rejected_other: 'Rejected {{total}} applicants',
  deletedUser: 'Deleted user',
  countdown: 'We will tell them in {{seconds}} s',
  undo: 'Undo',
  undone: 'Rejection undone. Nobody was told.',
});

function useRemainingSeconds(endTime: number): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (now >= endTime) return;
    const timer = setTimeout(() => setNow(Date.now()), 1_000);
    return () => clearTimeout(timer);
  }, [now, endTime]);
  return Math.floor((endTime - now) / 1_000);
}

interface UndoProps {
  jobId: string;
  hasShortcut?: boolean;
}

function PendingRejection({
  jobId,
  hasShortcut = false,
  batch: { batchId, count, fullName },
  endTime,
}: UndoProps & { batch: Summary['rejectionBatches'][number]; endTime: number }): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const seconds = useRemainingSeconds(endTime);
  const undo = useMutation(
    trpc.desk.undoRejections.mutationOptions({
      onSuccess: () => showToast(t('undone')),
      onSettled: invalidateApplicants,
    }),
  );
  const canUndo = seconds > 0 && !undo.isSuccess;
  const undoBatch = (): void => undo.mutate({ jobId, batchId });
  useShortcuts([{ key: 'u', onPress: undoBatch }], hasShortcut && canUndo);
  const message = t('rejected', {
    count,
    total: formatInteger(count),
    name: fullName ?? t('deletedUser'),
  });
  useAnnouncement(canUndo ? message : undefined);

  if (!canUndo) return null;
  return (
    <Row
      padding={12}
      style={{
        margin: 16,
        marginTop: 8,
        borderRadius: RADII.card,
        backgroundColor: colors.warningSoft,
      }}
    >
      <Stack fill>
        <Text role="alert" size="small" weight="bold" color="warning" numberOfLines={2}>
          {message}
        </Text>
        <Text size="small" color="warning">
          {t('countdown', { seconds })}
        </Text>
      </Stack>
      <Button
        label={t('undo')}
        icon={Undo}
        variant="secondary"
        requiresNetwork
        isLoading={undo.isPending}
        onPress={undoBatch}
      />
    </Row>
  );
}

/** Shows the job's latest rejection while it can be undone. Undoing it reveals the previous one. */
export function UndoBar({
  jobId,
  hasShortcut,
  summaryQuery,
}: UndoProps & { summaryQuery: SummaryQuery }): ReactNode {
  // Until a new rejection is saved and fetched, the key would undo the previous one.
  const isCurrent = useIsMutating() === 0 && !summaryQuery.isFetching;
  const batch = summaryQuery.data?.rejectionBatches[0];
  if (!batch) return null;
  const endTime = summaryQuery.dataUpdatedAt + batch.remainingMs;
  return (
    <PendingRejection
      key={batch.batchId}
      jobId={jobId}
      hasShortcut={hasShortcut && isCurrent}
      batch={batch}
      endTime={endTime}
    />
  );
}
