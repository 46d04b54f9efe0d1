import type { ApplicantFilter } from '@portal/domain/desk';
import { useIsFocused } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { useCallback, useRef, type ReactNode, type RefCallback } from 'react';
import type { View } from 'react-native';
import { getItems } from '@/api/paging';
import { createStringsHook } from '@/i18n';
import { HAS_SHORTCUTS, scrollIntoView } from '@/platform/keyboard';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { PagedList, type PagedQuery } from '@/ui/paged-list';
import { SplitView } from '@/ui/split-view';
import { useIsDesktop } from '@/ui/theme';
import { ApplicantPane } from './applicant-pane';
import { ApplicantRow } from './applicant-row';
import { sumStageCounts, type Applicant, type SummaryQuery } from './desk-data';
import { DeskShortcuts, useShortcutSetting } from './desk-shortcuts';
import { SelectionBar } from './selection-bar';
import { UndoBar } from './undo-bar';
import { useCurrentApplicant } from './use-current-applicant';
import { useSelection } from './use-selection';

const useStrings = createStringsHook('applicantBrowser', {
  emptyTitle: 'No applicants yet',
  emptyMessage: 'They will show here as they apply.',
  share: 'View and share the advert',
  noMatchTitle: 'No applicants here',
  noMatchMessage: 'Choose another stage above, or remove a filter.',
});

/** Returns a ref that scrolls to its row once for each `id`, even if the list mounts the row late. */
function useScrollIntoView(id: string | undefined): RefCallback<View> {
  const scrolledIdRef = useRef<string>(undefined);
  return useCallback(
    (row) => {
      if (!row || scrolledIdRef.current === id) return;
      scrolledIdRef.current = id;
      scrollIntoView(row);
    },
    [id],
  );
}

interface ApplicantBrowserProps {
  jobId: string;
  filter: ApplicantFilter;
  listQuery: PagedQuery<Applicant>;
  summaryQuery: SummaryQuery;
}

/** The list of applicants with its bulk actions and, on a desktop, the current resume beside it. */
export function ApplicantBrowser({
  jobId,
  filter,
  listQuery,
  summaryQuery,
}: ApplicantBrowserProps): ReactNode {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const isFocused = useIsFocused();
  // Placeholder data has the counts of the previous filter.
  const summary = summaryQuery.isPlaceholderData ? undefined : summaryQuery.data;
  const selection = useSelection(jobId, filter, getItems(listQuery.data), summary);
  const { current, openApplicant, moveBy } = useCurrentApplicant(listQuery, isDesktop);
  const currentRowRef = useScrollIntoView(current?.id);
  const [hasShortcuts, toggleShortcuts] = useShortcutSetting();

  const emptyKind = summaryQuery.data?.latestApplicationId ? 'noMatch' : 'empty';
  return (
    <SplitView
      detail={
        current && (
          <>
            <ApplicantPane id={current.id} />
            {HAS_SHORTCUTS && (
              <DeskShortcuts
                current={current}
                isEnabled={hasShortcuts && isFocused}
                onToggle={toggleShortcuts}
                onMoveBy={moveBy}
              />
            )}
          </>
        )
      }
    >
      <SelectionBar
        selection={selection}
        matchCount={sumStageCounts(summary?.stageCounts, filter.stages)}
      />
      <PagedList
        query={listQuery}
        gap={4}
        empty={
          <EmptyState
            icon={Users}
            title={t(`${emptyKind}Title`)}
            message={t(`${emptyKind}Message`)}
          >
            {emptyKind === 'empty' && (
              <Button label={t('share')} variant="secondary" href={`/jobs/${jobId}`} />
            )}
          </EmptyState>
        }
        renderItem={(applicant) => (
          <ApplicantRow
            ref={applicant.id === current?.id ? currentRowRef : undefined}
            applicant={applicant}
            mustHaveCount={summaryQuery.data?.mustHaveCount ?? 0}
            isCurrent={applicant.id === current?.id}
            isChecked={selection.isSelected(applicant.id)}
            onToggle={selection.toggleApplicant}
            onOpen={isDesktop ? openApplicant : undefined}
          />
        )}
      />
      <UndoBar jobId={jobId} summaryQuery={summaryQuery} hasShortcut={hasShortcuts && isFocused} />
    </SplitView>
  );
}
