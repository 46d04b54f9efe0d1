import { getPublishErrors } from '@portal/domain/job-rules';
import { jobSchema, type JobInput, type JobStatus } from '@portal/domain/jobs';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { RestoredDraftBanner } from '@/features/drafts/restored-draft-banner';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { requestPushPermission } from '@/features/notices/push';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { FormError } from '@/ui/form/submit';
import { createSubmitHandler, showFieldErrors } from '@/ui/form/use-schema-form';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { JobFields } from './job-fields';

const useStrings = createStringsHook('jobEditor', {
  saveDraft: 'Save draft',
  saveChanges: 'Save changes',
  publish: 'Publish',
  saved: 'Job saved',
  published: 'Your job is live',
  held: 'Saved, but seekers cannot see this job. Your dashboard says why.',
});

interface JobEditorProps {
  /** Absent for a new job. */
  jobId?: string;
  status: JobStatus;
  defaultValues: JobInput;
  /** Shown above the fields. */
  children?: ReactNode;
}

export default function JobEditor({
  jobId,
  status,
  defaultValues,
  children,
}: JobEditorProps): ReactNode {
  const t = useStrings();
  const { form, requestId, isRestored, discardDraft } = useDraftForm(
    `job.${jobId ?? 'new'}`,
    jobSchema,
    defaultValues,
  );
  const { isSubmitting } = form.formState;
  const [isPublishing, setIsPublishing] = useState(false);

  async function saveJob(values: JobInput, shouldPublish: boolean): Promise<void> {
    setIsPublishing(shouldPublish);
    const errors = shouldPublish || status === 'open' ? getPublishErrors(values, new Date()) : {};
    if (Object.keys(errors).length > 0) return showFieldErrors(form, errors);

    const savedJob = jobId
      ? await api.jobs.update.mutate({ ...values, id: jobId })
      : await api.jobs.create.mutate({ ...values, requestId });
    const job = shouldPublish ? await api.jobs.publish.mutate({ id: savedJob.id }) : savedJob;
    if (job.moderation) showToast(t('held'), 'notice');
    else showToast(t(shouldPublish ? 'published' : 'saved'));
    if (shouldPublish) requestPushPermission();
    router.dismissTo('/employer');
    discardDraft();
  }

  const isDraft = status === 'draft';
  return (
    <>
      <ScreenBody>
        {isRestored && <RestoredDraftBanner onDiscard={discardDraft} />}
        {children}
        <JobFields form={form} />
      </ScreenBody>
      <ScreenFooter>
        <FormError form={form} />
        <ButtonRow>
          <Button
            label={t(isDraft ? 'saveDraft' : 'saveChanges')}
            variant={isDraft ? 'secondary' : 'primary'}
            requiresNetwork
            isLoading={isSubmitting && !isPublishing}
            onPress={createSubmitHandler(form, (values) => saveJob(values, false))}
          />
          {isDraft && (
            <Button
              label={t('publish')}
              requiresNetwork
              isLoading={isSubmitting && isPublishing}
              onPress={createSubmitHandler(form, (values) => saveJob(values, true))}
            />
          )}
        </ButtonRow>
      </ScreenFooter>
    </>
  );
}
