import { formatCriteria, searchNameSchema } from '@portal/domain/candidates';
import { formatDate } from '@portal/domain/dates';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, type Href } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Search from 'lucide-react-native/icons/search';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { api, trpc, type Outputs } from '@/api/client';
import { PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { formatUrlParameters } from '@/features/navigation/use-url-state';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { EmptyState } from '@/ui/empty-state';
import { NameSheet } from '@/ui/form/name-sheet';
import { LinkCard } from '@/ui/link-card';
import { PagedList } from '@/ui/paged-list';
import { Screen } from '@/ui/screen';
import { MutedText, Text } from '@/ui/text';

const useStrings = createStringsHook('savedSearches', {
  title: 'Saved searches',
  allCandidates: 'All candidates',
  savedOn: 'Saved {{date}}',
  actions: 'Actions for {{name}}',
  name: 'Search name',
  run: 'Run',
  rename: 'Rename',
  delete: 'Delete',
  deleteTitle: 'Delete this search?',
  deleteMessage: '“{{name}}” will be removed. This cannot be undone.',
  emptyTitle: 'No saved searches yet',
  emptyMessage: 'Search for candidates, then save the search to run it again with one tap.',
  findCandidates: 'Find candidates',
});

type SavedSearch = Outputs['savedSearches']['list']['items'][number];

function SavedSearchCard({
  search: { id, name, criteria, createdAt },
}: {
  search: SavedSearch;
}): ReactNode {
  const t = useStrings();
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const href: Href = {
    pathname: '/candidates',
    params: formatUrlParameters(criteria),
  };
  return (
    <>
      <LinkCard
        href={href}
        footer={
          <MutedText size="caption">{t('savedOn', { date: formatDate(createdAt) })}</MutedText>
        }
        action={
          <ActionMenu
            label={t('actions', { name })}
            title={name}
            actions={[
              { label: t('run'), icon: Search, onPress: () => router.navigate(href) },
              { label: t('rename'), icon: TextCursorInput, onPress: () => setSheet('rename') },
              {
                label: t('delete'),
                icon: Trash,
                isDestructive: true,
                onPress: () => setSheet('delete'),
              },
            ]}
          />
        }
      >
        <Text weight="bold">{name}</Text>
        <MutedText>{formatCriteria(criteria) || t('allCandidates')}</MutedText>
      </LinkCard>
      {sheet === 'rename' && (
        <NameSheet
          title={t('rename')}
          label={t('name')}
          schema={searchNameSchema}
          initialName={name}
          onSave={(newName) => api.savedSearches.rename.mutate({ id, name: newName })}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteMessage', { name })}
          confirmLabel={t('delete')}
          isDestructive
          onConfirm={() => api.savedSearches.delete.mutate({ id })}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}

export const SavedSearchesScreen = guardScreen('employer', function SavedSearchesScreen() {
  const t = useStrings();
  const query = useInfiniteQuery(trpc.savedSearches.list.infiniteQueryOptions({}, PAGING));
  return (
    <Screen title={t('title')} parentHref="/candidates">
      <PagedList
        query={query}
        renderItem={(search) => <SavedSearchCard search={search} />}
        empty={
          <EmptyState icon={Bookmark} title={t('emptyTitle')} message={t('emptyMessage')}>
            <Button label={t('findCandidates')} href="/candidates" />
          </EmptyState>
        }
      />
    </Screen>
  );
});
