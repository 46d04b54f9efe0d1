import { APPLY_REFUSALS } from '@portal/domain/applications';
import { LIMITS } from '@portal/domain/limits';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactNode } from 'react';
import { api, type Outputs } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { CompanyName } from '@/features/companies/company-name';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { requestPushPermission } from '@/features/notices/push';
import { ResumePicker, useResumeChoice } from '@/features/resumes/resume-picker';
import { createStringsHook } from '@/i18n';
import { Avatar } from '@/ui/avatar';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { EmptyState } from '@/ui/empty-state';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Row, Stack } from '@/ui/layout';
import { OfflineBanner } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { AnswerField, createApplicationSchema, getAnswerFieldName } from './answer-fields';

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

export function ApplySheet({
  job,
  onClose,
}: {
  job: Outputs['jobs']['get'];
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const choice = useResumeChoice();
  const { form, discardDraft } = useDraftForm(
    `application.${job.id}`,
    createApplicationSchema(job.questions),
    {
      coverNote: '',
    },
  );
  const [isSent, setIsSent] = useState(false);
  const { isSubmitting } = form.formState;

  const submitForm = createSubmitHandler(form, async (values) => {
    if (!choice.resumeId) return;
    const answers = job.questions.map((question) => ({
      questionId: question.id,
      text: question.text,
      value: values[getAnswerFieldName(question)] ?? '',
    }));
    await api['applications.apply']
      .mutate({ jobId: job.id, resumeId: choice.resumeId, coverNote: values.coverNote, answers })
      // A refusal can mean that the job has closed or that its questions have changed.
      .finally(() => invalidateTopics(['jobs.get', 'favourites']));
    setIsSent(true);
    discardDraft();
    requestPushPermission();
  });

  if (isSent) {
    return (
      <Sheet
        title={t('title')}
        onClose={onClose}
        footer={
          <ButtonRow>
            <Button label={t('done')} onPress={onClose} />
          </ButtonRow>
        }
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
            <ButtonRow>
              <Button
                label={t('view')}
                href={`/applications/${job.application.id}`}
                onPress={onClose}
              />
            </ButtonRow>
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
      <OfflineBanner isRounded />
      <Row gap={12}>
        <Avatar name={job.companyName} logoKey={job.logoKey} />
        <Stack fill>
          <Text weight="bold" numberOfLines={2}>
            {job.title}
          </Text>
          <CompanyName name={job.companyName} isVerified={job.isVerified} />
        </Stack>
      </Row>
      <ResumePicker choice={choice} />
      {job.questions.map((question) => (
        <AnswerField key={question.id} control={form.control} question={question} />
      ))}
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
