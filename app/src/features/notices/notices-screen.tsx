import { formatAge } from '@portal/domain/dates';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import { useCallback } from 'react';
import { api, SKIP_INVALIDATION, trpc } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { getItems, PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('notices', {
  title: 'Notices',
  unread: 'New',
  emptyTitle: 'No notices yet',
  emptyMessage: 'News about applications and your account will show here.',
});

export const NoticesScreen = guardScreen('user', function NoticesScreen() {
  const t = useStrings();
  const query = useInfiniteQuery(
    trpc.notices.list.infiniteQueryOptions({}, { ...PAGING, refetchOnMount: 'always' }),
  );
  const upToId = getItems(query.data).find((notice) => notice.readAt === null)?.id;

  // The list is not refetched, so that new notices stay marked while the user reads them.
  useFocusEffect(
    useCallback(() => {
      if (!upToId) return;
      // After a failure the notices stay unread, and the next visit marks them.
      api.notices.markRead.mutate({ upToId }, SKIP_INVALIDATION).then(
        () => invalidateTopics(['notices.unreadCount']),
        () => undefined,
      );
    }, [upToId]),
  );

  return (
    <Screen title={t('title')} parentHref="/start">
      <PagedList
        query={query}
        empty={<EmptyState icon={Bell} title={t('emptyTitle')} message={t('emptyMessage')} />}
        renderItem={(notice) => (
          <LinkCard
            href={notice.path}
            footer={
              <Row>
                {notice.readAt === null && <Badge label={t('unread')} tone="success" />}
                <MutedText size="caption">{formatAge(notice.createdAt, new Date())}</MutedText>
              </Row>
            }
          >
            <Text weight="bold" color={notice.category === 'fraud_warning' ? 'danger' : 'text'}>
              {notice.title}
            </Text>
            <Text size="small">{notice.body}</Text>
          </LinkCard>
        )}
      />
    </Screen>
  );
});
