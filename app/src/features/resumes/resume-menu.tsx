import { getCvExportPath } from '@portal/domain/cv-paths';
import { lineSchema } from '@portal/domain/fields';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Copy from 'lucide-react-native/icons/copy';
import Download from 'lucide-react-native/icons/download';
import Pencil from 'lucide-react-native/icons/pencil';
import Star from 'lucide-react-native/icons/star';
import TextCursorInput from 'lucide-react-native/icons/text-cursor-input';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { object } from 'yup';
import { api, trpc, type Outputs } from '@/api/client';
import { downloadFile } from '@/api/files';
import { invalidateTopics } from '@/api/invalidation';
import { useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { NameSheet } from '@/ui/form/name-sheet';
import { showToast } from '@/ui/toast';
import { getResumeDraft } from './draft-sync';

const useStrings = createStringsHook('resumeMenu', {
  actions: 'Actions for {{title}}',
  edit: 'Edit',
  rename: 'Rename',
  duplicate: 'Duplicate',
  download: 'Download as PDF',
  downloading: 'Making your PDF…',
  setDefault: 'Set as default',
  delete: 'Delete',
  title: 'Resume title',
  deleteTitle: 'Delete this resume?',
  deleteMessage: 'This cannot be undone. Applications that you sent with it stay as they are.',
  deleteDefaultMessage:
    'This is your default resume. Employers will not find you in candidate search until you set another. This cannot be undone.',
});

export type ResumeSummary = Outputs['resumes']['list']['items'][number];

const renameSchema = object({ name: lineSchema.required() });

export function ResumeMenu({ resume }: { resume: ResumeSummary }): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const { id, title } = resume;
  const [sheet, setSheet] = useState<'rename' | 'delete'>();
  const duplicate = useMutation(trpc.resumes.duplicate.mutationOptions());
  const download = useMutation({
    mutationFn: () =>
      downloadFile(getCvExportPath('resume', id), `${account?.name ?? ''} ${title}.pdf`),
    onMutate: () => showToast(t('downloading')),
  });
  const setDefault = useMutation(
    trpc.resumes.setDefault.mutationOptions({ onSuccess: () => invalidateTopics(['profiles']) }),
  );

  async function deleteResume(): Promise<void> {
    await api.resumes.delete.mutate({ id });
    if (account) getResumeDraft(account.id, id).remove();
    invalidateTopics(['profiles']);
  }

  return (
    <>
      <ActionMenu
        label={t('actions', { title })}
        title={title}
        actions={[
          {
            label: t('edit'),
            icon: Pencil,
            isAvailableOffline: true,
            onPress: () => router.push(`/resumes/${id}`),
          },
          { label: t('rename'), icon: TextCursorInput, onPress: () => setSheet('rename') },
          { label: t('duplicate'), icon: Copy, onPress: () => duplicate.mutate({ id }) },
          { label: t('download'), icon: Download, onPress: () => download.mutate() },
          !resume.isDefault && {
            label: t('setDefault'),
            icon: Star,
            onPress: () => setDefault.mutate({ id }),
          },
          {
            label: t('delete'),
            icon: Trash,
            isDestructive: true,
            onPress: () => setSheet('delete'),
          },
        ]}
      />
      {sheet === 'rename' && (
        <NameSheet
          title={t('rename')}
          label={t('title')}
          schema={renameSchema}
          initialName={resume.title}
          onSave={(name) => api.resumes.update.mutate({ id: resume.id, title: name })}
          onClose={() => setSheet(undefined)}
        />
      )}
      {sheet === 'delete' && (
        <ConfirmSheet
          title={t('deleteTitle')}
          message={t(resume.isDefault ? 'deleteDefaultMessage' : 'deleteMessage')}
          confirmLabel={t('delete')}
          isDestructive
          onConfirm={deleteResume}
          onClose={() => setSheet(undefined)}
        />
      )}
    </>
  );
}
