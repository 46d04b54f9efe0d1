import { stageMessageSchema, type EmployerStage } from '@portal/domain/applications';
import { LIMITS } from '@portal/domain/limits';
import { useState, type ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { object, type InferType } from 'yup';
import { useAccount } from '@/features/auth/session';
import { getDraft, type Draft } from '@/features/drafts/store';
import { createStringsHook } from '@/i18n';
import { ChoiceField } from '@/ui/form/choice-field';
import { TextField } from '@/ui/form/text-field';

const useStrings = createStringsHook('stageMessage', {
  template: 'Template',
  none: 'No message',
  lastUsed: 'Your last message',
  message: 'Message',
  hint: 'We replace {name}, {job} and {company} for each applicant.',
  stillReadingLabel: 'Still reading',
  stillReading:
    'Dear {name},\n\nThank you for applying for the {job} role. We are still reading applications and will write again when we have decided.\n\n{company}',
  nextStepsLabel: 'Next steps',
  nextSteps:
    'Dear {name},\n\nWe liked your application for the {job} role. Please keep your phone on: we will contact you soon about an interview.\n\n{company}',
  offerLabel: 'Offer letter to follow',
  offer:
    'Dear {name},\n\nWe are pleased to offer you the {job} role. Your offer letter, with the pay and the start date, will follow by e-mail.\n\n{company}',
  welcomeLabel: 'Welcome',
  welcome: 'Dear {name},\n\nWelcome to {company}. We look forward to your first day.',
  closerMatchLabel: 'Closer matches',
  closerMatch:
    'Dear {name},\n\nThank you for the time that you put into your application for the {job} role. Other applicants were a closer match this time. You are welcome to apply to us again.\n\n{company}',
  requirementLabel: 'Requirement not met',
  requirement:
    'Dear {name},\n\nThank you for applying. The {job} role has a requirement that your application does not show, so we cannot take it further. We wish you success in your search.\n\n{company}',
  filledLabel: 'Position filled',
  filled:
    'Dear {name},\n\nThe {job} position has now been filled. Thank you for your interest in working with us, and for waiting for our answer.\n\n{company}',
});

const TEMPLATE_NAMES = {
  reviewed: ['stillReading'],
  shortlisted: ['nextSteps'],
  interview: ['nextSteps'],
  offered: ['offer'],
  hired: ['welcome'],
  rejected: ['closerMatch', 'requirement', 'filled'],
} as const;

export const messageFormSchema = object({ message: stageMessageSchema });

/** The message of the last bulk move to `stage`. It is the recruiter's own template on this device. */
export function useLastMessage(stage: EmployerStage): Draft<string> {
  return getDraft(useAccount()?.id ?? 'guest', `lastMessage.${stage}`);
}

interface MessageFieldProps {
  control: Control<InferType<typeof messageFormSchema>>;
  stage: EmployerStage;
}

export function MessageField({ control, stage }: MessageFieldProps): ReactNode {
  const t = useStrings();
  const [lastMessage] = useState(useLastMessage(stage).read);
  const options = [
    { label: t('none'), value: '' },
    ...TEMPLATE_NAMES[stage].map((name) => ({ label: t(`${name}Label`), value: t(name) })),
  ];
  if (lastMessage && !options.some(({ value }) => value === lastMessage))
    options.push({ label: t('lastUsed'), value: lastMessage });
  return (
    <>
      <ChoiceField control={control} name="message" label={t('template')} options={options} />
      <TextField
        control={control}
        name="message"
        label={t('message')}
        hint={t('hint')}
        isOptional
        multiline
        characterLimit={LIMITS.messageLength}
        style={{ minHeight: 196 }}
      />
    </>
  );
}
