import { reloadAppAsync } from 'expo';
import { useIsFocused } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect, type ReactNode } from 'react';
import { useIsOnline } from '@/api/connectivity';
import { createStringsHook } from '@/i18n';
import { reloadIfChunkMissed } from '@/platform/service-worker';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { useColors } from '@/ui/theme';

const useStrings = createStringsHook('errorScreens', {
  notFound: 'Page not found',
  notFoundTitle: 'There is nothing here',
  notFoundMessage: 'The link may be old or mistyped.',
  browseJobs: 'Browse jobs',
  failed: 'Something went wrong',
  crashTitle: 'This screen did not open',
  crashMessage: 'Check your connection, then reload. Your drafts are safe.',
  reload: 'Reload',
});

export function NotFoundScreen(): ReactNode {
  const t = useStrings();
  return (
    <Screen title={t('notFound')} parentHref="/start">
      <EmptyState icon={CircleAlert} title={t('notFoundTitle')} message={t('notFoundMessage')}>
        <Button label={t('browseJobs')} href="/jobs" />
      </EmptyState>
    </Screen>
  );
}

export function CrashScreen(): ReactNode {
  const t = useStrings();
  return (
    <Stack fill justify="center" style={{ backgroundColor: useColors().background }}>
      <EmptyState icon={CircleAlert} title={t('crashTitle')} message={t('crashMessage')}>
        <Button label={t('reload')} onPress={() => void reloadAppAsync()} />
      </EmptyState>
    </Stack>
  );
}

/** Replaces one screen that threw or whose code did not load. The other screens stay usable. */
export function FailedScreen(): ReactNode {
  const t = useStrings();
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isFocused && isOnline) reloadIfChunkMissed();
  }, [isFocused, isOnline]);

  return (
    <Screen title={t('failed')} parentHref="/start">
      <CrashScreen />
    </Screen>
  );
}
