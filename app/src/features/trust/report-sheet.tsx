import { LIMITS } from '@portal/domain/limits';
import {
  REPORT_REASONS,
  REPORT_TARGETS,
  reportSchema,
  type ReportTarget,
} from '@portal/domain/trust';
import type { ReactNode } from 'react';
import { api } from '@/api/client';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { ChoiceField } from '@/ui/form/choice-field';
import { SubmitButton } from '@/ui/form/submit';
import { TextField } from '@/ui/form/text-field';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { showToast } from '@/ui/toast';

const useStrings = createStringsHook('reportSheet', {
  title: 'Report this {{target}}',
  reason: 'What is wrong?',
  details: 'What happened?',
  detailsHint: 'Our team reads every report. We never say who sent it.',
  submit: 'Send report',
  sent: 'Thank you. We will look into it.',
});

export function ReportSheet({
  target,
  targetId,
  onClose,
}: {
  target: ReportTarget;
  targetId: string;
  onClose: () => void;
}): ReactNode {
  const t = useStrings();
  const { form, discardDraft } = useDraftForm(`report.${target}.${targetId}`, reportSchema, {
    target,
    targetId,
  });
  const submitForm = createSubmitHandler(form, async (values) => {
    await api.trust.report.mutate(values);
    discardDraft();
    onClose();
    showToast(t('sent'));
  });
  return (
    <Sheet
      title={t('title', { target: REPORT_TARGETS.getLabel(target) })}
      onClose={onClose}
      footer={<SubmitButton form={form} label={t('submit')} onPress={submitForm} />}
    >
      <ChoiceField
        control={form.control}
        name="reason"
        label={t('reason')}
        options={REPORT_REASONS.getOptions()}
      />
      <TextField
        control={form.control}
        name="details"
        label={t('details')}
        hint={t('detailsHint')}
        isOptional
        multiline
        characterLimit={LIMITS.messageLength}
      />
    </Sheet>
  );
}
