import { getSearchPath, type SearchFilter } from '@portal/domain/search';
import { formatFilter } from '@portal/domain/search-labels';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import BellPlus from 'lucide-react-native/icons/bell-plus';
import Check from 'lucide-react-native/icons/check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { STABLE_PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { JobList } from '@/features/jobs/job-list';
import { enablePush } from '@/features/notices/push';
import { NoResults } from '@/features/search/no-results';
import { OutageBanner } from '@/features/search/outage-banner';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { Card, Stack } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('forYou', {
  title: 'For you',
  source: 'From your profile',
  createAlert: 'Alert me daily',
  hasAlert: 'Alert is on',
  refine: 'Refine',
  emptyTitle: 'Tell us the work you do',
  emptyMessage: 'Add your disciplines to your profile, and we will pick jobs for you.',
  editProfile: 'Edit my profile',
});

function FilterCard({ filter, hasAlert }: { filter: SearchFilter; hasAlert: boolean }): ReactNode {
  const t = useStrings();
  const saveAlert = useMutation(trpc.alerts.save.mutationOptions({ onSuccess: enablePush }));
  return (
    <Card gap={12}>
      <Stack>
        <MutedText>{t('source')}</MutedText>
        <Text weight="medium">{formatFilter(filter)}</Text>
      </Stack>
      <ButtonRow justify="flex-start">
        {hasAlert ? (
          <Button label={t('hasAlert')} icon={Check} variant="secondary" href="/alerts" />
        ) : (
          <Button
            label={t('createAlert')}
            icon={BellPlus}
            requiresNetwork
            isLoading={saveAlert.isPending}
            onPress={() => saveAlert.mutate({ criteria: filter, frequency: 'daily' })}
          />
        )}
        <Button label={t('refine')} variant="secondary" href={getSearchPath(filter)} />
      </ButtonRow>
    </Card>
  );
}

export const ForYouScreen = guardScreen('seeker', function ForYouScreen(): ReactNode {
  const t = useStrings();
  const query = useInfiniteQuery(trpc.alerts.forYou.infiniteQueryOptions({}, STABLE_PAGING));
  const page = query.data?.pages[0];
  return (
    <Screen title={t('title')} parentHref="/jobs" width="wide">
      {page && !page.filter.disciplines ? (
        <EmptyState icon={Sparkles} title={t('emptyTitle')} message={t('emptyMessage')}>
          <Button label={t('editProfile')} href="/profile" />
        </EmptyState>
      ) : (
        <JobList
          query={query}
          header={
            page && (
              <>
                <FilterCard filter={page.filter} hasAlert={page.hasAlert} />
                <OutageBanner droppedFilters={page.droppedFilters} onRetry={query.refetch} />
              </>
            )
          }
          empty={
            <NoResults
              filter={page?.filter ?? {}}
              relaxations={page?.relaxations}
              onChange={(changes) =>
                router.navigate(getSearchPath({ ...page?.filter, ...changes }))
              }
            />
          }
        />
      )}
    </Screen>
  );
});
