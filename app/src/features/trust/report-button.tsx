import { REPORT_TARGETS } from '@portal/domain/trust';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactNode } from 'react';
import { getSignInHref } from '@/features/auth/pending-sign-in';
import { useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ReportSheet } from './report-sheet';

const useStrings = createStringsHook('reportButton', { label: 'Report this {{target}}' });

const SCREEN_PATHS = { job: '/jobs', company: '/companies' };

export function ReportButton({
  target,
  targetId,
}: {
  target: 'job' | 'company';
  targetId: string;
}): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const [isOpen, setIsOpen] = useState(false);
  // A guest who chose Report returns from sign-in with `action=report`.
  const { action, id } = useLocalSearchParams<{ action?: string; id?: string }>();
  const isResumed = account !== null && action === 'report' && id === targetId;

  function closeSheet(): void {
    setIsOpen(false);
    if (isResumed) router.setParams({ action: undefined });
  }

  return (
    <>
      <Button
        label={t('label', { target: REPORT_TARGETS.getLabel(target) })}
        icon={Flag}
        variant="quiet"
        requiresNetwork
        onPress={() =>
          account
            ? setIsOpen(true)
            : router.push(getSignInHref(`${SCREEN_PATHS[target]}/${targetId}?action=report`))
        }
      />
      {(isOpen || isResumed) && (
        <ReportSheet target={target} targetId={targetId} onClose={closeSheet} />
      )}
    </>
  );
}
