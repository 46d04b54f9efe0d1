import { RADII } from '@portal/domain/design-tokens';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { trpc, type Outputs } from '@/api/client';
import { getItems, PAGING } from '@/api/paging';
import { useAccount } from '@/features/auth/session';
import { TabScreen } from '@/features/navigation/tab-screen';
import { CompletenessCard } from '@/features/profiles/completeness-card';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Icon } from '@/ui/icon';
import { Row, Stack } from '@/ui/layout';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { ProgressBar } from '@/ui/progress-bar';
import { SplitView } from '@/ui/split-view';
import { MutedText, Text } from '@/ui/text';
import { useColors, useIsDesktop } from '@/ui/theme';
import { ArticleView, usePrepStrings } from './article-view';
import { useGuestTicks } from './use-ticks';

const useStrings = createStringsHook('prepList', {
  emptyTitle: 'No articles yet',
  emptyMessage: 'Advice on CVs, tests and interviews will show here.',
  browseJobs: 'Browse jobs',
});

interface ArticleCardProps {
  article: Outputs['prep']['list']['items'][number];
  /** The article's position in the list, from 1. */
  stepNumber: number;
  isSelected: boolean;
  onSelect?: () => void;
}

function StepMarker({ stepNumber, isDone }: { stepNumber: number; isDone: boolean }): ReactNode {
  const colors = useColors();
  const backgroundColor = isDone ? colors.primary : colors.primarySoft;
  return (
    <Stack
      aria-hidden
      align="center"
      justify="center"
      style={{ width: 32, height: 32, borderRadius: RADII.pill, backgroundColor }}
    >
      {isDone ? (
        <Icon source={Check} size={18} color="onPrimary" />
      ) : (
        <Text size="small" weight="bold" color="primary" allowFontScaling={false}>
          {stepNumber}
        </Text>
      )}
    </Stack>
  );
}

function ArticleCard({ article, stepNumber, ...selection }: ArticleCardProps): ReactNode {
  const t = usePrepStrings();
  const guestTicks = useGuestTicks(article.id);
  const { itemCount } = article;
  const tickedCount = article.tickedCount ?? Math.min(guestTicks.length, itemCount);
  const progress = t('progress', { tickedCount, itemCount });
  return (
    <LinkCard
      {...selection}
      href={`/prep/${article.id}`}
      avatar={
        <StepMarker stepNumber={stepNumber} isDone={itemCount > 0 && tickedCount === itemCount} />
      }
    >
      <Text weight="bold">{article.title}</Text>
      {article.summary !== '' && <MutedText>{article.summary}</MutedText>}
      {itemCount > 0 && (
        <Row style={{ marginTop: 8 }}>
          <Stack fill aria-hidden>
            <ProgressBar label={progress} percent={(100 * tickedCount) / itemCount} />
          </Stack>
          <MutedText size="caption">{progress}</MutedText>
        </Row>
      )}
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
  const articles = getItems(query.data);
  const selectedId = params.article ?? articles[0]?.id;
  return (
    <TabScreen title={t('title')} width="wide">
      <SplitView detail={selectedId && <ArticleView key={selectedId} articleId={selectedId} />}>
        <PagedList
          query={query}
          header={isSeeker && <CompletenessCard />}
          renderItem={(article) => (
            <ArticleCard
              article={article}
              stepNumber={articles.indexOf(article) + 1}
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
