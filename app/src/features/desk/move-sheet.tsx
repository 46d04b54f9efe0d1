import {
  canMoveTo,
  REJECTION_UNDO_SECONDS,
  STAGES,
  type EmployerStage,
  type Stage,
} from '@portal/domain/applications';
import { formatInteger } from '@portal/domain/numbers';
import type { ReactNode } from 'react';
import { api, type Inputs } from '@/api/client';
import { useDraftForm } from '@/features/drafts/use-draft-form';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';
import { SubmitButton } from '@/ui/form/submit';
import { createSubmitHandler } from '@/ui/form/use-schema-form';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';
import { invalidateApplicants, sumStageCounts, type StageCounts } from './desk-data';
import { MessageField, messageFormSchema, useLastMessage } from './message-field';

const useStrings = createStringsHook('moveSheet', {
  title: 'Move {{subject}} to {{stage}}?',
  rejectionTitle: 'Reject {{subject}}?',
  applicants_one: '1 applicant',
  applicants_other: '{{total}} applicants',
  stageCount: '{{total}} at {{stage}}',
  mixedStages: 'Your selection has {{stageCounts}}.',
  forwardNotice: 'We will tell them now. A stage cannot be moved back.',
  rejectionNotice: 'We will tell them kindly after {{count}} seconds. Until then you can undo it.',
  move: 'Move',
  reject: 'Reject',
  moved_one: '1 applicant moved to {{stage}}',
  moved_other: '{{count}} applicants moved to {{stage}}',
});

export interface MoveTarget {
  input: Omit<Inputs['desk']['moveApplicants'], 'stage' | 'message'>;
  stageCounts: StageCounts;
  /** Set when the target is one applicant. */
  name?: string;
}

/** Returns the stages at which `target` has applicants who can move to `nextStage`. */
export function getMovableStages(target: MoveTarget, nextStage: EmployerStage): Stage[] {
  return STAGES.values.filter((stage) => target.stageCounts[stage] && canMoveTo(stage, nextStage));
}

interface MoveSheetProps {
  target: MoveTarget;
  stage: EmployerStage;
  onMoved?: () => void;
  onClose: () => void;
}

export function MoveSheet({ target, stage, onMoved, onClose }: MoveSheetProps): ReactNode {
  const t = useStrings();
  const { input, stageCounts, name } = target;
  const lastMessage = useLastMessage(stage);
  const draftName = `move.${input.jobId}.${name ? input.ids?.[0] : 'bulk'}.${stage}`;
  const { form, discardDraft } = useDraftForm(draftName, messageFormSchema, { message: '' });
  const isRejection = stage === 'rejected';
  const stageLabel = STAGES.getLabel(stage);
  const fromStages = getMovableStages(target, stage);
  const count = sumStageCounts(stageCounts, fromStages);

  const submitForm = createSubmitHandler(form, async ({ message }) => {
    const { movedCount } = await api.desk.moveApplicants.mutate({ ...input, stage, message });
    invalidateApplicants();
    if (message && !name) lastMessage.write(message);
    if (!isRejection) showToast(t('moved', { count: movedCount, stage: stageLabel }));
    discardDraft();
    onMoved?.();
    onClose();
  });

  const breakdown = fromStages.map((from) =>
    t('stageCount', { total: formatInteger(stageCounts[from] ?? 0), stage: STAGES.getLabel(from) }),
  );
  const subject = name ?? t('applicants', { count, total: formatInteger(count) });
  return (
    <Sheet
      title={t(isRejection ? 'rejectionTitle' : 'title', { subject, stage: stageLabel })}
      onClose={onClose}
      footer={
        <SubmitButton
          form={form}
          label={t(isRejection ? 'reject' : 'move')}
          variant={isRejection ? 'danger' : 'primary'}
          onPress={submitForm}
        />
      }
    >
      {fromStages.length > 1 && (
        <Banner tone="warning" message={t('mixedStages', { stageCounts: breakdown.join(', ') })} />
      )}
      <Text>
        {isRejection ? t('rejectionNotice', { count: REJECTION_UNDO_SECONDS }) : t('forwardNotice')}
      </Text>
      <MessageField control={form.control} stage={stage} />
    </Sheet>
  );
}
