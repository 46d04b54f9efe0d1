import type { ThreadKey } from '@portal/domain/messages';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Card, Divider, Row, Stack, useCardStyle } from '@/ui/layout';
import { getVisibleData, QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Heading } from '@/ui/text';
import { useIsDesktop } from '@/ui/theme';
import { Composer, getDraftName } from './composer';
import { MessageList } from './message-list';
import { ThreadMenu } from './thread-menu';
import { ThreadSummary } from './thread-summary';
import { useThread, type ThreadQueries } from './use-thread';

const useStrings = createStringsHook('threadLayouts', { title: 'Conversation' });

interface ThreadProps {
  threadKey: ThreadKey;
}

function ThreadBody({
  threadKey,
  threadQuery,
  messagesQuery,
}: ThreadProps & ThreadQueries): ReactNode {
  return (
    <QueryView query={threadQuery}>
      {(thread) => (
        <>
          <ThreadSummary thread={thread} />
          <Divider />
          <MessageList query={messagesQuery} thread={thread} />
          <Divider />
          <Composer key={getDraftName(thread)} thread={thread} threadKey={threadKey} />
        </>
      )}
    </QueryView>
  );
}

/** A thread as a screen of its own. */
export function ThreadPage({ threadKey }: ThreadProps): ReactNode {
  const t = useStrings();
  const queries = useThread(threadKey);
  const thread = getVisibleData(queries.threadQuery);
  const isDesktop = useIsDesktop();
  const cardStyle = useCardStyle();
  return (
    <Screen
      title={thread?.counterpart.name ?? t('title')}
      parentHref="/messages"
      actions={thread && <ThreadMenu thread={thread} />}
    >
      <Stack fill style={isDesktop && [cardStyle, styles.pane, styles.page]}>
        <ThreadBody threadKey={threadKey} {...queries} />
      </Stack>
    </Screen>
  );
}

/** A thread beside the list of threads. */
export function ThreadPane({ threadKey }: ThreadProps): ReactNode {
  const queries = useThread(threadKey);
  const thread = getVisibleData(queries.threadQuery);
  return (
    <Card fill gap={0} style={styles.pane}>
      {thread && (
        <Row gap={12} style={styles.paneHeader}>
          <Avatar
            {...thread.counterpart}
            shape={thread.viewerRole === 'seeker' ? 'square' : 'circle'}
          />
          <Heading fill numberOfLines={1}>
            {thread.counterpart.name}
          </Heading>
          <ThreadMenu thread={thread} />
        </Row>
      )}
      <ThreadBody threadKey={threadKey} {...queries} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pane: { margin: 16, marginTop: 8, padding: 0, overflow: 'hidden' },
  page: { paddingTop: 8 },
  paneHeader: { paddingLeft: 16, paddingRight: 8, paddingTop: 12, paddingBottom: 8 },
});
