import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import Users from 'lucide-react-native/icons/users';
import { trpc } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { MutedText, Text } from '@/ui/text';
import { useIsDesktop } from '@/ui/theme';
import { ApplicantDetail } from './applicant-detail';
import { StageBadge } from './stage-badge';

const useStrings = createStringsHook('applicantsScreen', {
  title: 'Applicants',
  deletedUser: 'Deleted user',
  emptyTitle: 'No applicants yet',
  emptyMessage: 'They will show here as they apply.',
});

export const ApplicantsScreen = guardScreen('employer', function ApplicantsScreen() {
  const t = useStrings();
  const isDesktop = useIsDesktop();
  const { id: jobId, applicant } = useLocalSearchParams<{ id: string; applicant?: string }>();
  const query = useInfiniteQuery(trpc.applications.forJob.infiniteQueryOptions({ jobId }, PAGING));
  const selectedId = applicant ?? getItems(query.data)[0]?.id;
  return (
    <Screen title={t('title')} parentHref="/employer" width="wide">
      <SplitView detail={selectedId && <ApplicantDetail key={selectedId} id={selectedId} />}>
        <PagedList
          query={query}
          empty={<EmptyState icon={Users} title={t('emptyTitle')} message={t('emptyMessage')} />}
          renderItem={({ id, fullName, headline, stage }) => (
            <LinkCard
              href={`/employer/applicants/${id}`}
              onSelect={isDesktop ? () => router.setParams({ applicant: id }) : undefined}
              isSelected={isDesktop && id === selectedId}
              avatar={<Avatar name={fullName ?? ''} shape="circle" />}
              footer={
                <Row>
                  <StageBadge stage={stage} />
                </Row>
              }
            >
              <Text weight="bold">{fullName ?? t('deletedUser')}</Text>
              <MutedText numberOfLines={1}>{headline}</MutedText>
            </LinkCard>
          )}
        />
      </SplitView>
    </Screen>
  );
});
