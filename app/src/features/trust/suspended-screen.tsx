import { useQuery } from '@tanstack/react-query';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen, ScreenBody } from '@/ui/screen';

const useStrings = createStringsHook('suspended', {
  title: 'Your account',
  heading: 'Your account is suspended',
  appeal: 'Write to {{email}}',
  settings: 'Settings',
});

export function SuspendedScreen({ reason }: { reason: string }): ReactNode {
  const t = useStrings();
  const { data: contact } = useQuery(trpc.trust.contact.queryOptions());
  return (
    <Screen title={t('title')}>
      <ScreenBody>
        <EmptyState icon={Lock} title={t('heading')} message={reason}>
          {contact && (
            <Button
              label={t('appeal', contact)}
              variant="secondary"
              href={`mailto:${contact.email}`}
            />
          )}
          <Button label={t('settings')} variant="quiet" href="/settings" />
        </EmptyState>
      </ScreenBody>
    </Screen>
  );
}
