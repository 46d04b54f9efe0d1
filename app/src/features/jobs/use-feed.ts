import { MAX_WATCHED_JOB_COUNT, type FeedFilter } from '@portal/domain/jobs';
import { useInfiniteQuery, useQuery, useQueryClient } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { api, trpc, type Outputs } from '@/api/client';
import { getItems, limitPages, STABLE_PAGING } from '@/api/paging';
import type { PagedQuery } from '@/ui/paged-list';
import type { JobSummary } from './job-card';

type FeedChanges = Outputs['jobs']['feedChanges'];

const NO_CHANGES: FeedChanges = { newJobCount: 0, closedJobIds: [] };

interface Feed extends FeedChanges {
  query: PagedQuery<JobSummary>;
  showNewJobs: () => Promise<unknown>;
}

/** The feed's jobs, which stay in place, and what has changed since they were loaded. */
export function useFeed(filter: FeedFilter): Feed {
  const queryClient = useQueryClient();
  const options = trpc.jobs.feed.infiniteQueryOptions(filter, STABLE_PAGING);
  const query = useInfiniteQuery(options);
  const jobIds = getItems(query.data)
    .slice(0, MAX_WATCHED_JOB_COUNT)
    .map((job) => job.id);

  // This runs once after the feed loads, to count a job that was published during that request.
  const { data: changes = NO_CHANGES } = useQuery({
    queryKey: trpc.jobs.feedChanges.queryKey({ ...filter, jobIds: jobIds.slice(0, 1) }),
    queryFn: () => api.jobs.feedChanges.query({ ...filter, jobIds }),
    enabled: query.data !== undefined,
    subscribed: useIsFocused(),
    staleTime: Infinity,
  });

  function showNewJobs(): Promise<unknown> {
    queryClient.setQueryData(options.queryKey, (data) => data && limitPages(data, 1));
    return query.refetch();
  }

  return { ...changes, query, showNewJobs };
}
