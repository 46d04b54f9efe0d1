import { getLagosDate } from '@portal/domain/dates';
import {
  formatTime,
  getLagosTime,
  invitationSchema,
  type InvitationInput,
} from '@portal/domain/interviews';
import { LIMITS } from '@portal/domain/limits';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import type { Application, Interview } from '@/features/applications/types';
import { useAccount } from '@/features/auth/session';
import { getDraft } from '@/features/drafts/store';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { ChoiceField } from '@/ui/form/choice-field';
import { FutureDateField } from '@/ui/form/date-fields';
import { FieldRow } from '@/ui/form/field';
import { SelectField } from '@/ui/form/select-field';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('invitationSheet', {
  title: 'Interview with {{name}}',
  date: 'Date',
  time: 'Time (WAT)',
  duration: 'Length',
  minutes: '{{count}} min',
  address: 'Address',
  addressHint: 'Add a landmark. Leave it empty for a video call.',
  link: 'Video call link',
  message: 'Message',
  messageHint: 'Whom to ask for, and what to bring.',
  send: 'Send invitation',
  sent: 'Invitation sent',
});

const DURATIONS_MINUTES = [15, 30, 60, 120];
const HOURS = Array.from({ length: 13 }, (_, index) => String(7 + index).padStart(2, '0'));
const TIMES = HOURS.flatMap((hour) =>
  ['00', '15', '30', '45'].map((minute) => `${hour}:${minute}`),
);

function getFormValues({
  startsAt,
  durationMinutes,
  address,
  link,
  message,
}: Interview): InvitationInput {
  return {
    date: getLagosDate(startsAt),
    time: getLagosTime(startsAt),
    durationMinutes,
    address,
    link,
    message,
  };
}

interface InvitationSheetProps {
  application: Application;
  name: string;
  onClose: () => void;
}

export function InvitationSheet({
  application: { id, jobId, interview },
  name,
  onClose,
}: InvitationSheetProps): ReactNode {
  const t = useStrings();
  // A job's interviews usually share a venue, so each invitation starts from the previous one's.
  const lastVenue = getDraft<Partial<InvitationInput>>(
    useAccount()?.id ?? 'guest',
    `lastVenue.${jobId}`,
  );
  const { form, discardDraft } = useDraftForm(
    `invitation.${id}`,
    invitationSchema,
    interview ? getFormValues(interview) : { durationMinutes: 30, ...lastVenue.read() },
  );
  const { control } = form;

  const submitForm = createSubmitHandler(form, async (values) => {
    await api.applications.invite.mutate({ ...values, id });
    invalidateTopics(['desk', 'jobs.mine']);
    const { durationMinutes, address, link } = values;
    lastVenue.write({ durationMinutes, address, link });
    discardDraft();
    showToast(t('sent'));
    onClose();
  });

  return (
    <Sheet
      title={t('title', { name })}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('send')} onPress={submitForm} />}
    >
      <FieldRow>
        <FutureDateField control={control} name="date" label={t('date')} />
        <SelectField
          control={control}
          name="time"
          label={t('time')}
          options={TIMES.map((value) => ({ value, label: formatTime(value) }))}
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="durationMinutes"
        label={t('duration')}
        options={DURATIONS_MINUTES.map((count) => ({
          value: count,
          label: t('minutes', { count }),
        }))}
      />
      <TextField
        control={control}
        name="address"
        label={t('address')}
        hint={t('addressHint')}
        autoComplete="street-address"
      />
      <TextField
        control={control}
        name="link"
        label={t('link')}
        isOptional
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="message"
        label={t('message')}
        hint={t('messageHint')}
        isOptional
        multiline
        characterLimit={LIMITS.messageLength}
        style={{ minHeight: 96 }}
      />
    </Sheet>
  );
}
