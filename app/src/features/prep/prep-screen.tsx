import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';
import { useAccount } from '@/features/auth/session';
import { TabScreen } from '@/features/navigation/tab-screen';
import { CompletenessCard } from '@/features/profiles/completeness-card';
import { createStringsHook } from '@/i18n';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { SplitView } from '@/ui/split-view';
import { MutedText, Text } from '@/ui/text';
import { useIsDesktop } from '@/ui/theme';
import { ArticleView, usePrepStrings } from './article-view';
import { useGuestTicks } from './use-ticks';

const useStrings = createStringsHook('prepList', {
  emptyTitle: 'No articles yet',
  emptyMessage: 'Advice on CVs, tests and interviews will show here.',
  browseJobs: 'Browse jobs',
});

interface ArticleCardProps {
  article: Outputs['prep']['list']['items'][number];
  isSelected: boolean;
  onSelect?: () => void;
}

function ArticleCard({ article, ...selection }: ArticleCardProps): ReactNode {
  const t = usePrepStrings();
  const guestTicks = useGuestTicks(article.id);
  const { itemCount } = article;
  const tickedCount = article.tickedCount ?? Math.min(guestTicks.length, itemCount);
  return (
    <LinkCard
      {...selection}
      href={`/prep/${article.id}`}
      footer={
        itemCount > 0 && (
          <Row>
            <Badge
              icon={ListChecks}
              label={t('progress', { tickedCount, itemCount })}
              tone={tickedCount > 0 ? 'success' : 'neutral'}
            />
          </Row>
        )
      }
    >
      <Text weight="bold">{article.title}</Text>
      {article.summary !== '' && <MutedText>{article.summary}</MutedText>}
    </LinkCard>
  );
}

function NoArticles(): ReactNode {
  const t = useStrings();
  return (
    <EmptyState icon={BookOpen} title={t('emptyTitle')} message={t('emptyMessage')}>
      <Button label={t('browseJobs')} href="/jobs" />
    </EmptyState>
  );
}

export function PrepScreen(): ReactNode {
  const t = usePrepStrings();
  const isDesktop = useIsDesktop();
  const isSeeker = useAccount()?.role === 'seeker';
  const params = useLocalSearchParams<{ article?: string }>();
  const query = useInfiniteQuery(
    trpc.prep.list.infiniteQueryOptions({}, { ...PAGING, subscribed: useIsFocused() }),
  );
  const selectedId = params.article ?? getItems(query.data)[0]?.id;
  return (
    <TabScreen title={t('title')} width="wide">
      <SplitView detail={selectedId && <ArticleView key={selectedId} articleId={selectedId} />}>
        <PagedList
          query={query}
          header={isSeeker && <CompletenessCard />}
          renderItem={(article) => (
            <ArticleCard
              article={article}
              isSelected={isDesktop && article.id === selectedId}
              onSelect={isDesktop ? () => router.setParams({ article: article.id }) : undefined}
            />
          )}
          empty={<NoArticles />}
        />
      </SplitView>
    </TabScreen>
  );
}
