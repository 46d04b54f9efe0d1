import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Button } from './button';
import { useUiStrings } from './strings';

/** Loads the next page of `query`, if it has one. */
export function ShowMoreButton({
  query,
}: {
  query: UseInfiniteQueryResult<unknown, unknown>;
}): ReactNode {
  const t = useUiStrings();
  if (!query.hasNextPage) return null;
  return (
    <Button
      label={t(query.isFetchNextPageError ? 'retry' : 'showMore')}
      variant="quiet"
      requiresNetwork
      isLoading={query.isFetchingNextPage}
      onPress={() => void query.fetchNextPage({ cancelRefetch: false })}
    />
  );
}
