import '@/platform/polyfills';
import '@/i18n';
import { useIsRestoring } from '@tanstack/react-query';
import { Stack as NavigationStack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { watchAppState, watchConnectivity } from '@/api/connectivity';
import { startLiveConnection } from '@/api/live-connection';
import { QueryProvider } from '@/api/query-provider';
import { clearSession, useAccountQuery, watchAccountChanges } from '@/features/auth/session';
import { usePushNotifications } from '@/features/notices/push';
import { useResumeSync } from '@/features/resumes/draft-sync';
import { registerServiceWorker } from '@/platform/service-worker';
import { watchSpaceKey } from '@/platform/space-key';
import { Row, Stack } from '@/ui/layout';
import { useColors, useIsDesktop } from '@/ui/theme';
import { ToastHost } from '@/ui/toast';
import { FailedScreen } from './error-screens';
import { OfflineData } from './offline-data';
import { Sidebar } from './sidebar';

function AppShell(): ReactNode {
  const colors = useColors();
  const isDesktop = useIsDesktop();
  const isRestoring = useIsRestoring();
  const { data: account } = useAccountQuery();
  const accountId = account?.id;
  const isAccountKnown = !isRestoring && account !== undefined;

  useEffect(() => registerServiceWorker(), []);
  useEffect(() => watchConnectivity(), []);
  useEffect(() => watchAppState(), []);
  useEffect(() => watchAccountChanges(), []);
  useEffect(() => watchSpaceKey(), []);
  // A socket is authenticated when it opens, so each account needs a new one.
  useEffect(() => {
    if (!isAccountKnown) return;
    return startLiveConnection(() => {
      if (accountId) void clearSession(accountId);
    });
  }, [isAccountKnown, accountId]);
  useResumeSync(accountId);
  usePushNotifications(accountId);

  return (
    <Row fill gap={0} align="stretch" style={{ backgroundColor: colors.background }}>
      {account?.role === 'seeker' && <OfflineData />}
      {isDesktop && <Sidebar />}
      <Stack fill>
        <NavigationStack
          unstable_screenErrorBoundary={FailedScreen}
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        />
      </Stack>
    </Row>
  );
}

export function RootLayout(): ReactNode {
  return (
    <QueryProvider>
      <StatusBar style="auto" />
      <AppShell />
      <ToastHost />
    </QueryProvider>
  );
}
