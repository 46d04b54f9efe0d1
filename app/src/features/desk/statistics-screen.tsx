import { STAGES } from '@portal/domain/applications';
import { formatInteger } from '@portal/domain/numbers';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { FieldRow } from '@/ui/form/field';
import { Card, Row, Stack } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress-bar';
import { QueryView } from '@/ui/query-view';
import { Screen, ScreenBody } from '@/ui/screen';
import { MutedText, Text } from '@/ui/text';
import { DailyChart } from './daily-chart';
import { sumStageCounts, type StageCounts } from './desk-data';

const useStrings = createStringsHook('statisticsScreen', {
  title: 'Chart',
  views: 'Views',
  applications: 'Applications',
  dailyViews: 'Views each day',
  dailyApplications: 'Applications each day',
  stages: 'Applications at each stage',
});

function TotalCard({ label, count }: { label: string; count: number }): ReactNode {
  return (
    <Card gap={0}>
      <MutedText>{label}</MutedText>
      <Text size="display" weight="bold">
        {formatInteger(count)}
      </Text>
    </Card>
  );
}

function StageChart({ stageCounts }: { stageCounts: StageCounts }): ReactNode {
  const t = useStrings();
  const totalCount = Math.max(1, sumStageCounts(stageCounts));
  return (
    <Card title={t('stages')} gap={8}>
      {STAGES.getOptions().map(({ value, label }) => {
        const count = stageCounts[value] ?? 0;
        return (
          <Row key={value} gap={12}>
            <Text size="small" style={{ width: 104 }}>
              {label}
            </Text>
            <Stack fill>
              <ProgressBar label={label} percent={(100 * count) / totalCount} />
            </Stack>
            <Text size="small" weight="bold" style={{ minWidth: 40, textAlign: 'right' }}>
              {formatInteger(count)}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

export const StatisticsScreen = guardScreen('employer', function StatisticsScreen() {
  const t = useStrings();
  const { id: jobId } = useLocalSearchParams<{ id: string }>();
  // A view sends no live event for this query, so each visit refetches it.
  const query = useQuery(trpc.desk.statistics.queryOptions({ jobId }, { staleTime: 0 }));
  return (
    <Screen
      title={query.data?.jobTitle || t('title')}
      pageTitle={t('title')}
      parentHref={`/employer/jobs/${jobId}/applicants`}
      width="wide"
    >
      <QueryView query={query}>
        {({ viewCount, stageCounts, days }) => (
          <ScreenBody>
            <Stack gap={16}>
              <FieldRow minWidth={140}>
                <TotalCard label={t('views')} count={viewCount} />
                <TotalCard label={t('applications')} count={sumStageCounts(stageCounts)} />
              </FieldRow>
              <FieldRow minWidth={280}>
                <DailyChart
                  title={t('dailyViews')}
                  color="borderStrong"
                  points={days.map((row) => ({ day: row.day, count: row.viewCount }))}
                />
                <DailyChart
                  title={t('dailyApplications')}
                  color="primary"
                  points={days.map((row) => ({ day: row.day, count: row.applicationCount }))}
                />
              </FieldRow>
              <StageChart stageCounts={stageCounts} />
            </Stack>
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
});
