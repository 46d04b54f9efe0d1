import type { ReactNode } from 'react';
import { createStringsHook } from '@/i18n';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';

const useStrings = createStringsHook('legalLinks', {
  terms: 'Terms',
  privacy: 'Privacy',
  deletion: 'Deleting an account',
});

export function LegalLinks({ includesDeletion }: { includesDeletion?: boolean }): ReactNode {
  const t = useStrings();
  return (
    <Row wrap gap={0} justify="center">
      <Button label={t('terms')} variant="quiet" href="/legal/terms" />
      <Button label={t('privacy')} variant="quiet" href="/legal/privacy" />
      {includesDeletion && <Button label={t('deletion')} variant="quiet" href="/delete-account" />}
    </Row>
  );
}
