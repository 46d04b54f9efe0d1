import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { Screen } from '@/ui/screen';
import { ApplicantPane } from './applicant-pane';
import { UndoBar } from './undo-bar';

const useStrings = createStringsHook('applicantScreen', { title: 'Applicant' });

function JobUndoBar({ jobId }: { jobId: string }): ReactNode {
  return (
    <UndoBar jobId={jobId} summaryQuery={useQuery(trpc.desk.summary.queryOptions({ jobId }))} />
  );
}

export const ApplicantScreen = guardScreen('employer', function ApplicantScreen() {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: application } = useQuery(trpc.applications.get.queryOptions({ id }));
  return (
    <Screen
      title={application?.jobTitle ?? t('title')}
      pageTitle={t('title')}
      parentHref={application ? `/employer/jobs/${application.jobId}/applicants` : '/employer'}
    >
      <ApplicantPane id={id} />
      {application?.stage === 'rejected' && <JobUndoBar jobId={application.jobId} />}
    </Screen>
  );
});
