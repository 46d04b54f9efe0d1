import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import {
  PersistQueryClientProvider,
  removeOldestQuery,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { storage } from '@/platform/storage';
import { isAccessLost } from './errors';
import { limitPages } from './paging';
import { CACHE_LIFETIME_MS, queryClient } from './query-client';

type StoredQuery = DehydratedState['queries'][number];

export const QUERY_CACHE_KEY = 'query-cache';

/** These routers' queries are always stored; of the others, only the most recent are. */
const OFFLINE_ROUTERS = ['auth', 'favourites', 'profiles', 'resumes'];
const RECENT_QUERY_COUNT = 100;
const STORED_PAGE_COUNT = 2;

function isNeededOffline({ queryKey }: StoredQuery): boolean {
  const [router = '', procedure] = queryKey[0] as string[];
  return OFFLINE_ROUTERS.includes(router) || procedure === 'feed';
}

function compactQuery(query: StoredQuery): StoredQuery {
  let { data } = query.state;
  if (query.meta?.isStableList) data = limitPages(data as InfiniteData<unknown>, STORED_PAGE_COUNT);
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

function serializeCache(client: PersistedClient): string {
  const queries = [...client.clientState.queries]
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .filter((query, index) => index < RECENT_QUERY_COUNT || isNeededOffline(query))
    .map(compactQuery);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage,
  key: QUERY_CACHE_KEY,
  serialize: serializeCache,
  retry: removeOldestQuery,
});

export function QueryProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister,
        maxAge: CACHE_LIFETIME_MS,
        buster: Constants.expoConfig?.version,
        // The default drops a query whose refetch failed, which would empty the next offline start.
        dehydrateOptions: {
          shouldDehydrateQuery: ({ state, gcTime }) =>
            state.data !== undefined && gcTime > 0 && !isAccessLost(state.error),
        },
      }}
      // Restored data shows at once, and is refetched because live events were missed.
      onSuccess={() => void queryClient.invalidateQueries()}
    >
      {children}
    </PersistQueryClientProvider>
  );
}
