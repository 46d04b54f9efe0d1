import { decisionSchema } from '@portal/domain/trust';
import { useState, type ReactNode } from 'react';
import type { InferType } from 'yup';
import { api } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const useStrings = createStringsHook('decisions', {
  reason: 'Reason',
  reasonHint: 'The owner is told this, and it stays in the log.',
  confirm: 'Confirm',
  takeDownJob: 'Take down job',
  takeDownJobEffect:
    'The job leaves every list, and its open applicants are told. Its owner cannot bring it back.',
  releaseJob: 'Release job',
  releaseJobEffect: 'Seekers will see the job as it is now.',
  suspendAccount: 'Suspend account',
  suspendAccountEffect:
    'The owner can only read the reason, download their data or delete the account. Their jobs are hidden.',
  restoreAccount: 'Restore account',
  restoreAccountEffect: 'The owner can use the account again, and their jobs return.',
  unblockAddress: 'Unblock address',
  unblockAddressEffect: 'The address can sign up again. We send it no e-mail, so tell its owner.',
  markFraud: 'Take down for fraud',
  markFraudEffect:
    'The company and its jobs are hidden, its owner loses access to applicants at once, and everyone who applied or heard from it is warned.',
  restoreCompany: 'Restore company',
  restoreCompanyEffect:
    'Its jobs and account return, its open reports are closed, and anyone who was warned gets a correction.',
  approveVerification: 'Verify',
  approveVerificationEffect:
    'First check the number and name on the CAC public register, and that this account really acts for the company.',
  rejectVerification: 'Refuse verification',
  withdrawBadge: 'Withdraw badge',
  withdrawBadgeEffect: 'The company loses its badge, and can send a new request.',
  rejectVerificationEffect: 'The company has no badge, and can send a new request.',
});

const DECISIONS = {
  takeDownJob: (input) => api.operator.takeDownJob.mutate(input),
  releaseJob: (input) => api.operator.releaseJob.mutate(input),
  suspendAccount: (input) => api.operator.suspendAccount.mutate(input),
  restoreAccount: (input) => api.operator.restoreAccount.mutate(input),
  unblockAddress: (input) => api.operator.unblockAddress.mutate(input),
  markFraud: (input) => api.operator.markFraud.mutate(input),
  restoreCompany: (input) => api.operator.restoreCompany.mutate(input),
  approveVerification: (input) =>
    api.operator.decideVerification.mutate({ ...input, isApproved: true }),
  rejectVerification: (input) =>
    api.operator.decideVerification.mutate({ ...input, isApproved: false }),
  withdrawBadge: (input) => api.operator.decideVerification.mutate({ ...input, isApproved: false }),
} satisfies Record<string, (input: InferType<typeof decisionSchema>) => Promise<unknown>>;

interface DecisionProps {
  decision: keyof typeof DECISIONS;
  /** The id and the name of the job, account, company or request. */
  id: string;
  subject: string;
}

function DecisionSheet({
  decision,
  id,
  subject,
  onClose,
}: DecisionProps & { onClose: () => void }): ReactNode {
  const t = useStrings();
  const form = useSchemaForm(decisionSchema, { id, reason: '' });
  const submitForm = createSubmitHandler(form, (values) =>
    DECISIONS[decision](values).then(onClose),
  );
  return (
    <Sheet
      title={t(decision)}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t('confirm')}
          variant={decision === 'markFraud' ? 'danger' : 'primary'}
          onPress={submitForm}
        />
      }
    >
      <Text weight="bold">{subject}</Text>
      <Text>{t(`${decision}Effect`)}</Text>
      <TextField
        control={form.control}
        name="reason"
        label={t('reason')}
        hint={t('reasonHint')}
        multiline
      />
    </Sheet>
  );
}

export function DecisionButton(props: DecisionProps): ReactNode {
  const t = useStrings();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label={t(props.decision)}
        variant={props.decision === 'markFraud' ? 'danger' : 'secondary'}
        requiresNetwork
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DecisionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
