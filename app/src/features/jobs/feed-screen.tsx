import { DISCIPLINES } from '@portal/domain/disciplines';
import { feedFilterSchema, JOB_TYPES, type FeedFilter } from '@portal/domain/jobs';
import { PAGE_SIZE } from '@portal/domain/limits';
import { STATES } from '@portal/domain/states';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import { useRef, type ReactNode } from 'react';
import { StyleSheet, View, type FlatList } from 'react-native';
import { ForYouChip } from '@/features/alerts/for-you-chip';
import { TabScreen } from '@/features/navigation/tab-screen';
import { useUrlState } from '@/features/navigation/use-url-state';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ChipBar, FilterChip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import type { JobSummary } from './job-card';
import { JobList } from './job-list';
import { useFeed } from './use-feed';

const useStrings = createStringsHook('feed', {
  title: 'Latest jobs',
  state: 'State',
  discipline: 'Discipline',
  jobType: 'Job type',
  newJobs_one: '1 new job',
  newJobs_other: '{{count}} new jobs',
  manyNewJobs: '{{count}}+ new jobs',
  emptyTitle: 'No jobs here yet',
  emptyMessage: 'New jobs will show here as employers post them.',
  emptyFilteredMessage: 'Nothing is open with these filters. Try fewer of them.',
  clearFilters: 'Clear filters',
});

export function FeedScreen(): ReactNode {
  const t = useStrings();
  const [filter, setParameters] = useUrlState(feedFilterSchema);
  const { query, newJobCount, closedJobIds, showNewJobs } = useFeed(filter);
  const listRef = useRef<FlatList<JobSummary>>(null);
  const isFiltered = Object.keys(filter).length > 0;

  function scrollToTop(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  function updateFilter(changes: FeedFilter): void {
    setParameters({ ...changes, job: undefined });
    scrollToTop();
  }

  return (
    <TabScreen title={t('title')} width="wide">
      <ChipBar>
        <ForYouChip />
        <FilterChip
          label={t('state')}
          options={STATES.getOptions()}
          value={filter.state}
          onChange={(state) => updateFilter({ state })}
        />
        <FilterChip
          label={t('discipline')}
          options={DISCIPLINES.getOptions()}
          value={filter.discipline}
          onChange={(discipline) => updateFilter({ discipline })}
        />
        <FilterChip
          label={t('jobType')}
          options={JOB_TYPES.getOptions()}
          value={filter.jobType}
          onChange={(jobType) => updateFilter({ jobType })}
        />
      </ChipBar>
      <JobList
        ref={listRef}
        query={query}
        closedJobIds={closedJobIds}
        overlay={
          newJobCount > 0 && (
            <View style={styles.newJobs}>
              <Button
                label={t(newJobCount < PAGE_SIZE ? 'newJobs' : 'manyNewJobs', {
                  count: newJobCount,
                })}
                icon={ArrowUp}
                requiresNetwork
                isLoading={query.isRefetching}
                onPress={() => void showNewJobs().then(scrollToTop)}
              />
            </View>
          )
        }
        empty={
          <EmptyState
            icon={Briefcase}
            title={t('emptyTitle')}
            message={t(isFiltered ? 'emptyFilteredMessage' : 'emptyMessage')}
          >
            {isFiltered && (
              <Button
                label={t('clearFilters')}
                onPress={() =>
                  updateFilter({ state: undefined, discipline: undefined, jobType: undefined })
                }
              />
            )}
          </EmptyState>
        }
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  newJobs: { position: 'absolute', top: 16, alignSelf: 'center' },
});
