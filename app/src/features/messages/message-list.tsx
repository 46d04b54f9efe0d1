import { formatDate, getLagosDate } from '@portal/domain/dates';
import { PAGE_SIZE } from '@portal/domain/limits';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { getItems } from '@/api/paging';
import { ReportSheet } from '@/features/trust/report-sheet';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Stack } from '@/ui/layout';
import type { PagedQuery } from '@/ui/paged-list';
import { QueryPlaceholder } from '@/ui/query-view';
import { ScreenBody } from '@/ui/screen';
import { MutedText } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { MessageBubble } from './message-bubble';
import type { Message, Thread } from './use-thread';

const useStrings = createStringsHook('messageList', {
  messages: 'Messages in this conversation',
  today: 'Today',
  showOlder: 'Show older messages',
  emptyTitle: 'No messages yet',
  emptyApplication: 'Write to {{name}} about this application.',
  emptyOutreach:
    'Say who you are, the job and the pay. You can send one message until {{name}} answers.',
});

/** Shows the date above the first message of each day. */
function DayLabel({ message, previous }: { message: Message; previous?: Message }): ReactNode {
  const t = useStrings();
  const date = getLagosDate(message.sentAt);
  if (previous && getLagosDate(previous.sentAt) === date) return null;
  return (
    <MutedText size="caption" weight="medium" align="center" style={styles.dayLabel}>
      {date === getLagosDate(new Date()) ? t('today') : formatDate(date)}
    </MutedText>
  );
}

function InvertedList({ query }: { query: PagedQuery<Message> }): ReactNode {
  const t = useStrings();
  const listRef = useRef<FlatList<Message>>(null);
  const [reportedId, setReportedId] = useState<string>();
  const messages = getItems(query.data);
  const justSentId = messages[0]?.isMine ? messages[0].id : undefined;

  useEffect(() => {
    if (justSentId) listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [justSentId]);

  function loadOlderMessages(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <>
      <FlatList
        ref={listRef}
        inverted
        role="log"
        aria-label={t('messages')}
        tabIndex={0}
        data={messages}
        keyExtractor={(message) => message.id}
        renderItem={({ item, index }) => (
          <Stack>
            <DayLabel message={item} previous={messages[index + 1]} />
            <MessageBubble message={item} onReport={setReportedId} />
          </Stack>
        )}
        initialNumToRender={PAGE_SIZE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onEndReached={query.isFetchNextPageError ? undefined : loadOlderMessages}
        onEndReachedThreshold={0.5}
        ListFooterComponent={
          query.hasNextPage ? (
            <Button
              label={t('showOlder')}
              variant="quiet"
              requiresNetwork
              isLoading={query.isFetchingNextPage}
              onPress={loadOlderMessages}
            />
          ) : null
        }
      />
      {reportedId !== undefined && (
        <ReportSheet
          target="message"
          targetId={reportedId}
          onClose={() => setReportedId(undefined)}
        />
      )}
    </>
  );
}

/** A thread's messages, with the newest at the bottom. Scrolling up loads older ones. */
export function MessageList({
  query,
  thread,
}: {
  query: PagedQuery<Message>;
  thread: Thread;
}): ReactNode {
  const t = useStrings();
  const emptyMessage = t(thread.applicationId ? 'emptyApplication' : 'emptyOutreach', {
    name: thread.counterpart.name,
  });
  return (
    <Stack fill style={{ backgroundColor: useColors().surface }}>
      {getItems(query.data).length > 0 ? (
        <InvertedList query={query} />
      ) : (
        <ScreenBody>
          {query.data ? (
            <EmptyState icon={MessageSquare} title={t('emptyTitle')} message={emptyMessage} />
          ) : (
            <QueryPlaceholder query={query} />
          )}
        </ScreenBody>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { padding: 16, gap: 8 },
  dayLabel: { paddingTop: 8, paddingBottom: 12 },
});
