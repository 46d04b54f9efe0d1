import { codeSchema } from '@portal/domain/auth';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { object } from 'yup';
import { api, SKIP_INVALIDATION } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { saveSessionToken } from '@/platform/server';
import { Button } from '@/ui/button';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { Card, Row } from '@/ui/layout';
import { ScreenBody } from '@/ui/screen';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { clearPendingSignIn } from './pending-sign-in';
import { requestCode } from './request-code';
import { getDeviceId, setAccount } from './session';

const useStrings = createStringsHook('codeStep', {
  sent: 'We sent a code to {{email}}.',
  code: '6-digit code',
  hint: 'It can take a minute. Check your spam folder too.',
  submit: 'Continue',
  resend: 'Send a new code',
  resent: 'We sent you a new code',
  changeEmail: 'Change e-mail',
});

const codeFormSchema = object({ code: codeSchema });

interface CodeStepProps {
  email: string;
  nextPath?: string;
  onChangeEmail: () => void;
}

export function CodeStep({ email, nextPath, onChangeEmail }: CodeStepProps): ReactNode {
  const t = useStrings();
  const form = useSchemaForm(codeFormSchema, { code: '' });
  const resend = useMutation({
    mutationFn: () => requestCode(email, nextPath),
    onSuccess: () => showToast(t('resent')),
  });

  const submitForm = createSubmitHandler(form, async ({ code }) => {
    const { token, account } = await api.auth.verifyCode.mutate(
      { email, code, deviceId: getDeviceId() },
      SKIP_INVALIDATION,
    );
    await saveSessionToken(token);
    clearPendingSignIn();
    setAccount(account);
  });

  const code = useWatch({ control: form.control, name: 'code' });
  const submitCompleteCode = useEffectEvent(submitForm);
  useEffect(() => {
    if (codeSchema.isValidSync(code)) submitCompleteCode();
  }, [code]);

  return (
    <ScreenBody>
      <Card>
        <Text>{t('sent', { email })}</Text>
        <TextField
          control={form.control}
          name="code"
          label={t('code')}
          hint={t('hint')}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          style={{ letterSpacing: 4 }}
          onSubmitEditing={submitForm}
        />
        <SubmitButton form={form} label={t('submit')} onPress={submitForm} />
      </Card>
      <Row wrap justify="space-between">
        <Button
          label={t('resend')}
          variant="quiet"
          requiresNetwork
          isLoading={resend.isPending}
          onPress={() => resend.mutate()}
        />
        <Button label={t('changeEmail')} variant="quiet" onPress={onChangeEmail} />
      </Row>
    </ScreenBody>
  );
}
