import { APPLY_REFUSALS } from '@portal/domain/applications';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { getSignInHref } from '@/features/auth/pending-sign-in';
import { useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ApplySheet } from './apply-sheet';

const useStrings = createStringsHook('applyButton', { apply: 'Apply', applied: 'Applied' });

/** The sheet is open while the URL has `action=apply`, so it survives sign-up and the resume editor. */
export function ApplyButton({ job }: { job: Outputs['jobs']['get'] }): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const isFocused = useIsFocused();
  const { action } = useLocalSearchParams<{ action?: string }>();
  const isSetUp = account !== null && account.name !== '';
  const openSheet = (): void => router.setParams({ action: 'apply' });

  function renderButton(): ReactNode {
    if (job.applyRefusal === 'alreadyApplied')
      return <Button label={t('applied')} icon={Check} variant="secondary" onPress={openSheet} />;
    if (!isSetUp)
      return (
        <Button
          label={t('apply')}
          requiresNetwork
          onPress={() => router.push(getSignInHref(`/jobs/${job.id}?action=apply`))}
        />
      );
    return <Button label={t('apply')} onPress={openSheet} />;
  }

  return (
    <>
      {job.applyRefusal && job.applyRefusal !== 'alreadyApplied' ? (
        <Banner message={APPLY_REFUSALS.getLabel(job.applyRefusal)} />
      ) : (
        <ButtonRow>{renderButton()}</ButtonRow>
      )}
      {action === 'apply' && isSetUp && isFocused && (
        <ApplySheet job={job} onClose={() => router.setParams({ action: undefined })} />
      )}
    </>
  );
}
