import { ACTIVE_STAGES, STAGES } from '@portal/domain/applications';
import { getApplicantsCsvPath } from '@portal/domain/desk';
import { keepPreviousData, useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { downloadFile } from '@/api/files';
import { PAGING } from '@/api/paging';
import { guardScreen } from '@/features/auth/guard';
import { useUrlState } from '@/features/navigation/use-url-state';
import { createStringsHook } from '@/i18n';
import { ActionMenu } from '@/ui/action-menu';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { useIsDesktop } from '@/ui/theme';
import { ApplicantBrowser } from './applicant-browser';
import { DeskFilters, deskStateSchema } from './desk-filters';

const useStrings = createStringsHook('deskScreen', {
  title: 'Applicants',
  pageTitle: 'Applicants for {{job}}',
  tools: 'Chart and download',
  statistics: 'Chart',
  csv: 'Download CSV',
});

function DeskTools({ jobId, fileName }: { jobId: string; fileName: string }): ReactNode {
  const t = useStrings();
  const statisticsHref = `/employer/jobs/${jobId}/statistics`;
  const download = useMutation({
    mutationFn: () => downloadFile(getApplicantsCsvPath(jobId), `${fileName}.csv`),
  });
  const chart = { label: t('statistics'), icon: ChartColumn };
  const csv = { label: t('csv'), icon: Download, onPress: () => download.mutate() };
  if (useIsDesktop()) {
    return (
      <>
        <Button {...chart} variant="secondary" href={statisticsHref} />
        <Button {...csv} variant="secondary" requiresNetwork isLoading={download.isPending} />
      </>
    );
  }
  return (
    <ActionMenu
      label={t('tools')}
      title={t('tools')}
      actions={[
        { ...chart, isAvailableOffline: true, onPress: () => router.push(statisticsHref) },
        csv,
      ]}
    />
  );
}

export const DeskScreen = guardScreen('employer', function DeskScreen() {
  const t = useStrings();
  const subscribed = useIsFocused();
  const { id: jobId } = useLocalSearchParams<{ id: string }>();
  const [state, setState] = useUrlState(deskStateSchema);
  const { stage, sort = 'fit', ...criteria } = state;
  const stages = stage
    ? STAGES.values.filter((value) => stage === 'all' || stage === value)
    : ACTIVE_STAGES;
  const filter = { ...criteria, stages };

  const summaryQuery = useQuery(
    trpc.desk.summary.queryOptions(
      { ...criteria, jobId },
      { placeholderData: keepPreviousData, subscribed },
    ),
  );
  const listQuery = useInfiniteQuery(
    trpc.applications.forJob.infiniteQueryOptions(
      { ...filter, jobId, sort },
      { ...PAGING, subscribed },
    ),
  );
  const summary = summaryQuery.data;
  const pageTitle = summary ? t('pageTitle', { job: summary.jobTitle }) : t('title');

  return (
    <Screen
      title={summary?.jobTitle || t('title')}
      pageTitle={pageTitle}
      parentHref="/employer"
      width="wide"
      actions={<DeskTools jobId={jobId} fileName={pageTitle} />}
    >
      <DeskFilters state={state} summary={summary} onChange={setState} />
      {/* The key clears the selection, which must not outlive the filter that it was made under. */}
      <ApplicantBrowser
        key={JSON.stringify(state)}
        jobId={jobId}
        filter={filter}
        listQuery={listQuery}
        summaryQuery={summaryQuery}
      />
    </Screen>
  );
});
