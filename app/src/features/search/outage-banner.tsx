import type { FilterName } from '@portal/domain/search';
import { formatOutageNotice } from '@portal/domain/search-labels';
import type { ReactNode } from 'react';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { useUiStrings } from '@/ui/strings';

interface OutageBannerProps {
  /** Undefined while search works. */
  droppedFilters: FilterName[] | undefined;
  onRetry: () => unknown;
}

export function OutageBanner({ droppedFilters, onRetry }: OutageBannerProps): ReactNode {
  const t = useUiStrings();
  if (!droppedFilters) return null;
  return (
    <Banner tone="warning" message={formatOutageNotice(droppedFilters)}>
      <Button label={t('retry')} variant="secondary" onPress={() => void onRetry()} />
    </Banner>
  );
}
