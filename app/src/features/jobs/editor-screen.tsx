import { useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense } from 'react';
import { trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { ModerationBanner } from '@/features/trust/moderation-banner';
import { createStringsHook } from '@/i18n';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';

// Two routes show the editor, so a static import would put it in the app's first load.
const JobEditor = lazy(() => import('./job-editor'));

const useStrings = createStringsHook('jobEditorScreen', {
  newTitle: 'New job',
  editTitle: 'Edit job',
});

export const NewJobScreen = guardScreen('employer', function NewJobScreen() {
  const t = useStrings();
  return (
    <Screen title={t('newTitle')} parentHref="/employer">
      <QueryView query={useQuery(trpc.companies.mine.queryOptions())}>
        {(company) => (
          <Suspense>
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
          </Suspense>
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
        {(job) =>
          !job.isOwner ? (
            <Redirect href={`/jobs/${id}`} />
          ) : (
            <Suspense>
              <JobEditor
                key={`${id}-${query.isFetchedAfterMount}`}
                jobId={id}
                status={job.status}
                defaultValues={job}
              >
                <ModerationBanner job={job} />
              </JobEditor>
            </Suspense>
          )
        }
      </QueryView>
    </Screen>
  );
});
