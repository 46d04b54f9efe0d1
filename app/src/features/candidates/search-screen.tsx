import { formatCriteria } from '@portal/domain/candidates';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import UserSearch from 'lucide-react-native/icons/user-search';
import { useState, type ReactNode } from 'react';
import { trpc } from '@/api/client';
import { getItems, STABLE_PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { TabScreen } from '@/features/navigation/tab-screen';
import { SaveSearchSheet } from '@/features/saved-searches/save-sheet';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { DetailPlaceholder } from '@/ui/detail-placeholder';
import { EmptyState } from '@/ui/empty-state';
import { SearchInput } from '@/ui/form/search-input';
import { Row, Stack } from '@/ui/layout';
import { PagedList } from '@/ui/paged-list';
import { SplitView } from '@/ui/split-view';
import { useIsDesktop } from '@/ui/theme';
import { CandidateCard } from './candidate-card';
import { CriteriaBar } from './criteria-bar';
import { LazyCandidateDetail } from './lazy-candidate-detail';
import { useCriteria } from './use-criteria';

const useStrings = createStringsHook('candidateSearch', {
  title: 'Candidates',
  keyword: 'Role, skill or town',
  save: 'Save',
  saveSearch: 'Save search',
  emptyTitle: 'No candidates found',
  emptyMessage: 'People show here once they are open to work and have a complete resume.',
  emptyFilteredMessage: 'Nobody matches all of this. Check the spelling, or try fewer filters.',
  clear: 'Clear search',
  selectTitle: 'Choose a candidate',
  selectMessage: 'Their resume will show here. They can see which companies opened it.',
});

const EMPTY_CRITERIA = {
  keyword: '',
  state: null,
  disciplines: [],
  expMin: null,
  expMax: null,
  skills: [],
};

function selectCandidate(seekerId: string): void {
  router.setParams({ candidate: seekerId });
}

// No candidate is selected by default, because opening a resume is recorded and rate-limited.
function SelectedCandidate({ id }: { id?: string }): ReactNode {
  const t = useStrings();
  if (id) return <LazyCandidateDetail id={id} />;
  return (
    <DetailPlaceholder icon={UserSearch} title={t('selectTitle')} message={t('selectMessage')} />
  );
}

export const CandidateSearchScreen = guardScreen('employer', function CandidateSearchScreen() {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const { candidate: selectedId } = useLocalSearchParams<{ candidate?: string }>();
  const { criteria, keywordText, setKeywordText, submitCriteria } = useCriteria();
  const [isSaving, setIsSaving] = useState(false);
  // No live event reports new candidates, so results are refetched each time that a search runs.
  const query = useInfiniteQuery(
    trpc.candidates.search.infiniteQueryOptions(criteria, { ...STABLE_PAGING, staleTime: 0 }),
  );
  const criteriaLabel = formatCriteria(criteria);
  const hasResults = getItems(query.data).length > 0;

  function openSaveSheet(): void {
    submitCriteria();
    setIsSaving(true);
  }

  return (
    <TabScreen title={t('title')} width="wide">
      <Row align="stretch" style={{ paddingHorizontal: 16, paddingBottom: 4 }}>
        <Stack fill>
          <SearchInput
            label={t('keyword')}
            value={keywordText}
            onChangeText={setKeywordText}
            onSubmitEditing={() => submitCriteria()}
          />
        </Stack>
        <Button
          label={t(isDesktop ? 'saveSearch' : 'save')}
          aria-label={t('saveSearch')}
          variant="secondary"
          icon={BookmarkPlus}
          requiresNetwork
          onPress={openSaveSheet}
        />
      </Row>
      <CriteriaBar criteria={criteria} onChange={submitCriteria} />
      <SplitView detail={hasResults && <SelectedCandidate id={selectedId} />}>
        <PagedList
          key={criteriaLabel}
          query={query}
          renderItem={(candidate) => (
            <CandidateCard
              candidate={candidate}
              isSelected={isDesktop && candidate.id === selectedId}
              onSelect={isDesktop ? selectCandidate : undefined}
            />
          )}
          empty={
            <EmptyState
              icon={UserSearch}
              title={t('emptyTitle')}
              message={t(criteriaLabel === '' ? 'emptyMessage' : 'emptyFilteredMessage')}
            >
              {criteriaLabel !== '' && (
                <Button label={t('clear')} onPress={() => submitCriteria(EMPTY_CRITERIA)} />
              )}
            </EmptyState>
          }
        />
      </SplitView>
      {isSaving && (
        <SaveSearchSheet
          criteria={{ ...criteria, keyword: keywordText }}
          onClose={() => setIsSaving(false)}
        />
      )}
    </TabScreen>
  );
});
