import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Card } from '@/ui/layout';
import { MutedText } from '@/ui/text';
import { ImportCvButton } from './import-button';

const useStrings = createStringsHook('importCvCard', {
  title: 'Have a CV? Skip the typing',
  message:
    'Choose a PDF or Word file and we fill in your profile and resume. We leave out your date of birth, religion and referees.',
  alternative: 'Or fill in your profile yourself',
});

/** The offer above the profile form during sign-up. */
export function ImportCvCard(): ReactNode {
  const t = useStrings();
  return (
    <>
      <Card title={t('title')} gap={12}>
        <MutedText>{t('message')}</MutedText>
        <ImportCvButton />
      </Card>
      <MutedText align="center">{t('alternative')}</MutedText>
    </>
  );
}
