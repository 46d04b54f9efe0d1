import { getPublishErrors } from '@portal/domain/job-rules';
import { jobSchema, type JobInput, type JobStatus } from '@portal/domain/jobs';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { RestoredDraftBanner } from '@/features/drafts/restored-draft-banner';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { requestPushPermission } from '@/features/notices/push';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { FormError } from '@/ui/form/submit';
import { createSubmitHandler, showFieldErrors } from '@/ui/form/use-schema-form';
import { QueryView } from '@/ui/query-view';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { showToast } from '@/ui/toast';

// Two routes show the fields, so a static import would put them in the app's first download.
const JobFields = lazy(() => import('./job-fields'));

const useStrings = createStringsHook('jobEditor', {
  newTitle: 'New job',
  editTitle: 'Edit job',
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
}

function JobEditor({ jobId, status, defaultValues }: JobEditorProps): ReactNode {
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
        <Suspense>
          <JobFields form={form} />
        </Suspense>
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

export const NewJobScreen = guardScreen('employer', function NewJobScreen() {
  const t = useStrings();
  return (
    <Screen title={t('newTitle')} parentHref="/employer">
      <QueryView query={useQuery(trpc.companies.mine.queryOptions())}>
        {(company) => (
          <JobEditor
            status="draft"
            defaultValues={{
              jobType: 'full_time',
              workMode: 'onsite',
              experienceLevel: 'entry',
              state: company?.state,
              city: company?.city,
              address: company?.address,
            }}
          />
        )}
      </QueryView>
    </Screen>
  );
});

export const EditJobScreen = guardScreen('employer', function EditJobScreen() {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(trpc.jobs.get.queryOptions({ id }, { refetchOnMount: 'always' }));
  return (
    <Screen title={t('editTitle')} parentHref="/employer">
      {/* The key restarts the form once, when the cached job is replaced by the current one. */}
      <QueryView query={query}>
        {(job) => (
          <JobEditor
            key={`${id}-${query.isFetchedAfterMount}`}
            jobId={id}
            status={job.status}
            defaultValues={job}
          />
        )}
      </QueryView>
    </Screen>
  );
});
