import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen, ScreenBody } from '@/ui/screen';
import { Tabs } from '@/ui/tabs';
import { MutedText } from '@/ui/text';
import { ActionLog } from './action-log';
import { LookUp } from './look-up';
import { NOT_CACHED } from './query-options';
import { QueueItemCard } from './queue-items';

const useStrings = createStringsHook('operatorConsole', {
  title: 'Operator console',
  queue: 'Queue',
  'look-up': 'Look up',
  log: 'Log',
  articles: 'Articles',
  waiting: '{{count}} waiting',
  emptyTitle: 'The queue is empty',
  emptyMessage: 'Reports, held jobs and verification requests will show here.',
});

function Queue(): ReactNode {
  const t = useStrings();
  return (
    <QueryView query={useQuery(trpc.operator.queue.queryOptions(undefined, NOT_CACHED))}>
      {({ items, totalCount }) => (
        <ScreenBody>
          {totalCount > 0 ? (
            <MutedText>{t('waiting', { count: totalCount })}</MutedText>
          ) : (
            <EmptyState icon={ShieldCheck} title={t('emptyTitle')} message={t('emptyMessage')} />
          )}
          {items.map((item) => (
            <QueueItemCard key={`${item.kind}-${item.id}`} item={item} />
          ))}
        </ScreenBody>
      )}
    </QueryView>
  );
}

const SECTIONS = ['queue', 'look-up', 'log'] as const;

export const ConsoleScreen = guardScreen('operator', function ConsoleScreen() {
  const t = useStrings();
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  const section = SECTIONS.find((name) => name === tab) ?? 'queue';
  return (
    <Screen
      title={t('title')}
      parentHref="/jobs"
      actions={
        <Button label={t('articles')} icon={BookOpen} variant="quiet" href="/operator/prep" />
      }
    >
      <Stack style={{ paddingHorizontal: 16, paddingBottom: 4 }}>
        <Tabs
          options={SECTIONS.map((value) => ({ value, label: t(value) }))}
          value={section}
          onChange={(value) => router.setParams({ tab: value })}
        />
      </Stack>
      {section === 'queue' && <Queue />}
      {section === 'look-up' && <LookUp />}
      {section === 'log' && <ActionLog />}
    </Screen>
  );
});
