import { searchCriteriaSchema, SORT_ORDERS, type SearchCriteria } from '@portal/domain/search';
import { formatResultCount } from '@portal/domain/search-labels';
import { useInfiniteQuery } from '@tanstack/react-query';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import MapIcon from 'lucide-react-native/icons/map';
import { useRef, type ReactNode } from 'react';
import type { FlatList } from 'react-native';
import { trpc } from '@/api/client';
import { STABLE_PAGING } from '@/api/paging';
import { AlertButton } from '@/features/alerts/alert-button';
import type { JobSummary } from '@/features/jobs/job-card';
import { JobList } from '@/features/jobs/job-list';
import { TabScreen } from '@/features/navigation/tab-screen';
import { formatUrlParameters, useUrlState } from '@/features/navigation/use-url-state';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Row, Stack } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CorrectionNotice } from './correction-notice';
import { SearchFilterBar } from './filter-bar';
import { KeywordBox } from './keyword-box';
import { NoResults } from './no-results';
import { OutageBanner } from './outage-banner';

const useStrings = createStringsHook('search', {
  title: 'Search',
  map: 'Map',
  showOnMap: 'Show these jobs on the map',
  sort: 'Sorted by {{current}}. Sort by {{next}}',
});

export function SearchScreen(): ReactNode {
  const t = useStrings();
  const [criteria, setParameters] = useUrlState(searchCriteriaSchema);
  const { sort = 'relevance', ...filter } = criteria;
  const query = useInfiniteQuery(trpc.search.jobs.infiniteQueryOptions(criteria, STABLE_PAGING));
  const { count, correctedKeyword, relaxations, droppedFilters } = query.data?.pages[0] ?? {};
  const searchedFilter = { ...filter, keyword: correctedKeyword ?? filter.keyword };
  const nextSort = sort === 'relevance' ? 'newest' : 'relevance';
  const listRef = useRef<FlatList<JobSummary>>(null);

  function updateCriteria(changes: SearchCriteria): void {
    setParameters({ ...changes, job: undefined });
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <TabScreen title={t('title')} pageTitle={filter.keyword} width="wide">
      <KeywordBox
        keyword={filter.keyword ?? ''}
        onSubmit={(keyword) => updateCriteria({ keyword })}
      />
      <SearchFilterBar filter={filter} onChange={updateCriteria}>
        <Chip
          label={t('map')}
          aria-label={t('showOnMap')}
          icon={MapIcon}
          href={{ pathname: '/map', params: formatUrlParameters(searchedFilter) }}
        />
      </SearchFilterBar>
      <JobList
        ref={listRef}
        query={query}
        header={
          <Stack>
            <OutageBanner droppedFilters={droppedFilters} onRetry={query.refetch} />
            {correctedKeyword !== undefined && (
              <CorrectionNotice
                typedKeyword={filter.keyword ?? ''}
                correctedKeyword={correctedKeyword}
                onSearch={(keyword) => updateCriteria({ keyword })}
              />
            )}
            {count !== undefined && (
              <Row wrap gap={0}>
                <Text role="status" weight="bold" style={{ flexGrow: 1 }}>
                  {formatResultCount(count)}
                </Text>
                {filter.keyword !== undefined && count > 1 && (
                  <Button
                    label={SORT_ORDERS.getLabel(sort)}
                    aria-label={t('sort', {
                      current: SORT_ORDERS.getLabel(sort),
                      next: SORT_ORDERS.getLabel(nextSort),
                    })}
                    icon={ArrowUpDown}
                    variant="quiet"
                    onPress={() => updateCriteria({ sort: nextSort })}
                  />
                )}
                <AlertButton filter={searchedFilter} />
              </Row>
            )}
          </Stack>
        }
        empty={
          <NoResults filter={searchedFilter} relaxations={relaxations} onChange={updateCriteria} />
        }
      />
    </TabScreen>
  );
}
