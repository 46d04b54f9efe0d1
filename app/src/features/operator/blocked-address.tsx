import { emailSchema } from '@portal/domain/fields';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { trpc } from '@/api/client';
import { createStringsHook } from '@/i18n';
import { ButtonRow } from '@/ui/button-row';
import { Card } from '@/ui/layout';
import { Heading, MutedText } from '@/ui/text';
import { DecisionButton } from './decision-button';
import { NOT_CACHED } from './query-options';

const useStrings = createStringsHook('blockedAddress', {
  explanation: 'This address was suspended, and cannot open an account.',
});

/** Renders nothing unless `text` is an address that is blocked and has no account. */
export function BlockedAddress({ text }: { text: string }): ReactNode {
  const t = useStrings();
  const { data: block } = useQuery(
    trpc.operator.addressBlock.queryOptions(
      { email: text },
      { ...NOT_CACHED, enabled: emailSchema.isValidSync(text) },
    ),
  );
  if (!block) return null;
  return (
    <Card gap={8}>
      <Heading size="body">{text}</Heading>
      <MutedText>{t('explanation')}</MutedText>
      <ButtonRow justify="flex-start">
        <DecisionButton decision="unblockAddress" id={block.id} subject={text} />
      </ButtonRow>
    </Card>
  );
}
