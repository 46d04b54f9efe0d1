import { REPORT_TARGETS } from '@portal/domain/trust';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import type { ReactNode } from 'react';
import { getSignInHref } from '@/features/auth/pending-sign-in';
import { useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ReportSheet } from './report-sheet';

const useStrings = createStringsHook('reportButton', { label: 'Report this {{target}}' });

const SCREEN_PATHS = { job: '/jobs', company: '/companies' };

/** The sheet is open while the URL has `action=report`, so a guest returns to it from sign-in. */
export function ReportButton({
  target,
  targetId,
}: {
  target: 'job' | 'company';
  targetId: string;
}): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const isFocused = useIsFocused();
  const { action } = useLocalSearchParams<{ action?: string }>();
  return (
    <>
      <Button
        label={t('label', { target: REPORT_TARGETS.getLabel(target) })}
        icon={Flag}
        variant="quiet"
        requiresNetwork
        onPress={() =>
          account
            ? router.setParams({ action: 'report' })
            : router.push(getSignInHref(`${SCREEN_PATHS[target]}/${targetId}?action=report`))
        }
      />
      {action === 'report' && account !== null && isFocused && (
        <ReportSheet
          target={target}
          targetId={targetId}
          onClose={() => router.setParams({ action: undefined })}
        />
      )}
    </>
  );
}
