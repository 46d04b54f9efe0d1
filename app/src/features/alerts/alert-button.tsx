import { appendQuery } from '@portal/domain/page-paths';
import { getSearchPath, type SearchFilter } from '@portal/domain/search';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import type { ReactNode } from 'react';
import { getSignInHref } from '@/features/auth/pending-sign-in';
import { useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { FrequencySheet } from './frequency-sheet';

const useStrings = createStringsHook('alertButton', { label: 'Alert me' });

/** Saves the search screen's filter as an alert. A guest signs up and returns to the open sheet. */
export function AlertButton({ filter }: { filter: SearchFilter }): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const isSeeker = account?.role === 'seeker';
  const isFocused = useIsFocused();
  const { action } = useLocalSearchParams<{ action?: string }>();
  if (account?.role === 'employer') return null;

  function openSheet(): void {
    if (isSeeker) router.setParams({ action: 'alert' });
    else router.push(getSignInHref(appendQuery(getSearchPath(filter), { action: 'alert' })));
  }

  return (
    <>
      <Button
        label={t('label')}
        icon={BellPlus}
        variant="quiet"
        requiresNetwork
        onPress={openSheet}
      />
      {action === 'alert' && isSeeker && isFocused && (
        <FrequencySheet criteria={filter} onClose={() => router.setParams({ action: undefined })} />
      )}
    </>
  );
}
