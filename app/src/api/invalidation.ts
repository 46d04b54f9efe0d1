import { queryClient } from './query-client';

// A write's response and its live event arrive together; this window merges their refetches.
const COALESCE_WINDOW_MS = 50;

const pendingTopics = new Set<string>();

/** Refetches the queries of each router ("applications") or procedure ("jobs.mine") in `topics`. */
export function invalidateTopics(topics: string[], delayMs = 0): void {
  const newTopics = topics.filter((topic) => !pendingTopics.has(topic));
  for (const topic of newTopics) pendingTopics.add(topic);
  setTimeout(() => {
    for (const topic of newTopics) {
      pendingTopics.delete(topic);
      const filter = { queryKey: [topic.split('.')] };
      // A first fetch that is in flight may predate the change, and invalidation alone would keep it.
      void queryClient
        .cancelQueries({ ...filter, type: 'active' })
        .then(() => queryClient.invalidateQueries(filter));
    }
  }, COALESCE_WINDOW_MS + delayMs);
}

/** Refetches after a gap in live events, except for lists that must not reorder by themselves. */
export function invalidateLiveQueries(): void {
  void queryClient.invalidateQueries(
    { predicate: (query) => !query.meta?.isStableList },
    { cancelRefetch: false },
  );
}
