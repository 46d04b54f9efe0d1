import { ROLES, type Role } from '@portal/domain/auth';
import Building from 'lucide-react-native/icons/building';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { api, SKIP_INVALIDATION } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Icon } from '@/ui/icon';
import { LinkCard } from '@/ui/link-card';
import { ScreenBody } from '@/ui/screen';
import { Heading, MutedText, Text } from '@/ui/text';
import { setAccount } from './session';

const useStrings = createStringsHook('roleStep', {
  question: 'What brings you here?',
  seekerDescription: 'I want to find work and apply for jobs.',
  employerDescription: 'I want to post jobs and hire people.',
  seekerConfirm: 'Continue as a job seeker?',
  employerConfirm: 'Continue as an employer?',
  warning: 'You cannot change this later. To do both, use a second e-mail address.',
  confirm: 'Yes, continue',
});

const ICONS = { seeker: UserRound, employer: Building };

export function RoleStep(): ReactNode {
  const t = useStrings();
  const [role, setRole] = useState<Role>();
  return (
    <ScreenBody>
      <Heading>{t('question')}</Heading>
      {ROLES.getOptions().map(({ value, label }) => (
        <LinkCard
          key={value}
          avatar={<Icon source={ICONS[value]} size={28} color="primary" />}
          onPress={() => setRole(value)}
        >
          <Text weight="bold">{label}</Text>
          <MutedText>{t(`${value}Description`)}</MutedText>
        </LinkCard>
      ))}
      {role && (
        <ConfirmSheet
          title={t(`${role}Confirm`)}
          message={t('warning')}
          confirmLabel={t('confirm')}
          onConfirm={() => api.auth.chooseRole.mutate({ role }, SKIP_INVALIDATION).then(setAccount)}
          onClose={() => setRole(undefined)}
        />
      )}
    </ScreenBody>
  );
}
