import type { InfiniteData } from '@tanstack/react-query';

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

/** The second argument of `infiniteQueryOptions` for any list procedure. */
export const PAGING = {
  getNextPageParam: (page: { nextCursor: string | null }): string | null => page.nextCursor,
};

/** As PAGING, for a list that must not reorder while the user reads it. */
export const STABLE_PAGING = {
  ...PAGING,
  meta: { isStableList: true },
  refetchOnReconnect: false,
  refetchOnWindowFocus: false,
};

export function getItems<Item>(data: InfiniteData<Page<Item>> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

/** Drops the pages after `pageCount`. A refetch requests every page that a list holds. */
export function limitPages<Data extends InfiniteData<unknown>>(
  data: Data,
  pageCount: number,
): Data {
  return {
    ...data,
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}
