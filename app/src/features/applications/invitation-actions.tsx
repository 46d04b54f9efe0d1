import {
  formatInterviewTime,
  invitationResponseSchema,
  type InvitationResponse,
} from '@portal/domain/interviews';
import { LIMITS } from '@portal/domain/limits';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { MutedText } from '@/ui/text';
import type { Interview } from './types';

const useStrings = createStringsHook('invitationActions', {
  accepted: 'Accept interview',
  reschedule: 'Another time',
  declined: 'Decline',
  rescheduleTitle: 'Ask for another time',
  rescheduleNote: 'Days and times that suit you',
  rescheduleSubmit: 'Send request',
  declinedTitle: 'Decline this interview?',
  declinedNote: 'Reason',
  declinedSubmit: 'Decline interview',
});

interface InvitationActionsProps {
  applicationId: string;
  interview: Interview;
}

type WrittenResponse = Exclude<InvitationResponse, 'accepted'>;

function ResponseSheet({
  applicationId: id,
  interview,
  response,
  onClose,
}: InvitationActionsProps & { response: WrittenResponse; onClose: () => void }): ReactNode {
  const t = useStrings();
  const { form, discardDraft } = useDraftForm(
    `invitationResponse.${id}.${response}`,
    invitationResponseSchema,
    { response, note: '' },
  );
  const submitForm = createSubmitHandler(form, async (values) => {
    await api.applications.answerInvitation.mutate({ ...values, id, sequence: interview.sequence });
    discardDraft();
    onClose();
  });
  return (
    <Sheet
      title={t(`${response}Title`)}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t(`${response}Submit`)} onPress={submitForm} />}
    >
      <MutedText>{formatInterviewTime(interview.startsAt)}</MutedText>
      <TextField
        control={form.control}
        name="note"
        label={t(`${response}Note`)}
        isOptional={response === 'declined'}
        multiline
        characterLimit={LIMITS.messageLength}
      />
    </Sheet>
  );
}

/** The seeker's answers to an invitation. An answer can be changed until the interview starts. */
export function InvitationActions(props: InvitationActionsProps): ReactNode {
  const t = useStrings();
  const { applicationId: id, interview } = props;
  const [response, setResponse] = useState<WrittenResponse>();
  const accept = useMutation(
    trpc.applications.answerInvitation.mutationOptions({
      onError: () => invalidateTopics(['applications']),
    }),
  );
  return (
    <>
      <ButtonRow>
        {(['declined', 'reschedule'] as const)
          .filter((option) => option !== interview.response)
          .map((option) => (
            <Button
              key={option}
              label={t(option)}
              variant="secondary"
              requiresNetwork
              onPress={() => setResponse(option)}
            />
          ))}
        {interview.response !== 'accepted' && (
          <Button
            label={t('accepted')}
            requiresNetwork
            isLoading={accept.isPending}
            onPress={() =>
              accept.mutate({ id, sequence: interview.sequence, response: 'accepted', note: '' })
            }
          />
        )}
      </ButtonRow>
      {response && (
        <ResponseSheet {...props} response={response} onClose={() => setResponse(undefined)} />
      )}
    </>
  );
}
