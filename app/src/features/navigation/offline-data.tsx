import { useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { trpc } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';

/** Keeps a seeker's favourites and resumes in the cache, whether or not their screens were opened. */
export function OfflineData(): null {
  const queryClient = useQueryClient();
  useInfiniteQuery(trpc.favourites.list.infiniteQueryOptions({}, PAGING));
  const { data: resumePages } = useInfiniteQuery(
    trpc.resumes.list.infiniteQueryOptions({}, PAGING),
  );

  useEffect(() => {
    for (const { id, updatedAt } of getItems(resumePages)) {
      const options = trpc.resumes.get.queryOptions({ id }, { staleTime: 0 });
      const cachedAt = queryClient.getQueryData(options.queryKey)?.updatedAt ?? '';
      if (cachedAt < updatedAt) void queryClient.prefetchQuery(options);
    }
  }, [resumePages, queryClient]);

  return null;
}
