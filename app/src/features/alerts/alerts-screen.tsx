import { ALERT_FREQUENCIES } from '@portal/domain/alerts';
import { getSearchPath } from '@portal/domain/search';
import { formatFilter } from '@portal/domain/search-labels';
import { useInfiniteQuery } from '@tanstack/react-query';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Clock from 'lucide-react-native/icons/clock';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { api, trpc, type Outputs } from '@/api/client';
import { PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { EmptyState } from '@/ui/empty-state';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { MutedText, Text } from '@/ui/text';
import { FrequencySheet } from './frequency-sheet';

const useStrings = createStringsHook('alerts', {
  title: 'Job alerts',
  create: 'New alert',
  emptyTitle: 'No alerts yet',
  emptyMessage: 'Search for the work you want, then tap “Alert me”. We will send you new matches.',
  search: 'Search jobs',
  actions: 'Options for {{name}}',
  changeFrequency: 'Change how often',
  delete: 'Delete',
  deleteTitle: 'Delete this alert?',
  deleteMessage: 'You will stop getting new jobs for {{name}}.',
});

function AlertCard({ alert }: { alert: Outputs['alerts']['save'] }): ReactNode {
  const t = useStrings();
  const [openSheet, setOpenSheet] = useState<'frequency' | 'delete'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  const name = formatFilter(alert.criteria);
  return (
    <>
      <LinkCard
        href={getSearchPath({ ...alert.criteria, sort: 'newest' })}
        action={
          <ActionMenu
            label={t('actions', { name })}
            title={name}
            actions={[
              {
                label: t('changeFrequency'),
                icon: Clock,
                onPress: () => setOpenSheet('frequency'),
              },
              {
                label: t('delete'),
                icon: Trash,
                isDestructive: true,
                onPress: () => setOpenSheet('delete'),
              },
            ]}
          />
        }
      >
        <Text weight="bold">{name}</Text>
        <MutedText>{ALERT_FREQUENCIES.getLabel(alert.frequency)}</MutedText>
      </LinkCard>
      {openSheet === 'frequency' && (
        <FrequencySheet
          criteria={alert.criteria}
          initialFrequency={alert.frequency}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteMessage', { name })}
          confirmLabel={t('delete')}
          isDestructive
          onConfirm={() => api.alerts.delete.mutate({ id: alert.id })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export const AlertsScreen = guardScreen('seeker', function AlertsScreen(): ReactNode {
  const t = useStrings();
  const query = useInfiniteQuery(trpc.alerts.list.infiniteQueryOptions({}, PAGING));
  return (
    <Screen
      title={t('title')}
      parentHref="/search"
      actions={<Button label={t('create')} variant="quiet" href="/search" />}
    >
      <PagedList
        query={query}
        renderItem={(alert) => <AlertCard alert={alert} />}
        empty={
          <EmptyState icon={BellPlus} title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button label={t('search')} href="/search" />
          </EmptyState>
        }
      />
    </Screen>
  );
});
