import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getItems } from '@/api/paging';
import { PagedList, type PagedListProps } from '@/ui/paged-list';
import { SplitView } from '@/ui/split-view';
import { useIsDesktop } from '@/ui/theme';
import { JobCard, type JobSummary } from './job-card';
import { JobDetail } from './job-detail';

interface JobListProps<Job> extends Omit<PagedListProps<Job>, 'renderItem'> {
  /** Jobs that have closed since the list was loaded. */
  closedJobIds?: string[];
  renderBadge?: (job: Job) => ReactNode;
  /** Floats over the list. */
  overlay?: ReactNode;
}

function selectJob(jobId: string): void {
  router.setParams({ job: jobId });
}

/** Job cards. On desktops the job in the `job` parameter, or else the first, shows beside them. */
export function JobList<Job extends JobSummary>({
  closedJobIds,
  renderBadge,
  overlay,
  ...listProps
}: JobListProps<Job>): ReactNode {
  const isDesktop = useIsDesktop();
  const params = useLocalSearchParams<{ job?: string }>();
  const selectedId = params.job ?? getItems(listProps.query.data)[0]?.id;
  return (
    <SplitView detail={selectedId && <JobDetail key={selectedId} jobId={selectedId} />}>
      <PagedList
        {...listProps}
        renderItem={(job) => (
          <JobCard
            job={closedJobIds?.includes(job.id) ? { ...job, status: 'closed' } : job}
            isSelected={isDesktop && job.id === selectedId}
            onSelect={isDesktop ? selectJob : undefined}
            badge={renderBadge?.(job)}
          />
        )}
      />
      {overlay}
    </SplitView>
  );
}
