import { ROLES, type Role } from '@portal/domain/auth';
import { useMutation } from '@tanstack/react-query';
import Building from 'lucide-react-native/icons/building';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { api, SKIP_INVALIDATION } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { Icon } from '@/ui/icon';
import { LinkCard } from '@/ui/link-card';
import { ScreenBody, ScreenFooter } from '@/ui/screen';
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

export function RoleStep({ initialRole }: { initialRole?: Role }): ReactNode {
  const t = useStrings();
  const [role, setRole] = useState(initialRole);
  const chooseRole = useMutation({
    mutationFn: (role: Role) => api.auth.chooseRole.mutate({ role }, SKIP_INVALIDATION),
    onSuccess: setAccount,
  });
  return (
    <>
      <ScreenBody>
        <Heading>{t('question')}</Heading>
        {ROLES.getOptions().map(({ value, label }) => (
          <LinkCard
            key={value}
            avatar={
              <Icon
                source={value === role ? CircleCheck : ICONS[value]}
                size={28}
                color="primary"
              />
            }
            isSelected={value === role}
            onPress={() => setRole(value)}
          >
            <Text weight="bold">{label}</Text>
            <MutedText>{t(`${value}Description`)}</MutedText>
          </LinkCard>
        ))}
      </ScreenBody>
      {role && (
        <ScreenFooter>
          <Text weight="bold" aria-live="polite">
            {t(`${role}Confirm`)}
          </Text>
          <MutedText>{t('warning')}</MutedText>
          <ButtonRow>
            <Button
              label={t('confirm')}
              requiresNetwork
              isLoading={chooseRole.isPending}
              onPress={() => chooseRole.mutate(role)}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
    </>
  );
}
