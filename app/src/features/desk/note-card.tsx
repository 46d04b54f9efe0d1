import { noteSchema } from '@portal/domain/desk';
import { LIMITS } from '@portal/domain/limits';
import { cleanText } from '@portal/domain/text';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { api, SKIP_INVALIDATION, trpc } from '@/api/client';
import { queryClient } from '@/api/query-client';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Card } from '@/ui/layout';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('noteCard', {
  label: 'Private note',
  hint: 'The applicant cannot see this.',
  save: 'Save note',
  saved: 'Note saved',
});

interface NoteCardProps {
  applicationId: string;
  savedText: string;
}

function NoteForm({ applicationId: id, savedText }: NoteCardProps): ReactNode {
  const t = useStrings();
  const { form, discardDraft } = useDraftForm(`note.${id}`, noteSchema, { text: savedText });
  const typedText = useWatch({ control: form.control, name: 'text' });

  const submitForm = createSubmitHandler(form, async ({ text }) => {
    await api.desk.saveNote.mutate({ id, text }, SKIP_INVALIDATION);
    discardDraft();
    queryClient.setQueryData(
      trpc.applications.get.queryKey({ id }),
      (application) => application && { ...application, note: text },
    );
    showToast(t('saved'));
  });

  return (
    <>
      <TextField
        control={form.control}
        name="text"
        label={t('label')}
        hint={t('hint')}
        multiline
        characterLimit={LIMITS.paragraphLength}
        style={{ minHeight: 96 }}
      />
      {cleanText(typedText) !== savedText && (
        <SubmitButton form={form} label={t('save')} variant="secondary" onPress={submitForm} />
      )}
    </>
  );
}

export function NoteCard(props: NoteCardProps): ReactNode {
  return (
    <Card gap={8}>
      {/* The key restarts the form when the note is saved, on this device or another. */}
      <NoteForm key={props.savedText} {...props} />
    </Card>
  );
}
