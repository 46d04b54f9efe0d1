import { useInfiniteQuery } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { Screen, ScreenFooter } from '@/ui/screen';
import { joinDetails, MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('operatorArticles', {
  title: 'Career prep articles',
  order: 'Position {{order}}',
  newArticle: 'New article',
  emptyTitle: 'No articles yet',
  emptyMessage: 'Write one, and it will show under Career prep.',
});

export const OperatorArticlesScreen = guardScreen(
  'operator',
  function OperatorArticlesScreen(): ReactNode {
    const t = useStrings();
    const query = useInfiniteQuery(trpc.prep.list.infiniteQueryOptions({}, PAGING));
    return (
      <Screen title={t('title')} parentHref="/operator">
        <PagedList
          query={query}
          renderItem={({ id, title, order, summary }) => (
            <LinkCard href={`/operator/prep/${id}`}>
              <Text weight="bold">{title}</Text>
              <MutedText numberOfLines={1}>
                {joinDetails([t('order', { order }), summary])}
              </MutedText>
            </LinkCard>
          )}
          empty={<EmptyState icon={BookOpen} title={t('emptyTitle')} message={t('emptyMessage')} />}
        />
        <ScreenFooter>
          <ButtonRow>
            <Button label={t('newArticle')} icon={Plus} href="/operator/prep/new" />
          </ButtonRow>
        </ScreenFooter>
      </Screen>
    );
  },
);
