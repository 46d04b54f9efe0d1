import { APPLY_REFUSALS, applySchema } from '@portal/domain/applications';
import { LIMITS } from '@portal/domain/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { api, type Outputs } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { ResumePicker, useResumeChoice } from '@/features/resumes/resume-picker';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { OfflineBanner } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { joinDetails, MutedText } from '@/ui/text';

const useStrings = createStringsHook('applySheet', {
  title: 'Apply for this job',
  coverNote: 'Cover note',
  coverNoteHint: 'Say in a few lines why you fit this job.',
  submit: 'Send application',
  sentTitle: 'Application sent',
  sentMessage: '{{company}} has it now. We will tell you at each step.',
  view: 'View application',
  done: 'Done',
});

const formSchema = applySchema.pick(['coverNote']);

export function ApplySheet({
  job,
  onClose,
}: {
  job: Outputs['jobs']['get'];
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const choice = useResumeChoice();
  const { form, discardDraft } = useDraftForm(`application.${job.id}`, formSchema, {
    coverNote: '',
  });
  const [isSent, setIsSent] = useState(false);
  const { isSubmitting } = form.formState;

  const submitForm = createSubmitHandler(form, async (values) => {
    if (!choice.resumeId) return;
    await api['applications.apply'].mutate({ ...values, jobId: job.id, resumeId: choice.resumeId });
    setIsSent(true);
    discardDraft();
    invalidateTopics(['jobs.get', 'favourites']);
  });

  if (isSent) {
    return (
      <Sheet
        title={t('title')}
        onClose={onClose}
        footer={<Button label={t('done')} onPress={onClose} />}
      >
        <EmptyState
          icon={CircleCheck}
          title={t('sentTitle')}
          message={t('sentMessage', { company: job.companyName })}
        />
      </Sheet>
    );
  }
  if (job.applyRefusal && !isSubmitting) {
    return (
      <Sheet
        title={t('title')}
        onClose={onClose}
        footer={
          job.application && (
            <Button
              label={t('view')}
              href={`/applications/${job.application.id}`}
              onPress={onClose}
            />
          )
        }
      >
        <Banner message={APPLY_REFUSALS.getLabel(job.applyRefusal)} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('submit')}
          disabled={!choice.resumeId}
          onPress={submitForm}
        />
      }
    >
      <OfflineBanner />
      <MutedText>{joinDetails([job.title, job.companyName])}</MutedText>
      <ResumePicker choice={choice} />
      <TextField
        control={form.control}
        name="coverNote"
        label={t('coverNote')}
        hint={t('coverNoteHint')}
        isOptional
        multiline
        characterLimit={LIMITS.messageLength}
      />
    </Sheet>
  );
}
