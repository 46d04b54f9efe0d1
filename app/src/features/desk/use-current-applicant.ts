import { useCallback, useEffect, useState } from 'react';
import { trpc } from '@/api/client';
import { getItems } from '@/api/paging';
import { queryClient } from '@/api/query-client';
import type { PagedQuery } from '@/ui/paged-list';
import { getVisibleData } from '@/ui/query-view';
import type { Applicant } from './desk-data';

const PREFETCH_COUNT = 5;
/** The next page loads when this many rows remain after the current one. */
const PAGE_LOOKAHEAD_COUNT = 10;

interface CurrentApplicant {
  current: Applicant | undefined;
  openApplicant: (id: string) => void;
  moveBy: (offset: number) => void;
}

/** Tracks the applicant who is shown beside the list, and loads the following ones in advance. */
export function useCurrentApplicant(
  query: PagedQuery<Applicant>,
  isEnabled: boolean,
): CurrentApplicant {
  const applicants = isEnabled ? getItems(getVisibleData(query)) : [];
  const [position, setPosition] = useState<{ id?: string; index: number }>({ index: 0 });
  const openApplicant = useCallback((id: string) => setPosition({ id, index: 0 }), [setPosition]);

  // When the current applicant leaves the list, the one who takes their index becomes current.
  const foundIndex = applicants.findIndex(({ id }) => id === position.id);
  const index = foundIndex === -1 ? Math.min(position.index, applicants.length - 1) : foundIndex;
  const current = applicants[index];
  // Storing the id keeps a new arrival from replacing the resume that is being read.
  if (current && (current.id !== position.id || index !== position.index))
    setPosition({ id: current.id, index });

  const upcoming = applicants.slice(index + 1, index + 1 + PREFETCH_COUNT);
  useEffect(() => {
    // With "static", only an applicant who is not in the cache is fetched.
    for (const { id } of upcoming)
      void queryClient.prefetchQuery(
        trpc.applications.get.queryOptions({ id }, { staleTime: 'static' }),
      );
  });

  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const isNearEnd = current !== undefined && applicants.length - index <= PAGE_LOOKAHEAD_COUNT;
  useEffect(() => {
    if (isNearEnd && hasNextPage && !isFetching && !isError) void fetchNextPage();
  }, [isNearEnd, hasNextPage, isFetching, isError, fetchNextPage]);

  function moveBy(offset: number): void {
    const target = applicants[index + offset];
    if (target) setPosition({ id: target.id, index: index + offset });
  }

  return { current, openApplicant, moveBy };
}
