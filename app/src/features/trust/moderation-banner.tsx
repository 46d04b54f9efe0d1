import type { ReactNode } from 'react';
import type { Outputs } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Banner } from '@/ui/banner';

const useStrings = createStringsHook('moderationBanner', {
  held_by_screening:
    'Seekers cannot see this job. {{reason}}. Edit that out and it goes live at once, or wait for our team to review it.',
  held_for_review: 'Seekers cannot see this job. {{reason}}',
  removed: 'Our team removed this job: {{reason}}',
});

export function ModerationBanner({
  job,
}: {
  job: Pick<Outputs['jobs']['get'], 'moderation' | 'moderationReason'>;
}): ReactNode {
  const t = useStrings();
  if (!job.moderation) return null;
  return (
    <Banner
      tone={job.moderation === 'removed' ? 'danger' : 'warning'}
      message={t(job.moderation, { reason: job.moderationReason ?? '' })}
    />
  );
}
