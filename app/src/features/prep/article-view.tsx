import { parseChecklist } from '@portal/domain/prep';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Checkbox } from '@/ui/form/checkbox';
import { Card, Divider, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { QueryView } from '@/ui/query-view';
import { RichText } from '@/ui/rich-text';
import { ScreenBody } from '@/ui/screen';
import { MutedText, Text } from '@/ui/text';
import { useTicks, type Article } from './use-ticks';

export const usePrepStrings = createStringsHook('prep', {
  title: 'Career prep',
  checklist: 'Your checklist',
  progress: '{{tickedCount}} of {{itemCount}} done',
});

export function useArticleQuery(id: string): UseQueryResult<Article, unknown> {
  return useQuery(trpc.prep.get.queryOptions({ id }));
}

function Checklist({ article }: { article: Article }): ReactNode {
  const t = usePrepStrings();
  const { tickedItems, isEditable, setTick } = useTicks(article);
  const items = parseChecklist(article.checklist);
  if (items.length === 0) return null;
  const progress = t('progress', { tickedCount: tickedItems.length, itemCount: items.length });
  return (
    <Card title={t('checklist')} gap={8}>
      <MutedText>{progress}</MutedText>
      <ProgressBar label={progress} percent={(100 * tickedItems.length) / items.length} />
      <Stack>
        {items.map((item) => (
          <Checkbox
            key={item}
            label={item}
            isChecked={tickedItems.includes(item)}
            disabled={!isEditable}
            onChange={(isChecked) => setTick(item, isChecked)}
          />
        ))}
      </Stack>
    </Card>
  );
}

export function ArticleView({ articleId }: { articleId: string }): ReactNode {
  return (
    <QueryView query={useArticleQuery(articleId)}>
      {(article) => (
        <ScreenBody>
          <Card title={article.title} gap={8}>
            {article.summary !== '' && <Text color="textMuted">{article.summary}</Text>}
            <Divider />
            <RichText text={article.body} />
          </Card>
          <Checklist article={article} />
        </ScreenBody>
      )}
    </QueryView>
  );
}
