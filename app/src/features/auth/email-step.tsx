import { sendCodeSchema } from '@portal/domain/auth';
import { RADII } from '@portal/domain/design-tokens';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { LegalLinks } from '@/features/legal/legal-links';
import { createStringsHook } from '@/i18n';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { Icon } from '@/ui/icon';
import { Card, Row, Stack } from '@/ui/layout';
import { ScreenBody } from '@/ui/screen';
import { Heading, MutedText, Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { requestCode } from './request-code';

const useStrings = createStringsHook('emailStep', {
  headline: 'Good work, and an answer.',
  free: 'Free for seekers and employers',
  nationwide: 'Jobs in all 36 states and Abuja',
  tracked: 'See where each application stands',
  email: 'E-mail address',
  hint: 'We will send you a 6-digit code. No password needed.',
  submit: 'Send code',
  agreement: 'By continuing you agree to our terms.',
});

export function EmailStep({
  nextPath,
  onSent,
}: {
  nextPath?: string;
  onSent: (email: string) => void;
}): ReactNode {
  const t = useStrings();
  const colors = useColors();
  const form = useSchemaForm(sendCodeSchema, { email: '' });
  const submitForm = createSubmitHandler(form, async ({ email }) => {
    await requestCode(email, nextPath);
    onSent(email);
  });

  return (
    <ScreenBody>
      <Stack
        gap={8}
        padding={20}
        style={{ backgroundColor: colors.brand, borderRadius: RADII.card }}
      >
        <Heading color="onBrand">{t('headline')}</Heading>
        {(['free', 'nationwide', 'tracked'] as const).map((benefit) => (
          <Row key={benefit}>
            <Icon source={Check} size={18} color="accent" />
            <Text size="small" color="onBrand">
              {t(benefit)}
            </Text>
          </Row>
        ))}
      </Stack>
      <Card>
        <TextField
          control={form.control}
          name="email"
          label={t('email')}
          hint={t('hint')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          onSubmitEditing={submitForm}
        />
        <SubmitButton form={form} label={t('submit')} onPress={submitForm} />
      </Card>
      <Stack>
        <MutedText align="center">{t('agreement')}</MutedText>
        <LegalLinks includesDeletion />
      </Stack>
    </ScreenBody>
  );
}
