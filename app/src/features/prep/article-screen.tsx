import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Screen } from '@/ui/screen';
import { ArticleView, useArticleQuery, usePrepStrings } from './article-view';

export function ArticleScreen(): ReactNode {
  const t = usePrepStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('title')} pageTitle={useArticleQuery(id).data?.title} parentHref="/prep">
      <ArticleView articleId={id} />
    </Screen>
  );
}
