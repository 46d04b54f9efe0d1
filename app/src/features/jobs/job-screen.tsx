import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Screen } from '@/ui/screen';
import { JobDetail, useJobQuery } from './job-detail';

const useStrings = createStringsHook('jobScreen', { title: 'Job details' });

export function JobScreen(): ReactNode {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('title')} pageTitle={useJobQuery(id).data?.title} parentHref="/jobs">
      <JobDetail jobId={id} />
    </Screen>
  );
}
