import { canWithdraw } from '@portal/domain/applications';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { api, trpc } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { guardScreen } from '@/features/auth/guard';
import { ResumeView } from '@/features/resumes/resume-view';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Card } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen, ScreenBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { ApplicationCard } from './application-list';

const useStrings = createStringsHook('applicationScreen', {
  title: 'Your application',
  coverNote: 'Your cover note',
  withdraw: 'Withdraw application',
  confirmTitle: 'Withdraw this application?',
  confirmMessage: 'This cannot be undone. You can apply to a job only once more after withdrawing.',
  confirm: 'Withdraw',
});

export const ApplicationScreen = guardScreen('seeker', function ApplicationScreen() {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(trpc.applications.get.queryOptions({ id }));
  const [isWithdrawing, setIsWithdrawing] = useState(false);

  async function withdrawApplication(): Promise<void> {
    await api.applications.withdraw.mutate({ id });
    invalidateTopics(['jobs.get', 'favourites']);
  }

  return (
    <Screen title={t('title')} parentHref="/dashboard?tab=applications">
      <QueryView query={query}>
        {(application) => (
          <ScreenBody>
            <ApplicationCard application={application} href={`/jobs/${application.jobId}`} />
            {application.coverNote !== null && (
              <Card title={t('coverNote')} gap={8}>
                <Text selectable>{application.coverNote}</Text>
              </Card>
            )}
            {application.resumeSnapshot && <ResumeView resume={application.resumeSnapshot} />}
            {canWithdraw(application.stage) && (
              <Button
                label={t('withdraw')}
                variant="danger"
                requiresNetwork
                onPress={() => setIsWithdrawing(true)}
              />
            )}
          </ScreenBody>
        )}
      </QueryView>
      {isWithdrawing && (
        <ConfirmSheet
          title={t('confirmTitle')}
          message={t('confirmMessage')}
          confirmLabel={t('confirm')}
          isDestructive
          onConfirm={withdrawApplication}
          onClose={() => setIsWithdrawing(false)}
        />
      )}
    </Screen>
  );
});
