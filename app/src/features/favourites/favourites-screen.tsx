import { useInfiniteQuery } from '@tanstack/react-query';
import Heart from 'lucide-react-native/icons/heart';
import { trpc } from '@/api/client';
import { PAGING } from '@/api/paging';
import { StageBadge } from '@/features/applications/stage-badge';
import { guardScreen } from '@/features/auth/guard';
import { JobList } from '@/features/jobs/job-list';
import { TabScreen } from '@/features/navigation/tab-screen';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';

const useStrings = createStringsHook('favourites', {
  title: 'Favourites',
  emptyTitle: 'No favourites yet',
  emptyMessage: 'Tap the heart on a job to keep it here.',
  browse: 'Browse jobs',
});

export const FavouritesScreen = guardScreen('seeker', function FavouritesScreen() {
  const t = useStrings();
  const query = useInfiniteQuery(trpc.favourites.list.infiniteQueryOptions({}, PAGING));
  return (
    <TabScreen title={t('title')} width="wide">
      <JobList
        query={query}
        renderBadge={({ stage }) => stage && <StageBadge stage={stage} />}
        empty={
          <EmptyState icon={Heart} title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button label={t('browse')} href="/jobs" />
          </EmptyState>
        }
      />
    </TabScreen>
  );
});
