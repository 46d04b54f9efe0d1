import { STAGES, type Stage } from '@portal/domain/applications';
import { INVITATION_RESPONSES, type InvitationResponse } from '@portal/domain/interviews';
import type { ReactNode } from 'react';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/theme';

const STAGE_TONES: Record<Stage, Tone> = {
  submitted: 'neutral',
  reviewed: 'neutral',
  shortlisted: 'success',
  interview: 'warning',
  offered: 'success',
  hired: 'success',
  declined: 'neutral',
  rejected: 'danger',
  withdrawn: 'neutral',
};

const RESPONSE_TONES: Record<InvitationResponse, Tone> = {
  accepted: 'success',
  declined: 'danger',
  reschedule: 'warning',
};

export function InvitationBadge({ response }: { response: InvitationResponse }): ReactNode {
  return <Badge label={INVITATION_RESPONSES.getLabel(response)} tone={RESPONSE_TONES[response]} />;
}

export function StageBadge({ stage }: { stage: Stage }): ReactNode {
  return <Badge label={STAGES.getLabel(stage)} tone={STAGE_TONES[stage]} />;
}
