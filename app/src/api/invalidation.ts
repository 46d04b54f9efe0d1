import type { QueryFilters } from '@tanstack/react-query';
import { queryClient } from './query-client';

// A write's response and its live event arrive together; this window merges their refetches.
const COALESCE_WINDOW_MS = 50;

/** The queries that must reflect every live event. The others are refetched once they are stale. */
const LIVE_TOPICS = [
  'applications',
  'auth.me',
  'desk',
  'favourites.list',
  'jobs.feedChanges',
  'jobs.mine',
  'messages',
  'notices',
  'operator',
  'verification',
];

const pendingTopics = new Set<string>();

function getTopicFilter(topic: string): QueryFilters {
  return { queryKey: [topic.split('.')] };
}

/** Refetches the queries of each router ("applications") or procedure ("jobs.mine") in `topics`. */
export function invalidateTopics(topics: string[], delayMs = 0): void {
  const newTopics = topics.filter((topic) => !pendingTopics.has(topic));
  for (const topic of newTopics) pendingTopics.add(topic);
  setTimeout(() => {
    for (const topic of newTopics) {
      pendingTopics.delete(topic);
      const filter = getTopicFilter(topic);
      // A first fetch that is in flight may predate the change, and invalidation alone would keep it.
      void queryClient
        .cancelQueries({ ...filter, type: 'active' })
        .then(() => queryClient.invalidateQueries(filter));
    }
  }, COALESCE_WINDOW_MS + delayMs);
}

/** Refetches `LIVE_TOPICS` after a period with no WebSocket. */
export function invalidateLiveQueries(): void {
  for (const topic of LIVE_TOPICS) {
    const fetchingQueries = queryClient
      .getQueryCache()
      .findAll({ ...getTopicFilter(topic), fetchStatus: 'fetching' });
    // Invalidation cancels a fetch that is in flight, which would delay the first screen.
    void Promise.allSettled(fetchingQueries.map(async (query) => query.promise)).then(() =>
      invalidateTopics([topic]),
    );
  }
}
