import { REJECTION_UNDO_SECONDS, UNANSWERED_STAGES, type Stage } from '@portal/domain/applications';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { Checkbox } from '@/ui/form/checkbox';
import { SubmitButton } from '@/ui/form/submit';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { MutedText, Text } from '@/ui/text';
import { invalidateApplicants, sumStageCounts } from './desk-data';
import { MessageField, messageFormSchema } from './message-field';

const useStrings = createStringsHook('closeJob', {
  title: 'Close this job?',
  message: 'It will leave the job lists and stop taking applications. You can reopen it later.',
  unanswered_one: 'Say no to the 1 applicant still waiting for an answer',
  unanswered_other: 'Say no to the {{count}} applicants still waiting for an answer',
  advanced_one: 'Say no to the 1 applicant who is shortlisted or at interview',
  advanced_other: 'Say no to the {{count}} applicants who are shortlisted or at interview',
  undoHint: 'You will have {{count}} seconds to undo the rejections.',
  close: 'Close job',
  closeAndReject: 'Close job and reject {{count}}',
});

const STAGE_GROUPS: { name: 'unanswered' | 'advanced'; stages: Stage[] }[] = [
  { name: 'unanswered', stages: UNANSWERED_STAGES },
  { name: 'advanced', stages: ['shortlisted', 'interview'] },
];

/** No group starts ticked, because many recruiters close a job before they read its applicants. */
export function CloseJobSheet({
  jobId,
  onClose,
}: {
  jobId: string;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const { data: summary, isLoading } = useQuery(trpc.desk.summary.queryOptions({ jobId }));
  const { form, discardDraft } = useDraftForm(`closeJob.${jobId}`, messageFormSchema, {
    message: '',
  });
  const [checkedGroups, setCheckedGroups] = useState({ unanswered: false, advanced: false });
  const stages = STAGE_GROUPS.flatMap((group) => (checkedGroups[group.name] ? group.stages : []));
  const rejectionCount = sumStageCounts(summary?.stageCounts, stages);

  const submitForm = createSubmitHandler(form, async ({ message }) => {
    if (rejectionCount > 0) {
      await api.desk.moveApplicants.mutate({
        jobId,
        filter: { stages },
        stage: 'rejected',
        message,
      });
      invalidateApplicants();
    }
    // Closing comes last, because it can remove the job's card, and this sheet, from the list.
    await api.jobs.close.mutate({ id: jobId });
    // The desk has the Undo button.
    if (stages.length > 0) router.push(`/employer/jobs/${jobId}/applicants`);
    discardDraft();
    onClose();
  });

  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={rejectionCount > 0 ? t('closeAndReject', { count: rejectionCount }) : t('close')}
          disabled={isLoading}
          onPress={submitForm}
        />
      }
    >
      <Text>{t('message')}</Text>
      {STAGE_GROUPS.map((group) => {
        const count = sumStageCounts(summary?.stageCounts, group.stages);
        return (
          count > 0 && (
            <Checkbox
              key={group.name}
              label={t(group.name, { count })}
              isChecked={checkedGroups[group.name]}
              onChange={(isChecked) =>
                setCheckedGroups({ ...checkedGroups, [group.name]: isChecked })
              }
            />
          )
        );
      })}
      {rejectionCount > 0 && (
        <>
          <MutedText>{t('undoHint', { count: REJECTION_UNDO_SECONDS })}</MutedText>
          <MessageField control={form.control} stage="rejected" />
        </>
      )}
    </Sheet>
  );
}
