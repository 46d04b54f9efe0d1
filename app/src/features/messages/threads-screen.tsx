import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { lazy, Suspense, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { TabScreen } from '@/features/navigation/tab-screen';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { DetailPlaceholder } from '@/ui/detail-placeholder';
import { EmptyState } from '@/ui/empty-state';
import { PagedList } from '@/ui/paged-list';
import { SplitView } from '@/ui/split-view';
import { useIsDesktop } from '@/ui/theme';
import { ThreadCard } from './thread-card';

const ThreadPane = lazy(async () => ({ default: (await import('./thread-layouts')).ThreadPane }));

const useStrings = createStringsHook('threadsScreen', {
  title: 'Messages',
  emptyTitle: 'No messages yet',
  emptySeeker: 'Apply for a job, then write to the employer from your application.',
  emptyEmployer: 'Write to an applicant from their application, or find a candidate.',
  browse: 'Browse jobs',
  findCandidates: 'Find candidates',
  selectTitle: 'Choose a conversation',
  selectMessage: 'Its messages will show here.',
});

// No thread is selected by default, because showing a thread marks it as read.
function SelectedThread({ conversationId }: { conversationId?: string }): ReactNode {
  const t = useStrings();
  if (!conversationId)
    return (
      <DetailPlaceholder
        icon={MessageSquare}
        title={t('selectTitle')}
        message={t('selectMessage')}
      />
    );
  return (
    <Suspense>
      <ThreadPane key={conversationId} threadKey={{ conversationId }} />
    </Suspense>
  );
}

export const ThreadsScreen = guardScreen('user', function ThreadsScreen({ account }) {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const { thread: selectedId } = useLocalSearchParams<{ thread?: string }>();
  const query = useInfiniteQuery(trpc.messages.threads.infiniteQueryOptions({}, PAGING));
  const isEmployer = account.role === 'employer';
  const hasThreads = getItems(query.data).length > 0;

  return (
    <TabScreen title={t('title')} width="wide">
      <SplitView detail={hasThreads && <SelectedThread conversationId={selectedId} />}>
        <PagedList
          query={query}
          renderItem={(thread) => (
            <ThreadCard
              thread={thread}
              viewerRole={account.role}
              isSelected={isDesktop && thread.id === selectedId}
              onSelect={isDesktop ? () => router.setParams({ thread: thread.id }) : undefined}
            />
          )}
          empty={
            <EmptyState
              icon={MessageSquare}
              title={t('emptyTitle')}
              message={t(isEmployer ? 'emptyEmployer' : 'emptySeeker')}
            >
              <Button
                label={t(isEmployer ? 'findCandidates' : 'browse')}
                href={isEmployer ? '/candidates' : '/jobs'}
              />
            </EmptyState>
          }
        />
      </SplitView>
    </TabScreen>
  );
});
