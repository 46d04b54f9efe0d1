import { formatDate } from '@portal/domain/dates';
import { getUploadPath } from '@portal/domain/files';
import { verificationRequestSchema } from '@portal/domain/trust';
import { useQuery } from '@tanstack/react-query';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactNode } from 'react';
import { api, trpc } from '@/api/client';
import { guardScreen } from '@/features/auth/guard';
import { createStringsHook } from '@/i18n';
import { pickDocument } from '@/platform/file-picker';
import { Banner } from '@/ui/banner';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/form/field';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { Card } from '@/ui/layout';
import { QueryView } from '@/ui/query-view';
import { Screen, ScreenBody, ScreenFooter } from '@/ui/screen';
import { Text } from '@/ui/text';
import { UploadButton, type StoredFile } from '@/ui/upload';

const useStrings = createStringsHook('verification', {
  title: 'Verification',
  heading: 'Show seekers that you are real',
  benefits:
    'A verified company has a badge on its jobs, page and messages, and can contact ten times as many candidates. It is free. A person on our team checks each request.',
  cacNumber: 'CAC number',
  cacNumberHint: 'The RC, BN or IT number on your certificate.',
  certificate: 'CAC certificate',
  certificateHint: 'A PDF or a clear photo, up to 5 MB. Only our team sees it.',
  attach: 'Attach certificate',
  replace: 'Replace certificate',
  submit: 'Ask for verification',
  rejected: 'We could not verify your last request: {{reason}}',
  pendingTitle: 'We are checking your certificate',
  pendingMessage: 'You sent {{cacNumber}} on {{date}}. We will tell you as soon as we decide.',
  approvedTitle: 'Your company is verified',
  approvedMessage: 'If you change your company’s name or website, you will need to verify again.',
});

function VerificationForm({ rejectionReason }: { rejectionReason?: string | null }): ReactNode {
  const t = useStrings();
  const form = useSchemaForm(verificationRequestSchema, { cacNumber: '' });
  const [fileName, setFileName] = useState<string>();

  function attachFile({ key, name }: StoredFile): void {
    form.setValue('certificateKey', key, { shouldValidate: true });
    setFileName(name);
  }

  return (
    <>
      <ScreenBody>
        {rejectionReason ? (
          <Banner tone="warning" message={t('rejected', { reason: rejectionReason })} />
        ) : null}
        <Card title={t('heading')}>
          <Text color="textMuted">{t('benefits')}</Text>
          <TextField
            control={form.control}
            name="cacNumber"
            label={t('cacNumber')}
            hint={t('cacNumberHint')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
          <Field
            label={t('certificate')}
            hint={t('certificateHint')}
            error={form.formState.errors.certificateKey?.message}
          >
            {fileName !== undefined && <Banner tone="success" message={fileName} />}
            <UploadButton
              label={t(fileName ? 'replace' : 'attach')}
              path={getUploadPath('certificate')}
              pickFile={() => pickDocument(['application/pdf', 'image/jpeg', 'image/png'])}
              onUploaded={attachFile}
            />
          </Field>
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <SubmitButton
          form={form}
          label={t('submit')}
          onPress={createSubmitHandler(form, (values) => api.verification.request.mutate(values))}
        />
      </ScreenFooter>
    </>
  );
}

export const VerificationScreen = guardScreen('employer', function VerificationScreen() {
  const t = useStrings();
  const query = useQuery(trpc.verification.mine.queryOptions());
  return (
    <Screen title={t('title')} parentHref="/employer">
      <QueryView query={query}>
        {(request) => {
          if (request?.status === 'approved')
            return (
              <EmptyState
                icon={BadgeCheck}
                title={t('approvedTitle')}
                message={t('approvedMessage')}
              />
            );
          if (request?.status === 'pending') {
            return (
              <EmptyState
                icon={Clock}
                title={t('pendingTitle')}
                message={t('pendingMessage', {
                  cacNumber: request.cacNumber,
                  date: formatDate(request.createdAt),
                })}
              />
            );
          }
          return <VerificationForm rejectionReason={request?.rejectionReason} />;
        }}
      </QueryView>
    </Screen>
  );
});
