import { cvSchema, type CvDraft } from '@portal/domain/cv';
import { formatPhoneNumber } from '@portal/domain/phone-format';
import { useEffect, useState, type ReactNode } from 'react';
import { api } from '@/api/client';
import { invalidateTopics } from '@/api/invalidation';
import { setAccount, useAccount } from '@/features/auth/session';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { ButtonRow } from '@/ui/button-row';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FormError } from '@/ui/form/submit';
import { createSubmitHandler, useSchemaForm } from '@/ui/form/use-schema-form';
import { OfflineBanner } from '@/ui/screen';
import { Sheet } from '@/ui/sheet';
import { ReviewEditor, ReviewOverview } from './review-content';

const useStrings = createStringsHook('cvReview', {
  title: 'Check your CV',
  edit: 'Edit',
  submit: 'Save and continue',
  discard: 'Discard this import',
  discardMessage: 'What we read from your CV, and your changes to it, will be lost.',
  confirmDiscard: 'Discard',
});

export interface PendingImport extends CvDraft {
  /** The idempotency key for saving this import. */
  requestId: string;
}

interface ReviewSheetProps {
  pendingImport: PendingImport;
  onChange: (pendingImport: PendingImport) => void;
  onSaved: (resumeId: string) => void;
  onDiscard: () => void;
  onClose: () => void;
}

export default function ReviewSheet({
  pendingImport,
  onChange,
  onSaved,
  onDiscard,
  onClose,
}: ReviewSheetProps): ReactNode {
  const t = useStrings();
  const account = useAccount();
  const { cv } = pendingImport;
  const form = useSchemaForm(cvSchema, { ...cv, phone: cv.phone && formatPhoneNumber(cv.phone) });
  const [isEditing, setIsEditing] = useState(false);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { errors, isSubmitting } = form.formState;
  // Of the fields that can be invalid, the overview is sure to show only the name.
  const hasHiddenError = Object.keys(errors).some(
    (field) => field !== 'root' && field !== 'fullName',
  );
  if (hasHiddenError && !isEditing) setIsEditing(true);

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values, name }) =>
          name && onChange({ ...pendingImport, cv: { ...pendingImport.cv, ...values } }),
      }),
    [form, pendingImport, onChange],
  );

  const submitForm = createSubmitHandler(form, async (values) => {
    const { id, fullName } = await api.resumes.createFromCv.mutate({
      ...values,
      requestId: pendingImport.requestId,
    });
    invalidateTopics(['profiles']);
    onSaved(id);
    if (account) setAccount({ ...account, name: fullName });
  });

  // iOS freezes when nested modals unmount together, so this sheet replaces the review.
  if (isDiscarding) {
    return (
      <ConfirmSheet
        title={t('discard')}
        message={t('discardMessage')}
        confirmLabel={t('confirmDiscard')}
        isDestructive
        isLocal
        onConfirm={onDiscard}
        onClose={() => setIsDiscarding(false)}
      />
    );
  }
  return (
    <Sheet
      title={t('title')}
      onClose={onClose}
      footer={
        <>
          <FormError form={form} />
          <ButtonRow>
            {!isEditing && (
              <Button label={t('edit')} variant="secondary" onPress={() => setIsEditing(true)} />
            )}
            <Button
              label={t('submit')}
              requiresNetwork
              isLoading={isSubmitting}
              onPress={submitForm}
            />
          </ButtonRow>
        </>
      }
    >
      <OfflineBanner isRounded />
      {isEditing ? (
        <ReviewEditor form={form} draft={pendingImport} />
      ) : (
        <ReviewOverview form={form} draft={pendingImport} />
      )}
      <Button label={t('discard')} variant="quiet" onPress={() => setIsDiscarding(true)} />
    </Sheet>
  );
}
