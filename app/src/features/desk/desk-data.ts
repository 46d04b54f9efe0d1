import { STAGES, type Stage } from '@portal/domain/applications';
import type { UseQueryResult } from '@tanstack/react-query';
import type { Outputs } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';

export type Applicant = Outputs['applications']['forJob']['items'][number];
export type Summary = Outputs['desk']['summary'];
export type SummaryQuery = UseQueryResult<Summary, unknown>;
export type StageCounts = Summary['stageCounts'];

export function sumStageCounts(
  stageCounts: StageCounts | undefined,
  stages: Stage[] = STAGES.values,
): number {
  return stages.reduce((sum, stage) => sum + (stageCounts?.[stage] ?? 0), 0);
}

/** A `desk` write refreshes only its own router. A move also changes these queries. */
export function invalidateApplicants(): void {
  invalidateTopics(['applications', 'jobs.mine']);
}
