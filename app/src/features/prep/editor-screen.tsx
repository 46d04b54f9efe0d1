import { LIMITS } from '@portal/domain/limits';
import { articleSchema, type ArticleInput } from '@portal/domain/prep';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { RestoredDraftBanner } from '@/features/drafts/restored-draft-banner';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Card, Stack } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { RichText } from '@/ui/rich-text';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';
import type { Article } from './use-ticks';

const useStrings = createStringsHook('articleEditor', {
  newTitle: 'New article',
  editTitle: 'Edit article',
  title: 'Title',
  summary: 'Summary',
  body: 'Article',
  bodyHint: 'Start a line with # for a heading or - for a bullet. Put **stars** around bold text.',
  checklist: 'Checklist',
  checklistHint: 'One item a line. Readers lose their tick on an item that you reword.',
  order: 'Position',
  orderHint: 'Lower numbers come first.',
  preview: 'Preview',
  save: 'Save article',
  saved: 'Article saved',
  delete: 'Delete article',
  deleteTitle: 'Delete this article?',
  deleteMessage: "The article and every reader's ticks on it will be gone for good.",
  confirmDelete: 'Delete',
  deleted: 'Article deleted',
});

const LIST_HREF = '/operator/prep';

function ArticleEditor({ article }: { article?: Article }): ReactNode {
  const t = useStrings();
  const [openSheet, setOpenSheet] = useState<'preview' | 'delete'>();
  const { form, requestId, isRestored, discardDraft } = useDraftForm(
    `article.${article?.id ?? 'new'}`,
    articleSchema,
    article ?? { order: 0 },
  );
  const { control } = form;

  function closeEditor(message: string): void {
    showToast(message);
    router.dismissTo(LIST_HREF);
    discardDraft();
  }

  async function saveArticle(values: ArticleInput): Promise<void> {
    if (article) await api.prep.update.mutate({ ...values, id: article.id });
    else await api.prep.create.mutate({ ...values, requestId });
    closeEditor(t('saved'));
  }

  async function deleteArticle(id: string): Promise<void> {
    await api.prep.delete.mutate({ id });
    closeEditor(t('deleted'));
  }

  return (
    <>
      <ScreenBody>
        {isRestored && <RestoredDraftBanner onDiscard={discardDraft} />}
        <Card>
          <TextField control={control} name="title" label={t('title')} />
          <TextField control={control} name="summary" label={t('summary')} isOptional />
          <TextField
            control={control}
            name="body"
            label={t('body')}
            hint={t('bodyHint')}
            multiline
            style={{ minHeight: 280 }}
            characterLimit={LIMITS.descriptionLength}
          />
          <TextField
            control={control}
            name="checklist"
            label={t('checklist')}
            hint={t('checklistHint')}
            multiline
            isOptional
          />
          <TextField
            control={control}
            name="order"
            label={t('order')}
            hint={t('orderHint')}
            inputMode="numeric"
          />
        </Card>
        <ButtonRow justify="flex-start">
          <Button
            label={t('preview')}
            variant="secondary"
            onPress={() => setOpenSheet('preview')}
          />
          {article && (
            <Button
              label={t('delete')}
              variant="danger"
              requiresNetwork
              onPress={() => setOpenSheet('delete')}
            />
          )}
        </ButtonRow>
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton
          form={form}
          label={t('save')}
          onPress={createSubmitHandler(form, saveArticle)}
        />
      </ScreenFooter>
      {openSheet === 'preview' && (
        <Sheet title={t('preview')} onClose={() => setOpenSheet(undefined)}>
          {/* The keyboard can scroll the sheet only if something in it takes focus. */}
          <Stack tabIndex={0}>
            <RichText text={form.getValues('body') ?? ''} />
          </Stack>
        </Sheet>
      )}
      {openSheet === 'delete' && article && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t('deleteMessage')}
          confirmLabel={t('confirmDelete')}
          isDestructive
          onConfirm={() => deleteArticle(article.id)}
          onClose={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}

function SavedArticleEditor({ id }: { id: string }): ReactNode {
  const query = useQuery(trpc.prep.get.queryOptions({ id }, { refetchOnMount: 'always' }));
  // The key restarts the form once, when the cached article is replaced by the current one.
  return (
    <QueryView query={query}>
      {(article) => <ArticleEditor key={`${id}-${query.isFetchedAfterMount}`} article={article} />}
    </QueryView>
  );
}

/** One route serves new and saved articles, which keeps the editor out of the app's first load. */
export const ArticleEditorScreen = guardScreen(
  'operator',
  function ArticleEditorScreen(): ReactNode {
    const t = useStrings();
    const { id } = useLocalSearchParams<{ id: string }>();
    const isNew = id === 'new';
    return (
      <Screen title={t(isNew ? 'newTitle' : 'editTitle')} parentHref={LIST_HREF}>
        {isNew ? <ArticleEditor /> : <SavedArticleEditor id={id} />}
      </Screen>
    );
  },
);
