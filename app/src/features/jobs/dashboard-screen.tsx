import { JOB_STATUSES, ownJobsFilterSchema } from '@portal/domain/jobs';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import Briefcase from 'lucide-react-native/icons/briefcase-business';
import Plus from 'lucide-react-native/icons/plus';
import { trpc } from '@/api/client';
import { PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { TabScreen } from '@/features/navigation/tab-screen';
import { useUrlState } from '@/features/navigation/use-url-state';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { Chip, ChipBar } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { PagedList } from '@/ui/paged-list';
import { ScreenFooter } from '@/ui/screen';
import { useIsDesktop } from '@/ui/theme';
import { EmployerJobCard } from './employer-job-card';

const useStrings = createStringsHook('employerDashboard', {
  title: 'Your jobs',
  newJob: 'New job',
  all: 'All',
  emptyTitle: 'No jobs yet',
  emptyMessage: 'Choose New job to post your first. It is free, and there is no limit.',
  emptyFilteredTitle: 'No jobs with this status',
  emptyFilteredMessage: 'Choose All to see your other jobs.',
});

export const EmployerDashboardScreen = guardScreen('employer', function EmployerDashboardScreen() {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const [filter, setFilter] = useUrlState(ownJobsFilterSchema);
  const query = useInfiniteQuery(
    trpc.jobs.mine.infiniteQueryOptions(filter, { ...PAGING, subscribed: useIsFocused() }),
  );
  const newJobButton = <Button label={t('newJob')} icon={Plus} href="/employer/jobs/new" />;

  return (
    <TabScreen title={t('title')} width="wide" actions={isDesktop && newJobButton}>
      <ChipBar>
        {[{ value: undefined, label: t('all') }, ...JOB_STATUSES.getOptions()].map(
          ({ value, label }) => (
            <Chip
              key={label}
              label={label}
              isSelected={filter.status === value}
              aria-pressed={filter.status === value}
              onPress={() => setFilter({ status: value })}
            />
          ),
        )}
      </ChipBar>
      <PagedList
        query={query}
        renderItem={(job) => <EmployerJobCard job={job} />}
        empty={
          <EmptyState
            icon={Briefcase}
            title={t(filter.status ? 'emptyFilteredTitle' : 'emptyTitle')}
            message={t(filter.status ? 'emptyFilteredMessage' : 'emptyMessage')}
          />
        }
      />
      {!isDesktop && <ScreenFooter>{newJobButton}</ScreenFooter>}
    </TabScreen>
  );
});
