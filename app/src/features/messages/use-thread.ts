import { PAGE_SIZE } from '@portal/domain/limits';
import type { ThreadKey } from '@portal/domain/messages';
import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { api, SKIP_INVALIDATION, trpc, type Outputs } from '@/api/client';
import { useIsOnline } from '@/api/connectivity';
import { invalidateTopics } from '@/api/invalidation';
import { getItems, limitPages, PAGING, type Page } from '@/api/paging';
import { queryClient } from '@/api/query-client';
import type { PagedQuery } from '@/ui/paged-list';

export type Thread = Outputs['messages']['thread'];
export type Message = Outputs['messages']['list']['items'][number];

export interface ThreadQueries {
  threadQuery: UseQueryResult<Thread, unknown>;
  messagesQuery: PagedQuery<Message>;
}

function subscribeToAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener('change', onChange);
  return () => subscription.remove();
}

/** Marks the received `messages` as read, but only while the user can see the screen. */
function useMarkRead(conversationId: string | null | undefined, messages: Message[]): void {
  const appState = useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
  const isVisible = useIsFocused() && appState !== 'background';
  const isOnline = useIsOnline();
  const upToId = messages.find((message) => !message.isMine && message.readAt === null)?.id;

  useEffect(() => {
    if (!conversationId || !upToId || !isVisible || !isOnline) return;
    // After a failure the messages stay unread, and the next visit marks them.
    api.messages.markRead.mutate({ conversationId, upToId }, SKIP_INVALIDATION).then(
      () => invalidateTopics(['messages.threads', 'messages.unreadCount', 'notices']),
      () => undefined,
    );
  }, [conversationId, upToId, isVisible, isOnline]);
}

/** Returns the cached messages after `cursor`. A page with an unread message can still change. */
function findCachedPage(threadKey: ThreadKey, cursor: string): Page<Message> | undefined {
  const data = queryClient.getQueryData(trpc.messages.list.infiniteQueryKey(threadKey));
  const messages = getItems(data);
  const cursorIndex = messages.findIndex(({ id }) => id === cursor);
  const items = messages.slice(cursorIndex + 1, cursorIndex + 1 + PAGE_SIZE);
  const lastItem = items[items.length - 1];
  if (cursorIndex === -1 || !lastItem || items.some(({ readAt }) => readAt === null))
    return undefined;
  const isThreadStart =
    lastItem === messages[messages.length - 1] && data?.pages.some((page) => !page.nextCursor);
  return { items, nextCursor: isThreadStart ? null : lastItem.id };
}

/** Deleting an account deletes its messages from every page, and makes the thread refuse new ones. */
async function canReuseCachedPages(threadKey: ThreadKey): Promise<boolean> {
  // This joins the thread's refetch, which the same live event has started.
  const thread = await queryClient.fetchQuery(trpc.messages.thread.queryOptions(threadKey));
  return thread.sendRefusal === null;
}

/** Each new message refetches every loaded page, so the older pages come from the cache. */
async function fetchMessagePage(
  threadKey: ThreadKey,
  cursor: string | null | undefined,
): Promise<Page<Message>> {
  const cachedPage = cursor ? findCachedPage(threadKey, cursor) : undefined;
  if (cachedPage && (await canReuseCachedPages(threadKey))) return cachedPage;
  return api.messages.list.query({ ...threadKey, cursor });
}

/** A closed thread keeps only its newest page, so its older messages are fetched anew next time. */
function useTrimOnClose({ conversationId, applicationId, seekerId }: ThreadKey): void {
  useEffect(() => {
    const queryKey = trpc.messages.list.infiniteQueryKey({
      conversationId,
      applicationId,
      seekerId,
    });
    return () => {
      queryClient.setQueryData(queryKey, (data) => data && limitPages(data, 1));
    };
  }, [conversationId, applicationId, seekerId]);
}

/** Loads a thread and its messages in one request, and marks them as read. */
export function useThread(threadKey: ThreadKey): ThreadQueries {
  const refetchOnMount = 'always';
  const threadQuery = useQuery(trpc.messages.thread.queryOptions(threadKey, { refetchOnMount }));
  const messagesQuery = useInfiniteQuery({
    ...trpc.messages.list.infiniteQueryOptions(threadKey, { ...PAGING, refetchOnMount }),
    queryFn: ({ pageParam }) => fetchMessagePage(threadKey, pageParam),
  });
  useMarkRead(threadQuery.data?.conversationId, getItems(messagesQuery.data));
  useTrimOnClose(threadKey);
  return { threadQuery, messagesQuery };
}

/** Shows a message that the server has accepted, without waiting for the refetch. */
export function addMessageToCache(threadKey: ThreadKey, message: Message): void {
  queryClient.setQueryData(trpc.messages.list.infiniteQueryKey(threadKey), (data) => {
    if (!data || getItems(data).some(({ id }) => id === message.id)) return data;
    const pages = data.pages.map((page, index) =>
      index === 0 ? { ...page, items: [message, ...page.items] } : page,
    );
    return { ...data, pages };
  });
}
