import type { Spacing } from '@portal/domain/design-tokens';
import { PAGE_SIZE } from '@portal/domain/limits';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { getItems, type Page } from '@/api/paging';
import { Stack } from './layout';
import { getVisibleData, QueryPlaceholder } from './query-view';
import { ShowMoreButton } from './show-more-button';

export type PagedQuery<Item> = UseInfiniteQueryResult<InfiniteData<Page<Item>>, unknown>;

export interface PagedListProps<Item> {
  query: PagedQuery<Item>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  /** The space between items. */
  gap?: Spacing;
  ref?: Ref<FlatList<Item>>;
}

/** A virtual list of a paged query, with its loading, empty and error states and pull to refresh. */
export function PagedList<Item extends { id: string }>({
  query,
  renderItem,
  empty,
  header,
  gap = 12,
  ref,
}: PagedListProps<Item>): ReactNode {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const data = getVisibleData(query);

  function refreshList(): void {
    setIsRefreshing(true);
    void query.refetch().finally(() => setIsRefreshing(false));
  }

  function loadNextPage(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <FlatList
      ref={ref}
      data={getItems(data)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={8}
      maxToRenderPerBatch={PAGE_SIZE}
      windowSize={11}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { gap }]}
      refreshing={isRefreshing && !query.isPaused}
      onRefresh={refreshList}
      onEndReached={query.isFetchNextPageError ? undefined : loadNextPage}
      onEndReachedThreshold={0.5}
      ListHeaderComponent={header ? <Stack gap={12}>{header}</Stack> : null}
      ListEmptyComponent={data ? empty : <QueryPlaceholder query={query} />}
      ListFooterComponent={data && query.hasNextPage ? <ShowMoreButton query={query} /> : null}
    />
  );
}

const styles = StyleSheet.create({ content: { padding: 16, paddingTop: 8 } });
