import { PRODUCT_NAME } from '@portal/domain/strings';
import { TRUST_RULES } from '@portal/domain/trust';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { NotFoundScreen } from '@/features/navigation/error-screens';
import { Button } from '@/ui/button';
import { Card } from '@/ui/layout';
import { RichText } from '@/ui/rich-text';
import { Screen, ScreenBody } from '@/ui/screen';
import { useLegalStrings } from './documents';

export function LegalScreen(): ReactNode {
  const t = useLegalStrings();
  const { document } = useLocalSearchParams<{ document: string }>();
  const { data: contact } = useQuery(trpc.trust.contact.queryOptions());
  if (document !== 'terms' && document !== 'privacy') return <NotFoundScreen />;
  return (
    <Screen title={t(`${document}Title`)} parentHref="/start">
      <ScreenBody>
        <Card>
          <RichText
            text={t(document, { product: PRODUCT_NAME, days: TRUST_RULES.evidenceRetentionDays })}
          />
          {contact && (
            <Button
              label={t('contact', contact)}
              variant="secondary"
              href={`mailto:${contact.email}`}
            />
          )}
        </Card>
      </ScreenBody>
    </Screen>
  );
}
