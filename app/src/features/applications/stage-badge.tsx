import { STAGES, type Stage } from '@portal/domain/applications';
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

export function StageBadge({ stage }: { stage: Stage }): ReactNode {
  return <Badge label={STAGES.getLabel(stage)} tone={STAGE_TONES[stage]} />;
}
