import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Card } from '@/ui/layout';
import { MutedText } from '@/ui/text';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('paymentQuestion', {
  title: 'Were you asked to pay?',
  hint: 'Answer after your interview, or as soon as anyone asks you for money. The employer will not see your answer.',
  yes: 'Yes',
  no: 'No',
  confirmTitle: 'Report this employer?',
  confirmMessage: 'Your answer goes to our team as a report. Do not pay them anything.',
  confirm: 'Send report',
  thanks: 'Thank you for telling us',
});

export function PaymentQuestion({ applicationId }: { applicationId: string }): ReactNode {
  const t = useStrings();
  const { data: isOpen } = useQuery(
    trpc.trust.isPaymentQuestionOpen.queryOptions({ applicationId }, { refetchOnMount: 'always' }),
  );
  const [isConfirming, setIsConfirming] = useState(false);
  const showThanks = (): void => showToast(t('thanks'));
  const answer = useMutation(
    trpc.trust.answerPaymentQuestion.mutationOptions({ onSuccess: showThanks }),
  );
  if (!isOpen) return null;
  return (
    <Card title={t('title')} gap={8}>
      <MutedText>{t('hint')}</MutedText>
      <ButtonRow justify="flex-start">
        <Button
          label={t('no')}
          variant="secondary"
          requiresNetwork
          isLoading={answer.isPending}
          onPress={() => answer.mutate({ applicationId, wasAskedToPay: false })}
        />
        <Button
          label={t('yes')}
          variant="secondary"
          requiresNetwork
          onPress={() => setIsConfirming(true)}
        />
      </ButtonRow>
      {isConfirming && (
        <ConfirmSheet
          title={t('confirmTitle')}
          message={t('confirmMessage')}
          confirmLabel={t('confirm')}
          onConfirm={() =>
            api.trust.answerPaymentQuestion
              .mutate({ applicationId, wasAskedToPay: true })
              .then(showThanks)
          }
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Card>
  );
}
