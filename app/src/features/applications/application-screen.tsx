import { canWithdraw } from '@portal/domain/applications';
import { formatAnswer } from '@portal/domain/questions';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { guardScreen } from '@/features/auth/guard';
import { ExportPdfButton } from '@/features/cv/export-button';
import { MessageButton } from '@/features/messages/message-button';
import { ResumeView } from '@/features/resumes/resume-view';
import { PaymentQuestion } from '@/features/trust/payment-question';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Card, Stack } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { MutedText, Text } from '@/ui/text';
import { ApplicationCard } from './application-list';
import { InterviewCard } from './interview-card';
import { InvitationActions } from './invitation-actions';
import { Timeline } from './timeline';
import type { Application } from './types';

const useStrings = createStringsHook('applicationScreen', {
  title: 'Your application',
  coverNote: 'Your cover note',
  answers: 'Your answers',
  withdraw: 'Withdraw application',
  withdrawTitle: 'Withdraw this application?',
  withdrawMessage:
    'This cannot be undone. You can apply to a job only once more after withdrawing.',
  withdrawConfirm: 'Withdraw',
  declineOffer: 'Decline offer',
  declineOfferTitle: 'Decline this offer?',
  declineOfferMessage: 'We will tell the employer. This cannot be undone.',
  declineOfferConfirm: 'Decline',
});

function EndApplicationButton({
  id,
  action,
}: {
  id: string;
  action: 'withdraw' | 'declineOffer';
}): ReactNode {
  const t = useStrings();
  const [isConfirming, setIsConfirming] = useState(false);

  async function endApplication(): Promise<void> {
    await api.applications[action].mutate({ id });
    invalidateTopics(['jobs.get', 'favourites']);
  }

  return (
    <>
      <Button
        label={t(action)}
        variant="danger"
        requiresNetwork
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t(`${action}Title`)}
          message={t(`${action}Message`)}
          confirmLabel={t(`${action}Confirm`)}
          isDestructive
          onConfirm={endApplication}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

function SubmittedContent({ application }: { application: Application }): ReactNode {
  const t = useStrings();
  const { id, answers, coverNote, resumeSnapshot } = application;
  if (!resumeSnapshot) return null;
  return (
    <>
      {answers.length > 0 && (
        <Card title={t('answers')} gap={12}>
          {answers.map((answer) => (
            <Stack key={answer.questionId}>
              <MutedText>{answer.text}</MutedText>
              <Text selectable>{formatAnswer(answer)}</Text>
            </Stack>
          ))}
        </Card>
      )}
      {coverNote !== null && (
        <Card title={t('coverNote')} gap={8}>
          <Text selectable>{coverNote}</Text>
        </Card>
      )}
      <ResumeView resume={resumeSnapshot} />
      <ButtonRow justify="flex-start">
        <ExportPdfButton source="application" id={id} name={resumeSnapshot.fullName} />
        {canWithdraw(application.stage) && <EndApplicationButton id={id} action="withdraw" />}
      </ButtonRow>
    </>
  );
}

function ApplicationDetail({ application }: { application: Application }): ReactNode {
  const { id, stage, interview } = application;
  const invitationActions = interview?.isUpcoming && (
    <InvitationActions applicationId={id} interview={interview} />
  );
  return (
    <>
      <ScreenBody>
        <ApplicationCard application={application} href={`/jobs/${application.jobId}`} />
        {interview && (
          <InterviewCard applicationId={id} interview={interview}>
            {interview.response !== null && invitationActions}
          </InterviewCard>
        )}
        <ButtonRow justify="flex-start">
          {application.resumeSnapshot && <MessageButton applicationId={id} />}
          {stage === 'offered' && <EndApplicationButton id={id} action="declineOffer" />}
        </ButtonRow>
        <Timeline events={application.events} />
        <PaymentQuestion applicationId={id} />
        <SubmittedContent application={application} />
      </ScreenBody>
      {invitationActions && interview.response === null && (
        <ScreenFooter>{invitationActions}</ScreenFooter>
      )}
    </>
  );
}

export const ApplicationScreen = guardScreen('seeker', function ApplicationScreen() {
  const t = useStrings();
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Screen title={t('title')} parentHref="/dashboard?tab=applications">
      <QueryView query={useQuery(trpc.applications.get.queryOptions({ id }))}>
        {(application) => <ApplicationDetail application={application} />}
      </QueryView>
    </Screen>
  );
});
