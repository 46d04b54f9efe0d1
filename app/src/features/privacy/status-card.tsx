import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { MutedText } from '@/ui/text';

const useStrings = createStringsHook('privacyStatus', {
  searchableTitle: 'Employers can find you',
  hiddenTitle: 'Employers cannot find you',
  searchable:
    'They see your default resume. Your e-mail, phone and PDF stay hidden until you apply to them or share your details.',
  notOpenToWork:
    'Only the companies that you apply to see your resume. Say that you are open to work to be found.',
  resumeMissing: 'You are open to work, but you need a complete default resume to be found.',
  editProfile: 'Change in my profile',
  editResumes: 'Go to my resumes',
});

/** Says whether the seeker is in candidate search, and leads to what changes that. */
export function VisibilityStatusCard(): ReactNode {
  const t = useStrings();
  const { data: status } = useQuery(trpc.privacy.status.queryOptions());
  if (!status) return null;
  if (status.openToWork && !status.isSearchable) {
    return (
      <Card title={t('hiddenTitle')} gap={8} align="flex-start">
        <MutedText>{t('resumeMissing')}</MutedText>
        <Button label={t('editResumes')} variant="secondary" href="/dashboard" />
      </Card>
    );
  }
  return (
    <Card
      title={t(status.isSearchable ? 'searchableTitle' : 'hiddenTitle')}
      gap={8}
      align="flex-start"
    >
      <MutedText>{t(status.isSearchable ? 'searchable' : 'notOpenToWork')}</MutedText>
      <Button label={t('editProfile')} variant="secondary" href="/profile" />
    </Card>
  );
}
