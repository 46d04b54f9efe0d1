import type { ApplicantFilter } from '@portal/domain/desk';
import { useCallback, useState } from 'react';
import type { Applicant, StageCounts, Summary } from './desk-data';
import type { MoveTarget } from './move-sheet';

export interface Selection {
  /** True when the selection is everyone who matches the filter, loaded or not, less any unticked. */
  isAll: boolean;
  target: MoveTarget;
  isSelected: (id: string) => boolean;
  toggleApplicant: (id: string) => void;
  selectAll: (isAll: boolean) => void;
}

/** The applicants that a bulk move applies to. */
export function useSelection(
  jobId: string,
  filter: ApplicantFilter,
  applicants: Applicant[],
  summary: Summary | undefined,
): Selection {
  const [isAll, setIsAll] = useState(false);
  const [toggledIds, setToggledIds] = useState<string[]>([]);
  const toggleApplicant = useCallback(
    (id: string) =>
      setToggledIds((ids) =>
        ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id],
      ),
    [],
  );

  const toggled = applicants.filter(({ id }) => toggledIds.includes(id));
  const stageCounts: StageCounts = {};
  for (const stage of filter.stages ?? []) {
    const toggledCount = toggled.filter((applicant) => applicant.stage === stage).length;
    stageCounts[stage] = isAll
      ? Math.max(0, (summary?.stageCounts[stage] ?? 0) - toggledCount)
      : toggledCount;
  }
  const input = isAll
    ? { jobId, filter, excludedIds: toggledIds, upToId: summary?.latestApplicationId }
    : { jobId, ids: toggled.map(({ id }) => id) };

  return {
    isAll,
    target: { input, stageCounts },
    isSelected: (id) => toggledIds.includes(id) !== isAll,
    toggleApplicant,
    selectAll: (shouldSelectAll) => {
      setIsAll(shouldSelectAll);
      setToggledIds([]);
    },
  };
}
